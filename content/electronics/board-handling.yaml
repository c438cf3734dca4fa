id: electronics-board-handling
title: Cầm và xếp bo mạch
icon: hand-extended-outline
words:
  - hanzi: 轻拿轻放
    pinyin: qīng ná qīng fàng
    meaning: cầm nhẹ, đặt nhẹ
    kind: phrase
    example: 6
  - hanzi: 托盘
    pinyin: tuō pán
    meaning: khay
    kind: noun
    example: 3
    note: Trong kho, từ này còn chỉ tấm pallet.
    synonyms: [ 栈板, 载具 ]
  - hanzi: 静电袋
    pinyin: jìng diàn dài
    meaning: túi chống tĩnh điện
    kind: noun
    example:
      text: 把 主板 放 进 静电袋。
      meaning: Cho bo mạch chính vào túi chống tĩnh điện.
  - hanzi: 周转箱
    pinyin: zhōu zhuǎn xiāng
    meaning: thùng nhựa chuyển hàng
    kind: noun
    example:
      text: 周转箱 满 了。
      meaning: Thùng nhựa chuyển hàng đầy rồi.
    hanViet: chu chuyển tương
  - hanzi: 板边
    pinyin: bǎn biān
    meaning: mép bo
    kind: noun
    example: 5
  - hanzi: 叠
    pinyin: dié
    meaning: xếp chồng
    kind: verb
    example: 1
    synonyms: [ 堆 ]
  - hanzi: 掉
    pinyin: diào
    meaning: rơi
    kind: verb
    example:
      text: 板子 掉 地上 了。
      meaning: Bo mạch rơi xuống đất rồi.
  - hanzi: 金手指
    pinyin: jīn shǒu zhǐ
    meaning: chân tiếp xúc mạ vàng
    kind: noun
    example: 5
    falseFriend: Từng chữ là “ngón tay vàng”, nhưng từ này chỉ dãy tiếp điểm mạ vàng ở cạnh bo.
dialogue:
  situation: other
  scene: Chuyền trưởng thấy bạn để mấy tấm bo đè lên nhau.
  lines:
    - role: Chuyền trưởng
      text: 板子 不 能 叠！
      meaning: Bo mạch không được xếp chồng!
    - role: Bạn
      text: 桌 上 没 地方 了。
      meaning: Trên bàn hết chỗ rồi ạ.
    - role: Chuyền trưởng
      text: 把 板子 放 托盘 里。
      meaning: Đặt bo mạch vào khay.
    - role: Bạn
      text: 这样 拿 对 吗？
      meaning: Cầm thế này đúng không ạ?
    - role: Chuyền trưởng
      text: 拿 板边，别 碰 金手指。
      meaning: Cầm mép bo, đừng chạm vào chân mạ vàng.
    - role: Bạn
      text: 好，我 一定 轻拿轻放。
      meaning: Vâng, em nhất định sẽ cầm nhẹ, đặt nhẹ.
tip:
  title: Câu ra lệnh với 把 (bǎ)
  text: 把 (bǎ) đưa đồ vật lên trước động từ, giống “đem bo đặt vào khay”. Nghe 把 (bǎ) thì từ ngay sau là vật cần xử lý, còn việc phải làm nằm ở nửa cuối câu.
  example: 3
fillBlank:
  - text: '[把] 板子 放 托盘 里。'
    meaning: Đặt bo mạch vào khay.
    distractors: [ 被, 从, 比 ]
  - text: 板子 不 能 [叠]！
    meaning: Bo mạch không được xếp chồng!
    distractors: [ 掉, 吹, 擦 ]
order:
  - text: 别 碰 金手指。
    meaning: Đừng chạm vào chân mạ vàng.
    alternatives: [ 金手指 别 碰 ]
    distractors: [ 板边, 叠 ]
