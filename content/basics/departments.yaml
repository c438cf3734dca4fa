id: basics-departments
title: Xưởng, kho, văn phòng
icon: office-building-outline
words:
  - hanzi: 车间
    pinyin: chē jiān
    meaning: xưởng sản xuất
    kind: noun
    example: 6
    taiwan: { hanzi: 現場, pinyin: xiàn chǎng }
    falseFriend: Âm Hán-Việt là “xa gian”, nhưng đây là xưởng, không phải nhà để xe.
  - hanzi: 仓库
    pinyin: cāng kù
    meaning: kho
    kind: noun
    example:
      text: 去 仓库 拿 两 箱。
      meaning: Vào kho lấy hai thùng.
  - hanzi: 办公室
    pinyin: bàn gōng shì
    meaning: văn phòng
    kind: noun
    example:
      text: 你 来 一下 办公室。
      meaning: Em lên văn phòng một lát.
  - hanzi: 人事部
    pinyin: rén shì bù
    meaning: phòng nhân sự
    kind: noun
    example: 1
    taiwan: { hanzi: 人資部, pinyin: rén zī bù }
  - hanzi: 栋
    pinyin: dòng
    meaning: tòa (nhà)
    kind: measure
    example: 2
  - hanzi: 楼
    pinyin: lóu
    meaning: tầng
    kind: noun
    example: 2
    falseFriend: 一楼 (yī lóu) là tầng sát mặt đất. Vì vậy 二楼 (èr lóu) là tầng 2 ở miền Bắc, tức lầu 1 ở miền Nam.
  - hanzi: 楼梯
    pinyin: lóu tī
    meaning: cầu thang bộ
    kind: noun
    example:
      text: 下 楼梯 别 跑。
      meaning: Xuống cầu thang đừng chạy.
  - hanzi: 电梯
    pinyin: diàn tī
    meaning: thang máy
    kind: noun
    example: 3
dialogue:
  situation: directions
  scene: Bạn phải lên phòng nhân sự nộp ảnh thẻ.
  lines:
    - role: Bạn
      text: 组长，人事部 在 哪里？
      meaning: Tổ trưởng ơi, phòng nhân sự ở đâu ạ?
    - role: Tổ trưởng
      text: 二 栋 三 楼，仓库 后面。
      meaning: Tầng 3 tòa số 2, phía sau kho.
    - role: Bạn
      text: 可以 坐 电梯 吗？
      meaning: Đi thang máy được không ạ?
    - role: Tổ trưởng
      text: 电梯 只 运 货，你 走 楼梯。
      meaning: Thang máy chỉ chở hàng, em đi cầu thang bộ.
    - role: Bạn
      text: 好的，我 现在 去。
      meaning: Vâng, em đi luôn bây giờ ạ.
    - role: Tổ trưởng
      text: 十 点 以前 回 车间。
      meaning: Về xưởng trước mười giờ nhé.
tip:
  title: 'Địa chỉ: lớn trước, nhỏ sau'
  text: 'Tiếng Việt nói “tầng 3, tòa số 2”. Tiếng Trung đi từ lớn đến nhỏ, tòa nhà rồi mới đến tầng và phòng: 二栋三楼 (èr dòng sān lóu). Con số bạn nghe đầu tiên là số tòa nhà.'
  example: 2
fillBlank:
  - text: 车间 在 五 [栋] 二 楼。
    meaning: Xưởng ở tầng 2 tòa số 5.
    distractors: [楼, 箱, 个]
  - text: 去 [仓库] 拿 两 箱。
    meaning: Vào kho lấy hai thùng.
    distractors: [车间, 办公室, 人事部]
order:
  - text: 办公室 在 三 栋 四 楼。
    meaning: Văn phòng ở tầng 4 tòa số 3.
  - text: 楼梯 在 右边。
    meaning: Cầu thang bộ ở bên phải.
    distractors: [电梯]
glossary:
  - { hanzi: 走, pinyin: zǒu, meaning: 'đi; đi theo lối nào' }
  - { hanzi: 坐, pinyin: zuò, meaning: 'đi (xe, thang máy)' }
