import { useState } from 'react';

import { Flashcard } from '@/src/components/review/Flashcard';
import { FlashcardToolbar } from '@/src/components/review/FlashcardToolbar';
import { GradeButtons } from '@/src/components/review/GradeButtons';
import { ReviewIdle } from '@/src/components/review/ReviewIdle';
import { ReviewSummary } from '@/src/components/review/ReviewSummary';
import { useFinishReviewOnBlur } from '@/src/components/review/useFinishReviewOnBlur';
import { SessionHeader } from '@/src/components/session/SessionHeader';
import { Screen } from '@/src/components/ui/Screen';
import { getWord } from '@/src/data/packs';
import type { Badge } from '@/src/domain/badges';
import { advanceRound, createRound, revertLastGrade } from '@/src/domain/review';
import type { Grade } from '@/src/domain/scheduler';
import { useNow } from '@/src/hooks/useNow';
import { useAppDispatch, useAppSelector } from '@/src/hooks/useStore';
import { finishReviewRound, gradeCard, undoLastGrade } from '@/src/store/actions';
import { selectDueCards } from '@/src/store/selectors';
import { reviewStrings } from '@/src/strings/review';
import { TrackContext } from '@/src/theme/useColors';

export function ReviewScreen() {
  const dispatch = useAppDispatch();
  const nowMs = useNow();
  const dueCards = useAppSelector((state) => selectDueCards(state, nowMs));
  const [round, setRound] = useState(() => createRound(dueCards));
  const [newBadges, setNewBadges] = useState<Badge[]>([]);
  const [isPinyinShown, setIsPinyinShown] = useState(false);
  useFinishReviewOnBlur();

  const [card] = round.pendingCards;
  const pendingCount = round.pendingCards.length;
  const gradedCount = round.gradedCards.length;

  if (!card) {
    const queueProps = {
      nowMs,
      dueCount: dueCards.length,
      onStartRound: () => setRound(createRound(dueCards)),
    };
    if (gradedCount === 0) return <ReviewIdle {...queueProps} />;
    return <ReviewSummary {...queueProps} round={round} newBadges={newBadges} />;
  }

  const word = getWord(card.wordId);

  function submitGrade(grade: Grade) {
    // The store rejects the grade if a sync has rescheduled the card since the round started.
    const isAccepted = dispatch(gradeCard({ wordId: word.id, grade }));
    setRound(advanceRound(round, isAccepted ? grade : undefined));
    if (pendingCount === 1) setNewBadges(dispatch(finishReviewRound()).newBadges);
  }

  function undoGrade() {
    dispatch(undoLastGrade());
    setRound(revertLastGrade(round));
  }

  return (
    <TrackContext value={word.trackId}>
      <Screen>
        <SessionHeader progressRatio={gradedCount / (gradedCount + pendingCount)} />
        <FlashcardToolbar status={reviewStrings.remainingCards(pendingCount)} onUndo={undoGrade} />
        <Flashcard
          key={word.id}
          word={word}
          isPinyinShown={isPinyinShown}
          onPinyinShownChange={setIsPinyinShown}
          backActions={<GradeButtons card={card} onGrade={submitGrade} />}
        />
      </Screen>
    </TrackContext>
  );
}
