id: cnc-machine-names
title: Tên các loại máy
icon: factory
words:
  - hanzi: 机床
    pinyin: jī chuáng
    meaning: máy công cụ
    kind: noun
    example: 1
    taiwan: { hanzi: 工具機, pinyin: gōng jù jī }
    note: Tên gọi chung của máy tiện, phay, mài, khoan. Ở xưởng cũng hay gọi là 机台 (jī tái).
    synonyms: [机器]
  - hanzi: 车床
    pinyin: chē chuáng
    meaning: máy tiện
    kind: noun
    example: 2
    falseFriend: 'Hán-Việt là “xa sàng”, nhưng không phải xe hay giường: trong cơ khí, 车 (chē) là tiện.'
  - hanzi: 铣床
    pinyin: xǐ chuáng
    meaning: máy phay
    kind: noun
    example:
      text: 这 是 铣床。
      meaning: Đây là máy phay.
  - hanzi: 磨床
    pinyin: mó chuáng
    meaning: máy mài
    kind: noun
    example:
      text: 磨床 在 那边。
      meaning: Máy mài ở bên kia.
  - hanzi: 钻床
    pinyin: zuàn chuáng
    meaning: máy khoan
    kind: noun
    example:
      text: 钻床 没 人 用。
      meaning: Máy khoan đang không ai dùng.
    hanViet: toản sàng
  - hanzi: 数控
    pinyin: shù kòng
    meaning: CNC (điều khiển số)
    kind: noun
    example:
      text: 我 想 学 数控。
      meaning: Em muốn học CNC.
    note: Nhiều xưởng, nhất là xưởng Đài Loan, đọc thẳng ba chữ CNC theo tiếng Anh.
    synonyms: [加工中心]
  - hanzi: 加工中心
    pinyin: jiā gōng zhōng xīn
    meaning: trung tâm gia công
    kind: noun
    example: 5
    falseFriend: Đây là một cái máy (máy phay CNC tự thay dao), không phải một cơ sở hay phòng ban.
    taiwan: { hanzi: 綜合加工機, pinyin: zòng hé jiā gōng jī }
  - hanzi: 操作
    pinyin: cāo zuò
    meaning: vận hành, thao tác
    kind: verb
    example: 1
dialogue:
  situation: other
  scene: Ngày đầu ở xưởng, thợ cả hỏi để xếp máy cho bạn.
  lines:
    - role: Thợ cả
      text: 会 操作 机床 吗？
      meaning: Em biết vận hành máy công cụ không?
    - role: Bạn
      text: 我 会 开(operate) 车床。
      meaning: Em biết chạy máy tiện.
    - role: Thợ cả
      text: 铣床 呢？
      meaning: Thế còn máy phay?
    - role: Bạn
      text: 也 会，数控 的。
      meaning: Em cũng biết, loại CNC ạ.
    - role: Thợ cả
      text: 好，你 开(operate) 加工中心。
      meaning: Được, em chạy trung tâm gia công.
    - role: Bạn
      text: 好的，师傅。
      meaning: Vâng anh ạ.
tip:
  title: Tên máy nói ngược tiếng Việt
  text: 'Ta nói “máy tiện”, tiếng Trung nói “tiện máy”: 车 (chē) là tiện, 床 (chuáng) là máy. Vì thế hãy nghe kỹ tiếng đầu: 铣 (xǐ) là phay, 磨 (mó) là mài, 钻 (zuàn) là khoan.'
  example: 2
fillBlank:
  - text: '[磨床] 在 那边。'
    meaning: Máy mài ở bên kia.
    distractors: [车床, 铣床, 钻床]
  - text: 会 [操作] 机床 吗？
    meaning: Em biết vận hành máy công cụ không?
    distractors: [修, 擦, 搬]
order:
  - text: 这 是 铣床。
    meaning: Đây là máy phay.
    distractors: [车床]
