export type AdResult = 'earned' | 'cancelled' | 'failed';

export interface AdUnlock {
  /** Resolves when the ad closes, or to `failed` if none can be shown. Never rejects. */
  showRewardedAd(): Promise<AdResult>;
}
