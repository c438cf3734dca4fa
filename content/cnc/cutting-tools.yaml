id: cnc-cutting-tools
title: Lĩnh dao ở kho
icon: saw-blade
words:
  - hanzi: 刀具
    pinyin: dāo jù
    meaning: dao cụ (nói chung)
    kind: noun
    example: 1
  - hanzi: 铣刀
    pinyin: xǐ dāo
    meaning: dao phay
    kind: noun
    example: 2
    pinyinIntended: true
  - hanzi: 车刀
    pinyin: chē dāo
    meaning: dao tiện
    kind: noun
    example:
      text: 这 把(measure) 车刀 是 新 的。
      meaning: Con dao tiện này là dao mới.
  - hanzi: 钻头
    pinyin: zuàn tóu
    meaning: mũi khoan
    kind: noun
    example: 3
    hanViet: toản đầu
  - hanzi: 丝锥
    pinyin: sī zhuī
    meaning: mũi ta rô
    kind: noun
    example:
      text: 给 我 一 支 丝锥。
      meaning: Đưa anh một mũi ta rô.
    taiwan: { hanzi: 螺絲攻, pinyin: luó sī gōng }
    note: Ở miền nam Trung Quốc hay gọi là 丝攻 (sī gōng).
    hanViet: ti chùy
  - hanzi: 铰刀
    pinyin: jiǎo dāo
    meaning: mũi doa
    kind: noun
    example:
      text: 这个 孔 要 用 铰刀。
      meaning: Lỗ này phải dùng mũi doa.
  - hanzi: 刀片
    pinyin: dāo piàn
    meaning: mảnh dao (chíp)
    kind: noun
    example: 4
  - hanzi: 刀柄
    pinyin: dāo bǐng
    meaning: bầu kẹp dao, chuôi dao
    kind: noun
    example:
      text: 刀柄 要 擦 干净。
      meaning: Bầu kẹp dao phải lau sạch.
dialogue:
  situation: other
  scene: Bạn ra kho lĩnh dao cho mã hàng mới.
  lines:
    - role: Thủ kho
      text: 要 领 什么 刀具？
      meaning: Em cần lĩnh dao cụ gì?
    - role: Bạn
      text: 一 把(measure) 铣刀，三 支 钻头。
      meaning: Một con dao phay, ba mũi khoan ạ.
    - role: Thủ kho
      text: 钻头 要 多大 的？
      meaning: Mũi khoan lấy cỡ bao nhiêu?
    - role: Bạn
      text: 六 毫米。还 要 一 盒 刀片。
      meaning: Sáu li ạ. Em cần thêm một hộp mảnh dao.
    - role: Thủ kho
      text: 给 你，刀柄 也 拿 上。
      meaning: Của em đây, cầm cả bầu kẹp dao theo.
tip:
  title: Đếm dao bằng lượng từ nào
  text: Giữa con số và đồ vật phải có lượng từ, như “con, mũi, hộp” của ta. Dao đếm bằng 把 (bǎ), mũi khoan và ta rô bằng 支 (zhī), hộp là 盒 (hé). Nghe 把 (bǎ) ngay sau con số thì đó là đang đếm, không phải câu giao việc.
  example: 2
fillBlank:
  - text: 给 我 一 [支] 丝锥。
    meaning: Đưa anh một mũi ta rô.
    distractors: [盒, 台, 张]
  - text: 这个 孔 要 用 [铰刀]。
    meaning: Lỗ này phải dùng mũi doa.
    distractors: [钻头, 丝锥, 车刀]
order:
  - text: 这 三 把(measure) 是 铣刀。
    meaning: Ba con này là dao phay.
    distractors: [车刀]
glossary:
  - { hanzi: 上, pinyin: shàng, meaning: 'theo, lấy theo (sau động từ)' }
