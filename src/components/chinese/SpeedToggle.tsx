import { StyleSheet } from 'react-native';

import { AppText } from '@/src/components/ui/AppText';
import { PressableScale } from '@/src/components/ui/PressableScale';
import { SLOW_SPEED } from '@/src/hooks/useClipPlayer';
import { useAppDispatch, useAppSelector } from '@/src/hooks/useStore';
import { updateSettings } from '@/src/store/actions';
import { selectSettings } from '@/src/store/selectors';
import { chineseStrings } from '@/src/strings/chinese';
import { MIN_TOUCH_SIZE, radius, spacing } from '@/src/theme/tokens';
import { useColors } from '@/src/theme/useColors';

export function SpeedToggle() {
  const colors = useColors();
  const dispatch = useAppDispatch();
  const audioSpeed = useAppSelector((state) => selectSettings(state).audioSpeed);

  return (
    <PressableScale
      aria-label={chineseStrings.speedLabel(audioSpeed)}
      accessibilityHint={chineseStrings.speedHint}
      hitSlop={spacing.xs}
      onPress={() => dispatch(updateSettings({ audioSpeed: audioSpeed === 1 ? SLOW_SPEED : 1 }))}
      style={[styles.toggle, { backgroundColor: colors.surface }]}
    >
      <AppText variant="captionStrong">{chineseStrings.speed(audioSpeed)}</AppText>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  toggle: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE - 2 * spacing.xs,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    borderRadius: radius.full,
  },
});
