import { useState } from 'react';

import { CodeInput } from '@/src/components/account/CodeInput';
import { FormTitle } from '@/src/components/account/FormTitle';
import { ResendButton } from '@/src/components/account/ResendButton';
import { useAccountErrorMessage } from '@/src/components/account/useAccountErrorMessage';
import { AppText } from '@/src/components/ui/AppText';
import { Button } from '@/src/components/ui/Button';
import { FieldMessage } from '@/src/components/ui/FieldMessage';
import { ScreenBody } from '@/src/components/ui/ScreenBody';
import { ScreenFooter } from '@/src/components/ui/ScreenFooter';
import { type Challenge, normalizeSignInCode, SIGN_IN_CODE_LENGTH } from '@/src/domain/account';
import { useAppSelector, useAppStore } from '@/src/hooks/useStore';
import type { AccountError } from '@/src/store/account/accountSlice';
import { clearAccountError, verifySignInCode } from '@/src/store/actions';
import { selectAccountError, selectIsAccountRequestPending } from '@/src/store/selectors';
import { accountStrings } from '@/src/strings/account';

type Props = { challenge: Challenge };

/** Errors after which the same code cannot succeed. */
const REJECTED_CODE_ERRORS: AccountError['code'][] = [
  'invalid_code',
  'challenge_expired',
  'too_many_guesses',
];
const strings = accountStrings.code;

export function CodeForm({ challenge }: Props) {
  const { dispatch, getState } = useAppStore();
  const isPending = useAppSelector(selectIsAccountRequestPending);
  const errorMessage = useAccountErrorMessage();
  const [code, setCode] = useState('');

  async function submitCode(completeCode: string) {
    await dispatch(verifySignInCode(completeCode));
    const error = selectAccountError(getState());
    if (error && REJECTED_CODE_ERRORS.includes(error.code)) setCode('');
  }

  function changeCode(text: string) {
    const nextCode = normalizeSignInCode(text);
    if (nextCode === code) return;
    setCode(nextCode);
    dispatch(clearAccountError());
    if (nextCode.length === SIGN_IN_CODE_LENGTH) void submitCode(nextCode);
  }

  return (
    <>
      <ScreenBody>
        <FormTitle title={strings.title} />
        <AppText color="textMuted">
          {strings.sentTo} <AppText variant="bodyStrong">{challenge.identifier}</AppText>
        </AppText>
        <CodeInput code={code} hasError={errorMessage !== undefined} onChangeText={changeCode} />
        <FieldMessage
          hint={accountStrings.methods[challenge.method].codeHint}
          error={errorMessage}
        />
        <ResendButton challenge={challenge} isDisabled={isPending} />
      </ScreenBody>
      <ScreenFooter>
        <Button
          label={strings.confirm}
          isDisabled={code.length < SIGN_IN_CODE_LENGTH}
          isLoading={isPending}
          onPress={() => submitCode(code)}
        />
      </ScreenFooter>
    </>
  );
}
