import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/src/components/ui/AppText';
import { PressableScale } from '@/src/components/ui/PressableScale';
import { useIsCompact } from '@/src/hooks/useIsCompact';
import { accountStrings } from '@/src/strings/account';
import { radius, spacing } from '@/src/theme/tokens';
import { useColors } from '@/src/theme/useColors';

export function NotSyncedDot() {
  const colors = useColors();
  const isCompact = useIsCompact();
  const navigation = useNavigation();

  return (
    <PressableScale
      aria-label={accountStrings.notSynced}
      accessibilityHint={accountStrings.notSyncedHint}
      hitSlop={spacing.sm}
      onPress={() => navigation.navigate('Account')}
      style={styles.button}
    >
      <View
        style={[
          styles.dot,
          { backgroundColor: colors.reward, borderColor: colors.onRewardContainer },
        ]}
      />
      {!isCompact && (
        <AppText variant="smallStrong" color="onRewardContainer">
          {accountStrings.notSyncedOnTwoLines}
        </AppText>
      )}
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: 32,
    minHeight: 32,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
  },
  dot: { width: 10, height: 10, borderWidth: 1, borderRadius: radius.full },
});
