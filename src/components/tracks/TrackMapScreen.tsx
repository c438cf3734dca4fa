import { useState } from 'react';

import { TrackSheet } from '@/src/components/tracks/TrackSheet';
import { UnitList } from '@/src/components/tracks/UnitList';
import { IconButton } from '@/src/components/ui/IconButton';
import { Screen } from '@/src/components/ui/Screen';
import { ScreenHeader } from '@/src/components/ui/ScreenHeader';
import { getTrack } from '@/src/data/catalog';
import { useAppSelector } from '@/src/hooks/useStore';
import { selectSettings } from '@/src/store/selectors';
import { trackStrings } from '@/src/strings/tracks';

export function TrackMapScreen() {
  const { activeTrackId } = useAppSelector(selectSettings);
  const [isTrackSheetOpen, setIsTrackSheetOpen] = useState(false);

  return (
    <Screen>
      <ScreenHeader
        title={trackStrings.mapTitle}
        trailing={
          <IconButton
            icon="swap-horizontal"
            label={trackStrings.switchTrack}
            onPress={() => setIsTrackSheetOpen(true)}
          />
        }
      />
      <UnitList key={activeTrackId} track={getTrack(activeTrackId)} />
      {isTrackSheetOpen && <TrackSheet onClose={() => setIsTrackSheetOpen(false)} />}
    </Screen>
  );
}
