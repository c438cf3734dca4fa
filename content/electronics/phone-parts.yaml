id: electronics-phone-parts
title: Bộ phận điện thoại
icon: cellphone
words:
  - hanzi: 主板
    pinyin: zhǔ bǎn
    meaning: bo mạch chính, main
    kind: noun
    example: 2
    taiwan: { hanzi: 主機板, pinyin: zhǔ jī bǎn }
  - hanzi: 屏幕
    pinyin: píng mù
    meaning: màn hình
    kind: noun
    example:
      text: 别 碰 屏幕。
      meaning: Đừng chạm vào màn hình.
    taiwan: { hanzi: 螢幕, pinyin: yíng mù }
    hanViet: bình mạc
  - hanzi: 电池
    pinyin: diàn chí
    meaning: pin
    kind: noun
    example: 4
  - hanzi: 外壳
    pinyin: wài ké
    meaning: vỏ ngoài
    kind: noun
    example: 1
    synonyms: [ 后盖 ]
  - hanzi: 后盖
    pinyin: hòu gài
    meaning: nắp lưng
    kind: noun
    example: 5
    taiwan: { hanzi: 背蓋, pinyin: bèi gài }
  - hanzi: 摄像头
    pinyin: shè xiàng tóu
    meaning: camera
    kind: noun
    example: 2
    taiwan: { hanzi: 鏡頭, pinyin: jìng tóu }
  - hanzi: 喇叭
    pinyin: lǎ ba
    meaning: loa
    kind: noun
    example:
      text: 喇叭 没 声音。
      meaning: Loa không có tiếng.
  - hanzi: 按键
    pinyin: àn jiàn
    meaning: phím bấm
    kind: noun
    example:
      text: 少 一 个 按键。
      meaning: Thiếu một phím bấm.
dialogue:
  situation: other
  scene: Đồng nghiệp chỉ bạn thứ tự đặt các bộ phận vào vỏ máy.
  lines:
    - role: Bạn
      text: 外壳 里 先 放 什么？
      meaning: Đặt gì vào vỏ ngoài trước ạ?
    - role: Đồng nghiệp
      text: 先 放 主板，再 放 摄像头。
      meaning: Đặt bo mạch chính trước, rồi đặt camera.
    - role: Bạn
      text: 然后 呢？
      meaning: Sau đó thì sao ạ?
    - role: Đồng nghiệp
      text: 然后 放 电池。
      meaning: Sau đó đặt pin.
    - role: Bạn
      text: 后盖 也 放 吗？
      meaning: Có đặt cả nắp lưng không ạ?
    - role: Đồng nghiệp
      text: 不用，后盖 给 我。
      meaning: Không cần, nắp lưng đưa anh.
tip:
  title: 'Thứ tự: 先 (xiān) rồi 再 (zài)'
  text: '先 (xiān) báo việc làm trước, 再 (zài) báo việc làm sau. Tiếng Việt nói “đặt trước”, còn tiếng Trung nói chữ “trước” rồi mới đến động từ: 先放 (xiān fàng).'
  example: 2
fillBlank:
  - text: '[先] 放 电池。'
    meaning: Đặt pin trước.
    distractors: [ 再, 别, 也 ]
  - text: '[喇叭] 没 声音。'
    meaning: Loa không có tiếng.
    distractors: [ 按键, 电池, 后盖 ]
order:
  - text: 先 放 主板，再 放 摄像头。
    meaning: Đặt bo mạch chính trước, rồi đặt camera.
  - text: 别 碰 屏幕。
    meaning: Đừng chạm vào màn hình.
    alternatives: [ 屏幕 别 碰 ]
    distractors: [ 外壳 ]
