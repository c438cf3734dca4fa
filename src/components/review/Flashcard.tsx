import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { FadeInRight } from 'react-native-reanimated';

import { FlashcardBack } from '@/src/components/review/FlashcardBack';
import { FlashcardFace } from '@/src/components/review/FlashcardFace';
import { FlashcardFront, type FlashcardFrontProps } from '@/src/components/review/FlashcardFront';
import { GRADE_BUTTON_HEIGHT } from '@/src/components/review/GradeButtons';
import { Button } from '@/src/components/ui/Button';
import { DoubleTapGuard } from '@/src/components/ui/DoubleTapGuard';
import { ScreenFooter } from '@/src/components/ui/ScreenFooter';
import { useAnnouncement } from '@/src/hooks/useAnnouncement';
import { reviewStrings } from '@/src/strings/review';
import { durationMs, SCREEN_MARGIN, spacing } from '@/src/theme/tokens';

type Props = FlashcardFrontProps & {
  /** Replaces the flip button while the back is shown. */
  backActions: ReactNode;
};

/** A word's card and the actions below it. It fills the rest of a `Screen`, front side first. */
export function Flashcard({ backActions, ...frontProps }: Props) {
  const { word } = frontProps;
  const [isFlipped, setIsFlipped] = useState(false);
  const flipCard = () => setIsFlipped(!isFlipped);
  const side = isFlipped ? 'back' : 'front';
  useAnnouncement(isFlipped ? word.meaningVi : undefined);

  return (
    <>
      <DoubleTapGuard resetKey={side} style={styles.card}>
        <Animated.View entering={FadeInRight.duration(durationMs.medium)} style={styles.faces}>
          <FlashcardFace side="front" isVisible={!isFlipped} onPress={flipCard}>
            <FlashcardFront {...frontProps} />
          </FlashcardFace>
          <FlashcardFace side="back" isVisible={isFlipped} onPress={flipCard}>
            <FlashcardBack word={word} />
          </FlashcardFace>
        </Animated.View>
      </DoubleTapGuard>
      <ScreenFooter>
        <DoubleTapGuard resetKey={side} style={styles.actions}>
          {isFlipped ? backActions : <Button label={reviewStrings.flip} onPress={flipCard} />}
        </DoubleTapGuard>
      </ScreenFooter>
    </>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, marginHorizontal: SCREEN_MARGIN, marginBottom: spacing.xs },
  faces: { flex: 1 },
  actions: { minHeight: GRADE_BUTTON_HEIGHT, justifyContent: 'flex-end' },
});
