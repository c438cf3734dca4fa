id: qc-quality-meeting
title: Họp chất lượng
icon: account-group-outline
words:
- hanzi: 开会
  pinyin: kāi huì
  meaning: họp
  kind: verb
  example: 1
- hanzi: 会议室
  pinyin: huì yì shì
  meaning: phòng họp
  kind: noun
  example:
    text: 会议室 在 二 楼。
    meaning: Phòng họp ở tầng 2.
- hanzi: 参加
  pinyin: cān jiā
  meaning: tham gia, dự
  kind: verb
  example:
    text: 品管 都 要 参加。
    meaning: QC đều phải tham gia.
- hanzi: 汇报
  pinyin: huì bào
  meaning: báo cáo với cấp trên
  kind: verb
  example: 1
  taiwan: {hanzi: 報告, pinyin: bào gào}
  synonyms: [报告, 反馈]
- hanzi: 讨论
  pinyin: tǎo lùn
  meaning: thảo luận
  kind: verb
  example:
    text: 先 讨论 客户 投诉。
    meaning: Thảo luận khiếu nại của khách trước.
  synonyms: [商量]
- hanzi: 意见
  pinyin: yì jiàn
  meaning: ý kiến
  kind: noun
  example:
    text: 大家 有 什么 意见？
    meaning: Mọi người có ý kiến gì không?
  note: Nói ai đó 有意见 (yǒu yì jiàn) thường có nghĩa là họ không hài lòng.
  synonyms: [建议, 意思]
- hanzi: 同意
  pinyin: tóng yì
  meaning: đồng ý
  kind: verb
  example: 4
  synonyms: [接受, 批准, 愿意]
- hanzi: 结论
  pinyin: jié lùn
  meaning: kết luận
  kind: noun
  example:
    text: 结论 是 返工 还是 报废？
    meaning: Kết luận là sửa lại hay báo phế?
  synonyms: [结果]
dialogue:
  situation: leave
  scene: Cuộc họp ngày mai trùng với buổi bạn phải đi khám bệnh.
  lines:
  - role: Chủ quản
    text: 明天 九 点 开会，你 汇报。
    meaning: Mai 9 giờ họp, em báo cáo nhé.
  - role: Bạn
    text: 我 想 请假 去 看病，不 能 参加。
    meaning: Em muốn xin nghỉ đi khám, không dự được ạ.
  - role: Chủ quản
    text: 半 天 还是 一 天？谁 替 你？
    meaning: Nửa ngày hay cả ngày? Ai thay em?
  - role: Bạn
    text: 半 天，阿兰 同意 替 我。
    meaning: Nửa ngày ạ, chị Lan đồng ý thay em.
  - role: Chủ quản
    text: 行，讨论 完，我 把 结论 发 给 你。
    meaning: Được, thảo luận xong tôi gửi kết luận cho em.
tip:
  title: '还是 (hái shi): chọn một trong hai'
  text: Trong câu hỏi, 还是 (hái shi) nghĩa là “hay là”, nằm giữa hai lựa chọn. Đừng đáp “vâng” hay “đúng”; hãy nhắc lại lựa chọn của mình, ví dụ 半天 (bàn tiān) là nửa ngày.
  example: 3
fillBlank:
- text: 结论 是 返工 [还是] 报废？
  meaning: Kết luận là sửa lại hay báo phế?
  distractors: [但是, 然后, 所以]
- text: 大家 有 什么 [意见]？
  meaning: Mọi người có ý kiến gì không?
  distractors: [结论, 证据, 文件]
order:
- text: 会议室 在 二 楼。
  meaning: Phòng họp ở tầng 2.
  distractors: [开会]
