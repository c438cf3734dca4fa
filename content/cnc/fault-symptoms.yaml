id: cnc-fault-symptoms
title: Tả bệnh của máy
icon: engine-outline
words:
  - hanzi: 撞机
    pinyin: zhuàng jī
    meaning: đâm máy, va máy
    kind: verb
    example:
      text: 慢 一点，别 撞机。
      meaning: Chậm thôi, đừng để đâm máy.
    note: Dao hoặc trục chính đâm vào hàng, đồ gá. Hãy nhấn dừng khẩn cấp và báo ngay.
  - use: 异响
  - hanzi: 振动
    pinyin: zhèn dòng
    meaning: rung
    kind: verb
    example: 3
    falseFriend: Chỉ là rung, không nặng nghĩa như “chấn động” trong tiếng Việt.
  - hanzi: 漏油
    pinyin: lòu yóu
    meaning: rò dầu
    kind: verb
    example:
      text: 机床 下面 漏油 了。
      meaning: Dưới gầm máy bị rò dầu rồi.
    hanViet: lậu du
  - hanzi: 卡住
    pinyin: kǎ zhù
    meaning: bị kẹt
    kind: verb
    example:
      text: 刀库 卡住 了。
      meaning: Ổ chứa dao bị kẹt rồi.
    synonyms: [堵]
  - hanzi: 跳闸
    pinyin: tiào zhá
    meaning: nhảy aptomat, nhảy CB
    kind: verb
    example:
      text: 又 跳闸 了，叫 电工。
      meaning: Lại nhảy aptomat rồi, gọi thợ điện đi.
    taiwan: { hanzi: 跳電, pinyin: tiào diàn }
    hanViet: khiêu áp
  - hanzi: 电机
    pinyin: diàn jī
    meaning: mô tơ
    kind: noun
    example:
      text: 电机 不 转 了(anymore)。
      meaning: Mô tơ không quay nữa.
    taiwan: { hanzi: 馬達, pinyin: mǎ dá }
  - hanzi: 轴承
    pinyin: zhóu chéng
    meaning: vòng bi, bạc đạn
    kind: noun
    example: 6
    taiwan: { hanzi: 培林, pinyin: péi lín }
dialogue:
  situation: machineFault
  scene: Bạn đã dừng máy số 5 và thợ sửa máy vừa tới.
  lines:
    - role: Bạn
      text: 五 号 机 主轴 有 异响。
      meaning: Trục chính máy số 5 có tiếng lạ ạ.
    - role: Thợ sửa máy
      text: 撞机 了 吗？
      meaning: Có bị đâm máy không?
    - role: Bạn
      text: 没 撞机，但是 振动 很 大。
      meaning: Không bị đâm máy, nhưng rung mạnh lắm ạ.
    - role: Thợ sửa máy
      text: 电机 烫 吗？漏油 了 吗？
      meaning: Mô tơ có nóng không? Có bị rò dầu không?
    - role: Bạn
      text: 有点 烫，没 漏油。
      meaning: Hơi nóng, không bị rò dầu ạ.
    - role: Thợ sửa máy
      text: 轴承 坏 了，下午 换。
      meaning: Vòng bi hỏng rồi, chiều thay.
tip:
  title: Có thì 了 (le), không thì 没 (méi)
  text: 'Việc đã xảy ra có 了 (le) ở sau: 漏油了 (lòu yóu le) là rò dầu rồi. Muốn nói việc đó không xảy ra, đặt 没 (méi) ở trước và bỏ 了 (le): 没漏油 (méi lòu yóu).'
  example: 5
fillBlank:
  - text: 机床 [没] 漏油。
    meaning: Máy không bị rò dầu.
    distractors: [了, 别, 也]
  - text: '[轴承] 坏 了，下午 换。'
    meaning: Vòng bi hỏng rồi, chiều thay.
    distractors: [电机, 导轨, 手轮]
order:
  - text: 电机 不 转 了(anymore)。
    meaning: Mô tơ không quay nữa.
    distractors: [振动]
