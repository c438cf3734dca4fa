import { type LayoutRectangle, StyleSheet, View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';

import { PlayButton } from '@/src/components/chinese/PlayButton';
import { TappableSentence } from '@/src/components/chinese/TappableSentence';
import { AppText } from '@/src/components/ui/AppText';
import { Card } from '@/src/components/ui/Card';
import { IconTile } from '@/src/components/ui/IconTile';
import type { DialogueLine } from '@/src/domain/course';
import { useAnnouncement } from '@/src/hooks/useAnnouncement';
import { useFirstLayout } from '@/src/hooks/useFirstLayout';
import { chineseStrings } from '@/src/strings/chinese';
import { durationMs, MIN_TOUCH_SIZE, spacing } from '@/src/theme/tokens';
import { useColors } from '@/src/theme/useColors';

type Props = {
  line: DialogueLine;
  isCurrent: boolean;
  onFirstLayout: (layout: LayoutRectangle) => void;
};

const LEARNER_AVATAR = { icon: 'account' } as const;
const SPEAKER_AVATAR = {
  icon: 'account-hard-hat',
  color: 'onFill',
  background: 'primary',
} as const;

export function DialogueBubble({ line, isCurrent, onFirstLayout }: Props) {
  const colors = useColors();
  const onLayout = useFirstLayout(onFirstLayout);
  useAnnouncement(isCurrent ? `${line.role}: ${line.meaningVi}` : undefined);
  return (
    <Animated.View
      entering={FadeInDown.duration(durationMs.medium)}
      onLayout={onLayout}
      style={[styles.row, line.isLearner && styles.learnerRow]}
    >
      <IconTile {...(line.isLearner ? LEARNER_AVATAR : SPEAKER_AVATAR)} size={40} isRound />
      <Card style={[styles.bubble, { borderColor: isCurrent ? colors.accent : colors.surface }]}>
        <AppText variant="label" color="textMuted" style={styles.role}>
          {line.role}
        </AppText>
        <TappableSentence sentence={line} />
        <View style={styles.playButton}>
          <PlayButton
            audioFile={line.audioFile}
            label={chineseStrings.playSentence}
            variant="plain"
            isAutoPlayed={isCurrent}
          />
        </View>
      </Card>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  learnerRow: { flexDirection: 'row-reverse' },
  bubble: { flexShrink: 1, gap: spacing.sm, borderWidth: 2, paddingVertical: spacing.md },
  role: { marginRight: MIN_TOUCH_SIZE },
  playButton: { position: 'absolute', top: -spacing.xs, right: 0 },
});
