id: electronics-placement-defects
title: Lỗi gắn linh kiện
icon: vector-difference
words:
  - hanzi: 缺件
    pinyin: quē jiàn
    meaning: thiếu linh kiện
    kind: noun
    example:
      text: 缺件 的 板子 放 这边。
      meaning: Bo thiếu linh kiện để bên này.
    synonyms: [ 漏装, 缺料 ]
    note: Cũng nói là 少件 (shǎo jiàn) hoặc 漏件 (lòu jiàn).
  - hanzi: 错件
    pinyin: cuò jiàn
    meaning: sai linh kiện
    kind: noun
    example: 4
  - hanzi: 反向
    pinyin: fǎn xiàng
    meaning: ngược chiều, ngược cực
    kind: noun
    example: 1
  - hanzi: 偏移
    pinyin: piān yí
    meaning: lệch vị trí
    kind: noun
    example: 4
    synonyms: [ 歪 ]
  - hanzi: 立碑
    pinyin: lì bēi
    meaning: linh kiện dựng đứng
    kind: noun
    example:
      text: 这 颗 电阻 立碑 了。
      meaning: Con điện trở này bị dựng đứng rồi.
    note: 'Nghĩa đen là “dựng bia”: một đầu linh kiện nhấc khỏi bo, đứng lên như tấm bia.'
  - hanzi: 浮高
    pinyin: fú gāo
    meaning: kênh, không sát mặt bo
    kind: noun
    example:
      text: 连接器 浮高 了。
      meaning: Giắc nối bị kênh rồi.
    synonyms: [ 翘 ]
  - hanzi: 撞件
    pinyin: zhuàng jiàn
    meaning: va đập làm bong linh kiện
    kind: noun
    example:
      text: 叠 板子 容易 撞件。
      meaning: Xếp chồng bo dễ va đập làm bong linh kiện.
  - hanzi: 位号
    pinyin: wèi hào
    meaning: ký hiệu vị trí trên bo
    kind: noun
    example: 2
    synonyms: [ 丝印 ]
dialogue:
  situation: defectReport
  scene: Soi bo sau lò, bạn thấy cùng một lỗi lặp lại liên tiếp.
  lines:
    - role: Bạn
      text: 二极管 反向，连续 五 块 了。
      meaning: Đi-ốt bị ngược chiều, năm tấm liên tiếp rồi ạ.
    - role: Chuyền trưởng
      text: 哪个 位号？指 给 我 看。
      meaning: Ký hiệu vị trí nào? Chỉ cho anh xem.
    - role: Bạn
      text: 这里。还 有 一 块 缺件。
      meaning: Đây ạ. Còn một tấm thiếu linh kiện nữa.
    - role: Chuyền trưởng
      text: 有 错件 或者 偏移 吗？
      meaning: Có sai linh kiện hay lệch vị trí không?
    - role: Bạn
      text: 没有，我 都 看 过(experience) 了。
      meaning: Không ạ, em xem hết rồi.
    - role: Chuyền trưởng
      text: 先 停线，我 去 查 料盘。
      meaning: Dừng chuyền đã, anh đi kiểm tra cuộn liệu.
tip:
  title: Chữ cái trong 位号 (wèi hào)
  text: 'Mỗi 位号 (wèi hào) thường gồm một chữ cái và một số: R là điện trở, C là tụ, L là cuộn cảm, D là đi-ốt, U là chip. Chữ cái đọc kiểu tiếng Anh, số đọc bằng tiếng Trung, nên C12 nghe là “xi” rồi 十二 (shí èr).'
  example: 2
fillBlank:
  - text: 把 [位号] 写 下来。
    meaning: Ghi lại ký hiệu vị trí trên bo.
    distractors: [ 料号, 温度, 方向 ]
  - text: 连接器 [浮高] 了。
    meaning: Giắc nối bị kênh rồi.
    distractors: [ 反向, 错件, 缺件 ]
order:
  - text: 这 颗 电阻 立碑 了。
    meaning: Con điện trở này bị dựng đứng rồi.
    distractors: [ 偏移 ]
glossary:
  - { hanzi: 下来, pinyin: xià lai, meaning: 'lại (ghi lại, giữ lại)' }
