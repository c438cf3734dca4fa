id: cnc-holes-and-threads
title: Khoan lỗ và ta rô
icon: screw-machine-flat-top
words:
  - hanzi: 钻孔
    pinyin: zuān kǒng
    meaning: khoan lỗ
    kind: verb
    example:
      text: 钻孔 不 能 戴 手套。
      meaning: Khoan lỗ không được đeo găng tay.
    note: Nhiều thợ đọc là zuàn kǒng, hoặc nói 打孔 (dǎ kǒng).
    hanViet: toản khổng
  - hanzi: 攻牙
    pinyin: gōng yá
    meaning: ta rô ren
    kind: verb
    example: 6
    note: Miền bắc Trung Quốc nói 攻丝 (gōng sī).
    falseFriend: 牙 (yá), “nha”, ở đây là ren chứ không phải răng.
  - hanzi: 螺纹
    pinyin: luó wén
    meaning: ren
    kind: noun
    example: 3
  - hanzi: 倒角
    pinyin: dǎo jiǎo
    meaning: vát mép
    kind: verb
    example:
      text: 这个 孔 没 倒角。
      meaning: Lỗ này chưa vát mép.
  - hanzi: 通孔
    pinyin: tōng kǒng
    meaning: lỗ thông, lỗ suốt
    kind: noun
    example: 2
  - hanzi: 盲孔
    pinyin: máng kǒng
    meaning: lỗ tịt (lỗ có đáy)
    kind: noun
    example:
      text: 这 是 盲孔，别 钻 穿。
      meaning: Đây là lỗ tịt, đừng khoan thủng.
  - hanzi: 底孔
    pinyin: dǐ kǒng
    meaning: lỗ mồi trước khi ta rô
    kind: noun
    example:
      text: 底孔 钻 六 点(decimal) 八。
      meaning: Lỗ mồi khoan 6,8 li.
    falseFriend: Không phải “lỗ ở đáy”, mà là lỗ khoan trước để ta rô hoặc doa.
  - hanzi: 镗孔
    pinyin: táng kǒng
    meaning: móc lỗ, doa lỗ
    kind: verb
    example:
      text: 镗孔 用 八 号 刀。
      meaning: Móc lỗ dùng dao số 8.
    taiwan: { hanzi: 搪孔, pinyin: táng kǒng }
    note: Mở rộng lỗ có sẵn bằng dao móc hoặc đầu doa. Doa bằng mũi doa thì gọi là 铰孔 (jiǎo kǒng).
dialogue:
  situation: defectReport
  scene: Bạn thử ốc vào hàng vừa ta rô và thấy có vấn đề.
  lines:
    - role: Bạn
      text: 有 六 件，螺丝 拧 不(potential) 进去。
      meaning: Có sáu con hàng vặn ốc không vào ạ.
    - role: Kỹ thuật
      text: 通孔 还是 盲孔？
      meaning: Lỗ thông hay lỗ tịt?
    - role: Bạn
      text: 盲孔，螺纹 太 紧。
      meaning: Lỗ tịt ạ, ren chặt quá.
    - role: Kỹ thuật
      text: 底孔 没 问题，是 丝锥 钝 了。
      meaning: Lỗ mồi không sao, là do mũi ta rô cùn.
    - role: Bạn
      text: 这 六 件 怎么办？
      meaning: Sáu con này xử lý thế nào ạ?
    - role: Kỹ thuật
      text: 换 丝锥，重新 攻牙。
      meaning: Thay mũi ta rô rồi ta rô lại.
tip:
  title: '不 (bu) ở giữa: làm không được'
  text: 'Khi chen giữa động từ và kết quả, 不 (bu) đọc nhẹ và có nghĩa là đã thử mà không được: 拧不进去 (nǐng bu jìn qù) là vặn không vào. Trật tự này giống hệt tiếng Việt. Tương tự, 拿不出来 (ná bu chū lái) là lấy không ra.'
  example: 1
fillBlank:
  - text: 钻头 拿 [不(potential)] 出来。
    meaning: Mũi khoan lấy không ra.
    distractors: [别, 再, 得]
  - text: 这个 孔 没 [倒角]。
    meaning: Lỗ này chưa vát mép.
    distractors: [攻牙, 镗孔, 螺纹]
order:
  - text: 盲孔 里 有 铁屑。
    meaning: Trong lỗ tịt có phoi.
    distractors: [通孔]
