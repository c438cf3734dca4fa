id: cnc-coolant-and-chips
title: Nước làm mát và phoi
icon: water-outline
words:
  - hanzi: 切削液
    pinyin: qiē xiāo yè
    meaning: dung dịch tưới nguội
    kind: noun
    example: 1
    note: Còn gọi là 冷却液 (lěng què yè), hoặc chỉ một tiếng 水 (shuǐ), tức “nước”.
    hanViet: thiết tước dịch
  - hanzi: 铁屑
    pinyin: tiě xiè
    meaning: phoi
    kind: noun
    example:
      text: 别 用 手 拉 铁屑。
      meaning: Đừng dùng tay kéo phoi.
  - hanzi: 气枪
    pinyin: qì qiāng
    meaning: súng xịt hơi
    kind: noun
    example:
      text: 气枪 别 对着 人 吹。
      meaning: Đừng chĩa súng hơi vào người mà xịt.
    note: Cũng hay gọi là 风枪 (fēng qiāng). Xịt phoi phải đeo kính bảo hộ.
  - hanzi: 缠刀
    pinyin: chán dāo
    meaning: quấn vào dao
    kind: verb
    example:
      text: 铁屑 缠刀 了，快 停！
      meaning: Phoi quấn vào dao rồi, dừng mau!
    note: Đợi trục chính dừng hẳn rồi mới gỡ phoi bằng cây móc.
  - hanzi: 水箱
    pinyin: shuǐ xiāng
    meaning: thùng nước làm mát
    kind: noun
    example: 2
    hanViet: thủy tương
  - hanzi: 喷嘴
    pinyin: pēn zuǐ
    meaning: vòi phun
    kind: noun
    example: 3
  - hanzi: 钩子
    pinyin: gōu zi
    meaning: cây móc
    kind: noun
    example:
      text: 把 钩子 给 我。
      meaning: Đưa cây móc cho anh.
  - hanzi: 堵
    pinyin: dǔ
    meaning: tắc, nghẹt
    kind: verb
    example:
      text: 水管 堵 了。
      meaning: Ống nước tắc rồi.
dialogue:
  situation: machineFault
  scene: Máy đang chạy mà không thấy nước tưới vào dao.
  lines:
    - role: Bạn
      text: 切削液 不 出来。
      meaning: Dung dịch tưới nguội không ra ạ.
    - role: Thợ cả
      text: 先 停。水箱 有 水 吗？
      meaning: Dừng đã. Thùng nước còn nước không?
    - role: Bạn
      text: 有，是 喷嘴 堵 了。
      meaning: Còn ạ, là do vòi phun bị tắc.
    - role: Thợ cả
      text: 用 钩子 把 铁屑 清 掉。
      meaning: Lấy cây móc dọn phoi đi.
    - role: Bạn
      text: 好 了，有 水 了。
      meaning: Xong rồi, có nước rồi ạ.
tip:
  title: '把 (bǎ): vật trước, việc sau'
  text: Câu giao việc rất hay có 把 (bǎ), giống “đem phoi dọn đi”. Ngay sau nó là đồ vật, còn việc phải làm nằm ở cuối. Hãy nghe hết câu rồi mới làm.
  example: 4
fillBlank:
  - text: '[把] 钩子 给 我。'
    meaning: Đưa cây móc cho anh.
    distractors: [别, 在, 从]
  - text: 有，是 [喷嘴] 堵 了。
    meaning: Còn ạ, là do vòi phun bị tắc.
    distractors: [气枪, 水箱, 钩子]
order:
  - text: 别 用 手 拉 铁屑。
    meaning: Đừng dùng tay kéo phoi.
    alternatives: [铁屑 别 用 手 拉]
    distractors: [吹]
