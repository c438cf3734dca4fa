id: qc-severity
title: Lỗi nặng hay lỗi nhẹ
icon: scale-balance
words:
- hanzi: 缺陷
  pinyin: quē xiàn
  meaning: khuyết tật, điểm lỗi
  kind: noun
  example:
    text: 这 种 缺陷 不 能 放行。
    meaning: Lỗi kiểu này thì không được cho hàng đi.
  synonyms: [不良]
  note: Phiếu kiểm của xưởng Đài Loan thường ghi là 缺点 (quē diǎn).
- hanzi: 严重
  pinyin: yán zhòng
  meaning: nặng, nghiêm trọng
  kind: adjective
  example: 2
  note: Trên phiếu kiểm, lỗi nặng thường ghi là MA. Riêng xưởng Đài Loan hay dùng từ này cho mức cao nhất (CR), còn MA gọi là 主要 (zhǔ yào).
- hanzi: 轻微
  pinyin: qīng wēi
  meaning: nhẹ, không đáng kể
  kind: adjective
  example: 1
  taiwan: {hanzi: 輕微, pinyin: qīng wéi}
  note: Trên phiếu kiểm, lỗi nhẹ thường ghi là MI.
- hanzi: 致命
  pinyin: zhì mìng
  meaning: chí mạng, gây mất an toàn
  kind: adjective
  example:
    text: 漏电 是 致命 缺陷。
    meaning: Rò điện là lỗi chí mạng.
  note: Mức lỗi cao nhất, có thể gây hại cho người dùng. Trên phiếu kiểm thường ghi là CR.
  synonyms: [严重]
- hanzi: 标准
  pinyin: biāo zhǔn
  meaning: tiêu chuẩn
  kind: noun
  example: 4
  synonyms: [规格]
- hanzi: 限度样品
  pinyin: xiàn dù yàng pǐn
  meaning: mẫu giới hạn
  kind: noun
  example:
    text: 这 是 划伤 的 限度样品。
    meaning: Đây là mẫu giới hạn của lỗi xước.
  note: Mẫu có mức lỗi nặng nhất còn được chấp nhận. Nặng hơn mẫu này là hàng lỗi.
- hanzi: 接受
  pinyin: jiē shòu
  meaning: chấp nhận
  kind: verb
  example: 4
  falseFriend: Âm Hán-Việt là “tiếp thụ”, nhưng ở đây là đồng ý nhận, không phải tiếp thu bài học.
  synonyms: [允收, 同意]
  hanViet: tiếp thụ
- hanzi: 影响
  pinyin: yǐng xiǎng
  meaning: ảnh hưởng
  kind: verb
  example: 3
dialogue:
  situation: other
  scene: Chuyền trưởng muốn bạn cho qua 30 cái bị xước.
  lines:
  - role: Chuyền trưởng
    text: 轻微 的 划伤，放行 吧。
    meaning: Vết xước nhẹ thôi, cho hàng đi nhé.
  - role: Bạn
    text: 这个 比 限度样品 严重。
    meaning: Cái này nặng hơn mẫu giới hạn rồi ạ.
  - role: Chuyền trưởng
    text: 不 影响 功能 啊。
    meaning: Có ảnh hưởng đến chức năng đâu.
  - role: Bạn
    text: 按 标准，不 能 接受。
    meaning: Theo tiêu chuẩn thì không chấp nhận được ạ.
  - role: Chuyền trưởng
    text: 好 吧，这 三十 个 返工。
    meaning: Thôi được, 30 cái này sửa lại.
tip:
  title: '的 (de): vật chính đứng cuối'
  text: 'Tiếng Việt nói “vết xước nhẹ”, tiếng Trung nói ngược lại: 轻微的划伤 (qīng wēi de huá shāng). Phần trước 的 (de) chỉ để mô tả; thứ đang được nói đến nằm sau 的 (de).'
  example: 1
fillBlank:
- text: 漏电 是 [致命] 缺陷。
  meaning: Rò điện là lỗi chí mạng.
  distractors: [轻微, 正常, 外观]
- text: 不 [影响] 功能 啊。
  meaning: Có ảnh hưởng đến chức năng đâu.
  distractors: [接受, 确认, 检验]
order:
- text: 这 是 划伤 的 限度样品。
  meaning: Đây là mẫu giới hạn của lỗi xước.
  distractors: [影响]
