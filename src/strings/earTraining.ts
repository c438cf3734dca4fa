export const earTrainingStrings = {
  title: 'Luyện tai',
  skills: { number: 'Nghe số', tone: 'Thanh điệu' },
  passedLevels: (passedCount: number, levelCount: number) =>
    `Đã qua ${passedCount}/${levelCount} mức`,
  passingRule: (passingCount: number, drillLength: number) =>
    `Đúng ${passingCount}/${drillLength} câu là qua`,
  score: (correctCount: number, attemptCount: number) => `${correctCount}/${attemptCount}`,
  scoreHint: (correctCount: number, attemptCount: number) =>
    `Đúng ${correctCount} trong ${attemptCount} câu gần nhất`,
  practise: (levelTitle: string) => `Luyện: ${levelTitle}`,
  drillTitle: (skill: string, levelTitle: string) => `${skill} · ${levelTitle}`,
  toneLevels: {
    oneFour: { titleVi: 'Thanh 1 và 4', descriptionVi: 'Người Việt hay lẫn nhất' },
    twoThree: { titleVi: 'Thanh 2 và 3', descriptionVi: 'Đi lên hay trầm xuống?' },
    allTones: { titleVi: 'Cả bốn thanh', descriptionVi: 'Từ có một chữ' },
    oneFourPairs: { titleVi: 'Ghép thanh 1 và 4', descriptionVi: 'Từ có hai chữ' },
    allPairs: { titleVi: 'Ghép cả bốn thanh', descriptionVi: 'Từ có hai chữ' },
  },
  mainConfusion: (expectedTone: number, selectedTone: number) =>
    `Bạn hay nhầm thanh ${expectedTone} thành thanh ${selectedTone}. Bài luyện sẽ hỏi chỗ này nhiều hơn.`,
  primerTitle: 'Làm quen thanh điệu',
  primerDescription: 'So với dấu tiếng Việt',
  wordLabel: (pinyin: string, meaning: string) => `Nghe ${pinyin}: ${meaning}`,
};
