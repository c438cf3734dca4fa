id: cnc-process-route
title: Chuyển sang công đoạn sau
icon: map-marker-path
words:
  - hanzi: 工序
    pinyin: gōng xù
    meaning: công đoạn
    kind: noun
    example: 1
    synonyms: [步骤]
  - hanzi: 工艺卡
    pinyin: gōng yì kǎ
    meaning: phiếu quy trình gia công
    kind: noun
    example: 2
    falseFriend: 工艺 (gōng yì), “công nghệ”, ở đây là cách làm và thứ tự các bước gia công.
  - hanzi: 翻面
    pinyin: fān miàn
    meaning: lật mặt
    kind: verb
    example:
      text: 铣 完 再 翻面。
      meaning: Phay xong rồi mới lật mặt.
    synonyms: [翻]
  - hanzi: 线切割
    pinyin: xiàn qiē gē
    meaning: cắt dây
    kind: noun
    example: 2
    note: Cắt kim loại bằng sợi dây phóng điện. Thường nói tắt là 线割 (xiàn gē).
    hanViet: tuyến thiết cát
  - hanzi: 电火花
    pinyin: diàn huǒ huā
    meaning: gia công xung điện
    kind: noun
    example:
      text: 这个 槽 要 做 电火花。
      meaning: Rãnh này phải gia công xung điện.
    taiwan: { hanzi: 放電加工, pinyin: fàng diàn jiā gōng }
    note: Thợ hay nói gọn là 打火花 (dǎ huǒ huā), như ta nói “bắn điện”.
  - hanzi: 热处理
    pinyin: rè chǔ lǐ
    meaning: nhiệt luyện
    kind: noun
    example:
      text: 这 批 明天 送 热处理。
      meaning: Lô này ngày mai đưa đi nhiệt luyện.
  - hanzi: 钳工
    pinyin: qián gōng
    meaning: thợ nguội
    kind: noun
    example: 6
  - hanzi: 硬度
    pinyin: yìng dù
    meaning: độ cứng
    kind: noun
    example:
      text: 硬度 还 不 够。
      meaning: Độ cứng vẫn chưa đủ.
dialogue:
  situation: directions
  scene: Mười tấm khuôn vừa nhiệt luyện xong, bạn chưa biết đẩy đi đâu.
  lines:
    - role: Bạn
      text: 下 一 道 工序 是 什么？
      meaning: Công đoạn tiếp theo là gì ạ?
    - role: Đồng nghiệp
      text: 看 工艺卡，是 线切割。
      meaning: Xem phiếu quy trình đi, là cắt dây.
    - role: Bạn
      text: 去 线切割 怎么 走？
      meaning: Sang tổ cắt dây đi lối nào ạ?
    - role: Đồng nghiệp
      text: 一直 走，线切割 在 电火花 右边。
      meaning: Đi thẳng, tổ cắt dây ở bên phải tổ xung điện.
    - role: Bạn
      text: 到 了 交 给 谁？
      meaning: Tới nơi thì giao cho ai ạ?
    - role: Đồng nghiệp
      text: 给 门口 的 钳工 老王。
      meaning: Giao cho anh Vương thợ nguội ở ngay cửa.
tip:
  title: 'Chỉ chỗ: nói cái mốc trước'
  text: 'Ta nói “bên phải máy mài”, tiếng Trung nói ngược lại: 磨床右边 (mó chuáng yòu bian). Khi được chỉ đường, hãy bắt lấy cái mốc đứng sau 在 (zài), rồi mới nghe xem là phía nào của nó.'
  example: 4
fillBlank:
  - text: 热处理 在 仓库 [后面]。
    meaning: Tổ nhiệt luyện ở phía sau kho.
    distractors: [右边, 中间, 门口]
  - text: '[硬度] 还 不 够。'
    meaning: Độ cứng vẫn chưa đủ.
    distractors: [余量, 气压, 转速]
order:
  - text: 钳工 在 磨床 右边。
    meaning: Thợ nguội ở bên phải máy mài.
    distractors: [后面]
