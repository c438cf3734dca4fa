import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';

import { fontFamily } from '@/src/theme/tokens';

export const FONT_ASSETS = {
  ...MaterialCommunityIcons.font,
  [fontFamily.regular]: require('@/assets/fonts/Inter-Regular.ttf'),
  [fontFamily.semiBold]: require('@/assets/fonts/Inter-SemiBold.ttf'),
  [fontFamily.extraBold]: require('@/assets/fonts/Inter-ExtraBold.ttf'),
  [fontFamily.simplified]: require('@/assets/fonts/NotoSansSC-Regular.ttf'),
  [fontFamily.traditional]: require('@/assets/fonts/NotoSansTC-Regular.ttf'),
};
