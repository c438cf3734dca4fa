const formatSpeed = (speed: number) => `${String(speed).replace('.', ',')}×`;

export const chineseStrings = {
  play: 'Nghe',
  playSlowly: 'Nghe chậm',
  playSentence: 'Nghe cả câu',
  audioUnavailable: 'Không có âm thanh',
  speed: formatSpeed,
  speedLabel: (speed: number) => `Tốc độ đọc ${formatSpeed(speed)}`,
  speedHint: 'Đổi giữa đọc chậm và đọc thường',
  tokenHint: 'Nghe và xem nghĩa của từ này',
  viReading: (reading: string) => `Đọc là ${reading}`,
  hanViet: (reading: string) => `Hán Việt: ${reading}`,
  traditional: 'Phồn thể',
  simplified: 'Giản thể',
  taiwanTerm: 'Ở Đài Loan',
};
