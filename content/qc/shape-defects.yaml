id: qc-shape-defects
title: Méo, nứt, mẻ
icon: image-broken-variant
words:
- hanzi: 变形
  pinyin: biàn xíng
  meaning: biến dạng, méo
  kind: verb
  example: 1
  falseFriend: Âm Hán-Việt là “biến hình”, nhưng trong xưởng chỉ có nghĩa là hàng bị cong, méo.
- hanzi: 开裂
  pinyin: kāi liè
  meaning: nứt
  kind: verb
  example: 4
- hanzi: 破损
  pinyin: pò sǔn
  meaning: rách vỡ, hư hại
  kind: verb
  example:
    text: 包装 破损 了。
    meaning: Bao bì bị rách rồi.
  synonyms: [破, 坏]
- hanzi: 缺口
  pinyin: quē kǒu
  meaning: vết mẻ, chỗ khuyết
  kind: noun
  example:
    text: 角 上 有 个 缺口。
    meaning: Ở góc có một vết mẻ.
  note: Cũng chỉ vết khuyết làm sẵn trên linh kiện để đánh dấu chiều lắp.
- hanzi: 毛边
  pinyin: máo biān
  meaning: ba via
  kind: noun
  example:
    text: 把 毛边 修 掉。
    meaning: Gọt ba via đi.
  note: Hay dùng cho hàng nhựa. Với kim loại, người đại lục thường nói 毛刺 (máo cì).
- hanzi: 凹
  pinyin: āo
  meaning: lõm
  kind: adjective
  example: 3
- hanzi: 凸
  pinyin: tū
  meaning: lồi
  kind: adjective
  example:
    text: 这边 凸 出来 了。
    meaning: Bên này lồi ra rồi.
  taiwan: {hanzi: 凸, pinyin: tú}
- hanzi: 平
  pinyin: píng
  meaning: phẳng
  kind: adjective
  example: 3
dialogue:
  situation: defectReport
  scene: Một thùng vỏ nhựa bị rơi, bạn mở ra kiểm rồi báo kỹ thuật.
  lines:
  - role: Bạn
    text: 这 箱 有 八 个 变形 了。
    meaning: Thùng này có 8 cái bị méo.
  - role: Kỹ thuật
    text: 哪里？给 我 看 一下。
    meaning: Chỗ nào? Đưa anh xem.
  - role: Bạn
    text: 中间 凹 了，不 平。
    meaning: Ở giữa bị lõm, không phẳng ạ.
  - role: Kỹ thuật
    text: 边上 也 开裂 了。
    meaning: Ở mép cũng nứt rồi.
  - role: Bạn
    text: 还 有 缺口，能 返工 吗？
    meaning: Còn bị mẻ nữa, sửa lại được không anh?
  - role: Kỹ thuật
    text: 不行，把 这 八 个 报废 掉。
    meaning: Không được, đem 8 cái này báo phế đi.
tip:
  title: '把 (bǎ): đồ vật trước, việc sau'
  text: Câu ra lệnh hay mở đầu bằng 把 (bǎ), giống “đem” của tiếng Việt. Ngay sau 把 (bǎ) là đồ vật, còn việc phải làm nằm ở cuối câu, nên hãy nghe đến hết.
  example:
    text: 把 毛边 修 掉。
    meaning: Gọt ba via đi.
fillBlank:
- text: '[把] 毛边 修 掉。'
  meaning: Gọt ba via đi.
  distractors: [别, 在, 从]
- text: 这边 [凸] 出来 了。
  meaning: Bên này lồi ra rồi.
  distractors: [凹, 平, 擦]
order:
- text: 把 样品 给 我。
  meaning: Đem hàng mẫu đưa cho tôi.
  distractors: [缺口]
