id: basics-shifts
title: Ca ngày, ca đêm
icon: theme-light-dark
words:
  - hanzi: 白班
    pinyin: bái bān
    meaning: ca ngày
    kind: noun
    example: 1
    taiwan: { hanzi: 日班, pinyin: rì bān }
  - hanzi: 夜班
    pinyin: yè bān
    meaning: ca đêm
    kind: noun
    example: 2
  - hanzi: 倒班
    pinyin: dǎo bān
    meaning: đảo ca (theo lịch)
    kind: verb
    example: 2
    taiwan: { hanzi: 輪班, pinyin: lún bān }
    synonyms: [换班]
  - hanzi: 排班表
    pinyin: pái bān biǎo
    meaning: bảng phân ca
    kind: noun
    example:
      text: 排班表 出来 了 吗？
      meaning: Có bảng phân ca chưa?
  - hanzi: 打卡
    pinyin: dǎ kǎ
    meaning: chấm công
    kind: verb
    example:
      text: 下班 别 忘了 打卡。
      meaning: Tan ca đừng quên chấm công.
  - hanzi: 准时
    pinyin: zhǔn shí
    meaning: đúng giờ
    kind: adjective
    example: 6
  - hanzi: 早会
    pinyin: zǎo huì
    meaning: họp đầu ca sáng
    kind: noun
    example:
      text: 七 点 五十 开 早会。
      meaning: Bảy giờ năm mươi họp đầu ca sáng.
  - hanzi: 换班
    pinyin: huàn bān
    meaning: đổi ca (với người khác)
    kind: verb
    example: 3
    synonyms: [倒班, 交接班]
    note: Từ này cũng chỉ lúc ca sau vào thay ca trước.
dialogue:
  situation: other
  scene: Bảng phân ca tuần sau vừa được dán lên.
  lines:
    - role: Bạn
      text: 下 个 星期 我 上 白班 吗？
      meaning: Tuần sau em làm ca ngày ạ?
    - role: Tổ trưởng
      text: 要 倒班 了，你 上 夜班。
      meaning: Sắp đảo ca rồi, em làm ca đêm.
    - role: Bạn
      text: 我 可以 跟 阿明 换班 吗？
      meaning: Em đổi ca với Minh được không ạ?
    - role: Tổ trưởng
      text: 你 看 排班表，他 也 是 夜班。
      meaning: Em xem bảng phân ca đi, cậu ấy cũng ca đêm.
    - role: Bạn
      text: 那 不 换 了(anymore)。几 点 打卡？
      meaning: Vậy em không đổi nữa. Mấy giờ chấm công ạ?
    - role: Tổ trưởng
      text: 晚上 八 点，要 准时。
      meaning: Tám giờ tối, phải đúng giờ đấy.
tip:
  title: Tuần “trên” là tuần trước
  text: Khi nói về tuần và tháng, 上 (shàng) là “trước”, 下 (xià) là “sau”. 上个星期 (shàng gè xīngqī) là tuần trước, 下个月 (xià gè yuè) là tháng sau.
  example:
    text: 下 个 月 倒班。
    meaning: Tháng sau đảo ca.
fillBlank:
  - text: '[下] 个 月 倒班。'
    meaning: Tháng sau đảo ca.
    distractors: [上, 每, 半]
  - text: 下班 别 忘了 [打卡]。
    meaning: Tan ca đừng quên chấm công.
    distractors: [换班, 吃饭, 排队]
order:
  - text: 我 今天 上 夜班。
    meaning: Hôm nay em làm ca đêm.
    alternatives: [今天 我 上 夜班]
    distractors: [白班]
  - text: 排班表 出来 了 吗？
    meaning: Có bảng phân ca chưa?
    distractors: [早会]
glossary:
  - { hanzi: 上, pinyin: shàng, meaning: 'làm (ca); trước (tuần, tháng)' }
  - { hanzi: 开, pinyin: kāi, meaning: 'họp, mở (cuộc họp)' }
  - { hanzi: 要, pinyin: yào, meaning: 'sắp; phải' }
