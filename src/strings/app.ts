export const appStrings = {
  tabs: { Home: 'Trang chủ', Stats: 'Thống kê', Settings: 'Cài đặt' },
  crashTitle: 'Ứng dụng gặp trục trặc',
  crashMessage: 'Những gì bạn đã học vẫn còn nguyên. Hãy thử mở lại.',
  loadFailedTitle: 'Chưa mở được bài đã học',
  loadFailedMessage: 'Tiến độ của bạn vẫn nằm trong máy. Hãy thử lại, hoặc tắt máy rồi bật lại.',
  corruptDataTitle: 'Một phần tiến độ bị lỗi',
  corruptDataMessage:
    'Có một phần dữ liệu trong máy không đọc được; phần còn lại vẫn nguyên. Nếu bạn có tài khoản, phần thiếu sẽ được lấy lại khi có mạng.',
  acknowledge: 'Đã hiểu',
  writeFailed: 'Chưa lưu được tiến độ. Ứng dụng sẽ tự thử lại; hãy xem máy có bị đầy bộ nhớ không.',
};
