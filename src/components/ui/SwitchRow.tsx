import { StyleSheet, Switch, View } from 'react-native';

import type { IconName } from '@/src/components/ui/Icon';
import { IconTile } from '@/src/components/ui/IconTile';
import { ListRow } from '@/src/components/ui/ListRow';
import { useColors } from '@/src/theme/useColors';

type Props = {
  title: string;
  description?: string;
  icon: IconName;
  isOn: boolean;
  isDisabled?: boolean;
  onChange: (isOn: boolean) => void;
};

/** The whole row is the control, for touch and for screen readers. */
export function SwitchRow({ icon, isOn, isDisabled = false, onChange, ...rowProps }: Props) {
  const colors = useColors();
  const switchColors = {
    trackColor: { false: colors.outline, true: colors.primary },
    thumbColor: colors.onFill,
    // react-native-web reads this instead of `thumbColor` while the switch is on.
    activeThumbColor: colors.onFill,
  };

  return (
    <ListRow
      {...rowProps}
      role="switch"
      aria-checked={isOn}
      isDisabled={isDisabled}
      onPress={() => onChange(!isOn)}
      leading={
        isDisabled ? (
          <IconTile icon={icon} color="textMuted" background="background" />
        ) : (
          <IconTile icon={icon} />
        )
      }
      trailing={
        <View aria-hidden style={[styles.switch, isDisabled && styles.disabled]}>
          <Switch {...switchColors} value={isOn} disabled={isDisabled} />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  switch: { pointerEvents: 'none' },
  disabled: { opacity: 0.5 },
});
