id: qc-root-cause
title: Tìm nguyên nhân
icon: head-question-outline
words:
- hanzi: 原因
  pinyin: yuán yīn
  meaning: nguyên nhân
  kind: noun
  example: 1
- hanzi: 分析
  pinyin: fēn xī
  meaning: phân tích
  kind: verb
  example: 1
- hanzi: 造成
  pinyin: zào chéng
  meaning: gây ra
  kind: verb
  example: 4
  falseFriend: Âm Hán-Việt là “tạo thành”, nhưng từ này hầu như chỉ dùng cho hậu quả xấu.
- hanzi: 人为
  pinyin: rén wéi
  meaning: do con người
  kind: adjective
  example: 3
- hanzi: 设备
  pinyin: shè bèi
  meaning: thiết bị
  kind: noun
  example: 4
  synonyms: [机器]
- hanzi: 疏忽
  pinyin: shū hu
  meaning: sơ suất
  kind: verb
  example:
    text: 是 我 疏忽 了。
    meaning: Là em sơ suất.
- hanzi: 变更
  pinyin: biàn gēng
  meaning: thay đổi (liệu, cách làm)
  kind: verb
  example:
    text: 材料 变更 要 通知 品管。
    meaning: Thay đổi vật liệu phải thông báo cho QC.
  note: Thay đổi về người, máy, vật liệu hoặc cách làm được gọi chung là thay đổi 4M.
  synonyms: [修改]
- hanzi: 怀疑
  pinyin: huái yí
  meaning: nghi là, nghi ngờ
  kind: verb
  example:
    text: 我 怀疑 混料 了。
    meaning: Em nghi là bị lẫn liệu.
  falseFriend: “Hoài nghi” là không tin, còn khi tìm nguyên nhân, từ này thường có nghĩa “đoán là có chuyện đó”.
dialogue:
  situation: other
  scene: Bạn hỏi kỹ sư vì sao hàng bị nứt để ghi vào phiếu.
  lines:
  - role: Bạn
    text: 原因 分析 出来 了 吗？
    meaning: Phân tích ra nguyên nhân chưa anh?
  - role: Kỹ sư
    text: 出来 了，不 是 材料 的 问题。
    meaning: Ra rồi, không phải do vật liệu.
  - role: Bạn
    text: 那 是 人为 的(emphasis) 吗？
    meaning: Vậy là do con người ạ?
  - role: Kỹ sư
    text: 不 是，是 设备 造成 的(emphasis)。
    meaning: Không phải, là do thiết bị gây ra.
  - role: Bạn
    text: 异常单 上 怎么 写？
    meaning: Trên phiếu bất thường ghi thế nào ạ?
  - role: Kỹ sư
    text: 就 写 四 号 机 压力 偏 高。
    meaning: Cứ ghi là máy số 4 áp lực cao hơn chuẩn.
tip:
  title: Nguyên nhân nằm ở giữa câu
  text: Mẫu 是 (shì)… 造成的 (zào chéng de) nghĩa là “là do… gây ra”. Nguyên nhân nằm kẹp giữa hai phần ấy, nên nghe thấy 是 (shì) thì hãy chú ý ngay từ tiếp theo.
  example: 4
fillBlank:
- text: 是 疏忽 [造成] 的(emphasis)。
  meaning: Là do sơ suất gây ra.
  distractors: [分析, 怀疑, 变更]
- text: 我 [怀疑] 混料 了。
  meaning: Em nghi là bị lẫn liệu.
  distractors: [确认, 发现, 通知]
order:
- text: 划伤 是 怎么 造成 的(emphasis)？
  meaning: Vết xước là do đâu gây ra?
  alternatives: [是 怎么 造成 划伤 的(emphasis), 是 怎么 造成 的(emphasis) 划伤]
  distractors: [怀疑]
