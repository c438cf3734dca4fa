id: electronics-glue-and-film
title: Tra keo, dán màng
icon: sticker-outline
words:
  - use: 贴
  - hanzi: 撕
    pinyin: sī
    meaning: bóc, xé
    kind: verb
    example: 2
  - hanzi: 保护膜
    pinyin: bǎo hù mó
    meaning: màng bảo vệ
    kind: noun
    example: 2
    hanViet: bảo hộ mô
  - hanzi: 胶水
    pinyin: jiāo shuǐ
    meaning: keo lỏng
    kind: noun
    example:
      text: 胶水 过期 了，不 能 用。
      meaning: Keo hết hạn rồi, không được dùng.
  - hanzi: 点胶
    pinyin: diǎn jiāo
    meaning: tra keo, chấm keo
    kind: verb
    example:
      text: 这 两 个 地方 要 点胶。
      meaning: Hai chỗ này phải tra keo.
  - hanzi: 泡棉
    pinyin: pào mián
    meaning: miếng xốp đệm
    kind: noun
    example:
      text: 泡棉 贴 在 喇叭 上。
      meaning: Miếng xốp đệm dán lên loa.
    synonyms: [ 海绵 ]
    hanViet: bào miên
  - hanzi: 双面胶
    pinyin: shuāng miàn jiāo
    meaning: băng dính hai mặt
    kind: noun
    example:
      text: 双面胶 不 黏 了。
      meaning: Băng dính hai mặt hết dính rồi.
  - hanzi: 固化
    pinyin: gù huà
    meaning: đóng rắn, khô cứng
    kind: verb
    example: 6
dialogue:
  situation: other
  scene: Kỹ thuật hướng dẫn bạn dán màn hình vào khung máy.
  lines:
    - role: Bạn
      text: 现在 可以 点胶 吗？
      meaning: Bây giờ tra keo được chưa ạ?
    - role: Kỹ thuật
      text: 等等，保护膜 还 没 撕。
      meaning: Khoan, màng bảo vệ còn chưa bóc.
    - role: Bạn
      text: 撕 了。屏幕 贴 好 要 压 多久？
      meaning: Bóc rồi ạ. Dán màn hình xong phải ép bao lâu?
    - role: Kỹ thuật
      text: 压 三十 秒。
      meaning: Ép 30 giây.
    - role: Bạn
      text: 压 完 就 能 拿 走 吗？
      meaning: Ép xong là mang đi được ạ?
    - role: Kỹ thuật
      text: 不行，放 两 个 小时，等 胶水 固化。
      meaning: Chưa được, để hai tiếng chờ keo khô cứng.
tip:
  title: “Bao lâu” nằm sau động từ
  text: 'Thời gian đứng sau động từ là làm trong bao lâu: 放两个小时 (fàng liǎng gè xiǎo shí) là “để hai tiếng”. Thời gian đứng trước động từ thường là làm lúc nào: 两点放 (liǎng diǎn fàng) là “hai giờ thì đặt vào”.'
  example: 4
fillBlank:
  - text: 压 三十 [秒]。
    meaning: Ép 30 giây.
    distractors: [ 分钟, 小时, 次 ]
  - text: 等等，保护膜 还 没 [撕]。
    meaning: Khoan, màng bảo vệ còn chưa bóc.
    distractors: [ 贴, 压, 擦 ]
order:
  - text: 泡棉 贴 在 喇叭 上。
    meaning: Miếng xốp đệm dán lên loa.
    alternatives: [ 在 喇叭 上 贴 泡棉 ]
    distractors: [ 撕 ]
