import { useState } from 'react';

import { ExerciseRunner } from '@/src/components/exercises/ExerciseRunner';
import { DialogueStep } from '@/src/components/lesson/DialogueStep';
import { LessonFooter } from '@/src/components/lesson/LessonFooter';
import { LessonSummary } from '@/src/components/lesson/LessonSummary';
import { TipStep } from '@/src/components/lesson/TipStep';
import { useLessonSession } from '@/src/components/lesson/useLessonSession';
import { WordStep } from '@/src/components/lesson/WordStep';
import { LeaveConfirmation } from '@/src/components/session/LeaveConfirmation';
import { SessionHeader } from '@/src/components/session/SessionHeader';
import { Screen } from '@/src/components/ui/Screen';
import { getDialogue, getExercises, getWord } from '@/src/data/packs';
import type { Dialogue, Lesson } from '@/src/domain/course';
import { countFinishedExercises } from '@/src/domain/exercises/session';
import { getLessonSteps, type LessonStep } from '@/src/domain/lessonSession';
import { commonStrings } from '@/src/strings/common';
import { lessonStrings } from '@/src/strings/lesson';

type Props = { lesson: Lesson };

function getNextLabel(step: LessonStep, dialogue: Dialogue): string {
  if (step.type !== 'dialogue') return commonStrings.continue;
  const isLastLine = step.lineIndex === dialogue.lines.length - 1;
  return isLastLine ? lessonStrings.startExercises : lessonStrings.nextLine;
}

export function LessonPlayer({ lesson }: Props) {
  const { session, result, updateSession, completeSession } = useLessonSession(lesson);
  const [isSummaryShown, setIsSummaryShown] = useState(false);

  const { stepIndex, outcomes } = session;
  if (result && isSummaryShown) {
    return <LessonSummary lesson={lesson} outcomes={outcomes} result={result} />;
  }

  const dialogue = getDialogue(lesson);
  const exercises = getExercises(lesson);
  const steps = getLessonSteps(lesson, dialogue);
  const step = steps[stepIndex];
  const finishedCount = stepIndex + countFinishedExercises(exercises.length, outcomes);

  return (
    <Screen>
      <SessionHeader progressRatio={finishedCount / (steps.length + exercises.length)} />
      {step?.type === 'word' && (
        <WordStep
          key={step.wordId}
          word={getWord(step.wordId)}
          label={lessonStrings.wordCounter(step.wordIndex + 1, lesson.wordIds.length)}
        />
      )}
      {step?.type === 'tip' && <TipStep tip={lesson.tip} />}
      {step?.type === 'dialogue' && (
        <DialogueStep dialogue={dialogue} title={lesson.titleVi} lineIndex={step.lineIndex} />
      )}
      {step ? (
        <LessonFooter
          stepIndex={stepIndex}
          nextLabel={getNextLabel(step, dialogue)}
          onStepChange={(nextIndex) => updateSession({ stepIndex: nextIndex })}
        />
      ) : (
        <ExerciseRunner
          exercises={exercises}
          outcomes={outcomes}
          onOutcomesChange={(nextOutcomes) => updateSession({ outcomes: nextOutcomes })}
          onComplete={completeSession}
          onFinish={() => setIsSummaryShown(true)}
        />
      )}
      {stepIndex > 0 && !result && (
        <LeaveConfirmation title={lessonStrings.leaveTitle} message={lessonStrings.leaveMessage} />
      )}
    </Screen>
  );
}
