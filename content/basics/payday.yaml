id: basics-payday
title: Ngày nhận lương
icon: cash-multiple
words:
  - hanzi: 工资
    pinyin: gōng zī
    meaning: lương, tiền lương
    kind: noun
    example:
      text: 每 个 月 十 号 发 工资。
      meaning: Mùng 10 hằng tháng phát lương.
    taiwan: { hanzi: 薪水, pinyin: xīn shuǐ }
    falseFriend: Âm Hán-Việt là “công tư”, nhưng không liên quan đến việc công, việc tư.
  - hanzi: 发
    pinyin: fā
    meaning: phát (lương, đồ)
    kind: verb
    example:
      text: 工资 发 了 吗？
      meaning: Lương phát chưa?
  - hanzi: 工资条
    pinyin: gōng zī tiáo
    meaning: phiếu lương
    kind: noun
    example: 1
    taiwan: { hanzi: 薪資單, pinyin: xīn zī dān }
  - hanzi: 底薪
    pinyin: dǐ xīn
    meaning: lương cơ bản
    kind: noun
    example:
      text: 底薪 六百 万。
      meaning: Lương cơ bản là sáu triệu.
  - hanzi: 加班费
    pinyin: jiā bān fèi
    meaning: tiền tăng ca
    kind: noun
    example: 2
  - hanzi: 补贴
    pinyin: bǔ tiē
    meaning: phụ cấp
    kind: noun
    example:
      text: 夜班 有 补贴。
      meaning: Ca đêm có phụ cấp.
    taiwan: { hanzi: 津貼, pinyin: jīn tiē }
  - hanzi: 扣
    sense: deduct
    pinyin: kòu
    meaning: trừ (tiền)
    kind: verb
    example: 4
  - hanzi: 万
    pinyin: wàn
    meaning: vạn (mười nghìn)
    kind: number
    example: 4
dialogue:
  situation: other
  scene: Bạn nhận phiếu lương và hỏi về một khoản bị trừ.
  lines:
    - role: Nhân sự
      text: 这 是 你 的 工资条。
      meaning: Đây là phiếu lương của em.
    - role: Bạn
      text: 加班费 有 多少？
      meaning: Tiền tăng ca được bao nhiêu ạ?
    - role: Nhân sự
      text: 两百 万，还 有 五十 万 补贴。
      meaning: Hai triệu, thêm 500 nghìn phụ cấp nữa.
    - role: Bạn
      text: 怎么 扣(deduct) 了 六十 三 万？
      meaning: Sao lại trừ 630 nghìn ạ?
    - role: Nhân sự
      text: 那 是 保险，按 底薪 算 的(emphasis)。
      meaning: Đó là bảo hiểm, tính theo lương cơ bản.
    - role: Bạn
      text: 明白 了，没 问题。
      meaning: Em hiểu rồi, không vấn đề gì ạ.
tip:
  title: Một triệu là 一百万 (yìbǎi wàn)
  text: 'Tiếng Trung đếm số lớn theo 万 (wàn), tức mười nghìn. Nghe con số đứng trước 万 (wàn), bạn thêm bốn số 0: 五十万 (wǔshí wàn) là 500.000, 六百万 (liùbǎi wàn) là sáu triệu.'
  example:
    text: 底薪 六百 万。
    meaning: Lương cơ bản là sáu triệu.
fillBlank:
  - text: 一共 八百 [万]。
    meaning: Tổng cộng tám triệu.
    distractors: [千, 百, 十]
  - text: 夜班 有 [补贴]。
    meaning: Ca đêm có phụ cấp.
    distractors: [底薪, 工资条, 加班费]
order:
  - text: 明天 发 工资。
    meaning: Mai phát lương.
    alternatives: [工资 明天 发]
    distractors: [扣(deduct)]
  - text: 这 是 你 的 工资条。
    meaning: Đây là phiếu lương của em.
