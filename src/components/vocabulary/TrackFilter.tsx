import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '@/src/components/ui/AppText';
import { PressableScale } from '@/src/components/ui/PressableScale';
import { getTracks } from '@/src/data/catalog';
import type { TrackId } from '@/src/domain/course';
import { vocabularyStrings } from '@/src/strings/vocabulary';
import { MIN_TOUCH_SIZE, radius, SCREEN_MARGIN, spacing } from '@/src/theme/tokens';
import { TrackContext, useColors } from '@/src/theme/useColors';

/** An undefined track ID stands for every track. */
type Props = { selectedTrackId?: TrackId; onSelect: (trackId?: TrackId) => void };

type ChipProps = { label: string; isSelected: boolean; onPress: () => void };

function FilterChip({ label, isSelected, onPress }: ChipProps) {
  const colors = useColors();
  return (
    <PressableScale
      role="radio"
      aria-checked={isSelected}
      hitSlop={spacing.xs}
      onPress={onPress}
      style={[styles.chip, { backgroundColor: isSelected ? colors.primary : colors.surface }]}
    >
      <AppText variant="captionStrong" color={isSelected ? 'onFill' : 'text'}>
        {label}
      </AppText>
    </PressableScale>
  );
}

export function TrackFilter({ selectedTrackId, onSelect }: Props) {
  return (
    <View role="radiogroup" aria-label={vocabularyStrings.trackFilter}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.chips}
      >
        <FilterChip
          label={vocabularyStrings.allTracks}
          isSelected={selectedTrackId === undefined}
          onPress={() => onSelect(undefined)}
        />
        {getTracks().map(({ id, titleVi }) => (
          <TrackContext key={id} value={id}>
            <FilterChip
              label={titleVi}
              isSelected={id === selectedTrackId}
              onPress={() => onSelect(id)}
            />
          </TrackContext>
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { gap: spacing.sm, paddingHorizontal: SCREEN_MARGIN, paddingVertical: spacing.md },
  chip: {
    minHeight: MIN_TOUCH_SIZE - 2 * spacing.xs,
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    borderRadius: radius.full,
  },
});
