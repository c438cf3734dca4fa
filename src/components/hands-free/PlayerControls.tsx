import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/src/components/ui/IconButton';
import { useIsCompact } from '@/src/hooks/useIsCompact';
import { handsFreeStrings } from '@/src/strings/handsFree';
import { spacing } from '@/src/theme/tokens';

type Props = { isPlaying: boolean; onToggle: () => void; onSkip: (offset: 1 | -1) => void };

export function PlayerControls({ isPlaying, onToggle, onSkip }: Props) {
  const toggleSize = useIsCompact() ? 68 : 92;
  return (
    <View style={styles.row}>
      <IconButton
        icon="skip-previous"
        label={handsFreeStrings.previous}
        size={68}
        color="onFill"
        onPress={() => onSkip(-1)}
      />
      <IconButton
        icon={isPlaying ? 'pause' : 'play'}
        label={isPlaying ? handsFreeStrings.pause : handsFreeStrings.play}
        size={toggleSize}
        color="primary"
        background="onFill"
        onPress={onToggle}
      />
      <IconButton
        icon="skip-next"
        label={handsFreeStrings.next}
        size={68}
        color="onFill"
        onPress={() => onSkip(1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxl,
    marginVertical: spacing.sm,
  },
});
