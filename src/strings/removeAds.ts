const storeUnavailable = 'Hiện chưa kết nối được với cửa hàng. Bạn thử lại sau nhé.';

export const removeAdsStrings = {
  title: 'Tắt quảng cáo',
  offer: {
    title: 'Bấm là luyện ngay',
    message: 'Không phải chờ quảng cáo.',
  },
  owned: {
    title: 'Bạn đã tắt quảng cáo',
    message: 'Cảm ơn bạn đã ủng hộ Vào Ca.',
  },
  benefits: {
    allSets: { title: 'Mở hết các bộ luyện', description: 'Mỗi ngày có năm bộ mới' },
    offline: { title: 'Không cần mạng', description: 'Ở xưởng hay trên xe đều được' },
    restore: { title: 'Đổi máy không mất gói', description: 'Chỉ cần bấm khôi phục' },
  },
  alwaysFree: 'Bài học, thẻ ôn và thống kê luôn miễn phí, dù bạn có mua gói hay không.',
  buy: 'Mua gói',
  buyAtPrice: (priceLabel: string) => `Mua gói · ${priceLabel}`,
  restore: 'Khôi phục gói đã mua',
  practise: 'Luyện thêm ngay',
  offline: 'Kết nối mạng để mua hoặc khôi phục gói.',
  priceUnavailable: 'Chưa xem được giá vì không kết nối được với cửa hàng.',
  purchaseResults: {
    purchased: 'Đã mua gói tắt quảng cáo.',
    cancelled: 'Bạn đã hủy nên chưa mua gói.',
    failed: 'Thanh toán không thành công. Bạn thử lại nhé.',
    unavailable: storeUnavailable,
  },
  restoreResults: {
    restored: 'Đã khôi phục gói tắt quảng cáo.',
    notPurchased: 'Tài khoản cửa hàng này chưa mua gói nào.',
    unavailable: storeUnavailable,
  },
};
