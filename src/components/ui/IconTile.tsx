import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/src/components/ui/Icon';
import type { ColorName } from '@/src/theme/colors';
import { useColors } from '@/src/theme/useColors';

type Props = {
  icon: IconName;
  size?: number;
  color?: ColorName;
  background?: ColorName;
  isRound?: boolean;
};

/** An icon on a tinted rounded square or circle. */
export function IconTile({
  icon,
  size = 44,
  color = 'onPrimaryContainer',
  background = 'primaryContainer',
  isRound = false,
}: Props) {
  const colors = useColors();
  return (
    <View
      style={[
        styles.tile,
        { width: size, height: size, borderRadius: isRound ? size / 2 : size * 0.3 },
        { backgroundColor: colors[background] },
      ]}
    >
      <Icon name={icon} size={Math.round(size * 0.52)} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
