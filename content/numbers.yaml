# The feedback shows the explanation that the build selects for an item's numerals.
explanations:
  shortTenThousand: Số đứng ngay sau 万 (wàn) là hàng nghìn. 一万五 (yí wàn wǔ) là 15.000.
  shortThousand: Số đứng ngay sau 千 (qiān) là hàng trăm. 一千五 (yì qiān wǔ) là 1.500, như ta nói “nghìn rưỡi”.
  shortHundred: Số đứng ngay sau 百 (bǎi) là hàng chục. 一百五 (yì bǎi wǔ) là 150, như ta nói “trăm rưỡi”.
  tenThousand: 万 (wàn) là một vạn, tức 10.000. Số đứng trước 万 được thêm bốn số 0.
  yao: Khi đọc từng chữ số, số 1 thành 幺 (yāo) để khỏi lẫn với số 7 là 七 (qī).
  half: 半 (bàn) là “rưỡi”. Bảy giờ rưỡi là 7:30, còn hai tiếng rưỡi là 2,5 tiếng.
  quarter: 一刻 (yí kè) là một khắc, tức 15 phút.
  hundredPercent: 百分之百 (bǎi fēn zhī bǎi) là “trăm phần trăm”.
  percent: 百分之 (bǎi fēn zhī) là “phần trăm” và đứng trước con số. Đừng nghe nhầm thành số 100.
  decimal: 点 (diǎn) ở đây là dấu phẩy. Sau nó đọc từng chữ số, mỗi 零 (líng) là một số 0.
  zero: 零 (líng) là số 0 ở giữa, như “linh”, “lẻ” của ta. Nghe sót là ra số khác.
  fourAndTen: 四 (sì) là 4, giọng đi xuống; 十 (shí) là 10, giọng đi lên. 十四 (shísì) là 14, 四十 (sìshí) là 40.
  liang: 两 (liǎng) cũng là số 2, dùng khi đếm, nói giờ và trước trăm, nghìn, vạn.
  oneAndSeven: 一 (yī) là 1, 七 (qī) là 7. Hai số cùng vần, nhưng số 7 có tiếng bật hơi ở đầu.

levels:
  - id: ones
    title: Từ 1 đến 10
    description: Số lượng, số máy
    items:
      - text: 拿 [三] 个 过来。
        meaning: Lấy [3] cái lại đây.
        unit: cái
      - text: 搬 [五] 箱 过来。
        meaning: Khiêng [5] thùng lại đây.
        unit: thùng
      - text: 你 去 [八] 号 机。
        meaning: Em sang máy số [8].
      - text: 锁 [六] 颗 螺丝。
        meaning: Bắt [6] con vít.
        unit: con
      - text: 再 做 [一] 箱。
        meaning: Làm thêm [1] thùng.
        unit: thùng
      - text: '[九] 号 机 停 了。'
        meaning: Máy số [9] dừng rồi.
      - text: 休息 [十] 分钟。
        meaning: Nghỉ [10] phút.
        unit: phút
      - text: 还 差 [四] 个。
        meaning: Còn thiếu [4] cái.
        unit: cái
      - text: 你 去 [七] 号 线。
        meaning: Em sang chuyền số [7].
      - text: 来 [两] 个 人。
        meaning: Cho [2] người qua đây.
        unit: người
      - text: 送 到 [二] 楼。
        meaning: Chuyển lên tầng [2].
      - text: 先 开 [一(digit)] 号 机。
        meaning: Bật máy số [1] trước.
      - text: 这 [七] 个 重做。
        meaning: Làm lại [7] cái này.
        unit: cái
      - text: 拿 [两] 双 手套。
        meaning: Lấy [2] đôi găng tay.
        unit: đôi
      - text: '[四] 号 机 报警 了。'
        meaning: Máy số [4] báo lỗi rồi.
      - text: 抽 [十] 个 检查。
        meaning: Rút [10] cái ra kiểm tra.
        unit: cái
      - text: '[二] 号 机 要 换刀。'
        meaning: Máy số [2] cần thay dao.
      - text: 最 多 叠 [六] 层。
        meaning: Xếp chồng tối đa [6] lớp.
        unit: lớp

  - id: tens
    title: Hàng chục
    description: 14 hay 40?
    items:
      - text: 每 箱 装 [二十] 个。
        meaning: Mỗi thùng đóng [20] cái.
        unit: cái
      - text: 休息 [十五] 分钟。
        meaning: Nghỉ [15] phút.
        unit: phút
      - text: 你 去 [十二] 号 机。
        meaning: Em sang máy số [12].
      - text: 先 做 [五十] 个。
        meaning: Làm trước [50] cái.
        unit: cái
      - text: 还 差 [十四] 个。
        meaning: Còn thiếu [14] cái.
        unit: cái
      - text: 还 差 [四十] 个。
        meaning: Còn thiếu [40] cái.
        unit: cái
      - text: 抽检 [三十 二] 个。
        meaning: Kiểm xác suất [32] cái.
        unit: cái
      - text: 今天 出 [十七] 箱。
        meaning: Hôm nay xuất [17] thùng.
        unit: thùng
      - text: 今天 出 [七十] 箱。
        meaning: Hôm nay xuất [70] thùng.
        unit: thùng
      - text: '[十一] 号 工位 缺料。'
        meaning: Vị trí số [11] thiếu liệu.
      - text: 报废 [二十 四] 个。
        meaning: Báo phế [24] cái.
        unit: cái
      - text: 一共 [四十 四] 箱。
        meaning: Tổng cộng [44] thùng.
        unit: thùng
      - text: 返工 [六十 九] 个。
        meaning: Làm lại [69] cái.
        unit: cái
      - text: 还 剩 [九十 六] 个。
        meaning: Còn lại [96] cái.
        unit: cái
      - text: 烘烤 [四十] 分钟。
        meaning: Sấy [40] phút.
        unit: phút
      - text: '[十四] 号 机 漏油 了。'
        meaning: Máy số [14] bị rò dầu.
      - text: 这 箱 只 有 [七十 一] 个。
        meaning: Thùng này chỉ có [71] cái.
        unit: cái
      - text: 去 领 [八十 七] 片 板子。
        meaning: Đi lĩnh [87] tấm bo.
        unit: tấm

  - id: times
    title: Giờ giấc
    description: Vào ca, họp, tan ca
    items:
      - text: 早上 [八 点] 上班。
        meaning: Vào làm lúc [8:00] sáng.
      - text: '[十二 点] 吃饭。'
        meaning: Ăn cơm lúc [12:00].
      - text: 下午 [五 点] 下班。
        meaning: Tan ca lúc [5:00] chiều.
      - text: 下午 [两 点] 开会。
        meaning: Họp lúc [2:00] chiều.
      - text: 早上 [七 点 半] 集合。
        meaning: Tập trung lúc [7:30] sáng.
      - text: 加班 到 晚上 [八 点 半]。
        meaning: Tăng ca đến [8:30] tối.
      - text: '[十 点 十 分] 回来。'
        meaning: Quay lại lúc [10:10].
      - text: '[三 点 二十] 换线。'
        meaning: Đổi mã hàng lúc [3:20].
      - text: 早上 [七 点 五十] 开 早会。
        meaning: Họp đầu ca lúc [7:50] sáng.
      - text: '[四 点 四十] 开始 打扫。'
        meaning: Bắt đầu dọn dẹp lúc [4:40].
      - text: 你 [八 点 零 五 分] 才 打卡。
        meaning: '[8:05] em mới chấm công.'
      - text: 厂车 [六 点 一刻] 开。
        meaning: Xe đưa đón chạy lúc [6:15].
      - text: '[两 点 半] 以前 做完。'
        meaning: Làm xong trước [2:30].
      - text: '[七 点 四十 五] 交班。'
        meaning: Giao ca lúc [7:45].
      - text: 机器 是 [十 点 十四 分] 停 的。
        meaning: Máy dừng lúc [10:14].
      - text: 客户 上午 [九 点 一刻] 到。
        meaning: Khách đến lúc [9:15] sáng.
      - text: 首件 是 [两 点 零 八 分] 送 的。
        meaning: Mẫu đầu được gửi lúc [2:08].
      - text: '[十一 点 五十 五] 停线。'
        meaning: Dừng chuyền lúc [11:55].

  - id: codes
    title: Mã số
    description: Mã thẻ, số phòng, số lô
    items:
      - text: 去 [三 零 五] 房间。
        meaning: Đến phòng [305].
      - text: 报警 代码 [四 二 八]。
        meaning: Mã báo lỗi là [428].
      - text: 去 [二 零 幺] 开会。
        meaning: Đến phòng [201] họp.
      - text: 你 住 [幺 零 六]。
        meaning: Em ở phòng [106].
      - text: 打 分机 [八 幺 二]。
        meaning: Gọi số máy lẻ [812].
      - text: 报警 代码 [幺 幺 七]。
        meaning: Mã báo lỗi là [117].
      - text: 放 到 [七 幺 四] 货架。
        meaning: Để lên kệ [714].
      - text: 你 的 工号 是 [二 五 八 六]。
        meaning: Mã nhân viên của em là [2586].
      - text: 批号 是 [幺 二 零 九]。
        meaning: Số lô là [1209].
      - text: 调用 程序 [幺 零 零 三]。
        meaning: Gọi chương trình [1003].
      - text: 料号 是 [六 九 幺 七]。
        meaning: Mã liệu là [6917].
      - text: 先 做 工单 [四 零 四 幺]。
        meaning: Làm lệnh sản xuất [4041] trước.
      - text: 图号 是 [七 幺 七 幺]。
        meaning: Số bản vẽ là [7171].
      - text: 换 [九 六 二 零] 模具。
        meaning: Thay sang khuôn [9620].
      - text: 工号 [三 幺 零 五 八]，过来。
        meaning: Mã nhân viên [31058], lại đây.
      - text: 批号 [二 七 零 幺 四]，先 隔离。
        meaning: Lô [27014], cách ly trước đã.
      - text: 订单 号 是 [八 八 幺 零 六]。
        meaning: Số đơn hàng là [88106].
      - text: 序列号 [幺 九 四，七 幺 二]。
        meaning: Số sê-ri là [194712].

  - id: hundreds
    title: Hàng trăm
    description: 105 hay 150?
    items:
      - text: 先 做 [一百] 个。
        meaning: Làm trước [100] cái.
        unit: cái
      - text: 去 领 [五百] 颗 螺丝。
        meaning: Đi lĩnh [500] con vít.
        unit: con
      - text: 每 箱 装 [两百] 个。
        meaning: Mỗi thùng đóng [200] cái.
        unit: cái
      - text: 每 小时 做 [一百 二十] 个。
        meaning: Mỗi giờ làm [120] cái.
        unit: cái
      - text: 烙铁 调 到 [三百 五十] 度。
        meaning: Chỉnh mỏ hàn đến [350] độ.
        unit: °C
      - text: 炉温 [两百 四十 五] 度。
        meaning: Nhiệt độ lò là [245] độ.
        unit: °C
      - text: 抽检 [一百 二十 五] 个。
        meaning: Kiểm xác suất [125] cái.
        unit: cái
      - text: 还 差 [一百 零 五] 个。
        meaning: Còn thiếu [105] cái.
        unit: cái
      - text: 还 差 [一百 五]。
        meaning: Còn thiếu [150] cái.
        unit: cái
      - text: 一共 [三百 一十] 箱。
        meaning: Tổng cộng [310] thùng.
        unit: thùng
      - text: 良品 [四百 一十 四] 个。
        meaning: Hàng đạt có [414] cái.
        unit: cái
      - text: 良品 [四百 四十] 个。
        meaning: Hàng đạt có [440] cái.
        unit: cái
      - text: 库存 还 有 [六百 零 八] 个。
        meaning: Tồn kho còn [608] cái.
        unit: cái
      - text: 库存 还 有 [六百 八]。
        meaning: Tồn kho còn [680] cái.
        unit: cái
      - text: 夜班 做 了 [九百 七十 六] 个。
        meaning: Ca đêm làm được [976] cái.
        unit: cái
      - text: 今天 要 做 [七百 二]。
        meaning: Hôm nay phải làm [720] cái.
        unit: cái
      - text: 退货 [两百 零 二] 件。
        meaning: Trả lại [202] chiếc.
        unit: chiếc
      - text: 毛重 [八百 一十 七] 公斤。
        meaning: Cả bì nặng [817] kg.
        unit: kg

  - id: thousands
    title: Hàng nghìn
    description: Sản lượng và cách nói tắt
    items:
      - text: 今天 做 [三千] 个。
        meaning: Hôm nay làm [3.000] cái.
        unit: cái
      - text: 这 批 有 [两千] 个。
        meaning: Lô này có [2.000] cái.
        unit: cái
      - text: 先 出 [一千 两百] 个。
        meaning: Xuất trước [1.200] cái.
        unit: cái
      - text: 去 领 [四千 五百] 颗 电阻。
        meaning: Đi lĩnh [4.500] con điện trở.
        unit: con
      - text: 今天 目标 [一千 五]。
        meaning: Mục tiêu hôm nay là [1.500] cái.
        unit: cái
      - text: 转速 调 到 [两千 八]。
        meaning: Chỉnh tốc độ quay đến [2.800] vòng/phút.
        unit: vòng/phút
      - text: 白班 做 了 [三千 六]。
        meaning: Ca ngày làm được [3.600] cái.
        unit: cái
      - text: 还 剩 [一千 零 五] 个。
        meaning: Còn lại [1.005] cái.
        unit: cái
      - text: 还 剩 [一千 零 五十] 个。
        meaning: Còn lại [1.050] cái.
        unit: cái
      - text: 还 差 [两千 二]。
        meaning: Còn thiếu [2.200] cái.
        unit: cái
      - text: 一共 [五千 六百 八十] 个。
        meaning: Tổng cộng [5.680] cái.
        unit: cái
      - text: 转速 降 到 [一千 八]。
        meaning: Giảm tốc độ quay xuống [1.800] vòng/phút.
        unit: vòng/phút
      - text: 投入 [四千 零 四十] 片。
        meaning: Đưa vào chuyền [4.040] tấm.
        unit: tấm
      - text: 产出 [三千 九百 一十 四] 片。
        meaning: Ra chuyền [3.914] tấm.
        unit: tấm
      - text: 订单 数量 是 [七千 五]。
        meaning: Số lượng đơn hàng là [7.500] cái.
        unit: cái
      - text: 库存 [八千 零 六] 个。
        meaning: Tồn kho [8.006] cái.
        unit: cái
      - text: 全检 [六千 两百 零 七] 个。
        meaning: Kiểm toàn bộ [6.207] cái.
        unit: cái
      - text: 昨天 产量 [九千 一百 七十 二]。
        meaning: Sản lượng hôm qua là [9.172] cái.
        unit: cái

  - id: measurements
    title: Số đo
    description: Số lẻ có dấu phẩy
    items:
      - text: 间隙 [零 点(decimal) 五] 毫米。
        meaning: Khe hở [0,5] mm.
        unit: mm
      - text: 厚度 [一(digit) 点(decimal) 二] 毫米。
        meaning: Dày [1,2] mm.
        unit: mm
      - text: 电压 [三 点(decimal) 三] 伏。
        meaning: Điện áp [3,3] V.
        unit: V
      - text: 用 [六 点(decimal) 八] 的 钻头。
        meaning: Dùng mũi khoan [6,8] mm.
        unit: mm
      - text: 余量 留 [零 点(decimal) 三]。
        meaning: Chừa lượng dư [0,3] mm.
        unit: mm
      - text: 毛重 [十二 点(decimal) 六] 公斤。
        meaning: Cả bì nặng [12,6] kg.
        unit: kg
      - text: 电池 电压 [三 点(decimal) 八 五] 伏。
        meaning: Điện áp pin [3,85] V.
        unit: V
      - text: 深度 [十 点(decimal) 四] 毫米。
        meaning: Sâu [10,4] mm.
        unit: mm
      - text: 宽度 [十四 点(decimal) 七] 毫米。
        meaning: Rộng [14,7] mm.
        unit: mm
      - text: 长度 [四十 点(decimal) 一(digit)] 毫米。
        meaning: Dài [40,1] mm.
        unit: mm
      - text: 公差 正负 [零 点(decimal) 零 五]。
        meaning: Dung sai cộng trừ [0,05] mm.
        unit: mm
      - text: 内孔 大 了 [零 点(decimal) 零 二]。
        meaning: Lỗ trong bị lớn [0,02] mm.
        unit: mm
      - text: 今天 加班 [两 个 半] 小时。
        meaning: Hôm nay tăng ca [2,5] tiếng.
        unit: tiếng
      - text: 钢网 厚度 [零 点(decimal) 一(digit) 二]。
        meaning: Khuôn in thiếc dày [0,12] mm.
        unit: mm
      - text: 直径 [十九 点(decimal) 九 八]。
        meaning: Đường kính [19,98] mm.
        unit: mm
      - text: 再 烘烤 [一 个 半] 小时。
        meaning: Sấy thêm [1,5] tiếng.
        unit: tiếng
      - text: 孔距 [二十 五 点(decimal) 零 四]。
        meaning: Khoảng cách lỗ [25,04] mm.
        unit: mm
      - text: 跳动 [零 点(decimal) 零 零 八]。
        meaning: Độ đảo [0,008] mm.
        unit: mm

  - id: percentages
    title: Phần trăm
    description: Tỉ lệ đạt, tỉ lệ lỗi
    items:
      - text: 抽检 [百分之 十]。
        meaning: Kiểm xác suất [10]%.
        unit: '%'
      - text: 不良率 [百分之 三]。
        meaning: Tỉ lệ lỗi là [3]%.
        unit: '%'
      - text: 倍率 调 到 [百分之 五十]。
        meaning: Chỉnh mức tốc độ về [50]%.
        unit: '%'
      - text: 良率 只 有 [百分之 九十]。
        meaning: Tỉ lệ đạt chỉ có [90]%.
        unit: '%'
      - text: 产量 要 增加 [百分之 二十]。
        meaning: Sản lượng phải tăng [20]%.
        unit: '%'
      - text: 目标 是 [百分之 九十 八]。
        meaning: Mục tiêu là [98]%.
        unit: '%'
      - text: 湿度 到 [百分之 六十 五] 了。
        meaning: Độ ẩm lên đến [65]% rồi.
        unit: '%'
      - text: 划伤 占 [百分之 四十]。
        meaning: Lỗi xước chiếm [40]%.
        unit: '%'
      - text: 划伤 占 [百分之 十四]。
        meaning: Lỗi xước chiếm [14]%.
        unit: '%'
      - text: 充电 到 [百分之 七十]。
        meaning: Sạc đến [70]%.
        unit: '%'
      - text: 这 批 要 [百分之百] 检查。
        meaning: Lô này phải kiểm [100]%.
        unit: '%'
      - text: 不良率 [百分之 二 点(decimal) 五]。
        meaning: Tỉ lệ lỗi là [2,5]%.
        unit: '%'
      - text: 报废 了 [百分之 零 点(decimal) 八]。
        meaning: Đã báo phế [0,8]%.
        unit: '%'
      - text: 今天 良率 [百分之 九十 九 点(decimal) 二]。
        meaning: Tỉ lệ đạt hôm nay là [99,2]%.
        unit: '%'
      - text: 产量 下降 了 [百分之 一(digit) 点(decimal) 七]。
        meaning: Sản lượng giảm [1,7]%.
        unit: '%'
      - text: 夜班 良率 [百分之 九十 六 点(decimal) 四]。
        meaning: Tỉ lệ đạt ca đêm là [96,4]%.
        unit: '%'
      - text: 虚焊 占 [百分之 零 点(decimal) 三 五]。
        meaning: Lỗi hàn giả chiếm [0,35]%.
        unit: '%'
      - text: 不良率 降 到 [百分之 零 点(decimal) 零 六]。
        meaning: Tỉ lệ lỗi giảm còn [0,06]%.
        unit: '%'

  - id: ten-thousands
    title: Hàng vạn
    description: Đơn hàng lớn, tiền lương
    items:
      - text: 这个 订单 [一万] 个。
        meaning: Đơn này [10.000] cái.
        unit: cái
      - text: 明天 出货 [两万] 个。
        meaning: Ngày mai xuất [20.000] cái.
        unit: cái
      - text: 夜班 补贴 [五 万]。
        meaning: Phụ cấp ca đêm [50.000] đồng.
        unit: đồng
      - text: 库存 [一万 两千] 个。
        meaning: Tồn kho [12.000] cái.
        unit: cái
      - text: 饭卡 里 还 有 [三 万 五千]。
        meaning: Thẻ ăn còn [35.000] đồng.
        unit: đồng
      - text: 这个 星期 要 做 [一万 五]。
        meaning: Tuần này phải làm [15.000] cái.
        unit: cái
      - text: 还 差 [两万 四]。
        meaning: Còn thiếu [24.000] cái.
        unit: cái
      - text: 这个 月 目标 [十 万] 个。
        meaning: Mục tiêu tháng này là [100.000] cái.
        unit: cái
      - text: 已经 做 了 [十四 万] 个。
        meaning: Đã làm được [140.000] cái.
        unit: cái
      - text: 全勤奖 [四十 万]。
        meaning: Tiền chuyên cần [400.000] đồng.
        unit: đồng
      - text: 一共 [一万 零 五百] 个。
        meaning: Tổng cộng [10.500] cái.
        unit: cái
      - text: 社保 扣(deduct) [六十 三 万]。
        meaning: Bảo hiểm trừ [630.000] đồng.
        unit: đồng
      - text: 奖金 [一百 万]。
        meaning: Tiền thưởng [1.000.000] đồng.
        unit: đồng
      - text: 加班费 [两百 万]。
        meaning: Tiền tăng ca [2.000.000] đồng.
        unit: đồng
      - text: 底薪 [五百 八十 万]。
        meaning: Lương cơ bản [5.800.000] đồng.
        unit: đồng
      - text: 上 个 月 产量 [八 万 六千 四百]。
        meaning: Sản lượng tháng trước là [86.400] cái.
        unit: cái
      - text: 这个 月 工资 [九百 五十 万]。
        meaning: Lương tháng này [9.500.000] đồng.
        unit: đồng
      - text: 加上 奖金，一共 [一千 两百 万]。
        meaning: Cộng cả thưởng là [12.000.000] đồng.
        unit: đồng

glossary:
  - { hanzi: 机, pinyin: jī, meaning: máy }
  - { hanzi: 线, pinyin: xiàn, meaning: chuyền }
  - { hanzi: 双, pinyin: shuāng, meaning: đôi }
  - { hanzi: 层, pinyin: céng, meaning: lớp }
  - { hanzi: 领, pinyin: lǐng, meaning: lĩnh }
  - { hanzi: 一刻, pinyin: yī kè, meaning: 15 phút }
  - { hanzi: 住, pinyin: zhù, meaning: ở }
  - { hanzi: 打, pinyin: dǎ, meaning: gọi điện }
  - { hanzi: 分机, pinyin: fēn jī, meaning: số máy lẻ }
  - { hanzi: 度, pinyin: dù, meaning: độ }
  - { hanzi: 一十, pinyin: yī shí, meaning: mười }
  - { hanzi: 公斤, pinyin: gōng jīn, meaning: ki-lô-gam }
  - { hanzi: 留, pinyin: liú, meaning: chừa lại }
  - { hanzi: 百分之百, pinyin: bǎi fēn zhī bǎi, meaning: trăm phần trăm }
  - { hanzi: 加上, pinyin: jiā shàng, meaning: cộng thêm }
