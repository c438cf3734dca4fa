id: qc-verdicts
title: Làm lại hay báo phế
icon: gavel
words:
- hanzi: 判定
  pinyin: pàn dìng
  meaning: phán định (đạt hay lỗi)
  kind: verb
  example: 1
- hanzi: 返工
  pinyin: fǎn gōng
  meaning: sửa lại hàng lỗi
  kind: verb
  example:
    text: 这 两 箱 要 返工。
    meaning: Hai thùng này phải sửa lại.
  taiwan: {hanzi: 重工, pinyin: chóng gōng}
  falseFriend: Âm Hán-Việt là “phản công”, nhưng nghĩa là đưa hàng lỗi về làm lại.
  synonyms: [重做, 返修]
- hanzi: 报废
  pinyin: bào fèi
  meaning: báo phế, hủy bỏ
  kind: verb
  example: 4
- hanzi: 挑
  pinyin: tiāo
  meaning: lựa, nhặt ra
  kind: verb
  example:
    text: 不良 的 挑 出来。
    meaning: Cái nào lỗi thì lựa ra.
  synonyms: [抽]
- hanzi: 放行
  pinyin: fàng xíng
  meaning: cho hàng đi tiếp
  kind: verb
  example: 6
  synonyms: [允收, 通过]
- hanzi: 特采
  pinyin: tè cǎi
  meaning: đặc cách cho dùng
  kind: verb
  example:
    text: 特采 要 经理 签字。
    meaning: Muốn đặc cách cho dùng thì giám đốc phải ký.
  note: Hàng không đạt nhưng được người có thẩm quyền ký cho dùng. Còn gọi là 让步接收 (ràng bù jiē shōu).
- hanzi: 复检
  pinyin: fù jiǎn
  meaning: kiểm lại
  kind: verb
  example: 6
  traditional: 複檢
  hanViet: phúc kiểm
- hanzi: 批退
  pinyin: pī tuì
  meaning: trả cả lô
  kind: verb
  example: 2
  synonyms: [退货, 拒收]
dialogue:
  situation: other
  scene: Chuyền trưởng chờ bạn phán định một lô có nhiều hàng lỗi.
  lines:
  - role: Chuyền trưởng
    text: 这 批 怎么 判定？
    meaning: Lô này phán định thế nào?
  - role: Bạn
    text: 十二 个 不良，批退。
    meaning: 12 cái lỗi, trả cả lô ạ.
  - role: Chuyền trưởng
    text: 都 能 返工 吗？
    meaning: Có sửa lại được hết không?
  - role: Bạn
    text: 十 个 返工，两 个 报废。
    meaning: 10 cái sửa lại, 2 cái báo phế.
  - role: Chuyền trưởng
    text: 好，我们 再 挑 一 遍。
    meaning: Được, bên anh sẽ lựa lại một lượt.
  - role: Bạn
    text: 复检 合格 就 放行。
    meaning: Kiểm lại mà đạt là em cho hàng đi.
tip:
  title: “Hai cái” là 两个 (liǎng gè)
  text: 'Số 2 có hai cách nói. Đếm đồ vật thì dùng 两 (liǎng): 两个 (liǎng gè) là 2 cái, 两箱 (liǎng xiāng) là 2 thùng. Trong số hiệu và các số như 12, 20 thì dùng 二 (èr): 十二 (shí èr), 二十 (èr shí).'
  example: 4
fillBlank:
- text: 这 [两] 箱 要 返工。
  meaning: Hai thùng này phải sửa lại.
  distractors: [十二, 二十, 三]
- text: '[特采] 要 经理 签字。'
  meaning: Muốn đặc cách cho dùng thì giám đốc phải ký.
  distractors: [报废, 批退, 复检]
order:
- text: 这 批 怎么 判定？
  meaning: Lô này phán định thế nào?
  alternatives: [怎么 判定 这 批]
  distractors: [报废]
