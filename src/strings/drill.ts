export const drillStrings = {
  categories: {
    vocab: 'Từ vựng',
    listening: 'Nghe',
    tone: 'Thanh điệu',
    grammar: 'Ngữ pháp',
    wordOrder: 'Trật tự từ',
  },
  emptyTitle: 'Chưa có gì để luyện',
  emptyMessage: 'Học xong một bài là có từ để luyện.',
  missed: 'Nên xem lại',
  playMissed: (meaning: string) => `Nghe “${meaning}”`,
  summaryTitle: 'Luyện xong rồi!',
  done: 'Xong',
  leaveTitle: 'Dừng bài luyện?',
  leaveMessage: 'Số XP vừa nhận vẫn được giữ, nhưng lần sau bài luyện sẽ bắt đầu lại.',
};
