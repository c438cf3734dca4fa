import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect } from 'react';

import { useColors } from '@/src/theme/useColors';

/** Colours the native root view, which shows during screen and keyboard transitions. */
export function useRootBackground(): void {
  const { background } = useColors();

  useEffect(() => {
    void setBackgroundColorAsync(background);
  }, [background]);
}
