id: qc-shift-handover
title: Giao ca QC
icon: swap-horizontal
words:
- hanzi: 交接
  pinyin: jiāo jiē
  meaning: bàn giao
  kind: verb
  example:
    text: 下班 前 要 交接。
    meaning: Trước khi tan ca phải bàn giao.
  falseFriend: Âm Hán-Việt là “giao tiếp”, nhưng nghĩa là bàn giao công việc, không phải trò chuyện.
  synonyms: [交接班, 交班]
- hanzi: 跟进
  pinyin: gēn jìn
  meaning: theo dõi tiếp
  kind: verb
  example:
    text: 这个 问题 你 跟进。
    meaning: Vấn đề này em theo dõi tiếp nhé.
  synonyms: [盯, 观察]
  taiwan: {hanzi: 追蹤, pinyin: zhuī zōng}
- hanzi: 剩
  pinyin: shèng
  meaning: còn lại
  kind: verb
  example: 2
- hanzi: 重点
  pinyin: zhòng diǎn
  meaning: trọng điểm, điểm chính
  kind: noun
  example: 4
- hanzi: 优先
  pinyin: yōu xiān
  meaning: ưu tiên
  kind: verb
  example: 4
- hanzi: 统计
  pinyin: tǒng jì
  meaning: thống kê
  kind: verb
  example: 6
  hanViet: thống kê
- hanzi: 结果
  pinyin: jié guǒ
  meaning: kết quả
  kind: noun
  example: 5
- hanzi: 核对
  pinyin: hé duì
  meaning: đối chiếu
  kind: verb
  example:
    text: 核对 一下 料号。
    meaning: Đối chiếu mã liệu đi.
  synonyms: [对比, 对照]
dialogue:
  situation: handover
  scene: 8 giờ tối, bạn nhận ca từ chị QC ca ngày.
  lines:
  - role: Bạn
    text: 我 来 交接，都 检验 完 了 吗？
    meaning: Em đến nhận bàn giao, kiểm xong hết chưa chị?
  - role: Đồng nghiệp
    text: 没 检验 完，还 剩 三 批。
    meaning: Chưa kiểm xong, còn lại 3 lô.
  - role: Bạn
    text: 先 做 哪 批？
    meaning: Làm lô nào trước ạ?
  - role: Đồng nghiệp
    text: 二 线 优先，重点 看 色差。
    meaning: Ưu tiên chuyền 2, chú ý nhất là lỗi lệch màu.
  - role: Bạn
    text: 白班 的 结果 呢？
    meaning: Còn kết quả của ca ngày ạ?
  - role: Đồng nghiệp
    text: 统计 好 了，你 核对 完 签字。
    meaning: Chị thống kê xong rồi, em đối chiếu xong thì ký.
tip:
  title: 完 (wán) sau động từ là “xong”
  text: 检验完了 (jiǎn yàn wán le) là kiểm xong rồi. 没检验完 (méi jiǎn yàn wán) là đã kiểm nhưng chưa xong, khác với 没检验 (méi jiǎn yàn) là chưa kiểm gì cả. Khi nhận ca, hãy nghe xem có tiếng 完 (wán) không.
  example: 2
fillBlank:
- text: 报表 还 没 填 [完]。
  meaning: Báo biểu vẫn chưa điền xong.
  distractors: [错, 对, 剩]
- text: '[核对] 一下 料号。'
  meaning: Đối chiếu mã liệu đi.
  distractors: [统计, 交接, 跟进]
order:
- text: 还 剩 五 箱。
  meaning: Còn lại 5 thùng.
  distractors: [优先]
