import { clickButton, openApp } from '@/e2e/support/app';
import { captureScreen, test } from '@/e2e/support/screenshots';

test('urgent phrases', async ({ page }) => {
  await openApp(page, { settings: { activeTrackId: 'cnc' } });
  await clickButton(page, 'Câu cần gấp');
  await captureScreen(page, 'phrases');
  await clickButton(page, 'Thiếu liệu', 'tab');
  await captureScreen(page, 'phrases-material');
  await clickButton(page, 'Chỗ tôi hết liệu rồi.');
  await captureScreen(page, 'phrase-display');
  await clickButton(page, 'Đóng');
  await clickButton(page, 'Nguy hiểm', 'tab');
  await clickButton(page, /^Có người bị điện giật/);
  await captureScreen(page, 'phrase-emergency');
});
