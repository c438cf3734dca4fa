id: cnc-workholding
title: Gá và kẹp phôi
icon: arrow-collapse-horizontal
words:
  - hanzi: 夹具
    pinyin: jiā jù
    meaning: đồ gá
    kind: noun
    example:
      text: 夹具 上 有 铁屑。
      meaning: Trên đồ gá có phoi.
    synonyms: [治具]
    taiwan: { hanzi: 夾具, pinyin: jiá jù }
  - hanzi: 卡盘
    pinyin: kǎ pán
    meaning: mâm cặp
    kind: noun
    example:
      text: 扳手 别 留 在 卡盘 上。
      meaning: Đừng để quên tay vặn trên mâm cặp.
    taiwan: { hanzi: 夾頭, pinyin: jiá tóu }
    note: Từ điển ghi qiǎ pán, nhưng ở xưởng phần lớn đọc kǎ pán.
    pinyinIntended: true
  - hanzi: 虎钳
    pinyin: hǔ qián
    meaning: ê tô
    kind: noun
    example: 3
    note: Còn gọi là 台钳 (tái qián) hoặc 平口钳 (píng kǒu qián).
  - hanzi: 压板
    pinyin: yā bǎn
    meaning: thanh kẹp, đòn kẹp
    kind: noun
    example:
      text: 再 加 一 块 压板。
      meaning: Thêm một thanh kẹp nữa.
  - hanzi: 垫块
    pinyin: diàn kuài
    meaning: miếng kê
    kind: noun
    example:
      text: 垫块 要 一样 高。
      meaning: Các miếng kê phải cao bằng nhau.
  - hanzi: 装夹
    pinyin: zhuāng jiā
    meaning: gá phôi
    kind: verb
    example: 1
    pinyinIntended: true
  - hanzi: 夹紧
    pinyin: jiā jǐn
    meaning: kẹp chặt
    kind: verb
    example: 5
    synonyms: [夹]
    taiwan: { hanzi: 夾緊, pinyin: jiá jǐn }
  - hanzi: 松开
    pinyin: sōng kāi
    meaning: nới ra, nhả ra
    kind: verb
    example: 3
    hanViet: tùng khai
dialogue:
  situation: other
  scene: Trước khi chạy, thợ cả lắc thử và thấy phôi còn xê dịch.
  lines:
    - role: Thợ cả
      text: 谁 装夹 的(emphasis)？没 夹紧。
      meaning: Ai gá phôi đây? Chưa kẹp chặt.
    - role: Bạn
      text: 是 我。垫块 太 高 了 吗？
      meaning: Em ạ. Miếng kê cao quá phải không anh?
    - role: Thợ cả
      text: 对，松开 虎钳，换 低 的。
      meaning: Đúng, nới ê tô ra, thay miếng thấp.
    - role: Bạn
      text: 换 好 了，你 看 一下。
      meaning: Em thay xong rồi, anh xem giúp ạ.
    - role: Thợ cả
      text: 这 次 夹紧 了，关 门 启动 吧。
      meaning: Lần này kẹp chặt rồi, đóng cửa cho chạy đi.
tip:
  title: Tiếng thứ hai là kết quả
  text: 'Nhiều câu lệnh ghép việc làm với kết quả phải đạt: 夹 (jiā) là kẹp, 紧 (jǐn) là chặt. Vì vậy 没夹紧 (méi jiā jǐn) không phải “chưa kẹp”, mà là kẹp rồi nhưng chưa chặt.'
  example: 1
fillBlank:
  - text: 工件 没 [夹紧]。
    meaning: Phôi chưa kẹp chặt.
    distractors: [松开, 停稳, 加工]
  - text: '[夹具] 上 有 铁屑。'
    meaning: Trên đồ gá có phoi.
    distractors: [刀具, 导轨, 面板]
order:
  - text: 垫块 要 一样 高。
    meaning: Các miếng kê phải cao bằng nhau.
    distractors: [压板]
