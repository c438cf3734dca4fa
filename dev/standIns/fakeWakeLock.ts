import type { WakeLock } from '@/src/services/wakeLock/wakeLock';

type FakeWakeLock = WakeLock & { lockCount: number };

export function createFakeWakeLock(): FakeWakeLock {
  const wakeLock: FakeWakeLock = {
    lockCount: 0,
    acquire() {
      wakeLock.lockCount += 1;
      return () => {
        wakeLock.lockCount -= 1;
      };
    },
  };
  return wakeLock;
}
