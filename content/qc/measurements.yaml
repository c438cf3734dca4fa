id: qc-measurements
title: Đọc số đo
icon: ruler
words:
- hanzi: 测量
  pinyin: cè liáng
  meaning: đo, đo đạc
  kind: verb
  example:
    text: 每 个 测量 三 次。
    meaning: Mỗi cái đo 3 lần.
  taiwan: {hanzi: 量測, pinyin: liáng cè}
  synonyms: [量]
- hanzi: 数据
  pinyin: shù jù
  meaning: số liệu
  kind: noun
  example: 1
  synonyms: [资料]
- hanzi: 规格
  pinyin: guī gé
  meaning: quy cách
  kind: noun
  example:
    text: 规格 是 十 毫米。
    meaning: Quy cách là 10 mm.
  synonyms: [标准]
- hanzi: 上限
  pinyin: shàng xiàn
  meaning: giới hạn trên
  kind: noun
  example: 3
- hanzi: 下限
  pinyin: xià xiàn
  meaning: giới hạn dưới
  kind: noun
  example:
    text: 下限 是 九 点(decimal) 九 五。
    meaning: Giới hạn dưới là 9,95.
- hanzi: 范围
  pinyin: fàn wéi
  meaning: phạm vi
  kind: noun
  example:
    text: 尺寸 在 范围 内。
    meaning: Kích thước nằm trong phạm vi cho phép.
- hanzi: 平均
  pinyin: píng jūn
  meaning: trung bình
  kind: adjective
  example:
    text: 平均 十 点(decimal) 零 二。
    meaning: Trung bình là 10,02.
- hanzi: 超出
  pinyin: chāo chū
  meaning: vượt quá
  kind: verb
  example: 3
  synonyms: [超差]
dialogue:
  situation: machineFault
  scene: Máy đo cho số nhảy lung tung, bạn gọi kỹ thuật.
  lines:
  - role: Bạn
    text: 这 台 仪器 数据 乱 跳。
    meaning: Máy đo này số liệu nhảy lung tung anh ạ.
  - role: Kỹ thuật
    text: 测量 一下 样品，看 是 多少。
    meaning: Đo thử hàng mẫu xem được bao nhiêu.
  - role: Bạn
    text: 十 点(decimal) 二 五，超出 上限。
    meaning: 10,25, vượt quá giới hạn trên.
  - role: Kỹ thuật
    text: 样品 在 规格 内，是 仪器 坏 了。
    meaning: Hàng mẫu vốn nằm trong quy cách, vậy là máy đo hỏng.
  - role: Bạn
    text: 刚才 的 数据 怎么办？
    meaning: Số liệu vừa nãy thì sao ạ?
  - role: Kỹ thuật
    text: 换 二 号 机，重新 测量。
    meaning: Chuyển sang máy số 2, đo lại từ đầu.
tip:
  title: Dấu phẩy đọc là 点 (diǎn)
  text: 'Sau 点 (diǎn), các chữ số được đọc rời từng số: 10,25 là 十点二五 (shí diǎn èr wǔ). Chú ý tiếng 零 (líng): 十点零二 (shí diǎn líng èr) là 10,02, còn 十点二 (shí diǎn èr) là 10,2.'
  example:
    text: 平均 十 点(decimal) 零 二。
    meaning: Trung bình là 10,02.
fillBlank:
- text: 平均 十 点(decimal) [零] 二。
  meaning: Trung bình là 10,02.
  distractors: [六, 四, 九]
- text: '[下限] 是 九 点(decimal) 九 五。'
  meaning: Giới hạn dưới là 9,95.
  distractors: [上限, 平均, 数据]
order:
- text: 尺寸 在 范围 内。
  meaning: Kích thước nằm trong phạm vi cho phép.
  distractors: [超出]
