import { useEffect, useState } from 'react';

import type { Services } from '@/src/services/services';
import { openStore } from '@/src/store/openStore';
import type { AppStore } from '@/src/store/store';

/** Loads the stored progress into a store that stays open until the app unmounts. */
export function useOpenedStore(services: Services) {
  const [store, setStore] = useState<AppStore>();
  const [hasFailed, setHasFailed] = useState(false);
  const [attemptCount, setAttemptCount] = useState(1);

  useEffect(() => {
    const opening = openStore(services).then(
      (opened) => {
        setStore(opened.store);
        return opened;
      },
      () => setHasFailed(true),
    );
    return () => void opening.then((opened) => opened?.close());
  }, [services, attemptCount]);

  return { store, hasFailed, retryOpen: () => setAttemptCount(attemptCount + 1) };
}
