import { createContext, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import type { ColorScheme } from '@/src/theme/colors';

type Props = { children: ReactNode };

export const ColorSchemeContext = createContext<ColorScheme>('light');

/** Subscribes to the system's scheme once, so that each text and icon need not. */
export function ColorSchemeProvider({ children }: Props) {
  const scheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  return <ColorSchemeContext value={scheme}>{children}</ColorSchemeContext>;
}
