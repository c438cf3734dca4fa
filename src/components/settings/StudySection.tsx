import { useState } from 'react';

import { AudioSpeedOptions } from '@/src/components/settings/AudioSpeedOptions';
import { DailyGoalOptions } from '@/src/components/settings/DailyGoalOptions';
import { TrackSheet } from '@/src/components/tracks/TrackSheet';
import { BottomSheet } from '@/src/components/ui/BottomSheet';
import { IconTile } from '@/src/components/ui/IconTile';
import { ListRow } from '@/src/components/ui/ListRow';
import { ListSection } from '@/src/components/ui/ListSection';
import { SwitchRow } from '@/src/components/ui/SwitchRow';
import { getTrack } from '@/src/data/catalog';
import type { Settings } from '@/src/domain/settings';
import { getDailyGoalXp } from '@/src/domain/xp';
import { useAppDispatch, useAppSelector } from '@/src/hooks/useStore';
import { updateSettings } from '@/src/store/actions';
import { selectSettings } from '@/src/store/selectors';
import { settingsStrings } from '@/src/strings/settings';

export function StudySection() {
  const dispatch = useAppDispatch();
  const { activeTrackId, dailyGoalMin, audioSpeed, showViReading, hanziScript } =
    useAppSelector(selectSettings);
  const [openSheet, setOpenSheet] = useState<'track' | 'dailyGoal' | 'audioSpeed'>();
  const closeSheet = () => setOpenSheet(undefined);

  function saveSettings(changes: Partial<Settings>) {
    dispatch(updateSettings(changes));
    closeSheet();
  }

  return (
    <>
      <ListSection title={settingsStrings.studySection}>
        <ListRow
          title={settingsStrings.track}
          description={getTrack(activeTrackId).titleVi}
          leading={<IconTile icon="factory" />}
          onPress={() => setOpenSheet('track')}
        />
        <ListRow
          title={settingsStrings.dailyGoal}
          description={settingsStrings.goalSummary(dailyGoalMin, getDailyGoalXp(dailyGoalMin))}
          leading={<IconTile icon="bullseye-arrow" />}
          onPress={() => setOpenSheet('dailyGoal')}
        />
        <ListRow
          title={settingsStrings.audioSpeed}
          description={settingsStrings.speeds[audioSpeed].title}
          leading={<IconTile icon="speedometer" />}
          onPress={() => setOpenSheet('audioSpeed')}
        />
        <SwitchRow
          title={settingsStrings.viReading}
          description={settingsStrings.viReadingDescription}
          icon="account-voice"
          isOn={showViReading}
          onChange={(isOn) => saveSettings({ showViReading: isOn })}
        />
        <SwitchRow
          title={settingsStrings.taiwanMode}
          description={settingsStrings.taiwanModeDescription}
          icon="ideogram-cjk-variant"
          isOn={hanziScript === 'traditional'}
          onChange={(isOn) => saveSettings({ hanziScript: isOn ? 'traditional' : 'simplified' })}
        />
      </ListSection>

      {openSheet === 'track' && <TrackSheet onClose={closeSheet} />}
      {openSheet === 'dailyGoal' && (
        <BottomSheet title={settingsStrings.dailyGoal} onClose={closeSheet}>
          <DailyGoalOptions
            dailyGoalMin={dailyGoalMin}
            onChange={(minutes) => saveSettings({ dailyGoalMin: minutes })}
          />
        </BottomSheet>
      )}
      {openSheet === 'audioSpeed' && (
        <BottomSheet title={settingsStrings.audioSpeed} onClose={closeSheet}>
          <AudioSpeedOptions
            audioSpeed={audioSpeed}
            onChange={(speed) => saveSettings({ audioSpeed: speed })}
          />
        </BottomSheet>
      )}
    </>
  );
}
