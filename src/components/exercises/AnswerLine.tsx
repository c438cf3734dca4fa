import { StyleSheet, View } from 'react-native';

import { HanziText } from '@/src/components/chinese/HanziText';
import { AppText } from '@/src/components/ui/AppText';
import type { Expression } from '@/src/domain/course';
import { useHanziScript } from '@/src/hooks/useHanziScript';
import { useViReading } from '@/src/hooks/useViReading';
import { spacing } from '@/src/theme/tokens';

type Props = { expression: Expression };

/** The correct answer. A word's readings fit beside it; a sentence's wrap to a line each. */
export function AnswerLine({ expression }: Props) {
  const { getHanzi } = useHanziScript();
  const viReading = useViReading(expression);
  return (
    <View>
      <View style={styles.line}>
        <HanziText>{getHanzi(expression)}</HanziText>
        <AppText variant="bodyStrong">{expression.pinyin}</AppText>
        {viReading && <AppText>({viReading})</AppText>}
      </View>
      <AppText>{expression.meaningVi}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.md },
});
