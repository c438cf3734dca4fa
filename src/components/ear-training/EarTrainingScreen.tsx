import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { LevelRow } from '@/src/components/ear-training/LevelRow';
import { SkillTab } from '@/src/components/ear-training/SkillTab';
import { ToneGuidance } from '@/src/components/ear-training/ToneGuidance';
import { useScoredLevels } from '@/src/components/ear-training/useScoredLevels';
import { Button } from '@/src/components/ui/Button';
import { ListSection } from '@/src/components/ui/ListSection';
import { Screen } from '@/src/components/ui/Screen';
import { ScreenBody } from '@/src/components/ui/ScreenBody';
import { ScreenFooter } from '@/src/components/ui/ScreenFooter';
import { ScreenHeader } from '@/src/components/ui/ScreenHeader';
import {
  EAR_DRILL_LENGTH,
  EAR_SKILLS,
  type EarSkill,
  getNextLevelIndex,
  PASSING_CORRECT_COUNT,
} from '@/src/domain/earTraining';
import type { ScreenProps } from '@/src/navigation/routes';
import { earTrainingStrings } from '@/src/strings/earTraining';
import { spacing } from '@/src/theme/tokens';

export function EarTrainingScreen({ navigation }: ScreenProps<'EarTraining'>) {
  const [skill, setSkill] = useState<EarSkill>('number');
  const levels = useScoredLevels(skill);
  const nextLevel = levels[getNextLevelIndex(levels)];
  const openDrill = (levelId: string) => navigation.navigate('EarDrill', { skill, levelId });

  return (
    <Screen>
      <ScreenHeader title={earTrainingStrings.title} />
      <ScreenBody>
        <View role="tablist" style={styles.tabs}>
          {EAR_SKILLS.map((tabSkill) => (
            <SkillTab
              key={tabSkill}
              skill={tabSkill}
              isSelected={tabSkill === skill}
              onPress={() => setSkill(tabSkill)}
            />
          ))}
        </View>
        {skill === 'tone' && <ToneGuidance />}
        <ListSection
          title={earTrainingStrings.passingRule(PASSING_CORRECT_COUNT, EAR_DRILL_LENGTH)}
        >
          {levels.map((level, index) => (
            <LevelRow
              key={level.id}
              level={level}
              order={index + 1}
              onPress={() => openDrill(level.id)}
            />
          ))}
        </ListSection>
      </ScreenBody>
      {nextLevel && (
        <ScreenFooter>
          <Button
            icon="play"
            label={earTrainingStrings.practise(nextLevel.titleVi)}
            onPress={() => openDrill(nextLevel.id)}
          />
        </ScreenFooter>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  tabs: { flexDirection: 'row', gap: spacing.sm },
});
