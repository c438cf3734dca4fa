id: electronics-assembly-steps
title: Các thao tác lắp ráp
icon: puzzle-outline
words:
  - hanzi: 组装
    pinyin: zǔ zhuāng
    meaning: lắp ráp
    kind: verb
    example:
      text: 今天 你 去 二 线 做 组装。
      meaning: Hôm nay em sang chuyền 2 làm lắp ráp.
    synonyms: [ 装 ]
  - hanzi: 装
    pinyin: zhuāng
    meaning: gắn vào, lắp vào
    kind: verb
    example:
      text: 喇叭 装 在 这里。
      meaning: Loa lắp vào đây.
    falseFriend: Hán-Việt là “trang”, nhưng ở đây không phải trang trí mà là lắp vào, cho vào.
  - hanzi: 对准
    pinyin: duì zhǔn
    meaning: căn cho khớp
    kind: verb
    example: 2
  - hanzi: 压
    pinyin: yā
    meaning: ấn, ép
    kind: verb
    example: 4
    synonyms: [ 扣 ]
  - hanzi: 扣
    pinyin: kòu
    meaning: cài, bấm cho sập khớp
    kind: verb
    example: 6
  - hanzi: 卡扣
    pinyin: kǎ kòu
    meaning: lẫy, ngàm
    kind: noun
    example: 2
    taiwan: { hanzi: 卡榫, pinyin: kǎ sǔn }
    note: Có từ điển ghi qiǎ kòu, nhưng trong xưởng thường nói kǎ kòu.
    pinyinIntended: true
  - hanzi: 用力
    pinyin: yòng lì
    meaning: dùng sức, mạnh tay
    kind: verb
    example:
      text: 插 排线 别 太 用力。
      meaning: Cắm cáp dẹt đừng mạnh tay quá.
  - hanzi: 翻
    pinyin: fān
    meaning: lật
    kind: verb
    example:
      text: 翻 过来 给 我 看。
      meaning: Lật lại cho anh xem.
dialogue:
  situation: other
  scene: Bạn loay hoay mãi với chiếc nắp lưng.
  lines:
    - role: Bạn
      text: 师傅，后盖 装 不(potential) 进去。
      meaning: Anh ơi, nắp lưng không lắp vào được.
    - role: Thợ cả
      text: 别 用力，先 对准 卡扣。
      meaning: Đừng mạnh tay, căn cho khớp lẫy đã.
    - role: Bạn
      text: 对准 了，然后 呢？
      meaning: Căn khớp rồi, sau đó thì sao ạ?
    - role: Thợ cả
      text: 四 个 角 轻轻 压 一下。
      meaning: Ấn nhẹ bốn góc một cái.
    - role: Bạn
      text: 我 听 到 声音 了。
      meaning: Em nghe thấy tiếng kêu rồi.
    - role: Thợ cả
      text: 这样 就 扣 好 了。
      meaning: Thế là cài xong rồi.
tip:
  title: '不 (bù) ở giữa: không làm được'
  text: '不 (bù) chen giữa động từ và kết quả nghĩa là đã thử mà không được: 装不进去 (zhuāng bu jìn qù) là “không lắp vào được”. Ở vị trí này nó được nói rất nhẹ và nhanh, nên dễ nghe sót.'
  example:
    text: 排线 插 不(potential) 进去。
    meaning: Cáp dẹt không cắm vào được.
fillBlank:
  - text: 排线 插 [不(potential)] 进去。
    meaning: Cáp dẹt không cắm vào được.
    distractors: [ 得, 了, 别 ]
  - text: '[翻] 过来 给 我 看。'
    meaning: Lật lại cho anh xem.
    distractors: [ 压, 拿, 装 ]
order:
  - text: 喇叭 装 在 这里。
    meaning: Loa lắp vào đây.
    alternatives: [ 在 这里 装 喇叭 ]
    distractors: [ 翻 ]
glossary:
  - { hanzi: 过来, pinyin: guò lai, meaning: 'lại, sang mặt kia (sau động từ)' }
