id: electronics-materials
title: Lĩnh liệu, báo thiếu
icon: package-variant
words:
  - hanzi: 物料
    pinyin: wù liào
    meaning: vật liệu
    kind: noun
    example:
      text: 物料 到 了。
      meaning: Vật liệu về rồi.
    note: Trên chuyền thường chỉ nói 料 (liào), giống ta nói “liệu”.
    synonyms: [ 元件 ]
  - use: 料号
  - hanzi: 缺料
    pinyin: quē liào
    meaning: thiếu liệu
    kind: verb
    example: 1
  - hanzi: 领料
    pinyin: lǐng liào
    meaning: lĩnh liệu
    kind: verb
    example: 1
  - hanzi: 退料
    pinyin: tuì liào
    meaning: trả liệu về kho
    kind: verb
    example: 6
  - hanzi: 备料
    pinyin: bèi liào
    meaning: chuẩn bị liệu
    kind: verb
    example:
      text: 下午 两 点 备料。
      meaning: Hai giờ chiều chuẩn bị liệu.
  - hanzi: 料盘
    pinyin: liào pán
    meaning: cuộn liệu
    kind: noun
    example: 4
    synonyms: [ 托盘 ]
    note: Vốn là cái lõi nhựa để cuốn dải linh kiện. Khay đựng liệu cũng gọi bằng từ này.
  - hanzi: 散料
    pinyin: sǎn liào
    meaning: liệu rời, liệu lẻ
    kind: noun
    example:
      text: 散料 别 乱 放。
      meaning: Liệu rời đừng để lung tung.
    note: Là linh kiện đã rời khỏi cuộn hoặc khay. Phải xác nhận đúng mã rồi mới dùng lại.
    pinyinIntended: true
dialogue:
  situation: other
  scene: Chuyền hết điện trở, bạn cầm phiếu xuống kho.
  lines:
    - role: Bạn
      text: 三 线 缺料，我 来 领料。
      meaning: Chuyền 3 thiếu liệu, em đến lĩnh liệu.
    - role: Thủ kho
      text: 料号 多少？
      meaning: Mã liệu bao nhiêu?
    - role: Bạn
      text: 幺 零 三 六，要 两 盘。
      meaning: 1036, em cần hai cuộn.
    - role: Thủ kho
      text: 给 你。空 料盘 别 扔。
      meaning: Của em đây. Cuộn hết liệu rồi cũng đừng vứt nhé.
    - role: Bạn
      text: 用 不(potential) 完 呢？
      meaning: Dùng không hết thì sao ạ?
    - role: Thủ kho
      text: 下班 前 来 退料。
      meaning: Trước khi tan ca đến trả liệu.
tip:
  title: Trong mã số, 1 đọc là 幺 (yāo)
  text: Mã liệu được đọc từng chữ số một. Khi đó số 1 thường đọc là 幺 (yāo) thay cho 一 (yī), để khỏi nghe nhầm với số 7 là 七 (qī).
  example: 3
fillBlank:
  - text: 料号 是 二 [幺] 八。
    meaning: Mã liệu là 218.
    distractors: [ 七, 零, 六 ]
  - text: 下班 前 来 [退料]。
    meaning: Trước khi tan ca đến trả liệu.
    distractors: [ 领料, 备料, 缺料 ]
order:
  - text: 你 去 领料。
    meaning: Em đi lĩnh liệu đi.
    alternatives: [ 你 领料 去 ]
    distractors: [ 退料 ]
  - text: 物料 到 了。
    meaning: Vật liệu về rồi.
    distractors: [ 料号 ]
