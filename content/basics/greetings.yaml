id: basics-greetings
title: Chào hỏi, xưng tên
icon: hand-wave-outline
words:
  - hanzi: 你好
    pinyin: nǐ hǎo
    meaning: xin chào
    kind: phrase
    example: 2
    synonyms: [早]
    note: Hai thanh 3 đứng liền nhau thì tiếng đầu đọc lên giọng, nghe như “ní hảo”.
  - hanzi: 早
    pinyin: zǎo
    meaning: chào buổi sáng
    kind: phrase
    example:
      text: 大家 早！
      meaning: Chào buổi sáng mọi người!
    synonyms: [你好]
    note: Nghĩa gốc là “sớm”. Đầu ca sáng, chỉ một tiếng này đã đủ thành lời chào.
  - hanzi: 新来的
    pinyin: xīn lái de
    meaning: người mới vào
    kind: noun
    example: 1
  - hanzi: 叫
    pinyin: jiào
    meaning: tên là; gọi
    kind: verb
    example: 4
  - hanzi: 名字
    pinyin: míng zi
    meaning: tên, họ tên
    kind: noun
    example: 3
    synonyms: [叫]
  - hanzi: 谢谢
    pinyin: xiè xie
    meaning: cảm ơn
    kind: phrase
    example: 6
  - hanzi: 不客气
    pinyin: bù kè qi
    meaning: không có gì (đáp lời cảm ơn)
    kind: phrase
    example:
      text: 不客气，去 吧。
      meaning: Không có gì, em đi đi.
  - hanzi: 再见
    pinyin: zài jiàn
    meaning: tạm biệt
    kind: phrase
    example:
      text: 组长，再见！
      meaning: Tạm biệt tổ trưởng!
dialogue:
  situation: other
  scene: Sáng đầu tiên đi làm, bạn gặp tổ trưởng ở đầu chuyền.
  lines:
    - role: Tổ trưởng
      text: 早！你 是 新来的？
      meaning: Chào buổi sáng! Em là người mới vào à?
    - role: Bạn
      text: 是。组长，你好！
      meaning: Vâng. Em chào tổ trưởng!
    - role: Tổ trưởng
      text: 你 叫 什么 名字？
      meaning: Em tên là gì?
    - role: Bạn
      text: 我 叫 阿兰。
      meaning: Em tên là Lan.
    - role: Tổ trưởng
      text: 阿兰，你 坐 这里。
      meaning: Lan, em ngồi chỗ này.
    - role: Bạn
      text: 谢谢 组长！
      meaning: Cảm ơn tổ trưởng!
tip:
  title: Xưng hô chỉ cần 我 (wǒ), 你 (nǐ)
  text: Tiếng Trung không đổi cách xưng hô theo tuổi như anh, chị, em. Ai nói cũng tự xưng là 我 (wǒ) và gọi người nghe là 你 (nǐ). Nghe tổ trưởng nói 你 (nǐ) với mình, bạn hiểu là “em”.
  example: 5
fillBlank:
  - text: '[我] 叫 阿明。'
    meaning: Tôi tên là Minh.
    distractors: [你, 他, 组长]
  - text: '[谢谢] 你！'
    meaning: Cảm ơn em!
    distractors: [再见, 名字, 不客气]
order:
  - text: 你 叫 什么 名字？
    meaning: Em tên là gì?
    alternatives: [你 名字 叫 什么]
  - text: 我 是 新来的。
    meaning: Em là người mới vào.
    distractors: [再见]
