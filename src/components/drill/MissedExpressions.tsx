import { StyleSheet, View } from 'react-native';

import { HanziText } from '@/src/components/chinese/HanziText';
import { PlayButton } from '@/src/components/chinese/PlayButton';
import { Pronunciation } from '@/src/components/chinese/Pronunciation';
import { AppText } from '@/src/components/ui/AppText';
import { ListSection } from '@/src/components/ui/ListSection';
import type { Expression } from '@/src/domain/course';
import { useHanziScript } from '@/src/hooks/useHanziScript';
import { drillStrings } from '@/src/strings/drill';
import { spacing } from '@/src/theme/tokens';

type Props = { expressions: Expression[] };

export function MissedExpressions({ expressions }: Props) {
  const { getHanzi } = useHanziScript();
  if (expressions.length === 0) return null;

  return (
    <ListSection title={drillStrings.missed}>
      {expressions.map((expression) => (
        <View key={expression.hanzi} style={styles.row}>
          <View accessible style={styles.texts}>
            <HanziText>{getHanzi(expression)}</HanziText>
            <Pronunciation expression={expression} />
            <AppText variant="caption" color="textMuted">
              {expression.meaningVi}
            </AppText>
          </View>
          <PlayButton
            audioFile={expression.audioFile}
            label={drillStrings.playMissed(expression.meaningVi)}
          />
        </View>
      ))}
    </ListSection>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingVertical: spacing.md },
  texts: { flex: 1 },
});
