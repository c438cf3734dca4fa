id: electronics-screws
title: Bắt vít
icon: screwdriver
words:
  - hanzi: 螺丝
    pinyin: luó sī
    meaning: ốc vít
    kind: noun
    example: 1
    hanViet: loa ti
  - hanzi: 锁
    pinyin: suǒ
    meaning: bắt, siết (vít)
    kind: verb
    example: 1
    note: Nghĩa thường ngày là “khóa”. Bắt vít còn nói là 打螺丝 (dǎ luó sī).
  - hanzi: 电批
    pinyin: diàn pī
    meaning: tô vít điện, súng bắn vít
    kind: noun
    example:
      text: 电批 要 拿 直。
      meaning: Tô vít điện phải cầm thẳng.
    taiwan: { hanzi: 電動起子, pinyin: diàn dòng qǐ zi }
    synonyms: [ 螺丝刀 ]
  - hanzi: 扭力
    pinyin: niǔ lì
    meaning: lực siết
    kind: noun
    example:
      text: 扭力 不 能 自己 调。
      meaning: Lực siết không được tự ý chỉnh.
  - hanzi: 批头
    pinyin: pī tóu
    meaning: đầu tô vít, đầu bit
    kind: noun
    example: 3
    taiwan: { hanzi: 起子頭, pinyin: qǐ zi tóu }
  - hanzi: 螺丝刀
    pinyin: luó sī dāo
    meaning: tô vít tay
    kind: noun
    example:
      text: 螺丝刀 借 我 一下。
      meaning: Cho anh mượn tô vít tay một lát.
    taiwan: { hanzi: 螺絲起子, pinyin: luó sī qǐ zi }
    hanViet: loa ti đao
  - hanzi: 垫片
    pinyin: diàn piàn
    meaning: long đen, miếng đệm
    kind: noun
    example:
      text: 别 忘 了 放 垫片。
      meaning: Đừng quên đặt long đen.
    note: Xưởng Đài Loan hay gọi long đen là 华司 (huá sī).
    synonyms: [ 泡棉, 垫块 ]
  - hanzi: 对角
    pinyin: duì jiǎo
    meaning: chéo góc
    kind: other
    example: 5
dialogue:
  situation: other
  scene: Tổ trưởng trả lại một máy vừa qua chỗ bạn bắt vít.
  lines:
    - role: Tổ trưởng
      text: 这 颗 螺丝 没 锁 紧。
      meaning: Con vít này chưa siết chặt.
    - role: Bạn
      text: 是 电批 扭力 太 小 吗？
      meaning: Có phải lực siết của tô vít điện yếu quá không ạ?
    - role: Tổ trưởng
      text: 不 是，批头 坏 了，换 一 个。
      meaning: Không phải, đầu tô vít hỏng rồi, thay cái khác đi.
    - role: Bạn
      text: 换 好 了。先 锁 哪 颗？
      meaning: Thay xong rồi ạ. Siết con nào trước ạ?
    - role: Tổ trưởng
      text: 从 左上角 开始，对角 锁。
      meaning: Bắt đầu từ góc trên bên trái, siết chéo góc.
    - role: Bạn
      text: 四 颗 都 锁 紧 了。
      meaning: Cả bốn con siết chặt rồi ạ.
tip:
  title: Kết quả đi liền sau động từ
  text: Trong 锁紧 (suǒ jǐn), chữ đầu là việc làm “siết”, chữ sau là kết quả “chặt”. 没锁紧 (méi suǒ jǐn) không có nghĩa là bạn chưa siết, mà là đã siết nhưng chưa chặt.
  example: 1
fillBlank:
  - text: 这 颗 螺丝 没 锁 [紧]。
    meaning: Con vít này chưa siết chặt.
    distractors: [ 反, 错, 坏 ]
  - text: '[扭力] 不 能 自己 调。'
    meaning: Lực siết không được tự ý chỉnh.
    distractors: [ 温度, 方向, 批头 ]
order:
  - text: 四 颗 都 锁 紧 了。
    meaning: Cả bốn con đều siết chặt rồi.
    distractors: [ 松 ]
