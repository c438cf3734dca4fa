import { useState } from 'react';

import { DueCardsRow } from '@/src/components/home/DueCardsRow';
import { GoalCard } from '@/src/components/home/GoalCard';
import { HomeHeader } from '@/src/components/home/HomeHeader';
import { NextLessonCard } from '@/src/components/home/NextLessonCard';
import { ShortcutGrid } from '@/src/components/home/ShortcutGrid';
import { TrackSheet } from '@/src/components/tracks/TrackSheet';
import { Notice } from '@/src/components/ui/Notice';
import { Screen } from '@/src/components/ui/Screen';
import { ScreenBody } from '@/src/components/ui/ScreenBody';
import { toLocalDate } from '@/src/domain/localDate';
import { useAnnouncement } from '@/src/hooks/useAnnouncement';
import { useNow } from '@/src/hooks/useNow';
import { useAppSelector } from '@/src/hooks/useStore';
import { selectIsWriteFailing } from '@/src/store/selectors';
import { appStrings } from '@/src/strings/app';

export function HomeScreen() {
  const nowMs = useNow();
  const today = toLocalDate(nowMs);
  const isWriteFailing = useAppSelector(selectIsWriteFailing);
  const [isTrackSheetOpen, setIsTrackSheetOpen] = useState(false);
  const openTrackSheet = () => setIsTrackSheetOpen(true);
  useAnnouncement(isWriteFailing ? appStrings.writeFailed : undefined);

  return (
    <Screen>
      <HomeHeader today={today} onSwitchTrack={openTrackSheet} />
      <ScreenBody>
        {isWriteFailing && (
          <Notice
            severity="error"
            icon="content-save-alert-outline"
            message={appStrings.writeFailed}
          />
        )}
        <GoalCard today={today} />
        <NextLessonCard onSwitchTrack={openTrackSheet} />
        <DueCardsRow nowMs={nowMs} />
        <ShortcutGrid />
      </ScreenBody>
      {isTrackSheetOpen && <TrackSheet onClose={() => setIsTrackSheetOpen(false)} />}
    </Screen>
  );
}
