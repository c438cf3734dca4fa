import { StyleSheet } from 'react-native';

import { AppText } from '@/src/components/ui/AppText';
import { SCREEN_MARGIN, spacing } from '@/src/theme/tokens';

type Props = { title: string };

/** The large title of a tab screen. */
export function TabHeader({ title }: Props) {
  return (
    <AppText role="heading" variant="title" style={styles.title}>
      {title}
    </AppText>
  );
}

const styles = StyleSheet.create({
  title: { paddingHorizontal: SCREEN_MARGIN, paddingTop: spacing.md, paddingBottom: spacing.sm },
});
