id: qc-defect-report
title: Báo bất thường
icon: alert-circle-outline
words:
- hanzi: 反馈
  pinyin: fǎn kuì
  meaning: phản hồi, báo lại
  kind: verb
  example:
    text: 有 异常 马上 反馈。
    meaning: Có bất thường thì báo lại ngay.
  taiwan: {hanzi: 回饋, pinyin: huí kuì}
  synonyms: [回复, 汇报, 通知]
- hanzi: 异常单
  pinyin: yì cháng dān
  meaning: phiếu báo bất thường
  kind: noun
  example:
    text: 异常单 开 了 吗？
    meaning: Lập phiếu báo bất thường chưa?
- hanzi: 现象
  pinyin: xiàn xiàng
  meaning: hiện tượng
  kind: noun
  example:
    text: 不良 现象 写 清楚。
    meaning: Ghi rõ hiện tượng lỗi.
- hanzi: 照片
  pinyin: zhào piàn
  meaning: ảnh chụp
  kind: noun
  example:
    text: 把 照片 发 给 我。
    meaning: Gửi ảnh cho tôi.
- hanzi: 停线
  pinyin: tíng xiàn
  meaning: dừng chuyền
  kind: verb
  example: 4
- hanzi: 通知
  pinyin: tōng zhī
  meaning: thông báo
  kind: verb
  example: 4
  synonyms: [转告, 反馈]
- hanzi: 连续
  pinyin: lián xù
  meaning: liên tiếp
  kind: other
  example: 1
- hanzi: 发生
  pinyin: fā shēng
  meaning: xảy ra
  kind: verb
  example: 2
dialogue:
  situation: defectReport
  scene: Chuyền 3 ra hàng nứt liên tiếp, bạn chạy đi báo chủ quản.
  lines:
  - role: Bạn
    text: 三 线 连续 五 个 开裂。
    meaning: Chuyền 3 bị nứt liên tiếp 5 cái ạ.
  - role: Chủ quản
    text: 什么 时候 发生 的(emphasis)？
    meaning: Xảy ra lúc nào?
  - role: Bạn
    text: 十 点 半 开始 的(emphasis)，这 是 照片。
    meaning: Bắt đầu từ 10 rưỡi, ảnh đây ạ.
  - role: Chủ quản
    text: 通知 线长，马上 停线。
    meaning: Thông báo cho chuyền trưởng, dừng chuyền ngay.
  - role: Bạn
    text: 好，通知 完 我 就 开 异常单。
    meaning: Vâng, báo xong em lập phiếu bất thường luôn.
tip:
  title: Thời điểm đứng trước động từ
  text: 'Tiếng Việt hỏi “xảy ra lúc nào”, tiếng Trung đặt thời điểm lên trước: 什么时候发生 (shén me shí hou fā shēng). Khi trả lời cũng nói giờ trước, việc sau: 十点停线 (shí diǎn tíng xiàn) là dừng chuyền lúc 10 giờ.'
  example: 2
fillBlank:
- text: 把 [照片] 发 给 我。
  meaning: Gửi ảnh cho tôi.
  distractors: [异常单, 报表, 现象]
- text: 通知 线长，马上 [停线]。
  meaning: Thông báo cho chuyền trưởng, dừng chuyền ngay.
  distractors: [反馈, 量产, 放行]
order:
- text: 我们 九 点 停线。
  meaning: Chúng ta dừng chuyền lúc 9 giờ.
  alternatives: [九 点 我们 停线]
  distractors: [发生]
glossary:
- {hanzi: 开, pinyin: kāi, meaning: 'lập, viết (phiếu)'}
