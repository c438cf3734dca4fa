id: basics-asking-permission
title: Xin phép rời chuyền
icon: hand-back-right-outline
words:
  - hanzi: 可以
    pinyin: kě yǐ
    meaning: được, có thể
    kind: verb
    example: 1
    falseFriend: Âm Hán-Việt là “khả dĩ”, nhưng khi bạn xin phép, từ này nghĩa là “được”, không phải “tạm được”.
  - hanzi: 厕所
    pinyin: cè suǒ
    meaning: nhà vệ sinh
    kind: noun
    example:
      text: 她 去 厕所 了。
      meaning: Chị ấy đi vệ sinh rồi.
    note: “Đi vệ sinh” hay được nói là 上厕所 (shàng cèsuǒ). Tên gọi lịch sự hơn là 洗手间 (xǐshǒujiān).
  - hanzi: 等一下
    pinyin: děng yī xià
    meaning: đợi một chút
    kind: phrase
    example: 2
  - hanzi: 离岗证
    pinyin: lí gǎng zhèng
    meaning: thẻ rời vị trí
    kind: noun
    example: 4
    note: Nhiều xưởng yêu cầu cầm thẻ này mỗi khi rời chuyền trong giờ làm.
  - hanzi: 回来
    pinyin: huí lai
    meaning: quay lại
    kind: verb
    example: 5
  - hanzi: 喝水
    pinyin: hē shuǐ
    meaning: uống nước
    kind: verb
    example:
      text: 我 想 喝水。
      meaning: Em muốn uống nước.
  - hanzi: 帮忙
    pinyin: bāng máng
    meaning: giúp một tay
    kind: verb
    example: 2
  - hanzi: 坐
    pinyin: zuò
    meaning: ngồi
    kind: verb
    example:
      text: 别 坐 那里。
      meaning: Đừng ngồi chỗ đó.
dialogue:
  situation: other
  scene: Đang giờ làm, bạn cần đi vệ sinh.
  lines:
    - role: Bạn
      text: 我 可以 去 厕所 吗？
      meaning: Em đi vệ sinh được không ạ?
    - role: Chuyền trưởng
      text: 等一下，我 叫 人 帮忙。
      meaning: Đợi một chút, tôi gọi người giúp một tay.
    - role: Bạn
      text: 现在 可以 吗？
      meaning: Bây giờ được chưa ạ?
    - role: Chuyền trưởng
      text: 去 吧，带 上 离岗证。
      meaning: Đi đi, cầm thẻ rời vị trí theo.
    - role: Bạn
      text: 好的，我 马上 回来。
      meaning: Vâng, em quay lại ngay.
tip:
  title: 一下 (yíxià) làm lệnh nhẹ đi
  text: 'Sau động từ, 一下 (yíxià) giống “một chút, một tí” của tiếng Việt: 看一下 (kàn yíxià) là xem một chút. Việc bạn cần làm nằm ở động từ ngay trước nó.'
  example:
    text: 你 过来 一下。
    meaning: Em lại đây một chút.
fillBlank:
  - text: 停 [一下]。
    meaning: Dừng một chút.
    distractors: [回来, 可以, 吗]
  - text: 我 想 [喝水]。
    meaning: Em muốn uống nước.
    distractors: [帮忙, 回来, 坐]
order:
  - text: 我 可以 去 厕所 吗？
    meaning: Em đi vệ sinh được không ạ?
    alternatives: [我 去 厕所 可以 吗]
  - text: 我 马上 回来。
    meaning: Em quay lại ngay.
    distractors: [帮忙]
glossary:
  - { hanzi: 上, pinyin: shàng, meaning: 'theo (sau động từ: mang theo)' }
