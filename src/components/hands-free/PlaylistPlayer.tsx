import { StyleSheet, View } from 'react-native';

import type { ArtName } from '@/src/components/art/artPaths';
import { LineArt } from '@/src/components/art/LineArt';
import { NowPlaying } from '@/src/components/hands-free/NowPlaying';
import { PlayerControls } from '@/src/components/hands-free/PlayerControls';
import { PlayerHeader } from '@/src/components/hands-free/PlayerHeader';
import { PlaylistSummary } from '@/src/components/hands-free/PlaylistSummary';
import { usePlaylistPlayback } from '@/src/components/hands-free/usePlaylistPlayback';
import { AppText } from '@/src/components/ui/AppText';
import { LightStatusBar } from '@/src/components/ui/LightStatusBar';
import { ProgressBar } from '@/src/components/ui/ProgressBar';
import { Screen } from '@/src/components/ui/Screen';
import { ScreenBody } from '@/src/components/ui/ScreenBody';
import { ScreenFooter } from '@/src/components/ui/ScreenFooter';
import type { PlaylistItem } from '@/src/data/playlists';
import { calculatePlaylistMinutes, getCycle } from '@/src/domain/handsFree';
import { useIsCompact } from '@/src/hooks/useIsCompact';
import { useAppSelector } from '@/src/hooks/useStore';
import { selectSettings } from '@/src/store/selectors';
import { handsFreeStrings } from '@/src/strings/handsFree';

type Props = {
  art: ArtName;
  title: string;
  items: PlaylistItem[];
  formatPosition: (position: number, count: number) => string;
};

export function PlaylistPlayer({ art, title, items, formatPosition }: Props) {
  const settings = useAppSelector(selectSettings);
  const isCompact = useIsCompact();
  const { itemIndex, stepIndex, isPlaying, playItem, togglePlaying } = usePlaylistPlayback(items);
  const item = items[itemIndex];
  if (!item) return <PlaylistSummary title={title} onReplay={() => playItem(0)} />;
  const step = getCycle(item, settings)[stepIndex];

  return (
    <Screen background="primary">
      <LightStatusBar />
      <PlayerHeader />
      <ScreenBody contentContainerStyle={styles.body}>
        {!isCompact && <LineArt name={art} size={104} color="onFill" />}
        <AppText variant="label" color="onFill" isCentered>
          {title}
        </AppText>
        <NowPlaying item={item} phase={isPlaying && step ? step.phase : 'paused'} />
      </ScreenBody>
      <ScreenFooter>
        <ProgressBar
          ratio={(itemIndex + 1) / items.length}
          height={8}
          color="onFill"
          background="onFillTranslucent"
        />
        <View style={styles.progressTexts}>
          <AppText variant="caption" color="onFill">
            {formatPosition(itemIndex + 1, items.length)}
          </AppText>
          <AppText variant="caption" color="onFill">
            {handsFreeStrings.remaining(calculatePlaylistMinutes(items.slice(itemIndex), settings))}
          </AppText>
        </View>
        <PlayerControls
          isPlaying={isPlaying}
          onToggle={togglePlaying}
          onSkip={(offset) => playItem(itemIndex + offset)}
        />
      </ScreenFooter>
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: { alignItems: 'center' },
  progressTexts: { flexDirection: 'row', justifyContent: 'space-between' },
});
