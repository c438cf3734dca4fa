id: qc-containment
title: Chặn hàng lỗi
icon: hand-back-left-outline
words:
- hanzi: 库存
  pinyin: kù cún
  meaning: hàng tồn kho
  kind: noun
  example: 3
- hanzi: 半成品
  pinyin: bàn chéng pǐn
  meaning: bán thành phẩm
  kind: noun
  example: 4
- hanzi: 成品
  pinyin: chéng pǐn
  meaning: thành phẩm
  kind: noun
  example: 2
- hanzi: 排查
  pinyin: pái chá
  meaning: rà soát
  kind: verb
  example:
    text: 前 三 批 也 要 排查。
    meaning: Ba lô trước cũng phải rà soát.
  taiwan: {hanzi: 清查, pinyin: qīng chá}
- hanzi: 冻结
  pinyin: dòng jié
  meaning: khóa, phong tỏa (hàng)
  kind: verb
  example: 3
  note: Nghĩa gốc là đóng băng. Hàng bị khóa thì không ai được lĩnh hay xuất; nhiều xưởng nói “hold”.
  synonyms: [隔离]
- hanzi: 临时
  pinyin: lín shí
  meaning: tạm thời
  kind: adjective
  example:
    text: 临时 加 两 个 人 全检。
    meaning: Tạm thời thêm 2 người kiểm toàn bộ.
- hanzi: 流出
  pinyin: liú chū
  meaning: lọt ra ngoài
  kind: verb
  example: 1
- hanzi: 风险
  pinyin: fēng xiǎn
  meaning: rủi ro
  kind: noun
  example:
    text: 这 批 有 没有 风险？
    meaning: Lô này có rủi ro không?
dialogue:
  situation: other
  scene: Chuyền đã dừng, giám đốc muốn biết hàng lỗi đang nằm ở đâu.
  lines:
  - role: Giám đốc
    text: 不良品 有 没有 流出？
    meaning: Hàng lỗi có lọt ra ngoài không?
  - role: Bạn
    text: 没有，成品 都 在 仓库。
    meaning: Không ạ, thành phẩm đều ở trong kho.
  - role: Giám đốc
    text: 先 把 库存 冻结。
    meaning: Khóa hàng tồn kho lại đã.
  - role: Bạn
    text: 还 有 六百 个 半成品。
    meaning: Còn 600 cái bán thành phẩm nữa ạ.
  - role: Giám đốc
    text: 也 有 风险，一起 排查。
    meaning: Chỗ đó cũng có rủi ro, rà soát luôn.
  - role: Bạn
    text: 好，三 点 给 您 结果。
    meaning: Vâng, 3 giờ em gửi anh kết quả.
tip:
  title: 有没有 (yǒu méi yǒu) là câu hỏi
  text: 'Dạng khẳng định và phủ định đi liền nhau là một câu hỏi, không cần 吗 (ma): 有没有 (yǒu méi yǒu) là “có hay không”, 要不要 (yào bu yào) là “có cần không”. Trả lời bằng một trong hai nửa: 有 (yǒu) hoặc 没有 (méi yǒu).'
  example: 1
fillBlank:
- text: 这 批 有 [没有] 风险？
  meaning: Lô này có rủi ro không?
  distractors: [不用, 不要, 不行]
- text: '[成品] 放 哪里？'
  meaning: Thành phẩm để đâu?
  distractors: [半成品, 样品, 照片]
order:
- text: 先 把 库存 冻结。
  meaning: Khóa hàng tồn kho lại đã.
  alternatives: [把 库存 先 冻结]
  distractors: [流出]
