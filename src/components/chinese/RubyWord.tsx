import { StyleSheet, View } from 'react-native';

import { HanziText } from '@/src/components/chinese/HanziText';
import { AppText } from '@/src/components/ui/AppText';
import type { Expression } from '@/src/domain/course';
import { useHanziScript } from '@/src/hooks/useHanziScript';
import { useViReading } from '@/src/hooks/useViReading';
import type { ColorName } from '@/src/theme/colors';

type Props = { expression: Expression; color?: ColorName };

/** A word with its pinyin above and its Vietnamese-style reading below. */
export function RubyWord({ expression, color = 'text' }: Props) {
  const { getHanzi } = useHanziScript();
  const viReading = useViReading(expression);
  return (
    <View style={styles.word}>
      <AppText variant="caption" color={color} isCentered>
        {expression.pinyin}
      </AppText>
      <HanziText color={color} isCentered>
        {getHanzi(expression)}
      </HanziText>
      {viReading && (
        <AppText variant="small" color={color === 'text' ? 'accent' : color} isCentered>
          {viReading}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  word: { alignItems: 'center', userSelect: 'none' },
});
