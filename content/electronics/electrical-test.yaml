id: electronics-electrical-test
title: Đo điện áp, dòng điện
icon: meter-electric-outline
words:
  - hanzi: 测试
    pinyin: cè shì
    meaning: test, đo kiểm
    kind: verb
    example:
      text: 这 块 测试 没 过。
      meaning: Tấm này test không qua.
    note: Hay nói gọn là 测 (cè).
  - hanzi: 通电
    pinyin: tōng diàn
    meaning: cấp điện
    kind: verb
    example: 1
    falseFriend: “Thông điện” không phải đo thông mạch, mà là bật nguồn cho điện chạy vào mạch.
  - hanzi: 电压
    pinyin: diàn yā
    meaning: điện áp
    kind: noun
    example: 1
  - hanzi: 电流
    pinyin: diàn liú
    meaning: dòng điện
    kind: noun
    example: 5
  - hanzi: 万用表
    pinyin: wàn yòng biǎo
    meaning: đồng hồ vạn năng
    kind: noun
    example:
      text: 用 万用表 量 一下。
      meaning: Dùng đồng hồ vạn năng đo thử xem.
    taiwan: { hanzi: 三用電表, pinyin: sān yòng diàn biǎo }
  - hanzi: 探针
    pinyin: tàn zhēn
    meaning: kim đo, kim test
    kind: noun
    example: 3
  - hanzi: 伏
    pinyin: fú
    meaning: vôn (V)
    kind: measure
    example:
      text: 电池 电压 三 点(decimal) 八 伏。
      meaning: Điện áp pin là 3,8 vôn.
  - hanzi: 毫安
    pinyin: háo ān
    meaning: mi-li-am-pe (mA)
    kind: measure
    example: 5
dialogue:
  situation: other
  scene: Kỹ thuật đứng cạnh xem bạn test tấm bo đầu tiên.
  lines:
    - role: Kỹ thuật
      text: 通电 测试，电压 多少？
      meaning: Cấp điện test đi, điện áp bao nhiêu?
    - role: Bạn
      text: 只 有 零 点(decimal) 五 伏。
      meaning: Chỉ có 0,5 vôn ạ.
    - role: Kỹ thuật
      text: 探针 没 对准，断电 重新 放。
      meaning: Kim đo chưa khớp, ngắt điện rồi đặt lại.
    - role: Bạn
      text: 现在 是 三 点(decimal) 三 伏。
      meaning: Bây giờ là 3,3 vôn ạ.
    - role: Kỹ thuật
      text: 电流 八十 毫安，正常。
      meaning: Dòng điện 80 mA, bình thường.
tip:
  title: Dấu phẩy đọc là 点 (diǎn)
  text: '三点三伏 (sān diǎn sān fú) là 3,3 vôn. Chữ 点 (diǎn) cũng có nghĩa là “giờ”, nên hãy nghe đơn vị ở cuối. Các số sau dấu phẩy được đọc rời từng chữ số: 4,25 là 四点二五 (sì diǎn èr wǔ).'
  example:
    text: 电池 电压 三 点(decimal) 八 伏。
    meaning: Điện áp pin là 3,8 vôn.
fillBlank:
  - text: 电池 电压 三 [点(decimal)] 八 伏。
    meaning: Điện áp pin là 3,8 vôn.
    distractors: [ 十, 零, 半 ]
  - text: '[电流] 八十 毫安，正常。'
    meaning: Dòng điện 80 mA, bình thường.
    distractors: [ 电压, 电阻, 电容 ]
order:
  - text: 用 万用表 量 一下。
    meaning: Dùng đồng hồ vạn năng đo thử xem.
    distractors: [ 显微镜 ]
glossary:
  - { hanzi: 过, pinyin: guò, meaning: 'qua, đạt' }
