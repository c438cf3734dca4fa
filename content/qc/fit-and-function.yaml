id: qc-fit-and-function
title: Lỏng, chặt, kêu lạ
icon: puzzle-outline
words:
- hanzi: 尺寸
  pinyin: chǐ cùn
  meaning: kích thước
  kind: noun
  example: 4
  pinyinIntended: true
  hanViet: xích thốn
- hanzi: 偏
  pinyin: piān
  meaning: lệch, hơi quá
  kind: verb
  example: 4
- hanzi: 间隙
  pinyin: jiàn xì
  meaning: khe hở
  kind: noun
  example: 3
  synonyms: [缝隙]
- hanzi: 松
  pinyin: sōng
  meaning: lỏng
  kind: adjective
  example: 3
  synonyms: [松动, 松开]
- hanzi: 紧
  pinyin: jǐn
  meaning: chặt, chật
  kind: adjective
  example:
    text: 太 紧 了(emphasis)，装 不(potential) 上(result)。
    meaning: Chật quá, không lắp vào được.
- hanzi: 功能
  pinyin: gōng néng
  meaning: chức năng
  kind: noun
  example:
    text: 功能 都 正常。
    meaning: Chức năng đều bình thường.
- hanzi: 异响
  pinyin: yì xiǎng
  meaning: tiếng kêu lạ
  kind: noun
  example: 1
  taiwan: {hanzi: 異音, pinyin: yì yīn}
- hanzi: 异物
  pinyin: yì wù
  meaning: dị vật
  kind: noun
  example:
    text: 孔 里 有 异物。
    meaning: Trong lỗ có dị vật.
dialogue:
  situation: defectReport
  scene: Chạy thử một chiếc quạt, bạn nghe tiếng lạch cạch.
  lines:
  - role: Bạn
    text: 这 台 一(once) 开 就 有 异响。
    meaning: Chiếc này cứ bật lên là có tiếng kêu lạ.
  - role: Kỹ thuật
    text: 里面 有 异物 吗？
    meaning: Bên trong có dị vật không?
  - role: Bạn
    text: 没有，盖子 松，间隙 大。
    meaning: Không ạ, nắp bị lỏng, khe hở lớn.
  - role: Kỹ thuật
    text: 盖子 尺寸 偏 小。
    meaning: Kích thước nắp hơi nhỏ so với chuẩn.
  - role: Bạn
    text: 换 一 个 行 吗？
    meaning: Thay cái khác được không anh?
  - role: Kỹ thuật
    text: 行，换 好 再 测 功能。
    meaning: Được, thay xong thì thử lại chức năng.
tip:
  title: '偏 (piān): lệch về phía nào'
  text: '偏 (piān) đứng trước tính từ cho biết hàng lệch chuẩn về phía nào: 偏大 (piān dà) là hơi to, 偏小 (piān xiǎo) là hơi nhỏ, 偏紧 (piān jǐn) là hơi chặt. Hãy nghe tiếng đứng ngay sau nó.'
  example: 4
fillBlank:
- text: 间隙 [偏] 大。
  meaning: Khe hở hơi lớn so với chuẩn.
  distractors: [不, 最, 比]
- text: 太 [紧] 了(emphasis)，装 不(potential) 上(result)。
  meaning: Chật quá, không lắp vào được.
  distractors: [松, 深, 平]
order:
- text: 里面 有 异物 吗？
  meaning: Bên trong có dị vật không?
  distractors: [异响]
