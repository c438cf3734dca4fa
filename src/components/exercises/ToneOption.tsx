import { StyleSheet, View } from 'react-native';

import { ToneContour } from '@/src/components/chinese/ToneContour';
import type { ExerciseViewProps } from '@/src/components/exercises/exerciseViewProps';
import { OptionButton } from '@/src/components/exercises/OptionButton';
import {
  getOptionStatus,
  OPTION_COLORS,
  RESULT_MARKS,
} from '@/src/components/exercises/optionStatus';
import { AppText } from '@/src/components/ui/AppText';
import { Icon } from '@/src/components/ui/Icon';
import { getTone } from '@/src/domain/pinyin/tone';
import { useIsCompact } from '@/src/hooks/useIsCompact';
import { exerciseStrings } from '@/src/strings/exercises';
import { spacing } from '@/src/theme/tokens';

type Props = ExerciseViewProps<'tone'> & { option: string };

export function ToneOption({ option, ...props }: Props) {
  const isCompact = useIsCompact();
  const tones = option.split(' ').map(getTone);
  const status = getOptionStatus(option, props);
  const color = OPTION_COLORS[status].text;
  const resultMark = RESULT_MARKS[status];
  const hasTwoOptions = props.exercise.options.length === 2;
  const pinyinVariant = isCompact ? 'bodyStrong' : 'heading';
  const label = exerciseStrings.tonePattern(tones);

  return (
    <OptionButton
      role="radio"
      aria-label={label}
      aria-checked={option === props.response[0]}
      accessibilityHint={resultMark?.hint}
      status={status}
      disabled={props.isAnswered}
      onPress={() => props.onResponseChange([option])}
      style={styles.option}
    >
      <View style={styles.contours}>
        {tones.map((tone, index) => (
          <ToneContour
            key={index}
            tone={tone}
            width={(isCompact ? 64 : 96) / (hasTwoOptions ? 1 : 2)}
            color={status === 'idle' ? 'accent' : color}
          />
        ))}
      </View>
      <AppText variant={hasTwoOptions ? 'title' : pinyinVariant} color={color} isCentered>
        {option}
      </AppText>
      <AppText variant="caption" color={status === 'idle' ? 'textMuted' : color} isCentered>
        {label}
      </AppText>
      {resultMark && (
        <View style={styles.mark}>
          <Icon name={resultMark.icon} size={20} color={color} />
        </View>
      )}
    </OptionButton>
  );
}

const styles = StyleSheet.create({
  option: { flex: 1, paddingHorizontal: spacing.xs, paddingVertical: spacing.sm },
  contours: { flexDirection: 'row', gap: spacing.xs, marginBottom: spacing.xs },
  mark: { position: 'absolute', top: spacing.xs, right: spacing.xs },
});
