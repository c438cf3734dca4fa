import { StyleSheet, View } from 'react-native';

import { AppText } from '@/src/components/ui/AppText';
import { Icon } from '@/src/components/ui/Icon';
import { useAnnouncement } from '@/src/hooks/useAnnouncement';
import { spacing } from '@/src/theme/tokens';

type Props = { hint: string; error?: string };

/** The line under a field: its error if it has one, else its hint. */
export function FieldMessage({ hint, error }: Props) {
  useAnnouncement(error);

  if (error === undefined) {
    return (
      <AppText variant="caption" color="textMuted">
        {hint}
      </AppText>
    );
  }
  return (
    <View style={styles.error}>
      <Icon name="alert-circle" size={20} color="onErrorContainer" />
      <AppText variant="captionStrong" color="onErrorContainer" style={styles.errorText}>
        {error}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  error: { flexDirection: 'row', gap: spacing.sm },
  errorText: { flex: 1 },
});
