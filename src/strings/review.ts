import dayjs from 'dayjs';
import { round } from 'es-toolkit';

import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/src/domain/timestamp';

const DAYS_PER_MONTH = 30;
const DAYS_PER_YEAR = 365;

const formatDecimal = (value: number) => String(round(value, 1)).replace('.', ',');

function formatInterval(intervalDays: number): string {
  const minutes = Math.round((intervalDays * DAY_MS) / MINUTE_MS);
  const hours = Math.round((intervalDays * DAY_MS) / HOUR_MS);
  const days = Math.round(intervalDays);
  if (minutes < 60) return `${minutes} phút`;
  if (hours < 24) return `${hours} giờ`;
  if (days < 2 * DAYS_PER_MONTH) return `${days} ngày`;
  if (days < DAYS_PER_YEAR) return `${Math.round(days / DAYS_PER_MONTH)} tháng`;
  return `${formatDecimal(days / DAYS_PER_YEAR)} năm`;
}

function formatDueTime(dueMs: number, nowMs: number): string {
  const due = dayjs(dueMs);
  const time = due.format('HH:mm');
  if (due.isSame(nowMs, 'day')) return `${time} hôm nay`;
  if (due.isSame(dayjs(nowMs).add(1, 'day'), 'day')) return `${time} ngày mai`;
  return `${time} ngày ${due.format(due.isSame(nowMs, 'year') ? 'D/M' : 'D/M/YYYY')}`;
}

export const reviewStrings = {
  title: 'Ôn tập',
  remainingCards: (count: number) => `Còn ${count} thẻ`,
  undo: 'Chọn lại',
  undoLabel: 'Chọn lại cho thẻ vừa ôn',
  showPinyin: 'Hiện phiên âm',
  hidePinyin: 'Ẩn phiên âm',
  flipHint: 'Nhớ nghĩa rồi chạm để lật thẻ',
  flip: 'Xem nghĩa',
  grades: { again: 'Quên', hard: 'Khó', good: 'Nhớ', easy: 'Dễ' },
  interval: formatInterval,
  gradeLabel: (grade: string, interval: string) => `${grade}, ôn lại sau ${interval}`,
  newBadges: (titles: string[]) => `Huy hiệu mới: ${titles.join(', ')}`,

  summaryTitle: 'Ôn xong rồi!',
  partialSummaryTitle: 'Xong một lượt!',
  reviewedCards: (count: number) => `Bạn vừa ôn ${count} thẻ`,
  recallRate: 'Nhớ được',
  forgottenWords: (count: number) => `${count} từ chưa nhớ, chạm để nghe lại`,
  stillDue: (count: number) => `Còn ${count} thẻ đến hạn ôn.`,
  nextRound: (count: number) => `Ôn tiếp ${count} thẻ`,
  later: 'Để sau',
  done: 'Xong',

  noDueCards: 'Không có thẻ nào đến hạn',
  nextDue: (dueMs: number, nowMs: number) =>
    `Thẻ tiếp theo đến hạn lúc ${formatDueTime(dueMs, nowMs)}.`,
  emptyDeck: 'Học xong một bài, các từ trong bài sẽ vào đây để bạn ôn.',
  startLesson: 'Học bài mới',
  practice: 'Luyện thêm',
  openVocabulary: 'Xem từ vựng',
  newlyDueTitle: (count: number) => `${count} thẻ vừa đến hạn`,
  newlyDueMessage: 'Ôn ngay lúc này là nhớ lâu nhất.',
  startRound: 'Ôn ngay',

  flashcardTitle: 'Thẻ từ',
  cardDueNow: 'Đã đến hạn ôn',
  cardDue: (dueMs: number, nowMs: number) => `Ôn lại lúc ${formatDueTime(dueMs, nowMs)}`,
  wordLesson: (order: number, title: string) => `Chưa học · Bài ${order}: ${title}`,
  startWordLesson: 'Học bài có từ này',
};
