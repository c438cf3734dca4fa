import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';

import { advanceTime, pressButton, readStoredData, renderApp } from '@/dev/testing/renderApp';
import { createOneLessonProgress } from '@/dev/testing/testProgress';
import { createTestServices } from '@/dev/testing/testServices';
import { createUnavailableBilling } from '@/src/services/billing/unavailableBilling';

const BUY = /^Mua gói/;
const RESTORE = 'Khôi phục gói đã mua';

async function openPlan(services = createTestServices()) {
  await renderApp(createOneLessonProgress(), services);
  await pressButton('Luyện thêm');
  await pressButton(/^Tắt quảng cáo/);
  return services;
}

async function openPaidSet() {
  await pressButton('Luyện thêm ngay');
  await pressButton(/^Đọc cho chuẩn/);
}

test('the buy button shows the app store’s price', async () => {
  await openPlan();

  expect(screen.getByText('Mua gói · 29.000 ₫ / tháng')).toBeOnTheScreen();
});

test('after a purchase, a set opens with no ad prompt', async () => {
  await openPlan();

  await pressButton(BUY);
  await openPaidSet();

  expect(screen.getByRole('button', { name: 'Kiểm tra' })).toBeOnTheScreen();
});

test('after a reinstall, restoring the purchase opens the sets again', async () => {
  const services = await openPlan();
  await pressButton(BUY);
  screen.unmount();
  await advanceTime(0);
  await AsyncStorage.clear();
  await services.billing.setOwnership('restorable');

  await openPlan(services);
  await pressButton(RESTORE);
  await openPaidSet();

  expect(screen.getByRole('button', { name: 'Kiểm tra' })).toBeOnTheScreen();
});

describe.each([
  { result: 'cancelled', expectedToast: /Bạn đã hủy/ },
  { result: 'failed', expectedToast: /Thanh toán không thành công/ },
] as const)('a $result purchase', ({ result, expectedToast }) => {
  beforeEach(async () => {
    const { billing } = await openPlan();
    billing.purchaseResult = result;
    await pressButton(BUY);
  });

  test('keeps the ads', async () => {
    expect((await readStoredData()).adsRemoved).toBe(false);
  });

  test('is explained in a toast', () => {
    expect(screen.getByText(expectedToast)).toBeOnTheScreen();
  });
});

test('restoring without a purchase says that there is none', async () => {
  await openPlan();

  await pressButton(RESTORE);

  expect(screen.getByText(/chưa mua gói nào/)).toBeOnTheScreen();
});

test('offline, the screen asks the learner to connect', async () => {
  const services = createTestServices();
  services.connectivity.setOnline(false);

  await openPlan(services);

  expect(screen.getByText('Kết nối mạng để mua hoặc khôi phục gói.')).toBeOnTheScreen();
});

test.each([BUY, RESTORE])(
  'in a build without billing, %s says that the store is unavailable',
  async (buttonName) => {
    const services = createTestServices();
    Object.assign(services.billing, createUnavailableBilling());
    await openPlan(services);

    await pressButton(buttonName);

    expect(screen.getByText(/^Hiện chưa kết nối được với cửa hàng/)).toBeOnTheScreen();
  },
);
