id: basics-holidays-and-bonuses
title: Nghỉ Tết và tiền thưởng
icon: gift-outline
words:
  - hanzi: 放假
    pinyin: fàng jià
    meaning: được nghỉ lễ
    kind: verb
    example: 1
  - hanzi: 春节
    pinyin: chūn jié
    meaning: Tết Nguyên đán
    kind: noun
    example: 1
    note: “Ăn Tết” là 过年 (guònián).
    properNoun: true
  - hanzi: 老家
    pinyin: lǎo jiā
    meaning: quê
    kind: noun
    example:
      text: 你 老家 在 哪里？
      meaning: Quê em ở đâu?
    falseFriend: Âm Hán-Việt là “lão gia”, nhưng nghĩa là quê nhà, không phải ông chủ.
  - hanzi: 年假
    pinyin: nián jià
    meaning: phép năm
    kind: noun
    example: 4
    taiwan: { hanzi: 特休, pinyin: tè xiū }
    note: Ở Đài Loan, từ này còn chỉ kỳ nghỉ Tết.
  - hanzi: 全勤奖
    pinyin: quán qín jiǎng
    meaning: tiền chuyên cần
    kind: noun
    example: 5
    synonyms: [奖金]
    taiwan: { hanzi: 全勤獎金, pinyin: quán qín jiǎng jīn }
  - hanzi: 奖金
    pinyin: jiǎng jīn
    meaning: tiền thưởng
    kind: noun
    example:
      text: 春节 以前 发 奖金。
      meaning: Trước Tết phát tiền thưởng.
    synonyms: [全勤奖]
  - hanzi: 调休
    pinyin: tiáo xiū
    meaning: nghỉ bù
    kind: verb
    example:
      text: 今天 上班，明天 调休。
      meaning: Hôm nay đi làm, mai nghỉ bù.
    taiwan: { hanzi: 補休, pinyin: bǔ xiū }
  - hanzi: 产假
    pinyin: chǎn jià
    meaning: nghỉ thai sản
    kind: noun
    example:
      text: 她 在 休 产假。
      meaning: Chị ấy đang nghỉ thai sản.
dialogue:
  situation: leave
  scene: Quê ở xa, bạn muốn nghỉ Tết thêm hai ngày.
  lines:
    - role: Bạn
      text: 春节 什么 时候 放假？
      meaning: Tết khi nào được nghỉ ạ?
    - role: Quản lý
      text: 从 二 月 四 号 到 十 号。
      meaning: Từ ngày 4 đến ngày 10 tháng 2.
    - role: Bạn
      text: 我 老家 很 远，想 多 请 两 天。
      meaning: Quê em xa lắm, em muốn xin thêm hai ngày.
    - role: Quản lý
      text: 你 还 有 三 天 年假。
      meaning: Em còn ba ngày phép năm đấy.
    - role: Bạn
      text: 请 年假 扣(deduct) 全勤奖 吗？
      meaning: Nghỉ phép năm có bị trừ tiền chuyên cần không ạ?
    - role: Quản lý
      text: 不 扣(deduct)。十三 号 回来 上班。
      meaning: Không trừ. Ngày 13 quay lại làm nhé.
tip:
  title: '从 (cóng)… 到 (dào)…: từ… đến…'
  text: Lịch nghỉ và giờ làm thường được báo bằng cặp 从 (cóng)… 到 (dào)…. Con số sau 从 (cóng) là lúc bắt đầu, con số sau 到 (dào) là lúc kết thúc.
  example: 2
fillBlank:
  - text: '[从] 明天 开始 放假。'
    meaning: Bắt đầu nghỉ lễ từ ngày mai.
    distractors: [往, 把, 被]
  - text: 春节 以前 发 [奖金]。
    meaning: Trước Tết phát tiền thưởng.
    distractors: [底薪, 年假, 工资条]
order:
  - text: 你 老家 在 哪里？
    meaning: Quê em ở đâu?
    distractors: [春节]
  - text: 她 在 休 产假。
    meaning: Chị ấy đang nghỉ thai sản.
    distractors: [年假]
glossary:
  - { hanzi: 多, pinyin: duō, meaning: 'thêm, nhiều hơn' }
