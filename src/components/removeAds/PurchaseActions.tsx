import { useState } from 'react';

import { Button } from '@/src/components/ui/Button';
import { useRestorePurchases } from '@/src/hooks/useRestorePurchases';
import { useAppDispatch } from '@/src/hooks/useStore';
import { useToast } from '@/src/hooks/useToast';
import { buyPlan } from '@/src/store/actions';
import { removeAdsStrings as strings } from '@/src/strings/removeAds';

type Props = { priceLabel: string | undefined; isOnline: boolean };

export function PurchaseActions({ priceLabel, isOnline }: Props) {
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const { restorePurchases, isRestoring } = useRestorePurchases();
  const [isBuying, setIsBuying] = useState(false);

  async function startPurchase() {
    setIsBuying(true);
    const result = await dispatch(buyPlan());
    setIsBuying(false);
    showToast(strings.purchaseResults[result]);
  }

  return (
    <>
      <Button
        label={priceLabel ? strings.buyAtPrice(priceLabel) : strings.buy}
        isDisabled={!isOnline || isRestoring}
        isLoading={isBuying}
        onPress={() => void startPurchase()}
      />
      <Button
        variant="text"
        label={strings.restore}
        isDisabled={!isOnline || isBuying}
        isLoading={isRestoring}
        onPress={() => void restorePurchases()}
      />
    </>
  );
}
