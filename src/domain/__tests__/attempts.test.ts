import { createTestAttempts } from '@/dev/testing/testProgress';
import { calculateErrorRates, findWeakestCategory, getWeakWordIds } from '@/src/domain/attempts';
import type { Attempt } from '@/src/domain/records';
import { DAY_MS } from '@/src/domain/timestamp';

const NOW_MS = Date.parse('2027-01-13T09:00:00+07:00');
const tone = { category: 'tone', timeMs: NOW_MS, wordId: '图纸' } as const;

function getToneErrorRate(attempts: Attempt[]) {
  return calculateErrorRates(attempts, NOW_MS).find(({ category }) => category === 'tone')
    ?.errorRate;
}

describe('calculateErrorRates', () => {
  test('lists the five categories in chart order', () => {
    const categories = calculateErrorRates([], NOW_MS).map(({ category }) => category);

    expect(categories).toEqual(['vocab', 'listening', 'tone', 'grammar', 'wordOrder']);
  });

  test('gives no rate for four attempts', () => {
    expect(getToneErrorRate(createTestAttempts({ ...tone, wrongCount: 4 }))).toBeNull();
  });

  test('divides wrong by total from five attempts', () => {
    expect(getToneErrorRate(createTestAttempts({ ...tone, correctCount: 4, wrongCount: 1 }))).toBe(
      0.2,
    );
  });

  test('ignores the attempts of other categories', () => {
    const attempts = [
      ...createTestAttempts({ ...tone, correctCount: 5 }),
      ...createTestAttempts({ ...tone, category: 'vocab', wrongCount: 5 }),
    ];
    expect(getToneErrorRate(attempts)).toBe(0);
  });

  test('ignores attempts older than 30 days', () => {
    const cutoffMs = NOW_MS - 30 * DAY_MS;
    const attempts = [
      ...createTestAttempts({ ...tone, timeMs: cutoffMs, correctCount: 5 }),
      ...createTestAttempts({ ...tone, timeMs: cutoffMs - 1, wrongCount: 5 }),
    ];
    expect(getToneErrorRate(attempts)).toBe(0);
  });
});

describe('findWeakestCategory', () => {
  test('returns the category with the highest rate', () => {
    expect(
      findWeakestCategory([
        { category: 'vocab', errorRate: 0.1 },
        { category: 'tone', errorRate: 0.4 },
        { category: 'grammar', errorRate: null },
      ]),
    ).toBe('tone');
  });

  test('returns none for a learner without mistakes', () => {
    expect(findWeakestCategory([{ category: 'vocab', errorRate: 0 }])).toBeUndefined();
  });
});

describe('getWeakWordIds', () => {
  const mistake = createTestAttempts({ ...tone, wrongCount: 1 });

  test('includes a word that was last answered wrongly', () => {
    const earlier = createTestAttempts({ ...tone, timeMs: NOW_MS - 1, correctCount: 1 });
    expect(getWeakWordIds([...mistake, ...earlier], 'tone')).toEqual(['图纸']);
  });

  test('excludes a word that was since answered correctly', () => {
    const later = createTestAttempts({ ...tone, timeMs: NOW_MS + 1, correctCount: 1 });
    expect(getWeakWordIds([...later, ...mistake], 'tone')).toEqual([]);
  });

  test('excludes a mistake in another category', () => {
    expect(getWeakWordIds(mistake, 'vocab')).toEqual([]);
  });
});
