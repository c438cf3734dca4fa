export const phraseStrings = {
  title: 'Câu cần gấp',
  hint: 'Chạm vào câu để phóng to cho họ xem.',
  openHint: 'Phóng to cho người khác xem',
  playPhrase: (meaning: string) => `Nghe: ${meaning}`,
  playAloud: 'Phát tiếng',
  screenStaysOn: 'Màn hình luôn sáng',
};
