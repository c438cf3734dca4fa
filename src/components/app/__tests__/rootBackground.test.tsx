import { setBackgroundColorAsync } from 'expo-system-ui';
import { useColorScheme } from 'react-native';

import { renderApp } from '@/dev/testing/renderApp';
import { PALETTES } from '@/src/theme/colors';

jest.mock('expo-system-ui', () => ({ setBackgroundColorAsync: jest.fn() }));

test('the native root view is dark in dark mode', async () => {
  jest.mocked(useColorScheme).mockReturnValue('dark');

  await renderApp();

  expect(setBackgroundColorAsync).toHaveBeenLastCalledWith(PALETTES.basics.dark.background);
});
