import { screen, userEvent } from '@testing-library/react-native';

import { pressButton, renderApp } from '@/dev/testing/renderApp';
import { commonStrings } from '@/src/strings/common';
import { homeStrings } from '@/src/strings/home';

const SHORTCUT_LABEL = homeStrings.shortcuts.phrases;

const getButton = (name: string) => screen.getByRole('button', { name });

test('a screen ignores a tap right after it opens', async () => {
  await renderApp();
  await userEvent.press(getButton(SHORTCUT_LABEL));

  await pressButton(commonStrings.back);

  expect(getButton(commonStrings.back)).toBeOnTheScreen();
});

test('a screen ignores a tap right after it is uncovered', async () => {
  await renderApp();
  await pressButton(SHORTCUT_LABEL);
  await userEvent.press(getButton(commonStrings.back));

  await pressButton(SHORTCUT_LABEL);

  expect(screen.getByRole('tab', { name: 'Trang chủ' })).toBeSelected();
});
