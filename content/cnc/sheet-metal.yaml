id: cnc-sheet-metal
title: Cắt, dập, chấn, hàn
icon: hammer-wrench
words:
  - hanzi: 钣金
    pinyin: bǎn jīn
    meaning: gia công kim loại tấm
    kind: noun
    example:
      text: 你 今天 去 钣金 车间。
      meaning: Hôm nay em sang xưởng kim loại tấm.
  - hanzi: 冲床
    pinyin: chòng chuáng
    meaning: máy dập
    kind: noun
    example: 1
    traditional: 沖床
    note: Ở xưởng cũng rất hay nghe đọc là chōng chuáng.
    taiwan: { hanzi: 沖床, pinyin: chōng chuáng }
  - hanzi: 模具
    pinyin: mú jù
    meaning: khuôn
    kind: noun
    example:
      text: 手 不 能 伸 进 模具。
      meaning: Không được thò tay vào khuôn.
    taiwan: { hanzi: 模具, pinyin: mó jù }
  - hanzi: 折弯
    pinyin: zhé wān
    meaning: chấn, uốn góc
    kind: verb
    example: 6
  - hanzi: 激光切割
    pinyin: jī guāng qiē gē
    meaning: cắt laser
    kind: verb
    example: 5
    taiwan: { hanzi: 雷射切割, pinyin: léi shè qiē gē }
    hanViet: kích quang thiết cát
  - hanzi: 钢板
    pinyin: gāng bǎn
    meaning: thép tấm, tôn
    kind: noun
    example:
      text: 搬 钢板 必须 戴 手套。
      meaning: Khiêng thép tấm bắt buộc phải đeo găng tay.
  - hanzi: 电焊
    pinyin: diàn hàn
    meaning: hàn điện
    kind: noun
    example:
      text: 电焊 必须 戴 面罩。
      meaning: Hàn điện bắt buộc phải đeo mặt nạ.
    synonyms: [焊]
  - hanzi: 光栅
    pinyin: guāng shān
    meaning: rèm cảm biến an toàn
    kind: noun
    example: 2
    note: 'Hàng tia sáng trước khuôn: có vật che là máy phải dừng. Chỉ thử bằng que, không thử bằng tay. Cũng gọi là 光幕 (guāng mù).'
    hanViet: quang sách
    taiwan: { hanzi: 光柵, pinyin: guāng zhà }
dialogue:
  situation: machineFault
  scene: Đầu ca, bạn đưa que thử qua rèm cảm biến mà máy dập không dừng.
  lines:
    - role: Bạn
      text: 四 号 冲床 的 光栅 坏 了。
      meaning: Rèm cảm biến của máy dập số 4 hỏng rồi ạ.
    - role: Quản lý
      text: 光栅 坏 了，必须 停机。
      meaning: Rèm cảm biến hỏng là bắt buộc dừng máy.
    - role: Bạn
      text: 停 了。模具 里 还 有 钢板。
      meaning: Em dừng rồi. Trong khuôn vẫn còn tấm thép.
    - role: Quản lý
      text: 不 能 伸手，等 机修 来。
      meaning: Không được thò tay vào, đợi thợ sửa máy tới.
    - role: Bạn
      text: 那 我 去 做 激光切割？
      meaning: Vậy em sang cắt laser nhé?
    - role: Quản lý
      text: 不用，去 帮 老王 折弯。
      meaning: Không cần, sang giúp anh Vương chấn tôn.
tip:
  title: Lệnh bắt buộc và lệnh cấm
  text: 必须 (bì xū) là “bắt buộc phải”, còn 不能 (bù néng) trong lời dặn là “không được phép”. Hai từ này báo hiệu một quy định, thường là về an toàn, nên dù hàng đang gấp cũng phải theo.
  example: 2
fillBlank:
  - text: 光栅 坏 了，[必须] 停机。
    meaning: Rèm cảm biến hỏng là bắt buộc dừng máy.
    distractors: [不用, 可以, 不要]
  - text: 不用，去 帮 老王 [折弯]。
    meaning: Không cần, sang giúp anh Vương chấn tôn.
    distractors: [电焊, 钻孔, 攻牙]
order:
  - text: 手 不 能 伸 进 模具。
    meaning: Không được thò tay vào khuôn.
    alternatives: [不 能 伸 手 进 模具]
