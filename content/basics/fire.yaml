id: basics-fire
title: Cháy và thoát hiểm
icon: fire-extinguisher
words:
  - hanzi: 着火
    pinyin: zháo huǒ
    meaning: cháy, bốc cháy
    kind: verb
    example:
      text: 仓库 着火 了！
      meaning: Kho cháy rồi!
    note: Thấy cháy, hãy hô to, nhấn chuông báo cháy và thoát ra ngoài. Số cứu hỏa ở Việt Nam là 114, ở Trung Quốc và Đài Loan là 119.
  - hanzi: 警报
    pinyin: jǐng bào
    meaning: còi báo động
    kind: noun
    example: 1
    falseFriend: Âm Hán-Việt là “cảnh báo”, nhưng từ này chỉ tín hiệu báo động, không phải lời nhắc nhở.
  - hanzi: 安全出口
    pinyin: ān quán chū kǒu
    meaning: cửa thoát hiểm
    kind: noun
    example:
      text: 安全出口 不 能 锁。
      meaning: Cửa thoát hiểm không được khóa.
    taiwan: { hanzi: 緊急出口, pinyin: jǐn jí chū kǒu }
    falseFriend: 出口 (chūkǒu) có âm Hán-Việt là “xuất khẩu”, nhưng trên biển chỉ dẫn thì nghĩa là lối ra.
  - hanzi: 集合
    pinyin: jí hé
    meaning: tập trung, tập hợp
    kind: verb
    example: 3
  - hanzi: 演习
    pinyin: yǎn xí
    meaning: diễn tập
    kind: noun
    example:
      text: 下午 有 消防 演习。
      meaning: Chiều nay có diễn tập chữa cháy.
  - hanzi: 灭火器
    pinyin: miè huǒ qì
    meaning: bình chữa cháy
    kind: noun
    example:
      text: 快 拿 灭火器！
      meaning: Mau lấy bình chữa cháy!
    note: Chỉ tự dập khi lửa còn nhỏ, bạn đã được hướng dẫn và sau lưng có lối thoát.
  - hanzi: 抽烟
    pinyin: chōu yān
    meaning: hút thuốc
    kind: verb
    example:
      text: 车间 里 禁止 抽烟。
      meaning: Trong xưởng cấm hút thuốc.
  - hanzi: 通道
    pinyin: tōng dào
    meaning: lối đi
    kind: noun
    example:
      text: 通道 上 别 放 货。
      meaning: Đừng để hàng trên lối đi.
dialogue:
  situation: directions
  scene: Còi báo cháy vang lên giữa ca.
  lines:
    - role: Bạn
      text: 警报 响 了！着火 了 吗？
      meaning: Còi báo động kêu rồi! Có cháy ạ?
    - role: Tổ trưởng
      text: 快 走 安全出口，别 坐 电梯！
      meaning: Mau ra cửa thoát hiểm, đừng đi thang máy!
    - role: Bạn
      text: 到 哪里 集合？
      meaning: Tập trung ở đâu ạ?
    - role: Tổ trưởng
      text: 食堂 前面。别 拿 东西，跟 我 走！
      meaning: Phía trước nhà ăn. Đừng lấy đồ, đi theo tôi!
    - role: Bạn
      text: 我们 十二 个 人 都 出来 了。
      meaning: Mười hai người tổ mình ra hết rồi ạ.
    - role: Tổ trưởng
      text: 很 好，这 次 是 演习。
      meaning: Tốt lắm, lần này là diễn tập.
tip:
  title: '快 (kuài) đầu câu: làm ngay!'
  text: '快 (kuài) đứng trước động từ là một lệnh khẩn, giống “mau”: 快走 (kuài zǒu) là đi mau, 快出来 (kuài chūlái) là ra mau. Nghe tiếng này cùng còi báo động, hãy bỏ việc đang làm và thoát ra ngay.'
  example:
    text: 着火 了，快 出来！
    meaning: Cháy rồi, ra mau!
fillBlank:
  - text: 着火 了，[快] 出来！
    meaning: Cháy rồi, ra mau!
    distractors: [别, 不, 再]
  - text: 车间 里 禁止 [抽烟]。
    meaning: Trong xưởng cấm hút thuốc.
    distractors: [集合, 吃饭, 演习]
order:
  - text: 快 拿 灭火器！
    meaning: Mau lấy bình chữa cháy!
    distractors: [警报]
  - text: 安全出口 在 左边。
    meaning: Cửa thoát hiểm ở bên trái.
    distractors: [右边]
glossary:
  - { hanzi: 走, pinyin: zǒu, meaning: 'đi; đi theo lối nào' }
  - { hanzi: 快, pinyin: kuài, meaning: 'mau, nhanh lên' }
  - { hanzi: 坐, pinyin: zuò, meaning: 'đi (xe, thang máy)' }
