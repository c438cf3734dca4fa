import fc from 'fast-check';

import { createInMemoryServer } from '@/dev/standIns/inMemoryServer';
import { NOW_MS } from '@/dev/testing/testClock';
import {
  launchSignedInDevice,
  LESSONS,
  readAccount,
  type TestDevice,
} from '@/dev/testing/testDevice';
import { TRACK_IDS } from '@/src/domain/course';
import { toLocalDate } from '@/src/domain/localDate';
import { mergeProgress } from '@/src/domain/merge';
import { createProgress, type Progress } from '@/src/domain/progress';
import { type Grade, GRADES } from '@/src/domain/scheduler';
import { HOUR_MS } from '@/src/domain/timestamp';
import {
  appBackgrounded,
  appForegrounded,
  finishReviewRound,
  gradeCard,
  undoLastGrade,
  unlockExtendedSet,
  updateSettings,
} from '@/src/store/actions';
import { selectCanUndoGrade, selectDueCards, selectSyncStatus } from '@/src/store/selectors';

const REQUEST_DELAY_MS = 100;

type Operation = { name: string; run(device: TestDevice): unknown };

function defineOperations<Value>(
  name: string,
  values: readonly Value[],
  run: (device: TestDevice, value: Value) => unknown,
) {
  return fc
    .constantFrom(...values)
    .map((value): Operation => ({ name: `${name} ${value}`, run: (device) => run(device, value) }));
}

function gradeFirstDueCard(device: TestDevice, grade: Grade) {
  const [card] = selectDueCards(device.getState(), Date.now());
  if (card) device.dispatch(gradeCard({ wordId: card.wordId, grade }));
}

const operations = fc.oneof(
  defineOperations('lesson', [0, 1, 2, 3], (device, index) => device.finishLesson(LESSONS[index])),
  { weight: 3, arbitrary: defineOperations('grade', GRADES, gradeFirstDueCard) },
  defineOperations('review', ['undo', 'finish'], (device, action) =>
    device.dispatch(action === 'undo' ? undoLastGrade() : finishReviewRound()),
  ),
  defineOperations('track', TRACK_IDS, (device, activeTrackId) =>
    device.dispatch(updateSettings({ activeTrackId })),
  ),
  defineOperations('unlock', ['listening', 'tones'], (device, setId) =>
    device.dispatch(unlockExtendedSet(setId)),
  ),
  defineOperations('online', [true, false], (device, isOnline) => device.setOnline(isOnline)),
  defineOperations('foreground', [true, false], (device, isInForeground) =>
    device.dispatch(isInForeground ? appForegrounded() : appBackgrounded()),
  ),
  defineOperations(
    'failure',
    [null, null, 'lost_response', 'internal_error'] as const,
    (device, failure) => device.server.setFailure(failure),
  ),
  defineOperations('app', ['restart'], (device) => device.restartApp()),
  defineOperations('hours', [1, 12], (_, hourCount) =>
    jest.setSystemTime(Date.now() + hourCount * HOUR_MS),
  ),
);

// Steps are often shorter than a request, so that the requests of different devices overlap.
const histories = fc.array(
  fc.record({
    deviceIndex: fc.nat(2),
    operation: operations,
    durationMs: fc.nat(2 * REQUEST_DELAY_MS),
  }),
  { minLength: 20, maxLength: 50 },
);

/** Leaves out the order of the profile's lists, and the past unlocks that each device prunes. */
function normalizeProgress({ profile, ...records }: Progress) {
  const unlocks = profile?.extendedUnlocks.filter(({ date }) => date === toLocalDate(Date.now()));
  return {
    ...records,
    ...profile,
    badges: new Set(profile?.badges),
    extendedUnlocks: new Set(unlocks),
  };
}

async function reconnectDevice(device: TestDevice) {
  await device.setOnline(true);
  device.dispatch(appBackgrounded());
  device.dispatch(appForegrounded());
}

test('three devices converge on the merge of everything that any of them held', async () => {
  const property = fc.asyncProperty(histories, async (history) => {
    jest.setSystemTime(NOW_MS);
    const server = createInMemoryServer();
    const devices = [
      await launchSignedInDevice({ server }),
      await launchSignedInDevice({ server }),
      await launchSignedInDevice({ server }),
    ];
    let expectedProgress = createProgress();
    const collectProgress = (device: TestDevice) => {
      expectedProgress = mergeProgress(expectedProgress, device.getState().progress);
    };

    server.setDelay(REQUEST_DELAY_MS);
    for (const { deviceIndex, operation, durationMs } of history) {
      const device = devices[deviceIndex]!;
      await operation.run(device);
      if (!selectCanUndoGrade(device.getState())) collectProgress(device);
      await jest.advanceTimersByTimeAsync(durationMs);
    }
    server.setFailure(null);
    server.setDelay(0);
    devices.forEach(collectProgress);
    for (const device of devices) await reconnectDevice(device);
    await jest.runAllTimersAsync();
    // The last merges may have earned badges.
    devices.forEach(collectProgress);

    const expected = normalizeProgress(expectedProgress);
    expect(normalizeProgress(await readAccount(server))).toEqual(expected);
    for (const device of devices) {
      expect(normalizeProgress(device.getState().progress)).toEqual(expected);
      expect(selectSyncStatus(device.getState())).toBe('synced');
    }
  });
  await fc.assert(property, { seed: 1, numRuns: 60 });
});
