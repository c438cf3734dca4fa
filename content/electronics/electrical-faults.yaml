id: electronics-electrical-faults
title: Chập điện, pin phồng
icon: battery-alert-variant-outline
words:
  - hanzi: 短路
    pinyin: duǎn lù
    meaning: chập mạch
    kind: verb
    example: 4
    falseFriend: “Đoản lộ” không phải đường tắt mà là đoản mạch, chập điện.
  - hanzi: 开路
    pinyin: kāi lù
    meaning: hở mạch, đứt mạch
    kind: verb
    example:
      text: 这 条 排线 开路 了。
      meaning: Sợi cáp dẹt này đứt mạch rồi.
    falseFriend: Trong ngành điện, “khai lộ” không phải mở đường mà là mạch bị đứt, điện không qua được.
  - hanzi: 漏电
    pinyin: lòu diàn
    meaning: rò điện
    kind: verb
    example:
      text: 烙铁 漏电，先 断电。
      meaning: Mỏ hàn rò điện, ngắt điện đã.
    falseFriend: “Lậu” ở đây là rò rỉ, không phải dùng điện lậu.
  - hanzi: 接触不良
    pinyin: jiē chù bù liáng
    meaning: tiếp xúc kém, chập chờn
    kind: phrase
    example:
      text: 这个 插座 接触不良。
      meaning: Ổ cắm này tiếp xúc kém.
    falseFriend: “Bất lương” ở đây chỉ là không tốt, bị lỗi, không nói về đạo đức.
  - hanzi: 发烫
    pinyin: fā tàng
    meaning: nóng ran
    hanViet: phát nãng
    synonyms: [ 烫 ]
    kind: verb
    example: 1
  - hanzi: 鼓包
    pinyin: gǔ bāo
    meaning: phồng lên
    kind: verb
    example:
      text: 鼓包 的 电池 千万 别 压。
      meaning: Pin phồng thì tuyệt đối đừng ấn.
    taiwan: { hanzi: 膨脹, pinyin: péng zhàng }
  - hanzi: 冒烟
    pinyin: mào yān
    meaning: bốc khói
    kind: verb
    example: 2
  - hanzi: 烧
    pinyin: shāo
    meaning: cháy
    kind: verb
    example:
      text: 芯片 烧 了。
      meaning: Chip cháy rồi.
dialogue:
  situation: defectReport
  scene: Một máy trên giá chạy thử bị đội nắp lưng lên.
  lines:
    - role: Bạn
      text: 六 号 的 电池 发烫，鼓包 了！
      meaning: Pin máy số 6 nóng ran, phồng lên rồi!
    - role: Tổ trưởng
      text: 退后，千万 别 碰！冒烟 了 吗？
      meaning: Lùi lại, tuyệt đối đừng chạm vào! Có bốc khói không?
    - role: Bạn
      text: 没 冒烟，会 烧 起来 吗？
      meaning: Chưa bốc khói, có cháy lên không ạ?
    - role: Tổ trưởng
      text: 可能 短路 了，很 危险。
      meaning: Có thể chập mạch rồi, nguy hiểm lắm.
    - role: Bạn
      text: 我 要 做 什么？
      meaning: Em phải làm gì ạ?
    - role: Tổ trưởng
      text: 叫 大家 走开，我 去 断电。
      meaning: Bảo mọi người tránh ra, anh đi ngắt điện.
tip:
  title: '千万 (qiān wàn): tuyệt đối'
  text: 千万 (qiān wàn) vốn là “mười triệu”, nhưng trong lời dặn thì không phải con số. 千万别 (qiān wàn bié) là “tuyệt đối đừng”, dùng cho việc nguy hiểm hoặc hậu quả nặng.
  example: 2
fillBlank:
  - text: 鼓包 的 电池 [千万] 别 压。
    meaning: Pin phồng thì tuyệt đối đừng ấn.
    distractors: [ 一千, 可能, 一共 ]
  - text: 烙铁 [漏电]，先 断电。
    meaning: Mỏ hàn rò điện, ngắt điện đã.
    distractors: [ 冒烟, 发烫, 开路 ]
order:
  - text: 这 条 排线 开路 了。
    meaning: Sợi cáp dẹt này đứt mạch rồi.
    distractors: [ 短路 ]
glossary:
  - { hanzi: 叫, pinyin: jiào, meaning: 'bảo (ai làm gì)' }
