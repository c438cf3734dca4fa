id: cnc-loading-parts
title: Lên phôi, xuống hàng
icon: tray-arrow-down
words:
  - hanzi: 工件
    pinyin: gōng jiàn
    meaning: hàng đang gia công
    kind: noun
    example:
      text: 工件 很 烫。
      meaning: Con hàng trên máy nóng lắm.
    synonyms: [零件, 毛坯]
    note: Vật đang nằm trên máy để cắt gọt. Thợ Việt tùy lúc gọi là phôi, chi tiết hay con hàng.
  - hanzi: 毛坯
    pinyin: máo pī
    meaning: phôi thô
    kind: noun
    example:
      text: 毛坯 用 完 了。
      meaning: Dùng hết phôi thô rồi.
    taiwan: { hanzi: 毛胚, pinyin: máo pēi }
  - hanzi: 零件
    pinyin: líng jiàn
    meaning: chi tiết máy
    kind: noun
    example: 3
    falseFriend: Hán-Việt là “linh kiện”, nhưng ở xưởng cơ khí đây là chi tiết như trục, bạc, bánh răng.
    synonyms: [元件, 配件]
  - hanzi: 加工
    pinyin: jiā gōng
    meaning: gia công
    kind: verb
    example: 1
  - use: 上料
  - hanzi: 下料
    pinyin: xià liào
    meaning: lấy hàng ra khỏi máy
    kind: verb
    example: 2
    note: Ở tổ cưa và tổ cắt tôn, từ này còn có nghĩa là cắt phôi.
  - hanzi: 料筐
    pinyin: liào kuāng
    meaning: sọt đựng hàng
    kind: noun
    example:
      text: 料筐 满 了。
      meaning: Sọt đựng hàng đầy rồi.
  - hanzi: 摆
    pinyin: bǎi
    meaning: xếp, bày
    kind: verb
    example: 4
    hanViet: bãi
dialogue:
  situation: other
  scene: Máy vừa chạy xong con hàng đầu tiên của bạn.
  lines:
    - role: Bạn
      text: 师傅，加工 完 了。
      meaning: Anh ơi, gia công xong rồi ạ.
    - role: Thợ cả
      text: 先 下料，再 上料。
      meaning: Lấy hàng ra trước, rồi mới nạp phôi.
    - role: Bạn
      text: 零件 放 哪里？
      meaning: Chi tiết để ở đâu ạ?
    - role: Thợ cả
      text: 放 料筐 里，摆 好。
      meaning: Để vào sọt, xếp cho ngay ngắn.
    - role: Bạn
      text: 好 了，我 去 拿 毛坯。
      meaning: Xong rồi ạ, em đi lấy phôi thô.
tip:
  title: '先 (xiān)… 再 (zài)…: trước, sau'
  text: 'Việc đứng sau 先 (xiān) phải làm trước, việc đứng sau 再 (zài) làm sau. Khác với tiếng Việt, chữ “trước” đặt ở đầu: không nói “lấy hàng trước” mà nói “trước lấy hàng”.'
  example: 2
fillBlank:
  - text: 先 关 门，[再] 启动。
    meaning: Đóng cửa trước, rồi mới cho chạy.
    distractors: [别, 不, 先]
  - text: '[毛坯] 用 完 了。'
    meaning: Dùng hết phôi thô rồi.
    distractors: [料筐, 零件, 手套]
order:
  - text: 先 下料，再 上料。
    meaning: Lấy hàng ra trước, rồi mới nạp phôi.
    distractors: [摆]
