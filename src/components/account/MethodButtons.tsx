import { useCallback, useEffect, useState } from 'react';

import { METHOD_ICONS } from '@/src/components/account/methodIcons';
import { Button } from '@/src/components/ui/Button';
import { Notice } from '@/src/components/ui/Notice';
import type { SignInMethod } from '@/src/domain/account';
import { useAppDispatch, useAppSelector } from '@/src/hooks/useStore';
import { loadAuthMethods } from '@/src/store/actions';
import { selectAuthMethods, selectIsOnline } from '@/src/store/selectors';
import { accountStrings } from '@/src/strings/account';
import { commonStrings } from '@/src/strings/common';

type Props = { onSelect: (method: SignInMethod) => void };

const METHODS: SignInMethod[] = ['phone', 'email'];

/** One button for each sign-in method that the server offers. */
export function MethodButtons({ onSelect }: Props) {
  const dispatch = useAppDispatch();
  const authMethods = useAppSelector(selectAuthMethods);
  const isOnline = useAppSelector(selectIsOnline);
  const [isLoading, setIsLoading] = useState(true);

  const loadMethods = useCallback(() => {
    void dispatch(loadAuthMethods()).then(() => setIsLoading(false));
  }, [dispatch]);
  useEffect(loadMethods, [loadMethods, isOnline]);

  function retryLoad() {
    setIsLoading(true);
    loadMethods();
  }

  const enabledMethods = METHODS.filter((method) => authMethods?.[`${method}Enabled`]);
  if (enabledMethods.length > 0) {
    return enabledMethods.map((method, index) => (
      <Button
        key={method}
        label={accountStrings.methods[method].select}
        icon={METHOD_ICONS[method]}
        variant={index === 0 ? 'primary' : 'tonal'}
        onPress={() => onSelect(method)}
      />
    ));
  }

  if (isLoading) {
    return <Button label={accountStrings.intro.connecting} isLoading onPress={retryLoad} />;
  }
  return (
    <>
      <Notice
        severity="error"
        icon="cloud-off-outline"
        message={accountStrings.errors[authMethods ? 'method_disabled' : 'network']}
      />
      <Button label={commonStrings.retry} onPress={retryLoad} />
    </>
  );
}
