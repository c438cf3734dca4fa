id: cnc-programs
title: Chạy thử chương trình
icon: code-braces
words:
  - hanzi: 程序
    pinyin: chéng xù
    meaning: chương trình
    kind: noun
    example: 1
    taiwan: { hanzi: 程式, pinyin: chéng shì }
    falseFriend: Ở máy CNC, từ này là chương trình chạy máy, không phải “trình tự”.
  - hanzi: 编程
    pinyin: biān chéng
    meaning: lập trình
    kind: verb
    example:
      text: 新 图纸 给 小李 编程。
      meaning: Bản vẽ mới thì đưa Tiểu Lý lập trình.
    taiwan: { hanzi: 寫程式, pinyin: xiě chéng shì }
  - hanzi: 调机
    pinyin: tiáo jī
    meaning: set máy cho mã hàng mới
    kind: verb
    example:
      text: 调机 要 两 个 小时。
      meaning: Set máy mất hai tiếng.
    synonyms: [调]
  - hanzi: 单段
    pinyin: dān duàn
    meaning: chạy từng câu lệnh
    kind: noun
    example: 3
    taiwan: { hanzi: 單節, pinyin: dān jié }
    note: 'Phím SINGLE BLOCK: mỗi lần nhấn chạy, máy chỉ làm một dòng lệnh.'
  - hanzi: 空运行
    pinyin: kōng yùn xíng
    meaning: chạy thử không cắt
    kind: verb
    example: 3
    synonyms: [空转]
    note: Phím DRY RUN, thợ cũng nói là 空跑 (kōng pǎo). Các trục vẫn chạy thật, nên phải tháo phôi hoặc nâng dao lên cao, và tắt phím này trước khi cắt.
  - hanzi: 试切
    pinyin: shì qiē
    meaning: cắt thử
    kind: verb
    example: 5
    pinyinIntended: true
    hanViet: thí thiết
  - hanzi: 参数
    pinyin: cān shù
    meaning: thông số, tham số
    kind: noun
    example:
      text: 师傅 同意 才 能 改 参数。
      meaning: Thợ cả đồng ý mới được sửa thông số.
  - hanzi: 调用
    pinyin: diào yòng
    meaning: gọi ra (chương trình)
    kind: verb
    example: 1
    taiwan: { hanzi: 呼叫, pinyin: hū jiào }
    note: Chữ đầu ở đây đọc diào. Khi nghĩa là chỉnh, như 调机 (tiáo jī), nó đọc tiáo.
dialogue:
  situation: other
  scene: Máy số 6 đổi mã hàng, kỹ thuật cho bạn cùng chạy thử.
  lines:
    - role: Kỹ thuật
      text: 调用 二 零 八 号 程序。
      meaning: Gọi chương trình số 208 ra.
    - role: Bạn
      text: 好 了，直接 启动 吗？
      meaning: Xong rồi, cho chạy luôn ạ?
    - role: Kỹ thuật
      text: 先 别 上料，开 单段，空运行。
      meaning: Đừng nạp phôi vội, chạy thử không cắt, từng câu lệnh một.
    - role: Bạn
      text: 跑 完 了，没有 报警。
      meaning: Chạy hết rồi, máy không báo lỗi ạ.
    - role: Kỹ thuật
      text: 试切 合格 才 能 生产。
      meaning: Cắt thử đạt thì mới được sản xuất.
    - role: Bạn
      text: 好，关 掉 空运行，试切 一 件。
      meaning: Vâng, em tắt chạy thử rồi cắt thử một con.
tip:
  title: '才能 (cái néng): “mới được”'
  text: Phần đứng trước 才能 (cái néng) là điều kiện, phần đứng sau là việc được phép làm. Chưa đủ điều kiện thì chưa được làm, dù trong câu không có chữ “cấm” nào.
  example: 5
fillBlank:
  - text: 试切 合格 [才] 能 生产。
    meaning: Cắt thử đạt thì mới được sản xuất.
    distractors: [不, 也, 又]
  - text: '[调机] 要 两 个 小时。'
    meaning: Set máy mất hai tiếng.
    distractors: [编程, 试切, 热机]
order:
  - text: 我 先 试切 一 件。
    meaning: Em cắt thử một con trước.
    distractors: [编程]
