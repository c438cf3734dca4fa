export const onboardingStrings = {
  step: (stepNumber: number, stepCount: number) => `Bước ${stepNumber} trên ${stepCount}`,
  trackTitle: 'Bạn làm ở bộ phận nào?',
  trackMessage: 'Học đúng những câu tổ trưởng nói mỗi ngày. Có thể đổi bất cứ lúc nào.',
  lessonCount: (count: number) => `${count} bài`,
  signIn: 'Tôi đã có tài khoản',
  goalTitle: 'Mỗi ngày học bao lâu?',
  goalMessage: 'Học ít mà đều thì nhớ lâu. Không có mạng vẫn học được.',
  estimateLabel: 'Học xong sau khoảng',
  dayCount: (count: number) => `${count} ngày`,
  reinstallWarning:
    'Bài đã học chỉ lưu trong máy này. Nếu gỡ ứng dụng hay đổi máy khi chưa có tài khoản, bạn sẽ mất tiến độ. Có thể tạo tài khoản sau, trong Cài đặt.',
  reminderTitle: 'Nhắc bạn học lúc nào?',
  reminderMessage: 'Khi máy hỏi, hãy cho phép thông báo.',
  startWithReminders: 'Bật nhắc và bắt đầu',
  startWithoutReminders: 'Bắt đầu, không cần nhắc',
};
