import { sortBy } from 'es-toolkit';
import { useState } from 'react';

import { DailyProgressCard } from '@/src/components/extendedPractice/DailyProgressCard';
import { SetRow } from '@/src/components/extendedPractice/SetRow';
import { UnlockSheet } from '@/src/components/extendedPractice/UnlockSheet';
import { useAdUnlock } from '@/src/components/extendedPractice/useAdUnlock';
import { StartLessonButton } from '@/src/components/lesson/StartLessonButton';
import { Button } from '@/src/components/ui/Button';
import { IconTile } from '@/src/components/ui/IconTile';
import { ListRow } from '@/src/components/ui/ListRow';
import { ListSection } from '@/src/components/ui/ListSection';
import { Screen } from '@/src/components/ui/Screen';
import { ScreenBody } from '@/src/components/ui/ScreenBody';
import { ScreenFooter } from '@/src/components/ui/ScreenFooter';
import { ScreenHeader } from '@/src/components/ui/ScreenHeader';
import { type DailySet, getDailySets, type SetId } from '@/src/domain/extendedSets';
import { toLocalDate } from '@/src/domain/localDate';
import { useNow } from '@/src/hooks/useNow';
import { useAppSelector } from '@/src/hooks/useStore';
import type { ScreenProps } from '@/src/navigation/routes';
import {
  selectAdsRemoved,
  selectAttempts,
  selectCards,
  selectUnlockedSetIds,
} from '@/src/store/selectors';
import { extendedPracticeStrings as strings } from '@/src/strings/extendedPractice';
import { removeAdsStrings } from '@/src/strings/removeAds';

/** Returns the unfinished set of the primary action: unlocked sets first, then the least answered. */
function findNextSet(sets: DailySet[]): DailySet | undefined {
  const unfinishedSets = sets.filter((set) => set.answeredCount < set.exerciseCount);
  return sortBy(unfinishedSets, ['isLocked', 'answeredCount'])[0];
}

export function ExtendedPracticeScreen({ navigation }: ScreenProps<'ExtendedPractice'>) {
  const today = toLocalDate(useNow());
  const adsRemoved = useAppSelector(selectAdsRemoved);
  const unlockedSetIds = useAppSelector((state) => selectUnlockedSetIds(state, today));
  const attempts = useAppSelector(selectAttempts);
  const hasLearnedWords = useAppSelector((state) => selectCards(state).length > 0);
  const { unlockWithAd, isAdPending } = useAdUnlock();
  const [sheetSetId, setSheetSetId] = useState<SetId>();
  const closeSheet = () => setSheetSetId(undefined);

  const sets = getDailySets({ today, adsRemoved, unlockedSetIds, attempts });
  const nextSet = findNextSet(sets);

  function openSet({ id, isLocked }: DailySet) {
    if (isLocked) setSheetSetId(id);
    else navigation.navigate('ExtendedSet', { setId: id });
  }

  function openPlan() {
    closeSheet();
    navigation.navigate('RemoveAds');
  }

  async function watchAd(setId: SetId) {
    const isUnlocked = await unlockWithAd(setId);
    closeSheet();
    // The learner may have left the screen while the ad was loading.
    if (isUnlocked && navigation.isFocused()) navigation.navigate('ExtendedSet', { setId });
  }

  return (
    <Screen>
      <ScreenHeader title={strings.title} />
      <ScreenBody hasBottomInset={!nextSet}>
        <DailyProgressCard sets={sets} hasLearnedWords={hasLearnedWords} />
        <ListSection>
          {sets.map((set) => (
            <SetRow key={set.id} set={set} onPress={() => openSet(set)} />
          ))}
        </ListSection>
        {!adsRemoved && (
          <ListSection>
            <ListRow
              leading={
                <IconTile
                  icon="lock-open-variant"
                  color="onRewardContainer"
                  background="rewardContainer"
                />
              }
              title={removeAdsStrings.title}
              description={strings.removeAdsDescription}
              onPress={openPlan}
            />
          </ListSection>
        )}
      </ScreenBody>
      {nextSet && (
        <ScreenFooter>
          {hasLearnedWords ? (
            <Button icon="play" label={strings.start} onPress={() => openSet(nextSet)} />
          ) : (
            <StartLessonButton />
          )}
        </ScreenFooter>
      )}
      {sheetSetId && (
        <UnlockSheet
          setId={sheetSetId}
          hasLearnedWords={hasLearnedWords}
          isAdPending={isAdPending}
          onWatchAd={() => void watchAd(sheetSetId)}
          onRemoveAds={openPlan}
          onClose={closeSheet}
        />
      )}
    </Screen>
  );
}
