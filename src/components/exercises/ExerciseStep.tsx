import { useState } from 'react';
import { View } from 'react-native';

import { ExerciseView } from '@/src/components/exercises/ExerciseView';
import { FeedbackPanel } from '@/src/components/exercises/FeedbackPanel';
import { StepFooter } from '@/src/components/session/StepFooter';
import { AppText } from '@/src/components/ui/AppText';
import { EmptyState } from '@/src/components/ui/EmptyState';
import { ScreenBody } from '@/src/components/ui/ScreenBody';
import type { Exercise } from '@/src/domain/exercises/exercise';
import {
  type ExerciseResponse,
  isCompleteResponse,
  isCorrectResponse,
} from '@/src/domain/exercises/grading';
import { useAnnouncement } from '@/src/hooks/useAnnouncement';
import { useIsCompact } from '@/src/hooks/useIsCompact';
import { useServices } from '@/src/hooks/useServices';
import { chineseStrings } from '@/src/strings/chinese';
import { commonStrings } from '@/src/strings/common';
import { exerciseStrings } from '@/src/strings/exercises';

type Props = {
  exercise: Exercise;
  isRetry: boolean;
  /** Whether the runner has recorded the submitted response. */
  isRecorded: boolean;
  onSubmit: (response: ExerciseResponse) => void;
  onSkip: () => void;
  onContinue: () => void;
};

/** One exercise, from its question to its feedback. */
export function ExerciseStep({
  exercise,
  isRetry,
  isRecorded,
  onSubmit,
  onSkip,
  onContinue,
}: Props) {
  const { audio, haptics } = useServices();
  const [response, setResponse] = useState<ExerciseResponse>([]);
  const [isAnswered, setIsAnswered] = useState(false);
  const [isAudioMissing, setIsAudioMissing] = useState(
    'audioFile' in exercise && !audio.hasClip(exercise.audioFile),
  );
  const title = exerciseStrings.titles[exercise.type];
  // On a compact screen, the feedback needs the title's space.
  const isTitleShown = !(useIsCompact() && isRecorded);
  const hasCheckButton = exercise.type !== 'match';
  useAnnouncement(isAudioMissing ? chineseStrings.audioUnavailable : title);

  function submitResponse(finalResponse: ExerciseResponse) {
    haptics.play(isCorrectResponse(exercise, finalResponse) ? 'success' : 'error');
    setResponse(finalResponse);
    setIsAnswered(true);
    // The feedback is drawn first. Recording and storing the answer takes a slow phone several frames.
    setTimeout(() => onSubmit(finalResponse));
  }

  if (isAudioMissing && !isAnswered) {
    return (
      <>
        <ScreenBody>
          <EmptyState
            art="muted"
            title={chineseStrings.audioUnavailable}
            message={exerciseStrings.missingAudioMessage}
          />
        </ScreenBody>
        <StepFooter label={commonStrings.continue} onPress={onSkip} />
      </>
    );
  }

  return (
    <>
      <ScreenBody hasBottomInset={!isAnswered && !hasCheckButton}>
        {isTitleShown && (
          <View>
            {isRetry && (
              <AppText variant="label" color="onPrimaryContainer">
                {exerciseStrings.retryLabel}
              </AppText>
            )}
            <AppText role="heading" variant="heading">
              {title}
            </AppText>
          </View>
        )}
        <ExerciseView
          exercise={exercise}
          response={response}
          isAnswered={isRecorded}
          onResponseChange={setResponse}
          onSubmit={submitResponse}
          onSkip={onSkip}
          onAudioUnavailable={() => setIsAudioMissing(true)}
        />
      </ScreenBody>
      {isAnswered && (
        <FeedbackPanel
          exercise={exercise}
          response={response}
          isRetry={isRetry}
          onContinue={onContinue}
        />
      )}
      {!isAnswered && hasCheckButton && (
        <StepFooter
          label={exerciseStrings.check}
          isDisabled={!isCompleteResponse(exercise, response)}
          onPress={() => submitResponse(response)}
        />
      )}
    </>
  );
}
