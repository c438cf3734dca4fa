id: basics-injury
title: Khi bị thương
icon: medical-bag
words:
  - hanzi: 受伤
    pinyin: shòu shāng
    meaning: bị thương
    kind: verb
    example: 1
    note: Vết thương nhỏ cũng cần báo ngay, để được sơ cứu và ghi nhận.
    hanViet: thụ thương
  - hanzi: 流血
    pinyin: liú xuè
    meaning: chảy máu
    kind: verb
    example: 2
    taiwan: { hanzi: 流血, pinyin: liú xiě }
    note: Khi nói thường ngày, nhiều người ở Trung Quốc cũng đọc là liúxiě.
  - hanzi: 疼
    pinyin: téng
    meaning: đau
    kind: adjective
    example:
      text: 你 哪里 疼？
      meaning: Em đau ở đâu?
    taiwan: { hanzi: 痛, pinyin: tòng }
  - hanzi: 头晕
    pinyin: tóu yūn
    meaning: chóng mặt
    kind: adjective
    example:
      text: 头晕 就 先 坐 下。
      meaning: Chóng mặt thì ngồi xuống đã.
  - hanzi: 医务室
    pinyin: yī wù shì
    meaning: phòng y tế
    kind: noun
    example:
      text: 快 去 医务室 叫 医生！
      meaning: Mau đến phòng y tế gọi bác sĩ!
  - hanzi: 烫
    pinyin: tàng
    meaning: rất nóng; làm bỏng
    kind: adjective
    example:
      text: 别 碰，很 烫！
      meaning: Đừng chạm vào, nóng lắm đấy!
    note: Bị bỏng, hãy xả nước mát sạch lên vết bỏng 20 phút và báo y tế. Không chườm đá, không bôi kem đánh răng.
    hanViet: nãng
  - hanzi: 触电
    pinyin: chù diàn
    meaning: bị điện giật
    kind: verb
    example:
      text: 有 人 触电，快 断电！
      meaning: Có người bị điện giật, mau ngắt điện!
    note: Không chạm vào nạn nhân khi chưa ngắt điện.
  - hanzi: 救命
    pinyin: jiù mìng
    meaning: cứu với!
    kind: phrase
    example:
      text: 救命！快 来 人！
      meaning: Cứu với! Có ai không, mau đến đây!
    note: Số cấp cứu ở Việt Nam là 115, ở Trung Quốc là 120, ở Đài Loan là 119.
dialogue:
  situation: other
  scene: Bạn bị đứt tay khi rạch thùng hàng.
  lines:
    - role: Tổ trưởng
      text: 怎么了？受伤 了 吗？
      meaning: Sao thế? Bị thương à?
    - role: Bạn
      text: 手 被 刀 割 了，在 流血。
      meaning: Tay em bị dao cứa, đang chảy máu.
    - role: Tổ trưởng
      text: 用 干净 的 纱布 按住。头晕 吗？
      meaning: Lấy gạc sạch ấn chặt vào. Có chóng mặt không?
    - role: Bạn
      text: 不 晕，但是 很 疼。
      meaning: Không chóng mặt, nhưng đau lắm ạ.
    - role: Tổ trưởng
      text: 别 松手，我 送 你 去 医务室。
      meaning: Đừng buông tay, tôi đưa em đến phòng y tế.
tip:
  title: 被 (bèi) chính là “bị”
  text: '被 (bèi) dùng giống chữ “bị”, thứ tự cũng như tiếng Việt: 手被刀割了 (shǒu bèi dāo gē le) là tay bị dao cứa. Thứ gây ra tai nạn đứng ngay sau 被 (bèi).'
  example:
    text: 他 被 热水 烫 了。
    meaning: Anh ấy bị nước nóng làm bỏng.
fillBlank:
  - text: 他 [被] 热水 烫 了。
    meaning: Anh ấy bị nước nóng làm bỏng.
    distractors: [别, 在, 往]
  - text: 有 人 [触电]，快 断电！
    meaning: Có người bị điện giật, mau ngắt điện!
    distractors: [头晕, 流血, 抽烟]
order:
  - text: 我 送 你 去 医务室。
    meaning: Tôi đưa em đến phòng y tế.
    distractors: [办公室]
  - text: 你 哪里 疼？
    meaning: Em đau ở đâu?
    distractors: [烫]
glossary:
  - { hanzi: 快, pinyin: kuài, meaning: 'mau, nhanh lên' }
