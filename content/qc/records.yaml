id: qc-records
title: Ghi báo biểu
icon: clipboard-edit-outline
words:
- hanzi: 记录
  pinyin: jì lù
  meaning: ghi chép, bản ghi
  kind: verb
  example:
    text: 每 小时 记录 一 次。
    meaning: Mỗi tiếng ghi chép một lần.
- hanzi: 填
  pinyin: tián
  meaning: điền
  kind: verb
  example: 2
- hanzi: 报表
  pinyin: bào biǎo
  meaning: báo biểu, bảng số liệu
  kind: noun
  example: 1
  synonyms: [报告]
- hanzi: 批号
  pinyin: pī hào
  meaning: số lô
  kind: noun
  example: 1
- hanzi: 料号
  pinyin: liào hào
  meaning: mã liệu
  kind: noun
  example:
    text: 料号 是 幺 三 六。
    meaning: Mã liệu là 136.
- hanzi: 日期
  pinyin: rì qī
  meaning: ngày tháng
  kind: noun
  example:
    text: 日期 写 错 了。
    meaning: Ngày tháng viết sai rồi.
  taiwan: {hanzi: 日期, pinyin: rì qí}
  note: Người Trung Quốc ghi năm trước, rồi đến tháng, cuối cùng là ngày.
- hanzi: 涂改
  pinyin: tú gǎi
  meaning: tẩy xóa
  kind: verb
  example:
    text: 记录 不 能 涂改。
    meaning: Bản ghi chép không được tẩy xóa.
- hanzi: 追溯
  pinyin: zhuī sù
  meaning: truy xuất nguồn gốc
  kind: verb
  example: 5
  falseFriend: 'Âm Hán-Việt là “truy tố”, nhưng không dính đến tòa án: là lần ngược xem hàng làm ngày nào, bằng liệu nào.'
dialogue:
  situation: other
  scene: Tổ trưởng thấy số lô trên báo biểu khác với tem thùng.
  lines:
  - role: Tổ trưởng
    text: 报表 上 的 批号 不 对。
    meaning: Số lô trên báo biểu không đúng.
  - role: Bạn
    text: 我 填 错 了，是 幺 零 七。
    meaning: Em điền nhầm, phải là 107.
  - role: Tổ trưởng
    text: 别 涂改，划 一 条 线，写 在 旁边。
    meaning: Đừng tẩy xóa, gạch một đường rồi viết bên cạnh.
  - role: Bạn
    text: 好 了，名字 和 日期 也 写 了。
    meaning: Xong rồi ạ, em ghi cả tên và ngày tháng rồi.
  - role: Tổ trưởng
    text: 对，这样 才 能 追溯。
    meaning: Đúng rồi, thế mới truy xuất được.
tip:
  title: Trong mã số, 1 đọc là 幺 (yāo)
  text: Số lô và mã liệu được đọc rời từng chữ số. Người đại lục thường đọc số 1 là 幺 (yāo), vì 一 (yī) dễ lẫn với 七 (qī) là số 7. Vậy 幺零七 (yāo líng qī) là 107.
  example:
    text: 料号 是 幺 三 六。
    meaning: Mã liệu là 136.
fillBlank:
- text: 料号 是 [幺] 三 六。
  meaning: Mã liệu là 136.
  distractors: [七, 零, 九]
- text: 记录 不 能 [涂改]。
  meaning: Bản ghi chép không được tẩy xóa.
  distractors: [追溯, 盖章, 填]
order:
- text: 日期 写 错 了。
  meaning: Ngày tháng viết sai rồi.
  alternatives: [写 错 日期 了, 写 错 了 日期]
  distractors: [批号]
glossary:
- {hanzi: 划, pinyin: huà, meaning: 'gạch, kẻ'}
- {hanzi: 线, pinyin: xiàn, meaning: đường kẻ}
