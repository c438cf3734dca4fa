id: electronics-board-components
title: Linh kiện trên bo mạch
icon: chip
words:
  - hanzi: 电阻
    pinyin: diàn zǔ
    meaning: điện trở
    kind: noun
    example: 2
  - hanzi: 电容
    pinyin: diàn róng
    meaning: tụ điện
    kind: noun
    example:
      text: 电容 坏 了。
      meaning: Tụ điện hỏng rồi.
    falseFriend: Hán-Việt là “điện dung”, nhưng trong xưởng từ này thường chỉ chính con tụ điện.
  - hanzi: 板子
    pinyin: bǎn zi
    meaning: bo mạch
    kind: noun
    example: 4
    note: Tên đầy đủ là 电路板 (diàn lù bǎn). Trên chuyền còn gọi tắt là 板 (bǎn).
    synonyms: [ 主板 ]
  - hanzi: 元件
    pinyin: yuán jiàn
    meaning: linh kiện
    kind: noun
    example: 1
    note: Xưởng Đài Loan hay gọi là 零件 (líng jiàn).
    falseFriend: “Nguyên kiện” ở đây không phải hàng còn nguyên thùng, mà là từng con linh kiện.
  - hanzi: 芯片
    pinyin: xīn piàn
    meaning: chip, IC
    kind: noun
    example: 6
    taiwan: { hanzi: 晶片, pinyin: jīng piàn }
  - hanzi: 电感
    pinyin: diàn gǎn
    meaning: cuộn cảm
    kind: noun
    example:
      text: 电感 拿 错 了。
      meaning: Lấy nhầm cuộn cảm rồi.
  - hanzi: 二极管
    pinyin: èr jí guǎn
    meaning: đi-ốt
    kind: noun
    example:
      text: 给 我 两 颗 二极管。
      meaning: Đưa anh hai con đi-ốt.
    taiwan: { hanzi: 二極體, pinyin: èr jí tǐ }
  - hanzi: 颗
    pinyin: kē
    meaning: con (đếm linh kiện, ốc vít)
    hanViet: khỏa
    kind: measure
    example: 3
dialogue:
  situation: other
  scene: Ngày đầu lên chuyền, tổ trưởng chỉ cho bạn các khay linh kiện.
  lines:
    - role: Bạn
      text: 这 是 什么 元件？
      meaning: Đây là linh kiện gì ạ?
    - role: Tổ trưởng
      text: 这 是 电阻，那 是 电容。
      meaning: Đây là điện trở, kia là tụ điện.
    - role: Bạn
      text: 电阻 要 几 颗？
      meaning: Điện trở cần mấy con ạ?
    - role: Tổ trưởng
      text: 一 块 板子 两 颗。
      meaning: Mỗi bo mạch hai con.
    - role: Bạn
      text: 芯片 呢？
      meaning: Thế còn chip ạ?
    - role: Tổ trưởng
      text: 芯片 一 颗。开始 吧。
      meaning: Chip một con. Bắt đầu đi.
tip:
  title: Đếm linh kiện bằng 颗 (kē)
  text: 'Ta nói “hai con điện trở”, tiếng Trung cũng xếp đúng như vậy: số, rồi 颗 (kē), rồi tên linh kiện. Nghe thấy 颗 (kē) thì con số ngay trước nó là số lượng cần lấy.'
  example:
    text: 拿 三 颗 电阻。
    meaning: Lấy ba con điện trở.
fillBlank:
  - text: 拿 三 [颗] 电阻。
    meaning: Lấy ba con điện trở.
    distractors: [ 箱, 次, 号 ]
  - text: '[电容] 坏 了。'
    meaning: Tụ điện hỏng rồi.
    distractors: [ 电阻, 电感, 芯片 ]
order:
  - text: 电感 在 这里。
    meaning: Cuộn cảm ở đây.
    distractors: [ 电容 ]
  - text: 这 是 芯片。
    meaning: Đây là con chip.
    distractors: [ 板子 ]
