id: cnc-speed-and-feed
title: Tốc độ và bước tiến
icon: speedometer
words:
  - hanzi: 转速
    pinyin: zhuàn sù
    meaning: tốc độ vòng quay
    kind: noun
    example: 1
    hanViet: chuyển tốc
  - hanzi: 进给
    pinyin: jìn jǐ
    meaning: bước tiến dao
    kind: noun
    example:
      text: 进给 太 快 了。
      meaning: Bước tiến dao nhanh quá.
    note: Là giá trị F trên màn hình. Nhiều thợ quen đọc là jìn gěi.
  - hanzi: 倍率
    pinyin: bèi lǜ
    meaning: mức phần trăm tốc độ
    kind: noun
    example: 5
    note: Núm OVERRIDE trên bảng điều khiển, dùng để tăng giảm tốc độ so với chương trình.
    hanViet: bội suất
  - hanzi: 调
    pinyin: tiáo
    meaning: chỉnh
    kind: verb
    example:
      text: 我 来 调 一下。
      meaning: Để anh chỉnh một chút.
  - hanzi: 吃刀量
    pinyin: chī dāo liàng
    meaning: lượng ăn dao
    kind: noun
    example:
      text: 吃刀量 小 一点。
      meaning: Giảm lượng ăn dao một chút.
    pinyinIntended: true
    note: Tức chiều sâu cắt của mỗi lượt dao.
  - hanzi: 降
    pinyin: jiàng
    meaning: giảm, hạ
    kind: verb
    example: 3
    synonyms: [下降]
  - hanzi: 正转
    pinyin: zhèng zhuàn
    meaning: quay thuận
    kind: verb
    example:
      text: 主轴 要 正转。
      meaning: Trục chính phải quay thuận.
    synonyms: [顺时针]
    pinyinIntended: true
    hanViet: chính chuyển
  - hanzi: 反转
    pinyin: fǎn zhuàn
    meaning: quay ngược
    kind: verb
    example:
      text: 怎么 在 反转？
      meaning: Sao lại đang quay ngược?
    pinyinIntended: true
    hanViet: phản chuyển
dialogue:
  situation: other
  scene: Thợ cả đi ngang qua và nghe tiếng dao rít.
  lines:
    - role: Thợ cả
      text: 声音 不 对，转速 多少？
      meaning: Tiếng không ổn, tốc độ vòng quay bao nhiêu?
    - role: Bạn
      text: 三千，进给 八百。
      meaning: Ba nghìn, bước tiến tám trăm ạ.
    - role: Thợ cả
      text: 吃刀量 大，进给 降 一点。
      meaning: Lượng ăn dao lớn, giảm bước tiến đi một chút.
    - role: Bạn
      text: 调 到 多少？
      meaning: Chỉnh về bao nhiêu ạ?
    - role: Thợ cả
      text: 倍率 调 到 百分之 七十。
      meaning: Chỉnh mức tốc độ về bảy mươi phần trăm.
    - role: Bạn
      text: 好 了，声音 小 了。
      meaning: Được rồi, tiếng nhỏ đi rồi ạ.
tip:
  title: “Phần trăm” đứng trước con số
  text: '70% đọc là 百分之七十 (bǎi fēn zhī qī shí), tức “phần trăm bảy mươi”. Đừng vừa nghe tiếng 百 (bǎi) đã vặn lên một trăm: con số cần chỉnh nằm ở cuối.'
  example: 5
fillBlank:
  - text: 倍率 调 到 [百分之] 七十。
    meaning: Chỉnh mức tốc độ về bảy mươi phần trăm.
    distractors: [一百, 分钟, 第]
  - text: 主轴 要 [正转]。
    meaning: Trục chính phải quay thuận.
    distractors: [反转, 空转, 停稳]
order:
  - text: 进给 太 快 了。
    meaning: Bước tiến dao nhanh quá.
    distractors: [转速, 慢]
