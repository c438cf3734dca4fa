import dayjs from 'dayjs';

import type { BadgeProgress } from '@/src/domain/badges';
import { statsStrings } from '@/src/strings/stats';

/** Returns the date on which the badge was earned, or the progress toward it. */
export function describeBadge({ rule, count, threshold, earnedAt }: BadgeProgress): string {
  if (earnedAt) return dayjs(earnedAt).format(statsStrings.badgeEarnedFormat);
  return statsStrings.badgeProgress(count, threshold, statsStrings.badgeUnits[rule]);
}
