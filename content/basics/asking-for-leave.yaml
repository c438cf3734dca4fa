id: basics-asking-for-leave
title: Xin nghỉ việc riêng
icon: file-sign
words:
  - hanzi: 请假
    pinyin: qǐng jià
    meaning: xin nghỉ phép
    kind: verb
    example: 1
    synonyms: [事假]
    note: 'Số ngày nghỉ thường chen vào giữa: 请两天假 (qǐng liǎng tiān jià) là xin nghỉ hai ngày.'
  - hanzi: 有事
    pinyin: yǒu shì
    meaning: có việc bận
    kind: verb
    example:
      text: 我 今晚 有事。
      meaning: Tối nay em có việc bận.
  - hanzi: 事假
    pinyin: shì jià
    meaning: nghỉ việc riêng
    kind: noun
    example:
      text: 她 请 了 一 天 事假。
      meaning: Chị ấy xin nghỉ việc riêng một ngày.
    synonyms: [请假]
    note: Ngày nghỉ loại này thường không có lương.
  - hanzi: 请假单
    pinyin: qǐng jià dān
    meaning: đơn xin nghỉ
    kind: noun
    example: 4
    note: Cũng gọi là 请假条 (qǐngjiàtiáo).
  - hanzi: 签字
    pinyin: qiān zì
    meaning: ký tên
    kind: verb
    example: 5
    taiwan: { hanzi: 簽名, pinyin: qiān míng }
  - hanzi: 批准
    pinyin: pī zhǔn
    meaning: duyệt, chấp thuận
    kind: verb
    example: 6
  - hanzi: 提前
    pinyin: tí qián
    meaning: (báo, làm) trước, sớm hơn
    kind: verb
    example:
      text: 请假 要 提前 三 天。
      meaning: Xin nghỉ phải báo trước ba ngày.
  - hanzi: 回家
    pinyin: huí jiā
    meaning: về nhà
    kind: verb
    example:
      text: 我 下班 就 回家。
      meaning: Tan ca là em về nhà.
    synonyms: [回来]
dialogue:
  situation: leave
  scene: Nhà có đám cưới, bạn xin nghỉ hai ngày.
  lines:
    - role: Bạn
      text: 组长，我 想 请假。
      meaning: Tổ trưởng ơi, em muốn xin nghỉ phép.
    - role: Tổ trưởng
      text: 什么 时候？请 几 天？
      meaning: Khi nào? Xin mấy ngày?
    - role: Bạn
      text: 八 号、九 号，我 有事 要 回家。
      meaning: Mùng 8 và mùng 9, em có việc phải về nhà ạ.
    - role: Tổ trưởng
      text: 算 事假，填 一 张 请假单。
      meaning: Tính là nghỉ việc riêng, điền một tờ đơn xin nghỉ đi.
    - role: Bạn
      text: 填 好 了，请 您 签字。
      meaning: Em điền xong rồi, nhờ tổ trưởng ký tên ạ.
    - role: Tổ trưởng
      text: 好，还 要 等 主管 批准。
      meaning: Được, còn phải đợi chủ quản duyệt nữa.
tip:
  title: Sau con số là một lượng từ
  text: 'Giống “tờ, chiếc, đôi” của tiếng Việt, mỗi loại đồ vật đi với một lượng từ: 张 (zhāng) cho giấy tờ, 台 (tái) cho máy, 双 (shuāng) cho giày và găng. Khi nghe, cứ bắt lấy con số ở trước và đồ vật ở sau là đủ hiểu.'
  example: 4
fillBlank:
  - text: 给 我 一 [张] 请假单。
    meaning: Cho em một tờ đơn xin nghỉ.
    distractors: [台, 双, 栋]
  - text: 主管 [批准] 了。
    meaning: Chủ quản duyệt rồi.
    distractors: [回家, 请假, 有事]
order:
  - text: 我 想 请假。
    meaning: Em muốn xin nghỉ phép.
    distractors: [签字]
  - text: 请 在 这里 签字。
    meaning: Xin ký tên vào đây.
    distractors: [提前]
