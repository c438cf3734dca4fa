export const extendedPracticeStrings = {
  title: 'Luyện thêm',
  heroLabel: 'Mỗi ngày năm bộ mới',
  heroTitle: 'Chăm luyện thì nhớ lâu',
  answeredToday: (count: number, total: number) => `Hôm nay đã làm ${count} / ${total} câu`,
  sets: {
    mixed: { title: 'Đầu ca', description: 'Đủ các dạng' },
    listening: { title: 'Nghe cho rõ', description: 'Nghe hiểu' },
    tones: { title: 'Đọc cho chuẩn', description: 'Thanh điệu' },
    sentences: { title: 'Ráp câu', description: 'Điền và xếp' },
    long: { title: 'Tăng ca', description: 'Tổng hợp' },
  },
  setDescription: (description: string, exerciseCount: number) =>
    `${description} · ${exerciseCount} câu`,
  score: (correctCount: number, total: number) => `Đúng ${correctCount} / ${total} câu`,
  partialProgress: (count: number, total: number) => `Đã làm ${count} / ${total} câu`,
  locked: 'Đang khóa',
  start: 'Luyện ngay',
  unlockTitle: (setTitle: string) => `Mở bộ “${setTitle}”`,
  unlockMessage: 'Xem hết một quảng cáo là được luyện bộ này cả ngày hôm nay.',
  watchAd: 'Xem quảng cáo để mở',
  offline: 'Kết nối mạng để xem quảng cáo',
  removeAdsDescription: 'Mở hết các bộ, cả khi mất mạng',
  adErrors: {
    cancelled: 'Bạn chưa xem hết quảng cáo nên bộ này chưa mở.',
    failed: 'Hiện chưa có quảng cáo để xem nên bộ này chưa mở. Bạn thử lại sau nhé.',
  },
};
