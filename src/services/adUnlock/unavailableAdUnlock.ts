import type { AdUnlock } from '@/src/services/adUnlock/adUnlock';

/** The adapter of a build without an ad network: no ad is ever available. */
export function createUnavailableAdUnlock(): AdUnlock {
  return { showRewardedAd: async () => 'failed' };
}
