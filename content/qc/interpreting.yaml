id: qc-interpreting
title: Lần đầu phiên dịch
icon: translate
words:
- hanzi: 翻译
  pinyin: fān yì
  meaning: dịch, phiên dịch
  kind: verb
  example:
    text: 帮 我 翻译 一下。
    meaning: Dịch giúp tôi một chút.
  note: Chỉ cả việc dịch lẫn người phiên dịch.
- hanzi: 意思
  pinyin: yì si
  meaning: ý, nghĩa
  kind: noun
  example: 4
  falseFriend: Âm Hán-Việt là “ý tứ”, nhưng nghĩa là điều muốn nói, không phải cư xử tế nhị.
  synonyms: [意见]
  hanViet: ý tứ
- hanzi: 解释
  pinyin: jiě shì
  meaning: giải thích
  kind: verb
  example: 2
- hanzi: 越南语
  pinyin: yuè nán yǔ
  meaning: tiếng Việt
  kind: noun
  example: 5
  note: Người Đài Loan cũng hay nói 越文 (yuè wén).
  properNoun: true
- hanzi: 中文
  pinyin: zhōng wén
  meaning: tiếng Trung
  kind: noun
  example:
    text: 报告 用 中文 写。
    meaning: Báo cáo viết bằng tiếng Trung.
  properNoun: true
- hanzi: 术语
  pinyin: shù yǔ
  meaning: thuật ngữ
  kind: noun
  example: 2
- hanzi: 转告
  pinyin: zhuǎn gào
  meaning: nhắn lại, chuyển lời
  kind: verb
  example: 5
  synonyms: [通知]
- hanzi: 误会
  pinyin: wù huì
  meaning: hiểu lầm
  kind: verb
  example:
    text: 他 误会 了。
    meaning: Anh ấy hiểu lầm rồi.
dialogue:
  situation: other
  scene: Kỹ sư nhờ bạn dịch cho công nhân, nhưng có một từ bạn chưa biết.
  lines:
  - role: Kỹ sư
    text: 你 翻译 一下：这 批 缩水 了。
    meaning: 'Em dịch giúp nhé: lô này bị co ngót.'
  - role: Bạn
    text: 这个 术语 我 不 懂，请 解释 一下。
    meaning: Thuật ngữ này em không hiểu, anh giải thích giúp em với.
  - role: Kỹ sư
    text: 就 是 表面 凹 了，不 能 用。
    meaning: Tức là bề mặt bị lõm, không dùng được.
  - role: Bạn
    text: 您 的 意思 是 都 报废？
    meaning: Ý anh là báo phế hết ạ?
  - role: Kỹ sư
    text: 对，用 越南语 转告 大家。
    meaning: Đúng, em nhắn lại cho mọi người bằng tiếng Việt.
tip:
  title: Chưa chắc thì hỏi lại ý
  text: Đừng đoán khi dịch. Hãy nói 您的意思是 (nín de yì si shì), tức “ý anh chị là”, rồi nhắc lại điều mình hiểu bằng từ đơn giản. Nghe được 对 (duì) rồi mới dịch cho mọi người.
  example: 4
fillBlank:
- text: 这 是 什么 [意思]？
  meaning: Cái này nghĩa là gì?
  distractors: [术语, 原因, 版本]
- text: 他 [误会] 了。
  meaning: Anh ấy hiểu lầm rồi.
  distractors: [解释, 翻译, 转告]
order:
- text: 报告 用 中文 写。
  meaning: Báo cáo viết bằng tiếng Trung.
  alternatives: [用 中文 写 报告, 写 报告 用 中文]
  distractors: [越南语]
