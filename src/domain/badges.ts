import type { Card, EarnedBadge, LessonProgress } from '@/src/domain/records';
import type { Timestamp } from '@/src/domain/timestamp';

export type BadgeRule = 'streak' | 'lessons' | 'words' | 'perfect';

export type Badge = { id: string; titleVi: string; rule: BadgeRule; threshold: number };

/** The longest streak, and the numbers of finished lessons, learned words and perfect lessons. */
export type BadgeCounts = Record<BadgeRule, number>;

/** `count` runs from 0 to `threshold`. */
export type BadgeProgress = Badge & { count: number; earnedAt?: Timestamp };

// IDs are stored and synced, so the rule and threshold of a released badge must not change.
function defineBadge(rule: BadgeRule, threshold: number, titleVi: string): Badge {
  return { id: `${rule}-${threshold}`, titleVi, rule, threshold };
}

export const BADGES: Badge[] = [
  defineBadge('lessons', 1, 'Ca đầu tiên'),
  defineBadge('lessons', 10, 'Qua thử việc'),
  defineBadge('lessons', 30, 'Thợ chính'),
  defineBadge('lessons', 60, 'Tổ trưởng'),
  defineBadge('lessons', 120, 'Quản đốc'),
  defineBadge('streak', 3, 'Vào guồng'),
  defineBadge('streak', 7, 'Trọn một tuần'),
  defineBadge('streak', 14, 'Đều như máy'),
  defineBadge('streak', 30, 'Chuyên cần'),
  defineBadge('streak', 100, 'Bền như thép'),
  defineBadge('words', 20, 'Bỏ túi vài từ'),
  defineBadge('words', 100, 'Đủ đồ nghề'),
  defineBadge('words', 250, 'Nghe là hiểu'),
  defineBadge('words', 500, 'Kho từ vựng'),
  defineBadge('words', 900, 'Từ điển sống'),
  defineBadge('perfect', 1, 'Hàng đạt chuẩn'),
  defineBadge('perfect', 5, 'Chắc tay'),
  defineBadge('perfect', 15, 'Mắt QC'),
  defineBadge('perfect', 30, 'Chuẩn từng li'),
  defineBadge('perfect', 60, 'Bàn tay vàng'),
];

export function getBadgeCounts(
  longestStreak: number,
  completedLessons: LessonProgress[],
  cards: Card[],
): BadgeCounts {
  return {
    streak: longestStreak,
    lessons: completedLessons.length,
    words: cards.length,
    perfect: completedLessons.filter(({ bestAccuracy }) => bestAccuracy === 1).length,
  };
}

/** Returns the badges whose rule is met and that are not among `earnedBadges`. */
export function findNewBadges(counts: BadgeCounts, earnedBadges: EarnedBadge[]): Badge[] {
  const earnedIds = new Set(earnedBadges.map(({ id }) => id));
  return BADGES.filter(
    ({ id, rule, threshold }) => counts[rule] >= threshold && !earnedIds.has(id),
  );
}

export function getBadgeProgress(
  counts: BadgeCounts,
  earnedBadges: EarnedBadge[],
): BadgeProgress[] {
  return BADGES.map((badge) => {
    const earnedAt = earnedBadges.find(({ id }) => id === badge.id)?.earnedAt;
    const count = earnedAt ? badge.threshold : Math.min(counts[badge.rule], badge.threshold);
    return { ...badge, count, earnedAt };
  });
}
