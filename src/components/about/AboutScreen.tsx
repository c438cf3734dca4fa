import Constants from 'expo-constants';
import { Image, StyleSheet, View } from 'react-native';

import { AppText } from '@/src/components/ui/AppText';
import { IconTile } from '@/src/components/ui/IconTile';
import { ListRow } from '@/src/components/ui/ListRow';
import { ListSection } from '@/src/components/ui/ListSection';
import { Screen } from '@/src/components/ui/Screen';
import { ScreenBody } from '@/src/components/ui/ScreenBody';
import { ScreenHeader } from '@/src/components/ui/ScreenHeader';
import { aboutStrings } from '@/src/strings/about';
import { commonStrings } from '@/src/strings/common';
import { radius, spacing } from '@/src/theme/tokens';

const SECTIONS = [
  {
    title: aboutStrings.contentSection,
    rows: [
      { ...aboutStrings.course, icon: 'book-open-variant' },
      { ...aboutStrings.voice, icon: 'account-voice' },
    ],
  },
  {
    title: aboutStrings.dataSection,
    rows: [
      { ...aboutStrings.storedData, icon: 'cellphone' },
      { ...aboutStrings.sentData, icon: 'cloud-upload-outline' },
      { ...aboutStrings.recordings, icon: 'microphone-outline' },
    ],
  },
] as const;

export function AboutScreen() {
  return (
    <Screen>
      <ScreenHeader title={aboutStrings.title} />
      <ScreenBody hasBottomInset>
        <View style={styles.identity}>
          <Image source={require('@/assets/images/icon.png')} aria-hidden style={styles.icon} />
          <View style={styles.texts}>
            <AppText variant="title">{commonStrings.appName}</AppText>
            <AppText>{commonStrings.appSubtitle}</AppText>
            <AppText variant="caption" color="textMuted">
              {aboutStrings.version} {Constants.expoConfig?.version}
            </AppText>
          </View>
        </View>
        {SECTIONS.map(({ title, rows }) => (
          <ListSection key={title} title={title}>
            {rows.map(({ icon, ...texts }) => (
              <ListRow key={icon} {...texts} leading={<IconTile icon={icon} />} />
            ))}
          </ListSection>
        ))}
      </ScreenBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  identity: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  icon: { width: 80, height: 80, borderRadius: radius.card },
  texts: { flex: 1 },
});
