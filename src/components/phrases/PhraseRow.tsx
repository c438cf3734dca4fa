import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { HanziText } from '@/src/components/chinese/HanziText';
import { PlayButton } from '@/src/components/chinese/PlayButton';
import { AppText } from '@/src/components/ui/AppText';
import { PressableScale } from '@/src/components/ui/PressableScale';
import type { Phrase } from '@/src/domain/phrases';
import { useHanziScript } from '@/src/hooks/useHanziScript';
import { phraseStrings } from '@/src/strings/phrases';
import { spacing } from '@/src/theme/tokens';

type Props = { phrase: Phrase; isEmergency: boolean };

/** Leads with the meaning, which is what the learner searches by, and always shows the reading. */
export function PhraseRow({ phrase, isEmergency }: Props) {
  const navigation = useNavigation();
  const { getHanzi } = useHanziScript();

  return (
    <View style={styles.row}>
      <PressableScale
        aria-label={phrase.meaningVi}
        accessibilityHint={phraseStrings.openHint}
        onPress={() => navigation.navigate('PhraseDisplay', { phrase, isEmergency })}
        style={styles.texts}
      >
        <AppText variant="bodyStrong">{phrase.meaningVi}</AppText>
        <HanziText size={22}>{getHanzi(phrase)}</HanziText>
        <View>
          <AppText variant="caption" color="textMuted">
            {phrase.pinyin}
          </AppText>
          <AppText color="accent">{phrase.viReading}</AppText>
        </View>
      </PressableScale>
      <PlayButton audioFile={phrase.audioFile} label={phraseStrings.playPhrase(phrase.meaningVi)} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  texts: { flex: 1, gap: spacing.xs, paddingVertical: spacing.md },
});
