id: electronics-soldering-ovens
title: Cho bo qua lò hàn
icon: stove
words:
  - hanzi: 回流焊
    pinyin: huí liú hàn
    meaning: lò hàn reflow
    kind: noun
    example: 1
    taiwan: { hanzi: 迴焊爐, pinyin: huí hàn lú }
    note: Từ này chỉ cả công đoạn hàn reflow lẫn cái lò.
  - hanzi: 波峰焊
    pinyin: bō fēng hàn
    meaning: lò hàn sóng
    kind: noun
    example:
      text: 这 批 板子 走 波峰焊。
      meaning: Lô bo này chạy qua lò hàn sóng.
    taiwan: { hanzi: 波焊, pinyin: bō hàn }
  - hanzi: 过炉
    pinyin: guò lú
    meaning: cho qua lò
    kind: verb
    example: 2
    hanViet: quá lô
  - hanzi: 炉温
    pinyin: lú wēn
    meaning: nhiệt độ lò
    kind: noun
    example: 4
    hanViet: lô ôn
  - hanzi: 轨道
    pinyin: guǐ dào
    meaning: ray chuyển bo
    kind: noun
    example: 6
    falseFriend: Hán-Việt là “quỹ đạo”, nhưng trong xưởng đây là đường ray đưa bo chạy qua máy.
  - hanzi: 卡板
    pinyin: kǎ bǎn
    meaning: kẹt bo
    kind: verb
    example: 1
    note: Trong kho, người Quảng Đông còn dùng từ này để gọi tấm pallet.
    synonyms: [ 栈板 ]
  - hanzi: 插件
    pinyin: chā jiàn
    meaning: cắm linh kiện xuyên lỗ
    kind: verb
    example:
      text: 下午 你 去 插件。
      meaning: Buổi chiều em đi cắm linh kiện xuyên lỗ.
    synonyms: [ 插 ]
  - hanzi: 载具
    pinyin: zài jù
    meaning: khuôn đỡ bo, carrier
    kind: noun
    example:
      text: 载具 刚 出炉，很 烫。
      meaning: Khuôn đỡ bo vừa ra lò, nóng lắm.
dialogue:
  situation: machineFault
  scene: Bạn đứng cuối lò mà mãi không thấy bo chạy ra.
  lines:
    - role: Bạn
      text: 回流焊 卡板 了！
      meaning: Lò reflow kẹt bo rồi!
    - role: Kỹ thuật
      text: 后面 的 先 别 过炉。
      meaning: Những bo phía sau khoan cho qua lò.
    - role: Bạn
      text: 里面 有 三 块，要 拿 出来 吗？
      meaning: Bên trong có ba tấm, có cần lấy ra không ạ?
    - role: Kỹ thuật
      text: 别 碰！炉温 两百 四。
      meaning: Đừng động vào! Nhiệt độ lò 240 độ đấy.
    - role: Bạn
      text: 好。为什么 会 卡板？
      meaning: Vâng. Sao lại kẹt bo ạ?
    - role: Kỹ thuật
      text: 轨道 太 窄 了，我 来(volunteer) 处理。
      meaning: Ray hẹp quá, để anh xử lý.
tip:
  title: 两百四 (liǎng bǎi sì) là 240
  text: 'Người Trung Quốc hay bỏ chữ “mươi” ở cuối, giống ta nói “hai trăm tư”: 两百四 (liǎng bǎi sì) là 240. Số 204 thì phải có 零 (líng) ở giữa, như chữ “linh” của ta: 两百零四 (liǎng bǎi líng sì).'
  example: 4
fillBlank:
  - text: 今天 过炉 八百 [零] 六 块。
    meaning: Hôm nay cho qua lò 806 tấm.
    distractors: [ 十, 半, 幺 ]
  - text: '[载具] 刚 出炉，很 烫。'
    meaning: Khuôn đỡ bo vừa ra lò, nóng lắm.
    distractors: [ 轨道, 炉温, 刮刀 ]
order:
  - text: 这 批 板子 走 波峰焊。
    meaning: Lô bo này chạy qua lò hàn sóng.
    distractors: [ 回流焊 ]
glossary:
  - { hanzi: 走, pinyin: zǒu, meaning: 'đi qua (một công đoạn)' }
  - { hanzi: 先, pinyin: xiān, meaning: 'tạm thời, khoan' }
  - { hanzi: 的, pinyin: de, meaning: 'cái, những cái (thay cho tên vật)' }
