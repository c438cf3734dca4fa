import dayjs from 'dayjs';

import type { Card } from '@/src/domain/records';
import { isCardDue } from '@/src/domain/scheduler';
import type { Settings } from '@/src/domain/settings';
import { setTimeOfDay } from '@/src/domain/timeOfDay';
import { DAY_MS, HOUR_MS } from '@/src/domain/timestamp';

export const DUE_REMINDER_MIN_CARD_COUNT = 10;

/** The delay of the due reminder when enough cards are due already. */
const ALREADY_DUE_DELAY_MS = 3 * HOUR_MS;
/** No due reminder fires within this time after the daily reminder. */
const DAILY_REMINDER_COOLDOWN_MS = 2 * HOUR_MS;
// These two are more than the cooldown apart, so one of them is always outside it.
const POSTPONED_TIME = '09:00';
const ALTERNATIVE_POSTPONED_TIME = '12:00';

type DueReminder = { count: number; fireAtMs: number };

/** The notifications that should be pending. */
export type ReminderPlan = { dailyTime: string | null; due: DueReminder | null };

export const EMPTY_REMINDER_PLAN: ReminderPlan = { dailyTime: null, due: null };

type PlanInput = {
  settings: Pick<Settings, 'reminderOn' | 'reminderTime' | 'dueReminderOn'>;
  cards: Card[];
  /** When the due reminder last fired. */
  lastFiredAtMs: number | null;
  nowMs: number;
};

function isInCooldown(timeMs: number, settings: PlanInput['settings']): boolean {
  // Before today's reminder, the elapsed time counts from yesterday's.
  const elapsedMs = (timeMs - setTimeOfDay(timeMs, settings.reminderTime) + DAY_MS) % DAY_MS;
  return settings.reminderOn && elapsedMs <= DAILY_REMINDER_COOLDOWN_MS;
}

function postponeToNextDay(timeMs: number, settings: PlanInput['settings']): number {
  const postponedMs = setTimeOfDay(dayjs(timeMs).add(1, 'day').valueOf(), POSTPONED_TIME);
  return isInCooldown(postponedMs, settings)
    ? setTimeOfDay(postponedMs, ALTERNATIVE_POSTPONED_TIME)
    : postponedMs;
}

function planDueReminder({ settings, cards, lastFiredAtMs, nowMs }: PlanInput): DueReminder | null {
  const thresholdDue = cards.map(({ due }) => due).sort()[DUE_REMINDER_MIN_CARD_COUNT - 1];
  if (!settings.dueReminderOn || thresholdDue === undefined) return null;

  const thresholdMs = Date.parse(thresholdDue);
  const earliestMs = thresholdMs > nowMs ? thresholdMs : nowMs + ALREADY_DUE_DELAY_MS;
  const hasFiredThatDay = lastFiredAtMs !== null && dayjs(lastFiredAtMs).isSame(earliestMs, 'day');
  const isSkipped = hasFiredThatDay || isInCooldown(earliestMs, settings);
  const fireAtMs = isSkipped ? postponeToNextDay(earliestMs, settings) : earliestMs;
  return { count: cards.filter((card) => isCardDue(card, fireAtMs)).length, fireAtMs };
}

export function planReminders(input: PlanInput): ReminderPlan {
  const { reminderOn, reminderTime } = input.settings;
  return { dailyTime: reminderOn ? reminderTime : null, due: planDueReminder(input) };
}
