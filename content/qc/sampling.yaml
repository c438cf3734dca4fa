id: qc-sampling
title: Rút mẫu kiểm
icon: select-search
words:
- hanzi: 抽检
  pinyin: chōu jiǎn
  meaning: kiểm xác suất
  kind: verb
  example:
    text: 每 批 都 要 抽检。
    meaning: Lô nào cũng phải kiểm xác suất.
- hanzi: 全检
  pinyin: quán jiǎn
  meaning: kiểm toàn bộ
  kind: verb
  example:
    text: 这 批 要 全检。
    meaning: Lô này phải kiểm toàn bộ.
- hanzi: 抽
  pinyin: chōu
  meaning: rút (mẫu)
  kind: verb
  example: 3
  synonyms: [挑, 抽检]
- hanzi: 随机
  pinyin: suí jī
  meaning: ngẫu nhiên
  kind: other
  example: 3
  falseFriend: 'Âm Hán-Việt là “tùy cơ”, nhưng không phải tùy cơ ứng biến: là lấy bất kỳ, không được chọn.'
- hanzi: 批量
  pinyin: pī liàng
  meaning: cỡ lô, số lượng của lô
  kind: noun
  example: 1
  note: 'Đứng trước từ khác thì có nghĩa “hàng loạt”: 批量不良 (pī liàng bù liáng) là lỗi hàng loạt.'
- hanzi: 加严
  pinyin: jiā yán
  meaning: siết chặt (mức kiểm)
  kind: verb
  example:
    text: 下 批 加严 检验。
    meaning: Lô sau siết chặt mức kiểm.
- hanzi: 允收
  pinyin: yǔn shōu
  meaning: cho nhận lô
  kind: verb
  example:
    text: 没有 不良 就 允收。
    meaning: Không có lỗi thì cho nhận lô.
  note: Trong bảng lấy mẫu AQL, cột Ac là số lỗi tối đa để lô còn được nhận.
  synonyms: [接受, 放行]
  hanViet: doãn thu
- hanzi: 拒收
  pinyin: jù shōu
  meaning: từ chối nhận
  kind: verb
  example: 5
  note: Trong bảng lấy mẫu AQL, số lỗi chạm tới cột Re thì lô bị từ chối.
  synonyms: [批退, 退货]
dialogue:
  situation: other
  scene: Một chị QC lâu năm chỉ bạn cách rút mẫu cho lô mới về.
  lines:
  - role: QC
    text: 批量 是 多少？
    meaning: Cỡ lô là bao nhiêu?
  - role: Bạn
    text: 一千 个，十 箱。要 全检 吗？
    meaning: 1.000 cái, 10 thùng. Có phải kiểm toàn bộ không chị?
  - role: QC
    text: 不用，每 箱 随机 抽 八 个。
    meaning: Không cần, mỗi thùng rút ngẫu nhiên 8 cái.
  - role: Bạn
    text: 抽检 发现 不良 呢？
    meaning: Kiểm xác suất mà thấy lỗi thì sao ạ?
  - role: QC
    text: 两 个 以内 允收，三 个 就 拒收。
    meaning: Lỗi 2 cái trở xuống thì nhận lô, 3 cái là từ chối.
  - role: Bạn
    text: 好，我 去 抽 八十 个。
    meaning: Vâng, em đi rút 80 cái.
tip:
  title: '每 (měi): mỗi… bao nhiêu'
  text: 'Lệnh lấy mẫu thường có hai phần: sau 每 (měi) là đơn vị, cuối câu là số lượng. 每箱抽八个 (měi xiāng chōu bā gè) là mỗi thùng rút 8 cái, không phải cả lô rút 8 cái.'
  example: 3
fillBlank:
- text: '[每] 批 都 要 抽检。'
  meaning: Lô nào cũng phải kiểm xác suất.
  distractors: [这, 那, 两]
- text: 这 批 要 [全检]。
  meaning: Lô này phải kiểm toàn bộ.
  distractors: [抽检, 拒收, 允收]
order:
- text: 没有 不良 就 允收。
  meaning: Không có lỗi thì cho nhận lô.
  distractors: [拒收]
