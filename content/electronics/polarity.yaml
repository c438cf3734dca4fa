id: electronics-polarity
title: Cực và chiều linh kiện
icon: plus-minus-variant
words:
  - hanzi: 方向
    pinyin: fāng xiàng
    meaning: chiều, hướng
    kind: noun
    example: 1
  - hanzi: 正极
    pinyin: zhèng jí
    meaning: cực dương
    kind: noun
    example: 3
  - hanzi: 负极
    pinyin: fù jí
    meaning: cực âm
    kind: noun
    example:
      text: 黑 线(wire) 是 负极。
      meaning: Dây đen là cực âm.
  - hanzi: 引脚
    pinyin: yǐn jiǎo
    meaning: chân linh kiện
    kind: noun
    example: 3
    taiwan: { hanzi: 接腳, pinyin: jiē jiǎo }
    note: Trên chuyền hay nói gọn là 脚 (jiǎo).
  - hanzi: 朝
    pinyin: cháo
    meaning: quay về phía
    kind: verb
    example: 5
    falseFriend: Hán-Việt là “triều”, nhưng ở đây không phải triều đình mà là quay về một phía.
    synonyms: [ 方向 ]
  - hanzi: 丝印
    pinyin: sī yìn
    meaning: chữ, dấu in lụa trên bo
    kind: noun
    example: 5
    synonyms: [ 标记 ]
    hanViet: ti ấn
  - hanzi: 极性
    pinyin: jí xìng
    meaning: cực tính, sự phân cực
    kind: noun
    example:
      text: 电阻 没有 极性。
      meaning: Điện trở không phân cực.
  - hanzi: 标记
    pinyin: biāo jì
    meaning: dấu, vết đánh dấu
    kind: noun
    example:
      text: 芯片 上 有 标记。
      meaning: Trên chip có đánh dấu.
dialogue:
  situation: other
  scene: Tổ trưởng cầm bo bạn vừa cắm lên xem.
  lines:
    - role: Tổ trưởng
      text: 电容 方向 不 对。
      meaning: Tụ điện sai chiều rồi.
    - role: Bạn
      text: 哪个 是 正极？
      meaning: Chân nào là cực dương ạ?
    - role: Tổ trưởng
      text: 长 的 引脚 是 正极。
      meaning: Chân dài là cực dương.
    - role: Bạn
      text: 正极 朝 哪里？
      meaning: Cực dương quay về phía nào ạ?
    - role: Tổ trưởng
      text: 看 丝印，正极 朝 左。
      meaning: Nhìn dấu in trên bo, cực dương quay sang trái.
    - role: Bạn
      text: 我 插 反 了，马上 改。
      meaning: Em cắm ngược rồi, em sửa ngay.
tip:
  title: 反了 (fǎn le) là ngược rồi
  text: '反了 (fǎn le) đứng sau động từ cho biết việc vừa làm bị ngược chiều: 插反了 (chā fǎn le) là “cắm ngược rồi”. Nghe câu này thì linh kiện vẫn đúng loại, chỉ sai chiều.'
  example:
    text: 电池 放 反 了。
    meaning: Pin đặt ngược rồi.
fillBlank:
  - text: 电池 放 [反] 了。
    meaning: Pin đặt ngược rồi.
    distractors: [ 好, 完, 对 ]
  - text: 黑 线(wire) 是 [负极]。
    meaning: Dây đen là cực âm.
    distractors: [ 正极, 方向, 引脚 ]
order:
  - text: 电阻 没有 极性。
    meaning: Điện trở không phân cực.
    distractors: [ 电容 ]
  - text: 屏幕 朝 上。
    meaning: Màn hình hướng lên trên.
    distractors: [ 下 ]
