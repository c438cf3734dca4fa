id: cnc-surface-treatment
title: Xi mạ và chống gỉ
icon: spray
words:
  - hanzi: 表面处理
    pinyin: biǎo miàn chǔ lǐ
    meaning: xử lý bề mặt
    kind: noun
    example:
      text: 这 批 不 做 表面处理。
      meaning: Lô này không xử lý bề mặt.
  - hanzi: 电镀
    pinyin: diàn dù
    meaning: xi mạ
    kind: verb
    example: 2
  - hanzi: 阳极氧化
    pinyin: yáng jí yǎng huà
    meaning: anod hóa (nhôm)
    kind: verb
    example:
      text: 铝 的 要 阳极氧化。
      meaning: Hàng nhôm phải anod hóa.
    taiwan: { hanzi: 陽極處理, pinyin: yáng jí chǔ lǐ }
    note: Thường nói tắt là 阳极 (yáng jí) hoặc 氧化 (yǎng huà).
  - hanzi: 喷砂
    pinyin: pēn shā
    meaning: phun cát
    kind: verb
    example:
      text: 螺纹 不 能 喷砂。
      meaning: Ren thì không được phun cát.
  - hanzi: 除油
    pinyin: chú yóu
    meaning: tẩy dầu
    kind: verb
    example: 5
    hanViet: trừ du
  - hanzi: 生锈
    pinyin: shēng xiù
    meaning: bị gỉ
    kind: verb
    example:
      text: 导轨 都 生锈 了。
      meaning: Băng máy bị gỉ cả rồi.
  - hanzi: 防锈油
    pinyin: fáng xiù yóu
    meaning: dầu chống gỉ
    kind: noun
    example:
      text: 两 面 都 涂 防锈油。
      meaning: Bôi dầu chống gỉ cả hai mặt.
    hanViet: phòng tú du
  - hanzi: 泡
    pinyin: pào
    meaning: ngâm
    kind: verb
    example:
      text: 泡 五 分钟 就 行。
      meaning: Ngâm năm phút là được.
    hanViet: bào
dialogue:
  situation: leave
  scene: Bạn xin nghỉ ngày mai, nhưng còn một lô hàng thép chờ đi mạ.
  lines:
    - role: Bạn
      text: 组长，明天 我 想 请假 看病。
      meaning: Tổ trưởng ơi, mai em muốn xin nghỉ đi khám bệnh.
    - role: Tổ trưởng
      text: 那 批 要 电镀 的 呢？
      meaning: Thế lô hàng cần xi mạ thì sao?
    - role: Bạn
      text: 已经 喷砂 了，周五 送。
      meaning: Đã phun cát rồi, thứ Sáu gửi đi ạ.
    - role: Tổ trưởng
      text: 先 泡 防锈油，不然 会 生锈。
      meaning: Ngâm dầu chống gỉ đã, không thì sẽ bị gỉ.
    - role: Bạn
      text: 好，电镀 前 再 除油。
      meaning: Vâng, trước khi mạ mới tẩy dầu.
    - role: Tổ trưởng
      text: 行，请假单 拿 来，我 签字。
      meaning: Được, mang đơn xin nghỉ đây anh ký.
tip:
  title: '不然 (bù rán): “không thì…”'
  text: Trước 不然 (bù rán) là việc bạn phải làm, sau nó là hậu quả nếu không làm. Nếu chỉ nghe kịp nửa sau, hãy hỏi lại, vì mệnh lệnh nằm ở nửa đầu.
  example: 4
fillBlank:
  - text: 先 泡 防锈油，[不然] 会 生锈。
    meaning: Ngâm dầu chống gỉ đã, không thì sẽ bị gỉ.
    distractors: [然后, 所以, 但是]
  - text: 螺纹 不 能 [喷砂]。
    meaning: Ren thì không được phun cát.
    distractors: [电镀, 除油, 抛光]
order:
  - text: 泡 五 分钟 就 行。
    meaning: Ngâm năm phút là được.
    distractors: [生锈]
