id: qc-labels-and-quarantine
title: Dán tem, cách ly hàng
icon: tag-outline
words:
- hanzi: 标签
  pinyin: biāo qiān
  meaning: tem, nhãn
  kind: noun
  example: 1
- hanzi: 贴
  pinyin: tiē
  meaning: dán
  kind: verb
  example:
    text: 别 贴 错 了(emphasis)。
    meaning: Đừng dán nhầm đấy.
- hanzi: 隔离
  pinyin: gé lí
  meaning: cách ly
  kind: verb
  example: 2
- hanzi: 待检
  pinyin: dài jiǎn
  meaning: chờ kiểm
  kind: verb
  example:
    text: 还 有 六 箱 待检。
    meaning: Còn 6 thùng chờ kiểm.
- hanzi: 区
  pinyin: qū
  meaning: khu, khu vực
  kind: noun
  example: 2
- hanzi: 盖章
  pinyin: gài zhāng
  meaning: đóng dấu
  kind: verb
  example:
    text: 合格 了 再 盖章。
    meaning: Đạt rồi mới đóng dấu.
- hanzi: 分开
  pinyin: fēn kāi
  meaning: tách riêng
  kind: verb
  example: 5
  synonyms: [隔离]
- hanzi: 混料
  pinyin: hùn liào
  meaning: lẫn hàng, lẫn liệu
  kind: verb
  example: 5
dialogue:
  situation: directions
  scene: Bạn phải đưa một thùng hàng lỗi đi cách ly nhưng chưa biết chỗ.
  lines:
  - role: Tổ trưởng
    text: 这 箱 贴 红 标签，隔离。
    meaning: Thùng này dán tem đỏ, đem cách ly.
  - role: Bạn
    text: 隔离 区 在 哪里？
    meaning: Khu cách ly ở đâu ạ?
  - role: Tổ trưởng
    text: 往 前 走，在 待检 区 左边。
    meaning: Đi thẳng lên, ở bên trái khu chờ kiểm.
  - role: Bạn
    text: 看 到 了，我 马上 去。
    meaning: Em thấy rồi, em đi ngay.
  - role: Tổ trưởng
    text: 分开 放，别 混料。
    meaning: Để tách riêng ra, đừng để lẫn hàng.
tip:
  title: “Đừng” là 别 (bié)
  text: 'Nghe 别 (bié) trước một động từ nghĩa là không được làm việc đó: 别贴 (bié tiē) là “đừng dán”. Có người nói 不要 (bú yào), nghĩa cũng như vậy.'
  example: 5
fillBlank:
- text: 分开 放，[别] 混料。
  meaning: Để tách riêng ra, đừng để lẫn hàng.
  distractors: [先, 再, 要]
- text: 合格 了 再 [盖章]。
  meaning: Đạt rồi mới đóng dấu.
  distractors: [隔离, 报废, 送检]
order:
- text: 待检 区 在 哪里？
  meaning: Khu chờ kiểm ở đâu?
  distractors: [标签]
