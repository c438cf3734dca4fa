import { BADGES, findNewBadges, getBadgeProgress } from '@/src/domain/badges';

const ZERO_COUNTS = { streak: 0, lessons: 0, words: 0, perfect: 0 };
const EARNED_BADGE = { id: 'streak-3', earnedAt: '2027-01-09T13:00:00.000Z' };

test('badge IDs are unique', () => {
  expect(new Set(BADGES.map(({ id }) => id)).size).toBe(BADGES.length);
});

describe('findNewBadges', () => {
  test.each([
    [{ streak: 3 }, 'streak-3'],
    [{ lessons: 1 }, 'lessons-1'],
    [{ words: 20 }, 'words-20'],
    [{ perfect: 1 }, 'perfect-1'],
  ])('%p earns %s', (counts, id) => {
    expect(findNewBadges({ ...ZERO_COUNTS, ...counts }, [])).toMatchObject([{ id }]);
  });

  test('a count below the threshold earns nothing', () => {
    expect(findNewBadges({ ...ZERO_COUNTS, streak: 2, words: 19 }, [])).toEqual([]);
  });

  test('an earned badge is not earned again', () => {
    expect(findNewBadges({ ...ZERO_COUNTS, streak: 4 }, [EARNED_BADGE])).toEqual([]);
  });
});

describe('getBadgeProgress', () => {
  const badges = getBadgeProgress({ ...ZERO_COUNTS, streak: 2 }, [EARNED_BADGE]);

  test('an unearned badge has the current count', () => {
    expect(badges).toContainEqual(
      expect.objectContaining({ id: 'streak-7', count: 2, earnedAt: undefined }),
    );
  });

  test('an earned badge is complete, whatever the current count', () => {
    expect(badges).toContainEqual(expect.objectContaining({ ...EARNED_BADGE, count: 3 }));
  });
});
