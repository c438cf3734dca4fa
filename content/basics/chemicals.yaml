id: basics-chemicals
title: Làm việc với hóa chất
icon: flask-outline
words:
  - hanzi: 化学品
    pinyin: huà xué pǐn
    meaning: hóa chất
    kind: noun
    example: 1
  - hanzi: 溅
    pinyin: jiàn
    meaning: bắn, văng (chất lỏng)
    kind: verb
    example:
      text: 慢一点，别 溅 出来。
      meaning: Chậm một chút, đừng để bắn ra.
  - hanzi: 眼睛
    pinyin: yǎn jing
    meaning: mắt
    kind: noun
    example: 1
  - hanzi: 冲洗
    pinyin: chōng xǐ
    meaning: xả nước rửa
    kind: verb
    example: 4
    note: Rửa mắt ngay bằng nước sạch ít nhất 15 phút, giữ mi mắt mở, tháo kính áp tròng nếu có. Sau đó phải đi khám.
  - hanzi: 有毒
    pinyin: yǒu dú
    meaning: có độc
    kind: adjective
    example:
      text: 这个 有毒，别 闻。
      meaning: Thứ này có độc, đừng ngửi.
  - hanzi: 漏
    pinyin: lòu
    meaning: rò rỉ
    kind: verb
    example:
      text: 桶 漏 了，别 过去！
      meaning: Thùng phuy bị rò rồi, đừng qua đó!
    note: Thấy hóa chất rò rỉ, hãy tránh xa và báo tổ trưởng, đừng tự lau.
    falseFriend: Âm Hán-Việt là “lậu”, nhưng nghĩa là rò rỉ, không liên quan đến hàng lậu.
  - hanzi: 盖子
    pinyin: gài zi
    meaning: cái nắp
    kind: noun
    example:
      text: 把 盖子 盖 好。
      meaning: Đậy kín nắp lại.
  - hanzi: 通风
    pinyin: tōng fēng
    meaning: thông gió
    kind: verb
    example:
      text: 这里 一定 要 通风。
      meaning: Chỗ này nhất định phải thông gió.
dialogue:
  situation: other
  scene: Can dung dịch đậy không kín, hóa chất bắn vào mắt bạn.
  lines:
    - role: Bạn
      text: 化学品 溅 到 眼睛 了！
      meaning: Hóa chất bắn vào mắt em rồi!
    - role: Thợ cả
      text: 别 揉！马上 用 水 冲洗！
      meaning: Đừng dụi! Xả nước rửa ngay!
    - role: Bạn
      text: 在 冲洗 了，要 多久？
      meaning: Em đang rửa rồi, phải bao lâu ạ?
    - role: Thợ cả
      text: 最少 冲洗 十五 分钟。
      meaning: Xả nước rửa ít nhất mười lăm phút.
    - role: Bạn
      text: 那个 盖子 坏 了，还 在 漏。
      meaning: Cái nắp kia hỏng rồi, vẫn đang rò ạ.
    - role: Thợ cả
      text: 我 处理。你 别 停，医生 马上 到。
      meaning: Để tôi xử lý. Em đừng dừng, bác sĩ đến ngay.
tip:
  title: '把 (bǎ): vật trước, việc sau'
  text: 'Rất nhiều lệnh mở đầu bằng 把 (bǎ), giống “đem cái này…”. Ngay sau nó là đồ vật, còn việc phải làm nằm ở cuối câu: 把盖子盖好 (bǎ gàizi gài hǎo) là “đem nắp đậy kín”.'
  example:
    text: 把 盖子 盖 好。
    meaning: Đậy kín nắp lại.
fillBlank:
  - text: '[把] 护目镜 戴 上。'
    meaning: Đeo kính bảo hộ vào.
    distractors: [被, 别, 往]
  - text: 这个 [有毒]，别 闻。
    meaning: Thứ này có độc, đừng ngửi.
    distractors: [通风, 漏, 烫]
order:
  - text: 把 盖子 盖 好。
    meaning: Đậy kín nắp lại.
    distractors: [漏]
  - text: 马上 冲洗 眼睛。
    meaning: Xả nước rửa mắt ngay.
    alternatives: [眼睛 马上 冲洗]
    distractors: [溅]
glossary:
  - { hanzi: 上, pinyin: shàng, meaning: 'vào (sau động từ: đeo vào)' }
