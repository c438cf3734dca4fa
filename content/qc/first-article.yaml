id: qc-first-article
title: Kiểm hàng đầu ca
icon: numeric-1-box-outline
words:
- hanzi: 首件
  pinyin: shǒu jiàn
  meaning: sản phẩm đầu tiên
  kind: noun
  example: 1
  note: Cái làm ra đầu tiên khi vào ca, đổi mã hoặc chỉnh máy. QC duyệt xong, chuyền mới được chạy.
- hanzi: 送检
  pinyin: sòng jiǎn
  meaning: đưa đi kiểm
  kind: verb
  example:
    text: 先 送检，再 量产。
    meaning: Đưa đi kiểm trước rồi mới chạy hàng loạt.
- hanzi: 确认
  pinyin: què rèn
  meaning: xác nhận
  kind: verb
  example: 1
- hanzi: 样品
  pinyin: yàng pǐn
  meaning: hàng mẫu
  kind: noun
  example:
    text: 样品 在 哪里？
    meaning: Hàng mẫu ở đâu?
- hanzi: 对比
  pinyin: duì bǐ
  meaning: so sánh
  kind: verb
  example: 2
  synonyms: [核对, 对照]
- hanzi: 一样
  pinyin: yī yàng
  meaning: giống nhau
  kind: adjective
  example: 3
- hanzi: 通过
  pinyin: tōng guò
  meaning: qua, được duyệt
  kind: verb
  example:
    text: 首件 没 通过。
    meaning: Sản phẩm đầu tiên không được duyệt.
  synonyms: [合格, 批准]
- hanzi: 量产
  pinyin: liàng chǎn
  meaning: sản xuất hàng loạt
  kind: verb
  example: 5
dialogue:
  situation: other
  scene: Đầu ca, chuyền trưởng mang sản phẩm đầu tiên đến bàn QC.
  lines:
  - role: Chuyền trưởng
    text: 首件 好 了，确认 一下。
    meaning: Sản phẩm đầu tiên xong rồi, em xác nhận nhé.
  - role: Bạn
    text: 我 先 跟 样品 对比 一下。
    meaning: Để em so với hàng mẫu đã.
  - role: Chuyền trưởng
    text: 一样 吗？
    meaning: Có giống nhau không?
  - role: Bạn
    text: 一样，首件 通过。
    meaning: Giống ạ, sản phẩm đầu tiên được duyệt.
  - role: Chuyền trưởng
    text: 好，八 点 开始 量产。
    meaning: Tốt, 8 giờ bắt đầu chạy hàng loạt.
tip:
  title: '先 (xiān)… 再 (zài)…: trước, sau'
  text: Việc đứng sau 先 (xiān) phải làm trước, việc đứng sau 再 (zài) làm sau. Tiếng Việt nói “kiểm trước”, còn tiếng Trung đặt 先 (xiān) lên trước động từ.
  example:
    text: 先 送检，再 量产。
    meaning: Đưa đi kiểm trước rồi mới chạy hàng loạt.
fillBlank:
- text: 先 送检，[再] 量产。
  meaning: Đưa đi kiểm trước rồi mới chạy hàng loạt.
  distractors: [不, 没, 别]
- text: '[样品] 在 哪里？'
  meaning: Hàng mẫu ở đâu?
  distractors: [首件, 良品, 品管]
order:
- text: 首件 没 通过。
  meaning: Sản phẩm đầu tiên không được duyệt.
  distractors: [一样]
