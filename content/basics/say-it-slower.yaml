id: basics-say-it-slower
title: Khi nghe không hiểu
icon: ear-hearing
words:
  - hanzi: 听不懂
    pinyin: tīng bu dǒng
    meaning: nghe không hiểu
    kind: phrase
    example: 2
    note: Chưa hiểu thì nói ngay câu này. Gật đầu cho qua rất dễ làm sai cả lô hàng.
  - hanzi: 慢一点
    pinyin: màn yī diǎn
    meaning: chậm một chút
    kind: phrase
    example:
      text: 请 说 慢一点。
      meaning: Xin nói chậm một chút.
  - hanzi: 再说一遍
    pinyin: zài shuō yī biàn
    meaning: nói lại lần nữa
    kind: phrase
    example: 4
  - hanzi: 明白
    pinyin: míng bai
    meaning: hiểu, rõ
    kind: verb
    example: 6
    falseFriend: Âm Hán-Việt là “minh bạch”, nhưng nghĩa thường gặp là “hiểu”, không phải công khai, rõ ràng.
  - hanzi: 会
    pinyin: huì
    meaning: biết (làm)
    kind: verb
    example: 1
  - hanzi: 教
    pinyin: jiāo
    meaning: dạy, chỉ cho
    kind: verb
    example: 3
    hanViet: giáo
  - hanzi: 对不起
    pinyin: duì bu qǐ
    meaning: xin lỗi
    kind: phrase
    example:
      text: 对不起，我 错 了。
      meaning: Xin lỗi, em sai rồi.
  - hanzi: 没关系
    pinyin: méi guān xi
    meaning: không sao (đáp lời xin lỗi)
    kind: phrase
    example:
      text: 没关系，再 来。
      meaning: Không sao, làm lại nào.
    synonyms: [不客气]
dialogue:
  situation: other
  scene: Thợ cả giao việc đầu tiên, nhưng nói nhanh quá.
  lines:
    - role: Thợ cả
      text: 这个 你 会 做 吗？
      meaning: Cái này em biết làm không?
    - role: Bạn
      text: 对不起，我 听不懂。
      meaning: Xin lỗi, em nghe không hiểu.
    - role: Thợ cả
      text: 没关系，我 教 你。先 拿 这个。
      meaning: Không sao, tôi chỉ cho em. Cầm cái này trước.
    - role: Bạn
      text: 请 再说一遍，慢一点。
      meaning: Xin nói lại lần nữa, chậm một chút ạ.
    - role: Thợ cả
      text: 先 拿 这个。明白 吗？
      meaning: Cầm cái này trước. Hiểu không?
    - role: Bạn
      text: 明白 了，谢谢！
      meaning: Em hiểu rồi, cảm ơn ạ!
tip:
  title: Cuối câu có 吗 (ma) là đang hỏi
  text: '吗 (ma) đứng cuối câu, giống chữ “không?” của tiếng Việt. Để trả lời, chỉ cần lặp lại động từ: được hỏi 会吗 (huì ma), bạn đáp 会 (huì) là biết, hoặc 不会 (bú huì) là không biết.'
  example: 1
fillBlank:
  - text: 你 明白 [吗]？
    meaning: Em hiểu không?
    distractors: [的, 谁, 会]
  - text: 师傅 [教] 我。
    meaning: Thợ cả dạy em.
    distractors: [找, 会, 明白]
order:
  - text: 请 说 慢一点。
    meaning: Xin nói chậm một chút.
    alternatives: [请 慢一点 说]
    distractors: [教]
  - text: 我 不 会 做。
    meaning: Em không biết làm.
    distractors: [吗]
glossary:
  - { hanzi: 来, pinyin: lái, meaning: 'làm (thay cho động từ đã nhắc)' }
