import { StyleSheet } from 'react-native';

import { LineArt } from '@/src/components/art/LineArt';
import { useScoredLevels } from '@/src/components/ear-training/useScoredLevels';
import { AppText } from '@/src/components/ui/AppText';
import { Card } from '@/src/components/ui/Card';
import { PressableScale } from '@/src/components/ui/PressableScale';
import type { EarSkill } from '@/src/domain/earTraining';
import { useIsCompact } from '@/src/hooks/useIsCompact';
import { earTrainingStrings } from '@/src/strings/earTraining';
import { spacing } from '@/src/theme/tokens';

type Props = { skill: EarSkill; isSelected: boolean; onPress: () => void };

const SKILL_ART = { number: 'numbers', tone: 'tones' } as const;

export function SkillTab({ skill, isSelected, onPress }: Props) {
  const isCompact = useIsCompact();
  const levels = useScoredLevels(skill);
  const passedCount = levels.filter((level) => level.isPassed).length;
  const title = earTrainingStrings.skills[skill];
  const progress = earTrainingStrings.passedLevels(passedCount, levels.length);

  return (
    <PressableScale
      role="tab"
      aria-label={`${title}, ${progress}`}
      aria-selected={isSelected}
      onPress={onPress}
      style={styles.tab}
    >
      <Card background={isSelected ? 'primary' : 'surface'} style={styles.card}>
        <LineArt
          name={SKILL_ART[skill]}
          size={isCompact ? 48 : 68}
          color={isSelected ? 'onFill' : 'accent'}
        />
        <AppText
          variant={isCompact ? 'bodyStrong' : 'heading'}
          color={isSelected ? 'onFill' : 'text'}
          isCentered
        >
          {title}
        </AppText>
        <AppText variant="caption" color={isSelected ? 'onFill' : 'textMuted'} isCentered>
          {progress}
        </AppText>
      </Card>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  tab: { flex: 1 },
  card: {
    flexGrow: 1,
    alignItems: 'center',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.md,
  },
});
