id: electronics-hand-tools
title: Dụng cụ cầm tay
icon: tools
words:
  - hanzi: 镊子
    pinyin: niè zi
    meaning: nhíp
    kind: noun
    example:
      text: 给 我 一 把(measure) 镊子。
      meaning: Đưa anh một cái nhíp.
  - hanzi: 治具
    pinyin: zhì jù
    meaning: đồ gá, jig
    kind: noun
    example: 5
    synonyms: [ 载具 ]
  - hanzi: 剪钳
    pinyin: jiǎn qián
    meaning: kìm cắt
    kind: noun
    example: 3
    taiwan: { hanzi: 斜口鉗, pinyin: xié kǒu qián }
  - hanzi: 撬棒
    pinyin: qiào bàng
    meaning: que nạy
    kind: noun
    example:
      text: 撬棒 不 能 碰 电池。
      meaning: Que nạy không được chạm vào pin.
  - hanzi: 扎带
    pinyin: zā dài
    meaning: dây thít, dây rút
    kind: noun
    example: 3
    taiwan: { hanzi: 束帶, pinyin: shù dài }
    note: Nhiều người đọc là zhā dài.
  - hanzi: 剪
    pinyin: jiǎn
    meaning: cắt
    kind: verb
    example:
      text: 引脚 剪 短 一点。
      meaning: Cắt chân linh kiện ngắn đi một chút.
  - hanzi: 绑
    pinyin: bǎng
    meaning: buộc
    kind: verb
    example: 5
  - hanzi: 拆
    pinyin: chāi
    meaning: tháo
    kind: verb
    example: 1
    synonyms: [ 拔 ]
dialogue:
  situation: other
  scene: Bạn buộc nhầm một bó dây và phải làm lại.
  lines:
    - role: Thợ cả
      text: 线束 绑 错 了，要 拆。
      meaning: Bó dây buộc sai rồi, phải tháo ra.
    - role: Bạn
      text: 用 镊子 拆 吗？
      meaning: Tháo bằng nhíp ạ?
    - role: Thợ cả
      text: 拿 一 把(measure) 剪钳，剪 扎带。
      meaning: Lấy một cái kìm cắt mà cắt dây thít.
    - role: Bạn
      text: 剪 好 了，没 伤 到 线(wire)。
      meaning: Cắt xong rồi, không phạm vào dây ạ.
    - role: Thợ cả
      text: 放 到 治具 上，重新 绑。
      meaning: Đặt lên đồ gá, buộc lại đi.
tip:
  title: 把 (bǎ) còn dùng để đếm
  text: Khi đứng sau con số, 把 (bǎ) nghĩa là “cái”, dùng cho dụng cụ có tay cầm như nhíp, kìm, tô vít. 一把镊子 (yì bǎ niè zi) là “một cái nhíp”.
  example:
    text: 给 我 一 把(measure) 镊子。
    meaning: Đưa anh một cái nhíp.
fillBlank:
  - text: 少 了 两 [把(measure)] 剪钳。
    meaning: Thiếu mất hai cái kìm cắt.
    distractors: [ 颗, 条, 张 ]
  - text: '[撬棒] 不 能 碰 电池。'
    meaning: Que nạy không được chạm vào pin.
    distractors: [ 镊子, 扎带, 治具 ]
order:
  - text: 用 扎带 绑 线束。
    meaning: Dùng dây thít buộc bó dây.
    alternatives: [ 线束 用 扎带 绑, 绑 线束 用 扎带 ]
    distractors: [ 剪 ]
