import { useNavigation } from '@react-navigation/native';

import { IdentifierRow } from '@/src/components/account/IdentifierRow';
import { ProgressTiles } from '@/src/components/account/ProgressTiles';
import { ResetRow } from '@/src/components/account/ResetRow';
import { Banner } from '@/src/components/ui/Banner';
import { IconTile } from '@/src/components/ui/IconTile';
import { ListRow } from '@/src/components/ui/ListRow';
import { ListSection } from '@/src/components/ui/ListSection';
import { Notice } from '@/src/components/ui/Notice';
import { useAppDispatch, useAppSelector } from '@/src/hooks/useStore';
import { dismissSessionExpiry } from '@/src/store/actions';
import { selectAccountIdentifier, selectIsSessionExpired } from '@/src/store/selectors';
import { accountStrings } from '@/src/strings/account';

const strings = accountStrings.intro;

function ExpiredSession() {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const identifier = useAppSelector(selectAccountIdentifier);

  function staySignedOut() {
    dispatch(dismissSessionExpiry());
    navigation.goBack();
  }

  return (
    <>
      <Banner
        art="offline"
        title={strings.expiredTitle}
        message={strings.expiredMessage}
        isWarning
      />
      <ListSection>
        {identifier !== null && (
          <IdentifierRow identifier={identifier} description={strings.lastAccount} />
        )}
        <ListRow
          title={strings.staySignedOut}
          leading={<IconTile icon="cloud-off-outline" />}
          onPress={staySignedOut}
        />
      </ListSection>
    </>
  );
}

export function SignedOutOverview() {
  const isSessionExpired = useAppSelector(selectIsSessionExpired);

  return (
    <>
      {isSessionExpired ? (
        <ExpiredSession />
      ) : (
        <Banner art="phone" title={strings.title} message={strings.message} />
      )}
      <Notice severity="warning" icon="alert-outline" message={strings.reinstallWarning} />
      <ProgressTiles />
      <ListSection title={accountStrings.dataSection}>
        <ResetRow />
      </ListSection>
    </>
  );
}
