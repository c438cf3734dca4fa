import { StyleSheet, View } from 'react-native';

import { HanziText } from '@/src/components/chinese/HanziText';
import { RubyWord } from '@/src/components/chinese/RubyWord';
import type { ExerciseViewProps } from '@/src/components/exercises/exerciseViewProps';
import { getOptionStatus } from '@/src/components/exercises/optionStatus';
import { PromptCard } from '@/src/components/exercises/PromptCard';
import { WordTile } from '@/src/components/exercises/WordTile';
import { AppText } from '@/src/components/ui/AppText';
import { Divider } from '@/src/components/ui/Divider';
import { useClipPlayer } from '@/src/hooks/useClipPlayer';
import { useIsCompact } from '@/src/hooks/useIsCompact';
import { exerciseStrings } from '@/src/strings/exercises';
import { radius, spacing, typography } from '@/src/theme/tokens';
import { useColors } from '@/src/theme/useColors';

export function FillBlankExercise(props: ExerciseViewProps<'fillBlank'>) {
  const { exercise, response, isAnswered, onResponseChange } = props;
  const colors = useColors();
  const isCompact = useIsCompact();
  const { playClip, preloadClip } = useClipPlayer();
  const selectedOption = exercise.optionExpressions.find(({ hanzi }) => hanzi === response[0]);

  const blank = selectedOption ? (
    <View style={[styles.blank, { backgroundColor: colors.primaryContainer }]}>
      <RubyWord expression={selectedOption} color="onPrimaryContainer" />
    </View>
  ) : (
    <View
      accessible
      aria-label={exerciseStrings.blank}
      style={[styles.blank, styles.emptyBlank, { borderColor: colors.accent }]}
    />
  );

  return (
    <>
      <PromptCard style={styles.card}>
        <AppText variant="subheading">{exercise.prompt}</AppText>
        <Divider />
        <View style={styles.wrappingRow}>
          {exercise.tokens.map((token, index) => (
            <View key={index} style={styles.token}>
              {index === exercise.blankIndex ? blank : <RubyWord expression={token} />}
              {token.punctuation && (
                <HanziText style={styles.punctuation}>{token.punctuation}</HanziText>
              )}
            </View>
          ))}
        </View>
      </PromptCard>
      <View role="radiogroup" style={styles.wrappingRow}>
        {exercise.optionExpressions.map((option) => (
          <WordTile
            key={option.hanzi}
            role="radio"
            aria-checked={option === selectedOption}
            expression={option}
            status={getOptionStatus(option.hanzi, props)}
            disabled={isAnswered}
            style={[styles.option, !isCompact && styles.tallOption]}
            onPressIn={() => preloadClip(option.audioFile)}
            onPress={() => {
              void playClip(option.audioFile);
              onResponseChange([option.hanzi]);
            }}
          />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  wrappingRow: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  token: { flexDirection: 'row' },
  punctuation: { marginTop: typography.caption.lineHeight },
  blank: { minWidth: 64, minHeight: 52, paddingHorizontal: spacing.sm, borderRadius: radius.tile },
  emptyBlank: { borderWidth: 2, borderStyle: 'dashed' },
  option: { flexGrow: 1, flexBasis: '40%' },
  tallOption: { paddingVertical: spacing.md },
});
