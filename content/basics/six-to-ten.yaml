id: basics-six-to-ten
title: Sáu đến mười, đọc mã số
icon: card-account-details-outline
words:
  - hanzi: 六
    pinyin: liù
    meaning: sáu
    kind: number
    example: 5
  - hanzi: 七
    pinyin: qī
    meaning: bảy
    kind: number
    example:
      text: 还 有 七 个。
      meaning: Còn bảy cái.
  - hanzi: 八
    pinyin: bā
    meaning: tám
    kind: number
    example: 4
    note: Nghe gần giống “ba” của tiếng Việt, nhưng đây là số 8.
  - hanzi: 九
    pinyin: jiǔ
    meaning: chín
    kind: number
    example:
      text: 来 了 九 个 人。
      meaning: Có chín người đã đến.
  - hanzi: 十
    pinyin: shí
    meaning: mười
    kind: number
    example:
      text: 一 次 放 十 个。
      meaning: Mỗi lần đặt mười cái.
    note: 'Ghép số như tiếng Việt: 十二 (shí èr) là 12, 二十 (èr shí) là 20. Đừng nhầm với 四 (sì) là 4.'
  - hanzi: 零
    pinyin: líng
    meaning: số không
    kind: number
    example: 3
  - hanzi: 幺
    pinyin: yāo
    meaning: số một (khi đọc dãy số)
    kind: number
    example: 2
    synonyms: [一]
  - hanzi: 工号
    pinyin: gōng hào
    meaning: mã số nhân viên
    kind: noun
    example: 1
dialogue:
  situation: other
  scene: Tổ trưởng ghi mã số của người mới để chia chuyền.
  lines:
    - role: Tổ trưởng
      text: 你 的 工号 是 多少？
      meaning: Mã số nhân viên của em là bao nhiêu?
    - role: Bạn
      text: 幺 零 七 八。
      meaning: 1078 ạ.
    - role: Tổ trưởng
      text: 幺 零 七 九？
      meaning: 1079 à?
    - role: Bạn
      text: 不 是 九，是 八。
      meaning: Không phải chín, là tám ạ.
    - role: Tổ trưởng
      text: 好，你 去 六 号 线。
      meaning: Được, em sang chuyền số 6.
tip:
  title: Trong dãy số, 1 đọc là 幺 (yāo)
  text: Mã nhân viên, số phòng và số điện thoại được đọc từng chữ số một. Khi đó số 1 thường đọc là 幺 (yāo), vì trong xưởng ồn, 一 (yī) rất dễ lẫn với 七 (qī) là 7.
  example: 2
fillBlank:
  - text: 工号 是 [幺] 六 九。
    meaning: Mã số nhân viên là 169.
    distractors: [七, 零, 八]
  - text: 还 有 [七] 个。
    meaning: Còn bảy cái.
    distractors: [十, 九, 四]
order:
  - text: 你 去 六 号 线。
    meaning: Em sang chuyền số 6.
    distractors: [八]
  - text: 给 我 十 个。
    meaning: Đưa tôi mười cái.
    distractors: [四]
glossary:
  - { hanzi: 号, pinyin: hào, meaning: 'số (số hiệu của chuyền, máy)' }
