id: cnc-machine-parts
title: Các bộ phận của máy
icon: cog-outline
words:
  - hanzi: 主轴
    pinyin: zhǔ zhóu
    meaning: trục chính
    kind: noun
    example: 3
  - hanzi: 工作台
    pinyin: gōng zuò tái
    meaning: bàn máy
    kind: noun
    example: 2
    falseFriend: 工作 (gōng zuò) là làm việc, không phải “đi công tác”. Trên máy, đây là cái bàn để gá phôi.
  - hanzi: 刀库
    pinyin: dāo kù
    meaning: ổ chứa dao
    kind: noun
    example:
      text: 三 号 刀 在 刀库 里。
      meaning: Dao số 3 ở trong ổ chứa dao.
    falseFriend: Không phải kho dao của xưởng, mà là ổ chứa dao gắn ngay trên máy.
  - hanzi: 防护门
    pinyin: fáng hù mén
    meaning: cửa bảo vệ của máy
    kind: noun
    example: 5
    note: Cũng hay gọi là 安全门 (ān quán mén).
  - hanzi: 导轨
    pinyin: dǎo guǐ
    meaning: băng máy, ray dẫn hướng
    kind: noun
    example:
      text: 导轨 太 脏 了。
      meaning: Băng máy bẩn quá.
    synonyms: [轨道]
  - hanzi: 转
    pinyin: zhuàn
    meaning: quay
    kind: verb
    example:
      text: 主轴 不 转。
      meaning: Trục chính không quay.
    note: Quay tròn đọc là zhuàn. Cùng chữ này, đọc zhuǎn thì là chuyển, rẽ.
    hanViet: chuyển
  - hanzi: 停稳
    pinyin: tíng wěn
    meaning: dừng hẳn
    kind: verb
    example:
      text: 还 没 停稳。
      meaning: Vẫn chưa dừng hẳn.
  - hanzi: 伸手
    pinyin: shēn shǒu
    meaning: thò tay
    kind: verb
    example: 1
dialogue:
  situation: other
  scene: Bạn định lau máy khi trục chính chưa dừng.
  lines:
    - role: Thợ cả
      text: 别 伸手！
      meaning: Đừng thò tay vào!
    - role: Bạn
      text: 我 想 擦 工作台。
      meaning: Em muốn lau bàn máy.
    - role: Thợ cả
      text: 主轴 还 在 转！
      meaning: Trục chính còn đang quay!
    - role: Bạn
      text: 好，我 等 它 停稳。
      meaning: Vâng, em đợi nó dừng hẳn.
    - role: Thợ cả
      text: 对，先 关 防护门。
      meaning: Đúng rồi, đóng cửa bảo vệ lại đã.
tip:
  title: Nghe 别 (bié) là dừng tay
  text: 别 (bié) đứng trước động từ, nghĩa là “đừng”. Cạnh máy đang chạy, câu mở đầu bằng tiếng này thường là lời cảnh báo. Hãy dừng tay ngay, chưa hiểu thì hỏi lại sau.
  example: 1
fillBlank:
  - text: '[别] 伸手！'
    meaning: Đừng thò tay vào!
    distractors: [先, 也, 还]
  - text: 对，先 关 [防护门]。
    meaning: Đúng rồi, đóng cửa bảo vệ lại đã.
    distractors: [工作台, 刀库, 主轴]
order:
  - text: 主轴 还 在 转！
    meaning: Trục chính còn đang quay!
    distractors: [导轨]
