import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/src/components/ui/AppText';
import { IconButton } from '@/src/components/ui/IconButton';
import { commonStrings } from '@/src/strings/common';
import { spacing } from '@/src/theme/tokens';

type Props = { title: string; trailing?: ReactNode };

/** The back button and title of a stack screen. */
export function ScreenHeader({ title, trailing }: Props) {
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      <IconButton icon="arrow-left" label={commonStrings.back} onPress={navigation.goBack} />
      <AppText role="heading" variant="subheading" numberOfLines={1} style={styles.title}>
        {title}
      </AppText>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', padding: spacing.sm },
  title: { flex: 1 },
});
