import { range } from 'es-toolkit';
import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { AppText } from '@/src/components/ui/AppText';
import { SIGN_IN_CODE_LENGTH } from '@/src/domain/account';
import { accountStrings } from '@/src/strings/account';
import { BUTTON_HEIGHT, radius, spacing } from '@/src/theme/tokens';
import { useColors } from '@/src/theme/useColors';

type Props = { code: string; hasError: boolean; onChangeText: (text: string) => void };

/**
 * One cell per digit, under a single invisible input that receives typing, paste and autofill. The
 * input has no `maxLength`, which would truncate a pasted `123 456`.
 */
export function CodeInput({ code, hasError, onChangeText }: Props) {
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View>
      <View aria-hidden style={styles.cells}>
        {range(SIGN_IN_CODE_LENGTH).map((index) => (
          <View
            key={index}
            style={[
              styles.cell,
              { backgroundColor: colors.surface, borderColor: colors.outline },
              isFocused && index === code.length && { borderWidth: 2, borderColor: colors.accent },
              hasError && { borderColor: colors.onErrorContainer },
            ]}
          >
            <AppText variant="heading">{code[index]}</AppText>
          </View>
        ))}
      </View>
      <TextInput
        aria-label={accountStrings.code.label}
        value={code}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        selectionColor={colors.transparent}
        onChangeText={onChangeText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[StyleSheet.absoluteFill, styles.input]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  cells: { flexDirection: 'row', gap: spacing.sm },
  cell: {
    flex: 1,
    minHeight: BUTTON_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: radius.tile,
  },
  // iOS sends no touches to a view with an opacity of 0.01 or less. With text this small, every
  // tap puts the caret after the last digit.
  input: { opacity: 0.02, fontSize: 1 },
});
