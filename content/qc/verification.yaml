id: qc-verification
title: Kiểm chứng và đóng lỗi
icon: file-check-outline
words:
- hanzi: 验证
  pinyin: yàn zhèng
  meaning: kiểm chứng
  kind: verb
  example:
    text: 对策 还 没 验证。
    meaning: Đối sách vẫn chưa được kiểm chứng.
  synonyms: [确认]
- hanzi: 效果
  pinyin: xiào guǒ
  meaning: hiệu quả
  kind: noun
  example:
    text: 改善 效果 很 明显。
    meaning: Hiệu quả cải tiến rất rõ.
  synonyms: [结果]
- hanzi: 再发
  pinyin: zài fā
  meaning: tái diễn, tái phát
  kind: verb
  example:
    text: 找 到 原因 才 能 防止 再发。
    meaning: Tìm ra nguyên nhân mới ngăn được lỗi tái diễn.
  note: Hay gặp trong báo cáo và khi họp. Nói thường ngày là 再发生 (zài fā shēng).
- hanzi: 结案
  pinyin: jié àn
  meaning: đóng hồ sơ
  kind: verb
  example: 4
  falseFriend: 'Âm Hán-Việt là “kết án”, nhưng không ai bị xử tội: việc đã giải quyết xong và hồ sơ được đóng.'
- hanzi: 报告
  pinyin: bào gào
  meaning: bản báo cáo
  kind: noun
  example: 6
  note: Báo cáo khắc phục lỗi gửi khách thường theo mẫu tám bước, gọi là báo cáo 8D.
  synonyms: [汇报, 报表]
- hanzi: 执行
  pinyin: zhí xíng
  meaning: thực hiện, chấp hành
  kind: verb
  example:
    text: 按 新 标准 执行。
    meaning: Thực hiện theo tiêu chuẩn mới.
  synonyms: [落实]
- hanzi: 试产
  pinyin: shì chǎn
  meaning: sản xuất thử
  kind: verb
  example: 1
- hanzi: 观察
  pinyin: guān chá
  meaning: quan sát
  kind: verb
  example: 5
  synonyms: [跟进, 盯]
dialogue:
  situation: handover
  scene: Trưởng ca ngày bàn giao cho bạn việc kiểm chứng đồ gá mới.
  lines:
  - role: Trưởng ca
    text: 白班 试产 了 五百 个。
    meaning: Ca ngày đã sản xuất thử 500 cái.
  - role: Bạn
    text: 效果 怎么样？还 有 装 反 的 吗？
    meaning: Hiệu quả thế nào ạ? Còn cái nào lắp ngược không?
  - role: Trưởng ca
    text: 没有 了，夜班 接着 验证。
    meaning: Không còn nữa, ca đêm kiểm chứng tiếp nhé.
  - role: Bạn
    text: 什么 时候 能 结案？
    meaning: Bao giờ đóng hồ sơ được ạ?
  - role: Trưởng ca
    text: 再 观察 三 天。
    meaning: Quan sát thêm 3 ngày nữa.
  - role: Bạn
    text: 好，我 把 数据 写 进 报告。
    meaning: Vâng, em sẽ ghi số liệu vào báo cáo.
tip:
  title: 又 (yòu) đã lặp, 再 (zài) sẽ lặp
  text: 'Cả hai đều dịch là “lại, nữa”. 又 (yòu) nói việc đã lặp lại rồi: 又错了 (yòu cuò le) là lại sai rồi. 再 (zài) nói việc chưa lặp hoặc sắp làm thêm: 再观察 (zài guān chá) là quan sát thêm.'
  example: 5
fillBlank:
- text: 昨天 [又] 停线 了。
  meaning: Hôm qua lại dừng chuyền.
  distractors: [再, 别, 没]
- text: 对策 还 没 [验证]。
  meaning: Đối sách vẫn chưa được kiểm chứng.
  distractors: [执行, 结案, 修改]
order:
- text: 按 新 标准 执行。
  meaning: Thực hiện theo tiêu chuẩn mới.
  distractors: [试产]
