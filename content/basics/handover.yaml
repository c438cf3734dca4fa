id: basics-handover
title: Giao ca cho rõ ràng
icon: swap-horizontal
words:
  - hanzi: 交接班
    pinyin: jiāo jiē bān
    meaning: bàn giao ca
    kind: verb
    example:
      text: 八 点 交接班。
      meaning: Tám giờ bàn giao ca.
    synonyms: [换班]
  - hanzi: 产品
    pinyin: chǎn pǐn
    meaning: sản phẩm
    kind: noun
    example:
      text: 明天 换 新 产品。
      meaning: Mai đổi sang sản phẩm mới.
  - hanzi: 做完
    pinyin: zuò wán
    meaning: làm xong
    kind: verb
    example: 2
  - hanzi: 问题
    pinyin: wèn tí
    meaning: vấn đề
    kind: noun
    example: 3
    note: 没问题 (méi wèntí) là “không vấn đề gì”, cũng dùng để nhận lời.
  - hanzi: 不良品
    pinyin: bù liáng pǐn
    meaning: hàng lỗi
    kind: noun
    example:
      text: 不良品 放 红 箱 里。
      meaning: Hàng lỗi để vào thùng đỏ.
    falseFriend: Âm Hán-Việt là “bất lương phẩm”, nhưng chỉ có nghĩa là hàng không đạt. Trong xưởng còn gọi là hàng NG.
  - hanzi: 数量
    pinyin: shù liàng
    meaning: số lượng
    kind: noun
    example:
      text: 数量 不 对，再 数 一 遍。
      meaning: Số lượng không đúng, đếm lại một lượt.
  - hanzi: 清楚
    pinyin: qīng chu
    meaning: rõ ràng
    kind: adjective
    example: 5
    synonyms: [明白]
  - hanzi: 打扫
    pinyin: dǎ sǎo
    meaning: quét dọn
    kind: verb
    example: 6
dialogue:
  situation: handover
  scene: Tám giờ tối, bạn bàn giao vị trí cho người ca đêm.
  lines:
    - role: Đồng nghiệp
      text: 交接班 了。这 批 产品 做完 了 吗？
      meaning: Bàn giao ca nào. Lô sản phẩm này làm xong chưa?
    - role: Bạn
      text: 没 做完，还 差 六十 个。
      meaning: Chưa xong ạ, còn thiếu 60 cái.
    - role: Đồng nghiệp
      text: 机器 有 没有 问题？
      meaning: Máy có vấn đề gì không?
    - role: Bạn
      text: 没 问题。这里 有 四 个 不良品。
      meaning: Không vấn đề gì ạ. Ở đây có bốn cái bị lỗi.
    - role: Đồng nghiệp
      text: 好，把 数量 写 清楚。
      meaning: Được, ghi số lượng cho rõ ràng nhé.
    - role: Bạn
      text: 写 好 了，我 打扫 完 就 走。
      meaning: Ghi xong rồi ạ, em quét dọn xong là về.
tip:
  title: Kết quả đứng ngay sau động từ
  text: 'Tiếng đi liền sau động từ cho biết phải làm đến mức nào: 做完 (zuò wán) là làm cho xong, 写清楚 (xiě qīngchu) là ghi cho rõ, 放好 (fàng hǎo) là để cho ngay ngắn. Chưa đạt kết quả đó thì thêm 没 (méi) ở trước: 没做完 (méi zuò wán).'
  example: 5
fillBlank:
  - text: 我 没 听 [清楚]。
    meaning: Em chưa nghe rõ.
    distractors: [完, 错, 问题]
  - text: '[不良品] 放 红 箱 里。'
    meaning: Hàng lỗi để vào thùng đỏ.
    distractors: [化学品, 数量, 手套]
order:
  - text: 把 数量 写 清楚。
    meaning: Ghi số lượng cho rõ ràng.
    distractors: [打扫]
  - text: 我 还 没 做完。
    meaning: Em vẫn chưa làm xong.
    distractors: [交接班]
