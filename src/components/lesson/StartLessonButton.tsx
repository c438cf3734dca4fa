import { useNavigation } from '@react-navigation/native';

import { Button, type ButtonVariant } from '@/src/components/ui/Button';
import { useAppSelector } from '@/src/hooks/useStore';
import { selectNextLesson } from '@/src/store/selectors';
import { lessonStrings } from '@/src/strings/lesson';

type Props = { variant?: ButtonVariant; onBeforeStart?: () => void };

/** The next action of a learner who has nothing to practise yet. */
export function StartLessonButton({ variant, onBeforeStart }: Props) {
  const navigation = useNavigation();
  const lesson = useAppSelector(selectNextLesson);
  if (!lesson) return null;

  return (
    <Button
      variant={variant}
      icon="play"
      label={lessonStrings.startFirstLesson}
      onPress={() => {
        onBeforeStart?.();
        navigation.navigate('Lesson', { lessonId: lesson.id });
      }}
    />
  );
}
