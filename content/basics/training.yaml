id: basics-training
title: Học việc, thi tay nghề
icon: school-outline
words:
  - hanzi: 培训
    pinyin: péi xùn
    meaning: đào tạo
    kind: verb
    example:
      text: 下午 两 点 去 培训。
      meaning: Hai giờ chiều đi đào tạo.
    synonyms: [教]
    taiwan: { hanzi: 教育訓練, pinyin: jiào yù xùn liàn }
  - hanzi: 学
    pinyin: xué
    meaning: học
    kind: verb
    example:
      text: 你 学 得 很 快。
      meaning: Em học nhanh lắm.
  - hanzi: 试
    pinyin: shì
    meaning: thử
    kind: verb
    example: 3
  - hanzi: 记住
    pinyin: jì zhù
    pinyinIntended: true
    meaning: nhớ kỹ
    kind: verb
    example: 1
  - hanzi: 检查
    pinyin: jiǎn chá
    meaning: kiểm tra (hàng, máy)
    kind: verb
    example: 2
    synonyms: [考试]
  - hanzi: 不错
    pinyin: bù cuò
    meaning: khá, tốt đấy
    kind: adjective
    example:
      text: 做 得 不错！
      meaning: Làm tốt đấy!
    note: Có 不 (bù) nhưng đây là lời khen.
  - hanzi: 考试
    pinyin: kǎo shì
    meaning: thi, sát hạch
    kind: verb
    example:
      text: 培训 完 要 考试。
      meaning: Đào tạo xong phải thi.
    synonyms: [检查]
  - hanzi: 熟练
    pinyin: shú liàn
    meaning: thành thạo
    kind: adjective
    example: 4
dialogue:
  situation: other
  scene: Trước hôm thi tay nghề, thợ cả cho bạn làm thử.
  lines:
    - role: Thợ cả
      text: 培训 讲 的，记住 了 吗？
      meaning: Những gì buổi đào tạo dạy, em nhớ kỹ chưa?
    - role: Bạn
      text: 记住 了：先 检查，再 做。
      meaning: 'Em nhớ rồi ạ: kiểm tra trước, rồi mới làm.'
    - role: Thợ cả
      text: 好，你 自己 试 一下。
      meaning: Tốt, em tự thử xem.
    - role: Bạn
      text: 做完 了，还 不 太 熟练。
      meaning: Em làm xong rồi, vẫn chưa thành thạo lắm ạ.
    - role: Thợ cả
      text: 十 个 都 没 问题，做 得 不错！明天 考试。
      meaning: Cả mười cái đều ổn, làm tốt đấy! Mai thi nhé.
    - role: Bạn
      text: 谢谢 师傅 教 我！
      meaning: Cảm ơn anh đã chỉ cho em!
tip:
  title: Lời khen chê nằm sau 得 (de)
  text: 'Khi nhận xét, người ta nói động từ, rồi 得 (de), rồi mới đến lời đánh giá: 做得不错 (zuò de búcuò) là làm tốt đấy, 做得太慢 (zuò de tài màn) là làm chậm quá. Muốn biết được khen hay bị chê, hãy nghe phần sau 得 (de).'
  example:
    text: 你 学 得 很 快。
    meaning: Em học nhanh lắm.
fillBlank:
  - text: 她 做 [得] 很 熟练。
    meaning: Chị ấy làm rất thành thạo.
    distractors: [把, 吗, 被]
  - text: 培训 完 要 [考试]。
    meaning: Đào tạo xong phải thi.
    distractors: [打扫, 记住, 签字]
order:
  - text: 你 学 得 很 快。
    meaning: Em học nhanh lắm.
    distractors: [试]
  - text: 你 自己 试 一下。
    meaning: Em tự thử một chút xem.
    distractors: [学]
glossary:
  - { hanzi: 的, pinyin: de, meaning: 'những gì… (sau động từ)' }
  - { hanzi: 太, pinyin: tài, meaning: 'lắm (trong “không… lắm”)' }
