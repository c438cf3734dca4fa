id: qc-incoming-material
title: Kiểm liệu đầu vào
icon: truck-check-outline
words:
- hanzi: 供应商
  pinyin: gōng yìng shāng
  meaning: nhà cung cấp
  kind: noun
  example: 5
  synonyms: [厂商]
- hanzi: 来料
  pinyin: lái liào
  meaning: liệu đầu vào
  kind: noun
  example:
    text: 来料 先 检验，再 入库。
    meaning: Liệu đầu vào kiểm trước rồi mới nhập kho.
  taiwan: {hanzi: 進料, pinyin: jìn liào}
  note: Bộ phận kiểm liệu đầu vào thường được gọi là IQC.
- hanzi: 送货单
  pinyin: sòng huò dān
  meaning: phiếu giao hàng
  kind: noun
  example: 1
  falseFriend: Âm Hán-Việt là “tống hóa đơn”, nhưng đây là phiếu đi kèm hàng, không phải hóa đơn tính tiền.
- hanzi: 退货
  pinyin: tuì huò
  meaning: trả hàng
  kind: verb
  example: 4
  falseFriend: 'Âm Hán-Việt là “thoái hóa”, nhưng “hóa” ở đây là hàng hóa: trả hàng lại cho bên bán.'
  synonyms: [批退, 拒收, 退料]
- hanzi: 补货
  pinyin: bǔ huò
  meaning: giao bù hàng
  kind: verb
  example: 5
- hanzi: 短缺
  pinyin: duǎn quē
  meaning: thiếu hụt
  kind: verb
  example:
    text: 数量 短缺 要 记录。
    meaning: Số lượng thiếu hụt thì phải ghi lại.
  synonyms: [差, 缺料]
- hanzi: 材质
  pinyin: cái zhì
  meaning: chất liệu
  kind: noun
  example:
    text: 这 是 什么 材质？
    meaning: Đây là chất liệu gì?
  taiwan: {hanzi: 材質, pinyin: cái zhí}
- hanzi: 受潮
  pinyin: shòu cháo
  meaning: bị ẩm
  kind: verb
  example: 4
  hanViet: thụ triều
dialogue:
  situation: defectReport
  scene: Xe giao liệu đến lúc trời mưa, bạn cùng thủ kho nhận hàng.
  lines:
  - role: Thủ kho
    text: 送货单 上 是 四十 箱。
    meaning: Trên phiếu giao hàng là 40 thùng.
  - role: Bạn
    text: 只 有 三十 八 箱，少 了 两 箱。
    meaning: Chỉ có 38 thùng, thiếu 2 thùng ạ.
  - role: Thủ kho
    text: 来料 质量 怎么样？
    meaning: Chất lượng liệu đầu vào thế nào?
  - role: Bạn
    text: 有 三 箱 受潮 了，要 退货。
    meaning: Có 3 thùng bị ẩm, phải trả hàng.
  - role: Thủ kho
    text: 我 叫(tell) 供应商 补货。
    meaning: Để anh bảo nhà cung cấp giao bù.
  - role: Bạn
    text: 好，一共 补 五 箱。
    meaning: Vâng, bù tổng cộng 5 thùng.
tip:
  title: '少了 (shǎo le): thiếu bao nhiêu'
  text: 'Con số sau 少了 (shǎo le) là phần bị thiếu, không phải số đang có: 少了两箱 (shǎo le liǎng xiāng) là thiếu 2 thùng. Ngược lại, 多了两箱 (duō le liǎng xiāng) là thừa 2 thùng.'
  example: 2
fillBlank:
- text: 来料 [少] 了 十 个。
  meaning: Liệu đầu vào thiếu 10 cái.
  distractors: [多, 抽, 剩]
- text: 这 是 什么 [材质]？
  meaning: Đây là chất liệu gì?
  distractors: [颜色, 规格, 缺陷]
order:
- text: 我 叫(tell) 供应商 补货。
  meaning: Để anh bảo nhà cung cấp giao bù.
  distractors: [退货]
