id: qc-negotiating
title: Thương lượng thời hạn
icon: handshake-outline
words:
- hanzi: 尽量
  pinyin: jǐn liàng
  meaning: cố gắng trong khả năng
  kind: other
  example: 6
  taiwan: {hanzi: 盡量, pinyin: jìn liàng}
- hanzi: 恐怕
  pinyin: kǒng pà
  meaning: e rằng
  kind: other
  example: 2
- hanzi: 来不及
  pinyin: lái bu jí
  meaning: không kịp
  kind: phrase
  example: 2
- hanzi: 商量
  pinyin: shāng liang
  meaning: bàn bạc
  kind: verb
  example: 5
  falseFriend: 'Rộng hơn “thương lượng”: hai đồng nghiệp bàn một việc nhỏ cũng dùng từ này.'
  synonyms: [讨论]
- hanzi: 配合
  pinyin: pèi hé
  meaning: phối hợp, hợp tác
  kind: verb
  example:
    text: 谢谢 大家 配合。
    meaning: Cảm ơn mọi người đã phối hợp.
- hanzi: 人手
  pinyin: rén shǒu
  meaning: nhân lực, người làm
  kind: noun
  example:
    text: 夜班 人手 不 够。
    meaning: Ca đêm không đủ người làm.
- hanzi: 坚持
  pinyin: jiān chí
  meaning: nhất quyết, giữ ý
  kind: verb
  example: 1
  falseFriend: Ngoài nghĩa “kiên trì”, khi bàn việc từ này thường là khăng khăng giữ ý mình.
- hanzi: 方案
  pinyin: fāng àn
  meaning: phương án
  kind: noun
  example: 3
  synonyms: [对策]
dialogue:
  situation: other
  scene: Bạn chuyển lời của khách cho quản đốc xưởng về đơn 5.000 cái.
  lines:
  - role: Bạn
    text: 客户 坚持 明天 出货。
    meaning: Khách nhất quyết đòi mai xuất hàng ạ.
  - role: Quản đốc
    text: 人手 不 够，恐怕 来不及。
    meaning: Không đủ người, e rằng không kịp.
  - role: Bạn
    text: 有 别的 方案 吗？
    meaning: Có phương án nào khác không anh?
  - role: Quản đốc
    text: 明天 先 出 三千，后天 再 出 两千。
    meaning: Mai xuất trước 3.000, ngày kia xuất nốt 2.000.
  - role: Bạn
    text: 好，我 去 跟 客户 商量。
    meaning: Vâng, để em đi bàn với khách.
  - role: Quản đốc
    text: 我们 尽量 配合。
    meaning: Bên tôi sẽ cố gắng phối hợp.
tip:
  title: '恐怕 (kǒng pà): lời từ chối khéo'
  text: Khi bàn việc, nhiều người tránh nói thẳng “không”. 恐怕 (kǒng pà) là “e rằng” và gần như có nghĩa là không được; 尽量 (jǐn liàng) là “sẽ cố” chứ chưa hứa. Đừng dịch những lời này thành cam kết.
  example: 2
fillBlank:
- text: 人手 不 够，[恐怕] 来不及。
  meaning: Không đủ người, e rằng không kịp.
  distractors: [尽量, 已经, 坚持]
- text: 谢谢 大家 [配合]。
  meaning: Cảm ơn mọi người đã phối hợp.
  distractors: [商量, 坚持, 解释]
order:
- text: 客户 同意 这个 方案。
  meaning: Khách đồng ý phương án này.
  alternatives: [这个 方案 客户 同意]
  distractors: [人手]
glossary:
- {hanzi: 出, pinyin: chū, meaning: xuất (hàng)}
