id: cnc-geometric-tolerances
title: Độ phẳng, độ đảo
icon: vector-square
words:
  - hanzi: 基准
    pinyin: jī zhǔn
    meaning: mặt chuẩn, gốc chuẩn
    kind: noun
    example: 3
  - hanzi: 平面度
    pinyin: píng miàn dù
    meaning: độ phẳng
    kind: noun
    example:
      text: 平面度 要 在 三 丝 以内。
      meaning: Độ phẳng phải trong phạm vi 0,03 mm.
  - hanzi: 垂直度
    pinyin: chuí zhí dù
    meaning: độ vuông góc
    kind: noun
    example:
      text: 侧面 垂直度 不 好。
      meaning: Độ vuông góc của mặt bên không tốt.
  - hanzi: 平行度
    pinyin: píng xíng dù
    meaning: độ song song
    kind: noun
    example: 1
    note: 平行 (píng xíng), “bình hành”, là song song, như trong “hình bình hành”.
  - hanzi: 同心度
    pinyin: tóng xīn dù
    meaning: độ đồng tâm
    kind: noun
    example:
      text: 两 个 孔 要 保证 同心度。
      meaning: Hai lỗ phải bảo đảm độ đồng tâm.
  - hanzi: 跳动
    pinyin: tiào dòng
    meaning: độ đảo
    kind: noun
    example:
      text: 这 把(measure) 刀 跳动 太 大。
      meaning: Con dao này độ đảo lớn quá.
    taiwan: { hanzi: 偏擺, pinyin: piān bǎi }
  - hanzi: 三坐标
    pinyin: sān zuò biāo
    meaning: máy đo ba chiều (CMM)
    kind: noun
    example: 5
    taiwan: { hanzi: 三次元, pinyin: sān cì yuán }
    note: Nhiều xưởng ở Quảng Đông cũng gọi là 三次元 (sān cì yuán).
  - hanzi: 塞尺
    pinyin: sāi chǐ
    meaning: căn lá
    kind: noun
    example:
      text: 拿 塞尺 查 一下。
      meaning: Lấy căn lá kiểm tra thử xem.
    taiwan: { hanzi: 厚薄規, pinyin: hòu bó guī }
    hanViet: tắc xích
dialogue:
  situation: defectReport
  scene: QC mang trả một tấm đế bạn vừa phay.
  lines:
    - role: QC
      text: 平行度 八 丝，超差 了。
      meaning: Độ song song 0,08 mm, vượt dung sai rồi.
    - role: Bạn
      text: 图纸 要求 多少？
      meaning: Bản vẽ yêu cầu bao nhiêu ạ?
    - role: QC
      text: 五 丝 以内。先 查 基准。
      meaning: Không quá 0,05 mm. Kiểm mặt chuẩn trước đi.
    - role: Bạn
      text: 塞尺 能 进去，平面度 不行。
      meaning: Căn lá lọt vào được, độ phẳng không đạt ạ.
    - role: QC
      text: 还 有 余量，重新 铣，再 送 三坐标。
      meaning: Còn lượng dư đấy, phay lại rồi đưa sang máy đo ba chiều.
tip:
  title: Giới hạn đứng sau con số
  text: 'Từ chỉ giới hạn nằm sau con số: 以内 (yǐ nèi) là không quá, 以上 (yǐ shàng) là trở lên, 以下 (yǐ xià) là trở xuống. Nghe xong con số, hãy chờ thêm hai tiếng để biết đó là mức tối đa hay tối thiểu.'
  example: 3
fillBlank:
  - text: 平面度 要 在 三 丝 [以内]。
    meaning: Độ phẳng phải trong phạm vi 0,03 mm.
    distractors: [以上, 左右, 以后]
  - text: 侧面 [垂直度] 不 好。
    meaning: Độ vuông góc của mặt bên không tốt.
    distractors: [平行度, 平面度, 同心度]
order:
  - text: 这 把(measure) 刀 跳动 太 大。
    meaning: Con dao này độ đảo lớn quá.
    distractors: [基准]
