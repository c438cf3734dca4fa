import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { MissedExpressions } from '@/src/components/drill/MissedExpressions';
import { ExerciseRunner } from '@/src/components/exercises/ExerciseRunner';
import { LeaveConfirmation } from '@/src/components/session/LeaveConfirmation';
import { NewBadges } from '@/src/components/session/NewBadges';
import { SessionHeader } from '@/src/components/session/SessionHeader';
import { SessionStats } from '@/src/components/session/SessionStats';
import { SummaryLayout } from '@/src/components/session/SummaryLayout';
import { Button } from '@/src/components/ui/Button';
import { Screen } from '@/src/components/ui/Screen';
import type { Exercise } from '@/src/domain/exercises/exercise';
import { getMissedExpressions } from '@/src/domain/exercises/missedExpressions';
import {
  calculateAccuracy,
  calculateRunXp,
  countFinishedExercises,
  type Outcome,
} from '@/src/domain/exercises/session';
import { useAppDispatch } from '@/src/hooks/useStore';
import { type ActivityResult, completeDrill } from '@/src/store/actions';
import { drillStrings } from '@/src/strings/drill';

type Props = {
  title: string;
  /** At least one exercise. The list must not change while the player is mounted. */
  exercises: Exercise[];
};

/** A whole screen that plays `exercises` to a summary. */
export function DrillPlayer({ title, exercises }: Props) {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const [outcomes, setOutcomes] = useState<Outcome[]>([]);
  const [result, setResult] = useState<ActivityResult>();
  const [isSummaryShown, setIsSummaryShown] = useState(false);
  const exerciseCount = exercises.length;

  if (result && isSummaryShown) {
    return (
      <SummaryLayout
        art="target"
        title={drillStrings.summaryTitle}
        subtitle={title}
        actions={<Button label={drillStrings.done} onPress={navigation.goBack} />}
      >
        <SessionStats
          xp={calculateRunXp(exerciseCount, outcomes)}
          accuracy={calculateAccuracy(exerciseCount, outcomes)}
        />
        <NewBadges badges={result.newBadges} />
        <MissedExpressions expressions={getMissedExpressions(exercises, outcomes)} />
      </SummaryLayout>
    );
  }

  return (
    <Screen>
      <SessionHeader
        progressRatio={countFinishedExercises(exerciseCount, outcomes) / exerciseCount}
      />
      <ExerciseRunner
        exercises={exercises}
        outcomes={outcomes}
        onOutcomesChange={setOutcomes}
        onComplete={() => setResult(dispatch(completeDrill()))}
        onFinish={() => setIsSummaryShown(true)}
      />
      {outcomes.length > 0 && !result && (
        <LeaveConfirmation title={drillStrings.leaveTitle} message={drillStrings.leaveMessage} />
      )}
    </Screen>
  );
}
