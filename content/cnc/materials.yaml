id: cnc-materials
title: Thép, nhôm, đồng, gang
icon: cube-outline
words:
  - use: 材质
  - hanzi: 钢
    pinyin: gāng
    meaning: thép
    kind: noun
    example:
      text: 这 是 四十 五 号 钢。
      meaning: Đây là thép C45.
    falseFriend: Nghe giống “gang” nhưng lại là thép. Gang là 铸铁 (zhù tiě).
  - hanzi: 不锈钢
    pinyin: bù xiù gāng
    meaning: inox
    kind: noun
    example:
      text: 不锈钢 不 好(easy) 加工。
      meaning: Inox khó gia công.
    note: Người Đài Loan còn gọi là 白铁 (bái tiě).
  - hanzi: 铝
    pinyin: lǚ
    meaning: nhôm
    kind: noun
    example: 4
  - hanzi: 铜
    pinyin: tóng
    meaning: đồng
    kind: noun
    example:
      text: 铜 的 分开 放。
      meaning: Hàng bằng đồng để riêng ra.
  - hanzi: 铸铁
    pinyin: zhù tiě
    meaning: gang
    kind: noun
    example:
      text: 车 铸铁 要 戴 口罩。
      meaning: Tiện gang phải đeo khẩu trang.
  - hanzi: 棒料
    pinyin: bàng liào
    meaning: phôi thanh, phôi cây
    kind: noun
    example: 1
  - hanzi: 硬
    pinyin: yìng
    meaning: cứng
    kind: adjective
    example:
      text: 这 批 料 太 硬 了。
      meaning: Lô phôi này cứng quá.
dialogue:
  situation: other
  scene: Cạnh máy có hai bó phôi cùng màu trắng bạc.
  lines:
    - role: Bạn
      text: 这些 棒料 是 什么 材质？
      meaning: Mấy cây phôi này là vật liệu gì ạ?
    - role: Tổ trưởng
      text: 重 的 是 不锈钢，轻 的 是 铝。
      meaning: Cây nặng là inox, cây nhẹ là nhôm.
    - role: Bạn
      text: 先 做 哪 种？
      meaning: Làm loại nào trước ạ?
    - role: Tổ trưởng
      text: 先 做 铝 的，两百 件。
      meaning: Làm hàng nhôm trước, hai trăm con.
    - role: Bạn
      text: 不锈钢 的 呢？
      meaning: Thế còn hàng inox ạ?
    - role: Tổ trưởng
      text: 那个 硬，下午 换刀 再 做。
      meaning: Loại đó cứng, chiều thay dao rồi làm.
tip:
  title: 的 (de) thay cho tên đồ vật
  text: Khi ai cũng biết đang nói về thứ gì, người ta bỏ danh từ và chỉ để lại 的 (de). 铝的 (lǚ de) là cái bằng nhôm, 重的 (zhòng de) là cái nặng. Lúc này đừng hiểu nó là “của”.
  example: 4
fillBlank:
  - text: 先 做 铝 [的]，两百 件。
    meaning: Làm hàng nhôm trước, hai trăm con.
    distractors: [吗, 个, 和]
  - text: 车 [铸铁] 要 戴 口罩。
    meaning: Tiện gang phải đeo khẩu trang.
    distractors: [钢, 铜, 不锈钢]
order:
  - text: 这 批 料 太 硬 了。
    meaning: Lô phôi này cứng quá.
    distractors: [重]
