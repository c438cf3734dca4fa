import type { Connectivity } from '@/src/services/connectivity/connectivity';
import type { ReminderPermission, Reminders } from '@/src/services/reminders/reminders';

/**
 * Behaves as `reminders`, but reports `forcedPermission` while it is set. A request for the
 * permission clears a forced `requestable`.
 */
export function addPermissionOverride(reminders: Reminders) {
  const overridden: Reminders & { forcedPermission: ReminderPermission | null } = {
    ...reminders,
    forcedPermission: null,
    permission: async () => overridden.forcedPermission ?? reminders.permission(),
    async requestPermission() {
      if (overridden.forcedPermission === 'requestable') overridden.forcedPermission = null;
      return overridden.forcedPermission ?? reminders.requestPermission();
    },
  };
  return overridden;
}

type OfflineOverride = { isForcedOffline: boolean; setForcedOffline(isForced: boolean): void };

/** Behaves as `connectivity`, but reports no network after `setForcedOffline(true)`. */
export function addOfflineOverride(connectivity: Connectivity) {
  const listeners = new Set<(isOnline: boolean) => void>();
  const overridden: Connectivity & OfflineOverride = {
    isForcedOffline: false,
    isOnline: async () => !overridden.isForcedOffline && connectivity.isOnline(),
    subscribe(listener) {
      listeners.add(listener);
      const unsubscribe = connectivity.subscribe((isOnline) =>
        listener(isOnline && !overridden.isForcedOffline),
      );
      return () => {
        listeners.delete(listener);
        unsubscribe();
      };
    },
    async setForcedOffline(isForced) {
      overridden.isForcedOffline = isForced;
      const isOnline = await overridden.isOnline();
      listeners.forEach((listener) => listener(isOnline));
    },
  };
  return overridden;
}
