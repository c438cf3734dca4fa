import type { standIns } from '@/dev/devServices';

export type ScriptedStandIns = Pick<
  typeof standIns,
  'adUnlock' | 'billing' | 'connectivity' | 'deviceVolume' | 'reminders'
>;

/** The behaviour of the stand-ins, as the dev menu shows it. */
export type StandInScript = ReturnType<typeof readScript>;

export function readScript(target: ScriptedStandIns) {
  return {
    adResult: target.adUnlock.result,
    purchaseResult: target.billing.purchaseResult,
    isOffline: target.connectivity.isForcedOffline,
    isMuted: target.deviceVolume.volume === 0,
    forcedPermission: target.reminders.forcedPermission,
  };
}

export function applyScript(target: ScriptedStandIns, script: StandInScript): void {
  target.adUnlock.result = script.adResult;
  target.billing.purchaseResult = script.purchaseResult;
  target.billing.isAvailable = !script.isOffline;
  target.connectivity.setForcedOffline(script.isOffline);
  target.deviceVolume.volume = script.isMuted ? 0 : 1;
  target.reminders.forcedPermission = script.forcedPermission;
}
