import { IconTile } from '@/src/components/ui/IconTile';
import type { IconName } from '@/src/components/ui/Icon';
import { PressableScale } from '@/src/components/ui/PressableScale';
import type { ColorName } from '@/src/theme/colors';
import { MIN_TOUCH_SIZE } from '@/src/theme/tokens';

type Props = {
  icon: IconName;
  label: string;
  onPress: () => void;
  onPressIn?: () => void;
  size?: number;
  color?: ColorName;
  background?: ColorName;
  isDisabled?: boolean;
};

export function IconButton({
  icon,
  label,
  onPress,
  onPressIn,
  size = MIN_TOUCH_SIZE,
  color = 'text',
  background = 'transparent',
  isDisabled = false,
}: Props) {
  return (
    <PressableScale
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      onPressIn={onPressIn}
    >
      <IconTile
        icon={icon}
        size={size}
        color={isDisabled ? 'border' : color}
        background={background}
        isRound
      />
    </PressableScale>
  );
}
