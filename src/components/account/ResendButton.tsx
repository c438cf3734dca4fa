import { useEffect, useState } from 'react';

import { Button } from '@/src/components/ui/Button';
import { type Challenge, getResendDelaySeconds } from '@/src/domain/account';
import { useAppDispatch } from '@/src/hooks/useStore';
import { requestSignInCode } from '@/src/store/actions';
import { accountStrings } from '@/src/strings/account';

type Props = { challenge: Challenge; isDisabled: boolean };

const TICK_INTERVAL_MS = 1000;
const strings = accountStrings.code;

export function ResendButton({ challenge, isDisabled }: Props) {
  const dispatch = useAppDispatch();
  const [now, setNow] = useState(Date.now);
  // Derived from the clock, because timers stop while the learner is in the mail or SMS app.
  const delaySeconds = getResendDelaySeconds(challenge, now);
  const isWaiting = delaySeconds > 0;

  useEffect(() => {
    if (!isWaiting) return;
    const interval = setInterval(() => setNow(Date.now()), TICK_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [isWaiting]);

  return (
    <Button
      label={isWaiting ? strings.resendCountdown(delaySeconds) : strings.resend}
      icon={isWaiting ? 'timer-outline' : 'refresh'}
      variant="text"
      isDisabled={isWaiting || isDisabled}
      onPress={() => dispatch(requestSignInCode(challenge))}
    />
  );
}
