id: cnc-shift-handover
title: Giao ca bên máy
icon: clipboard-check-outline
words:
  - hanzi: 交班
    pinyin: jiāo bān
    meaning: giao ca
    kind: verb
    example:
      text: 交班 前 把 铁屑 清 掉。
      meaning: Trước khi giao ca hãy dọn hết phoi.
    falseFriend: Không phải họp “giao ban”, mà là giao việc cho ca sau.
    synonyms: [交接班, 交接]
  - hanzi: 接班
    pinyin: jiē bān
    meaning: nhận ca
    kind: verb
    example: 1
    synonyms: [交接班, 交接]
  - use: 首件
  - use: 报废
  - use: 剩
  - hanzi: 单件时间
    pinyin: dān jiàn shí jiān
    meaning: thời gian chạy một con hàng
    kind: noun
    example:
      text: 单件时间 是 三 分钟。
      meaning: Thời gian chạy một con hàng là ba phút.
    note: Trên báo cáo thường ghi là CT (cycle time). Thợ cũng hay gọi là 节拍 (jié pāi).
  - hanzi: 补
    pinyin: bǔ
    meaning: làm bù
    kind: verb
    example:
      text: 少 几 件 就 补 几 件。
      meaning: Thiếu mấy con thì làm bù mấy con.
    synonyms: [补货]
  - hanzi: 留意
    pinyin: liú yì
    meaning: để ý, lưu ý
    kind: verb
    example:
      text: 多 留意 尺寸。
      meaning: Để ý kích thước nhiều vào.
    synonyms: [小心, 盯]
dialogue:
  situation: handover
  scene: Tám giờ tối, bạn giao máy số 8 cho đồng nghiệp ca đêm.
  lines:
    - role: Đồng nghiệp
      text: 我 来 接班，还 剩 多少？
      meaning: Anh tới nhận ca, còn lại bao nhiêu?
    - role: Bạn
      text: 剩 六十 件。报废 两 件，要 补。
      meaning: Còn sáu mươi con. Báo phế hai con, phải làm bù ạ.
    - role: Đồng nghiệp
      text: 一共 六十 二。刀 怎么样？
      meaning: Tổng cộng sáu mươi hai. Dao thế nào?
    - role: Bạn
      text: 留意 三 号 刀，快 到 寿命 了。
      meaning: Anh để ý dao số 3, sắp hết tuổi thọ rồi.
    - role: Đồng nghiệp
      text: 好，换刀 后 我 送 首件。
      meaning: Được, thay dao xong anh gửi kiểm con hàng đầu tiên.
    - role: Bạn
      text: 交班 记录 在 这里，我 走 了。
      meaning: Sổ giao ca ở đây, em về nhé.
tip:
  title: '快 (kuài)… 了 (le): sắp… rồi'
  text: Bình thường 快 (kuài) là nhanh. Nhưng khi nó đứng trước một sự việc và cuối câu có 了 (le), nghĩa là việc đó sắp xảy ra. Lúc giao ca, đây là những điều ca sau phải chuẩn bị trước.
  example:
    text: 毛坯 快 用 完 了。
    meaning: Phôi thô sắp dùng hết rồi.
fillBlank:
  - text: 毛坯 [快] 用 完 了。
    meaning: Phôi thô sắp dùng hết rồi.
    distractors: [已经, 又, 都]
  - text: 我 来 [接班]，还 剩 多少？
    meaning: Anh tới nhận ca, còn lại bao nhiêu?
    distractors: [交班, 保养, 点检]
order:
  - text: 单件时间 是 三 分钟。
    meaning: Thời gian chạy một con hàng là ba phút.
    distractors: [小时, 首件]
