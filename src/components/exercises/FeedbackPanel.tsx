import { ScrollView, StyleSheet, View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';

import { PlayButton } from '@/src/components/chinese/PlayButton';
import { AnswerLine } from '@/src/components/exercises/AnswerLine';
import { ChosenOptionNote } from '@/src/components/exercises/ChosenOptionNote';
import { StepFooter } from '@/src/components/session/StepFooter';
import { AppText } from '@/src/components/ui/AppText';
import { Icon } from '@/src/components/ui/Icon';
import type { Expression } from '@/src/domain/course';
import type { Exercise } from '@/src/domain/exercises/exercise';
import { type ExerciseResponse, isCorrectResponse } from '@/src/domain/exercises/grading';
import { getExerciseXp } from '@/src/domain/xp';
import { useAnnouncement } from '@/src/hooks/useAnnouncement';
import { commonStrings } from '@/src/strings/common';
import { exerciseStrings } from '@/src/strings/exercises';
import { durationMs, MIN_TOUCH_SIZE, radius, SCREEN_MARGIN, spacing } from '@/src/theme/tokens';
import { useColors } from '@/src/theme/useColors';

type Props = {
  exercise: Exercise;
  response: ExerciseResponse;
  isRetry: boolean;
  onContinue: () => void;
};

const CORRECT_STYLE = {
  title: exerciseStrings.correct,
  icon: 'check-circle',
  color: 'onSuccessContainer',
  background: 'successContainer',
  button: { variant: 'success', label: commonStrings.continue },
} as const;

const WRONG_STYLE = {
  title: exerciseStrings.wrong,
  icon: 'close-circle',
  color: 'onErrorContainer',
  background: 'errorContainer',
  button: { variant: 'error', label: exerciseStrings.acknowledge },
} as const;

/** Returns the exercise's subject or, for a match exercise, the words that were paired wrongly. */
function getShownAnswers(exercise: Exercise, response: ExerciseResponse): Expression[] {
  if (exercise.type !== 'match') return [exercise.subject];
  return exercise.pairExpressions.filter((word, index) => word.meaningVi !== response[index]);
}

export function FeedbackPanel({ exercise, response, isRetry, onContinue }: Props) {
  const colors = useColors();
  const isCorrect = isCorrectResponse(exercise, response);
  const { title, icon, color, background, button } = isCorrect ? CORRECT_STYLE : WRONG_STYLE;
  const answers = getShownAnswers(exercise, response);
  const isUnheardSentence = exercise.type === 'fillBlank' || exercise.type === 'order';
  useAnnouncement(
    [title, ...answers.map(({ pinyin, meaningVi }) => `${pinyin}: ${meaningVi}`)].join('. '),
  );

  return (
    <Animated.View
      entering={FadeInDown.duration(durationMs.short)}
      style={[styles.panel, { backgroundColor: colors[background] }]}
    >
      <View style={styles.header}>
        <Icon name={icon} color={color} size={26} />
        <AppText variant="heading" color={color} style={styles.title}>
          {title}
        </AppText>
        {isCorrect && (
          <AppText variant="bodyStrong" color={color}>
            {exerciseStrings.earnedXp(getExerciseXp(true, isRetry))}
          </AppText>
        )}
        {answers[0] && (
          <PlayButton
            audioFile={answers[0].audioFile}
            label={exerciseStrings.playAnswer}
            variant="plain"
            isAutoPlayed={!isCorrect || isUnheardSentence}
          />
        )}
      </View>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.details}>
        {exercise.type === 'number' && !isCorrect && (
          <AppText variant="heading">
            {exerciseStrings.numberAnswer(exercise.answer, exercise.unitVi)}
          </AppText>
        )}
        {answers.map((answer) => (
          <AnswerLine key={answer.hanzi} expression={answer} />
        ))}
        {!isCorrect && <ChosenOptionNote exercise={exercise} response={response} />}
        {!isCorrect && !isRetry && (
          <AppText variant="caption" color={color}>
            {exerciseStrings.willReturn}
          </AppText>
        )}
      </ScrollView>
      <StepFooter {...button} onPress={onContinue} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  panel: {
    maxHeight: '60%',
    paddingTop: spacing.sm,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
  header: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: SCREEN_MARGIN,
  },
  title: { flex: 1 },
  details: { gap: spacing.xs, paddingHorizontal: SCREEN_MARGIN, paddingBottom: spacing.xs },
});
