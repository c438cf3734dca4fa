export const settingsStrings = {
  studySection: 'Học tập',
  track: 'Ngành học',
  dailyGoal: 'Mục tiêu mỗi ngày',
  goalMinutes: (minutes: number) => `${minutes} phút mỗi ngày`,
  goalSummary: (minutes: number, xp: number) => `${minutes} phút · ${xp} XP`,
  goalDescriptions: { 5: 'Vừa một lần giải lao', 10: 'Vừa một chuyến xe' },
  goalXp: (xp: number) => `${xp} XP`,
  audioSpeed: 'Tốc độ đọc',
  speeds: {
    1: { title: 'Bình thường · 1×', description: 'Quen dần với lời nói trong xưởng' },
    0.75: { title: 'Chậm · 0,75×', description: 'Nghe rõ từng âm, từng thanh' },
  },
  viReading: 'Cách đọc kiểu Việt',
  viReadingDescription: 'Hiện ở từ khó của các ngành. Phần Cơ bản thì luôn hiện.',
  taiwanMode: 'Chế độ Đài Loan',
  taiwanModeDescription: 'Dùng chữ phồn thể, hiện cách gọi ở Đài Loan trước.',

  reminderSection: 'Lời nhắc',
  dailyReminderDescription: 'Đúng giờ bạn đã chọn',
  reminderTime: 'Giờ nhắc',
  done: 'Xong',
  dueReminderDescription: (cardCount: number) =>
    `Khi có từ ${cardCount} thẻ đến hạn. Mỗi ngày một lần, không chuông.`,
  permissionNote: 'Máy chưa cho Vào Ca gửi thông báo nên chưa nhắc được. Bạn vẫn học bình thường.',
  requestPermission: 'Cho phép thông báo',
  openSystemSettings: 'Mở cài đặt của máy',

  planSection: 'Quảng cáo',
  removeAdsDescription: 'Mở mọi bộ luyện thêm. Bài học luôn miễn phí.',
  adsRemovedDescription: 'Đã tắt. Mọi bộ luyện thêm đều mở.',
  restorePurchasesDescription: 'Khi cài lại hoặc đổi máy',

  infoSection: 'Thông tin',
  aboutDescription: 'Phiên bản, nội dung, dữ liệu',
  licensesDescription: 'Giọng đọc, phông chữ, thư viện',
};
