export type Plan = {
  adsRemoved: boolean;
  /** The price as the store formats it, with its period if it has one. */
  priceLabel: string;
};

export type PurchaseResult = 'purchased' | 'cancelled' | 'failed' | 'unavailable';
export type RestoreResult = 'restored' | 'notPurchased' | 'unavailable';

/** The app store's remove-ads plan. No method rejects: each failure is a result. */
export interface Billing {
  /** Resolves to null if the store cannot be reached. Never prompts the learner. */
  getPlan(): Promise<Plan | null>;
  buyRemoveAds(): Promise<PurchaseResult>;
  restore(): Promise<RestoreResult>;
}
