id: basics-counting-output
title: Đếm hàng, báo sản lượng
icon: counter
words:
  - hanzi: 百
    pinyin: bǎi
    meaning: trăm
    kind: number
    example:
      text: 一 箱 两 百 个。
      meaning: Một thùng hai trăm cái.
  - hanzi: 千
    pinyin: qiān
    meaning: nghìn
    kind: number
    example:
      text: 今天 要 做 三 千。
      meaning: Hôm nay phải làm ba nghìn.
  - hanzi: 多少
    pinyin: duō shao
    meaning: bao nhiêu
    kind: other
    example: 1
    synonyms: [几]
  - hanzi: 产量
    pinyin: chǎn liàng
    meaning: sản lượng
    kind: noun
    example:
      text: 产量 太 低 了。
      meaning: Sản lượng thấp quá.
  - hanzi: 箱
    pinyin: xiāng
    meaning: thùng
    kind: measure
    example: 2
    hanViet: tương
  - hanzi: 数
    pinyin: shǔ
    meaning: đếm
    kind: verb
    example:
      text: 你 再 数 一下。
      meaning: Em đếm lại xem.
    note: Cùng chữ này, đọc shù thì nghĩa là “con số”.
  - hanzi: 够
    pinyin: gòu
    meaning: đủ
    kind: adjective
    example: 3
    hanViet: cấu
  - hanzi: 差
    pinyin: chà
    meaning: thiếu
    kind: verb
    example: 4
    taiwan: { hanzi: 差, pinyin: chā }
dialogue:
  situation: handover
  scene: Hết ca, người ca sau đến nhận số hàng bạn đã làm.
  lines:
    - role: Đồng nghiệp
      text: 你们 产量 多少？
      meaning: Sản lượng bên em bao nhiêu?
    - role: Bạn
      text: 我 数 了，八 箱，八 百 个。
      meaning: Em đếm rồi, tám thùng, 800 cái.
    - role: Đồng nghiệp
      text: 要 一 千 个，还 不 够。
      meaning: Cần 1.000 cái, vẫn chưa đủ.
    - role: Bạn
      text: 对，还 差 两 百。
      meaning: Vâng, còn thiếu 200.
    - role: Đồng nghiệp
      text: 好，我们 再 做 两 箱。
      meaning: Được, bên tôi làm thêm hai thùng.
tip:
  title: 两百五 (liǎng bǎi wǔ) là 250
  text: 'Người nói hay bỏ đơn vị cuối, giống “hai trăm rưỡi, nghìn hai” của ta: 两百五 (liǎng bǎi wǔ) là 250, 一千二 (yì qiān èr) là 1.200. Nếu là 205, bạn sẽ nghe thấy 零 (líng) ở giữa: 两百零五 (liǎng bǎi líng wǔ).'
  example:
    text: 还 差 两 百 五。
    meaning: Còn thiếu 250.
fillBlank:
  - text: 产量 一 [千] 二。
    meaning: Sản lượng là 1.200.
    distractors: [百, 十, 箱]
  - text: 五 箱 [够] 吗？
    meaning: Năm thùng đủ không?
    distractors: [差, 数, 多少]
order:
  - text: 还 差 两 百 五。
    meaning: Còn thiếu 250.
    distractors: [零]
  - text: 一 箱 有 多少 个？
    meaning: Một thùng có bao nhiêu cái?
    distractors: [够]
