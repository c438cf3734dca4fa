import { StyleSheet, View } from 'react-native';

import { OptionButton } from '@/src/components/exercises/OptionButton';
import { AppText } from '@/src/components/ui/AppText';
import type { NumberFormat } from '@/src/domain/exercises/exercise';
import { useIsCompact } from '@/src/hooks/useIsCompact';
import { exerciseStrings } from '@/src/strings/exercises';
import { MIN_TOUCH_SIZE, spacing } from '@/src/theme/tokens';

type Props = { format: NumberFormat; onKeyPress: (key: string) => void };

const DIGIT_ROWS = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
];
const LAST_ROWS = { number: [',', '0', '.'], time: [':', '0', '00'] };
const KEY_LABELS: Record<string, string> = exerciseStrings.keyLabels;

export function Keypad({ format, onKeyPress }: Props) {
  const gap = useIsCompact() ? spacing.xs : spacing.sm;
  return (
    <View style={[styles.keypad, { gap }]}>
      {[...DIGIT_ROWS, LAST_ROWS[format]].map((keys, rowIndex) => (
        <View key={rowIndex} style={[styles.row, { gap }]}>
          {keys.map((key) => (
            <OptionButton
              key={key}
              status="idle"
              aria-label={KEY_LABELS[key] ?? key}
              onPress={() => onKeyPress(key)}
              style={styles.key}
            >
              <AppText variant="title" allowFontScaling={false}>
                {key}
              </AppText>
            </OptionButton>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  keypad: { flexGrow: 1, maxHeight: 360 },
  row: { flexGrow: 1, flexDirection: 'row' },
  key: { flex: 1, minHeight: MIN_TOUCH_SIZE, paddingVertical: 0 },
});
