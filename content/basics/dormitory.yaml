id: basics-dormitory
title: Nhận phòng ký túc xá
icon: bunk-bed-outline
words:
  - hanzi: 宿舍
    pinyin: sù shè
    meaning: ký túc xá
    kind: noun
    example:
      text: 你 住 宿舍 吗？
      meaning: Em có ở ký túc xá không?
  - hanzi: 房间
    pinyin: fáng jiān
    meaning: căn phòng
    kind: noun
    example:
      text: 一 个 房间 住 六 个 人。
      meaning: Một phòng ở sáu người.
  - hanzi: 钥匙
    pinyin: yào shi
    meaning: chìa khóa
    kind: noun
    example:
      text: 我 的 钥匙 丢 了。
      meaning: Chìa khóa của em mất rồi.
  - hanzi: 保安
    pinyin: bǎo ān
    meaning: nhân viên bảo vệ
    kind: noun
    example:
      text: 去 门口 问 保安。
      meaning: Ra cổng hỏi bảo vệ.
    taiwan: { hanzi: 警衛, pinyin: jǐng wèi }
  - hanzi: 热水
    pinyin: rè shuǐ
    meaning: nước nóng
    kind: noun
    example: 3
  - hanzi: 空调
    pinyin: kōng tiáo
    meaning: máy điều hòa
    kind: noun
    example:
      text: 走 的 时候 关 空调。
      meaning: Lúc đi thì tắt điều hòa.
    taiwan: { hanzi: 冷氣, pinyin: lěng qì }
  - hanzi: 洗澡
    pinyin: xǐ zǎo
    meaning: tắm
    kind: verb
    example: 3
    hanViet: tẩy tảo
  - hanzi: 厂车
    pinyin: chǎng chē
    meaning: xe đưa đón
    kind: noun
    example: 5
    taiwan: { hanzi: 交通車, pinyin: jiāo tōng chē }
    note: Nhiều nơi gọi là 班车 (bānchē).
dialogue:
  situation: directions
  scene: Bạn xách đồ đến ký túc xá và hỏi bảo vệ.
  lines:
    - role: Bạn
      text: 请问，三 零 六 房间 在 哪里？
      meaning: Cho em hỏi, phòng 306 ở đâu ạ?
    - role: Bảo vệ
      text: 上 三 楼，往 右 拐。给 你 钥匙。
      meaning: Lên tầng 3, rẽ phải. Chìa khóa của em đây.
    - role: Bạn
      text: 洗澡 有 没有 热水？
      meaning: Tắm có nước nóng không ạ?
    - role: Bảo vệ
      text: 有，晚上 十一 点 停。
      meaning: Có, mười một giờ đêm thì ngừng.
    - role: Bạn
      text: 明天 在 哪里 等 厂车？
      meaning: Mai em đợi xe đưa đón ở đâu ạ?
    - role: Bảo vệ
      text: 宿舍 门口，七 点 二十。
      meaning: Cổng ký túc xá, bảy giờ hai mươi.
tip:
  title: '有没有 (yǒu méiyǒu): có hay không?'
  text: Nói liền dạng “có” và dạng “không” của một từ cũng là đặt câu hỏi, không cần 吗 (ma). 有没有 (yǒu méiyǒu) là “có không?”, 对不对 (duì bu duì) là “đúng không?”, 会不会 (huì bu huì) là “biết làm không?”.
  example:
    text: 房间 有 没有 空调？
    meaning: Phòng có điều hòa không?
fillBlank:
  - text: 房间 有 [没有] 空调？
    meaning: Phòng có điều hòa không?
    distractors: [吗, 不, 别]
  - text: 我 的 [钥匙] 丢 了。
    meaning: Chìa khóa của em mất rồi.
    distractors: [饭卡, 房间, 热水]
order:
  - text: 你 住 宿舍 吗？
    meaning: Em có ở ký túc xá không?
    distractors: [厂车]
  - text: 去 门口 问 保安。
    meaning: Ra cổng hỏi bảo vệ.
    distractors: [空调]
