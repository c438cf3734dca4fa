id: qc-color-defects
title: Lỗi màu và lỗi sơn
icon: palette-outline
words:
- hanzi: 颜色
  pinyin: yán sè
  meaning: màu sắc
  kind: noun
  example: 1
  falseFriend: Âm Hán-Việt là “nhan sắc”, nhưng nghĩa là màu, không nói về vẻ đẹp.
- hanzi: 色差
  pinyin: sè chā
  meaning: lệch màu
  kind: noun
  example: 4
  pinyinIntended: true
- hanzi: 深
  pinyin: shēn
  meaning: đậm; sâu
  kind: adjective
  example: 3
  note: Nói về màu là “đậm”, nói về vết xước hay lỗ là “sâu”.
- hanzi: 浅
  pinyin: qiǎn
  meaning: nhạt; nông
  kind: adjective
  example:
    text: 这个 比 那个 浅。
    meaning: Cái này nhạt hơn cái kia.
- hanzi: 掉漆
  pinyin: diào qī
  meaning: tróc sơn
  kind: verb
  example:
    text: 一(once) 擦 就 掉漆。
    meaning: Cứ lau là tróc sơn.
- hanzi: 黑点
  pinyin: hēi diǎn
  meaning: chấm đen
  kind: noun
  example:
    text: 表面 有 两 个 黑点。
    meaning: Bề mặt có hai chấm đen.
- hanzi: 气泡
  pinyin: qì pào
  meaning: bọt khí
  kind: noun
  example:
    text: 里面 不 能 有 气泡。
    meaning: Bên trong không được có bọt khí.
  hanViet: khí bào
- hanzi: 发黄
  pinyin: fā huáng
  meaning: ố vàng, ngả vàng
  kind: verb
  example: 3
dialogue:
  situation: defectReport
  scene: Lô nắp vừa sơn xong trông khác hàng mẫu.
  lines:
  - role: Bạn
    text: 师傅，这 批 颜色 不 对。
    meaning: Anh ơi, lô này màu không đúng.
  - role: Thợ cả
    text: 深 了 还是 浅 了？
    meaning: Bị đậm hay bị nhạt?
  - role: Bạn
    text: 比 样品 深，还 发黄。
    meaning: Đậm hơn hàng mẫu, lại còn ngả vàng.
  - role: Thợ cả
    text: 对，色差 太 大 了(emphasis)。
    meaning: Ừ, lệch màu nhiều quá.
  - role: Bạn
    text: 这 两百 个 怎么办？
    meaning: 200 cái này làm sao ạ?
  - role: Thợ cả
    text: 先 隔离，下午 返工。
    meaning: Cách ly đã, chiều sửa lại.
tip:
  title: So sánh với 比 (bǐ)
  text: 'Tiếng Việt nói “đậm hơn mẫu”, tiếng Trung nói ngược lại: 比样品深 (bǐ yàng pǐn shēn), tức “so với mẫu thì đậm”. Đậm hay nhạt nằm ở cuối câu, nên hãy nghe đến hết.'
  example:
    text: 这个 比 那个 浅。
    meaning: Cái này nhạt hơn cái kia.
fillBlank:
- text: 这个 [比] 那个 浅。
  meaning: Cái này nhạt hơn cái kia.
  distractors: [把, 和, 给]
- text: 里面 不 能 有 [气泡]。
  meaning: Bên trong không được có bọt khí.
  distractors: [黑点, 色差, 颜色]
order:
- text: 样品 比 这个 深。
  meaning: Hàng mẫu đậm hơn cái này.
  distractors: [发黄]
