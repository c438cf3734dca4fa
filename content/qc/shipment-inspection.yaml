id: qc-shipment-inspection
title: Kiểm hàng xuất
icon: package-variant-closed-check
words:
- hanzi: 出货
  pinyin: chū huò
  meaning: xuất hàng
  kind: verb
  example: 1
  note: Bộ phận kiểm hàng trước khi xuất thường được gọi là OQC.
- hanzi: 验货
  pinyin: yàn huò
  meaning: nghiệm thu hàng
  kind: verb
  example:
    text: 客户 明天 来 验货。
    meaning: Mai khách đến nghiệm thu hàng.
  synonyms: [检验]
- hanzi: 订单
  pinyin: dìng dān
  meaning: đơn đặt hàng
  kind: noun
  example:
    text: 这个 订单 一万 二(thousands)。
    meaning: Đơn hàng này 12.000 cái.
- hanzi: 交期
  pinyin: jiāo qī
  meaning: hạn giao hàng
  kind: noun
  example:
    text: 交期 是 二十 号。
    meaning: Hạn giao hàng là ngày 20.
  taiwan: {hanzi: 交期, pinyin: jiāo qí}
  synonyms: [期限]
- hanzi: 外箱
  pinyin: wài xiāng
  meaning: thùng ngoài
  kind: noun
  example: 2
  hanViet: ngoại tương
- hanzi: 唛头
  pinyin: mài tóu
  meaning: mác thùng (shipping mark)
  kind: noun
  example: 2
  note: 'Phần chữ in trên thùng: tên khách, mã hàng, số lượng, trọng lượng. Cũng có người đọc là “mà tóu”.'
- hanzi: 装柜
  pinyin: zhuāng guì
  meaning: đóng hàng vào công-ten-nơ
  kind: verb
  example: 5
- hanzi: 毛重
  pinyin: máo zhòng
  meaning: trọng lượng cả bì
  kind: noun
  example: 4
  note: Trên thùng ghi là G.W. Trọng lượng không tính bì là 净重 (jìng zhòng), ghi là N.W.
dialogue:
  situation: defectReport
  scene: Sắp đến giờ xe lấy hàng, thủ kho giục bạn cho hàng đi.
  lines:
  - role: Thủ kho
    text: 今天 出货 三千 五(hundreds)，好 了 吗？
    meaning: Hôm nay xuất 3.500 cái, xong chưa em?
  - role: Bạn
    text: 有 六 个 外箱 唛头 不 对。
    meaning: Có 6 thùng ngoài sai mác ạ.
  - role: Thủ kho
    text: 订单 号 错 了？
    meaning: Số đơn hàng bị sai à?
  - role: Bạn
    text: 不 是，毛重 印 错 了。
    meaning: Không ạ, in sai trọng lượng cả bì.
  - role: Thủ kho
    text: 马上 换，四 点 要 装柜。
    meaning: Anh cho thay ngay, 4 giờ phải đóng công rồi.
  - role: Bạn
    text: 换 好 叫 我，我 再 盖章。
    meaning: Thay xong anh gọi em, lúc đó em mới đóng dấu.
tip:
  title: 三千五 (sān qiān wǔ) là 3.500
  text: Khi nói số tròn, người ta bỏ đơn vị cuối, giống “ba nghìn rưỡi”. 三千五 (sān qiān wǔ) là 3.500 chứ không phải 3.005. 万 (wàn) là mười nghìn, nên 一万二 (yí wàn èr) là 12.000.
  example:
    text: 这个 订单 一万 二(thousands)。
    meaning: Đơn hàng này 12.000 cái.
fillBlank:
- text: 这个 订单 [一万] 二(thousands)。
  meaning: Đơn hàng này 12.000 cái.
  distractors: [一千, 一百, 两万]
- text: '[交期] 是 二十 号。'
  meaning: Hạn giao hàng là ngày 20.
  distractors: [唛头, 毛重, 外箱]
order:
- text: 客户 明天 来 验货。
  meaning: Mai khách đến nghiệm thu hàng.
  alternatives: [明天 客户 来 验货]
  distractors: [装柜]
glossary:
- {hanzi: 五, sense: hundreds, pinyin: wǔ, meaning: năm trăm (nói tắt)}
- {hanzi: 二, sense: thousands, pinyin: èr, meaning: hai nghìn (nói tắt)}
