import { createFakeKeyValueStore } from '@/dev/standIns/fakeKeyValueStore';
import type { Billing, PurchaseResult } from '@/src/services/billing/billing';
import type { KeyValueStore } from '@/src/storage/keyValueStore';

/** `restorable` is a plan that the store account bought on another install. */
type PlanOwnership = 'none' | 'restorable' | 'active';

type FakeBilling = Billing & {
  /** False simulates a store that cannot be reached, as when the phone is offline. */
  isAvailable: boolean;
  /** The result of every purchase from now on. */
  purchaseResult: PurchaseResult;
  setOwnership(ownership: PlanOwnership): Promise<void>;
};

const OWNERSHIP_KEY = 'dev/planOwnership';
const PRICE_LABEL = '29.000 ₫ / tháng';

/** `storeAccount` holds the ownership. A persistent one keeps a purchase across reloads. */
export function createFakeBilling(
  storeAccount: KeyValueStore = createFakeKeyValueStore(),
): FakeBilling {
  const getOwnership = async () => (await storeAccount.getItem(OWNERSHIP_KEY)) ?? 'none';

  const billing: FakeBilling = {
    isAvailable: true,
    purchaseResult: 'purchased',
    setOwnership: (ownership) => storeAccount.setItem(OWNERSHIP_KEY, ownership),
    async getPlan() {
      if (!billing.isAvailable) return null;
      return { adsRemoved: (await getOwnership()) === 'active', priceLabel: PRICE_LABEL };
    },
    async buyRemoveAds() {
      if (!billing.isAvailable) return 'unavailable';
      if (billing.purchaseResult === 'purchased') await billing.setOwnership('active');
      return billing.purchaseResult;
    },
    async restore() {
      if (!billing.isAvailable) return 'unavailable';
      if ((await getOwnership()) === 'none') return 'notPurchased';
      await billing.setOwnership('active');
      return 'restored';
    },
  };
  return billing;
}
