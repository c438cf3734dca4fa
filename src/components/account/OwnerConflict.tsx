import { usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';

import { AppText } from '@/src/components/ui/AppText';
import { Button } from '@/src/components/ui/Button';
import { DoubleTapGuard } from '@/src/components/ui/DoubleTapGuard';
import { ListSection } from '@/src/components/ui/ListSection';
import { Notice } from '@/src/components/ui/Notice';
import { RadioRow } from '@/src/components/ui/RadioRow';
import { ScreenBody } from '@/src/components/ui/ScreenBody';
import { ScreenFooter } from '@/src/components/ui/ScreenFooter';
import { useAnnouncement } from '@/src/hooks/useAnnouncement';
import { useIsCompact } from '@/src/hooks/useIsCompact';
import { useAppDispatch, useAppSelector } from '@/src/hooks/useStore';
import { cancelSignIn, resolveOwnerConflict } from '@/src/store/actions';
import { selectAccountIdentifier, selectHasUnsyncedChanges } from '@/src/store/selectors';
import { accountStrings } from '@/src/strings/account';
import { commonStrings } from '@/src/strings/common';

const strings = accountStrings.conflict;

/** Asks what a sign-in does with local progress that belongs to another account. */
export function OwnerConflict() {
  const dispatch = useAppDispatch();
  const isCompact = useIsCompact();
  const ownerIdentifier = useAppSelector(selectAccountIdentifier);
  const hasUnsyncedChanges = useAppSelector(selectHasUnsyncedChanges);
  const [choice, setChoice] = useState<'replace' | 'merge'>('replace');
  useAnnouncement(strings.title);
  // Going back cancels, so that the phone's next user cannot finish this sign-in.
  usePreventRemove(true, () => dispatch(cancelSignIn()));

  return (
    <>
      <ScreenBody>
        <AppText role="heading" variant={isCompact ? 'heading' : 'title'}>
          {strings.title}
        </AppText>
        <AppText color="textMuted">{strings.message(ownerIdentifier)}</AppText>
        <ListSection>
          <RadioRow
            title={strings.replace}
            description={strings.replaceDescription}
            isSelected={choice === 'replace'}
            onPress={() => setChoice('replace')}
          />
          <RadioRow
            title={strings.merge}
            description={strings.mergeDescription}
            isSelected={choice === 'merge'}
            onPress={() => setChoice('merge')}
          />
        </ListSection>
        <Button label={strings.cancel} variant="text" onPress={() => dispatch(cancelSignIn())} />
      </ScreenBody>
      <ScreenFooter>
        {choice === 'replace' && hasUnsyncedChanges && (
          <Notice severity="warning" icon="alert-outline" message={strings.unsyncedWarning} />
        )}
        <DoubleTapGuard>
          <Button
            label={commonStrings.continue}
            onPress={() => dispatch(resolveOwnerConflict(choice))}
          />
        </DoubleTapGuard>
      </ScreenFooter>
    </>
  );
}
