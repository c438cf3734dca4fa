id: electronics-connectors
title: Dây cáp và giắc cắm
icon: cable-data
words:
  - hanzi: 插
    pinyin: chā
    meaning: cắm
    kind: verb
    example: 2
  - hanzi: 拔
    pinyin: bá
    meaning: rút ra
    kind: verb
    example: 4
  - hanzi: 排线
    pinyin: pái xiàn
    meaning: cáp dẹt, cáp flex
    kind: noun
    example: 1
  - hanzi: 连接器
    pinyin: lián jiē qì
    meaning: giắc nối, connector
    kind: noun
    example: 2
    synonyms: [ 插座, 端子 ]
  - hanzi: 天线
    pinyin: tiān xiàn
    meaning: ăng-ten
    kind: noun
    example: 4
  - hanzi: 插座
    pinyin: chā zuò
    meaning: ổ cắm
    kind: noun
    example:
      text: 插座 没 电。
      meaning: Ổ cắm không có điện.
    note: Đế cắm hàn trên bo mạch cũng gọi bằng từ này.
  - hanzi: 端子
    pinyin: duān zi
    meaning: đầu cốt
    kind: noun
    example:
      text: 端子 松 了。
      meaning: Đầu cốt bị lỏng rồi.
    note: Nhiều người đọc là duān zǐ.
  - hanzi: 线束
    pinyin: xiàn shù
    meaning: bó dây điện
    kind: noun
    example:
      text: 拿 十 条 线束。
      meaning: Lấy mười bó dây điện.
dialogue:
  situation: other
  scene: Bạn cầm sợi cáp trên tay mà chưa biết cắm vào đâu.
  lines:
    - role: Bạn
      text: 排线 插 哪里？
      meaning: Cáp dẹt cắm vào đâu ạ?
    - role: Thợ cả
      text: 插 这个 连接器。
      meaning: Cắm vào giắc nối này.
    - role: Bạn
      text: 这 条 要 拔 吗？
      meaning: Sợi này có phải rút ra không ạ?
    - role: Thợ cả
      text: 别 拔！那 是 天线。
      meaning: Đừng rút! Đó là ăng-ten.
    - role: Bạn
      text: 好，排线 插 好 了。
      meaning: Vâng, cáp dẹt cắm xong rồi ạ.
tip:
  title: Nghe 别 (bié) là dừng tay
  text: '别 (bié) đứng trước động từ nghĩa là “đừng”: 别拔 (bié bá) là “đừng rút”. Tiếng này rất ngắn, nghe sót là làm ngược hẳn ý người nói.'
  example: 4
fillBlank:
  - text: '[别] 插 这里。'
    meaning: Đừng cắm vào đây.
    distractors: [ 先, 再, 要 ]
  - text: '[端子] 松 了。'
    meaning: Đầu cốt bị lỏng rồi.
    distractors: [ 天线, 排线, 线束 ]
order:
  - text: 别 拔 排线。
    meaning: Đừng rút cáp dẹt.
    alternatives: [ 排线 别 拔 ]
    distractors: [ 插 ]
  - text: 插座 没 电。
    meaning: Ổ cắm không có điện.
    distractors: [ 天线 ]
