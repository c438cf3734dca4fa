id: cnc-tool-wear
title: Dao mòn, dao gãy
icon: swap-horizontal
words:
  - hanzi: 换刀
    pinyin: huàn dāo
    meaning: thay dao
    kind: verb
    example: 5
  - hanzi: 磨损
    pinyin: mó sǔn
    meaning: bị mòn
    kind: verb
    example:
      text: 刀片 磨损 了，换 个 角。
      meaning: Mảnh dao mòn rồi, đổi góc khác đi.
    synonyms: [钝]
  - hanzi: 断刀
    pinyin: duàn dāo
    meaning: gãy dao
    kind: verb
    example: 2
  - hanzi: 崩刃
    pinyin: bēng rèn
    meaning: mẻ lưỡi cắt
    kind: verb
    example:
      text: 这 把(measure) 铣刀 崩刃 了。
      meaning: Con dao phay này mẻ lưỡi rồi.
    note: Cũng hay nói là 崩刀 (bēng dāo).
  - hanzi: 钝
    pinyin: dùn
    meaning: cùn
    kind: adjective
    example:
      text: 钻头 太 钝 了。
      meaning: Mũi khoan cùn quá rồi.
  - hanzi: 寿命
    pinyin: shòu mìng
    meaning: tuổi thọ (của dao)
    kind: noun
    example:
      text: 这 种 刀片 寿命 长。
      meaning: Loại mảnh dao này tuổi thọ dài.
    note: Thường tính bằng số con hàng mà một lưỡi dao được phép chạy.
  - hanzi: 磨
    pinyin: mó
    meaning: mài
    kind: verb
    example:
      text: 你 会 磨 钻头 吗？
      meaning: Em biết mài mũi khoan không?
  - hanzi: 备用
    pinyin: bèi yòng
    meaning: dự phòng
    kind: adjective
    example: 6
dialogue:
  situation: handover
  scene: Tám giờ sáng, bạn nhận máy số 2 từ đồng nghiệp ca đêm.
  lines:
    - role: Bạn
      text: 二 号 机 昨晚 怎么样？
      meaning: Đêm qua máy số 2 thế nào anh?
    - role: Đồng nghiệp
      text: 又 断刀 了，磨损 太 快。
      meaning: Lại gãy dao, mòn nhanh quá.
    - role: Bạn
      text: 现在 这 把(measure) 还 能 用 吗？
      meaning: Con dao đang lắp còn dùng được không ạ?
    - role: Đồng nghiệp
      text: 再 做 五十 件 就 到 寿命 了。
      meaning: Làm thêm năm mươi con nữa là hết tuổi thọ.
    - role: Bạn
      text: 好，做 完 我 就 换刀。
      meaning: Vâng, làm xong là em thay dao.
    - role: Đồng nghiệp
      text: 备用 的 在 抽屉 里。
      meaning: Dao dự phòng ở trong ngăn kéo.
tip:
  title: 'Hai chữ “lại”: 又 (yòu), 再 (zài)'
  text: '又 (yòu) kể chuyện đã lặp lại, thường là lời than: lại gãy dao rồi. 再 (zài) nói việc chưa làm: làm thêm, làm lần nữa. Nghe 再 (zài) tức là còn việc đang chờ bạn.'
  example: 2
fillBlank:
  - text: '[又] 断刀 了，磨损 太 快。'
    meaning: Lại gãy dao, mòn nhanh quá.
    distractors: [再, 先, 别]
  - text: 钻头 太 [钝] 了。
    meaning: Mũi khoan cùn quá rồi.
    distractors: [长, 脏, 烫]
order:
  - text: 这 把(measure) 铣刀 崩刃 了。
    meaning: Con dao phay này mẻ lưỡi rồi.
    distractors: [磨损]
