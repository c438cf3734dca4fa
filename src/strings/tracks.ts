export const trackStrings = {
  sheetTitle: 'Chọn ngành học',
  doneLessons: (doneCount: number, lessonCount: number) =>
    `Đã xong ${doneCount} / ${lessonCount} bài`,
  mapTitle: 'Lộ trình',
  switchTrack: 'Đổi ngành học',
  unitTitle: (order: number, title: string) => `Chương ${order} · ${title}`,
  lessonStatus: { new: 'Bài mới', inProgress: 'Đang học', done: 'Đã xong' },
  lessonDescription: (status: string, minutes: number) => `${status} · ${minutes} phút`,
  bestScore: (percent: string) => `Điểm cao nhất ${percent}`,
};
