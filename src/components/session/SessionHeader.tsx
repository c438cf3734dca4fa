import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { SpeedToggle } from '@/src/components/chinese/SpeedToggle';
import { IconButton } from '@/src/components/ui/IconButton';
import { ProgressBar } from '@/src/components/ui/ProgressBar';
import { commonStrings } from '@/src/strings/common';
import { SCREEN_MARGIN, spacing } from '@/src/theme/tokens';

type Props = { progressRatio: number };

/** The header of a lesson, drill or review round. */
export function SessionHeader({ progressRatio }: Props) {
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      <IconButton
        icon="close"
        color="textMuted"
        label={commonStrings.exit}
        onPress={navigation.goBack}
      />
      <ProgressBar ratio={progressRatio} style={styles.progress} />
      <SpeedToggle />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.sm,
    paddingRight: SCREEN_MARGIN,
  },
  progress: { flex: 1, marginRight: spacing.md },
});
