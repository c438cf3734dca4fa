id: qc-mainland-managers
title: Nghe sếp đại lục
icon: account-tie-outline
words:
- hanzi: 抓紧
  pinyin: zhuā jǐn
  meaning: khẩn trương, làm gấp
  kind: verb
  example: 3
  synonyms: [快点]
- hanzi: 搞定
  pinyin: gǎo dìng
  meaning: lo xong, làm cho xong
  kind: verb
  example: 3
  synonyms: [处理, 做完]
- hanzi: 落实
  pinyin: luò shí
  meaning: triển khai thực tế
  kind: verb
  example:
    text: 对策 落实 了 没有？
    meaning: Đối sách đã triển khai thực tế chưa?
  synonyms: [执行, 到位]
- hanzi: 到位
  pinyin: dào wèi
  meaning: đến nơi đến chốn, đúng vị trí
  kind: adjective
  example:
    text: 自检 做 得 不 到位。
    meaning: Tự kiểm làm chưa đến nơi đến chốn.
  note: Nói về công việc là làm đầy đủ, nói về lắp ráp là đã vào đúng vị trí, nói về người hay liệu là đã có đủ.
- hanzi: 领导
  pinyin: lǐng dǎo
  meaning: sếp, cấp trên
  kind: noun
  example:
    text: 领导 还 没 同意。
    meaning: Sếp vẫn chưa đồng ý.
  taiwan: {hanzi: 主管, pinyin: zhǔ guǎn}
  falseFriend: 'Rộng hơn “lãnh đạo”: ở đại lục, cấp trên nào cũng có thể gọi như vậy, kể cả tổ trưởng.'
  synonyms: [主管]
- hanzi: 情况
  pinyin: qíng kuàng
  meaning: tình hình
  kind: noun
  example: 1
  falseFriend: Âm Hán-Việt là “tình huống”, nhưng thường phải dịch là “tình hình”.
  synonyms: [状况]
- hanzi: 进度
  pinyin: jìn dù
  meaning: tiến độ
  kind: noun
  example: 2
- hanzi: 盯
  pinyin: dīng
  meaning: canh chừng, bám sát
  kind: verb
  example: 4
  synonyms: [跟进, 观察]
dialogue:
  situation: other
  scene: Giám đốc người đại lục xuống hỏi về lô hàng đang sửa lại.
  lines:
  - role: Giám đốc
    text: 那 批 返工 的，什么 情况？
    meaning: Lô đang sửa lại ấy, tình hình sao rồi?
  - role: Bạn
    text: 进度 慢，还 剩 八百 个。
    meaning: Tiến độ chậm, còn 800 cái ạ.
  - role: Giám đốc
    text: 抓紧，今天 必须 搞定。
    meaning: Khẩn trương lên, hôm nay phải lo cho xong.
  - role: Bạn
    text: 好，我 去 现场 盯 着。
    meaning: Vâng, em xuống xưởng bám sát.
  - role: Giám đốc
    text: 复检 要 做 到位，别 再 搞 错 了(emphasis)。
    meaning: Kiểm lại phải làm đến nơi đến chốn, đừng nhầm nữa đấy.
tip:
  title: '搞 (gǎo): “làm” kiểu khẩu ngữ'
  text: 'Sếp đại lục dùng 搞 (gǎo) thay cho rất nhiều động từ, nghĩa chính nằm ở tiếng theo sau: 搞定 (gǎo dìng) là lo xong, 搞错 (gǎo cuò) là nhầm. Còn 怎么搞的 (zěn me gǎo de) là lời trách “làm ăn kiểu gì thế”.'
  example: 3
fillBlank:
- text: 这 是 怎么 [搞] 的？
  meaning: Làm ăn kiểu gì thế này?
  distractors: [盯, 填, 贴]
- text: 对策 [落实] 了 没有？
  meaning: Đối sách đã triển khai thực tế chưa?
  distractors: [讨论, 修改, 翻译]
order:
- text: 领导 还 没 同意。
  meaning: Sếp vẫn chưa đồng ý.
  distractors: [进度]
