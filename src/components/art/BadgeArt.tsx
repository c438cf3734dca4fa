import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import type { ArtName } from '@/src/components/art/artPaths';
import { LineArt } from '@/src/components/art/LineArt';
import { AppText } from '@/src/components/ui/AppText';
import type { Badge } from '@/src/domain/badges';
import { useColors } from '@/src/theme/useColors';

type Props = { badge: Badge; size: number; isEarned: boolean };

const RULE_ART: Record<Badge['rule'], ArtName> = {
  streak: 'flame',
  lessons: 'basics',
  words: 'book',
  perfect: 'star',
};

const HEX_NUT_PATH = 'M48 7l35.5 20.5v41L48 89L12.5 68.5v-41z';

/** A badge: the art of its rule and its threshold, on a hex nut. */
export function BadgeArt({ badge, size, isEarned }: Props) {
  const colors = useColors();
  const fill = isEarned ? colors.reward : colors.border;
  const color = isEarned ? 'onReward' : 'textMuted';

  return (
    <View aria-hidden style={{ width: size, height: size }}>
      <Svg width={size} height={size} viewBox="0 0 96 96">
        <Path d={HEX_NUT_PATH} fill={fill} stroke={fill} strokeWidth={14} strokeLinejoin="round" />
      </Svg>
      <View style={[StyleSheet.absoluteFill, styles.content]}>
        <LineArt name={RULE_ART[badge.rule]} size={size * 0.42} color={color} strokeWidth={6} />
        <AppText
          variant="heading"
          color={color}
          allowFontScaling={false}
          style={{ fontSize: size * 0.2, lineHeight: size * 0.26 }}
        >
          {badge.threshold}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { alignItems: 'center', justifyContent: 'center' },
});
