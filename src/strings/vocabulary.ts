export const vocabularyStrings = {
  title: 'Từ vựng',
  searchLabel: 'Tìm từ',
  searchPlaceholder: 'Tiếng Việt, pinyin, chữ Hán',
  clearSearch: 'Xóa ô tìm',
  trackFilter: 'Lọc theo ngành',
  allTracks: 'Tất cả',
  wordCount: (learnedCount: number, wordCount: number) =>
    `Đã học ${learnedCount} / ${wordCount} từ`,
  resultCount: (count: number) => `Tìm thấy ${count} từ`,
  learningStates: {
    unlearned: 'Chưa học',
    due: 'Cần ôn',
    learning: 'Đang học',
    mastered: 'Đã thuộc',
  },
  openFlashcard: 'Mở thẻ của từ này',
  playWord: (meaning: string) => `Nghe từ ${meaning}`,
  noResults: 'Không tìm thấy từ nào',
  noResultsHint: 'Thử gõ ngắn hơn, không cần dấu, ví dụ “dien tro” hoặc “dianzu”.',
  otherTrackResults: (count: number) => `Ngành này không có, nhưng ngành khác có ${count} từ.`,
  searchAllTracks: 'Tìm trong mọi ngành',
  showAllWords: 'Xem lại danh sách',
};
