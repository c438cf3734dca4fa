sections:
  - title: Bốn thanh, bốn nghĩa
    text: Như dấu trong tiếng Việt, đổi thanh là đổi nghĩa. Chạm vào từng ô để nghe rồi đọc theo.
    examples:
      - word: 妈
        title: 'Thanh 1: cao, đều'
        text: Như không dấu, nhưng cao hơn và ngân dài.
      - word: 麻
        title: 'Thanh 2: đi lên'
        text: Gần dấu sắc, giọng lên từ từ.
      - word: 马
        title: 'Thanh 3: trầm'
        text: Gần dấu hỏi, giọng xuống thật thấp.
      - word: 骂
        title: 'Thanh 4: xuống gắt'
        text: Từ cao rơi nhanh xuống, như đang quát.

  - title: Thanh 1 hay thanh 4?
    text: Người Việt hay lẫn hai thanh này nhất, vì cả hai đều bắt đầu ở giọng cao. Hãy nghe phần đuôi. Thanh 1 giữ nguyên, thanh 4 rơi xuống.
    pairs:
      - [搬, 半]
      - [教, 叫]
      - [幺, 药]

  - title: Âm bật hơi
    text: Để bàn tay trước miệng. Từ bên phải có luồng hơi phả vào tay, như “th” so với “t”. Dấu ’ trong cách đọc nhắc bạn bật hơi.
    pairs:
      - [堆, 推]
      - [边, 偏]
      - [机, 七]
      - [做, 错]

  - title: Cách đọc kiểu Việt
    text: Cứ đọc dòng chữ màu như tiếng Việt. Nó chỉ gần đúng, nên bạn nhớ thêm ba điều này.
    examples:
      - word: 快
        title: Dấu huyền là thanh 4
        text: Đọc ngắn và mạnh, đừng kéo dài như tiếng Việt.
      - word: 十
        title: Uốn lưỡi với tr, s, r
        text: Cong đầu lưỡi lên. Với ch và x thì để lưỡi thẳng.
      - word: 你好
        title: Hai thanh 3 đi liền
        text: Tiếng đầu đổi thành thanh 2. Cách đọc đã đổi sẵn cho bạn.

glossary:
  - { hanzi: 妈, pinyin: mā, meaning: mẹ }
  - { hanzi: 麻, pinyin: má, meaning: tê }
  - { hanzi: 马, pinyin: mǎ, meaning: ngựa }
  - { hanzi: 骂, pinyin: mà, meaning: mắng }
  - { hanzi: 推, pinyin: tuī, meaning: đẩy }
  - { hanzi: 边, pinyin: biān, meaning: 'mép, cạnh' }
  - { hanzi: 机, pinyin: jī, meaning: máy }
  - { hanzi: 幺, pinyin: yāo, meaning: số 1 }
  - { hanzi: 叫, pinyin: jiào, meaning: gọi }
  - { hanzi: 快, pinyin: kuài, meaning: nhanh }
