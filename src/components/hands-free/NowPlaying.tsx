import { StyleSheet, View } from 'react-native';

import { HanziText } from '@/src/components/chinese/HanziText';
import { AppText } from '@/src/components/ui/AppText';
import { Card } from '@/src/components/ui/Card';
import { Icon } from '@/src/components/ui/Icon';
import type { PlaylistItem } from '@/src/data/playlists';
import { useHanziScript } from '@/src/hooks/useHanziScript';
import { useIsCompact } from '@/src/hooks/useIsCompact';
import { useViReading } from '@/src/hooks/useViReading';
import { handsFreeStrings } from '@/src/strings/handsFree';
import { spacing } from '@/src/theme/tokens';

type Props = { item: PlaylistItem; phase: keyof typeof PHASE_ICONS };

const PHASE_ICONS = {
  listen: 'ear-hearing',
  repeat: 'account-voice',
  listenAgain: 'replay',
  paused: 'pause',
} as const;
const MAX_WORD_LENGTH = 4;
/** A long line wraps between its clauses, not inside a word. */
const CLAUSE_PATTERN = /[^，。？！]+[，。？！]?/g;

export function NowPlaying({ item, phase }: Props) {
  const { getHanzi } = useHanziScript();
  const viReading = useViReading(item);
  const isCompact = useIsCompact();
  const sentenceSize = isCompact ? 26 : 34;
  const hanziSize = item.hanzi.length > MAX_WORD_LENGTH ? sentenceSize : 56;

  return (
    <>
      <View style={styles.texts}>
        {item.caption && (
          <AppText variant="caption" color="onFill" isCentered>
            {item.caption}
          </AppText>
        )}
        <View style={styles.clauses}>
          {getHanzi(item)
            .match(CLAUSE_PATTERN)
            ?.map((clause, index) => (
              <HanziText key={index} size={hanziSize} color="onFill" isCentered>
                {clause}
              </HanziText>
            ))}
        </View>
        <AppText variant={isCompact ? 'bodyStrong' : 'subheading'} color="onFill" isCentered>
          {item.pinyin}
        </AppText>
        {viReading && (
          <AppText color="onFill" isCentered>
            ({viReading})
          </AppText>
        )}
        <AppText variant={isCompact ? 'body' : 'lead'} color="onFill" isCentered>
          {item.meaningVi}
        </AppText>
      </View>
      <Card background={phase === 'repeat' ? 'onFill' : 'shadow'} style={styles.phase}>
        <Icon
          name={PHASE_ICONS[phase]}
          size={20}
          color={phase === 'repeat' ? 'primary' : 'onFill'}
        />
        <AppText variant="captionStrong" color={phase === 'repeat' ? 'primary' : 'onFill'}>
          {handsFreeStrings.phases[phase]}
        </AppText>
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  texts: { flexGrow: 1, alignSelf: 'stretch', justifyContent: 'center', gap: spacing.sm },
  clauses: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
  phase: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
  },
});
