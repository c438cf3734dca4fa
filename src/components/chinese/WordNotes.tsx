import { StyleSheet, View } from 'react-native';

import { InlineHanzi } from '@/src/components/chinese/InlineHanzi';
import { TaiwanTermChip } from '@/src/components/chinese/TaiwanTermChip';
import { AppText } from '@/src/components/ui/AppText';
import { Notice } from '@/src/components/ui/Notice';
import type { Word } from '@/src/domain/course';
import { useHanziScript } from '@/src/hooks/useHanziScript';
import { chineseStrings } from '@/src/strings/chinese';
import { spacing } from '@/src/theme/tokens';

type Props = { word: Word };

/** A word's Hán-Việt reading, other script and notes. In Taiwan mode the Taiwan term comes first. */
export function WordNotes({ word }: Props) {
  const { script } = useHanziScript();
  const isTaiwanMode = script === 'traditional';
  const otherScript = isTaiwanMode ? 'simplified' : 'traditional';
  const taiwanTerm = word.taiwan && <TaiwanTermChip term={word.taiwan} />;

  return (
    <View style={styles.notes}>
      {isTaiwanMode && taiwanTerm}
      <View style={styles.readings}>
        <AppText variant="caption" color="textMuted" isCentered>
          {chineseStrings.hanViet(word.hanViet)}
        </AppText>
        {word.traditional !== word.hanzi && (
          <AppText variant="caption" color="textMuted">
            <InlineHanzi
              script={otherScript}
              text={`${chineseStrings[otherScript]}: ${isTaiwanMode ? word.hanzi : word.traditional}`}
            />
          </AppText>
        )}
      </View>
      {word.noteVi && (
        <AppText variant="caption" isCentered>
          <InlineHanzi text={word.noteVi} traditionalText={word.noteViTraditional} />
        </AppText>
      )}
      {word.falseFriendVi && (
        <Notice
          severity="warning"
          icon="alert-outline"
          message={
            <InlineHanzi
              text={word.falseFriendVi}
              traditionalText={word.falseFriendViTraditional}
            />
          }
        />
      )}
      {!isTaiwanMode && taiwanTerm}
    </View>
  );
}

const styles = StyleSheet.create({
  notes: { alignSelf: 'stretch', alignItems: 'center', gap: spacing.sm },
  readings: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.lg,
  },
});
