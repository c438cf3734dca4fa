id: cnc-start-up
title: Mở máy đầu ca
icon: power
words:
  - hanzi: 开机
    pinyin: kāi jī
    meaning: bật máy
    kind: verb
    example: 1
    synonyms: [启动]
  - hanzi: 关机
    pinyin: guān jī
    meaning: tắt máy
    kind: verb
    example:
      text: 下班 前 要 关机。
      meaning: Trước khi tan ca phải tắt máy.
    synonyms: [停机]
  - hanzi: 回零
    pinyin: huí líng
    meaning: cho máy về gốc
    kind: verb
    example: 4
    taiwan: { hanzi: 原點復歸, pinyin: yuán diǎn fù guī }
    note: Thợ Việt hay nói “về home”. Cũng gọi là 回原点 (huí yuán diǎn).
  - hanzi: 热机
    pinyin: rè jī
    meaning: chạy làm nóng máy
    kind: verb
    example:
      text: 早上 要 先 热机。
      meaning: Buổi sáng phải chạy làm nóng máy trước.
    taiwan: { hanzi: 暖機, pinyin: nuǎn jī }
    synonyms: [空转]
  - hanzi: 气压
    pinyin: qì yā
    meaning: áp suất khí nén
    kind: noun
    example: 2
    falseFriend: Không phải “khí áp” của thời tiết, mà là áp suất hơi cấp vào máy.
  - hanzi: 总闸
    pinyin: zǒng zhá
    meaning: cầu dao tổng
    kind: noun
    example:
      text: 总闸 在 机床 后面。
      meaning: Cầu dao tổng ở phía sau máy.
    taiwan: { hanzi: 總開關, pinyin: zǒng kāi guān }
    hanViet: tổng áp
  - hanzi: 空转
    pinyin: kōng zhuàn
    meaning: quay không tải
    kind: verb
    example: 6
    hanViet: không chuyển
  - hanzi: 气阀
    pinyin: qì fá
    meaning: van khí
    kind: noun
    example:
      text: 把 气阀 打开。
      meaning: Mở van khí ra.
dialogue:
  situation: other
  scene: Sáng thứ Hai, máy đã nghỉ cả ngày Chủ nhật.
  lines:
    - role: Bạn
      text: 师傅，可以 开机 吗？
      meaning: Anh ơi, bật máy được chưa ạ?
    - role: Thợ cả
      text: 气压 够 不(question) 够？
      meaning: Áp suất khí có đủ không?
    - role: Bạn
      text: 够，气阀 开 了。
      meaning: Đủ ạ, van khí mở rồi.
    - role: Thợ cả
      text: 开机 先 回零，再 热机。
      meaning: Bật máy thì cho về gốc trước, rồi chạy làm nóng.
    - role: Bạn
      text: 要 多久？
      meaning: Cần bao lâu ạ?
    - role: Thợ cả
      text: 主轴 空转 十 分钟。
      meaning: Cho trục chính quay không tải mười phút.
tip:
  title: Hỏi kiểu “đủ không đủ”
  text: 'Một từ lặp lại hai lần, ở giữa có 不 (bu) đọc nhẹ, là câu hỏi “có… không?”, như 够不够 (gòu bu gòu). Trả lời bằng chính từ đó: 够 (gòu) là đủ, 不够 (bú gòu) là không đủ.'
  example: 2
fillBlank:
  - text: 气压 够 [不(question)] 够？
    meaning: Áp suất khí có đủ không?
    distractors: [吗, 别, 了]
  - text: 下班 前 要 [关机]。
    meaning: Trước khi tan ca phải tắt máy.
    distractors: [开机, 热机, 回零]
order:
  - text: 总闸 在 机床 后面。
    meaning: Cầu dao tổng ở phía sau máy.
    distractors: [气阀]
