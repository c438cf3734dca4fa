import { usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';

import { CodeForm } from '@/src/components/account/CodeForm';
import { IdentifierForm } from '@/src/components/account/IdentifierForm';
import { SignInIntro } from '@/src/components/account/SignInIntro';
import { canReuseChallenge, getSignInMethod, type SignInMethod } from '@/src/domain/account';
import { useAppDispatch, useAppSelector } from '@/src/hooks/useStore';
import { clearAccountError, requestSignInCode } from '@/src/store/actions';
import {
  selectAccountIdentifier,
  selectChallenge,
  selectIsSessionExpired,
} from '@/src/store/selectors';
import type { RootState } from '@/src/store/store';

/** A method's step is the form for its identifier. */
type Step = 'intro' | SignInMethod | 'code';

/** After a sign-out there is no suggestion, since the phone's next user may be someone else. */
function selectSuggestedIdentifier(state: RootState): string {
  const expiredIdentifier = selectIsSessionExpired(state) ? selectAccountIdentifier(state) : null;
  return selectChallenge(state)?.identifier ?? expiredIdentifier ?? '';
}

function createIdentifiers(suggestedIdentifier: string): Record<SignInMethod, string> {
  return { email: '', phone: '', [getSignInMethod(suggestedIdentifier)]: suggestedIdentifier };
}

export function SignInFlow() {
  const dispatch = useAppDispatch();
  const challenge = useAppSelector(selectChallenge);
  const suggestedIdentifier = useAppSelector(selectSuggestedIdentifier);
  const [step, setStep] = useState<Step>(challenge ? 'code' : 'intro');
  const [identifiers, setIdentifiers] = useState(() => createIdentifiers(suggestedIdentifier));

  function showStep(nextStep: Step) {
    dispatch(clearAccountError());
    setStep(nextStep);
  }

  // Going back keeps the challenge, so the code or link that was sent still works.
  usePreventRemove(step !== 'intro', () =>
    showStep(step === 'code' && challenge ? challenge.method : 'intro'),
  );

  function changeIdentifier(method: SignInMethod, identifier: string) {
    dispatch(clearAccountError());
    setIdentifiers({ ...identifiers, [method]: identifier });
  }

  async function requestCode(method: SignInMethod) {
    const identifier = identifiers[method];
    const hasCode =
      canReuseChallenge(challenge, identifier, Date.now()) ||
      (await dispatch(requestSignInCode({ method, identifier })));
    if (hasCode) showStep('code');
  }

  if (step === 'intro') return <SignInIntro onSelectMethod={showStep} />;
  if (step === 'code') {
    return challenge && <CodeForm key={challenge.challengeId} challenge={challenge} />;
  }
  return (
    <IdentifierForm
      method={step}
      identifier={identifiers[step]}
      onChange={(identifier) => changeIdentifier(step, identifier)}
      onSubmit={() => requestCode(step)}
    />
  );
}
