id: qc-taiwanese-managers
title: Nghe sếp Đài Loan
icon: account-voice
words:
- hanzi: 课长
  pinyin: kè zhǎng
  meaning: trưởng bộ phận (khóa trưởng)
  kind: noun
  example:
    text: 课长 在 开会。
    meaning: Trưởng bộ phận đang họp.
  falseFriend: “Khóa” ở đây là một bộ phận trong công ty, không liên quan đến khóa học.
  note: Xưởng đại lục thường gọi chức này là 科长 (kē zhǎng).
  synonyms: [主管]
- hanzi: 协理
  pinyin: xié lǐ
  meaning: giám đốc khối (hiệp lý)
  kind: noun
  example:
    text: 这 份 请 协理 签名。
    meaning: Bản này trình giám đốc khối ký.
  note: Ở công ty Đài Loan, chức này trên 经理 (jīng lǐ) và dưới phó tổng. Đừng dịch thành “trợ lý”.
  synonyms: [经理]
- hanzi: 副总
  pinyin: fù zǒng
  meaning: phó tổng giám đốc
  kind: noun
  example: 5
- hanzi: 厂商
  pinyin: chǎng shāng
  meaning: nhà cung ứng, nhà thầu
  kind: noun
  example: 3
  note: Sếp Đài Loan thường dùng từ này để gọi nhà cung cấp.
  synonyms: [供应商]
- hanzi: 制程
  pinyin: zhì chéng
  meaning: quá trình sản xuất
  kind: noun
  example:
    text: 制程 没有 变更。
    meaning: Quá trình sản xuất không có thay đổi.
  note: Người đại lục hay nói 工艺 (gōng yì) hoặc 生产过程 (shēng chǎn guò chéng).
  synonyms: [流程, 工序]
  traditional: 製程
- hanzi: 资料
  pinyin: zī liào
  meaning: dữ liệu, hồ sơ
  kind: noun
  example: 5
  note: Ở Đài Loan, từ này chỉ cả giấy tờ lẫn dữ liệu trong máy tính.
  synonyms: [数据, 文件]
- hanzi: 状况
  pinyin: zhuàng kuàng
  meaning: tình trạng, trục trặc
  kind: noun
  example: 1
  note: 有状况 (yǒu zhuàng kuàng) nghĩa là đang có trục trặc.
  synonyms: [情况, 故障]
- hanzi: 厘清
  pinyin: lí qīng
  meaning: làm rõ
  kind: verb
  example:
    text: 先 厘清 原因。
    meaning: Làm rõ nguyên nhân trước đã.
  note: Người đại lục hay nói 搞清楚 (gǎo qīng chu).
  synonyms: [解释]
  traditional: 釐清
dialogue:
  situation: other
  scene: Trưởng bộ phận người Đài Loan hỏi về lỗi bọt khí sáng nay.
  lines:
  - role: Trưởng bộ phận
    text: 早上 制程 有 状况 吗？
    meaning: Sáng nay khâu sản xuất có trục trặc à?
  - role: Bạn
    text: 课长，是 来料 有 气泡。
    meaning: Thưa anh, là do liệu đầu vào có bọt khí ạ.
  - role: Trưởng bộ phận
    text: 你 有(past) 通知 厂商 吗？
    meaning: Em đã báo cho nhà cung ứng chưa?
  - role: Bạn
    text: 有(past)，他们 两 点 来 厘清 原因。
    meaning: Rồi ạ, 2 giờ họ đến làm rõ nguyên nhân.
  - role: Trưởng bộ phận
    text: 好，资料 先 寄 给 副总。
    meaning: Tốt, gửi dữ liệu cho phó tổng trước nhé.
tip:
  title: 有 (yǒu) + động từ kiểu Đài Loan
  text: 'Người Đài Loan hay đặt 有 (yǒu) trước động từ để hỏi việc đã làm chưa: 有通知吗 (yǒu tōng zhī ma) cũng như 通知了吗 (tōng zhī le ma) ở đại lục. Làm rồi thì đáp 有 (yǒu), chưa thì đáp 没有 (méi yǒu).'
  example: 3
fillBlank:
- text: 你 [有(past)] 通知 厂商 吗？
  meaning: Em đã báo cho nhà cung ứng chưa?
  distractors: [要, 能, 想]
- text: 这 份 请 [协理] 签名。
  meaning: Bản này trình giám đốc khối ký.
  distractors: [课长, 副总, 厂商]
order:
- text: 课长 在 开会。
  meaning: Trưởng bộ phận đang họp.
  distractors: [副总]
glossary:
- {hanzi: 有, sense: past, pinyin: yǒu, meaning: 'đã, rồi (cách nói Đài Loan)'}
