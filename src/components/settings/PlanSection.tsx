import { useNavigation } from '@react-navigation/native';
import { ActivityIndicator } from 'react-native';

import { IconTile } from '@/src/components/ui/IconTile';
import { ListRow } from '@/src/components/ui/ListRow';
import { ListSection } from '@/src/components/ui/ListSection';
import { useRestorePurchases } from '@/src/hooks/useRestorePurchases';
import { useAppSelector } from '@/src/hooks/useStore';
import { selectAdsRemoved } from '@/src/store/selectors';
import { removeAdsStrings } from '@/src/strings/removeAds';
import { settingsStrings } from '@/src/strings/settings';
import { useColors } from '@/src/theme/useColors';

export function PlanSection() {
  const colors = useColors();
  const navigation = useNavigation();
  const adsRemoved = useAppSelector(selectAdsRemoved);
  const { restorePurchases, isRestoring } = useRestorePurchases();

  return (
    <ListSection title={settingsStrings.planSection}>
      <ListRow
        title={removeAdsStrings.title}
        description={
          adsRemoved ? settingsStrings.adsRemovedDescription : settingsStrings.removeAdsDescription
        }
        leading={<IconTile icon={adsRemoved ? 'check-decagram' : 'television-off'} />}
        onPress={() => navigation.navigate('RemoveAds')}
      />
      <ListRow
        title={removeAdsStrings.restore}
        description={settingsStrings.restorePurchasesDescription}
        aria-busy={isRestoring}
        leading={<IconTile icon="restore" />}
        trailing={isRestoring && <ActivityIndicator color={colors.accent} />}
        onPress={() => void restorePurchases()}
      />
    </ListSection>
  );
}
