import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { PlayButton } from '@/src/components/chinese/PlayButton';
import { useIsCompact } from '@/src/hooks/useIsCompact';
import { chineseStrings } from '@/src/strings/chinese';
import { spacing } from '@/src/theme/tokens';

type Props = { audioFile: string; trailing?: ReactNode; onUnavailable?: () => void };

export const SIDE_CONTROL_SIZE = 52;

/** A screen's main clip: it plays at once, and can be replayed at either speed. */
export function PlayControls({ audioFile, trailing, onUnavailable }: Props) {
  const size = useIsCompact() ? 60 : 72;
  return (
    <View style={styles.row}>
      <PlayButton
        audioFile={audioFile}
        variant="slow"
        label={chineseStrings.playSlowly}
        size={SIDE_CONTROL_SIZE}
        onUnavailable={onUnavailable}
      />
      <PlayButton
        audioFile={audioFile}
        variant="primary"
        size={size}
        isAutoPlayed
        onUnavailable={onUnavailable}
      />
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: spacing.xl },
});
