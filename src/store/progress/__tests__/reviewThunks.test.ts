import { NOW_MS, TODAY } from '@/dev/testing/testClock';
import { FIRST_WORD_ID, launchDevice, type TestDevice } from '@/dev/testing/testDevice';
import { createCard } from '@/src/domain/scheduler';
import { DAY_MS } from '@/src/domain/timestamp';
import { appBackgrounded, finishReviewRound, gradeCard, undoLastGrade } from '@/src/store/actions';
import { selectCanUndoGrade, selectCard, selectDayXp, selectXpByDay } from '@/src/store/selectors';

const NEW_CARD = createCard(FIRST_WORD_ID, NOW_MS);
// One more review completes a three-day streak.
const XP_BY_DAY = { '2027-01-11': 10, '2027-01-12': 10, [TODAY]: 8 };
let device: TestDevice;

beforeEach(async () => {
  device = await launchDevice({
    seed: { cards: { [FIRST_WORD_ID]: NEW_CARD }, xpByDay: XP_BY_DAY },
  });
  device.dispatch(gradeCard({ wordId: FIRST_WORD_ID, grade: 'good' }));
});

test('a grade reschedules the card', () => {
  expect(selectCard(device.getState(), FIRST_WORD_ID)).toMatchObject({ intervalDays: 1, reps: 1 });
});

test('a grade earns 2 XP', () => {
  expect(selectDayXp(device.getState(), TODAY)).toBe(10);
});

test('a card that is not due cannot be graded', () => {
  const { progress } = device.getState();

  expect(device.dispatch(gradeCard({ wordId: FIRST_WORD_ID, grade: 'easy' }))).toBe(false);
  expect(device.getState().progress).toBe(progress);
});

test('the end of the round announces the badge that a grade earned', () => {
  expect(device.dispatch(finishReviewRound()).newBadges).toMatchObject([{ id: 'streak-3' }]);
});

describe('undo', () => {
  test('restores the card', () => {
    device.dispatch(undoLastGrade());

    expect(selectCard(device.getState(), FIRST_WORD_ID)).toEqual(NEW_CARD);
  });

  test('takes the XP back from the day that earned it', () => {
    jest.setSystemTime(NOW_MS + DAY_MS);

    device.dispatch(undoLastGrade());

    expect(selectXpByDay(device.getState())).toEqual(XP_BY_DAY);
  });

  test('takes the XP back once when dispatched twice', () => {
    device.dispatch(undoLastGrade());
    device.dispatch(undoLastGrade());

    expect(selectDayXp(device.getState(), TODAY)).toBe(8);
  });

  test('leaves no badge behind', () => {
    device.dispatch(undoLastGrade());

    expect(device.dispatch(finishReviewRound()).newBadges).toEqual([]);
  });

  test.each([
    ['the round ends', finishReviewRound],
    ['the app leaves the foreground', appBackgrounded],
  ])('is unavailable after %s', (_, createAction) => {
    device.dispatch(createAction());

    expect(selectCanUndoGrade(device.getState())).toBe(false);
  });
});
