import { StyleSheet, View } from 'react-native';

import type { ExerciseViewProps } from '@/src/components/exercises/exerciseViewProps';
import { OptionButton } from '@/src/components/exercises/OptionButton';
import {
  getOptionStatus,
  OPTION_COLORS,
  RESULT_MARKS,
} from '@/src/components/exercises/optionStatus';
import { ToneContour } from '@/src/components/chinese/ToneContour';
import { AppText } from '@/src/components/ui/AppText';
import { Icon } from '@/src/components/ui/Icon';
import { getTone } from '@/src/domain/pinyin/tone';
import { useIsCompact } from '@/src/hooks/useIsCompact';
import { MIN_TOUCH_SIZE, spacing } from '@/src/theme/tokens';

type Props = ExerciseViewProps<'meaning' | 'listening' | 'reading'>;

export function ChoiceList(props: Props) {
  const { exercise, response, isAnswered, onResponseChange } = props;
  const isCompact = useIsCompact();
  const isPinyin = exercise.type === 'reading';

  return (
    <View role="radiogroup" style={isCompact ? styles.compactList : styles.list}>
      {exercise.options.map((option) => {
        const status = getOptionStatus(option, props);
        const color = OPTION_COLORS[status].text;
        const resultMark = RESULT_MARKS[status];
        return (
          <OptionButton
            key={option}
            role="radio"
            aria-label={option}
            aria-checked={option === response[0]}
            accessibilityHint={resultMark?.hint}
            status={status}
            disabled={isAnswered}
            onPress={() => onResponseChange([option])}
            style={[styles.option, isCompact && styles.compactOption]}
          >
            <AppText
              variant={isPinyin ? 'subheading' : 'bodyStrong'}
              color={color}
              style={styles.text}
            >
              {option}
            </AppText>
            {isPinyin &&
              option
                .split(' ')
                .map((syllable, index) => (
                  <ToneContour
                    key={index}
                    tone={getTone(syllable)}
                    width={24}
                    color={status === 'idle' ? 'accent' : color}
                  />
                ))}
            {resultMark && <Icon name={resultMark.icon} color={color} />}
          </OptionButton>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm },
  compactList: { gap: spacing.xs, marginBottom: -spacing.sm },
  option: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  compactOption: { minHeight: MIN_TOUCH_SIZE },
  text: { flex: 1 },
});
