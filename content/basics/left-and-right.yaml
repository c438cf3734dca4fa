id: basics-left-and-right
title: Hỏi đường, trái phải
icon: sign-direction
words:
  - hanzi: 哪里
    pinyin: nǎ lǐ
    meaning: ở đâu
    kind: other
    example: 1
    note: Người miền Bắc Trung Quốc thường nói 哪儿 (nǎr).
  - hanzi: 直走
    pinyin: zhí zǒu
    meaning: đi thẳng
    kind: verb
    example: 2
  - hanzi: 拐
    pinyin: guǎi
    meaning: rẽ
    kind: verb
    example:
      text: 到 门口 往 右 拐。
      meaning: Đến cửa thì rẽ phải.
    taiwan: { hanzi: 轉, pinyin: zhuǎn }
    note: Bạn cũng sẽ nghe 左转 (zuǒ zhuǎn) là rẽ trái, 右转 (yòu zhuǎn) là rẽ phải.
  - hanzi: 左边
    pinyin: zuǒ bian
    meaning: bên trái
    kind: noun
    example:
      text: 这 箱 放 左边。
      meaning: Thùng này để bên trái.
  - hanzi: 右边
    pinyin: yòu bian
    meaning: bên phải
    kind: noun
    example: 4
  - hanzi: 前面
    pinyin: qián miàn
    meaning: phía trước
    kind: noun
    example: 2
  - hanzi: 后面
    pinyin: hòu miàn
    meaning: phía sau
    kind: noun
    example:
      text: 组长 在 你 后面。
      meaning: Tổ trưởng ở phía sau em.
    pinyinIntended: true
  - hanzi: 旁边
    pinyin: páng biān
    meaning: bên cạnh
    kind: noun
    example:
      text: 你 坐 我 旁边。
      meaning: Em ngồi bên cạnh tôi.
dialogue:
  situation: directions
  scene: Giờ giải lao, bạn tìm chỗ lấy nước uống.
  lines:
    - role: Bạn
      text: 请问，在 哪里 喝水？
      meaning: Cho em hỏi, uống nước ở đâu ạ?
    - role: Đồng nghiệp
      text: 直走，到 前面 往 左 拐。
      meaning: Đi thẳng, đến phía trước thì rẽ trái.
    - role: Bạn
      text: 在 三 号 线 左边 吗？
      meaning: Ở bên trái chuyền số 3 ạ?
    - role: Đồng nghiệp
      text: 不，在 右边，门 旁边。
      meaning: Không, ở bên phải, cạnh cửa.
    - role: Bạn
      text: 看 到 了，谢谢！
      meaning: Em thấy rồi, cảm ơn ạ!
tip:
  title: Nói hướng trước, rồi mới nói “rẽ”
  text: 'Tiếng Việt nói “rẽ trái”, tiếng Trung nói “về bên trái mà rẽ”: 往左拐 (wǎng zuǒ guǎi). Hãy bắt lấy tiếng ngay sau 往 (wǎng): 左 (zuǒ) là trái, 右 (yòu) là phải, 前 (qián) là phía trước.'
  example:
    text: 到 门口 往 右 拐。
    meaning: Đến cửa thì rẽ phải.
fillBlank:
  - text: 往 [左] 拐。
    meaning: Rẽ trái.
    distractors: [右, 前, 后]
  - text: 组长 在 你 [后面]。
    meaning: Tổ trưởng ở phía sau em.
    distractors: [前面, 旁边, 右边]
order:
  - text: 厕所 在 哪里？
    meaning: Nhà vệ sinh ở đâu ạ?
    distractors: [前面]
  - text: 到 门口 往 右 拐。
    meaning: Đến cửa thì rẽ phải.
    distractors: [左]
glossary:
  - { hanzi: 号, pinyin: hào, meaning: 'số (số hiệu của chuyền, máy)' }
