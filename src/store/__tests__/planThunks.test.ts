import { launchDevice } from '@/dev/testing/testDevice';
import type { Plan } from '@/src/services/billing/billing';
import { buyPlan, refreshPlan } from '@/src/store/actions';
import { selectAdsRemoved } from '@/src/store/selectors';

test('the plan survives a launch without the app store', async () => {
  const device = await launchDevice();
  await device.dispatch(buyPlan());

  device.services.billing.isAvailable = false;
  await device.restartApp();

  expect(selectAdsRemoved(device.getState())).toBe(true);
});

test('a refunded plan ends at the next launch', async () => {
  const device = await launchDevice();
  await device.dispatch(buyPlan());

  await device.services.billing.setOwnership('none');
  await device.restartApp();

  expect(selectAdsRemoved(device.getState())).toBe(false);
});

test('the app launches with the cached plan while the app store does not respond', async () => {
  const device = await launchDevice();
  await device.dispatch(buyPlan());

  device.services.billing.getPlan = () => new Promise(() => {});
  await device.restartApp();

  expect(selectAdsRemoved(device.getState())).toBe(true);
});

test('a plan response from before a purchase does not undo the purchase', async () => {
  const device = await launchDevice();
  let resolvePlan!: (plan: Plan) => void;
  device.services.billing.getPlan = () => new Promise((resolve) => (resolvePlan = resolve));
  const refresh = device.dispatch(refreshPlan());

  await device.dispatch(buyPlan());
  resolvePlan({ adsRemoved: false, priceLabel: '' });
  await refresh;

  expect(selectAdsRemoved(device.getState())).toBe(true);
});
