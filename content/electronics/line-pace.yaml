id: electronics-line-pace
title: Theo kịp nhịp chuyền
icon: run-fast
words:
  - hanzi: 流水线
    pinyin: liú shuǐ xiàn
    meaning: dây chuyền
    kind: noun
    example:
      text: 流水线 八 点 开。
      meaning: Dây chuyền chạy lúc 8 giờ.
    falseFriend: “Lưu thủy tuyến” không phải đường nước chảy mà là dây chuyền sản xuất.
    note: Người Quảng Đông hay gọi chuyền là 拉 (lā), chuyền trưởng là 拉长 (lā zhǎng).
  - use: 工位
  - hanzi: 作业指导书
    pinyin: zuò yè zhǐ dǎo shū
    meaning: bản hướng dẫn thao tác, SOP
    kind: noun
    example:
      text: 要 按 作业指导书 做。
      meaning: Phải làm theo bản hướng dẫn thao tác.
    falseFriend: “Chỉ đạo thư” không phải thư chỉ đạo của cấp trên mà là tờ hướng dẫn treo ở chỗ làm.
  - hanzi: 步骤
    pinyin: bù zhòu
    meaning: bước thao tác
    kind: noun
    example:
      text: 一 个 步骤 都 不 能 少。
      meaning: Không được bỏ bước nào.
    taiwan: { hanzi: 步驟, pinyin: bù zòu }
  - hanzi: 堆
    pinyin: duī
    meaning: dồn ứ, chất đống
    kind: verb
    example: 1
  - hanzi: 跟上
    pinyin: gēn shàng
    meaning: theo kịp
    kind: verb
    example:
      text: 快 一点，跟上 大家。
      meaning: Nhanh lên một chút, theo kịp mọi người.
  - hanzi: 顶位
    pinyin: dǐng wèi
    meaning: đứng thay vị trí
    kind: verb
    example: 3
    falseFriend: “Đỉnh vị” không phải vị trí cao nhất mà là làm thay chỗ người khác trên chuyền.
  - hanzi: 流
    pinyin: liú
    meaning: trôi xuống công đoạn sau
    kind: verb
    example:
      text: 没 做 完 别 往 下 流。
      meaning: Chưa làm xong thì đừng cho trôi xuống công đoạn sau.
dialogue:
  situation: leave
  scene: Bạn thấy chóng mặt, hàng bắt đầu dồn lại trước mặt.
  lines:
    - role: Chuyền trưởng
      text: 你 的 工位 怎么 堆 货 了？
      meaning: Vị trí của em sao lại dồn hàng thế?
    - role: Bạn
      text: 我 头晕，没 跟上。我 想 请假。
      meaning: Em chóng mặt nên không theo kịp. Em muốn xin nghỉ ạ.
    - role: Chuyền trưởng
      text: 行，先 坐下，我 叫 人 顶位。
      meaning: Được, ngồi xuống đã, anh gọi người đứng thay.
    - role: Bạn
      text: 这 六 台 还 差 一 个 步骤，别 往 下 流。
      meaning: Sáu máy này còn thiếu một bước, đừng cho trôi xuống ạ.
    - role: Chuyền trưởng
      text: 知道 了，我 让 小李 送 你 去 医务室。
      meaning: Anh biết rồi, anh bảo Tiểu Lý đưa em xuống phòng y tế.
tip:
  title: '怎么 (zěn me): “sao lại…?”'
  text: 怎么 (zěn me) không chỉ hỏi cách làm. Khi nói về việc đã xảy ra, nó nghĩa là “sao lại thế này?”. Người hỏi đang chờ nghe lý do, nên hãy nói nguyên nhân thay vì chỉ vâng dạ.
  example: 1
fillBlank:
  - text: 流水线 [怎么] 停 了？
    meaning: Dây chuyền sao lại dừng thế?
    distractors: [ 什么, 多少, 哪个 ]
  - text: 行，先 坐下，我 叫 人 [顶位]。
    meaning: Được, ngồi xuống đã, anh gọi người đứng thay.
    distractors: [ 跟上, 领料, 组装 ]
order:
  - text: 要 按 作业指导书 做。
    meaning: Phải làm theo bản hướng dẫn thao tác.
    distractors: [ 堆 ]
