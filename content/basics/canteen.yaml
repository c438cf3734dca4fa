id: basics-canteen
title: Ăn cơm ở nhà ăn
icon: rice
words:
  - hanzi: 食堂
    pinyin: shí táng
    meaning: nhà ăn
    kind: noun
    example:
      text: 食堂 在 一(digit) 楼。
      meaning: Nhà ăn ở tầng 1.
    taiwan: { hanzi: 餐廳, pinyin: cān tīng }
  - hanzi: 吃饭
    pinyin: chī fàn
    meaning: ăn cơm
    kind: verb
    example:
      text: 十一 点 半 吃饭。
      meaning: Mười một rưỡi ăn cơm.
  - hanzi: 排队
    pinyin: pái duì
    meaning: xếp hàng chờ
    kind: verb
    example:
      text: 请 到 后面 排队。
      meaning: Mời ra phía sau xếp hàng.
  - hanzi: 饭卡
    pinyin: fàn kǎ
    meaning: thẻ ăn
    kind: noun
    example: 1
  - hanzi: 菜
    pinyin: cài
    meaning: món ăn; rau
    kind: noun
    example: 2
  - hanzi: 辣
    pinyin: là
    meaning: cay
    kind: adjective
    example: 2
  - hanzi: 米饭
    pinyin: mǐ fàn
    meaning: cơm trắng
    kind: noun
    example: 4
    taiwan: { hanzi: 白飯, pinyin: bái fàn }
  - hanzi: 餐盘
    pinyin: cān pán
    meaning: khay ăn
    kind: noun
    example:
      text: 餐盘 放 那边。
      meaning: Khay ăn để bên kia.
dialogue:
  situation: other
  scene: Bữa trưa đầu tiên, một đồng nghiệp dẫn bạn xuống nhà ăn.
  lines:
    - role: Đồng nghiệp
      text: 先 排队，再 刷 饭卡。
      meaning: Xếp hàng trước, rồi quẹt thẻ ăn.
    - role: Bạn
      text: 这个 菜 辣 吗？
      meaning: Món này có cay không ạ?
    - role: Đồng nghiệp
      text: 很 辣，旁边 那个 不 辣。
      meaning: Cay lắm, món bên cạnh thì không cay.
    - role: Bạn
      text: 米饭 可以 再 加 吗？
      meaning: Cơm trắng có được lấy thêm không ạ?
    - role: Đồng nghiệp
      text: 可以，拿 餐盘 去 那边 加。
      meaning: Được, cầm khay ăn sang bên kia mà lấy thêm.
tip:
  title: '先 (xiān)… 再 (zài)…: trước, sau'
  text: Một lệnh có hai bước thường có dạng 先 (xiān)… 再 (zài)…. Việc đứng sau 先 (xiān) phải làm trước, xong rồi mới đến việc đứng sau 再 (zài).
  example: 1
fillBlank:
  - text: '[先] 吃饭，再 休息。'
    meaning: Ăn cơm trước, rồi mới nghỉ.
    distractors: [别, 不, 很]
  - text: 这 是 我 的 [饭卡]。
    meaning: Đây là thẻ ăn của em.
    distractors: [米饭, 餐盘, 菜]
order:
  - text: 先 排队，再 刷 饭卡。
    meaning: Xếp hàng trước, rồi quẹt thẻ ăn.
  - text: 我们 去 食堂 吃饭。
    meaning: Chúng ta đến nhà ăn ăn cơm.
    distractors: [餐盘]
