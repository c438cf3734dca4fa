id: basics-contract
title: Ký hợp đồng
icon: file-document-edit-outline
words:
  - hanzi: 合同
    pinyin: hé tong
    meaning: hợp đồng
    kind: noun
    example:
      text: 看 清楚 再 签 合同。
      meaning: Đọc kỹ rồi hãy ký hợp đồng.
    taiwan: { hanzi: 合約, pinyin: hé yuē }
  - hanzi: 试用期
    pinyin: shì yòng qī
    meaning: thời gian thử việc
    kind: noun
    example:
      text: 试用期 有 多久？
      meaning: Thời gian thử việc là bao lâu?
    taiwan: { hanzi: 試用期, pinyin: shì yòng qí }
  - hanzi: 转正
    pinyin: zhuǎn zhèng
    meaning: lên chính thức
    kind: verb
    example:
      text: 你 下 个 月 转正。
      meaning: Tháng sau em lên chính thức.
  - hanzi: 社保
    pinyin: shè bǎo
    meaning: bảo hiểm xã hội
    kind: noun
    example: 4
    taiwan: { hanzi: 勞保, pinyin: láo bǎo }
  - hanzi: 身份证
    pinyin: shēn fèn zhèng
    meaning: thẻ căn cước
    kind: noun
    example:
      text: 明天 带 身份证 来。
      meaning: Mai mang thẻ căn cước đến nhé.
    note: Công ty chỉ được xem hoặc sao chụp, không được giữ bản gốc giấy tờ tùy thân của bạn.
    hanViet: thân phận chứng
    traditional: 身分證
  - hanzi: 公司
    pinyin: gōng sī
    meaning: công ty
    kind: noun
    example: 4
    hanViet: công ty
  - hanzi: 到期
    pinyin: dào qī
    meaning: hết hạn
    kind: verb
    example:
      text: 合同 六 月 到期。
      meaning: Hợp đồng hết hạn vào tháng 6.
    taiwan: { hanzi: 到期, pinyin: dào qí }
  - hanzi: 辞职
    pinyin: cí zhí
    meaning: xin thôi việc
    kind: verb
    example:
      text: 辞职 要 提前 说。
      meaning: Xin thôi việc phải báo trước.
    falseFriend: Âm Hán-Việt là “từ chức”, nhưng công nhân xin thôi việc cũng dùng từ này, không cần có chức vụ.
    note: Các xưởng ở miền Nam Trung Quốc hay nói 辞工 (cígōng).
dialogue:
  situation: other
  scene: Hết thử việc, phòng nhân sự gọi bạn lên ký hợp đồng.
  lines:
    - role: Nhân sự
      text: 试用期 过 了，你 可以 转正 了。
      meaning: Qua thời gian thử việc rồi, em được lên chính thức.
    - role: Bạn
      text: 工资 还是 百分之 八十 五 吗？
      meaning: Lương vẫn là 85% ạ?
    - role: Nhân sự
      text: 不，以后 发 百分之 一百。
      meaning: Không, từ nay trả đủ 100%.
    - role: Bạn
      text: 公司 给 我 交 社保 吗？
      meaning: Công ty có đóng bảo hiểm xã hội cho em không ạ?
    - role: Nhân sự
      text: 交，合同 里 都 写 了。
      meaning: Có đóng, trong hợp đồng ghi cả rồi.
    - role: Bạn
      text: 好，我 看 完 就 签字。
      meaning: Vâng, em đọc xong sẽ ký.
tip:
  title: “Phần trăm” đứng trước con số
  text: 'Tiếng Việt nói “tám mươi lăm phần trăm”, tiếng Trung nói ngược lại: 百分之八十五 (bǎi fēn zhī bāshíwǔ). Nghe thấy 百分之 (bǎi fēn zhī), đừng tưởng là một trăm: con số thật nằm ngay sau đó.'
  example:
    text: 试用期 发 百分之 九十。
    meaning: Thời gian thử việc được trả 90% lương.
fillBlank:
  - text: 试用期 发 [百分之] 九十。
    meaning: Thời gian thử việc được trả 90% lương.
    distractors: [一百, 万, 第]
  - text: 合同 六 月 [到期]。
    meaning: Hợp đồng hết hạn vào tháng 6.
    distractors: [转正, 辞职, 开始]
order:
  - text: 辞职 要 提前 说。
    meaning: Xin thôi việc phải báo trước.
    distractors: [转正]
  - text: 你 下 个 月 转正。
    meaning: Tháng sau em lên chính thức.
    alternatives: [下 个 月 你 转正]
    distractors: [到期]
glossary:
  - { hanzi: 看, pinyin: kàn, meaning: 'đọc, xem' }
