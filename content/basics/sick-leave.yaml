id: basics-sick-leave
title: Ốm và đi khám
icon: thermometer
words:
  - hanzi: 不舒服
    pinyin: bù shū fu
    meaning: khó chịu trong người
    kind: adjective
    example: 1
    synonyms: [累]
  - hanzi: 发烧
    pinyin: fā shāo
    meaning: sốt
    kind: verb
    example: 2
  - hanzi: 肚子
    pinyin: dù zi
    meaning: bụng
    kind: noun
    example:
      text: 我 肚子 疼。
      meaning: Em đau bụng.
  - hanzi: 医院
    pinyin: yī yuàn
    meaning: bệnh viện
    kind: noun
    example: 6
  - hanzi: 病假
    pinyin: bìng jià
    meaning: nghỉ ốm
    kind: noun
    example:
      text: 阿明 今天 请 病假。
      meaning: Hôm nay Minh xin nghỉ ốm.
  - hanzi: 证明
    pinyin: zhèng míng
    meaning: giấy xác nhận
    kind: noun
    example: 6
    falseFriend: Âm Hán-Việt là “chứng minh”, nhưng đây là giấy xác nhận, không phải chứng minh thư.
  - hanzi: 药
    pinyin: yào
    meaning: thuốc
    kind: noun
    example:
      text: 你 吃 药 了 吗？
      meaning: Em uống thuốc chưa?
    note: 'Tiếng Trung nói “ăn thuốc”: 吃药 (chī yào).'
  - hanzi: 怀孕
    pinyin: huái yùn
    meaning: mang thai
    kind: verb
    example:
      text: 我 怀孕 三 个 月 了。
      meaning: Em mang thai được ba tháng rồi.
dialogue:
  situation: leave
  scene: Giữa ca, bạn thấy người nóng ran và đau bụng.
  lines:
    - role: Bạn
      text: 线长，我 不舒服。
      meaning: Chuyền trưởng ơi, em thấy khó chịu trong người.
    - role: Chuyền trưởng
      text: 怎么了？发烧 了 吗？
      meaning: Sao thế? Sốt à?
    - role: Bạn
      text: 三十 九 度，肚子 也 疼。
      meaning: 39 độ, bụng cũng đau ạ.
    - role: Chuyền trưởng
      text: 别 做 了(anymore)，我 叫 人 送 你 去 医院。
      meaning: Đừng làm nữa, tôi gọi người đưa em đi bệnh viện.
    - role: Bạn
      text: 我 还 没 请 病假。
      meaning: Em còn chưa xin nghỉ ốm ạ.
    - role: Chuyền trưởng
      text: 先 去，回来 交 医院 证明。
      meaning: Cứ đi đã, về thì nộp giấy xác nhận của bệnh viện.
tip:
  title: 不 (bù) là không, 没 (méi) là chưa
  text: '不 (bù) dùng cho việc không làm hoặc sẽ không làm: 他不来 (tā bù lái) là anh ấy không đến đâu. 没 (méi) dùng cho việc chưa hoặc đã không xảy ra: 他没来 (tā méi lái) là anh ấy chưa đến, đang vắng.'
  example:
    text: 她 还 没 吃 药。
    meaning: Chị ấy vẫn chưa uống thuốc.
fillBlank:
  - text: 医生 [没] 来。
    meaning: Bác sĩ chưa đến.
    distractors: [不, 别, 先]
  - text: 我 [发烧] 了。
    meaning: Em bị sốt rồi.
    distractors: [怀孕, 受伤, 回家]
order:
  - text: 她 还 没 吃 药。
    meaning: Chị ấy vẫn chưa uống thuốc.
    alternatives: [药 她 还 没 吃, 她 药 还 没 吃]
  - text: 我 肚子 疼。
    meaning: Em đau bụng.
    distractors: [眼睛]
glossary:
  - { hanzi: 吃, pinyin: chī, meaning: 'ăn; uống (thuốc)' }
