id: cnc-maintenance
title: Bảo dưỡng máy
icon: oil
words:
  - hanzi: 保养
    pinyin: bǎo yǎng
    meaning: bảo dưỡng
    kind: verb
    example:
      text: 今天 保养 七 号 机。
      meaning: Hôm nay bảo dưỡng máy số 7.
  - hanzi: 点检
    pinyin: diǎn jiǎn
    meaning: kiểm tra máy theo phiếu
    kind: verb
    example:
      text: 每 天 开机 前 点检。
      meaning: Mỗi ngày kiểm tra máy theo phiếu trước khi bật.
    falseFriend: Hán-Việt là “điểm kiểm”, không liên quan đến “kiểm điểm”.
    synonyms: [检查]
  - hanzi: 润滑油
    pinyin: rùn huá yóu
    meaning: dầu bôi trơn
    kind: noun
    example: 3
    hanViet: nhuận hoạt du
  - hanzi: 黄油
    pinyin: huáng yóu
    meaning: mỡ bò
    kind: noun
    example:
      text: 给 卡盘 打(pump) 黄油。
      meaning: Bơm mỡ bò cho mâm cặp.
    note: Ở siêu thị, từ này là bơ. Ở xưởng, nó là mỡ bôi trơn.
    hanViet: hoàng du
  - hanzi: 液压油
    pinyin: yè yā yóu
    meaning: dầu thủy lực
    kind: noun
    example:
      text: 液压油 用 四十 六 号 的。
      meaning: Dầu thủy lực dùng loại số 46.
    hanViet: dịch áp du
  - hanzi: 油位
    pinyin: yóu wèi
    meaning: mức dầu
    kind: noun
    example:
      text: 油位 不 能 低于 红线。
      meaning: Mức dầu không được thấp hơn vạch đỏ.
    hanViet: du vị
  - hanzi: 滤网
    pinyin: lǜ wǎng
    meaning: lưới lọc
    kind: noun
    example: 5
  - hanzi: 断电
    pinyin: duàn diàn
    meaning: ngắt điện
    kind: verb
    example:
      text: 没 断电 不 能 修。
      meaning: Chưa ngắt điện thì không được sửa.
    synonyms: [关机]
dialogue:
  situation: other
  scene: Chiều thứ Bảy, thợ sửa máy hướng dẫn bạn bảo dưỡng máy số 7.
  lines:
    - role: Thợ sửa máy
      text: 保养 前 先 断电，上锁 挂牌。
      meaning: Trước khi bảo dưỡng phải ngắt điện, khóa lại và treo biển.
    - role: Bạn
      text: 都 好 了。这里 油位 很 低。
      meaning: Xong cả rồi ạ. Mức dầu chỗ này thấp lắm.
    - role: Thợ sửa máy
      text: 加 两 升 润滑油。
      meaning: Châm hai lít dầu bôi trơn.
    - role: Bạn
      text: 滤网 多久 洗 一 次？
      meaning: Lưới lọc bao lâu rửa một lần ạ?
    - role: Thợ sửa máy
      text: 滤网 每 周 洗 一 次。
      meaning: Lưới lọc mỗi tuần rửa một lần.
    - role: Bạn
      text: 好，加 完 油 我 就 洗。
      meaning: Vâng, châm dầu xong là em rửa.
tip:
  title: 'Bao lâu một lần: 每 (měi)'
  text: 'Lịch làm việc được nói theo thứ tự: 每 (měi) cùng khoảng thời gian, rồi việc phải làm, cuối cùng là số lần. Hãy phân biệt 每班 (měi bān) mỗi ca, 每天 (měi tiān) mỗi ngày và 每周 (měi zhōu) mỗi tuần.'
  example: 5
fillBlank:
  - text: 滤网 每 [周] 洗 一 次。
    meaning: Lưới lọc mỗi tuần rửa một lần.
    distractors: [天, 月, 年]
  - text: 加 两 升 [润滑油]。
    meaning: Châm hai lít dầu bôi trơn.
    distractors: [液压油, 防锈油, 切削液]
order:
  - text: 油位 不 能 低于 红线。
    meaning: Mức dầu không được thấp hơn vạch đỏ.
    distractors: [黄油]
