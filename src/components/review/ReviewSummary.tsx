import { useNavigation } from '@react-navigation/native';

import { useNextDueMessage } from '@/src/components/review/useNextDueMessage';
import { NewBadges } from '@/src/components/session/NewBadges';
import { SessionStats } from '@/src/components/session/SessionStats';
import { SummaryLayout } from '@/src/components/session/SummaryLayout';
import { WordChips } from '@/src/components/session/WordChips';
import { Button } from '@/src/components/ui/Button';
import { Notice } from '@/src/components/ui/Notice';
import { getWord } from '@/src/data/packs';
import type { Badge } from '@/src/domain/badges';
import { getForgottenWordIds, type ReviewRound } from '@/src/domain/review';
import { REVIEW_ROUND_SIZE } from '@/src/domain/scheduler';
import { CARD_REVIEW_XP } from '@/src/domain/xp';
import { POP_TO_HOME } from '@/src/navigation/routes';
import { commonStrings } from '@/src/strings/common';
import { reviewStrings } from '@/src/strings/review';

type Props = {
  round: ReviewRound;
  newBadges: Badge[];
  nowMs: number;
  dueCount: number;
  onStartRound: () => void;
};

export function ReviewSummary({ round, newBadges, nowMs, dueCount, onStartRound }: Props) {
  const navigation = useNavigation();
  const nextDueMessage = useNextDueMessage(nowMs);
  const gradedCount = round.gradedCards.length;
  const forgottenWords = getForgottenWordIds(round).map(getWord);
  const hasDueCards = dueCount > 0;
  const goHome = () => navigation.dispatch(POP_TO_HOME);

  const actions = hasDueCards ? (
    <>
      <Button
        label={reviewStrings.nextRound(Math.min(dueCount, REVIEW_ROUND_SIZE))}
        onPress={onStartRound}
      />
      <Button variant="text" label={reviewStrings.later} onPress={goHome} />
    </>
  ) : (
    <Button label={commonStrings.goHome} onPress={goHome} />
  );

  return (
    <SummaryLayout
      art="cards"
      title={hasDueCards ? reviewStrings.partialSummaryTitle : reviewStrings.summaryTitle}
      subtitle={reviewStrings.reviewedCards(gradedCount)}
      actions={actions}
    >
      <SessionStats
        xp={gradedCount * CARD_REVIEW_XP}
        accuracy={1 - forgottenWords.length / gradedCount}
        accuracyLabel={reviewStrings.recallRate}
      />
      <NewBadges badges={newBadges} />
      {forgottenWords.length > 0 && (
        <WordChips
          title={reviewStrings.forgottenWords(forgottenWords.length)}
          words={forgottenWords}
        />
      )}
      <Notice
        icon="clock-outline"
        message={hasDueCards ? reviewStrings.stillDue(dueCount) : nextDueMessage}
      />
    </SummaryLayout>
  );
}
