id: electronics-screen-defects
title: Lỗi màn hình
icon: cellphone-remove
words:
  - hanzi: 黑屏
    pinyin: hēi píng
    meaning: đen màn hình
    kind: verb
    example:
      text: 这 台 开机 黑屏。
      meaning: Máy này bật lên bị đen màn hình.
  - hanzi: 花屏
    pinyin: huā píng
    meaning: nhiễu, sọc màn hình
    kind: verb
    example:
      text: 排线 松 了 会 花屏。
      meaning: Cáp dẹt lỏng thì màn hình sẽ bị nhiễu.
    falseFriend: “Hoa” ở đây là loang lổ, rối như hoa mắt, không phải hình bông hoa.
  - hanzi: 亮点
    pinyin: liàng diǎn
    meaning: chấm sáng
    kind: noun
    example: 4
  - hanzi: 漏光
    pinyin: lòu guāng
    meaning: hở sáng
    kind: verb
    example: 4
  - hanzi: 闪
    pinyin: shǎn
    meaning: nhấp nháy
    kind: verb
    example: 2
  - use: 气泡
  - hanzi: 溢胶
    pinyin: yì jiāo
    meaning: tràn keo
    kind: verb
    example:
      text: 边上 溢胶 了，快 擦。
      meaning: Ở mép bị tràn keo rồi, lau ngay đi.
  - hanzi: 歪
    pinyin: wāi
    meaning: xiên, lệch
    kind: adjective
    example:
      text: 保护膜 贴 歪 了。
      meaning: Màng bảo vệ dán lệch rồi.
dialogue:
  situation: defectReport
  scene: Bạn thấy một đốm lạ trên màn hình và gọi QC đến xem.
  lines:
    - role: Bạn
      text: 这 台 的 屏幕 好像 有 亮点。
      meaning: Màn hình máy này hình như có chấm sáng ạ.
    - role: QC
      text: 开机 以后 闪 不(question) 闪？
      meaning: Bật máy lên có nhấp nháy không?
    - role: Bạn
      text: 不 闪，也 没有 花屏。
      meaning: Không nhấp nháy, cũng không nhiễu ạ.
    - role: QC
      text: 没 漏光，这 也 不 是 亮点。
      meaning: Không hở sáng, đây cũng không phải chấm sáng.
    - role: Bạn
      text: 那 是 不(question) 是 气泡？
      meaning: Vậy có phải bọt khí không ạ?
    - role: QC
      text: 对，换 一 张 保护膜 就 行。
      meaning: Đúng, thay một tấm màng bảo vệ là được.
tip:
  title: Lặp từ quanh 不 (bù) là câu hỏi
  text: 'Một từ được nói hai lần, có 不 (bù) ở giữa, là câu hỏi “có… không?”: 闪不闪 (shǎn bu shǎn) là “có nhấp nháy không?”. Có thì đáp 闪 (shǎn), không thì đáp 不闪 (bù shǎn).'
  example: 2
fillBlank:
  - text: 你 看 歪 [不(question)] 歪？
    meaning: Em xem có lệch không?
    distractors: [ 别, 吗, 很 ]
  - text: 边上 [溢胶] 了，快 擦。
    meaning: Ở mép bị tràn keo rồi, lau ngay đi.
    distractors: [ 漏光, 黑屏, 花屏 ]
order:
  - text: 保护膜 贴 歪 了。
    meaning: Màng bảo vệ dán lệch rồi.
    distractors: [ 闪 ]
