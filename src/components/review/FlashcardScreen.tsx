import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { SpeedToggle } from '@/src/components/chinese/SpeedToggle';
import { Flashcard } from '@/src/components/review/Flashcard';
import { FlashcardToolbar } from '@/src/components/review/FlashcardToolbar';
import { GradeButtons } from '@/src/components/review/GradeButtons';
import { useFinishReviewOnBlur } from '@/src/components/review/useFinishReviewOnBlur';
import { Button } from '@/src/components/ui/Button';
import { DoubleTapGuard } from '@/src/components/ui/DoubleTapGuard';
import { Screen } from '@/src/components/ui/Screen';
import { ScreenHeader } from '@/src/components/ui/ScreenHeader';
import { getWord } from '@/src/data/packs';
import { getWordLesson } from '@/src/data/vocabulary';
import { isCardDue } from '@/src/domain/scheduler';
import { useNow } from '@/src/hooks/useNow';
import { useAppDispatch, useAppSelector } from '@/src/hooks/useStore';
import type { ScreenProps } from '@/src/navigation/routes';
import { gradeCard, undoLastGrade } from '@/src/store/actions';
import { selectCard } from '@/src/store/selectors';
import { reviewStrings } from '@/src/strings/review';
import { spacing } from '@/src/theme/tokens';
import { TrackContext } from '@/src/theme/useColors';

/** One word's flashcard, learned or not. It can be graded only while it is due. */
export function FlashcardScreen({ navigation, route }: ScreenProps<'Flashcard'>) {
  const { wordId } = route.params;
  const dispatch = useAppDispatch();
  const nowMs = useNow();
  const card = useAppSelector((state) => selectCard(state, wordId));
  const [isPinyinShown, setIsPinyinShown] = useState(true);
  useFinishReviewOnBlur();
  const word = getWord(wordId);
  const lesson = getWordLesson(wordId);

  function getStatus() {
    if (!card) return reviewStrings.wordLesson(lesson.order, lesson.titleVi);
    if (isCardDue(card, nowMs)) return reviewStrings.cardDueNow;
    return reviewStrings.cardDue(Date.parse(card.due), nowMs);
  }

  function renderBackActions() {
    if (!card) {
      const openLesson = () => navigation.navigate('Lesson', { lessonId: lesson.id });
      return <Button label={reviewStrings.startWordLesson} onPress={openLesson} />;
    }
    if (isCardDue(card, nowMs)) {
      return (
        <GradeButtons card={card} onGrade={(grade) => dispatch(gradeCard({ wordId, grade }))} />
      );
    }
    return (
      <DoubleTapGuard>
        <Button label={reviewStrings.done} onPress={navigation.goBack} />
      </DoubleTapGuard>
    );
  }

  return (
    <TrackContext value={word.trackId}>
      <Screen>
        <View style={styles.header}>
          <ScreenHeader title={reviewStrings.flashcardTitle} trailing={<SpeedToggle />} />
        </View>
        <FlashcardToolbar status={getStatus()} onUndo={() => dispatch(undoLastGrade())} />
        <Flashcard
          word={word}
          isPinyinShown={isPinyinShown}
          onPinyinShownChange={setIsPinyinShown}
          backActions={renderBackActions()}
        />
      </Screen>
    </TrackContext>
  );
}

const styles = StyleSheet.create({
  header: { paddingRight: spacing.md },
});
