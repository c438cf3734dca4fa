id: qc-defect-rates
title: Tỷ lệ lỗi
icon: percent-outline
words:
- hanzi: 不良率
  pinyin: bù liáng lǜ
  meaning: tỷ lệ lỗi
  kind: noun
  example: 1
  hanViet: bất lương suất
- hanzi: 良率
  pinyin: liáng lǜ
  meaning: tỷ lệ hàng tốt
  kind: noun
  example:
    text: 良率 百分之 九十 八。
    meaning: Tỷ lệ hàng tốt là 98%.
  hanViet: lương suất
- hanzi: 百分之
  pinyin: bǎi fēn zhī
  meaning: phần trăm
  kind: number
  example: 2
- hanzi: 目标
  pinyin: mù biāo
  meaning: mục tiêu
  kind: noun
  example: 3
- hanzi: 上升
  pinyin: shàng shēng
  meaning: tăng lên, đi lên
  kind: verb
  example:
    text: 不良率 又 上升 了。
    meaning: Tỷ lệ lỗi lại tăng lên rồi.
  synonyms: [增加]
- hanzi: 下降
  pinyin: xià jiàng
  meaning: giảm xuống
  kind: verb
  example:
    text: 良率 为什么 下降 了？
    meaning: Tại sao tỷ lệ hàng tốt giảm?
  synonyms: [降]
- hanzi: 达标
  pinyin: dá biāo
  meaning: đạt chỉ tiêu
  kind: verb
  example: 3
  synonyms: [合格]
- hanzi: 占
  pinyin: zhàn
  meaning: chiếm
  kind: verb
  example: 4
dialogue:
  situation: other
  scene: Cuối ca, quản lý hỏi số liệu của chuyền bạn.
  lines:
  - role: Quản lý
    text: 今天 不良率 多少？
    meaning: Hôm nay tỷ lệ lỗi bao nhiêu?
  - role: Bạn
    text: 上升 到 百分之 三 了。
    meaning: Tăng lên đến 3% rồi ạ.
  - role: Quản lý
    text: 目标 百分之 二，没 达标。
    meaning: Mục tiêu là 2%, chưa đạt chỉ tiêu.
  - role: Bạn
    text: 划伤 最 多，占 一半。
    meaning: Xước nhiều nhất, chiếm một nửa ạ.
  - role: Quản lý
    text: 那 就 先 解决 划伤。
    meaning: Vậy thì giải quyết lỗi xước trước.
tip:
  title: “Phần trăm” đứng trước con số
  text: 'Tiếng Việt nói “ba phần trăm”, tiếng Trung nói ngược lại: 百分之三 (bǎi fēn zhī sān). Nghe 百分之 (bǎi fēn zhī) thì đừng ghi 100; con số cần ghi nằm ngay sau đó.'
  example:
    text: 良率 百分之 九十 八。
    meaning: Tỷ lệ hàng tốt là 98%.
fillBlank:
- text: 良率 为什么 [下降] 了？
  meaning: Tại sao tỷ lệ hàng tốt giảm?
  distractors: [上升, 达标, 正常]
- text: 今天 [不良率] 多少？
  meaning: Hôm nay tỷ lệ lỗi bao nhiêu?
  distractors: [良率, 目标, 批量]
order:
- text: 色差 占 百分之 二十。
  meaning: Lệch màu chiếm 20%.
  distractors: [十二]
