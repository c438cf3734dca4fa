id: electronics-hand-soldering
title: Hàn tay
icon: soldering-iron
words:
  - hanzi: 焊
    pinyin: hàn
    meaning: hàn
    kind: verb
    example: 1
  - hanzi: 烙铁
    pinyin: lào tie
    meaning: mỏ hàn
    kind: noun
    example:
      text: 烙铁 用 完 放 回 架子 上。
      meaning: Mỏ hàn dùng xong đặt lại lên giá.
    taiwan: { hanzi: 烙鐵, pinyin: lào tiě }
  - hanzi: 锡丝
    pinyin: xī sī
    meaning: dây thiếc hàn
    kind: noun
    example: 3
    taiwan: { hanzi: 錫絲, pinyin: xí sī }
    note: Còn gọi là 锡线 (xī xiàn).
    hanViet: tích ti
  - hanzi: 焊点
    pinyin: hàn diǎn
    meaning: mối hàn
    kind: noun
    example: 5
  - hanzi: 助焊剂
    pinyin: zhù hàn jì
    meaning: chất trợ hàn, flux
    kind: noun
    example:
      text: 加 一点 助焊剂。
      meaning: Thêm một chút chất trợ hàn.
  - hanzi: 海绵
    pinyin: hǎi mián
    meaning: bọt biển lau mỏ hàn
    kind: noun
    example:
      text: 海绵 干 了，加 点(bit) 水。
      meaning: Bọt biển khô rồi, thêm chút nước.
  - hanzi: 加热
    pinyin: jiā rè
    meaning: làm nóng, gia nhiệt
    kind: verb
    example: 3
  - hanzi: 抽风机
    pinyin: chōu fēng jī
    meaning: quạt hút khói
    kind: noun
    example: 1
dialogue:
  situation: other
  scene: Thợ cả kèm bạn hàn mối đầu tiên.
  lines:
    - role: Thợ cả
      text: 开 了 抽风机 再 焊。
      meaning: Bật quạt hút khói rồi hãy hàn.
    - role: Bạn
      text: 开 了，烙铁 也 热 了。
      meaning: Bật rồi ạ, mỏ hàn cũng nóng rồi.
    - role: Thợ cả
      text: 先 加热 焊盘，再 送 锡丝。
      meaning: Làm nóng pad trước, rồi mới đưa dây thiếc vào.
    - role: Bạn
      text: 焊 了 三 秒，你 看 行 吗？
      meaning: Em hàn ba giây, anh xem được chưa ạ?
    - role: Thợ cả
      text: 焊点 很 光滑，焊 得 不错。
      meaning: Mối hàn nhẵn lắm, hàn khá đấy.
tip:
  title: Sau 得 (de) là lời nhận xét
  text: 'Động từ đi với 得 (de) mở đầu một lời khen hoặc chê: 焊得不错 (hàn de bú cuò) là “hàn khá đấy”, 焊得太慢 (hàn de tài màn) là “hàn chậm quá”. Hãy chờ nghe phần sau 得 (de) để biết mình làm thế nào.'
  example: 5
fillBlank:
  - text: 你 焊 [得] 很 好。
    meaning: Em hàn rất tốt.
    distractors: [ 把, 别, 吗 ]
  - text: 加 一点 [助焊剂]。
    meaning: Thêm một chút chất trợ hàn.
    distractors: [ 锡丝, 酒精, 胶水 ]
order:
  - text: 开 了 抽风机 再 焊。
    meaning: Bật quạt hút khói rồi hãy hàn.
    alternatives: [ 抽风机 开 了 再 焊 ]
    distractors: [ 海绵 ]
