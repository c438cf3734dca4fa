import { Illustration } from '@/src/components/art/Illustration';
import { StartLessonButton } from '@/src/components/lesson/StartLessonButton';
import { AppText } from '@/src/components/ui/AppText';
import { BottomSheet } from '@/src/components/ui/BottomSheet';
import { Button } from '@/src/components/ui/Button';
import type { SetId } from '@/src/domain/extendedSets';
import { useAppSelector } from '@/src/hooks/useStore';
import { selectIsOnline } from '@/src/store/selectors';
import { drillStrings } from '@/src/strings/drill';
import { extendedPracticeStrings as strings } from '@/src/strings/extendedPractice';
import { removeAdsStrings } from '@/src/strings/removeAds';

type Props = {
  setId: SetId;
  hasLearnedWords: boolean;
  isAdPending: boolean;
  onWatchAd: () => void;
  onRemoveAds: () => void;
  onClose: () => void;
};

export function UnlockSheet({
  setId,
  hasLearnedWords,
  isAdPending,
  onWatchAd,
  onRemoveAds,
  onClose,
}: Props) {
  const isOnline = useAppSelector(selectIsOnline);

  return (
    <BottomSheet title={strings.unlockTitle(strings.sets[setId].title)} onClose={onClose}>
      <Illustration name={isOnline ? 'lock' : 'offline'} />
      {!isOnline && (
        <AppText role="alert" variant="subheading" isCentered>
          {strings.offline}
        </AppText>
      )}
      <AppText color="textMuted" isCentered>
        {hasLearnedWords ? strings.unlockMessage : drillStrings.emptyMessage}
      </AppText>
      {hasLearnedWords ? (
        <>
          <Button
            icon="play-box-outline"
            label={strings.watchAd}
            isDisabled={!isOnline}
            isLoading={isAdPending}
            onPress={onWatchAd}
          />
          <Button variant="tonal" label={removeAdsStrings.title} onPress={onRemoveAds} />
        </>
      ) : (
        <StartLessonButton onBeforeStart={onClose} />
      )}
    </BottomSheet>
  );
}
