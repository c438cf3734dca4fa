id: electronics-function-test
title: Test chức năng
icon: cellphone-check
words:
  - use: 功能
  - hanzi: 烧录
    pinyin: shāo lù
    meaning: nạp phần mềm
    kind: verb
    example: 4
    falseFriend: 'Có chữ “thiêu” nhưng không đốt gì cả: đây là ghi chương trình vào chip.'
  - hanzi: 充电
    pinyin: chōng diàn
    meaning: sạc
    kind: verb
    example:
      text: 没 电 了，先 充电。
      meaning: Hết pin rồi, sạc đã.
  - hanzi: 信号
    pinyin: xìn hào
    meaning: tín hiệu, sóng
    kind: noun
    example:
      text: 天线 松 了，没有 信号。
      meaning: Ăng-ten lỏng rồi, không có tín hiệu.
    taiwan: { hanzi: 訊號, pinyin: xùn hào }
  - hanzi: 死机
    pinyin: sǐ jī
    meaning: treo máy, đơ máy
    kind: verb
    example: 1
    taiwan: { hanzi: 當機, pinyin: dàng jī }
    falseFriend: “Tử cơ” không phải máy chết hẳn, mà là máy bị treo, bấm không ăn.
  - hanzi: 重启
    pinyin: chóng qǐ
    meaning: khởi động lại
    kind: verb
    example: 2
    taiwan: { hanzi: 重開機, pinyin: chóng kāi jī }
  - hanzi: 老化
    pinyin: lǎo huà
    meaning: chạy thử độ bền, burn-in
    kind: verb
    example: 6
    falseFriend: Hán-Việt là “lão hóa”, nhưng ở khâu test đây là cho máy chạy liên tục nhiều giờ để lộ lỗi sớm.
    synonyms: [ 测试 ]
    taiwan: { hanzi: 燒機, pinyin: shāo jī }
  - hanzi: 蓝牙
    pinyin: lán yá
    meaning: Bluetooth
    kind: noun
    example:
      text: 蓝牙 连 上(result) 了。
      meaning: Bluetooth kết nối được rồi.
dialogue:
  situation: defectReport
  scene: Một chiếc máy đứng hình giữa lúc bạn đang test.
  lines:
    - role: Bạn
      text: 这 台 一 开 蓝牙 就 死机。
      meaning: Máy này cứ bật Bluetooth là treo ạ.
    - role: Kỹ thuật
      text: 重启 试 一下。
      meaning: Khởi động lại thử xem.
    - role: Bạn
      text: 试 了 两 次，都 不行。
      meaning: Em thử hai lần đều không được.
    - role: Kỹ thuật
      text: 软件 是 旧 的，重新 烧录。
      meaning: Phần mềm là bản cũ, nạp lại đi.
    - role: Bạn
      text: 好 了，功能 都 正常。
      meaning: Xong rồi, các chức năng đều bình thường ạ.
    - role: Kỹ thuật
      text: 送 去 老化 四 个 小时。
      meaning: Đưa đi chạy thử độ bền bốn tiếng.
tip:
  title: '一…就 (yī… jiù): “cứ… là…”'
  text: 'Khi 一 (yī) đứng trước động từ và phía sau có 就 (jiù), nó không phải số một mà là “cứ… là…”. Đây là cách báo lỗi gọn nhất: nửa đầu là thao tác, nửa sau là lỗi xảy ra.'
  example:
    text: 一 充电 就 重启。
    meaning: Cứ sạc là máy khởi động lại.
fillBlank:
  - text: 一 充电 [就] 重启。
    meaning: Cứ sạc là máy khởi động lại.
    distractors: [ 别, 没, 把 ]
  - text: 天线 松 了，没有 [信号]。
    meaning: Ăng-ten lỏng rồi, không có tín hiệu.
    distractors: [ 声音, 电压, 功能 ]
order:
  - text: 一 开 蓝牙 就 死机。
    meaning: Cứ bật Bluetooth là treo máy.
    alternatives: [ 蓝牙 一 开 就 死机 ]
    distractors: [ 烧录 ]
glossary:
  - { hanzi: 一, pinyin: yī, meaning: 'cứ, hễ (cứ… là…)' }
