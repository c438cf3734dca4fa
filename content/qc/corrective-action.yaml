id: qc-corrective-action
title: Đưa ra đối sách
icon: wrench-check-outline
words:
- hanzi: 对策
  pinyin: duì cè
  meaning: đối sách, cách khắc phục
  kind: noun
  example: 1
  synonyms: [方案, 整改]
- hanzi: 改善
  pinyin: gǎi shàn
  meaning: cải thiện, cải tiến
  kind: verb
  example:
    text: 外观 还 要 改善。
    meaning: Ngoại quan còn phải cải thiện.
  synonyms: [整改]
- hanzi: 预防
  pinyin: yù fáng
  meaning: phòng ngừa
  kind: verb
  example:
    text: 以后 怎么 预防？
    meaning: Sau này phòng ngừa thế nào?
  falseFriend: Âm Hán-Việt là “dự phòng”, nhưng nghĩa là ngăn lỗi từ trước, không phải đồ để sẵn thay thế.
- hanzi: 防呆
  pinyin: fáng dāi
  meaning: chống nhầm (poka-yoke)
  kind: verb
  example: 2
  note: Làm đồ gá hoặc thao tác sao cho có muốn làm sai cũng không được.
  hanViet: phòng ngai
- hanzi: 增加
  pinyin: zēng jiā
  meaning: tăng thêm, bổ sung
  kind: verb
  example: 2
  falseFriend: Âm Hán-Việt là “tăng gia”, nhưng chỉ có nghĩa là thêm vào, không phải trồng trọt chăn nuôi.
  synonyms: [上升]
- hanzi: 负责人
  pinyin: fù zé rén
  meaning: người phụ trách
  kind: noun
  example: 3
- hanzi: 期限
  pinyin: qī xiàn
  meaning: thời hạn
  kind: noun
  example:
    text: 期限 是 三 天。
    meaning: Thời hạn là 3 ngày.
  taiwan: {hanzi: 期限, pinyin: qí xiàn}
  synonyms: [交期]
- hanzi: 修改
  pinyin: xiū gǎi
  meaning: sửa đổi (tài liệu)
  kind: verb
  example: 5
  synonyms: [变更]
dialogue:
  situation: other
  scene: Lỗi lắp ngược cứ lặp lại, quản lý hỏi cách khắc phục.
  lines:
  - role: Quản lý
    text: 又 装 反 了，有 什么 对策？
    meaning: Lại lắp ngược nữa, có đối sách gì không?
  - role: Bạn
    text: 增加 一 个 防呆 治具。
    meaning: Thêm một đồ gá chống nhầm ạ.
  - role: Quản lý
    text: 负责人 是 谁？期限 呢？
    meaning: Người phụ trách là ai? Thời hạn thì sao?
  - role: Bạn
    text: 老王，周五 之前 做 好。
    meaning: Là anh Vương ạ, trước thứ Sáu sẽ làm xong.
  - role: Quản lý
    text: 检验 标准 也 要 修改。
    meaning: Tiêu chuẩn kiểm tra cũng phải sửa đổi.
  - role: Bạn
    text: 好，下班 之前 给 您。
    meaning: Vâng, em gửi anh trước khi tan ca.
tip:
  title: 'Hạn chót: … 之前 (zhī qián)'
  text: 'Tiếng Việt nói “trước thứ Sáu”, tiếng Trung nói mốc thời gian rồi mới đến chữ “trước”: 周五之前 (zhōu wǔ zhī qián). Nghe 之前 (zhī qián) thì từ vừa nói ngay trước đó là hạn chót.'
  example: 4
fillBlank:
- text: 五 点 [之前] 给 我 对策。
  meaning: Đưa tôi đối sách trước 5 giờ.
  distractors: [以后, 开始, 马上]
- text: 以后 怎么 [预防]？
  meaning: Sau này phòng ngừa thế nào?
  distractors: [修改, 增加, 分析]
order:
- text: 外观 还 要 改善。
  meaning: Ngoại quan còn phải cải thiện.
  alternatives: [还 要 改善 外观]
  distractors: [期限]
