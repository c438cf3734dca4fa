id: electronics-packing
title: Đóng hộp, đóng thùng
icon: package-variant-closed
words:
  - hanzi: 扫码
    pinyin: sǎo mǎ
    meaning: quét mã
    kind: verb
    example: 1
  - hanzi: 序列号
    pinyin: xù liè hào
    meaning: số sê-ri
    kind: noun
    example:
      text: 序列号 不 能 重复。
      meaning: Số sê-ri không được trùng.
    taiwan: { hanzi: 序號, pinyin: xù hào }
    note: Trên tem thường in tắt là SN.
  - hanzi: 彩盒
    pinyin: cǎi hé
    meaning: hộp màu
    kind: noun
    example:
      text: 彩盒 压 坏 了，换 一 个。
      meaning: Hộp màu bị đè hỏng rồi, thay cái khác.
  - hanzi: 配件
    pinyin: pèi jiàn
    meaning: phụ kiện
    kind: noun
    example: 3
  - hanzi: 数据线
    pinyin: shù jù xiàn
    meaning: cáp sạc, cáp USB
    kind: noun
    example: 4
    taiwan: { hanzi: 傳輸線, pinyin: chuán shū xiàn }
  - hanzi: 称重
    pinyin: chēng zhòng
    meaning: cân trọng lượng
    kind: verb
    example: 1
    taiwan: { hanzi: 秤重, pinyin: chèng zhòng }
  - hanzi: 封箱
    pinyin: fēng xiāng
    meaning: dán kín thùng
    kind: verb
    example: 5
    hanViet: phong tương
  - hanzi: 栈板
    pinyin: zhàn bǎn
    meaning: pallet
    kind: noun
    example:
      text: 一 个 栈板 放 四十 箱。
      meaning: Một pallet xếp 40 thùng.
dialogue:
  situation: other
  scene: Ở cuối chuyền, chiếc cân báo đỏ khi bạn đặt một hộp lên.
  lines:
    - role: Tổ trưởng
      text: 每 盒 都 要 扫码、称重。
      meaning: Hộp nào cũng phải quét mã và cân.
    - role: Bạn
      text: 这个 彩盒 轻 了 二十 克。
      meaning: Hộp màu này bị hụt 20 gam ạ.
    - role: Tổ trưởng
      text: 打开 看看，配件 齐 不(question) 齐？
      meaning: Mở ra xem, phụ kiện có đủ không?
    - role: Bạn
      text: 少 了 一 条 数据线。
      meaning: Thiếu một sợi cáp sạc ạ.
    - role: Tổ trưởng
      text: 补 上(result)，重新 称重 再 封箱。
      meaning: Bù vào, cân lại rồi mới dán thùng.
tip:
  title: '每…都 (měi… dōu): không trừ cái nào'
  text: '每 (měi) là “mỗi”, 都 (dōu) là “đều”. Hai chữ đi với nhau nghĩa là “cái nào cũng”: bạn phải làm với toàn bộ hàng, không phải chỉ rút vài cái ra thử.'
  example: 1
fillBlank:
  - text: '[每] 台 都 有 序列号。'
    meaning: Máy nào cũng có số sê-ri.
    distractors: [ 这, 那, 两 ]
  - text: 一 个 [栈板] 放 四十 箱。
    meaning: Một pallet xếp 40 thùng.
    distractors: [ 彩盒, 架子, 周转箱 ]
order:
  - text: 配件 齐 不(question) 齐？
    meaning: Phụ kiện có đủ không?
    distractors: [ 栈板 ]
glossary:
  - { hanzi: 压, pinyin: yā, meaning: 'đè' }
