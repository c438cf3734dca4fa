id: cnc-alignment
title: Rà gá cho thẳng
icon: wrench-outline
words:
  - hanzi: 扳手
    pinyin: bān shǒu
    meaning: cờ lê, tay vặn
    kind: noun
    example:
      text: 扳手 借 我 用 一下。
      meaning: Cho anh mượn cái cờ lê một chút.
  - hanzi: 内六角
    pinyin: nèi liù jiǎo
    meaning: khóa lục giác
    kind: noun
    example:
      text: 这 把(measure) 内六角 太 小。
      meaning: Cái khóa lục giác này nhỏ quá.
    note: Nói tắt của 内六角扳手 (nèi liù jiǎo bān shǒu). Ốc lục giác chìm cũng được gọi tắt như vậy.
    taiwan: { hanzi: 六角扳手, pinyin: liù jiǎo bān shǒu }
  - hanzi: 铜棒
    pinyin: tóng bàng
    meaning: thanh đồng (để gõ)
    kind: noun
    example: 3
  - hanzi: 敲
    pinyin: qiāo
    meaning: gõ
    kind: verb
    example:
      text: 别 敲 主轴！
      meaning: Đừng gõ vào trục chính!
  - hanzi: 百分表
    pinyin: bǎi fēn biǎo
    meaning: đồng hồ so
    kind: noun
    example: 1
    traditional: 百分錶
    falseFriend: 'Không phải “bảng phần trăm”: đây là đồng hồ đo, mỗi vạch 0,01 mm.'
    note: Rà bằng đồng hồ so gọi là 打表 (dǎ biǎo).
  - hanzi: 找正
    pinyin: zhǎo zhèng
    meaning: rà cho thẳng
    kind: verb
    example: 1
    note: Cũng nói là 校正 (jiào zhèng).
  - hanzi: 定位销
    pinyin: dìng wèi xiāo
    meaning: chốt định vị
    kind: noun
    example:
      text: 工件 要 靠 紧 定位销。
      meaning: Phôi phải tì sát chốt định vị.
  - hanzi: 螺母
    pinyin: luó mǔ
    meaning: đai ốc, ê cu
    kind: noun
    example: 5
    taiwan: { hanzi: 螺帽, pinyin: luó mào }
dialogue:
  situation: other
  scene: Bạn vừa đặt ê tô lên bàn máy số 2.
  lines:
    - role: Thợ cả
      text: 先 用 百分表 找正。
      meaning: Dùng đồng hồ so rà cho thẳng trước đã.
    - role: Bạn
      text: 两边 差 零 点(decimal) 零 五。
      meaning: Hai bên lệch nhau 0,05 ạ.
    - role: Thợ cả
      text: 用 铜棒 敲 两 下(times)。
      meaning: Lấy thanh đồng gõ hai cái.
    - role: Bạn
      text: 好 了，两边 都 是 零。
      meaning: Được rồi, hai bên đều về 0 ạ.
    - role: Thợ cả
      text: 螺母 拧 紧，再 看 一 遍。
      meaning: Siết chặt đai ốc, rồi xem lại một lượt.
tip:
  title: 'Hai số 2: 两 (liǎng) và 二 (èr)'
  text: 'Đếm số lượng thì dùng 两 (liǎng): 敲两下 (qiāo liǎng xià) là gõ hai cái, 两台 (liǎng tái) là hai máy. Gọi số hiệu thì dùng 二 (èr): 二号机 (èr hào jī) là máy số 2.'
  example: 3
fillBlank:
  - text: 用 铜棒 敲 [两] 下(times)。
    meaning: Lấy thanh đồng gõ hai cái.
    distractors: [二, 三, 十二]
  - text: 这 把(measure) [内六角] 太 小。
    meaning: Cái khóa lục giác này nhỏ quá.
    distractors: [百分表, 定位销, 铜棒]
order:
  - text: 先 用 百分表 找正。
    meaning: Dùng đồng hồ so rà cho thẳng trước đã.
    alternatives: [用 百分表 先 找正]
    distractors: [螺母]
