id: basics-who-is-who
title: Ai là ai trong xưởng
icon: account-group-outline
words:
  - hanzi: 组长
    pinyin: zǔ zhǎng
    meaning: tổ trưởng
    kind: noun
    example: 5
  - hanzi: 线长
    pinyin: xiàn zhǎng
    meaning: chuyền trưởng
    kind: noun
    example: 3
    pinyinIntended: true
  - hanzi: 主管
    pinyin: zhǔ guǎn
    meaning: chủ quản
    kind: noun
    example:
      text: 主管 叫 你。
      meaning: Chủ quản gọi em đấy.
    falseFriend: Đây là một người, sếp của cả bộ phận, không phải “cơ quan chủ quản”.
  - hanzi: 经理
    pinyin: jīng lǐ
    meaning: giám đốc, trưởng phòng
    kind: noun
    example:
      text: 王 经理 来 了。
      meaning: Giám đốc Vương đến rồi.
    falseFriend: Âm Hán-Việt là “kinh lý”, nhưng đây là chức danh, không phải đi thị sát.
    note: 'Họ đứng trước chức danh: 王经理 (Wáng jīnglǐ) là giám đốc Vương.'
  - hanzi: 师傅
    pinyin: shī fu
    meaning: thợ cả, người kèm việc
    kind: noun
    example: 1
    falseFriend: Nghe giống “sư phụ”, nhưng trong xưởng đây là cách gọi lịch sự người kèm việc, thợ sửa máy hay tài xế, như ta gọi “anh ơi”, “bác ơi”.
  - hanzi: 同事
    pinyin: tóng shì
    meaning: đồng nghiệp
    kind: noun
    example:
      text: 她 是 新 同事。
      meaning: Chị ấy là đồng nghiệp mới.
  - hanzi: 谁
    pinyin: shéi
    meaning: ai
    kind: other
    example: 2
    note: Cũng có người đọc là shuí.
  - hanzi: 找
    pinyin: zhǎo
    meaning: tìm
    kind: verb
    example: 4
dialogue:
  situation: other
  scene: Người kèm việc chỉ cho bạn ai là ai trên chuyền.
  lines:
    - role: Thợ cả
      text: 我 是 你 的 师傅。
      meaning: Tôi là người kèm việc của em.
    - role: Bạn
      text: 师傅，他 是 谁？
      meaning: Anh ơi, người kia là ai ạ?
    - role: Thợ cả
      text: 他 是 线长。
      meaning: Anh ấy là chuyền trưởng.
    - role: Bạn
      text: 有 问题 找 他 吗？
      meaning: Có vấn đề thì tìm anh ấy ạ?
    - role: Thợ cả
      text: 不，先 找 组长。
      meaning: Không, tìm tổ trưởng trước.
    - role: Bạn
      text: 好的，谢谢 师傅。
      meaning: Vâng, em cảm ơn anh.
tip:
  title: 的 (de) là “của”, nhưng nói ngược
  text: 'Tiếng Việt nói “tổ trưởng của tôi”, tiếng Trung đưa người sở hữu lên trước: 我的组长 (wǒ de zǔzhǎng). Nghe thấy 的 (de), hãy chờ từ đứng sau nó, vì đó mới là người hay vật được nói đến.'
  example: 1
fillBlank:
  - text: 你 找 [谁]？
    meaning: Em tìm ai?
    distractors: [同事, 经理, 名字]
  - text: 他 是 我 [的] 组长。
    meaning: Anh ấy là tổ trưởng của em.
    distractors: [找, 谁, 吗]
order:
  - text: 我 是 你 的 师傅。
    meaning: Tôi là người kèm việc của em.
  - text: 经理 找 你。
    meaning: Giám đốc tìm em.
    distractors: [同事]
