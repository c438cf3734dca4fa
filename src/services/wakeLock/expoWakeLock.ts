import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import type { WakeLock } from '@/src/services/wakeLock/wakeLock';

/** Without the lock the screen only dims as usual, which needs no message. */
function ignoreRefusal(): void {}

export function createExpoWakeLock(): WakeLock {
  let lockCount = 0;
  return {
    acquire() {
      lockCount += 1;
      const tag = `wake-lock-${lockCount}`;
      const activation = activateKeepAwakeAsync(tag);
      activation.catch(ignoreRefusal);
      return () => void activation.then(() => deactivateKeepAwake(tag)).catch(ignoreRefusal);
    },
  };
}
