id: qc-surface-defects
title: Xước, cấn, bẩn
icon: magnify
words:
- hanzi: 外观
  pinyin: wài guān
  meaning: ngoại quan
  kind: noun
  example: 1
- hanzi: 表面
  pinyin: biǎo miàn
  meaning: bề mặt
  kind: noun
  example: 2
- hanzi: 划伤
  pinyin: huá shāng
  meaning: vết xước
  kind: noun
  example:
    text: 这里 有 一 条 划伤。
    meaning: Chỗ này có một vết xước.
  taiwan: {hanzi: 刮傷, pinyin: guā shāng}
- hanzi: 压伤
  pinyin: yā shāng
  meaning: vết cấn, vết đè
  kind: noun
  example: 5
- hanzi: 脏污
  pinyin: zāng wū
  meaning: vết bẩn
  kind: noun
  example: 2
- hanzi: 擦
  pinyin: cā
  meaning: lau
  kind: verb
  example: 3
- hanzi: 手印
  pinyin: shǒu yìn
  meaning: dấu tay
  kind: noun
  example:
    text: 戴 手套，别 留 手印。
    meaning: Đeo găng vào, đừng để lại dấu tay.
  synonyms: [指纹]
- hanzi: 明显
  pinyin: míng xiǎn
  meaning: rõ, dễ thấy
  kind: adjective
  example:
    text: 划伤 不 明显。
    meaning: Vết xước không lộ rõ.
  synonyms: [清楚]
dialogue:
  situation: defectReport
  scene: Bạn soi vỏ máy dưới đèn và để riêng ra một cái.
  lines:
  - role: Tổ trưởng
    text: 外观 有 问题 吗？
    meaning: Ngoại quan có vấn đề gì không?
  - role: Bạn
    text: 表面 有 脏污。
    meaning: Bề mặt có vết bẩn ạ.
  - role: Tổ trưởng
    text: 擦 得 掉 吗？
    meaning: Có lau sạch được không?
  - role: Bạn
    text: 手印 擦 掉 了，这里 擦 不(potential) 掉。
    meaning: Dấu tay thì lau sạch rồi, chỗ này lau không sạch.
  - role: Tổ trưởng
    text: 这 是 压伤，很 明显。
    meaning: Đây là vết cấn, rõ lắm.
  - role: Bạn
    text: 那 我 贴 不良 标签。
    meaning: Vậy em dán tem hàng lỗi.
tip:
  title: 'Được hay không: nghe tiếng ở giữa'
  text: '擦得掉 (cā de diào) là lau sạch được, 擦不掉 (cā bu diào) là không lau sạch được. Hai cụm chỉ khác tiếng ở giữa: 得 (de) là làm được, 不 (bu) là không làm được.'
  example: 3
fillBlank:
- text: 脏污 擦 [不(potential)] 掉。
  meaning: Vết bẩn không lau sạch được.
  distractors: [得, 了, 别]
- text: 这里 有 一 条 [划伤]。
  meaning: Chỗ này có một vết xước.
  distractors: [压伤, 脏污, 手印]
order:
- text: 外观 有 问题 吗？
  meaning: Ngoại quan có vấn đề gì không?
  alternatives: [有 外观 问题 吗]
  distractors: [手印]
