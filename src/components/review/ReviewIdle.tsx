import { StackActions, useNavigation } from '@react-navigation/native';

import { useNextDueMessage } from '@/src/components/review/useNextDueMessage';
import { Button } from '@/src/components/ui/Button';
import { EmptyState } from '@/src/components/ui/EmptyState';
import { Screen } from '@/src/components/ui/Screen';
import { ScreenBody } from '@/src/components/ui/ScreenBody';
import { ScreenFooter } from '@/src/components/ui/ScreenFooter';
import { ScreenHeader } from '@/src/components/ui/ScreenHeader';
import { useAppSelector } from '@/src/hooks/useStore';
import { selectNextLesson } from '@/src/store/selectors';
import { reviewStrings } from '@/src/strings/review';

type Props = { nowMs: number; dueCount: number; onStartRound: () => void };

function NoDueCards({ nowMs }: Pick<Props, 'nowMs'>) {
  const navigation = useNavigation();
  const message = useNextDueMessage(nowMs);
  const nextLesson = useAppSelector(selectNextLesson);
  const nextAction = nextLesson
    ? StackActions.replace('Lesson', { lessonId: nextLesson.id })
    : StackActions.replace('ExtendedPractice');

  return (
    <>
      <ScreenBody>
        <EmptyState art="cards" title={reviewStrings.noDueCards} message={message} />
      </ScreenBody>
      <ScreenFooter>
        <Button
          label={nextLesson ? reviewStrings.startLesson : reviewStrings.practice}
          onPress={() => navigation.dispatch(nextAction)}
        />
        <Button
          variant="text"
          label={reviewStrings.openVocabulary}
          onPress={() => navigation.navigate('Vocabulary')}
        />
      </ScreenFooter>
    </>
  );
}

/** The screen without a round. Cards that fall due wait for a tap, since a round plays audio. */
export function ReviewIdle({ nowMs, dueCount, onStartRound }: Props) {
  return (
    <Screen>
      <ScreenHeader title={reviewStrings.title} />
      {dueCount === 0 ? (
        <NoDueCards nowMs={nowMs} />
      ) : (
        <>
          <ScreenBody>
            <EmptyState
              art="bell"
              title={reviewStrings.newlyDueTitle(dueCount)}
              message={reviewStrings.newlyDueMessage}
            />
          </ScreenBody>
          <ScreenFooter>
            <Button label={reviewStrings.startRound} onPress={onStartRound} />
          </ScreenFooter>
        </>
      )}
    </Screen>
  );
}
