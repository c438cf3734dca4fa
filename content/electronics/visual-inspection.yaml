id: electronics-visual-inspection
title: Soi ngoại quan
icon: magnify
words:
  - hanzi: 目检
    pinyin: mù jiǎn
    meaning: kiểm tra bằng mắt
    kind: verb
    example:
      text: 过炉 以后 要 目检。
      meaning: Sau khi qua lò phải kiểm tra bằng mắt.
  - hanzi: 放大镜
    pinyin: fàng dà jìng
    meaning: kính lúp
    kind: noun
    example:
      text: 放大镜 的 灯 不 亮。
      meaning: Đèn của kính lúp không sáng.
  - hanzi: 显微镜
    pinyin: xiǎn wēi jìng
    meaning: kính hiển vi
    kind: noun
    example: 4
    taiwan: { hanzi: 顯微鏡, pinyin: xiǎn wéi jìng }
  - hanzi: 误报
    pinyin: wù bào
    meaning: báo lỗi giả, báo nhầm
    kind: verb
    example: 6
  - hanzi: 正面
    pinyin: zhèng miàn
    meaning: mặt trước
    kind: noun
    example: 2
  - hanzi: 背面
    pinyin: bèi miàn
    meaning: mặt sau
    kind: noun
    example: 2
  - hanzi: 箭头
    pinyin: jiàn tóu
    meaning: mũi tên
    kind: noun
    example:
      text: 有 问题 的 地方 贴 箭头。
      meaning: Chỗ nào có lỗi thì dán mũi tên.
    note: Trên chuyền, từ này thường chỉ tem mũi tên đỏ dùng để đánh dấu chỗ lỗi.
  - hanzi: 对照
    pinyin: duì zhào
    meaning: đối chiếu, so với
    kind: verb
    example: 4
dialogue:
  situation: other
  scene: Máy soi tự động AOI báo NG một tấm bo.
  lines:
    - role: Bạn
      text: 机器 报 连锡，我 看 不(potential) 清。
      meaning: Máy báo dính thiếc, em nhìn không rõ ạ.
    - role: QC
      text: 正面 还是 背面？
      meaning: Mặt trước hay mặt sau?
    - role: Bạn
      text: 背面，放大镜 也 看 不(potential) 清。
      meaning: Mặt sau ạ, kính lúp cũng không nhìn rõ.
    - role: QC
      text: 用 显微镜，对照 样品 看。
      meaning: Dùng kính hiển vi, đối chiếu với mẫu mà xem.
    - role: Bạn
      text: 跟 样品 一样，没有 连锡。
      meaning: Giống hệt mẫu, không dính thiếc ạ.
    - role: QC
      text: 那 是 误报，记 一下。
      meaning: Vậy là báo lỗi giả, ghi lại nhé.
tip:
  title: Nghe OK, NG và AOI
  text: Người Trung Quốc chen chữ viết tắt vào câu và đọc từng chữ cái kiểu tiếng Anh. OK là đạt, NG (nghe như “en-chi”) là không đạt, AOI (“ây-âu-ai”) là máy soi tự động. Máy báo NG mà bo vẫn tốt thì gọi là 误报 (wù bào).
  example: 6
fillBlank:
  - text: 机器 又 [误报] 了。
    meaning: Máy lại báo lỗi giả rồi.
    distractors: [ 目检, 对照, 卡板 ]
  - text: 有 问题 的 地方 贴 [箭头]。
    meaning: Chỗ nào có lỗi thì dán mũi tên.
    distractors: [ 泡棉, 背面, 保护膜 ]
order:
  - text: 放大镜 的 灯 不 亮。
    meaning: Đèn của kính lúp không sáng.
    distractors: [ 显微镜 ]
