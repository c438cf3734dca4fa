id: electronics-solder-defects
title: Lỗi mối hàn
icon: alert-circle-outline
words:
  - hanzi: 虚焊
    pinyin: xū hàn
    meaning: hàn giả, hàn không ăn
    kind: noun
    example: 3
    falseFriend: '“Hư” ở đây là giả, không phải hư hỏng nói chung: mối hàn trông như dính mà thật ra không ăn.'
    note: Cũng hay nghe 假焊 (jiǎ hàn). Còn 空焊 (kōng hàn) là chân và pad hoàn toàn không có thiếc nối.
    synonyms: [ 冷焊 ]
  - hanzi: 连锡
    pinyin: lián xī
    meaning: dính thiếc, cầu thiếc
    kind: noun
    example: 1
    taiwan: { hanzi: 連錫, pinyin: lián xí }
    synonyms: [ 短路 ]
    note: Thiếc nối liền hai chân cạnh nhau, gây chập mạch.
  - hanzi: 少锡
    pinyin: shǎo xī
    meaning: thiếu thiếc
    kind: noun
    example: 3
    taiwan: { hanzi: 少錫, pinyin: shǎo xí }
  - hanzi: 漏焊
    pinyin: lòu hàn
    meaning: sót mối chưa hàn
    kind: noun
    example:
      text: 这里 漏焊 了，补 一下。
      meaning: Chỗ này sót chưa hàn, hàn bù đi.
    synonyms: [ 虚焊 ]
  - hanzi: 锡珠
    pinyin: xī zhū
    meaning: bi thiếc, hạt thiếc
    kind: noun
    example:
      text: 芯片 旁边 有 锡珠。
      meaning: Cạnh con chip có bi thiếc.
    taiwan: { hanzi: 錫珠, pinyin: xí zhū }
  - hanzi: 拉尖
    pinyin: lā jiān
    meaning: gai thiếc
    kind: noun
    example: 5
  - hanzi: 冷焊
    pinyin: lěng hàn
    meaning: hàn nguội, thiếc chưa chảy hết
    kind: noun
    example:
      text: 炉温 低 了 容易 冷焊。
      meaning: Nhiệt độ lò thấp thì dễ bị hàn nguội.
    hanViet: lãnh hàn
  - hanzi: 饱满
    pinyin: bǎo mǎn
    meaning: đầy đặn
    kind: adjective
    example: 5
dialogue:
  situation: defectReport
  scene: QC mang khay bo bạn vừa hàn quay lại chuyền.
  lines:
    - role: QC
      text: 这 块 又 连锡 了。
      meaning: Tấm này lại dính thiếc rồi.
    - role: Bạn
      text: 还 有 别的 问题 吗？
      meaning: Còn vấn đề gì khác không ạ?
    - role: QC
      text: 两 块 少锡，一 块 虚焊。
      meaning: Hai tấm thiếu thiếc, một tấm hàn giả.
    - role: Bạn
      text: 这 四 块 我 再 焊 一 遍。
      meaning: Bốn tấm này em hàn lại một lượt.
    - role: QC
      text: 焊点 要 饱满，不 能 拉尖。
      meaning: Mối hàn phải đầy đặn, không được có gai thiếc.
    - role: Bạn
      text: 好，十 点 前 给 你。
      meaning: Vâng, trước 10 giờ em đưa anh.
tip:
  title: 'Hai chữ “lại”: 又 (yòu), 再 (zài)'
  text: '又 (yòu) nói việc đã lặp lại, thường là lời trách: 又连锡了 (yòu lián xī le) là “lại dính thiếc rồi”. 再 (zài) nói việc sắp làm thêm lần nữa: 再焊一遍 (zài hàn yí biàn) là “hàn lại một lượt”.'
  example: 1
fillBlank:
  - text: 怎么 [又] 漏焊 了？
    meaning: Sao lại sót mối hàn nữa rồi?
    distractors: [ 再, 先, 别 ]
  - text: 芯片 旁边 有 [锡珠]。
    meaning: Cạnh con chip có bi thiếc.
    distractors: [ 拉尖, 虚焊, 灰尘 ]
order:
  - text: 焊点 不 够 饱满。
    meaning: Mối hàn chưa được đầy đặn.
    distractors: [ 冷焊 ]
