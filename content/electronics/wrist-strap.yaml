id: electronics-wrist-strap
title: Đeo vòng chống tĩnh điện
icon: flash-outline
words:
  - hanzi: 静电
    pinyin: jìng diàn
    meaning: tĩnh điện (ESD)
    kind: noun
    example: 3
  - hanzi: 静电环
    pinyin: jìng diàn huán
    meaning: vòng chống tĩnh điện
    kind: noun
    example: 1
    note: Còn gọi là 静电手环 (jìng diàn shǒu huán). Chữ 防 (fáng), nghĩa là “chống”, thường bị lược đi.
  - hanzi: 静电衣
    pinyin: jìng diàn yī
    meaning: áo chống tĩnh điện
    kind: noun
    example:
      text: 进 车间 要 穿 静电衣。
      meaning: Vào xưởng phải mặc áo chống tĩnh điện.
    synonyms: [ 无尘服 ]
  - hanzi: 手指套
    pinyin: shǒu zhǐ tào
    meaning: bao ngón tay
    kind: noun
    example:
      text: 手指套 破 了 就 换。
      meaning: Bao ngón tay rách là thay ngay.
  - hanzi: 地线
    pinyin: dì xiàn
    meaning: dây tiếp đất
    kind: noun
    example: 5
  - hanzi: 手腕
    pinyin: shǒu wàn
    meaning: cổ tay
    kind: noun
    example:
      text: 静电环 要 贴紧 手腕。
      meaning: Vòng chống tĩnh điện phải áp sát cổ tay.
  - hanzi: 夹
    pinyin: jiā
    meaning: kẹp, gắp
    kind: verb
    example: 5
    taiwan: { hanzi: 夾, pinyin: jiá }
  - hanzi: 击穿
    pinyin: jī chuān
    meaning: đánh thủng (do điện)
    kind: verb
    example: 3
    taiwan: { hanzi: 擊穿, pinyin: jí chuān }
dialogue:
  situation: other
  scene: Đầu ca, bạn vừa ngồi xuống và định cầm bo mạch.
  lines:
    - role: Tổ trưởng
      text: 静电环 戴 了 没有？
      meaning: Đeo vòng chống tĩnh điện chưa?
    - role: Bạn
      text: 还 没有。
      meaning: Chưa ạ.
    - role: Tổ trưởng
      text: 快 戴！静电 会 击穿 芯片。
      meaning: Đeo vào mau! Tĩnh điện sẽ đánh thủng chip đấy.
    - role: Bạn
      text: 戴 在 手腕 上 就 行 吗？
      meaning: Đeo vào cổ tay là được ạ?
    - role: Tổ trưởng
      text: 还 要 夹 在 地线 上。
      meaning: Còn phải kẹp vào dây tiếp đất nữa.
    - role: Bạn
      text: 知道 了，夹 好 了。
      meaning: Em biết rồi, kẹp xong rồi ạ.
tip:
  title: Hỏi “đã… chưa?”
  text: Câu kết thúc bằng 了没有 (le méi yǒu) là câu hỏi “đã… chưa?”, không phải câu phủ định. Làm rồi thì nhắc lại động từ kèm 了 (le). Chưa làm thì đáp 还没有 (hái méi yǒu).
  example: 1
fillBlank:
  - text: 手指套 换 了 [没有]？
    meaning: Thay bao ngón tay chưa?
    distractors: [ 不要, 多少, 什么 ]
  - text: 还 要 夹 在 [地线] 上。
    meaning: Còn phải kẹp vào dây tiếp đất nữa.
    distractors: [ 天线, 手腕, 静电衣 ]
order:
  - text: 静电 会 击穿 芯片。
    meaning: Tĩnh điện sẽ đánh thủng chip.
    distractors: [ 地线 ]
