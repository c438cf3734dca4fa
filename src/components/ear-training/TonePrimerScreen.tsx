import { StyleSheet, View } from 'react-native';

import { PrimerExample } from '@/src/components/ear-training/PrimerExample';
import { PrimerWord } from '@/src/components/ear-training/PrimerWord';
import { AppText } from '@/src/components/ui/AppText';
import { Button } from '@/src/components/ui/Button';
import { Screen } from '@/src/components/ui/Screen';
import { ScreenBody } from '@/src/components/ui/ScreenBody';
import { ScreenFooter } from '@/src/components/ui/ScreenFooter';
import { ScreenHeader } from '@/src/components/ui/ScreenHeader';
import { getTonePrimer } from '@/src/data/supplements';
import type { ScreenProps } from '@/src/navigation/routes';
import { earTrainingStrings } from '@/src/strings/earTraining';
import { spacing } from '@/src/theme/tokens';

const FIRST_LEVEL_ID = 'oneFour';

export function TonePrimerScreen({ navigation }: ScreenProps<'TonePrimer'>) {
  return (
    <Screen>
      <ScreenHeader title={earTrainingStrings.primerTitle} />
      <ScreenBody contentContainerStyle={styles.content}>
        {getTonePrimer().map((section) => (
          <View key={section.titleVi} style={styles.section}>
            <View style={styles.introduction}>
              <AppText role="heading" variant="heading">
                {section.titleVi}
              </AppText>
              <AppText color="textMuted">{section.textVi}</AppText>
            </View>
            {section.examples.map((example) => (
              <PrimerExample key={example.titleVi} example={example} />
            ))}
            {section.pairs.map((words, pairIndex) => (
              <View key={pairIndex} style={styles.pair}>
                {words.map((word) => (
                  <View key={word.hanzi} style={styles.pairCell}>
                    <PrimerWord word={word} />
                  </View>
                ))}
              </View>
            ))}
          </View>
        ))}
      </ScreenBody>
      <ScreenFooter>
        <Button
          icon="play"
          label={earTrainingStrings.practise(earTrainingStrings.toneLevels[FIRST_LEVEL_ID].titleVi)}
          onPress={() => navigation.replace('EarDrill', { skill: 'tone', levelId: FIRST_LEVEL_ID })}
        />
      </ScreenFooter>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.xxxl },
  section: { gap: spacing.sm },
  introduction: { gap: spacing.xs, marginBottom: spacing.xs },
  pair: { flexDirection: 'row', gap: spacing.sm },
  pairCell: { flex: 1 },
});
