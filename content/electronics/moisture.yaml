id: electronics-moisture
title: Chống ẩm cho linh kiện
icon: water-percent
words:
  - hanzi: 温度
    pinyin: wēn dù
    meaning: nhiệt độ
    kind: noun
    example:
      text: 车间 温度 二十 五 度。
      meaning: Nhiệt độ trong xưởng là 25 độ.
    synonyms: [ 炉温 ]
  - hanzi: 湿度
    pinyin: shī dù
    meaning: độ ẩm
    kind: noun
    example: 2
    traditional: 濕度
    falseFriend: “Thấp” ở đây là ẩm, như trong “ẩm thấp”, không phải mức độ thấp.
  - use: 受潮
  - hanzi: 烘烤
    pinyin: hōng kǎo
    meaning: sấy
    kind: verb
    example: 4
    synonyms: [ 加热 ]
  - hanzi: 烤箱
    pinyin: kǎo xiāng
    meaning: lò sấy
    kind: noun
    example:
      text: 烤箱 很 烫，戴 隔热 手套。
      meaning: Lò sấy nóng lắm, đeo găng cách nhiệt vào.
    hanViet: khảo tương
  - hanzi: 防潮柜
    pinyin: fáng cháo guì
    meaning: tủ chống ẩm
    kind: noun
    example: 6
    hanViet: phòng triều quỹ
  - hanzi: 干燥剂
    pinyin: gān zào jì
    meaning: gói hút ẩm
    kind: noun
    example:
      text: 每 袋 放 一 包 干燥剂。
      meaning: Mỗi túi cho một gói hút ẩm.
  - hanzi: 开封
    pinyin: kāi fēng
    meaning: mở bao, bóc niêm phong
    kind: verb
    example: 1
dialogue:
  situation: directions
  scene: Bạn thấy một khay chip bị bỏ quên bên ngoài từ ca trước.
  lines:
    - role: Bạn
      text: 这 盘 芯片 昨天 就 开封 了。
      meaning: Khay chip này mở bao từ hôm qua rồi ạ.
    - role: Kỹ thuật
      text: 湿度 百分之 七十，受潮 了。
      meaning: Độ ẩm 70%, bị ẩm rồi.
    - role: Bạn
      text: 还 能 用 吗？
      meaning: Còn dùng được không ạ?
    - role: Kỹ thuật
      text: 要 先 烘烤 八 个 小时。
      meaning: Phải sấy tám tiếng đã.
    - role: Bạn
      text: 烤箱 在 哪里？
      meaning: Lò sấy ở đâu ạ?
    - role: Kỹ thuật
      text: 出门 左 拐，防潮柜 旁边。
      meaning: Ra cửa rẽ trái, cạnh tủ chống ẩm.
tip:
  title: “Phần trăm” đứng trước số
  text: 'Ta nói “bảy mươi phần trăm”, tiếng Trung nói ngược lại: 百分之七十 (bǎi fēn zhī qī shí). Chữ 百 (bǎi) ở đầu không phải số 100; con số cần nhớ nằm ở cuối.'
  example: 2
fillBlank:
  - text: 现在 湿度 [百分之] 五十。
    meaning: Bây giờ độ ẩm là 50%.
    distractors: [ 一百, 第, 分钟 ]
  - text: 每 袋 放 一 包 [干燥剂]。
    meaning: Mỗi túi cho một gói hút ẩm.
    distractors: [ 手指套, 棉签, 无尘布 ]
order:
  - text: 烤箱 在 防潮柜 旁边。
    meaning: Lò sấy ở cạnh tủ chống ẩm.
    distractors: [ 后面 ]
