import { range } from 'es-toolkit';

import { planReminders } from '@/src/domain/reminderPlan';
import { createCard } from '@/src/domain/scheduler';
import { DEFAULT_SETTINGS, type Settings } from '@/src/domain/settings';

const parseTime = (dayAndTime: string) => Date.parse(`2027-01-${dayAndTime}:00+07:00`);

function createCards(count: number, due: string) {
  return range(count).map((index) => createCard(`${due}-${index}`, parseTime(due)));
}

type Options = { settings?: Partial<Settings>; lastFiredAt?: string };

/** Plans at 09:00 on the 13th. The daily reminder defaults to 20:00. */
function getPlan(cards: ReturnType<typeof createCards>, { settings, lastFiredAt }: Options = {}) {
  return planReminders({
    settings: { ...DEFAULT_SETTINGS, ...settings },
    cards,
    lastFiredAtMs: lastFiredAt ? parseTime(lastFiredAt) : null,
    nowMs: parseTime('13T09:00'),
  });
}

describe('the daily reminder', () => {
  test('is at the chosen time', () => {
    expect(getPlan([], { settings: { reminderTime: '06:30' } }).dailyTime).toBe('06:30');
  });

  test('is absent when switched off', () => {
    expect(getPlan([], { settings: { reminderOn: false } }).dailyTime).toBeNull();
  });
});

describe('the due reminder', () => {
  test('is absent with nine cards', () => {
    expect(getPlan(createCards(9, '12T09:00')).due).toBeNull();
  });

  test('is absent when switched off', () => {
    const settings = { dueReminderOn: false };

    expect(getPlan(createCards(10, '12T09:00'), { settings }).due).toBeNull();
  });

  test('fires when the tenth card falls due, with the count at that time', () => {
    const cards = [
      ...createCards(5, '20T09:00'),
      ...createCards(3, '15T14:00'),
      ...createCards(9, '12T09:00'),
    ];

    expect(getPlan(cards).due).toEqual({ count: 12, fireAtMs: parseTime('15T14:00') });
  });

  test('fires in three hours if ten cards are due already', () => {
    expect(getPlan(createCards(10, '13T09:00')).due?.fireAtMs).toBe(parseTime('13T12:00'));
  });

  test.each([
    { lastFiredAt: '13T00:10', expected: '14T09:00' },
    { lastFiredAt: '12T23:50', expected: '13T15:00' },
  ])('fires at $expected after one at $lastFiredAt', ({ lastFiredAt, expected }) => {
    const plan = getPlan(createCards(10, '13T15:00'), { lastFiredAt });

    expect(plan.due?.fireAtMs).toBe(parseTime(expected));
  });

  test.each([
    { reminderTime: '20:00', due: '13T19:59', expected: '13T19:59' },
    { reminderTime: '20:00', due: '13T20:00', expected: '14T09:00' },
    { reminderTime: '20:00', due: '13T22:00', expected: '14T09:00' },
    { reminderTime: '20:00', due: '13T22:01', expected: '13T22:01' },
    { reminderTime: '23:30', due: '14T00:30', expected: '15T09:00' },
    { reminderTime: '08:00', due: '13T09:30', expected: '14T12:00' },
  ])(
    'avoids the two hours after a $reminderTime reminder: due $due, fires $expected',
    ({ reminderTime, due, expected }) => {
      const plan = getPlan(createCards(10, due), { settings: { reminderTime } });

      expect(plan.due?.fireAtMs).toBe(parseTime(expected));
    },
  );

  test('ignores the time of a daily reminder that is switched off', () => {
    const plan = getPlan(createCards(10, '13T21:00'), { settings: { reminderOn: false } });

    expect(plan.due?.fireAtMs).toBe(parseTime('13T21:00'));
  });
});
