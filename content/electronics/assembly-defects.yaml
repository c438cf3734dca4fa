id: electronics-assembly-defects
title: Lỗi lắp ráp
icon: puzzle-remove-outline
words:
  - hanzi: 漏装
    pinyin: lòu zhuāng
    meaning: lắp sót, quên lắp
    kind: verb
    example: 5
  - hanzi: 滑牙
    pinyin: huá yá
    meaning: trờn ren
    kind: verb
    example:
      text: 螺丝 滑牙 了，别 再 锁。
      meaning: Vít trờn ren rồi, đừng siết nữa.
    falseFriend: “Nha” ở đây là ren của ốc vít, không phải răng.
  - hanzi: 缝隙
    pinyin: fèng xì
    meaning: khe hở
    kind: noun
    example: 1
    hanViet: phùng khích
  - hanzi: 松动
    pinyin: sōng dòng
    meaning: lỏng, lung lay
    kind: verb
    example:
      text: 按键 有点 松动。
      meaning: Phím bấm hơi lỏng.
    hanViet: tùng động
    synonyms: [ 接触不良 ]
  - hanzi: 翘
    pinyin: qiào
    meaning: vênh lên
    kind: verb
    example: 1
  - hanzi: 断差
    pinyin: duàn chā
    meaning: lệch bậc giữa hai mép
    kind: noun
    example:
      text: 用 手 摸，这里 有 断差。
      meaning: Sờ tay xem, chỗ này bị lệch bậc.
    note: 'Cũng viết là 段差 (duàn chā): hai mép ghép vào nhau bên cao bên thấp.'
    pinyinIntended: true
  - hanzi: 摇
    pinyin: yáo
    meaning: lắc
    kind: verb
    example: 3
  - hanzi: 弹片
    pinyin: tán piàn
    meaning: lá tiếp điểm đàn hồi
    kind: noun
    example:
      text: 弹片 压 变形 了。
      meaning: Lá tiếp điểm bị ép biến dạng rồi.
    pinyinIntended: true
dialogue:
  situation: defectReport
  scene: Tổ trưởng nhặt ra một máy có nắp lưng không khít.
  lines:
    - role: Tổ trưởng
      text: 后盖 翘 了，缝隙 很 大。
      meaning: Nắp lưng vênh rồi, khe hở to lắm.
    - role: Bạn
      text: 我 压 了 两 次，还是 这样。
      meaning: Em ấn hai lần rồi mà vẫn thế.
    - role: Tổ trưởng
      text: 摇 一下，里面 有 声音。
      meaning: Lắc thử xem, bên trong có tiếng kêu.
    - role: Bạn
      text: 拆开 了，是 弹片 松动。
      meaning: Em tháo ra rồi, là lá tiếp điểm bị lỏng ạ.
    - role: Tổ trưởng
      text: 你 看，漏装 了 一 颗 螺丝。
      meaning: Em xem, lắp sót một con vít rồi.
    - role: Bạn
      text: 对不起，我 马上 补 上(result)。
      meaning: Em xin lỗi, em lắp bù ngay.
tip:
  title: 漏 (lòu) + việc gì là sót việc đó
  text: 漏 (lòu) vốn là “rò rỉ”, nhưng đứng trước động từ thì nghĩa là làm sót. 漏装 (lòu zhuāng) là quên lắp, 漏锁 (lòu suǒ) là quên bắt vít, 漏贴 (lòu tiē) là quên dán.
  example: 5
fillBlank:
  - text: 这 台 [漏装] 了 喇叭。
    meaning: Máy này lắp sót loa.
    distractors: [ 组装, 对准, 拆 ]
  - text: 螺丝 [滑牙] 了，别 再 锁。
    meaning: Vít trờn ren rồi, đừng siết nữa.
    distractors: [ 翘, 掉, 漏装 ]
order:
  - text: 按键 有点 松动。
    meaning: Phím bấm hơi lỏng.
    distractors: [ 翘, 弹片 ]
