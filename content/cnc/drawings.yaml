id: cnc-drawings
title: Kích thước trên bản vẽ
icon: ruler-square-compass
words:
  - hanzi: 图纸
    pinyin: tú zhǐ
    meaning: bản vẽ
    kind: noun
    example: 1
    taiwan: { hanzi: 圖面, pinyin: tú miàn }
  - use: 尺寸
  - hanzi: 直径
    pinyin: zhí jìng
    meaning: đường kính
    kind: noun
    example: 2
    note: Đường kính ngoài là 外径 (wài jìng), đường kính trong là 内径 (nèi jìng).
  - hanzi: 长度
    pinyin: cháng dù
    meaning: chiều dài
    kind: noun
    example:
      text: 长度 多 了 半 毫米。
      meaning: Chiều dài bị dư nửa li.
    falseFriend: Không phải “trường độ” của nốt nhạc, mà là chiều dài của vật.
  - hanzi: 宽度
    pinyin: kuān dù
    meaning: chiều rộng
    kind: noun
    example:
      text: 宽度 还 差 两 毫米。
      meaning: Chiều rộng còn thiếu hai li.
  - hanzi: 厚度
    pinyin: hòu dù
    meaning: độ dày
    kind: noun
    example:
      text: 每 块 厚度 都 一样。
      meaning: Tấm nào độ dày cũng như nhau.
  - hanzi: 深度
    pinyin: shēn dù
    meaning: chiều sâu
    kind: noun
    example: 4
  - hanzi: 毫米
    pinyin: háo mǐ
    meaning: milimét, li
    kind: measure
    example:
      text: 再 铣 掉 两 毫米。
      meaning: Phay bớt đi hai li nữa.
    taiwan: { hanzi: 公厘, pinyin: gōng lí }
    note: Kích thước không kèm đơn vị thì hiểu là milimét.
dialogue:
  situation: other
  scene: Thợ cả hỏi bạn vài kích thước trước khi cho khoan.
  lines:
    - role: Thợ cả
      text: 看 图纸，这个 孔 多大？
      meaning: Nhìn bản vẽ, lỗ này cỡ bao nhiêu?
    - role: Bạn
      text: 直径 八 毫米。
      meaning: Đường kính tám li ạ.
    - role: Thợ cả
      text: 孔 多(how) 深？板 多(how) 厚？
      meaning: Lỗ sâu bao nhiêu? Tấm dày bao nhiêu?
    - role: Bạn
      text: 深度 十五，厚度 二十。
      meaning: Chiều sâu mười lăm, độ dày hai mươi ạ.
    - role: Thợ cả
      text: 尺寸 都 对，开始 吧。
      meaning: Kích thước đúng cả, bắt đầu đi.
tip:
  title: Hỏi kích thước bằng 多 (duō)
  text: Đứng trước tính từ trong câu hỏi, 多 (duō) không phải “nhiều” mà là “bao nhiêu”. 多长 (duō cháng) là dài bao nhiêu, 多深 (duō shēn) là sâu bao nhiêu, 多厚 (duō hòu) là dày bao nhiêu. Bạn chỉ cần đáp bằng con số.
  example: 3
fillBlank:
  - text: 这个 槽 [多(how)] 深？
    meaning: Rãnh này sâu bao nhiêu?
    distractors: [很, 太, 不]
  - text: '[长度] 多 了 半 毫米。'
    meaning: Chiều dài bị dư nửa li.
    distractors: [宽度, 厚度, 直径]
order:
  - text: 宽度 还 差 两 毫米。
    meaning: Chiều rộng còn thiếu hai li.
    distractors: [深度]
