import { delay } from 'es-toolkit';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import { createExpoWakeLock } from '@/src/services/wakeLock/expoWakeLock';

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));

const activeTags = new Set<string | undefined>();

beforeEach(() => {
  activeTags.clear();
  jest.clearAllMocks();
  jest.mocked(activateKeepAwakeAsync).mockImplementation(async (tag) => {
    await Promise.resolve();
    activeTags.add(tag);
  });
  jest.mocked(deactivateKeepAwake).mockImplementation(async (tag) => void activeTags.delete(tag));
});

test('releasing one lock leaves another active', async () => {
  const wakeLock = createExpoWakeLock();
  const releaseLock = wakeLock.acquire();
  wakeLock.acquire();
  await delay(0);

  releaseLock();
  await delay(0);

  expect(activeTags.size).toBe(1);
});

test('a lock that is released before it is granted does not stay active', async () => {
  const releaseLock = createExpoWakeLock().acquire();

  releaseLock();
  await delay(0);

  expect(activeTags.size).toBe(0);
});

test('a refused lock is not deactivated', async () => {
  jest.mocked(activateKeepAwakeAsync).mockRejectedValue(new Error('NotAllowedError'));
  const releaseLock = createExpoWakeLock().acquire();

  releaseLock();
  await delay(0);

  expect(deactivateKeepAwake).not.toHaveBeenCalled();
});
