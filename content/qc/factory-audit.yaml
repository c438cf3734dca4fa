id: qc-factory-audit
title: Đón đoàn đánh giá
icon: clipboard-search-outline
words:
- hanzi: 审核
  pinyin: shěn hé
  meaning: đánh giá, audit
  kind: verb
  example:
    text: 审核 九 点 开始。
    meaning: Buổi đánh giá bắt đầu lúc 9 giờ.
  taiwan: {hanzi: 稽核, pinyin: jī hé}
  synonyms: [验厂, 评分]
  note: Với giấy tờ, từ này là “xét duyệt”; nghĩa ấy dùng ở cả đại lục lẫn Đài Loan.
- hanzi: 验厂
  pinyin: yàn chǎng
  meaning: đánh giá nhà máy
  kind: verb
  example:
    text: 验厂 不 通过 就 没有 订单。
    meaning: Đánh giá nhà máy mà không qua thì không có đơn hàng.
  synonyms: [审核]
- hanzi: 文件
  pinyin: wén jiàn
  meaning: văn bản, tài liệu
  kind: noun
  example: 3
  falseFriend: Không trang trọng như “văn kiện”. Mọi quy trình, hướng dẫn trong xưởng đều gọi bằng từ này.
  synonyms: [资料]
- hanzi: 版本
  pinyin: bǎn běn
  meaning: phiên bản
  kind: noun
  example: 2
- hanzi: 现场
  pinyin: xiàn chǎng
  meaning: nơi sản xuất, dưới xưởng
  kind: noun
  example:
    text: 带 我 去 现场。
    meaning: Dẫn tôi xuống xưởng.
  falseFriend: Âm Hán-Việt là “hiện trường”, nhưng trong nhà máy chỉ là nơi đang sản xuất, không hàm ý có tai nạn.
  synonyms: [车间]
- hanzi: 提供
  pinyin: tí gōng
  meaning: cung cấp
  kind: verb
  example: 1
- hanzi: 校准
  pinyin: jiào zhǔn
  meaning: hiệu chuẩn
  kind: verb
  example:
    text: 卡尺 每 年 校准 一 次。
    meaning: Thước kẹp mỗi năm hiệu chuẩn một lần.
  taiwan: {hanzi: 校正, pinyin: jiào zhèng}
- hanzi: 过期
  pinyin: guò qī
  meaning: quá hạn
  kind: verb
  example: 4
  taiwan: {hanzi: 過期, pinyin: guò qí}
  synonyms: [到期]
dialogue:
  situation: other
  scene: Đánh giá viên của khách bắt đầu từ phòng QC của bạn.
  lines:
  - role: Đánh giá viên
    text: 请 提供 一下 检验 标准。
    meaning: Vui lòng cung cấp tiêu chuẩn kiểm tra.
  - role: Bạn
    text: 给 您，这 是 最 新 版本。
    meaning: Gửi anh, đây là phiên bản mới nhất.
  - role: Đánh giá viên
    text: 文件 没 问题，卡尺 呢？
    meaning: Tài liệu không vấn đề gì, còn thước kẹp?
  - role: Bạn
    text: 五 月 校准 的(emphasis)，没 过期。
    meaning: Hiệu chuẩn hồi tháng 5, chưa quá hạn ạ.
  - role: Đánh giá viên
    text: 好，我们 去 现场 看 一下。
    meaning: Tốt, ta xuống xưởng xem một chút.
tip:
  title: 一下 (yí xià) làm nhẹ lời yêu cầu
  text: Khách và đánh giá viên hay thêm 一下 (yí xià) sau động từ cho lịch sự, giống “một chút”. Lời nhẹ đi nhưng vẫn là yêu cầu phải làm, và việc cần làm là động từ đứng ngay trước 一下 (yí xià).
  example: 1
fillBlank:
- text: 请 等 [一下]。
  meaning: Xin đợi một chút.
  distractors: [一样, 一共, 一起]
- text: 卡尺 每 年 [校准] 一 次。
  meaning: Thước kẹp mỗi năm hiệu chuẩn một lần.
  distractors: [过期, 提供, 验厂]
order:
- text: 带 我 去 现场。
  meaning: Dẫn tôi xuống xưởng.
  distractors: [版本]
