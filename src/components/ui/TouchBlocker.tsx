import { noop } from 'es-toolkit';
import { createContext, type ReactNode, useCallback, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { DOUBLE_TAP_DELAY_MS } from '@/src/components/ui/DoubleTapGuard';

type Props = { children: ReactNode };

/** A function that makes the whole app ignore touches for the length of a double tap. */
export const BlockTouchesContext = createContext<() => void>(noop);

export function TouchBlocker({ children }: Props) {
  const [isBlocking, setIsBlocking] = useState(false);
  const blockTouches = useCallback(() => setIsBlocking(true), []);

  useEffect(() => {
    if (!isBlocking) return;
    const timeout = setTimeout(() => setIsBlocking(false), DOUBLE_TAP_DELAY_MS);
    return () => clearTimeout(timeout);
  }, [isBlocking]);

  return (
    <BlockTouchesContext value={blockTouches}>
      {children}
      {isBlocking && <View collapsable={false} style={StyleSheet.absoluteFill} />}
    </BlockTouchesContext>
  );
}
