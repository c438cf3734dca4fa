import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useStore } from 'react-redux';

const REFRESH_INTERVAL_MS = 30_000;

/**
 * Returns the time in epoch milliseconds. While the screen is focused, it refreshes periodically
 * and on every action, which includes the app's return to the foreground.
 */
export function useNow(): number {
  const store = useStore();
  const [now, setNow] = useState(Date.now);

  useFocusEffect(
    useCallback(() => {
      const refreshNow = () => setNow(Date.now());
      refreshNow();
      const interval = setInterval(refreshNow, REFRESH_INTERVAL_MS);
      const unsubscribe = store.subscribe(refreshNow);
      return () => {
        clearInterval(interval);
        unsubscribe();
      };
    }, [store]),
  );

  return now;
}
