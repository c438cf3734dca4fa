import { CORRECT_ANSWER, launchDevice } from '@/dev/testing/testDevice';
import { toLocalDate } from '@/src/domain/localDate';
import { recordAnswer } from '@/src/store/actions';
import { selectStreak } from '@/src/store/selectors';

/**
 * Earns 10 XP at each of `wallClockTimes` and returns the streak after each. Jest cannot change the
 * time zone, so a move is written as the jump of the wall clock that it causes.
 */
async function getStreaksAfterStudy(...wallClockTimes: string[]) {
  const device = await launchDevice({ seed: { xpByDay: { '2027-01-12': 10 } } });
  return wallClockTimes.map((time) => {
    jest.setSystemTime(new Date(time));
    device.dispatch(recordAnswer(CORRECT_ANSWER));
    return selectStreak(device.getState(), toLocalDate(Date.now()));
  });
}

test('study at 00:30, 06:30 and 07:30 in UTC+7, on two UTC dates, adds one day', async () => {
  expect(
    await getStreaksAfterStudy('2027-01-13T00:30', '2027-01-13T06:30', '2027-01-13T07:30'),
  ).toEqual([2, 2, 2]);
});

test('a move to UTC+8 at 23:30 adds one day for each local date', async () => {
  expect(
    await getStreaksAfterStudy('2027-01-13T23:30', '2027-01-14T00:30', '2027-01-14T09:00'),
  ).toEqual([2, 3, 3]);
});

test('setting the clock back a day and forward again adds nothing', async () => {
  expect(
    await getStreaksAfterStudy('2027-01-13T09:00', '2027-01-12T09:01', '2027-01-13T09:02'),
  ).toEqual([2, 1, 2]);
});
