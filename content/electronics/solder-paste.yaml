id: electronics-solder-paste
title: In kem hàn
icon: format-paint
words:
  - hanzi: 锡膏
    pinyin: xī gāo
    meaning: kem hàn, kem thiếc
    kind: noun
    example:
      text: 钢网 上 锡膏 不 够 了。
      meaning: Kem hàn trên khuôn in không đủ nữa rồi.
    taiwan: { hanzi: 錫膏, pinyin: xí gāo }
  - hanzi: 钢网
    pinyin: gāng wǎng
    meaning: khuôn in thiếc, stencil
    kind: noun
    example: 6
    taiwan: { hanzi: 鋼板, pinyin: gāng bǎn }
  - hanzi: 印刷
    pinyin: yìn shuā
    meaning: in (kem hàn lên bo)
    kind: verb
    example: 4
  - hanzi: 刮刀
    pinyin: guā dāo
    meaning: dao gạt
    kind: noun
    example:
      text: 刮刀 压力 有点 大。
      meaning: Lực ép của dao gạt hơi lớn.
  - hanzi: 焊盘
    pinyin: hàn pán
    meaning: pad hàn trên bo
    kind: noun
    example:
      text: 这个 焊盘 没有 锡膏。
      meaning: Pad hàn này không có kem hàn.
    synonyms: [ 焊点 ]
    taiwan: { hanzi: 焊墊, pinyin: hàn diàn }
  - hanzi: 回温
    pinyin: huí wēn
    meaning: rã đông, để hết lạnh
    kind: verb
    example: 2
    note: Để nguyên hũ đóng kín ở nhiệt độ phòng, không hơ nóng.
  - hanzi: 搅拌
    pinyin: jiǎo bàn
    meaning: khuấy
    kind: verb
    example: 4
  - hanzi: 冰箱
    pinyin: bīng xiāng
    meaning: tủ lạnh
    kind: noun
    example:
      text: 新 锡膏 放 冰箱。
      meaning: Kem hàn mới cất vào tủ lạnh.
    hanViet: băng tương
dialogue:
  situation: handover
  scene: Tám giờ sáng, bạn nhận máy in kem hàn từ đồng nghiệp ca đêm.
  lines:
    - role: Bạn
      text: 我 来 接班。这 瓶 锡膏 能 用 吗？
      meaning: Em đến nhận ca. Hũ kem hàn này dùng được chưa ạ?
    - role: Đồng nghiệp
      text: 刚 从 冰箱 拿 出来，回温 四 小时 才 能 开。
      meaning: Vừa lấy trong tủ lạnh ra, rã đông bốn tiếng mới được mở.
    - role: Bạn
      text: 那 我 先 用 哪 瓶？
      meaning: Vậy em dùng hũ nào trước ạ?
    - role: Đồng nghiệp
      text: 那 瓶。搅拌 三 分钟 才 能 印刷。
      meaning: Hũ kia. Khuấy ba phút rồi mới được in.
    - role: Bạn
      text: 钢网 擦 过(experience) 了 吗？
      meaning: Khuôn in đã lau chưa ạ?
    - role: Đồng nghiệp
      text: 钢网 和 刮刀 七 点 刚 擦 过(experience)。
      meaning: Khuôn in và dao gạt vừa lau lúc 7 giờ.
tip:
  title: '才能 (cái néng): “mới được”'
  text: 'Phần đứng trước 才能 (cái néng) là điều kiện bắt buộc, phần đứng sau là việc phải chờ. Đừng chỉ nghe 能 (néng) “được” mà làm ngay: chưa xong việc trước thì chưa được làm việc sau.'
  example: 2
fillBlank:
  - text: 搅拌 三 分钟 [才] 能 印刷。
    meaning: Khuấy ba phút rồi mới được in.
    distractors: [ 不, 也, 还 ]
  - text: 这个 [焊盘] 没有 锡膏。
    meaning: Pad hàn này không có kem hàn.
    distractors: [ 钢网, 刮刀, 冰箱 ]
order:
  - text: 锡膏 还 没 回温。
    meaning: Kem hàn vẫn chưa rã đông.
    distractors: [ 搅拌 ]
