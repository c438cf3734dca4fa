import { TRACK_IDS } from '@/src/domain/course';
import { type ColorName, PALETTES } from '@/src/theme/colors';

const TEXT_ON_BACKGROUND: [ColorName, ColorName][] = [
  ['text', 'background'],
  ['text', 'primaryContainer'],
  ['textMuted', 'background'],
  ['textMuted', 'surface'],
  ['textMuted', 'border'],
  ['accent', 'background'],
  ['accent', 'surface'],
  ['onFill', 'primary'],
  ['onFill', 'success'],
  ['onFill', 'error'],
  ['onReward', 'reward'],
  ['onPrimaryContainer', 'primaryContainer'],
  ['onSuccessContainer', 'successContainer'],
  ['onErrorContainer', 'errorContainer'],
  ['onRewardContainer', 'rewardContainer'],
];

/** WCAG 2 relative luminance of a `#RRGGBB` colour. */
function getLuminance(color: string) {
  const getChannel = (offset: number) => {
    const value = Number.parseInt(color.slice(offset, offset + 2), 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  };
  return 0.2126 * getChannel(1) + 0.7152 * getChannel(3) + 0.0722 * getChannel(5);
}

function getContrastRatio(...colors: string[]) {
  const luminances = colors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(['light', 'dark'] as const)('%s scheme', (scheme) => {
  test.each(TRACK_IDS)('text in the %s colours has a contrast of at least 4.5', (trackId) => {
    const colors = PALETTES[trackId][scheme];

    const lowContrastPairs = TEXT_ON_BACKGROUND.filter(
      ([text, background]) => getContrastRatio(colors[text], colors[background]) < 4.5,
    );

    expect(lowContrastPairs).toEqual([]);
  });
});
