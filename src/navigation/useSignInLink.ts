import type { NavigationContainerRef } from '@react-navigation/native';
import { useEffect } from 'react';
import { Linking } from 'react-native';

import { parseLinkToken } from '@/src/domain/account';
import { useAppStore } from '@/src/hooks/useStore';
import type { StackParamList } from '@/src/navigation/routes';
import { verifyEmailLink } from '@/src/store/actions';
import { selectIsSignedIn } from '@/src/store/selectors';

/**
 * Verifies an email link that starts or resumes the app, and shows the result in Account.
 * React Navigation's `linking` prop would keep the single-use token in the navigation state, and
 * by default drops a launch URL that a slow phone takes over 150 ms to report.
 */
export function useSignInLink(navigationRef: NavigationContainerRef<StackParamList>): void {
  const store = useAppStore();

  useEffect(() => {
    function handleUrl(url: string | null) {
      const linkToken = url && parseLinkToken(url);
      // Android reports the launch URL again each time it restores the app from Recents.
      if (!linkToken || selectIsSignedIn(store.getState())) return;
      navigationRef.navigate('Account');
      void store.dispatch(verifyEmailLink(linkToken));
    }

    void Linking.getInitialURL().then(handleUrl);
    const subscription = Linking.addEventListener('url', ({ url }) => handleUrl(url));
    return () => subscription.remove();
  }, [navigationRef, store]);
}
