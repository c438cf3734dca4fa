import type { Billing } from '@/src/services/billing/billing';

/** The adapter of a build without a billing library: the store is always unavailable. */
export function createUnavailableBilling(): Billing {
  return {
    getPlan: async () => null,
    buyRemoveAds: async () => 'unavailable',
    restore: async () => 'unavailable',
  };
}
