import { type Seed, seedStorage } from '@/dev/seedStorage';
import { createFakeKeyValueStore } from '@/dev/standIns/fakeKeyValueStore';
import { createInMemoryServer, type InMemoryServer } from '@/dev/standIns/inMemoryServer';
import { NOW_MS } from '@/dev/testing/testClock';
import { createTestServices } from '@/dev/testing/testServices';
import { getLessonOutlines } from '@/src/data/catalog';
import { getSignInMethod } from '@/src/domain/account';
import type { LessonOutline } from '@/src/domain/course';
import type { Outcome } from '@/src/domain/exercises/session';
import type { LessonSession } from '@/src/domain/lessonSession';
import { createProgress, type Progress } from '@/src/domain/progress';
import {
  type Answer,
  completeLesson,
  recordAnswer,
  requestSignInCode,
  saveLessonSession,
  verifySignInCode,
} from '@/src/store/actions';
import { openStore } from '@/src/store/openStore';

export const EMAIL = 'lan@example.com';

export const LESSONS = getLessonOutlines('basics');
export const FIRST_LESSON = LESSONS[0]!;
export const SECOND_LESSON = LESSONS[1]!;
export const FIRST_WORD_ID = FIRST_LESSON.wordIds[0]!;

const EXERCISE_COUNT = 10;

export const CORRECT_ANSWER: Answer = {
  exerciseId: `${FIRST_LESSON.id}-listening-1`,
  category: 'listening',
  wordId: FIRST_WORD_ID,
  selectedAnswer: 'Tổ trưởng ơi, máy số ba dừng rồi.',
  correct: true,
  isRetry: false,
};

beforeEach(() => {
  jest.useFakeTimers({ now: NOW_MS });
});

/** Runs every write and request that has no delay. */
export async function flushPromises(): Promise<void> {
  await jest.advanceTimersByTimeAsync(0);
}

export function createLessonSession(lessonId: string, correctCount: number): LessonSession {
  const outcomes = Array<Outcome>(correctCount).fill('correct');
  return { lessonId, contentVersion: 1, stepIndex: 15, outcomes };
}

export type TestDevice = Awaited<ReturnType<typeof launchDevice>>;

/** A null `seed` is a new install. Devices that share `server` share accounts. */
type DeviceOptions = { server?: InMemoryServer; seed?: Seed | null };

/** Starts the app without its screens, on a simulated phone with storage of its own. */
export async function launchDevice({
  server = createInMemoryServer(),
  seed = {},
}: DeviceOptions = {}) {
  const services = createTestServices(server);
  const keyValueStore = createFakeKeyValueStore();
  if (seed) await seedStorage(seed, keyValueStore);
  let { store, close } = await openStore(services, keyValueStore);

  return {
    server,
    services,
    keyValueStore,
    get dispatch() {
      return store.dispatch;
    },
    getState: () => store.getState(),
    close: () => close(),

    async restartApp() {
      await close();
      keyValueStore.limitWrites(Infinity);
      ({ store, close } = await openStore(services, keyValueStore));
      await flushPromises();
    },

    async setOnline(isOnline: boolean) {
      services.connectivity.setOnline(isOnline);
      await flushPromises();
    },

    async signIn(identifier = EMAIL) {
      const method = getSignInMethod(identifier);
      await store.dispatch(requestSignInCode({ method, identifier }));
      await store.dispatch(verifySignInCode(server.getLastMessage().code));
      await flushPromises();
    },

    /** Answers 10 exercises correctly, which earns 130 XP with the bonus. */
    async finishLesson({ id: lessonId }: LessonOutline = FIRST_LESSON) {
      for (let correctCount = 1; correctCount <= EXERCISE_COUNT; correctCount++) {
        store.dispatch(saveLessonSession(createLessonSession(lessonId, correctCount)));
        store.dispatch(recordAnswer(CORRECT_ANSWER));
      }
      const result = store.dispatch(completeLesson({ lessonId, accuracy: 1 }));
      await flushPromises();
      return result;
    },
  };
}

export async function launchSignedInDevice(options?: DeviceOptions): Promise<TestDevice> {
  const device = await launchDevice(options);
  await device.signIn();
  return device;
}

/** Returns every record that `server` holds for `email`. */
export async function readAccount(server: InMemoryServer, email = EMAIL) {
  const api = server.createClient();
  const { challengeId } = await api.requestEmailLink({ email });
  const { sessionToken } = await api.verifyEmailLink({
    challengeId,
    code: server.getLastMessage().code,
  });
  return createProgress(await api.pullChanges(sessionToken, 0));
}

export function listLessonIds(progress: Progress): string[] {
  return LESSONS.map(({ id }) => id).filter((id) => id in progress.lessonProgress);
}
