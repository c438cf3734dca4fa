export const sessionStrings = {
  leave: 'Dừng lại',
  stay: 'Học tiếp',
  xp: 'XP',
  accuracy: 'Chính xác',
  noAccuracy: '–',
  streak: 'Ngày liền',
  newBadge: 'Huy hiệu mới',
};
