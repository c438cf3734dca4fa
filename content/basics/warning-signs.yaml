id: basics-warning-signs
title: Cảnh báo và máy hỏng
icon: alert-outline
words:
  - hanzi: 小心
    pinyin: xiǎo xīn
    meaning: cẩn thận
    kind: verb
    example:
      text: 小心，地 很 滑！
      meaning: Cẩn thận, sàn trơn lắm!
    synonyms: [注意安全]
    falseFriend: Âm Hán-Việt là “tiểu tâm”, nhưng không có nghĩa nhỏ nhen. Đây là tiếng hô “cẩn thận!”.
  - hanzi: 危险
    pinyin: wēi xiǎn
    meaning: nguy hiểm
    kind: adjective
    example: 2
    taiwan: { hanzi: 危險, pinyin: wéi xiǎn }
  - hanzi: 注意安全
    pinyin: zhù yì ān quán
    meaning: chú ý an toàn
    kind: phrase
    example:
      text: 大家 注意安全。
      meaning: Mọi người chú ý an toàn.
    synonyms: [小心]
  - hanzi: 禁止
    pinyin: jìn zhǐ
    meaning: cấm
    kind: verb
    example:
      text: 这里 禁止 进入。
      meaning: Khu vực này cấm vào.
    synonyms: [不准, 不行]
    note: Hai chữ này mở đầu hầu hết các biển cấm viền đỏ.
  - hanzi: 碰
    pinyin: pèng
    meaning: chạm, đụng vào
    kind: verb
    example: 2
  - hanzi: 机器
    pinyin: jī qì
    meaning: máy móc
    kind: noun
    example: 1
    falseFriend: Âm Hán-Việt là “cơ khí”, nhưng từ này chỉ cái máy, không phải ngành cơ khí.
  - hanzi: 坏
    pinyin: huài
    meaning: hỏng
    kind: adjective
    example:
      text: 电梯 坏 了。
      meaning: Thang máy hỏng rồi.
    synonyms: [破]
  - hanzi: 牌子
    pinyin: pái zi
    meaning: biển báo
    kind: noun
    example:
      text: 别 动 这个 牌子。
      meaning: Đừng động vào biển báo này.
dialogue:
  situation: machineFault
  scene: Máy bị kẹt hàng, bạn định thò tay vào gỡ.
  lines:
    - role: Bạn
      text: 师傅，机器 坏 了。
      meaning: Anh ơi, máy hỏng rồi.
    - role: Thợ cả
      text: 危险！别 碰！
      meaning: Nguy hiểm! Đừng chạm vào!
    - role: Bạn
      text: 里面 还 有 两 个 产品。
      meaning: Bên trong còn hai sản phẩm ạ.
    - role: Thợ cả
      text: 别 拿。我 先 断电、上锁、挂 牌子。
      meaning: Đừng lấy. Để tôi ngắt điện, khóa lại, treo biển báo đã.
    - role: Bạn
      text: 好，我 去 叫 人 来 修。
      meaning: Vâng, em đi gọi người đến sửa.
    - role: Thợ cả
      text: 去 吧，以后 注意安全。
      meaning: Đi đi, sau này chú ý an toàn nhé.
tip:
  title: '了 (le): có chuyện vừa thay đổi'
  text: '了 (le) ở cuối câu giống chữ “rồi”, báo rằng tình hình đã khác trước: 坏了 (huài le) là hỏng rồi, 停了 (tíng le) là dừng rồi. Từ đứng ngay trước nó cho bạn biết chuyện gì vừa xảy ra.'
  example:
    text: 机器 停 了。
    meaning: Máy dừng rồi.
fillBlank:
  - text: 机器 停 [了]。
    meaning: Máy dừng rồi.
    distractors: [吗, 的, 别]
  - text: 这里 [禁止] 进入。
    meaning: Khu vực này cấm vào.
    distractors: [可以, 小心, 开始]
order:
  - text: 别 碰 机器。
    meaning: Đừng chạm vào máy.
    alternatives: [机器 别 碰]
    distractors: [牌子]
  - text: 那边 很 危险。
    meaning: Bên kia rất nguy hiểm.
    distractors: [坏]
