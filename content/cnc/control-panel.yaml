id: cnc-control-panel
title: Bảng điều khiển
icon: gesture-tap-button
words:
  - hanzi: 面板
    pinyin: miàn bǎn
    meaning: bảng điều khiển
    kind: noun
    example:
      text: 急停 在 面板 上。
      meaning: Nút dừng khẩn cấp ở trên bảng điều khiển.
  - use: 屏幕
  - hanzi: 按钮
    pinyin: àn niǔ
    meaning: nút bấm
    kind: noun
    example: 2
    synonyms: [按键]
  - hanzi: 按
    pinyin: àn
    meaning: nhấn
    kind: verb
    example:
      text: 别 乱 按。
      meaning: Đừng nhấn lung tung.
    synonyms: [压]
  - hanzi: 启动
    pinyin: qǐ dòng
    meaning: cho chạy (nút Start)
    kind: verb
    example: 1
    note: Trên máy CNC, nút này ghi CYCLE START hoặc 循环启动 (xún huán qǐ dòng).
    falseFriend: Hán-Việt là “khởi động”, nhưng nút này không bật nguồn. Nhấn nó là dao bắt đầu chạy.
  - hanzi: 暂停
    pinyin: zàn tíng
    meaning: tạm dừng
    kind: verb
    example:
      text: 先 暂停 一下。
      meaning: Tạm dừng một chút đã.
    taiwan: { hanzi: 暫停, pinyin: zhàn tíng }
  - hanzi: 急停
    pinyin: jí tíng
    meaning: dừng khẩn cấp
    kind: verb
    example:
      text: 快 按 急停！
      meaning: Nhấn dừng khẩn cấp mau!
    note: Nút to màu đỏ, hình cây nấm. Thấy nguy hiểm thì nhấn ngay, không cần xin phép.
  - hanzi: 指示灯
    pinyin: zhǐ shì dēng
    meaning: đèn báo
    kind: noun
    example: 6
    falseFriend: 指示 (zhǐ shì) ở đây là báo hiệu, không phải “chỉ thị” của cấp trên.
dialogue:
  situation: other
  scene: Tổ trưởng đứng cạnh xem bạn cho máy chạy lần đầu.
  lines:
    - role: Tổ trưởng
      text: 看 屏幕，按 启动。
      meaning: Nhìn màn hình, nhấn nút chạy.
    - role: Bạn
      text: 是 这个 按钮 吗？
      meaning: Nút này phải không ạ?
    - role: Tổ trưởng
      text: 不 是，那 是 急停。
      meaning: Không phải, đó là nút dừng khẩn cấp.
    - role: Bạn
      text: 绿色 的，对 吗？
      meaning: Nút màu xanh lá, đúng không ạ?
    - role: Tổ trưởng
      text: 对，按 一下。
      meaning: Đúng, nhấn một cái.
    - role: Bạn
      text: 指示灯 亮 了。
      meaning: Đèn báo sáng rồi ạ.
tip:
  title: '一下 (yí xià): làm một cái'
  text: Sau động từ, 一下 (yí xià) giống “một cái, một chút” và làm lời giao việc nhẹ đi. Nó không có nghĩa là “xuống”. Việc bạn cần làm là từ đứng ngay trước nó.
  example: 5
fillBlank:
  - text: 对，按 [一下]。
    meaning: Đúng, nhấn một cái.
    distractors: [一起, 一直, 一样]
  - text: 快 按 [急停]！
    meaning: Nhấn dừng khẩn cấp mau!
    distractors: [启动, 屏幕, 指示灯]
order:
  - text: 急停 在 面板 上。
    meaning: Nút dừng khẩn cấp ở trên bảng điều khiển.
    distractors: [屏幕]
