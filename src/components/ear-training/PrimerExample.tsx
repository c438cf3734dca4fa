import { StyleSheet, View } from 'react-native';

import { PrimerWord } from '@/src/components/ear-training/PrimerWord';
import { AppText } from '@/src/components/ui/AppText';
import type { PrimerSection } from '@/src/domain/earTraining';
import { spacing } from '@/src/theme/tokens';

type Props = { example: PrimerSection['examples'][number] };

export function PrimerExample({ example: { word, titleVi, textVi } }: Props) {
  return (
    <PrimerWord word={word} hint={`${titleVi}. ${textVi}`}>
      <View style={styles.texts}>
        <AppText variant="bodyStrong">{titleVi}</AppText>
        <AppText variant="caption" color="textMuted">
          {textVi}
        </AppText>
      </View>
    </PrimerWord>
  );
}

const styles = StyleSheet.create({
  texts: { flex: 2, gap: spacing.xs, paddingRight: spacing.xxl },
});
