import { PlanBanner } from '@/src/components/removeAds/PlanBanner';
import { PurchaseActions } from '@/src/components/removeAds/PurchaseActions';
import { usePlan } from '@/src/components/removeAds/usePlan';
import { Button } from '@/src/components/ui/Button';
import { IconTile } from '@/src/components/ui/IconTile';
import { ListRow } from '@/src/components/ui/ListRow';
import { ListSection } from '@/src/components/ui/ListSection';
import { Notice } from '@/src/components/ui/Notice';
import { Screen } from '@/src/components/ui/Screen';
import { ScreenBody } from '@/src/components/ui/ScreenBody';
import { ScreenFooter } from '@/src/components/ui/ScreenFooter';
import { ScreenHeader } from '@/src/components/ui/ScreenHeader';
import { useAppSelector } from '@/src/hooks/useStore';
import type { ScreenProps } from '@/src/navigation/routes';
import { selectAdsRemoved, selectIsOnline } from '@/src/store/selectors';
import { removeAdsStrings as strings } from '@/src/strings/removeAds';

const BENEFITS = [
  { icon: 'dumbbell', ...strings.benefits.allSets },
  { icon: 'wifi-off', ...strings.benefits.offline },
  { icon: 'cellphone-check', ...strings.benefits.restore },
] as const;

export function RemoveAdsScreen({ navigation }: ScreenProps<'RemoveAds'>) {
  const adsRemoved = useAppSelector(selectAdsRemoved);
  const isOnline = useAppSelector(selectIsOnline);
  const plan = usePlan();

  return (
    <Screen>
      <ScreenHeader title={strings.title} />
      <ScreenBody>
        {!adsRemoved && !isOnline && (
          <Notice severity="warning" icon="wifi-off" message={strings.offline} />
        )}
        {!adsRemoved && isOnline && plan === null && (
          <Notice
            severity="warning"
            icon="store-alert-outline"
            message={strings.priceUnavailable}
          />
        )}
        <PlanBanner isOwned={adsRemoved} />
        <ListSection>
          {BENEFITS.map(({ icon, title, description }) => (
            <ListRow
              key={icon}
              leading={<IconTile icon={icon} />}
              title={title}
              description={description}
            />
          ))}
        </ListSection>
        <Notice icon="school-outline" message={strings.alwaysFree} />
      </ScreenBody>
      <ScreenFooter>
        {adsRemoved ? (
          <Button label={strings.practise} onPress={() => navigation.popTo('ExtendedPractice')} />
        ) : (
          <PurchaseActions priceLabel={plan?.priceLabel} isOnline={isOnline} />
        )}
      </ScreenFooter>
    </Screen>
  );
}
