import { GeneratedDrill } from '@/src/components/drill/GeneratedDrill';
import { generateExtendedSet } from '@/src/data/drills';
import type { ScreenProps } from '@/src/navigation/routes';
import { extendedPracticeStrings } from '@/src/strings/extendedPractice';

export function ExtendedSetScreen({ route }: ScreenProps<'ExtendedSet'>) {
  const { setId } = route.params;
  return (
    <GeneratedDrill
      key={setId}
      title={extendedPracticeStrings.sets[setId].title}
      generateExercises={(progress, today) => generateExtendedSet(progress, setId, today)}
    />
  );
}
