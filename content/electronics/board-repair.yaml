id: electronics-board-repair
title: Sửa bo, thay chip
icon: wrench-outline
words:
  - hanzi: 返修
    pinyin: fǎn xiū
    meaning: sửa lại hàng lỗi
    kind: verb
    example: 1
    synonyms: [ 补焊 ]
  - hanzi: 补焊
    pinyin: bǔ hàn
    meaning: hàn bù, hàn dặm
    kind: verb
    example:
      text: 这 两 个 引脚 要 补焊。
      meaning: Hai chân này phải hàn bù.
    synonyms: [ 焊 ]
  - hanzi: 热风枪
    pinyin: rè fēng qiāng
    meaning: máy khò
    kind: noun
    example: 3
  - hanzi: 吸锡带
    pinyin: xī xī dài
    meaning: dây hút thiếc
    kind: noun
    example:
      text: 锡 多 了 就 用 吸锡带。
      meaning: Thừa thiếc thì dùng dây hút thiếc.
    taiwan: { hanzi: 吸錫線, pinyin: xī xí xiàn }
  - hanzi: 洗板水
    pinyin: xǐ bǎn shuǐ
    meaning: dung dịch rửa bo
    kind: noun
    example:
      text: 用 洗板水 要 戴 手套。
      meaning: Dùng dung dịch rửa bo phải đeo găng tay.
    falseFriend: 'Có chữ “thủy” nhưng không phải nước: đây là dung môi độc, dễ cháy, chỉ dùng ở nơi có hút khí và phải đeo găng chống hóa chất.'
  - hanzi: 熔化
    pinyin: róng huà
    meaning: nóng chảy
    kind: verb
    example:
      text: 锡 没 熔化，别 拉。
      meaning: Thiếc chưa chảy, đừng kéo.
  - hanzi: 刷
    pinyin: shuā
    meaning: chải, cọ
    kind: verb
    example: 5
  - hanzi: 屏蔽罩
    pinyin: píng bì zhào
    meaning: nắp chắn nhiễu
    kind: noun
    example: 3
dialogue:
  situation: other
  scene: Ở bàn sửa chữa, thợ cả giao cho bạn một tấm bo hỏng chip.
  lines:
    - role: Thợ cả
      text: 这 块 要 返修，换 芯片。
      meaning: Tấm này phải sửa lại, thay chip.
    - role: Bạn
      text: 芯片 在 屏蔽罩 下面。
      meaning: Chip nằm dưới nắp chắn nhiễu ạ.
    - role: Thợ cả
      text: 用 热风枪 把 屏蔽罩 拆 下来。
      meaning: Dùng máy khò tháo nắp chắn nhiễu ra.
    - role: Bạn
      text: 锡 熔化 了，我 用 镊子 夹 下来 了。
      meaning: Thiếc chảy rồi, em dùng nhíp gắp ra rồi ạ.
    - role: Thợ cả
      text: 凉 了 刷 干净，芯片 我 来(volunteer) 换。
      meaning: Nguội rồi thì cọ sạch, chip để anh thay.
tip:
  title: Gỡ ra hay gắn vào?
  text: 'Sau động từ, 下来 (xià lai) thường cho biết vật rời khỏi chỗ cũ: 拆下来 (chāi xià lai) là “tháo ra”. 上去 (shàng qù) thì ngược lại: 焊上去 (hàn shàng qù) là “hàn vào”. Chưa nghe rõ động từ, bạn vẫn đoán được việc nhờ hai tiếng cuối.'
  example:
    text: 把 新 的 焊 上去。
    meaning: Hàn con mới vào.
fillBlank:
  - text: 把 电容 拆 [下来]。
    meaning: Tháo tụ điện ra.
    distractors: [ 上去, 进去, 坏 ]
  - text: 锡 多 了 就 用 [吸锡带]。
    meaning: Thừa thiếc thì dùng dây hút thiếc.
    distractors: [ 洗板水, 热风枪, 屏蔽罩 ]
order:
  - text: 这 两 个 引脚 要 补焊。
    meaning: Hai chân này phải hàn bù.
    alternatives: [ 要 补焊 这 两 个 引脚 ]
glossary:
  - { hanzi: 的, pinyin: de, meaning: 'cái, con (thay cho tên vật)' }
