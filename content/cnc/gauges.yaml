id: cnc-gauges
title: Thước kẹp, panme, dưỡng
icon: ruler
words:
  - hanzi: 量
    pinyin: liáng
    meaning: đo
    kind: verb
    example:
      text: 擦 干净 再 量。
      meaning: Lau sạch rồi mới đo.
    synonyms: [测量]
    note: Là “đo” thì đọc liáng. Trong 余量 (yú liàng), lượng dư, chữ này đọc liàng.
  - hanzi: 卡尺
    pinyin: kǎ chǐ
    meaning: thước kẹp
    kind: noun
    example: 2
    hanViet: ca xích
  - hanzi: 千分尺
    pinyin: qiān fēn chǐ
    meaning: panme
    kind: noun
    example: 3
    taiwan: { hanzi: 分厘卡, pinyin: fēn lí kǎ }
    hanViet: thiên phân xích
  - hanzi: 高度规
    pinyin: gāo dù guī
    meaning: thước đo cao
    kind: noun
    example:
      text: 台阶 用 高度规 量。
      meaning: Cái bậc thì đo bằng thước đo cao.
    note: Cũng gọi là 高度尺 (gāo dù chǐ).
  - hanzi: 塞规
    pinyin: sāi guī
    meaning: dưỡng kiểm lỗ
    kind: noun
    example: 5
  - hanzi: 通规
    pinyin: tōng guī
    meaning: đầu lọt (GO)
    kind: noun
    example: 6
  - hanzi: 止规
    pinyin: zhǐ guī
    meaning: đầu không lọt (NO GO)
    kind: noun
    example:
      text: 止规 不 能 进去。
      meaning: Đầu NO GO không được lọt vào lỗ.
  - hanzi: 读数
    pinyin: dú shù
    meaning: số đọc trên thước
    kind: noun
    example:
      text: 读数 是 多少？
      meaning: Số đọc trên thước là bao nhiêu?
    hanViet: độc số
dialogue:
  situation: other
  scene: QC đi tuần và dừng lại xem bạn đo hàng.
  lines:
    - role: QC
      text: 外圆 用 什么 量 的(emphasis)？
      meaning: Trụ ngoài em đo bằng gì?
    - role: Bạn
      text: 用 卡尺，刚好 二十。
      meaning: Bằng thước kẹp, vừa đúng hai mươi ạ.
    - role: QC
      text: 千分尺 比 卡尺 准。
      meaning: Panme chính xác hơn thước kẹp.
    - role: Bạn
      text: 重新 量 了，读数 二十 点(decimal) 零 二。
      meaning: Em đo lại rồi, thước chỉ 20,02 ạ.
    - role: QC
      text: 可以。内孔 用 塞规。
      meaning: Được. Lỗ trong thì dùng dưỡng kiểm lỗ.
    - role: Bạn
      text: 通规 进，止规 不 进，合格。
      meaning: Đầu GO vào, đầu NO GO không vào, đạt ạ.
tip:
  title: So sánh với 比 (bǐ)
  text: Ta nói “A chính xác hơn B”, tiếng Trung nói “A 比 (bǐ) B chính xác”. Tính từ rơi xuống cuối câu, nhưng cái hơn vẫn là cái đứng trước 比 (bǐ).
  example: 3
fillBlank:
  - text: 这 件 [比] 那 件 厚。
    meaning: Con này dày hơn con kia.
    distractors: [和, 把, 给]
  - text: '[止规] 不 能 进去。'
    meaning: Đầu NO GO không được lọt vào lỗ.
    distractors: [通规, 卡尺, 高度规]
order:
  - text: 千分尺 比 卡尺 准。
    meaning: Panme chính xác hơn thước kẹp.
    distractors: [塞规]
