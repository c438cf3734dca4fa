import type { AdResult, AdUnlock } from '@/src/services/adUnlock/adUnlock';

type FakeAdUnlock = AdUnlock & {
  /** The result of every ad from now on. */
  result: AdResult;
  shownAdCount: number;
};

export function createFakeAdUnlock(): FakeAdUnlock {
  const adUnlock: FakeAdUnlock = {
    result: 'earned',
    shownAdCount: 0,
    async showRewardedAd() {
      adUnlock.shownAdCount += 1;
      return adUnlock.result;
    },
  };
  return adUnlock;
}
