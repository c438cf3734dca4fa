import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useServices } from '@/src/hooks/useServices';
import { useAppDispatch } from '@/src/hooks/useStore';
import { appBackgrounded, appForegrounded } from '@/src/store/actions';

export function useAppLifecycle(): void {
  const dispatch = useAppDispatch();
  const { audio } = useServices();

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      // The native player would otherwise resume in the middle of a clip when the app returns.
      audio.stop();
      if (appState === 'active') dispatch(appForegrounded());
      if (appState === 'background') dispatch(appBackgrounded());
    });
    return () => subscription.remove();
  }, [audio, dispatch]);
}
