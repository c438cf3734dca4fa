export const reminderStrings = {
  daily: {
    name: 'Nhắc học mỗi ngày',
    title: 'Đến giờ học tiếng Trung rồi',
    body: 'Vài phút hôm nay, vào ca nghe dễ hơn.',
  },
  due: {
    name: 'Nhắc ôn thẻ',
    title: (count: number) => `${count} thẻ đến hạn ôn`,
    body: 'Ôn lại một lượt kẻo quên nhé.',
  },
  timeLabel: 'Nhắc mỗi ngày lúc',
  customTime: 'Chọn giờ khác',
  presets: {
    dayShift: { title: 'Ca ngày', description: 'Sau bữa tối' },
    nightShift: { title: 'Ca đêm', description: 'Trước giờ làm' },
    lunchBreak: { title: 'Nghỉ trưa', description: 'Sau bữa trưa' },
  },
};
