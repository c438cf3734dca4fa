import { mapValues } from 'es-toolkit';

import type { TrackId } from '@/src/domain/course';

export type ColorScheme = 'light' | 'dark';

/** Colours that are the same in both schemes. `onFill` is for `primary`, `success` and `error`. */
const COMMON_COLORS = {
  transparent: 'transparent',
  onFill: '#FFFFFF',
  onFillTranslucent: 'rgba(255, 255, 255, 0.28)',
  success: '#187A38',
  error: '#BE2B2B',
  reward: '#F0A500',
  onReward: '#4A3200',
  streak: '#EA6A12',
  scrim: 'rgba(10, 12, 16, 0.55)',
  shadow: 'rgba(10, 12, 16, 0.22)',
};

const SCHEME_COLORS = {
  light: {
    background: '#F4F3F0',
    surface: '#FFFFFF',
    text: '#1B1F24',
    textMuted: '#5A626D',
    border: '#E1DFDA',
    outline: '#8A8F98',
    successContainer: '#DFF5E4',
    onSuccessContainer: '#14632E',
    errorContainer: '#FDE4E2',
    onErrorContainer: '#A02020',
    rewardContainer: '#FFF1C9',
    onRewardContainer: '#6B4A00',
  },
  dark: {
    background: '#121418',
    surface: '#1E2127',
    text: '#F1F2F4',
    textMuted: '#A3AAB5',
    border: '#32363F',
    outline: '#6F7682',
    successContainer: '#15301F',
    onSuccessContainer: '#8EDDA6',
    errorContainer: '#3D1D1D',
    onErrorContainer: '#FFB1AA',
    rewardContainer: '#3A2E0E',
    onRewardContainer: '#F9D778',
  },
};

const TRACK_COLORS = {
  basics: {
    primary: '#B8480B',
    light: { primaryContainer: '#FDE9D9', onPrimaryContainer: '#8A3708' },
    dark: { primaryContainer: '#3E2414', onPrimaryContainer: '#FBBE93' },
  },
  electronics: {
    primary: '#0E7656',
    light: { primaryContainer: '#D8F0E6', onPrimaryContainer: '#095840' },
    dark: { primaryContainer: '#14352B', onPrimaryContainer: '#8FDCBF' },
  },
  cnc: {
    primary: '#2F5FC4',
    light: { primaryContainer: '#DCE5FA', onPrimaryContainer: '#1F428C' },
    dark: { primaryContainer: '#1F2C4A', onPrimaryContainer: '#A9C1F7' },
  },
  qc: {
    primary: '#8A3FA8',
    light: { primaryContainer: '#EEDFF5', onPrimaryContainer: '#632A7A' },
    dark: { primaryContainer: '#352241', onPrimaryContainer: '#DDB4F0' },
  },
};

function createPalette(trackId: TrackId, scheme: ColorScheme) {
  const { primary, [scheme]: containerColors } = TRACK_COLORS[trackId];
  return {
    ...COMMON_COLORS,
    ...SCHEME_COLORS[scheme],
    ...containerColors,
    primary,
    /** The track's colour for text, icons and outlines on `surface` or `background`. */
    accent: scheme === 'light' ? primary : containerColors.onPrimaryContainer,
  };
}

export const PALETTES = mapValues(TRACK_COLORS, (_, trackId) => ({
  light: createPalette(trackId, 'light'),
  dark: createPalette(trackId, 'dark'),
}));

export type Colors = ReturnType<typeof createPalette>;
export type ColorName = keyof Colors;
