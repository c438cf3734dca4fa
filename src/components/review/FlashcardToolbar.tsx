import { StyleSheet, View } from 'react-native';

import { AppText } from '@/src/components/ui/AppText';
import { Icon } from '@/src/components/ui/Icon';
import { PressableScale } from '@/src/components/ui/PressableScale';
import { SectionLabel } from '@/src/components/ui/SectionLabel';
import { useAnnouncement } from '@/src/hooks/useAnnouncement';
import { useAppSelector } from '@/src/hooks/useStore';
import { selectCanUndoGrade } from '@/src/store/selectors';
import { reviewStrings } from '@/src/strings/review';
import { MIN_TOUCH_SIZE, SCREEN_MARGIN, spacing } from '@/src/theme/tokens';

type Props = { status: string; onUndo: () => void };

/** The line above a flashcard, with the undo button while the last grade can be undone. */
export function FlashcardToolbar({ status, onUndo }: Props) {
  const canUndo = useAppSelector(selectCanUndoGrade);
  useAnnouncement(status);

  return (
    <View style={styles.toolbar}>
      <View style={styles.status}>
        <SectionLabel>{status}</SectionLabel>
      </View>
      {canUndo && (
        <PressableScale aria-label={reviewStrings.undoLabel} onPress={onUndo} style={styles.undo}>
          <Icon name="undo-variant" size={18} color="accent" />
          <AppText variant="captionStrong" color="accent">
            {reviewStrings.undo}
          </AppText>
        </PressableScale>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    gap: spacing.md,
    marginHorizontal: SCREEN_MARGIN,
    // Uses the header's bottom padding, which leaves more height for the card.
    marginTop: -spacing.sm,
  },
  status: { flex: 1, justifyContent: 'center' },
  undo: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
