id: qc-customer-complaint
title: Khách khiếu nại
icon: message-alert-outline
words:
- hanzi: 客户
  pinyin: kè hù
  meaning: khách hàng
  kind: noun
  example:
    text: 货 被 客户 退 了。
    meaning: Hàng bị khách trả rồi.
- hanzi: 投诉
  pinyin: tóu sù
  meaning: khiếu nại
  kind: verb
  example:
    text: 我们 被 投诉 了。
    meaning: Bên mình bị khiếu nại rồi.
  note: Khiếu nại của khách hàng hay được nói tắt là 客诉 (kè sù), nhất là ở xưởng Đài Loan.
- hanzi: 回复
  pinyin: huí fù
  meaning: trả lời, hồi âm
  kind: verb
  example: 4
  falseFriend: Nghe giống “hồi phục”, nhưng ở đây là trả lời thư hay tin nhắn, không phải khỏe lại.
  synonyms: [反馈]
  traditional: 回覆
- hanzi: 索赔
  pinyin: suǒ péi
  meaning: đòi bồi thường
  kind: verb
  example: 3
  taiwan: {hanzi: 求償, pinyin: qiú cháng}
- hanzi: 抱歉
  pinyin: bào qiàn
  meaning: xin lỗi (lịch sự)
  kind: phrase
  example: 2
  synonyms: [对不起]
- hanzi: 损失
  pinyin: sǔn shī
  meaning: tổn thất, thiệt hại
  kind: noun
  example: 3
- hanzi: 处理
  pinyin: chǔ lǐ
  meaning: xử lý
  kind: verb
  example: 2
  synonyms: [搞定]
- hanzi: 保证
  pinyin: bǎo zhèng
  meaning: bảo đảm, cam kết
  kind: verb
  example:
    text: 一定 要 保证 质量。
    meaning: Nhất định phải bảo đảm chất lượng.
dialogue:
  situation: defectReport
  scene: Khách gọi điện vì lô hàng tuần trước bị tróc sơn.
  lines:
  - role: Khách hàng
    text: 三百 个 掉漆，我们 都 停线 了。
    meaning: 300 cái tróc sơn, bên tôi phải dừng cả chuyền rồi.
  - role: Bạn
    text: 很 抱歉，我们 马上 处理。
    meaning: Thành thật xin lỗi chị, bên em xử lý ngay.
  - role: Khách hàng
    text: 损失 很 大，我们 要 索赔。
    meaning: Thiệt hại rất lớn, bên tôi sẽ đòi bồi thường.
  - role: Bạn
    text: 我 问 一下 经理，今天 回复 您。
    meaning: Em hỏi giám đốc rồi trả lời chị trong hôm nay.
  - role: Khách hàng
    text: 行，先 补货，要 保证 质量。
    meaning: Được, giao bù trước đi, phải bảo đảm chất lượng.
tip:
  title: 被 (bèi) giống “bị”
  text: 'Thứ tự giống hệt tiếng Việt: 货被客户退了 (huò bèi kè hù tuì le) là “hàng bị khách trả rồi”. Bên chịu thiệt đứng trước 被 (bèi), bên gây ra đứng sau và có thể được lược đi.'
  example:
    text: 货 被 客户 退 了。
    meaning: Hàng bị khách trả rồi.
fillBlank:
- text: 我们 [被] 投诉 了。
  meaning: Bên mình bị khiếu nại rồi.
  distractors: [把, 别, 去]
- text: 损失 很 大，我们 要 [索赔]。
  meaning: Thiệt hại rất lớn, bên tôi sẽ đòi bồi thường.
  distractors: [回复, 保证, 处理]
order:
- text: 货 被 客户 退 了。
  meaning: Hàng bị khách trả rồi.
  alternatives: [被 客户 退 货 了]
  distractors: [供应商]
glossary:
- {hanzi: 都, pinyin: dōu, meaning: 'đến mức, thậm chí'}
