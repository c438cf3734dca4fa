import { FormTitle } from '@/src/components/account/FormTitle';
import { useAccountErrorMessage } from '@/src/components/account/useAccountErrorMessage';
import { Button } from '@/src/components/ui/Button';
import { Notice } from '@/src/components/ui/Notice';
import { ScreenBody } from '@/src/components/ui/ScreenBody';
import { ScreenFooter } from '@/src/components/ui/ScreenFooter';
import { TextField } from '@/src/components/ui/TextField';
import type { SignInMethod } from '@/src/domain/account';
import { useAppSelector } from '@/src/hooks/useStore';
import { selectIsAccountRequestPending } from '@/src/store/selectors';
import { accountStrings } from '@/src/strings/account';

type Props = {
  method: SignInMethod;
  identifier: string;
  onChange: (identifier: string) => void;
  onSubmit: () => void;
};

const INPUT_TYPES = { phone: 'tel', email: 'email' } as const;
/** The longest email address that SMTP allows. */
const MAX_IDENTIFIER_LENGTH = 254;

export function IdentifierForm({ method, identifier, onChange, onSubmit }: Props) {
  const isPending = useAppSelector(selectIsAccountRequestPending);
  const errorMessage = useAccountErrorMessage();
  const { title, label, placeholder } = accountStrings.methods[method];
  const isEmpty = identifier.trim() === '';

  return (
    <>
      <ScreenBody>
        <FormTitle title={title} />
        <TextField
          label={label}
          placeholder={placeholder}
          hint={accountStrings.identifierHint}
          error={errorMessage}
          value={identifier}
          maxLength={MAX_IDENTIFIER_LENGTH}
          inputMode={INPUT_TYPES[method]}
          autoComplete={INPUT_TYPES[method]}
          autoCapitalize="none"
          autoCorrect={false}
          autoFocus
          enterKeyHint="send"
          submitBehavior="submit"
          onChangeText={onChange}
          onSubmitEditing={isEmpty ? undefined : onSubmit}
        />
        <Notice icon="information-outline" message={accountStrings.separateAccounts} />
      </ScreenBody>
      <ScreenFooter>
        <Button
          label={accountStrings.sendCode}
          isDisabled={isEmpty}
          isLoading={isPending}
          onPress={onSubmit}
        />
      </ScreenFooter>
    </>
  );
}
