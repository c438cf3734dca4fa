id: cnc-tolerances
title: Dung sai và đơn vị
icon: plus-minus-variant
words:
  - hanzi: 公差
    pinyin: gōng chā
    meaning: dung sai
    kind: noun
    example: 2
    falseFriend: Hán-Việt là “công sai”, nhưng thợ Việt gọi là dung sai. Đọc gōng chāi thì lại là đi công tác.
  - hanzi: 丝
    pinyin: sī
    meaning: vạch (0,01 mm)
    kind: measure
    example:
      text: 还 差 两 丝。
      meaning: Còn lệch hai vạch (0,02 mm).
    taiwan: { hanzi: 條, pinyin: tiáo }
    falseFriend: Nghĩa gốc là sợi tơ. Đi sau con số ở xưởng cơ khí, nó là một phần trăm milimét.
    hanViet: ti
  - hanzi: 正负
    pinyin: zhèng fù
    meaning: cộng trừ (±)
    kind: other
    example: 2
  - hanzi: 超差
    pinyin: chāo chā
    meaning: vượt dung sai
    kind: verb
    example: 3
    synonyms: [超出]
    pinyinIntended: true
  - hanzi: 偏大
    pinyin: piān dà
    meaning: lớn hơn chuẩn
    kind: adjective
    example: 1
  - hanzi: 偏小
    pinyin: piān xiǎo
    meaning: nhỏ hơn chuẩn
    kind: adjective
    example:
      text: 内孔 偏小，再 车 一 刀(pass)。
      meaning: Lỗ trong nhỏ hơn chuẩn, tiện thêm một lát nữa.
  - hanzi: 中间值
    pinyin: zhōng jiān zhí
    meaning: giá trị giữa dung sai
    kind: noun
    example: 6
  - hanzi: 精度
    pinyin: jīng dù
    meaning: độ chính xác
    kind: noun
    example:
      text: 这 台 磨床 精度 高。
      meaning: Cái máy mài này có độ chính xác cao.
dialogue:
  situation: defectReport
  scene: Bạn đo con hàng thứ ba mươi và thấy trục to dần lên.
  lines:
    - role: Bạn
      text: 组长，外圆 偏大 三 丝。
      meaning: Tổ trưởng ơi, trụ ngoài lớn hơn chuẩn 0,03 mm.
    - role: Tổ trưởng
      text: 公差 是 正负 两 丝。
      meaning: Dung sai là cộng trừ 0,02 mm.
    - role: Bạn
      text: 那 这 件 超差 了。
      meaning: Vậy con này vượt dung sai rồi ạ.
    - role: Tổ trưởng
      text: 分开 放，前面 的 也 查 一下。
      meaning: Để riêng ra, mấy con trước đó cũng kiểm lại.
    - role: Bạn
      text: 好。刀补 要 改 吗？
      meaning: Vâng. Có cần sửa bù dao không ạ?
    - role: Tổ trưởng
      text: 减 三 丝，做 到 中间值。
      meaning: Trừ đi 0,03 mm, chạy về giữa dung sai.
tip:
  title: Một 丝 (sī) là 0,01 mm
  text: Thợ ít đọc “không phẩy không ba” mà nói 三丝 (sān sī); mười 丝 (sī) mới là một “dem” (0,1 mm). Cùng đơn vị này, người miền bắc Trung Quốc gọi là 道 (dào), người Đài Loan gọi là 条 (tiáo).
  example: 2
fillBlank:
  - text: 公差 是 正负 两 [丝]。
    meaning: Dung sai là cộng trừ 0,02 mm.
    distractors: [毫米, 度, 件]
  - text: 长度 [偏小] 五 丝。
    meaning: Chiều dài nhỏ hơn chuẩn 0,05 mm.
    distractors: [偏大, 正负, 精度]
order:
  - text: 这 台 磨床 精度 高。
    meaning: Cái máy mài này có độ chính xác cao.
    distractors: [公差]
