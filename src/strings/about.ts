export const aboutStrings = {
  title: 'Về Vào Ca',
  version: 'Phiên bản',
  contentSection: 'Nội dung',
  course: {
    title: 'Bài học do AI soạn',
    description:
      'Chưa có người bản ngữ kiểm tra nên có thể còn sai. Việc liên quan đến an toàn, hãy hỏi lại tổ trưởng.',
  },
  voice: {
    title: 'Giọng đọc do máy tổng hợp',
    description:
      'Ghép từ bản ghi từng âm tiết, chưa có người bản ngữ nghe lại. Người thật nói nhanh và liền hơn.',
  },
  dataSection: 'Dữ liệu của bạn',
  storedData: {
    title: 'Lưu trong máy',
    description:
      'Bài đã học, thẻ ôn, XP, huy hiệu, kết quả làm bài và cài đặt. Chưa đăng nhập thì không gửi đi đâu.',
  },
  sentData: {
    title: 'Chỉ gửi khi bạn đăng nhập',
    description:
      'Máy chủ Vào Ca giữ bản sao những mục trên, cùng email hoặc số điện thoại. Xóa tài khoản là xóa bản sao đó.',
  },
  recordings: {
    title: 'Không giữ giọng của bạn',
    description: 'Bản ghi khi tập đọc chỉ để nghe lại ngay, không lưu, không gửi.',
  },

  licensesTitle: 'Giấy phép',
  licensesIntro:
    'Vào Ca có được là nhờ những dự án mở dưới đây. Chạm vào một dòng để đọc giấy phép bằng tiếng Anh.',
  licenseCategories: {
    voice: 'Giọng đọc',
    fonts: 'Phông chữ',
    icons: 'Biểu tượng',
    data: 'Dữ liệu',
    libraries: 'Thư viện',
  },
  licenseSummary: (license: string, credit?: string) =>
    credit ? `${credit} · ${license}` : license,
};
