id: basics-clock-time
title: Mấy giờ vào ca?
icon: clock-outline
words:
  - hanzi: 点
    pinyin: diǎn
    meaning: giờ (trên đồng hồ)
    kind: measure
    example: 1
  - hanzi: 半
    pinyin: bàn
    meaning: rưỡi, nửa
    kind: number
    example: 4
  - hanzi: 分钟
    pinyin: fēn zhōng
    meaning: phút
    kind: measure
    example: 2
  - hanzi: 小时
    pinyin: xiǎo shí
    meaning: tiếng (60 phút)
    kind: noun
    example:
      text: 还 有 两 个 小时。
      meaning: Còn hai tiếng nữa.
  - hanzi: 现在
    pinyin: xiàn zài
    meaning: bây giờ
    kind: noun
    example: 1
  - hanzi: 上班
    pinyin: shàng bān
    meaning: vào ca, đi làm
    kind: verb
    example:
      text: 早上 八 点 上班。
      meaning: Tám giờ sáng vào ca.
  - hanzi: 下班
    pinyin: xià bān
    meaning: tan ca
    kind: verb
    example: 3
  - hanzi: 休息
    pinyin: xiū xi
    meaning: nghỉ ngơi, giải lao
    kind: verb
    example: 2
    taiwan: { hanzi: 休息, pinyin: xiū xí }
dialogue:
  situation: other
  scene: Chuyền dừng giữa buổi sáng, bạn hỏi người ngồi cạnh.
  lines:
    - role: Bạn
      text: 现在 几 点？
      meaning: Bây giờ mấy giờ ạ?
    - role: Đồng nghiệp
      text: 十 点，休息 十 分钟。
      meaning: Mười giờ, giải lao mười phút.
    - role: Bạn
      text: 我们 几 点 下班？
      meaning: Mấy giờ mình tan ca ạ?
    - role: Đồng nghiệp
      text: 五 点 半 下班。
      meaning: Năm rưỡi tan ca.
    - role: Bạn
      text: 好，我 先 去 喝水。
      meaning: Vâng, em đi uống nước đã.
tip:
  title: “Hai giờ” khác “hai tiếng”
  text: '点 (diǎn) chỉ giờ trên đồng hồ: 两点 (liǎng diǎn) là lúc hai giờ. 小时 (xiǎoshí) chỉ khoảng thời gian: 两个小时 (liǎng gè xiǎoshí) là hai tiếng.'
  example:
    text: 还 有 两 个 小时。
    meaning: Còn hai tiếng nữa.
fillBlank:
  - text: 休息 一 个 [小时]。
    meaning: Nghỉ một tiếng.
    distractors: [点, 分钟, 现在]
  - text: 早上 八 点 [上班]。
    meaning: Tám giờ sáng vào ca.
    distractors: [下班, 休息, 喝水]
order:
  - text: 五 点 半 下班。
    meaning: Năm rưỡi tan ca.
    distractors: [上班]
  - text: 休息 十 分钟。
    meaning: Giải lao mười phút.
    distractors: [小时]
