id: qc-patrol-inspection
title: Đi kiểm trên chuyền
icon: walk
words:
- hanzi: 巡检
  pinyin: xún jiǎn
  meaning: đi kiểm dọc chuyền
  kind: verb
  example:
    text: 十 点 了，去 巡检。
    meaning: 10 giờ rồi, đi kiểm dọc chuyền đi.
  note: Người làm việc này thường được gọi là IPQC.
- hanzi: 自检
  pinyin: zì jiǎn
  meaning: tự kiểm
  kind: verb
  example:
    text: 做 完 要 自检。
    meaning: Làm xong phải tự kiểm.
  taiwan: {hanzi: 自主檢查, pinyin: zì zhǔ jiǎn chá}
- hanzi: 发现
  pinyin: fā xiàn
  meaning: phát hiện
  kind: verb
  example: 2
- hanzi: 异常
  pinyin: yì cháng
  meaning: bất thường
  kind: adjective
  example: 2
  falseFriend: Không mang nghĩa “dị thường, kỳ quái”. Mọi việc lệch khỏi chuẩn trong xưởng đều gọi bằng từ này.
- hanzi: 正常
  pinyin: zhèng cháng
  meaning: bình thường
  kind: adjective
  example: 1
- hanzi: 工位
  pinyin: gōng wèi
  meaning: vị trí làm việc, trạm
  kind: noun
  example:
    text: 哪个 工位？
    meaning: Trạm nào?
  taiwan: {hanzi: 工站, pinyin: gōng zhàn}
- hanzi: 漏检
  pinyin: lòu jiǎn
  meaning: kiểm sót
  kind: verb
  example: 4
- hanzi: 仔细
  pinyin: zǐ xì
  meaning: kỹ, tỉ mỉ
  kind: adjective
  example: 5
  falseFriend: Âm Hán-Việt là “tử tế”, nhưng nghĩa là làm kỹ, không phải tốt bụng.
dialogue:
  situation: defectReport
  scene: Bạn vừa đi kiểm một vòng chuyền thì gặp tổ trưởng.
  lines:
  - role: Tổ trưởng
    text: 巡检 都 正常 吗？
    meaning: Đi kiểm chuyền thấy bình thường cả chứ?
  - role: Bạn
    text: 五 号 工位 发现 异常。
    meaning: Em phát hiện bất thường ở trạm số 5.
  - role: Tổ trưởng
    text: 怎么 了？
    meaning: Sao thế?
  - role: Bạn
    text: 阿明 漏检 了 四 个。
    meaning: Bạn Minh kiểm sót 4 cái.
  - role: Tổ trưởng
    text: 我 去 叫(tell) 他 看 仔细 点(bit)。
    meaning: Để chị đi nhắc bạn ấy nhìn cho kỹ.
tip:
  title: '了 (le): việc đã xảy ra'
  text: 'Nghe 了 (le) sau động từ thì thường là việc đã xảy ra, giống “rồi” của tiếng Việt. Tiếng này rất nhẹ và ngắn: 漏检了 (lòu jiǎn le) là “kiểm sót mất rồi”.'
  example: 4
fillBlank:
- text: 他 漏检 [了]。
  meaning: Bạn ấy kiểm sót rồi.
  distractors: [吗, 呢, 吧]
- text: 做 完 要 [自检]。
  meaning: Làm xong phải tự kiểm.
  distractors: [巡检, 漏检, 送检]
order:
- text: 我 去 巡检。
  meaning: Em đi kiểm dọc chuyền.
  alternatives: [我 巡检 去]
  distractors: [漏检]
