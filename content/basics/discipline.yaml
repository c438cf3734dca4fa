id: basics-discipline
title: Nội quy và kỷ luật
icon: clipboard-list-outline
words:
  - hanzi: 迟到
    pinyin: chí dào
    meaning: đi muộn
    kind: verb
    example: 1
  - hanzi: 警告
    pinyin: jǐng gào
    meaning: cảnh cáo
    kind: verb
    example:
      text: 主管 警告 过(experience) 他 了。
      meaning: Chủ quản đã cảnh cáo anh ấy rồi.
  - hanzi: 规定
    pinyin: guī dìng
    meaning: quy định
    kind: noun
    example:
      text: 这 是 公司 的 规定。
      meaning: Đây là quy định của công ty.
  - hanzi: 手机
    pinyin: shǒu jī
    meaning: điện thoại di động
    kind: noun
    example: 4
  - hanzi: 不准
    pinyin: bù zhǔn
    meaning: không được phép
    kind: verb
    example:
      text: 车间 里 不准 拍照。
      meaning: Trong xưởng không được phép chụp ảnh.
    synonyms: [禁止, 不行]
    traditional: 不准
    note: Khi nói về cân, thước hay số đo, bù zhǔn lại có nghĩa là “không chính xác”.
  - hanzi: 厂牌
    pinyin: chǎng pái
    meaning: thẻ nhân viên
    kind: noun
    example:
      text: 进 门 要 戴 厂牌。
      meaning: Vào cổng phải đeo thẻ nhân viên.
    taiwan: { hanzi: 識別證, pinyin: shì bié zhèng }
    note: Nhiều nơi gọi là 工牌 (gōngpái). Ở Đài Loan, 厂牌 (chǎngpái) lại có nghĩa là nhãn hiệu.
  - hanzi: 早退
    pinyin: zǎo tuì
    meaning: tự ý về sớm
    kind: verb
    example:
      text: 昨天 谁 早退 了？
      meaning: Hôm qua ai tự ý về sớm?
  - hanzi: 旷工
    pinyin: kuàng gōng
    meaning: nghỉ không phép
    kind: verb
    example:
      text: 不 请假 就 算 旷工。
      meaning: Nghỉ mà không xin thì tính là nghỉ không phép.
    taiwan: { hanzi: 曠職, pinyin: kuàng zhí }
dialogue:
  situation: other
  scene: Bạn chạy đến cửa xưởng khi ca đã bắt đầu, tay còn cầm điện thoại.
  lines:
    - role: Tổ trưởng
      text: 你 迟到 了 十五 分钟。
      meaning: Em đi muộn mười lăm phút.
    - role: Bạn
      text: 对不起，厂车 坏 了。
      meaning: Em xin lỗi, xe đưa đón bị hỏng ạ.
    - role: Tổ trưởng
      text: 那 不用 记 警告。把 厂牌 戴 上。
      meaning: Vậy thì không cần ghi cảnh cáo. Đeo thẻ nhân viên vào.
    - role: Bạn
      text: 手机 可以 带 进去 吗？
      meaning: Điện thoại có được mang vào không ạ?
    - role: Tổ trưởng
      text: 不准 带，这 是 规定。
      meaning: Không được phép mang, đây là quy định.
    - role: Bạn
      text: 好的，我 放 柜子 里。
      meaning: Vâng, em để vào tủ.
tip:
  title: “Không được” khác “không cần”
  text: '不准 (bù zhǔn) là cấm: làm là phạm nội quy. 不用 (bú yòng) chỉ là không cần làm. Cả hai đều mở đầu bằng 不 (bù), nên hãy nghe kỹ tiếng thứ hai.'
  example:
    text: 明天 不用 加班。
    meaning: Mai không cần tăng ca.
fillBlank:
  - text: 车间 里 [不准] 拍照。
    meaning: Trong xưởng không được phép chụp ảnh.
    distractors: [不用, 可以, 愿意]
  - text: 不 请假 就 算 [旷工]。
    meaning: Nghỉ mà không xin thì tính là nghỉ không phép.
    distractors: [迟到, 早退, 加班]
order:
  - text: 这 是 公司 的 规定。
    meaning: Đây là quy định của công ty.
    alternatives: [这 是 公司 规定 的]
    distractors: [厂牌]
  - text: 明天 别 迟到。
    meaning: Mai đừng đi muộn.
    distractors: [早退]
glossary:
  - { hanzi: 上, pinyin: shàng, meaning: 'vào (sau động từ: đeo vào)' }
