import { screen } from '@testing-library/react-native';

import { openNextLesson, passExercises } from '@/dev/testing/lessonActions';
import { advanceTime, pressButton, readStoredData, setAppState } from '@/dev/testing/renderApp';
import { openReview, reviewCard } from '@/dev/testing/reviewActions';
import { createDeckSeed } from '@/dev/testing/testCards';
import { NOW_MS } from '@/dev/testing/testClock';
import { getTestLesson } from '@/dev/testing/testLesson';
import { listWordIds } from '@/src/data/vocabulary';
import { DAY_MS, MINUTE_MS } from '@/src/domain/timestamp';

const UNDO_LABEL = 'Chọn lại cho thẻ vừa ôn';
const twoCardSeed = createDeckSeed(['小心', '图纸'], NOW_MS);

test('"Good" makes a card of a just-completed lesson due in 1 day, in state learning', async () => {
  const { exercises, words, createExerciseSeed } = getTestLesson('cnc');
  await openNextLesson(createExerciseSeed(exercises.at(-1)!));
  await passExercises(exercises.slice(-1));
  await pressButton('Về trang chủ');
  await pressButton(/thẻ đến hạn ôn/);

  await reviewCard('Nhớ');

  const card = (await readStoredData()).cards[words[0]!.id]!;
  expect(card.state).toBe('learning');
  expect((Date.parse(card.due) - Date.now()) / DAY_MS).toBeCloseTo(1, 4);
});

test('the most overdue card comes first', async () => {
  const overdueSeed = createDeckSeed(['电阻'], NOW_MS - DAY_MS);

  await openReview({ cards: { ...twoCardSeed.cards, ...overdueSeed.cards } });

  expect(screen.getByLabelText('电阻')).toBeOnTheScreen();
});

test('each grade shows its next interval', async () => {
  await openReview(createDeckSeed(['图纸'], NOW_MS, { reps: 2, intervalDays: 6 }));

  await pressButton('Xem nghĩa');

  expect(screen.getByLabelText(/^Quên,/)).toHaveTextContent(/10 phút/);
  expect(screen.getByLabelText(/^Khó,/)).toHaveTextContent(/7 ngày/);
  expect(screen.getByLabelText(/^Nhớ,/)).toHaveTextContent(/15 ngày/);
  expect(screen.getByLabelText(/^Dễ,/)).toHaveTextContent(/20 ngày/);
});

describe('after the first of two grades', () => {
  beforeEach(async () => {
    await openReview(twoCardSeed);
    await reviewCard('Quên');
  });

  test('undo shows the card again', async () => {
    await pressButton(UNDO_LABEL);

    expect(screen.getByLabelText('小心')).toBeOnTheScreen();
    expect(screen.getByText('Còn 2 thẻ')).toBeOnTheScreen();
  });

  test('undo restores the stored card and XP', async () => {
    await pressButton(UNDO_LABEL);

    expect(await readStoredData()).toMatchObject({ ...twoCardSeed, xpByDay: { '2027-01-13': 0 } });
  });

  test('leaving the foreground makes the grade final', async () => {
    await setAppState('background');
    await setAppState('active');

    expect(screen.queryByLabelText(UNDO_LABEL)).toBeNull();
  });

  test('leaving the screen makes the grade final', async () => {
    await pressButton('Thoát');
    await pressButton(/^1 thẻ đến hạn ôn/);

    expect(screen.queryByLabelText(UNDO_LABEL)).toBeNull();
  });

  test('the second grade leads to a summary with the forgotten word', async () => {
    await reviewCard('Dễ');

    expect(screen.getByText('Bạn vừa ôn 2 thẻ')).toBeOnTheScreen();
    expect(screen.getByText('50%')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: '小心, cẩn thận' })).toBeOnTheScreen();
  });

  test('a card that is no longer due is left out of the summary', async () => {
    jest.setSystemTime(NOW_MS - MINUTE_MS);

    await reviewCard('Dễ');

    expect(screen.getByText('Bạn vừa ôn 1 thẻ')).toBeOnTheScreen();
  });
});

test('a round ends after 20 cards and offers the rest', async () => {
  await openReview(createDeckSeed(listWordIds(['basics']).slice(0, 23), NOW_MS));

  for (let cardIndex = 0; cardIndex < 20; cardIndex++) await reviewCard('Nhớ');
  await pressButton('Ôn tiếp 3 thẻ');

  expect(screen.getByText('Còn 3 thẻ')).toBeOnTheScreen();
});

test('a badge earned in an unfinished round is announced on leaving', async () => {
  const xpByDay = { '2027-01-11': 10, '2027-01-12': 10, '2027-01-13': 8 };
  await openReview({ ...twoCardSeed, xpByDay });
  await reviewCard('Nhớ');

  await pressButton('Thoát');

  expect(screen.getByText(/^Huy hiệu mới: /)).toBeOnTheScreen();
});

describe('with no card due', () => {
  test('the screen shows the next due time', async () => {
    await openReview(createDeckSeed(['小心'], NOW_MS + DAY_MS));

    expect(screen.getByText('Không có thẻ nào đến hạn')).toBeOnTheScreen();
    expect(screen.getByText('Thẻ tiếp theo đến hạn lúc 09:00 ngày mai.')).toBeOnTheScreen();
  });

  test('a card that falls due can be reviewed without leaving the screen', async () => {
    await openReview(createDeckSeed(['小心'], NOW_MS + MINUTE_MS));

    await advanceTime(2 * MINUTE_MS);
    await pressButton('Ôn ngay');

    expect(screen.getByLabelText('小心')).toBeOnTheScreen();
  });

  test('an empty deck leads to the next lesson', async () => {
    await openReview();

    await pressButton('Học bài mới');

    expect(screen.getByText(getTestLesson('basics').words[0]!.meaningVi)).toBeOnTheScreen();
  });
});
