id: basics-overtime
title: Tối nay tăng ca
icon: clock-plus-outline
words:
  - hanzi: 加班
    pinyin: jiā bān
    meaning: tăng ca
    kind: verb
    example: 2
  - hanzi: 赶货
    pinyin: gǎn huò
    meaning: chạy hàng gấp
    kind: verb
    example:
      text: 这个 星期 要 赶货。
      meaning: Tuần này phải chạy hàng gấp.
  - hanzi: 今晚
    pinyin: jīn wǎn
    meaning: tối nay
    kind: noun
    example:
      text: 今晚 不 加班。
      meaning: Tối nay không tăng ca.
  - hanzi: 周末
    pinyin: zhōu mò
    meaning: cuối tuần
    kind: noun
    example:
      text: 周末 你 能 来 吗？
      meaning: Cuối tuần em đến được không?
  - hanzi: 愿意
    pinyin: yuàn yì
    meaning: đồng ý, sẵn lòng (làm)
    kind: verb
    example:
      text: 谁 愿意 上 夜班？
      meaning: Ai sẵn lòng làm ca đêm?
    synonyms: [批准]
  - hanzi: 安排
    pinyin: ān pái
    meaning: sắp xếp, bố trí
    kind: verb
    example: 5
    falseFriend: Âm Hán-Việt là “an bài”, nhưng đây chỉ là xếp người, xếp việc, không dính gì đến số phận.
  - hanzi: 报名
    pinyin: bào míng
    meaning: đăng ký
    kind: verb
    example:
      text: 想 加班 的 来 报名。
      meaning: Ai muốn tăng ca thì đến đăng ký.
    falseFriend: Âm Hán-Việt là “báo danh”, nhưng nghĩa là ghi tên tham gia, không phải điểm danh.
  - hanzi: 累
    pinyin: lèi
    meaning: mệt
    kind: adjective
    example:
      text: 累 了 就 休息 一下。
      meaning: Mệt thì nghỉ một chút.
    synonyms: [不舒服]
dialogue:
  situation: other
  scene: Đơn hàng gấp, chuyền trưởng đi hỏi từng người.
  lines:
    - role: Chuyền trưởng
      text: 今晚 赶货，你 愿意 加班 吗？
      meaning: Tối nay chạy hàng gấp, em có đồng ý tăng ca không?
    - role: Bạn
      text: 加班 几 个 小时？
      meaning: Tăng ca mấy tiếng ạ?
    - role: Chuyền trưởng
      text: 两 个 半 小时，到 八 点。
      meaning: Hai tiếng rưỡi, đến tám giờ.
    - role: Bạn
      text: 我 报名。但是 周末 我 想 休息。
      meaning: Em đăng ký. Nhưng cuối tuần em muốn nghỉ ạ.
    - role: Chuyền trưởng
      text: 行，周末 我 安排 别人。
      meaning: Được, cuối tuần tôi bố trí người khác.
tip:
  title: 点 (diǎn) còn là dấu phẩy
  text: Giờ công hay được tính bằng số lẻ, và dấu phẩy cũng đọc là 点 (diǎn). 一点五个小时 (yī diǎn wǔ gè xiǎoshí) là 1,5 tiếng, không phải một giờ năm phút. Có đơn vị như 小时 (xiǎoshí) theo sau thì đó là số thập phân.
  example:
    text: 加班 一(digit) 点(decimal) 五 个 小时。
    meaning: Tăng ca 1,5 tiếng.
fillBlank:
  - text: 加班 一(digit) [点(decimal)] 五 个 小时。
    meaning: Tăng ca 1,5 tiếng.
    distractors: [半, 百, 号]
  - text: '[今晚] 不 加班。'
    meaning: Tối nay không tăng ca.
    distractors: [周末, 明天, 上午]
order:
  - text: 你 愿意 加班 吗？
    meaning: Em có đồng ý tăng ca không?
    alternatives: [加班 你 愿意 吗]
    distractors: [安排]
  - text: 我 太 累 了。
    meaning: Em mệt quá rồi.
    distractors: [赶货]
glossary:
  - { hanzi: 上, pinyin: shàng, meaning: 'làm (ca)' }
  - { hanzi: 的, pinyin: de, meaning: 'người mà… (sau cụm động từ)' }
