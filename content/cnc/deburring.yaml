id: cnc-deburring
title: Làm ba via, đánh bóng
icon: shimmer
words:
  - hanzi: 去毛刺
    pinyin: qù máo cì
    meaning: làm sạch ba via
    kind: verb
    example: 1
    taiwan: { hanzi: 去毛邊, pinyin: qù máo biān }
    note: Xưởng gốc Quảng Đông hay nói 去批锋 (qù pī fēng).
  - hanzi: 打磨
    pinyin: dǎ mó
    meaning: chà nhẵn, mài tay
    kind: verb
    example:
      text: 打磨 要 戴 护目镜。
      meaning: Mài tay phải đeo kính bảo hộ.
    synonyms: [磨, 抛光]
  - hanzi: 抛光
    pinyin: pāo guāng
    meaning: đánh bóng
    kind: verb
    example:
      text: 侧面 不用 抛光。
      meaning: Mặt bên không cần đánh bóng.
  - hanzi: 砂纸
    pinyin: shā zhǐ
    meaning: giấy nhám, giấy ráp
    kind: noun
    example:
      text: 换 一 张 细 砂纸。
      meaning: Đổi một tờ giấy nhám mịn.
  - hanzi: 锉刀
    pinyin: cuò dāo
    meaning: cái giũa
    kind: noun
    example:
      text: 用 锉刀 修 一下 边。
      meaning: Lấy giũa sửa lại cạnh một chút.
  - hanzi: 粗糙度
    pinyin: cū cāo dù
    meaning: độ nhám
    kind: noun
    example:
      text: 粗糙度 要 做 到 零 点(decimal) 八。
      meaning: Độ nhám phải đạt 0,8.
    note: Bản vẽ ghi là Ra, số càng nhỏ càng nhẵn. Thợ lâu năm hay nói 光洁度 (guāng jié dù), tức độ bóng.
  - hanzi: 刀纹
    pinyin: dāo wén
    meaning: vết dao, vân dao
    kind: noun
    example: 2
  - hanzi: 砂轮
    pinyin: shā lún
    meaning: đá mài
    kind: noun
    example:
      text: 砂轮 裂 了，不 能 用。
      meaning: Đá mài nứt rồi, không được dùng.
dialogue:
  situation: other
  scene: Bạn mang khay hàng vừa làm ba via cho thợ cả xem.
  lines:
    - role: Bạn
      text: 这 二十 件 都 去毛刺 了。
      meaning: Hai mươi con này em làm sạch ba via hết rồi.
    - role: Thợ cả
      text: 铣 得 太 快，有 刀纹。
      meaning: Phay nhanh quá, có vết dao.
    - role: Bạn
      text: 用 锉刀 行 吗？
      meaning: Dùng giũa được không ạ?
    - role: Thợ cả
      text: 不行，用 六百 号 砂纸 打磨。
      meaning: Không được, chà bằng giấy nhám số 600.
    - role: Bạn
      text: 你 看，这样 可以 吗？
      meaning: Anh xem, thế này được chưa ạ?
    - role: Thợ cả
      text: 做 得 不错，拿 去 抛光。
      meaning: Làm tốt đấy, mang đi đánh bóng.
tip:
  title: Lời nhận xét nằm sau 得 (de)
  text: Sau động từ, 得 (de) báo rằng sắp có lời khen hoặc chê về cách bạn làm. 做得不错 (zuò de bù cuò) là làm tốt, 铣得太快 (xǐ de tài kuài) là phay nhanh quá. Tiếng này đọc rất nhẹ, ý chính ở phần sau nó.
  example: 6
fillBlank:
  - text: 铣 [得] 太 快，有 刀纹。
    meaning: Phay nhanh quá, có vết dao.
    distractors: [把, 吗, 没]
  - text: '[砂轮] 裂 了，不 能 用。'
    meaning: Đá mài nứt rồi, không được dùng.
    distractors: [砂纸, 锉刀, 手轮]
order:
  - text: 侧面 不用 抛光。
    meaning: Mặt bên không cần đánh bóng.
    alternatives: [不用 抛光 侧面]
    distractors: [去毛刺]
