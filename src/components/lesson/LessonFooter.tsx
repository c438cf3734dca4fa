import { StyleSheet, View } from 'react-native';

import { Button } from '@/src/components/ui/Button';
import { DoubleTapGuard } from '@/src/components/ui/DoubleTapGuard';
import { IconTile } from '@/src/components/ui/IconTile';
import { PressableScale } from '@/src/components/ui/PressableScale';
import { ScreenFooter } from '@/src/components/ui/ScreenFooter';
import { lessonStrings } from '@/src/strings/lesson';
import { BUTTON_HEIGHT, spacing } from '@/src/theme/tokens';

type Props = { stepIndex: number; nextLabel: string; onStepChange: (stepIndex: number) => void };

export function LessonFooter({ stepIndex, nextLabel, onStepChange }: Props) {
  return (
    <ScreenFooter>
      <DoubleTapGuard resetKey={stepIndex} style={styles.row}>
        {stepIndex > 0 && (
          <PressableScale
            aria-label={lessonStrings.previousStep}
            onPress={() => onStepChange(stepIndex - 1)}
          >
            <IconTile icon="chevron-left" size={BUTTON_HEIGHT} />
          </PressableScale>
        )}
        <View style={styles.next}>
          <Button label={nextLabel} onPress={() => onStepChange(stepIndex + 1)} />
        </View>
      </DoubleTapGuard>
    </ScreenFooter>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  next: { flex: 1 },
});
