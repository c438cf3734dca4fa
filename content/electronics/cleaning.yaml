id: electronics-cleaning
title: Lau bụi, lau vân tay
icon: spray-bottle
words:
  - use: 擦
  - hanzi: 吹
    pinyin: chuī
    meaning: thổi, xịt khí
    kind: verb
    example: 3
  - hanzi: 灰尘
    pinyin: huī chén
    meaning: bụi
    kind: noun
    example: 1
  - hanzi: 指纹
    pinyin: zhǐ wén
    meaning: vân tay
    kind: noun
    example: 4
  - hanzi: 酒精
    pinyin: jiǔ jīng
    meaning: cồn
    kind: noun
    example:
      text: 酒精 用 完 要 盖 好。
      meaning: Cồn dùng xong phải đậy kín.
    note: Cồn rất dễ cháy, phải để xa mỏ hàn và nguồn nhiệt.
  - hanzi: 无尘布
    pinyin: wú chén bù
    meaning: khăn lau phòng sạch
    kind: noun
    example: 5
  - hanzi: 棉签
    pinyin: mián qiān
    meaning: tăm bông
    kind: noun
    example:
      text: 用 棉签 擦 摄像头。
      meaning: Dùng tăm bông lau camera.
    taiwan: { hanzi: 棉花棒, pinyin: mián huā bàng }
  - hanzi: 离子风枪
    pinyin: lí zǐ fēng qiāng
    meaning: súng thổi ion
    synonyms: [ 气枪 ]
    kind: noun
    example: 3
dialogue:
  situation: other
  scene: Thợ cả soi tấm màn hình dưới đèn trước khi cho lắp.
  lines:
    - role: Thợ cả
      text: 屏幕 上 有 灰尘。
      meaning: Trên màn hình có bụi.
    - role: Bạn
      text: 用 手 擦 行 吗？
      meaning: Lau bằng tay được không ạ?
    - role: Thợ cả
      text: 不行，用 离子风枪 吹。
      meaning: Không được, thổi bằng súng ion.
    - role: Bạn
      text: 这里 还 有 一 个 指纹。
      meaning: Chỗ này còn một dấu vân tay ạ.
    - role: Thợ cả
      text: 用 无尘布 沾 酒精 擦。
      meaning: Lấy khăn phòng sạch thấm cồn mà lau.
    - role: Bạn
      text: 好 了，擦 干净 了。
      meaning: Xong rồi, em lau sạch rồi ạ.
tip:
  title: Dụng cụ nói trước, việc nói sau
  text: 'Ta hay nói “lau bằng tăm bông”, còn tiếng Trung đặt dụng cụ trước: 用棉签擦 (yòng mián qiān cā). Sau 用 (yòng) là thứ cần cầm lên, tiếp theo mới là việc cần làm.'
  example: 3
fillBlank:
  - text: '[用] 棉签 擦 摄像头。'
    meaning: Dùng tăm bông lau camera.
    distractors: [ 给, 在, 别 ]
  - text: 屏幕 上 有 [灰尘]。
    meaning: Trên màn hình có bụi.
    distractors: [ 指纹, 酒精, 头发 ]
order:
  - text: 别 用 手 擦。
    meaning: Đừng lau bằng tay.
    distractors: [ 吹 ]
