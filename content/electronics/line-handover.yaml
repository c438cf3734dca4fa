id: electronics-line-handover
title: Giao ca trên chuyền
icon: swap-horizontal
words:
  - hanzi: 工单
    pinyin: gōng dān
    meaning: lệnh sản xuất
    kind: noun
    example: 1
  - hanzi: 机种
    pinyin: jī zhǒng
    meaning: model, dòng máy
    kind: noun
    example:
      text: 明天 做 新 机种。
      meaning: Ngày mai làm model mới.
    note: Xưởng Đài Loan quen dùng từ này; xưởng đại lục còn nói 机型 (jī xíng).
  - hanzi: 换线
    pinyin: huàn xiàn
    meaning: đổi mã hàng trên chuyền
    kind: verb
    example: 5
    note: Là chuyền chuyển sang làm sản phẩm khác, không phải bạn bị điều sang chuyền khác.
  - hanzi: 清线
    pinyin: qīng xiàn
    meaning: dọn hết hàng trên chuyền
    kind: verb
    example: 5
  - hanzi: 投入
    pinyin: tóu rù
    meaning: đưa vào chuyền, đầu vào
    kind: verb
    example:
      text: 白班 投入 一千 台。
      meaning: Ca ngày đưa vào chuyền 1.000 máy.
  - hanzi: 产出
    pinyin: chǎn chū
    meaning: làm ra, đầu ra
    kind: verb
    example: 2
    falseFriend: Hán-Việt là “sản xuất”, nhưng từ này nói về số hàng đã ra khỏi chuyền, không phải việc sản xuất nói chung.
  - hanzi: 尾数
    pinyin: wěi shù
    meaning: hàng lẻ chưa đủ thùng
    kind: noun
    example:
      text: 尾数 单独 放 一 箱。
      meaning: Hàng lẻ để riêng một thùng.
    synonyms: [ 散料 ]
  - use: 半成品
dialogue:
  situation: handover
  scene: Tám giờ tối, bạn bàn giao chuyền cho tổ trưởng ca đêm.
  lines:
    - role: Tổ trưởng
      text: 这 张 工单 还 差 多少？
      meaning: Lệnh sản xuất này còn thiếu bao nhiêu?
    - role: Bạn
      text: 投入 一千，产出 九百 六。
      meaning: Đầu vào 1.000, đầu ra 960 ạ.
    - role: Tổ trưởng
      text: 还 差 四十 台，在 哪里？
      meaning: Còn thiếu 40 máy, đang ở đâu?
    - role: Bạn
      text: 都 是 半成品，在 测试 工位。
      meaning: Đều là bán thành phẩm, ở vị trí test ạ.
    - role: Tổ trưởng
      text: 好，我们 做 完 就 清线、换线。
      meaning: Được, bọn anh làm xong sẽ dọn chuyền, đổi mã hàng.
    - role: Bạn
      text: 新 机种 的 物料 已经 到 了。
      meaning: Vật liệu của model mới đã về rồi ạ.
tip:
  title: '还差 (hái chà): còn thiếu'
  text: Lúc giao ca, con số sau 还差 (hái chà) là phần chưa làm xong so với kế hoạch, không phải số đã làm. Bị hỏi 还差多少 (hái chà duō shao), bạn báo số còn thiếu, hoặc báo cả đầu vào lẫn đầu ra.
  example: 1
fillBlank:
  - text: 还 [差] 两百 台。
    meaning: Còn thiếu 200 máy.
    distractors: [ 多, 投入, 产出 ]
  - text: '[尾数] 单独 放 一 箱。'
    meaning: Hàng lẻ để riêng một thùng.
    distractors: [ 工单, 配件, 机种 ]
order:
  - text: 明天 做 新 机种。
    meaning: Ngày mai làm model mới.
    alternatives: [ 新 机种 明天 做 ]
    distractors: [ 旧 ]
