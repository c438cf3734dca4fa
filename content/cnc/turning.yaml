id: cnc-turning
title: Tiện thô, tiện tinh
icon: rotate-360
words:
  - hanzi: 粗加工
    pinyin: cū jiā gōng
    meaning: gia công thô
    kind: verb
    example: 1
    note: Thợ phay hay nói là 开粗 (kāi cū), tức phá thô.
  - hanzi: 精加工
    pinyin: jīng jiā gōng
    meaning: gia công tinh
    kind: verb
    example:
      text: 精加工 要 用 新 刀片。
      meaning: Gia công tinh phải dùng mảnh dao mới.
  - hanzi: 外圆
    pinyin: wài yuán
    meaning: mặt trụ ngoài
    kind: noun
    example: 3
  - hanzi: 内孔
    pinyin: nèi kǒng
    meaning: lỗ trong
    kind: noun
    example:
      text: 内孔 车 到 二十 五。
      meaning: Lỗ trong tiện tới 25 li.
  - hanzi: 端面
    pinyin: duān miàn
    meaning: mặt đầu
    kind: noun
    example: 3
  - hanzi: 余量
    pinyin: yú liàng
    meaning: lượng dư
    kind: noun
    example: 5
    falseFriend: Không phải “dư lượng” hóa chất, mà là lớp kim loại chừa lại cho bước gia công sau.
  - hanzi: 切槽
    pinyin: qiē cáo
    meaning: cắt rãnh
    kind: verb
    example:
      text: 切槽 要 慢 一点。
      meaning: Cắt rãnh phải chậm một chút.
    pinyinIntended: true
    hanViet: thiết tào
  - hanzi: 切断
    pinyin: qiē duàn
    meaning: cắt đứt
    kind: verb
    example:
      text: 切断 的 时候 别 用 手 接。
      meaning: Lúc cắt đứt đừng dùng tay đỡ hàng.
    hanViet: thiết đoạn
dialogue:
  situation: other
  scene: Tổ trưởng giao cho bạn tám mươi cây trục để tiện.
  lines:
    - role: Tổ trưởng
      text: 这 八十 件 只 做 粗加工。
      meaning: Tám mươi con này chỉ gia công thô.
    - role: Bạn
      text: 先 车 哪里？
      meaning: Tiện chỗ nào trước ạ?
    - role: Tổ trưởng
      text: 先 车 端面，再 粗车 外圆。
      meaning: Tiện mặt đầu trước, rồi tiện thô mặt trụ ngoài.
    - role: Bạn
      text: 给 精加工 留 多少？
      meaning: Chừa bao nhiêu cho gia công tinh ạ?
    - role: Tổ trưởng
      text: 余量 留 零 点(decimal) 五。
      meaning: Lượng dư chừa 0,5.
    - role: Bạn
      text: 好，我 先 车 一 件。
      meaning: Vâng, em tiện một con trước.
tip:
  title: Nói tắt với 粗 (cū) và 精 (jīng)
  text: Thợ hay ghép 粗 (cū), thô, hoặc 精 (jīng), tinh, với tên công việc cho gọn. 粗车 (cū chē) là tiện thô, 精车 (jīng chē) là tiện tinh, 精铣 (jīng xǐ) là phay tinh. Nghe 粗 (cū) thì nhớ phải chừa lượng dư.
  example: 3
fillBlank:
  - text: 先 车 端面，再 [粗车] 外圆。
    meaning: Tiện mặt đầu trước, rồi tiện thô mặt trụ ngoài.
    distractors: [精车, 切断, 夹紧]
  - text: '[切槽] 要 慢 一点。'
    meaning: Cắt rãnh phải chậm một chút.
    distractors: [切断, 抬刀, 对刀]
order:
  - text: 精加工 要 用 新 刀片。
    meaning: Gia công tinh phải dùng mảnh dao mới.
    alternatives: [要 用 新 刀片 精加工]
    distractors: [粗加工]
