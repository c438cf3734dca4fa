groups:
  - id: injury
    label: Bị thương
    title: Bị thương, cần cấp cứu
    icon: medical-bag
    emergency: true
    phrases:
      - text: 救命！快 来 人！
        meaning: Cứu với! Mau đến giúp!
      - text: 快 叫 救护车！
        meaning: Gọi xe cấp cứu mau!
      - text: 有 人 受伤 了！
        meaning: Có người bị thương!
      - text: 手 卡住 了，快 停机！
        meaning: Kẹt tay rồi, dừng máy mau!
      - text: 我 受伤 了，一直 流血。
        meaning: Tôi bị thương, máu chảy không ngừng.
      - text: 化学品 进 眼睛 了，快 帮 我 冲洗！
        meaning: Hóa chất vào mắt, xối nước giúp tôi mau!
      - text: 我 烫伤 了，要 冲 冷水。
        meaning: Tôi bị bỏng, cần xả nước mát.
      - text: 有 人 晕倒 了！
        meaning: Có người bị ngất!
      - text: 他 没有 呼吸 了，谁 会 急救？
        meaning: Người này ngừng thở rồi, ai biết sơ cứu?
      - text: 别 动 他，可能 骨折 了。
        meaning: Đừng di chuyển họ, có thể gãy xương rồi.
      - text: 急救箱 在 哪里？
        meaning: Hộp sơ cứu ở đâu?

  - id: danger
    label: Nguy hiểm
    title: Báo nguy hiểm
    icon: alert
    emergency: true
    phrases:
      - text: 着火 了！快 跑！
        meaning: Cháy rồi! Chạy mau!
      - text: 危险！别 过来！
        meaning: Nguy hiểm! Đừng lại đây!
      - text: 快 按 急停！
        meaning: Nhấn nút dừng khẩn cấp mau!
      - text: 有 人 触电！别 碰 他，先 断电！
        meaning: Có người bị điện giật! Đừng chạm vào, ngắt điện trước!
      - text: 别 开机，里面 有 人！
        meaning: Đừng bật máy, có người bên trong!
      - text: 这里 漏电，别 碰！
        meaning: Chỗ này rò điện, đừng chạm vào!
      - text: 化学品 漏 了，别 靠近！
        meaning: Hóa chất bị rò, đừng lại gần!
      - text: 机器 冒烟 了，快 断电！
        meaning: Máy bốc khói, ngắt điện mau!
      - text: 有 电，别 用 水 灭火！
        meaning: Đang có điện, đừng dập lửa bằng nước!
      - text: 小心 叉车！快 让开！
        meaning: Coi chừng xe nâng! Tránh ra mau!
      - text: 灭火器 在 哪里？
        meaning: Bình chữa cháy ở đâu?
      - text: 安全出口 在 哪里？
        meaning: Lối thoát hiểm ở đâu?

  - id: illness
    label: Ốm đau
    title: Ốm đau, khó chịu
    icon: heart-pulse
    emergency: true
    phrases:
      - text: 我 呼吸 困难。
        meaning: Tôi khó thở.
      - text: 我 胸口 很 疼。
        meaning: Tôi đau ngực lắm.
      - text: 我 头晕，站不稳。
        meaning: Tôi chóng mặt, đứng không vững.
      - text: 我 肚子 很 疼。
        meaning: Tôi đau bụng lắm.
      - text: 我 发烧 了。
        meaning: Tôi bị sốt.
      - text: 我 想 吐。
        meaning: Tôi buồn nôn.
      - text: 我 好像 中暑 了。
        meaning: Hình như tôi bị say nóng.
      - text: 我 怀孕 了，现在 不舒服。
        meaning: Tôi đang mang thai, giờ thấy khó chịu.
      - text: 我 对 这个 药 过敏。
        meaning: Tôi dị ứng với thuốc này.
      - text: 请 带 我 去 医务室。
        meaning: Làm ơn đưa tôi đến phòng y tế.

  - id: machine
    label: Máy dừng
    title: Máy dừng, máy hỏng
    icon: cog-stop-outline
    phrases:
      - text: 机器 停 了，请 过来 看 一下。
        meaning: Máy dừng rồi, anh/chị qua xem giúp.
      - text: 机器 报警 了。
        meaning: Máy báo lỗi rồi.
      - text: 机器 卡料 了。
        meaning: Máy bị kẹt liệu.
      - text: 机器 启动 不了。
        meaning: Máy không khởi động được.
      - text: 机器 有 异响。
        meaning: Máy có tiếng kêu lạ.
      - text: 机器 漏油 了。
        meaning: Máy bị rò dầu.
      - text: 刀 断 了，要 换刀。
        meaning: Gãy dao rồi, cần thay dao.
      - text: 气压 不 够。
        meaning: Áp suất khí không đủ.
      - text: 连续 出 不良品，要 停线 吗？
        meaning: Ra hàng lỗi liên tục, có dừng chuyền không?
      - text: 请 叫 机修 过来。
        meaning: Gọi thợ sửa máy qua giúp tôi.

  - id: material
    label: Thiếu liệu
    title: Thiếu liệu, thiếu đồ
    icon: package-variant
    phrases:
      - text: 我 这里 没 料 了。
        meaning: Chỗ tôi hết liệu rồi.
      - text: 料 快 用 完 了。
        meaning: Sắp hết liệu rồi.
      - text: 料 什么 时候 到？
        meaning: Bao giờ liệu đến?
      - text: 料 发 错 了。
        meaning: Phát nhầm liệu rồi.
      - text: 这 批 料 有 问题。
        meaning: Lô liệu này có vấn đề.
      - text: 数量 不 对。
        meaning: Số lượng không khớp.
      - text: 没有 空 箱子 了。
        meaning: Hết thùng rỗng rồi.
      - text: 标签 用 完 了。
        meaning: Hết tem rồi.
      - text: 手套 破 了，我 要 换 一 双。
        meaning: Găng tay rách rồi, tôi cần đổi đôi khác.

  - id: understanding
    label: Chưa hiểu
    title: Nghe chưa hiểu
    icon: chat-question-outline
    phrases:
      - text: 对不起，我 听不懂。
        meaning: Xin lỗi, tôi nghe không hiểu.
      - text: 请 说 慢一点。
        meaning: Anh/chị nói chậm một chút.
      - text: 请 再说一遍。
        meaning: Anh/chị nói lại lần nữa giúp tôi.
      - text: 太 吵 了，我 听不清。
        meaning: Ồn quá, tôi nghe không rõ.
      - text: 请 做 一 遍 给 我 看。
        meaning: Anh/chị làm mẫu một lần cho tôi xem.
      - text: 请 把 数字 写 下来。
        meaning: Anh/chị viết con số ra giúp tôi.
      - text: 是 这样 做 吗？
        meaning: Làm thế này phải không?
      - text: 这个 我 还 没 学 过(experience)。
        meaning: Việc này tôi chưa được học.
      - text: 请 帮 我 找 翻译。
        meaning: Tìm phiên dịch giúp tôi với.

  - id: permission
    label: Xin phép
    title: Xin phép, xin nghỉ
    icon: hand-back-right-outline
    phrases:
      - text: 我 可以 去 厕所 吗？
        meaning: Tôi đi vệ sinh được không?
      - text: 我 可以 去 喝水 吗？
        meaning: Tôi đi uống nước được không?
      - text: 我 可以 休息 一下 吗？
        meaning: Tôi nghỉ một lát được không?
      - text: 请 找 人 帮 我 顶位。
        meaning: Nhờ anh/chị tìm người đứng thay tôi.
      - text: 家里 有 急事，我 要 马上 回家。
        meaning: Nhà có việc gấp, tôi phải về ngay.
      - text: 孩子 病 了，我 想 请假。
        meaning: Con tôi ốm, tôi muốn xin nghỉ.
      - text: 我 想 请 病假。
        meaning: Tôi muốn xin nghỉ ốm.
      - text: 我 今天 不 能 加班。
        meaning: Hôm nay tôi không tăng ca được.
      - text: 我 可以 换班 吗？
        meaning: Tôi đổi ca được không?

  - id: pay
    label: Tiền lương
    title: Lương và chấm công
    icon: cash-multiple
    phrases:
      - text: 什么 时候 发 工资？
        meaning: Bao giờ phát lương?
      - text: 我 还 没 收到 工资。
        meaning: Tôi chưa nhận được lương.
      - text: 我 的 工资 好像 算 错 了。
        meaning: Hình như lương của tôi bị tính sai.
      - text: 加班费 少 算 了。
        meaning: Tiền tăng ca bị tính thiếu.
      - text: 为什么 扣(deduct) 我 的 工资？
        meaning: Sao lại trừ lương của tôi?
      - text: 请 给 我 工资条。
        meaning: Cho tôi xin phiếu lương.
      - text: 我 忘 了 打卡，可以 补卡 吗？
        meaning: Tôi quên chấm công, bổ sung được không?
      - text: 为什么 没有 全勤奖？
        meaning: Sao không có tiền chuyên cần?
      - text: 我 看不懂，翻译 以后 再 签字。
        meaning: Tôi đọc không hiểu, dịch xong tôi mới ký.

glossary:
  - { hanzi: 手, pinyin: shǒu, meaning: tay }
  - { hanzi: 救护车, pinyin: jiù hù chē, meaning: xe cấp cứu }
  - { hanzi: 烫伤, pinyin: tàng shāng, meaning: bị bỏng }
  - { hanzi: 冲, pinyin: chōng, meaning: 'xả, xối' }
  - { hanzi: 冷水, pinyin: lěng shuǐ, meaning: nước mát }
  - { hanzi: 晕倒, pinyin: yūn dǎo, meaning: ngất }
  - { hanzi: 呼吸, pinyin: hū xī, meaning: thở }
  - { hanzi: 急救, pinyin: jí jiù, meaning: sơ cứu }
  - { hanzi: 急救箱, pinyin: jí jiù xiāng, meaning: hộp sơ cứu }
  - { hanzi: 动, pinyin: dòng, meaning: di chuyển }
  - { hanzi: 可能, pinyin: kě néng, meaning: có thể }
  - { hanzi: 骨折, pinyin: gǔ zhé, meaning: gãy xương }
  - { hanzi: 跑, pinyin: pǎo, meaning: chạy }
  - { hanzi: 电, pinyin: diàn, meaning: điện }
  - { hanzi: 水, pinyin: shuǐ, meaning: nước }
  - { hanzi: 灭火, pinyin: miè huǒ, meaning: dập lửa }
  - { hanzi: 让开, pinyin: ràng kāi, meaning: tránh ra }
  - { hanzi: 困难, pinyin: kùn nan, meaning: khó }
  - { hanzi: 胸口, pinyin: xiōng kǒu, meaning: ngực }
  - { hanzi: 站不稳, pinyin: zhàn bu wěn, meaning: đứng không vững, pinyinIntended: true }
  - { hanzi: 吐, pinyin: tù, meaning: nôn }
  - { hanzi: 好像, pinyin: hǎo xiàng, meaning: hình như }
  - { hanzi: 中暑, pinyin: zhòng shǔ, meaning: say nóng }
  - { hanzi: 过敏, pinyin: guò mǐn, meaning: dị ứng }
  - { hanzi: 带, pinyin: dài, meaning: 'đưa, dẫn' }
  - { hanzi: 卡料, pinyin: kǎ liào, meaning: kẹt liệu }
  - { hanzi: 不了, pinyin: bu liǎo, meaning: không được, pinyinIntended: true }
  - { hanzi: 刀, pinyin: dāo, meaning: dao }
  - { hanzi: 断, pinyin: duàn, meaning: gãy }
  - { hanzi: 料, pinyin: liào, meaning: liệu }
  - { hanzi: 空, pinyin: kōng, meaning: rỗng }
  - { hanzi: 箱子, pinyin: xiāng zi, meaning: thùng }
  - { hanzi: 双, pinyin: shuāng, meaning: đôi }
  - { hanzi: 吵, pinyin: chǎo, meaning: ồn }
  - { hanzi: 听不清, pinyin: tīng bu qīng, meaning: nghe không rõ, pinyinIntended: true }
  - { hanzi: 数字, pinyin: shù zì, meaning: con số }
  - { hanzi: 家里, pinyin: jiā lǐ, meaning: ở nhà }
  - { hanzi: 急事, pinyin: jí shì, meaning: việc gấp }
  - { hanzi: 孩子, pinyin: hái zi, meaning: con }
  - { hanzi: 病, pinyin: bìng, meaning: ốm }
  - { hanzi: 收到, pinyin: shōu dào, meaning: nhận được }
  - { hanzi: 算, pinyin: suàn, meaning: tính }
  - { hanzi: 忘, pinyin: wàng, meaning: quên }
  - { hanzi: 补卡, pinyin: bǔ kǎ, meaning: bổ sung chấm công }
  - { hanzi: 看不懂, pinyin: kàn bu dǒng, meaning: đọc không hiểu }
