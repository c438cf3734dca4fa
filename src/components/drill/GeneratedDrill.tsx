import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { DrillPlayer } from '@/src/components/drill/DrillPlayer';
import { StartLessonButton } from '@/src/components/lesson/StartLessonButton';
import { EmptyState } from '@/src/components/ui/EmptyState';
import { Screen } from '@/src/components/ui/Screen';
import { ScreenBody } from '@/src/components/ui/ScreenBody';
import { ScreenFooter } from '@/src/components/ui/ScreenFooter';
import { ScreenHeader } from '@/src/components/ui/ScreenHeader';
import type { Exercise } from '@/src/domain/exercises/exercise';
import { type LocalDate, toLocalDate } from '@/src/domain/localDate';
import type { Progress } from '@/src/domain/progress';
import { useAppStore } from '@/src/hooks/useStore';
import { drillStrings } from '@/src/strings/drill';

type Props = {
  title: string;
  /** Called on mount only, because each answer changes `progress`. */
  generateExercises: (progress: Progress, today: LocalDate) => Exercise[];
};

/** Plays a drill on what the learner has learned, or points to a lesson if that is nothing. */
export function GeneratedDrill({ title, generateExercises }: Props) {
  const navigation = useNavigation();
  const store = useAppStore();
  const [exercises] = useState(() =>
    generateExercises(store.getState().progress, toLocalDate(Date.now())),
  );
  if (exercises.length > 0) return <DrillPlayer title={title} exercises={exercises} />;

  return (
    <Screen>
      <ScreenHeader title={title} />
      <ScreenBody>
        <EmptyState
          art="target"
          title={drillStrings.emptyTitle}
          message={drillStrings.emptyMessage}
        />
      </ScreenBody>
      <ScreenFooter>
        <StartLessonButton onBeforeStart={navigation.goBack} />
      </ScreenFooter>
    </Screen>
  );
}
