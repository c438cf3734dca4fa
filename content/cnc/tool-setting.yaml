id: cnc-tool-setting
title: Set dao và bù dao
icon: crosshairs-gps
words:
  - hanzi: 对刀
    pinyin: duì dāo
    meaning: set dao, so dao
    kind: verb
    example: 1
  - hanzi: 刀补
    pinyin: dāo bǔ
    meaning: giá trị bù dao (offset)
    kind: noun
    example: 3
    taiwan: { hanzi: 刀具補正, pinyin: dāo jù bǔ zhèng }
  - hanzi: 坐标
    pinyin: zuò biāo
    meaning: tọa độ
    kind: noun
    example:
      text: 坐标 别 乱 改。
      meaning: Đừng sửa tọa độ lung tung.
    traditional: 座標
  - hanzi: 分中
    pinyin: fēn zhōng
    meaning: chia tâm, lấy tâm phôi
    kind: verb
    example:
      text: 先 给 工件 分中。
      meaning: Lấy tâm phôi trước đã.
    note: Đọc giống hệt 分钟 (fēn zhōng), nghĩa là phút. Có con số đứng trước thì mới là phút.
  - hanzi: 寻边器
    pinyin: xún biān qì
    meaning: đầu dò cạnh
    kind: noun
    example:
      text: 用 寻边器 碰 两边。
      meaning: Dùng đầu dò cạnh chạm hai bên.
    note: Ở xưởng cũng gọi là 分中棒 (fēn zhōng bàng).
  - hanzi: 原点
    pinyin: yuán diǎn
    meaning: điểm gốc
    kind: noun
    example:
      text: 原点 在 工件 中间。
      meaning: Điểm gốc nằm ở giữa phôi.
  - hanzi: 输入
    pinyin: shū rù
    meaning: nhập (số liệu)
    kind: verb
    example: 4
    falseFriend: Hán-Việt là “thâu nhập”, nhưng đây là gõ số vào máy, không phải “thu nhập”.
  - hanzi: 负
    pinyin: fù
    meaning: âm (dấu trừ)
    kind: other
    example: 5
dialogue:
  situation: other
  scene: Bạn vừa thay dao số 4, kỹ thuật tới kiểm tra trước khi cho chạy tiếp.
  lines:
    - role: Kỹ thuật
      text: 换 了 四 号 刀，对刀 了 吗？
      meaning: Thay dao số 4 rồi, đã set dao chưa?
    - role: Bạn
      text: 对(set) 好 了。还 要 分中 吗？
      meaning: Set xong rồi ạ. Có cần lấy tâm nữa không?
    - role: Kỹ thuật
      text: 不用，坐标 不 动，改 刀补。
      meaning: Không cần, tọa độ để nguyên, sửa bù dao.
    - role: Bạn
      text: 刀补 输入 多少？
      meaning: Bù dao nhập bao nhiêu ạ?
    - role: Kỹ thuật
      text: 输入 负 零 点(decimal) 零 二。
      meaning: Nhập âm không phẩy không hai.
    - role: Bạn
      text: 负 零 点(decimal) 零 二，好 了。
      meaning: Âm không phẩy không hai, xong rồi ạ.
tip:
  title: 'Số thập phân: 点 (diǎn) là “phẩy”'
  text: 'Sau 点 (diǎn), các chữ số được đọc rời: 0,25 là 零点二五 (líng diǎn èr wǔ). Sót một tiếng 零 (líng) là 0,02 thành 0,2, sai gấp mười lần. Vì thế hãy đọc lại con số cho người kia nghe trước khi nhập.'
  example: 5
fillBlank:
  - text: 输入 负 零 [点(decimal)] 零 二。
    meaning: Nhập âm không phẩy không hai.
    distractors: [号, 半, 十]
  - text: 用 [寻边器] 碰 两边。
    meaning: Dùng đầu dò cạnh chạm hai bên.
    distractors: [指示灯, 铣刀, 钻头]
order:
  - text: 原点 在 工件 中间。
    meaning: Điểm gốc nằm ở giữa phôi.
    distractors: [刀补]
