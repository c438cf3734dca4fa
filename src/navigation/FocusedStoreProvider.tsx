import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useMemo } from 'react';
import { Provider } from 'react-redux';

import { useAppStore } from '@/src/hooks/useStore';
import type { AppStore } from '@/src/store/store';

type Props = { children: ReactNode };

/**
 * Gives a screen the store's updates only while it is focused, and once on regaining focus.
 * Navigators keep covered screens mounted, and each answer in a lesson would re-render them all.
 */
export function FocusedStoreProvider({ children }: Props) {
  const store = useAppStore();
  const navigation = useNavigation();

  const focusedStore = useMemo<AppStore>(
    () => ({
      ...store,
      subscribe(listener) {
        const removeFocusListener = navigation.addListener('focus', listener);
        const unsubscribe = store.subscribe(() => {
          if (navigation.isFocused()) listener();
        });
        return () => {
          removeFocusListener();
          unsubscribe();
        };
      },
    }),
    [store, navigation],
  );

  return <Provider store={focusedStore}>{children}</Provider>;
}
