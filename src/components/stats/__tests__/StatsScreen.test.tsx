import { fireEvent, screen, within } from '@testing-library/react-native';

import type { Seed } from '@/dev/seedStorage';
import { advanceTime, pressButton, renderApp } from '@/dev/testing/renderApp';
import { NOW_MS } from '@/dev/testing/testClock';
import { getTestLesson } from '@/dev/testing/testLesson';
import { createOneLessonProgress, createTestAttempts } from '@/dev/testing/testProgress';
import { createProgress } from '@/src/domain/progress';
import { MINUTE_MS } from '@/src/domain/timestamp';

const tone = { category: 'tone', timeMs: NOW_MS } as const;

async function openStats(seed?: Seed) {
  await renderApp(seed);
  await pressButton('Thống kê', 'tab');
}

test('first use leads to the first lesson', async () => {
  await openStats();

  await pressButton('Học một bài');

  expect(screen.getByText(getTestLesson('basics').words[0]!.meaningVi)).toBeOnTheScreen();
});

describe('error chart', () => {
  test('10 tone attempts with 4 wrong show 40%', async () => {
    await openStats(
      createProgress({ attempts: createTestAttempts({ ...tone, correctCount: 6, wrongCount: 4 }) }),
    );

    const toneRow = screen.getByRole('button', { name: /^Thanh điệu/ });
    expect(within(toneRow).getByText('40%')).toBeOnTheScreen();
  });

  test('4 attempts are not enough data', async () => {
    await openStats(createProgress({ attempts: createTestAttempts({ ...tone, wrongCount: 4 }) }));

    expect(screen.getByLabelText('Thanh điệu, Chưa đủ dữ liệu')).toBeOnTheScreen();
  });
});

describe('weekly XP', () => {
  const xpByDay = { '2027-01-10': 90, '2027-01-11': 85, '2027-01-13': 45 };

  test('the total counts from Monday', async () => {
    await openStats({ xpByDay });

    expect(screen.getByText('130')).toBeOnTheScreen();
  });

  test('the chart labels each day that has XP', async () => {
    await openStats({ xpByDay });
    const chart = screen.getByLabelText('Thứ Hai 85 XP, Thứ Ba 0 XP, Thứ Tư 45 XP');

    fireEvent(chart, 'layout', { nativeEvent: { layout: { width: 320 } } });

    const labels = within(chart).getAllByText(/\d/, { includeHiddenElements: true });
    expect(labels.map((label) => label.props.children)).toEqual([85, 45]);
  });

  test('a new week starts while the screen is open on Sunday night', async () => {
    jest.setSystemTime(Date.parse('2027-01-17T23:59:00+07:00'));
    await openStats({ xpByDay });

    await advanceTime(2 * MINUTE_MS);

    expect(screen.getByText('Tuần trước: 130 XP')).toBeOnTheScreen();
  });
});

describe('streak calendar', () => {
  beforeEach(() =>
    openStats({
      xpByDay: { '2026-12-30': 50, '2026-12-31': 50, '2027-01-11': 8, '2027-01-12': 10 },
    }),
  );

  test('marks only the days with at least 10 XP', () => {
    expect(screen.getByLabelText(/, đã học$/)).toHaveTextContent('12');
  });

  test('shows the longest streak', () => {
    expect(screen.getByLabelText('Dài nhất 2 ngày')).toBeOnTheScreen();
  });

  test('goes back to the previous month', async () => {
    await pressButton('Tháng trước');

    expect(screen.getByLabelText('Ngày 31 tháng 12, đã học')).toBeOnTheScreen();
  });

  test('stops at the month of the first XP', async () => {
    await pressButton('Tháng trước');

    expect(screen.getByLabelText('Tháng trước')).toBeDisabled();
  });

  test('stops at the current month', () => {
    expect(screen.getByLabelText('Tháng sau')).toBeDisabled();
  });
});

describe('badges', () => {
  beforeEach(() => openStats(createOneLessonProgress()));

  test('an earned badge shows its date', async () => {
    await pressButton(/^Ca đầu tiên/);

    expect(screen.getByText('Đã nhận ngày 13/1/2027')).toBeOnTheScreen();
  });

  test('an unearned badge shows the progress toward it', async () => {
    await pressButton(/^Qua thử việc/);

    expect(screen.getByText('Đã được 1 trên 10 bài')).toBeOnTheScreen();
  });
});
