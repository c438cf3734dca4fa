id: qc-audit-findings
title: Kết quả đánh giá
icon: format-list-checks
words:
- hanzi: 不符合项
  pinyin: bù fú hé xiàng
  meaning: điểm không phù hợp
  kind: noun
  example:
    text: 一共 两 个 不符合项。
    meaning: Tổng cộng có 2 điểm không phù hợp.
  taiwan: {hanzi: 缺失, pinyin: quē shī}
  note: Trong báo cáo đánh giá thường ghi tắt là NC.
- hanzi: 整改
  pinyin: zhěng gǎi
  meaning: chấn chỉnh, khắc phục
  kind: verb
  example: 3
  taiwan: {hanzi: 矯正, pinyin: jiǎo zhèng}
  synonyms: [改善, 对策]
- hanzi: 证据
  pinyin: zhèng jù
  meaning: bằng chứng
  kind: noun
  example: 4
  synonyms: [证明]
- hanzi: 建议
  pinyin: jiàn yì
  meaning: khuyên, gợi ý
  kind: verb
  example:
    text: 建议 增加 巡检 次数。
    meaning: Nên tăng số lần kiểm dọc chuyền.
  falseFriend: 'Nhẹ hơn “kiến nghị”: chỉ là lời khuyên, cấp trên nói với cấp dưới cũng được.'
  synonyms: [意见]
- hanzi: 体系
  pinyin: tǐ xì
  meaning: hệ thống (quản lý)
  kind: noun
  example:
    text: 质量 体系 谁 负责？
    meaning: Hệ thống chất lượng do ai phụ trách?
  taiwan: {hanzi: 系統, pinyin: xì tǒng}
- hanzi: 流程
  pinyin: liú chéng
  meaning: quy trình
  kind: noun
  example:
    text: 必须 按 流程 做。
    meaning: Bắt buộc phải làm theo quy trình.
  synonyms: [制程]
- hanzi: 要求
  pinyin: yāo qiú
  meaning: yêu cầu
  kind: noun
  example: 2
- hanzi: 评分
  pinyin: píng fēn
  meaning: điểm đánh giá, chấm điểm
  kind: noun
  example:
    text: 这 次 评分 不 高。
    meaning: Lần này điểm đánh giá không cao.
  synonyms: [审核]
dialogue:
  situation: other
  scene: Cuối ngày, đánh giá viên thông báo kết quả.
  lines:
  - role: Đánh giá viên
    text: 有 一 个 不符合项：返工 没 记录。
    meaning: 'Có một điểm không phù hợp: sửa hàng mà không ghi chép.'
  - role: Bạn
    text: 您 有 什么 要求？
    meaning: Anh có yêu cầu gì ạ?
  - role: Đánh giá viên
    text: 七 天 内 必须 整改。
    meaning: Trong 7 ngày bắt buộc phải khắc phục.
  - role: Bạn
    text: 要 提供 什么 证据？
    meaning: Cần cung cấp bằng chứng gì ạ?
  - role: Đánh giá viên
    text: 新 的 流程 和 记录，建议 加 照片。
    meaning: Quy trình mới và bản ghi chép, nên kèm thêm ảnh.
  - role: Bạn
    text: 好，周五 发 给 您。
    meaning: Vâng, thứ Sáu em gửi anh.
tip:
  title: Bắt buộc hay chỉ là lời khuyên
  text: 必须 (bì xū) là bắt buộc, không làm thì không qua. 建议 (jiàn yì) và 最好 (zuì hǎo) chỉ là “nên”. Khi dịch hãy giữ đúng mức độ, đừng dịch cả hai thành “phải”.
  example: 3
fillBlank:
- text: '[必须] 按 流程 做。'
  meaning: Bắt buộc phải làm theo quy trình.
  distractors: [建议, 不用, 可以]
- text: 这 次 [评分] 不 高。
  meaning: Lần này điểm đánh giá không cao.
  distractors: [要求, 证据, 风险]
order:
- text: 要 提供 什么 证据？
  meaning: Cần cung cấp bằng chứng gì?
  distractors: [评分]
