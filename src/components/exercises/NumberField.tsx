import { StyleSheet, View } from 'react-native';

import {
  OPTION_COLORS,
  type OptionStatus,
  RESULT_MARKS,
} from '@/src/components/exercises/optionStatus';
import { AppText } from '@/src/components/ui/AppText';
import { Icon } from '@/src/components/ui/Icon';
import { IconButton } from '@/src/components/ui/IconButton';
import type { ExerciseOfType } from '@/src/domain/exercises/exercise';
import { formatEntry } from '@/src/domain/exercises/numberEntry';
import { useAnnouncement } from '@/src/hooks/useAnnouncement';
import { useIsCompact } from '@/src/hooks/useIsCompact';
import { exerciseStrings } from '@/src/strings/exercises';
import { MIN_TOUCH_SIZE, radius, spacing } from '@/src/theme/tokens';
import { useColors } from '@/src/theme/useColors';

type Props = {
  exercise: ExerciseOfType<'number'>;
  entry: string;
  status: OptionStatus;
  onDelete: () => void;
};

/** The digits entered so far, with their unit. */
export function NumberField({ exercise: { format, unitVi }, entry, status, onDelete }: Props) {
  const colors = useColors();
  const isCompact = useIsCompact();
  const { background, border, text: color } = OPTION_COLORS[status];
  const resultMark = RESULT_MARKS[status];
  const digits = formatEntry(entry, format);
  useAnnouncement(digits);

  return (
    <View
      style={[
        styles.field,
        { backgroundColor: colors[background], borderColor: colors[border] },
        !isCompact && styles.tallField,
      ]}
    >
      <View
        accessible
        aria-label={exerciseStrings.numberEntry(digits, unitVi)}
        style={styles.value}
      >
        {digits ? (
          <AppText variant={isCompact ? 'heading' : 'title'} color={color}>
            {digits}
          </AppText>
        ) : (
          <AppText variant="lead" color="textMuted">
            {exerciseStrings.numberPlaceholders[format]}
          </AppText>
        )}
        {unitVi && (
          <AppText variant="bodyStrong" color={color}>
            {unitVi}
          </AppText>
        )}
      </View>
      <View style={styles.trailing}>
        {resultMark ? (
          <Icon name={resultMark.icon} color={color} />
        ) : (
          <IconButton
            icon="backspace-outline"
            color={digits ? color : 'textMuted'}
            label={exerciseStrings.deleteDigit}
            onPress={onDelete}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    borderWidth: 2,
    borderRadius: radius.button,
  },
  tallField: { paddingVertical: spacing.sm },
  value: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  trailing: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
