id: basics-protective-equipment
title: Đồ bảo hộ
icon: hard-hat
words:
  - hanzi: 戴
    pinyin: dài
    meaning: đeo, đội
    kind: verb
    example: 1
    hanViet: đái
  - hanzi: 穿
    pinyin: chuān
    meaning: mặc (áo), đi (giày)
    kind: verb
    example: 3
    falseFriend: Âm Hán-Việt là “xuyên”, nhưng với quần áo, giày dép thì nghĩa là mặc, đi.
  - hanzi: 手套
    pinyin: shǒu tào
    meaning: găng tay
    kind: noun
    example: 4
    note: 'Không đeo găng khi đứng máy có trục quay, như máy khoan, máy tiện: găng có thể bị cuốn vào.'
  - hanzi: 口罩
    pinyin: kǒu zhào
    meaning: khẩu trang
    kind: noun
    example:
      text: 口罩 要 戴 好。
      meaning: Khẩu trang phải đeo cho kín.
  - hanzi: 安全帽
    pinyin: ān quán mào
    meaning: mũ bảo hộ
    kind: noun
    example: 1
  - hanzi: 劳保鞋
    pinyin: láo bǎo xié
    meaning: giày bảo hộ
    kind: noun
    example: 3
    taiwan: { hanzi: 安全鞋, pinyin: ān quán xié }
  - hanzi: 耳塞
    pinyin: ěr sāi
    meaning: nút bịt tai
    kind: noun
    example:
      text: 这里 很 吵，戴 耳塞。
      meaning: Ở đây ồn lắm, đeo nút bịt tai vào.
  - hanzi: 护目镜
    pinyin: hù mù jìng
    meaning: kính bảo hộ
    kind: noun
    example:
      text: 别 摘 护目镜。
      meaning: Đừng tháo kính bảo hộ.
dialogue:
  situation: other
  scene: Tổ trưởng kiểm tra đồ bảo hộ trước khi bạn vào kho bê hàng.
  lines:
    - role: Tổ trưởng
      text: 等一下，先 戴 安全帽。
      meaning: Đợi chút, đội mũ bảo hộ vào đã.
    - role: Bạn
      text: 戴 好 了。
      meaning: Em đội xong rồi ạ.
    - role: Tổ trưởng
      text: 劳保鞋 穿 了 吗？
      meaning: Đi giày bảo hộ chưa?
    - role: Bạn
      text: 穿 了，但是 手套 破 了。
      meaning: Đi rồi ạ, nhưng găng tay bị rách.
    - role: Tổ trưởng
      text: 换 一 双 新 的 再 进去。
      meaning: Thay đôi mới rồi hãy vào.
    - role: Bạn
      text: 好的，我 马上 换。
      meaning: Vâng, em thay ngay.
tip:
  title: Đồ vật thường được nói trước
  text: 'Khi nhắc việc, tổ trưởng hay gọi tên đồ vật trước rồi mới nói phải làm gì: 劳保鞋穿了吗 (láobǎoxié chuān le ma) là “giày bảo hộ, đi chưa?”. Bắt được từ đầu câu, bạn đã biết mình đang bị nhắc về thứ gì.'
  example: 3
fillBlank:
  - text: '[口罩] 要 戴 好。'
    meaning: Khẩu trang phải đeo cho kín.
    distractors: [手套, 耳塞, 护目镜]
  - text: 进 车间 要 [穿] 劳保鞋。
    meaning: Vào xưởng phải đi giày bảo hộ.
    distractors: [戴, 搬, 找]
order:
  - text: 别 摘 护目镜。
    meaning: Đừng tháo kính bảo hộ.
    alternatives: [护目镜 别 摘]
    distractors: [安全帽]
  - text: 我 的 手套 破 了。
    meaning: Găng tay của em rách rồi.
    distractors: [口罩]
