id: electronics-placement-machine
title: Đứng máy gắn linh kiện
icon: robot-industrial-outline
words:
  - hanzi: 贴片机
    pinyin: tiē piàn jī
    meaning: máy gắn linh kiện
    kind: noun
    example:
      text: 贴片机 没 停，别 伸手。
      meaning: Máy gắn linh kiện chưa dừng, đừng thò tay vào.
    note: Một số xưởng Đài Loan còn gọi là 置件机 (zhì jiàn jī).
  - hanzi: 飞达
    pinyin: fēi dá
    meaning: bộ cấp liệu, feeder
    kind: noun
    example: 4
    falseFriend: Đây là phiên âm của từ tiếng Anh “feeder”, không liên quan đến nghĩa của “phi đạt”.
  - hanzi: 吸嘴
    pinyin: xī zuǐ
    meaning: đầu hút, nozzle
    kind: noun
    example: 4
  - hanzi: 抛料
    pinyin: pāo liào
    meaning: văng liệu, rơi liệu
    kind: verb
    example:
      text: 今天 抛料 很 多。
      meaning: Hôm nay văng liệu nhiều lắm.
    note: Máy hút lệch hoặc không nhận ra linh kiện nên thả bỏ, không gắn lên bo.
    synonyms: [ 掉 ]
  - hanzi: 上料
    pinyin: shàng liào
    meaning: nạp liệu lên máy
    kind: verb
    example:
      text: 上料 前 要 核对 料号。
      meaning: Trước khi nạp liệu phải đối chiếu mã liệu.
  - hanzi: 接料
    pinyin: jiē liào
    meaning: nối liệu
    kind: verb
    example: 6
    falseFriend: “Tiếp liệu” ở đây không phải cấp liệu nói chung, mà là nối cuộn mới vào đuôi cuộn sắp hết.
  - hanzi: 站位
    pinyin: zhàn wèi
    meaning: khe lắp feeder
    kind: noun
    example: 2
    synonyms: [ 工位 ]
    note: Ở chuyền lắp ráp, từ này còn chỉ vị trí làm việc.
  - hanzi: 料带
    pinyin: liào dài
    meaning: dải băng linh kiện
    kind: noun
    example: 5
    synonyms: [ 料盘 ]
dialogue:
  situation: machineFault
  scene: Máy gắn linh kiện số 2 liên tục nháy đèn vàng.
  lines:
    - role: Bạn
      text: 二 号 贴片机 一直 抛料。
      meaning: Máy gắn linh kiện số 2 văng liệu suốt ạ.
    - role: Kỹ thuật
      text: 哪个 站位？
      meaning: Khe nào?
    - role: Bạn
      text: 十五 号。是 飞达 坏 了 吗？
      meaning: Số 15 ạ. Có phải feeder hỏng không ạ?
    - role: Kỹ thuật
      text: 飞达 没 坏，吸嘴 堵 了。
      meaning: Feeder không hỏng, đầu hút bị tắc.
    - role: Bạn
      text: 料带 也 快 用 完 了。
      meaning: Dải băng linh kiện cũng sắp hết rồi ạ.
    - role: Kỹ thuật
      text: 我 停机 换 吸嘴，你 去 接料。
      meaning: Anh dừng máy thay đầu hút, em đi nối liệu.
tip:
  title: 快 (kuài) còn nghĩa là “sắp”
  text: 'Trong khung 快…了 (kuài… le), chữ 快 (kuài) không phải “nhanh” mà là “sắp”. 快用完了 (kuài yòng wán le) là “sắp hết rồi”: liệu vẫn còn, nhưng phải chuẩn bị cuộn mới ngay.'
  example:
    text: 电阻 快 用 完 了。
    meaning: Điện trở sắp hết rồi.
fillBlank:
  - text: 电阻 [快] 用 完 了。
    meaning: Điện trở sắp hết rồi.
    distractors: [ 已经, 又, 都 ]
  - text: 飞达 没 坏，[吸嘴] 堵 了。
    meaning: Feeder không hỏng, đầu hút bị tắc.
    distractors: [ 钢网, 料带, 站位 ]
order:
  - text: 哪个 站位 要 接料？
    meaning: Khe nào cần nối liệu?
    distractors: [ 抛料 ]
