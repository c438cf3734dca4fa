import { StyleSheet } from 'react-native';

import { AppText } from '@/src/components/ui/AppText';
import { Icon, type IconName } from '@/src/components/ui/Icon';
import { PressableScale } from '@/src/components/ui/PressableScale';
import type { PhraseGroup } from '@/src/domain/phrases';
import { radius, spacing } from '@/src/theme/tokens';
import { useColors } from '@/src/theme/useColors';

type Props = { group: PhraseGroup; isSelected: boolean; onPress: () => void };

const EMERGENCY_COLORS = {
  idle: { background: 'errorContainer', icon: 'onErrorContainer', text: 'onErrorContainer' },
  selected: { background: 'error', icon: 'onFill', text: 'onFill' },
} as const;

const DEFAULT_COLORS = {
  idle: { background: 'surface', icon: 'accent', text: 'text' },
  selected: { background: 'primary', icon: 'onFill', text: 'onFill' },
} as const;

export function GroupTab({ group, isSelected, onPress }: Props) {
  const colors = useColors();
  const groupColors = group.isEmergency ? EMERGENCY_COLORS : DEFAULT_COLORS;
  const { background, icon, text } = groupColors[isSelected ? 'selected' : 'idle'];

  return (
    <PressableScale
      role="tab"
      aria-label={group.labelVi}
      aria-selected={isSelected}
      onPress={onPress}
      style={[styles.tab, { backgroundColor: colors[background] }]}
    >
      {/* The content build checks `icon` against the icon font. */}
      <Icon name={group.icon as IconName} size={26} color={icon} />
      <AppText variant="smallStrong" color={text} isCentered>
        {group.labelVi}
      </AppText>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  tab: {
    flexGrow: 1,
    flexBasis: '22%',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.sm,
    borderRadius: radius.button,
  },
});
