import { StyleSheet, TextInput, View } from 'react-native';

import { Icon } from '@/src/components/ui/Icon';
import { IconButton } from '@/src/components/ui/IconButton';
import { vocabularyStrings } from '@/src/strings/vocabulary';
import { MIN_TOUCH_SIZE, radius, SCREEN_MARGIN, spacing, typography } from '@/src/theme/tokens';
import { useColors } from '@/src/theme/useColors';

type Props = { value: string; onChange: (value: string) => void };

export function SearchField({ value, onChange }: Props) {
  const colors = useColors();
  return (
    <View style={[styles.field, { backgroundColor: colors.surface, borderColor: colors.border }]}>
      <Icon name="magnify" color="textMuted" />
      <TextInput
        role="searchbox"
        aria-label={vocabularyStrings.searchLabel}
        value={value}
        onChangeText={onChange}
        placeholder={vocabularyStrings.searchPlaceholder}
        placeholderTextColor={colors.textMuted}
        cursorColor={colors.accent}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="search"
        style={[styles.input, { color: colors.text }]}
      />
      {value !== '' && (
        <IconButton
          icon="close-circle"
          color="textMuted"
          label={vocabularyStrings.clearSearch}
          onPress={() => onChange('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: SCREEN_MARGIN,
    paddingLeft: spacing.md,
    borderWidth: 1,
    borderRadius: radius.button,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: spacing.sm,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
  },
});
