id: cnc-report-fault
title: Báo máy gặp sự cố
icon: alert-outline
words:
  - hanzi: 报警
    pinyin: bào jǐng
    meaning: máy báo lỗi
    kind: verb
    example: 1
    note: Ngoài xưởng, từ này là gọi công an. Nói về máy thì là máy hiện ALARM.
    synonyms: [警报]
  - hanzi: 停机
    pinyin: tíng jī
    meaning: dừng máy
    kind: verb
    example:
      text: 有 问题 马上 停机。
      meaning: Có vấn đề là dừng máy ngay.
    synonyms: [暂停]
  - hanzi: 故障
    pinyin: gù zhàng
    meaning: sự cố, hỏng hóc
    kind: noun
    example:
      text: 这 台 机床 有 故障。
      meaning: Cái máy này có sự cố.
  - hanzi: 复位
    pinyin: fù wèi
    meaning: nhấn Reset, xóa lỗi
    kind: verb
    example: 5
    taiwan: { hanzi: 重置, pinyin: chóng zhì }
    falseFriend: Không phải “phục vị” (trở lại ngôi vua), mà là phím RESET.
    synonyms: [重启]
  - use: 重启
  - hanzi: 机修
    pinyin: jī xiū
    meaning: thợ sửa máy
    kind: noun
    example: 6
  - hanzi: 代码
    pinyin: dài mǎ
    meaning: mã (mã lỗi, mã lệnh)
    kind: noun
    example:
      text: 把 代码 写 下来。
      meaning: Ghi cái mã đó lại.
  - hanzi: 过载
    pinyin: guò zài
    meaning: quá tải
    kind: verb
    example: 4
dialogue:
  situation: machineFault
  scene: Máy số 3 đang chạy thì dừng và nháy đèn đỏ.
  lines:
    - role: Bạn
      text: 组长，三 号 机 报警 了。
      meaning: Tổ trưởng ơi, máy số 3 báo lỗi rồi.
    - role: Tổ trưởng
      text: 代码 是 多少？
      meaning: Mã lỗi là bao nhiêu?
    - role: Bạn
      text: 幺 零 幺 五。
      meaning: Một, không, một, năm ạ.
    - role: Tổ trưởng
      text: 幺 零 幺 五 是 主轴 过载。
      meaning: 1015 là trục chính quá tải.
    - role: Bạn
      text: 要 复位 还是 重启？
      meaning: Phải nhấn Reset hay khởi động lại ạ?
    - role: Tổ trưởng
      text: 先 别 动，我 叫 机修。
      meaning: Đừng động vào vội, anh gọi thợ sửa máy.
tip:
  title: 'Đọc mã lỗi: số 1 là 幺 (yāo)'
  text: Mã lỗi được đọc rời từng chữ số. Khi đó số 1 thường đọc là 幺 (yāo), vì trong tiếng ồn 一 (yī) rất dễ lẫn với số bảy, 七 (qī).
  example: 4
fillBlank:
  - text: 代码 是 四 [幺] 零。
    meaning: Mã lỗi là 410.
    distractors: [七, 二, 十]
  - text: 先 别 动，我 叫 [机修]。
    meaning: Đừng động vào vội, anh gọi thợ sửa máy.
    distractors: [组长, 班长, 经理]
order:
  - text: 三 号 机 报警 了。
    meaning: Máy số 3 báo lỗi rồi.
    distractors: [重启]
glossary:
  - { hanzi: 下来, pinyin: xià lai, meaning: 'lại (ghi lại, giữ lại)' }
