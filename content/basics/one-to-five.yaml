id: basics-one-to-five
title: Đếm từ một đến năm
icon: numeric
words:
  - hanzi: 一
    pinyin: yī
    meaning: một
    kind: number
    example:
      text: 一 次 拿 一 个。
      meaning: Mỗi lần lấy một cái.
    synonyms: [幺]
    note: 'Khi đếm thì đọc yī. Đứng trước tiếng khác, nó thường đổi thanh: 一个 (yí gè), 一天 (yì tiān).'
  - hanzi: 二
    pinyin: èr
    meaning: hai (khi đếm, số thứ tự)
    kind: number
    example: 5
  - hanzi: 三
    pinyin: sān
    meaning: ba
    kind: number
    example: 3
  - hanzi: 四
    pinyin: sì
    meaning: bốn
    kind: number
    example:
      text: 这里 要 四 个 人。
      meaning: Chỗ này cần bốn người.
  - hanzi: 五
    pinyin: wǔ
    meaning: năm
    kind: number
    example: 4
  - hanzi: 两
    pinyin: liǎng
    meaning: hai (cái, người, thùng…)
    kind: number
    example: 3
  - hanzi: 个
    pinyin: gè
    meaning: cái, chiếc
    kind: measure
    example: 2
    note: 'Đứng giữa con số và đồ vật, dùng cho cả người: 三个人 (sān gè rén) là ba người.'
  - hanzi: 几
    pinyin: jǐ
    meaning: mấy
    kind: other
    example: 1
    synonyms: [多少]
dialogue:
  situation: other
  scene: Tổ trưởng nhờ bạn mang hàng sang chuyền bên cạnh.
  lines:
    - role: Tổ trưởng
      text: 你 拿 了 几 个？
      meaning: Em lấy mấy cái rồi?
    - role: Bạn
      text: 三 个。
      meaning: Ba cái ạ.
    - role: Tổ trưởng
      text: 三 个 不 够，再 拿 两 个。
      meaning: Ba cái không đủ, lấy thêm hai cái nữa.
    - role: Bạn
      text: 一共 五 个，对 吗？
      meaning: Tổng cộng năm cái, đúng không ạ?
    - role: Tổ trưởng
      text: 对，送 到 二 号 线。
      meaning: Đúng, mang sang chuyền số 2.
tip:
  title: 'Hai số “hai”: 二 (èr), 两 (liǎng)'
  text: 'Khi đếm hoặc đọc số hiệu, dùng 二 (èr): 二号线 (èr hào xiàn) là chuyền số 2. Khi nói số lượng, dùng 两 (liǎng): 两个 (liǎng gè) là hai cái.'
  example:
    text: 给 我 两 个。
    meaning: Đưa tôi hai cái.
fillBlank:
  - text: 给 我 [两] 个。
    meaning: Đưa tôi hai cái.
    distractors: [二, 三, 五]
  - text: 这里 要 [四] 个 人。
    meaning: Chỗ này cần bốn người.
    distractors: [三, 五, 几]
order:
  - text: 你 要 几 个？
    meaning: Em cần mấy cái?
    distractors: [五]
  - text: 再 拿 三 个。
    meaning: Lấy thêm ba cái nữa.
    distractors: [四]
glossary:
  - { hanzi: 号, pinyin: hào, meaning: 'số (số hiệu của chuyền, máy)' }
