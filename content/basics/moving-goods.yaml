id: basics-moving-goods
title: Chuyển hàng, xếp lên kệ
icon: dolly
words:
  - hanzi: 搬
    pinyin: bān
    meaning: khiêng, bê
    kind: verb
    example:
      text: 这 箱 很 重，一起 搬。
      meaning: Thùng này nặng lắm, cùng khiêng nào.
  - hanzi: 货架
    pinyin: huò jià
    meaning: kệ hàng
    kind: noun
    example: 1
  - hanzi: 上面
    pinyin: shàng miàn
    meaning: bên trên
    kind: noun
    example: 1
  - hanzi: 下面
    pinyin: xià miàn
    meaning: bên dưới
    kind: noun
    example: 2
  - hanzi: 里面
    pinyin: lǐ miàn
    meaning: bên trong
    kind: noun
    example: 3
  - hanzi: 破
    pinyin: pò
    meaning: rách, vỡ
    kind: adjective
    example: 2
    falseFriend: Âm Hán-Việt là “phá”, nhưng từ này chỉ đồ bị rách, vỡ, không có ý là ai phá.
  - hanzi: 推车
    pinyin: tuī chē
    meaning: xe đẩy
    kind: noun
    example:
      text: 别 用 手 搬，用 推车。
      meaning: Đừng bê bằng tay, dùng xe đẩy đi.
    hanViet: thôi xa
  - hanzi: 叉车
    pinyin: chā chē
    meaning: xe nâng
    kind: noun
    example:
      text: 叉车 来 了，让开！
      meaning: Xe nâng đến, tránh ra!
    taiwan: { hanzi: 堆高機, pinyin: duī gāo jī }
dialogue:
  situation: defectReport
  scene: Đang xếp hàng trong kho, bạn thấy một thùng bị rách.
  lines:
    - role: Thủ kho
      text: 这 五 箱 放 货架 上面。
      meaning: Năm thùng này để lên trên kệ.
    - role: Bạn
      text: 下面 这 箱 破 了。
      meaning: Thùng bên dưới này rách rồi ạ.
    - role: Thủ kho
      text: 里面 的 货 怎么样？
      meaning: Hàng bên trong thế nào?
    - role: Bạn
      text: 有 三 个 坏 了。
      meaning: Có ba cái bị hỏng ạ.
    - role: Thủ kho
      text: 这 箱 搬 上 推车，送 回 车间。
      meaning: Thùng này bê lên xe đẩy, đưa về xưởng.
tip:
  title: “Trên kệ” nói thành “kệ trên”
  text: 'Từ chỉ vị trí đứng sau đồ vật, ngược với tiếng Việt: 货架上面 (huòjià shàngmiàn) là trên kệ, 仓库里面 (cāngkù lǐmiàn) là trong kho. Hãy nghe hết cả cụm rồi mới đặt hàng xuống.'
  example: 1
fillBlank:
  - text: 放 货架 [下面]。
    meaning: Để bên dưới kệ hàng.
    distractors: [上面, 里面, 旁边]
  - text: '[叉车] 来 了，让开！'
    meaning: Xe nâng đến, tránh ra!
    distractors: [推车, 货架, 电梯]
order:
  - text: 推车 在 仓库 里面。
    meaning: Xe đẩy ở trong kho.
    distractors: [上面]
  - text: 我们 一起 搬。
    meaning: Chúng ta cùng khiêng.
    distractors: [破]
