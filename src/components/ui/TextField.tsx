import { useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';

import { AppText } from '@/src/components/ui/AppText';
import { FieldMessage } from '@/src/components/ui/FieldMessage';
import { BUTTON_HEIGHT, fontFamily, radius, spacing, typography } from '@/src/theme/tokens';
import { useColors } from '@/src/theme/useColors';

type Props = Omit<TextInputProps, 'style' | 'onFocus' | 'onBlur'> & {
  label: string;
  hint: string;
  error?: string;
};

export function TextField({ label, hint, error, ...inputProps }: Props) {
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View style={styles.field}>
      <AppText variant="bodyStrong" aria-hidden>
        {label}
      </AppText>
      <TextInput
        aria-label={label}
        placeholderTextColor={colors.textMuted}
        cursorColor={colors.accent}
        {...inputProps}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[
          styles.input,
          { color: colors.text, backgroundColor: colors.surface, borderColor: colors.outline },
          isFocused && { borderColor: colors.accent },
          error !== undefined && { borderColor: colors.onErrorContainer },
        ]}
      />
      <FieldMessage hint={hint} error={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  // No `lineHeight`: iOS would draw the text below the input's centre.
  input: {
    minHeight: BUTTON_HEIGHT,
    paddingHorizontal: spacing.lg,
    borderWidth: 2,
    borderRadius: radius.button,
    fontFamily: fontFamily.regular,
    fontSize: typography.lead.fontSize,
  },
});
