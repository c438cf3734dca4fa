id: electronics-clean-room
title: Vào phòng sạch
icon: door-sliding
words:
  - hanzi: 无尘室
    pinyin: wú chén shì
    meaning: phòng sạch
    kind: noun
    example: 2
    note: Cả khu xưởng sạch thì gọi là 无尘车间 (wú chén chē jiān).
  - hanzi: 无尘服
    pinyin: wú chén fú
    meaning: quần áo phòng sạch
    kind: noun
    example:
      text: 无尘服 不 能 穿 出去。
      meaning: Quần áo phòng sạch không được mặc ra ngoài.
    taiwan: { hanzi: 無塵衣, pinyin: wú chén yī }
  - hanzi: 风淋室
    pinyin: fēng lín shì
    meaning: buồng thổi khí, air shower
    kind: noun
    example: 6
    taiwan: { hanzi: 浴塵室, pinyin: yù chén shì }
  - hanzi: 网帽
    pinyin: wǎng mào
    meaning: mũ lưới trùm tóc
    kind: noun
    example:
      text: 网帽 要 包住 耳朵。
      meaning: Mũ lưới phải trùm kín tai.
  - hanzi: 头发
    pinyin: tóu fa
    meaning: tóc
    kind: noun
    example: 4
    taiwan: { hanzi: 頭髮, pinyin: tóu fǎ }
  - hanzi: 拉链
    pinyin: lā liàn
    meaning: khóa kéo
    kind: noun
    example:
      text: 拉链 拉 到 最 上面。
      meaning: Kéo khóa lên đến trên cùng.
    traditional: 拉鍊
    hanViet: lạp liên
  - hanzi: 化妆
    pinyin: huà zhuāng
    meaning: trang điểm
    kind: verb
    example: 2
    falseFriend: Hán-Việt là “hóa trang”, nhưng nghĩa là trang điểm son phấn hằng ngày.
  - hanzi: 露
    pinyin: lòu
    meaning: hở ra, thò ra
    kind: verb
    example: 4
    note: Khẩu ngữ đọc là lòu; cũng có người đọc là lù.
dialogue:
  situation: other
  scene: QC kiểm tra trang phục của bạn ở cửa phòng thay đồ.
  lines:
    - role: Bạn
      text: 无尘服 穿 好 了，能 进 吗？
      meaning: Em mặc xong quần áo phòng sạch rồi, vào được chưa ạ?
    - role: QC
      text: 化妆 了 吗？进 无尘室 不 能 化妆。
      meaning: Có trang điểm không? Vào phòng sạch không được trang điểm.
    - role: Bạn
      text: 我 今天 没 化妆。
      meaning: Hôm nay em không trang điểm ạ.
    - role: QC
      text: 头发 露 出来 了。
      meaning: Tóc thò ra ngoài rồi.
    - role: Bạn
      text: 我 重新 戴 一下 网帽。
      meaning: Để em đội lại mũ lưới.
    - role: QC
      text: 行，去 风淋室 吹 二十 秒。
      meaning: Được, vào buồng thổi khí thổi 20 giây.
tip:
  title: Chữ chính nằm ở cuối từ
  text: 'Ta nói “phòng sạch”, còn tiếng Trung xếp ngược lại: 无尘 (wú chén) “không bụi” trước, 室 (shì) “phòng” sau. Vì vậy hãy nghe kỹ chữ cuối: 室 (shì) là phòng, 服 (fú) là quần áo, 布 (bù) là khăn.'
  example:
    text: 进 无尘室 要 穿 无尘服。
    meaning: Vào phòng sạch phải mặc quần áo phòng sạch.
fillBlank:
  - text: 组长 在 [无尘室]。
    meaning: Tổ trưởng đang ở phòng sạch.
    distractors: [ 无尘服, 风淋室, 无尘布 ]
  - text: '[网帽] 要 包住 耳朵。'
    meaning: Mũ lưới phải trùm kín tai.
    distractors: [ 拉链, 头发, 手指套 ]
order:
  - text: 头发 露 出来 了。
    meaning: Tóc thò ra ngoài rồi.
    alternatives: [ 头发 露 了 出来 ]
    distractors: [ 拉链 ]
