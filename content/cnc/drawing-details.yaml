id: cnc-drawing-details
title: Đọc kỹ bản vẽ
icon: angle-acute
words:
  - hanzi: 图号
    pinyin: tú hào
    meaning: mã số bản vẽ
    kind: noun
    example:
      text: 先 核对 图号。
      meaning: Đối chiếu mã số bản vẽ trước đã.
  - hanzi: 标注
    pinyin: biāo zhù
    meaning: ghi trên bản vẽ
    kind: verb
    example: 1
  - hanzi: 剖视图
    pinyin: pōu shì tú
    meaning: hình cắt
    kind: noun
    example: 2
    taiwan: { hanzi: 剖視圖, pinyin: pǒu shì tú }
  - hanzi: 半径
    pinyin: bàn jìng
    meaning: bán kính
    kind: noun
    example: 4
    note: Bản vẽ ghi là R. Thợ thường đọc chữ R theo tiếng Anh rồi đến con số.
  - hanzi: 圆弧
    pinyin: yuán hú
    meaning: cung tròn
    kind: noun
    example: 1
  - hanzi: 角度
    pinyin: jiǎo dù
    meaning: góc (số độ)
    kind: noun
    example:
      text: 角度 是 四十 五 度。
      meaning: Góc là bốn mươi lăm độ.
    falseFriend: Trên bản vẽ, đây là số đo của góc, không phải “giác độ” (cách nhìn).
  - hanzi: 孔距
    pinyin: kǒng jù
    meaning: khoảng cách tâm lỗ
    kind: noun
    example:
      text: 孔距 不 对，装 不(potential) 进去。
      meaning: Khoảng cách tâm lỗ sai, lắp không vào.
  - hanzi: 台阶
    pinyin: tái jiē
    meaning: bậc (trên chi tiết)
    kind: noun
    example:
      text: 这里 要 铣 一 个 台阶。
      meaning: Chỗ này phải phay một cái bậc.
dialogue:
  situation: other
  scene: Bạn tìm mãi không thấy một kích thước nên cầm bản vẽ đi hỏi.
  lines:
    - role: Bạn
      text: 这个 圆弧 没有 标注。
      meaning: Cung tròn này không ghi kích thước ạ.
    - role: Kỹ thuật
      text: 看 剖视图，台阶 旁边。
      meaning: Xem hình cắt ấy, cạnh cái bậc.
    - role: Bạn
      text: 看 到 了，是 直径 五 吗？
      meaning: Em thấy rồi, đường kính 5 phải không ạ?
    - role: Kỹ thuật
      text: 不 是 直径，是 半径。
      meaning: Không phải đường kính, mà là bán kính.
    - role: Bạn
      text: 半径 五，明白 了。
      meaning: Bán kính 5, em hiểu rồi ạ.
tip:
  title: 'Bị sửa sai: nghe vế sau'
  text: Khi sửa lời bạn, người ta nói 不是 (bú shì)… 是 (shì)…, tức “không phải… mà là…”. Vế đầu chỉ nhắc lại cái sai. Thông tin đúng luôn nằm ở vế sau, nên đừng vội làm theo từ nghe được đầu tiên.
  example: 4
fillBlank:
  - text: 不 是 直径，[是] 半径。
    meaning: Không phải đường kính, mà là bán kính.
    distractors: [没, 和, 也]
  - text: 先 核对 [图号]。
    meaning: Đối chiếu mã số bản vẽ trước đã.
    distractors: [孔距, 角度, 半径]
order:
  - text: 角度 是 四十 五 度。
    meaning: Góc là bốn mươi lăm độ.
    distractors: [孔距]
