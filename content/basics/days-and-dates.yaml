id: basics-days-and-dates
title: Thứ, ngày, tháng
icon: calendar-month-outline
words:
  - hanzi: 今天
    pinyin: jīn tiān
    meaning: hôm nay
    kind: noun
    example:
      text: 今天 星期 几？
      meaning: Hôm nay thứ mấy?
  - hanzi: 明天
    pinyin: míng tiān
    meaning: ngày mai
    kind: noun
    example: 1
  - hanzi: 昨天
    pinyin: zuó tiān
    meaning: hôm qua
    kind: noun
    example:
      text: 昨天 做 了 多少？
      meaning: Hôm qua làm được bao nhiêu?
  - hanzi: 上午
    pinyin: shàng wǔ
    meaning: buổi sáng
    kind: noun
    example: 4
    synonyms: [早]
  - hanzi: 下午
    pinyin: xià wǔ
    meaning: buổi chiều
    kind: noun
    example:
      text: 下午 一(digit) 点 上班。
      meaning: Một giờ chiều vào ca.
  - hanzi: 星期
    pinyin: xīng qī
    meaning: tuần; thứ (trong tuần)
    kind: noun
    example: 3
    taiwan: { hanzi: 星期, pinyin: xīng qí }
    note: Nhiều người thay từ này bằng 周 (zhōu) hoặc 礼拜 (lǐbài). 周三 (zhōu sān) và 礼拜三 (lǐbài sān) đều là thứ Tư.
  - hanzi: 月
    pinyin: yuè
    meaning: tháng
    kind: noun
    example:
      text: 这个 月 产量 很 高。
      meaning: Tháng này sản lượng rất cao.
  - hanzi: 号
    pinyin: hào
    meaning: ngày (mùng…); số hiệu
    kind: measure
    example:
      text: 今天 五 月 八 号。
      meaning: Hôm nay là mùng 8 tháng 5.
    note: Tháng nói trước, ngày nói sau, ngược với tiếng Việt.
dialogue:
  situation: leave
  scene: Bạn cần nghỉ nửa buổi để đi làm giấy tờ.
  lines:
    - role: Bạn
      text: 明天 下午，我 想 请假。
      meaning: Chiều mai em muốn xin nghỉ ạ.
    - role: Tổ trưởng
      text: 明天 几 号？
      meaning: Mai là ngày mấy?
    - role: Bạn
      text: 五 月 九 号，星期 三。
      meaning: Mùng 9 tháng 5, thứ Tư ạ.
    - role: Tổ trưởng
      text: 你 上午 来 吗？
      meaning: Buổi sáng em có đến không?
    - role: Bạn
      text: 来，我 十二 点 走。
      meaning: Có ạ, mười hai giờ em về.
    - role: Tổ trưởng
      text: 好，可以。
      meaning: Ừ, được.
tip:
  title: Nghe thứ mấy, hãy cộng thêm một
  text: 'Người Trung Quốc đếm thứ Hai là ngày thứ nhất: 星期一 (xīngqī yī). Vì vậy 星期三 (xīngqī sān) là thứ Tư, còn 星期六 (xīngqī liù) là thứ Bảy. Riêng Chủ nhật là 星期天 (xīngqī tiān).'
  example:
    text: 星期 六 要 上班。
    meaning: Thứ Bảy phải đi làm.
fillBlank:
  - text: 明天 星期 [五]。
    meaning: Mai là thứ Sáu.
    distractors: [六, 四, 三]
  - text: '[昨天] 做 了 多少？'
    meaning: Hôm qua làm được bao nhiêu?
    distractors: [今天, 明天, 下午]
order:
  - text: 今天 五 月 八 号。
    meaning: Hôm nay là mùng 8 tháng 5.
  - text: 你 上午 来 吗？
    meaning: Buổi sáng em có đến không?
    alternatives: [上午 你 来 吗]
    distractors: [下午]
