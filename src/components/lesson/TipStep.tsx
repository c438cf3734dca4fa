import { StyleSheet, View } from 'react-native';

import { LineArt } from '@/src/components/art/LineArt';
import { ExampleCard } from '@/src/components/chinese/ExampleCard';
import { InlineHanzi } from '@/src/components/chinese/InlineHanzi';
import { AppText } from '@/src/components/ui/AppText';
import { Card } from '@/src/components/ui/Card';
import { ScreenBody } from '@/src/components/ui/ScreenBody';
import { SectionLabel } from '@/src/components/ui/SectionLabel';
import type { Tip } from '@/src/domain/course';
import { useAnnouncement } from '@/src/hooks/useAnnouncement';
import { useIsCompact } from '@/src/hooks/useIsCompact';
import { lessonStrings } from '@/src/strings/lesson';
import { spacing } from '@/src/theme/tokens';

type Props = { tip: Tip };

export function TipStep({ tip }: Props) {
  const isCompact = useIsCompact();
  useAnnouncement(lessonStrings.tip);
  return (
    <ScreenBody persistentScrollbar>
      <SectionLabel>{lessonStrings.tip}</SectionLabel>
      <Card background="primaryContainer" style={[styles.card, !isCompact && styles.wideCard]}>
        <View style={[styles.header, isCompact && styles.compactHeader]}>
          <LineArt name="lightBulb" size={isCompact ? 48 : 88} />
          <AppText role="heading" variant={isCompact ? 'heading' : 'title'} style={styles.title}>
            <InlineHanzi text={tip.titleVi} traditionalText={tip.titleViTraditional} />
          </AppText>
        </View>
        <AppText variant={isCompact ? 'body' : 'lead'}>
          <InlineHanzi text={tip.textVi} traditionalText={tip.textViTraditional} />
        </AppText>
      </Card>
      <ExampleCard sentence={tip.example} />
    </ScreenBody>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, justifyContent: 'center', gap: spacing.md },
  wideCard: { padding: spacing.xxl },
  header: { gap: spacing.md },
  compactHeader: { flexDirection: 'row', alignItems: 'center' },
  title: { flexShrink: 1 },
});
