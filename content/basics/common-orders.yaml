id: basics-common-orders
title: Lệnh nghe mỗi ngày
icon: bullhorn-outline
words:
  - hanzi: 过来
    pinyin: guò lái
    meaning: lại đây
    kind: verb
    example: 1
  - hanzi: 拿
    pinyin: ná
    meaning: cầm, lấy
    kind: verb
    example:
      text: 拿 那个 给 我。
      meaning: Lấy cái kia cho tôi.
  - hanzi: 放
    pinyin: fàng
    meaning: đặt, để
    kind: verb
    example: 5
    falseFriend: Âm Hán-Việt là “phóng”, nhưng trong xưởng từ này là đặt xuống, không phải ném đi.
  - hanzi: 开始
    pinyin: kāi shǐ
    meaning: bắt đầu
    kind: verb
    example:
      text: 好，开始 吧！
      meaning: Được rồi, bắt đầu đi!
  - hanzi: 停
    pinyin: tíng
    meaning: dừng
    kind: verb
    example: 3
  - hanzi: 不行
    pinyin: bù xíng
    meaning: không được
    kind: phrase
    example: 3
    note: Bỏ 不 (bù) đi, còn lại 行 (xíng) là “được”.
  - hanzi: 重做
    pinyin: chóng zuò
    meaning: làm lại
    kind: verb
    example:
      text: 这些 都 要 重做。
      meaning: Mấy cái này phải làm lại hết.
  - hanzi: 快点
    pinyin: kuài diǎn
    meaning: nhanh lên
    kind: phrase
    example:
      text: 大家 快点！
      meaning: Mọi người nhanh lên!
dialogue:
  situation: other
  scene: Tổ trưởng cho bạn làm thử sản phẩm đầu tiên.
  lines:
    - role: Tổ trưởng
      text: 过来，拿 这个，开始。
      meaning: Lại đây, cầm cái này, bắt đầu đi.
    - role: Bạn
      text: 这样 对 吗？
      meaning: Thế này đúng không ạ?
    - role: Tổ trưởng
      text: 停！这样 不行。
      meaning: Dừng! Thế này không được.
    - role: Bạn
      text: 要 重做 吗？
      meaning: Phải làm lại không ạ?
    - role: Tổ trưởng
      text: 要。别 急，先 放 这里。
      meaning: Có. Đừng vội, đặt vào đây trước đã.
    - role: Bạn
      text: 好的，我 重做。
      meaning: Vâng, em làm lại.
tip:
  title: “Đừng” là 别 (bié)
  text: '别 (bié) đứng trước động từ để ngăn bạn lại: 别拿 (bié ná) là đừng lấy, 别停 (bié tíng) là đừng dừng. Tiếng này rất ngắn, nghe sót là làm ngược hẳn ý tổ trưởng.'
  example:
    text: 别 放 这里。
    meaning: Đừng để ở đây.
fillBlank:
  - text: '[别] 拿 这个。'
    meaning: Đừng lấy cái này.
    distractors: [先, 快点, 过来]
  - text: 这些 都 要 [重做]。
    meaning: Mấy cái này phải làm lại hết.
    distractors: [开始, 停, 拿]
order:
  - text: 别 放 这里。
    meaning: Đừng để ở đây.
    alternatives: [这里 别 放]
    distractors: [拿]
  - text: 你 快点 过来。
    meaning: Em mau lại đây.
    distractors: [停]
