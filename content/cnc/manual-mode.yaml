id: cnc-manual-mode
title: Chạy máy bằng tay
icon: axis-arrow
words:
  - hanzi: 手动
    pinyin: shǒu dòng
    meaning: chạy bằng tay
    kind: adjective
    example:
      text: 打(switch) 到 手动 模式。
      meaning: Chuyển sang chế độ chạy bằng tay.
    note: 'Chế độ JOG: nhấn phím để chạy từng trục. Tay quay có chế độ riêng, ghi là HANDLE.'
    falseFriend: Hán-Việt là “thủ động” (thủ là tay), đừng nhầm với “thụ động”.
  - hanzi: 自动
    pinyin: zì dòng
    meaning: tự động
    kind: adjective
    example:
      text: 关 好 门 再 打(switch) 自动。
      meaning: Đóng kín cửa rồi mới chuyển sang tự động.
  - hanzi: 手轮
    pinyin: shǒu lún
    meaning: tay quay
    kind: noun
    example:
      text: 手轮 往 哪边 摇？
      meaning: Tay quay phải xoay về bên nào?
  - hanzi: 顺时针
    pinyin: shùn shí zhēn
    meaning: theo chiều kim đồng hồ
    kind: other
    example: 2
    note: Ngược chiều kim đồng hồ là 逆时针 (nì shí zhēn).
  - hanzi: 模式
    pinyin: mó shì
    meaning: chế độ
    kind: noun
    example:
      text: 模式 选 错 了。
      meaning: Chọn sai chế độ rồi.
  - hanzi: 抬刀
    pinyin: tái dāo
    meaning: nhấc dao lên
    kind: verb
    example: 1
  - hanzi: 靠近
    pinyin: kào jìn
    meaning: lại gần
    kind: verb
    example:
      text: 主轴 在 转，别 靠近。
      meaning: Trục chính đang quay, đừng lại gần.
  - hanzi: 超程
    pinyin: chāo chéng
    meaning: quá hành trình
    kind: verb
    example: 5
    taiwan: { hanzi: 過行程, pinyin: guò xíng chéng }
dialogue:
  situation: other
  scene: Dao dừng sát mặt phôi, kỹ thuật chỉ bạn đưa dao ra.
  lines:
    - role: Kỹ thuật
      text: 打(switch) 到 手轮 模式，先 抬刀。
      meaning: Chuyển sang chế độ tay quay, nhấc dao lên đã.
    - role: Bạn
      text: 顺时针，对 吗？
      meaning: Theo chiều kim đồng hồ, đúng không ạ?
    - role: Kỹ thuật
      text: 对，慢慢 往 上 摇。
      meaning: Đúng, quay lên từ từ.
    - role: Bạn
      text: 刀 上来 了，还 摇 吗？
      meaning: Dao lên rồi, có quay nữa không ạ?
    - role: Kỹ thuật
      text: 够 了，再 摇 就 超程 了。
      meaning: Đủ rồi, quay nữa là quá hành trình đấy.
tip:
  title: '往 (wǎng): hướng nói trước'
  text: 'Ta nói “quay lên”, tiếng Trung nói hướng trước rồi mới đến động từ. Tiếng ngay sau 往 (wǎng) quyết định dao đi đâu: 上 (shàng) lên, 下 (xià) xuống, 左 (zuǒ) sang trái, 右 (yòu) sang phải.'
  example: 3
fillBlank:
  - text: 对，慢慢 往 [上] 摇。
    meaning: Đúng, quay lên từ từ.
    distractors: [下, 前, 后]
  - text: 打(switch) 到 [手动] 模式。
    meaning: Chuyển sang chế độ chạy bằng tay.
    distractors: [自动, 暂停, 空转]
order:
  - text: 模式 选 错 了。
    meaning: Chọn sai chế độ rồi.
    alternatives: [选 错 模式 了, 选 错 了 模式]
    distractors: [手轮]
