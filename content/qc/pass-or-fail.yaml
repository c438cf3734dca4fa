id: qc-pass-or-fail
title: Đạt hay không đạt
icon: check-decagram-outline
words:
- hanzi: 品管
  pinyin: pǐn guǎn
  meaning: QC, quản lý chất lượng
  kind: noun
  example:
    text: 我 是 品管。
    meaning: Em là QC.
  note: Chỉ cả bộ phận lẫn người làm QC. Nhiều xưởng đại lục gọi là 质检 (zhì jiǎn).
- hanzi: 检验
  pinyin: jiǎn yàn
  meaning: kiểm tra (chất lượng)
  kind: verb
  example: 1
  synonyms: [检查, 验货]
- hanzi: 合格
  pinyin: hé gé
  meaning: đạt, hợp chuẩn
  kind: adjective
  example: 3
  synonyms: [通过, 达标]
- hanzi: 不良
  pinyin: bù liáng
  meaning: lỗi, bị lỗi, NG
  kind: adjective
  example: 4
  falseFriend: Âm Hán-Việt là “bất lương”, nhưng trong xưởng từ này chỉ có nghĩa là hàng bị lỗi.
  synonyms: [不良品, 缺陷]
- hanzi: 良品
  pinyin: liáng pǐn
  meaning: hàng tốt, hàng OK
  kind: noun
  example:
    text: 这个 是 良品。
    meaning: Cái này là hàng tốt.
- hanzi: 批
  pinyin: pī
  meaning: lô
  kind: measure
  example: 1
- hanzi: 货
  pinyin: huò
  meaning: hàng, hàng hóa
  kind: noun
  example:
    text: 货 到 了。
    meaning: Hàng đến rồi.
  synonyms: [产品]
- hanzi: 质量
  pinyin: zhì liàng
  meaning: chất lượng
  kind: noun
  example:
    text: 质量 很 好。
    meaning: Chất lượng rất tốt.
  taiwan: {hanzi: 品質, pinyin: pǐn zhí}
  note: Nhiều xưởng ở miền nam Trung Quốc cũng nói 品质 (pǐn zhì). Ở Đài Loan, 质量 (zhì liàng) thường có nghĩa là khối lượng.
dialogue:
  situation: other
  scene: Ngày đầu bạn làm QC, tổ trưởng đến hỏi về lô hàng trên bàn.
  lines:
  - role: Tổ trưởng
    text: 这 批 货 检验 了 吗？
    meaning: Lô hàng này kiểm chưa?
  - role: Bạn
    text: 检验 了，一共 五十 个。
    meaning: Em kiểm rồi, tổng cộng 50 cái.
  - role: Tổ trưởng
    text: 都 合格 吗？
    meaning: Đạt hết không?
  - role: Bạn
    text: 有 三 个 不良。
    meaning: Có 3 cái bị lỗi ạ.
  - role: Tổ trưởng
    text: 不 合格 的 给 我，良品 放 这里。
    meaning: Cái không đạt đưa anh, hàng tốt để đây.
tip:
  title: Nghe kỹ chữ 不 (bù)
  text: '合格 (hé gé) là đạt, 不合格 (bù hé gé) là không đạt: chỉ khác một tiếng rất ngắn ở đầu. Trên chuyền, người ta cũng hay nói “OK” cho đạt và “NG” cho không đạt.'
  example:
    text: 这 批 不 合格。
    meaning: Lô này không đạt.
fillBlank:
- text: 这 批 [不] 合格。
  meaning: Lô này không đạt.
  distractors: [都, 也, 已经]
- text: 这个 是 [良品]。
  meaning: Cái này là hàng tốt.
  distractors: [品管, 质量, 不良]
order:
- text: 这 批 货 合格 吗？
  meaning: Lô hàng này có đạt không?
