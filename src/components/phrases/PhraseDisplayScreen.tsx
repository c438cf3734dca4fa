import { useEffect } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { FittedPhrase } from '@/src/components/phrases/FittedPhrase';
import { AppText } from '@/src/components/ui/AppText';
import { Button } from '@/src/components/ui/Button';
import { Icon } from '@/src/components/ui/Icon';
import { IconButton } from '@/src/components/ui/IconButton';
import { LightStatusBar } from '@/src/components/ui/LightStatusBar';
import { Screen } from '@/src/components/ui/Screen';
import { ScreenFooter } from '@/src/components/ui/ScreenFooter';
import { useClipPlayer } from '@/src/hooks/useClipPlayer';
import { useIsCompact } from '@/src/hooks/useIsCompact';
import { useServices } from '@/src/hooks/useServices';
import type { ScreenProps } from '@/src/navigation/routes';
import { commonStrings } from '@/src/strings/common';
import { phraseStrings } from '@/src/strings/phrases';
import { SCREEN_MARGIN, spacing } from '@/src/theme/tokens';

/** One phrase, large enough to be read across a production line. */
export function PhraseDisplayScreen({ navigation, route }: ScreenProps<'PhraseDisplay'>) {
  const { phrase, isEmergency } = route.params;
  const { wakeLock } = useServices();
  const { playClip, preloadClip, isPlaying } = useClipPlayer();
  const isCompact = useIsCompact();
  const color = isEmergency ? 'onFill' : 'text';
  const mutedColor = isEmergency ? 'onFill' : 'textMuted';
  useEffect(() => wakeLock.acquire(), [wakeLock]);

  return (
    <Screen background={isEmergency ? 'error' : 'surface'}>
      {isEmergency && <LightStatusBar />}
      <View style={styles.header}>
        <IconButton
          icon="close"
          color={color}
          label={commonStrings.close}
          onPress={navigation.goBack}
        />
        <View style={styles.status}>
          <Icon name="white-balance-sunny" size={16} color={mutedColor} />
          <AppText variant="smallStrong" color={mutedColor}>
            {phraseStrings.screenStaysOn}
          </AppText>
        </View>
      </View>
      <FittedPhrase phrase={phrase} color={color} />
      <ScrollView
        alwaysBounceVertical={false}
        style={styles.caption}
        contentContainerStyle={styles.captionContent}
      >
        <AppText variant={isCompact ? 'bodyStrong' : 'heading'} color={color} isCentered>
          {phrase.meaningVi}
        </AppText>
        <AppText variant="caption" color={mutedColor} isCentered>
          {phrase.pinyin}
        </AppText>
        <AppText
          variant={isCompact ? 'body' : 'lead'}
          color={isEmergency ? 'onFill' : 'accent'}
          isCentered
        >
          {phrase.viReading}
        </AppText>
      </ScrollView>
      <ScreenFooter>
        <Button
          variant={isEmergency ? 'inverseError' : 'primary'}
          icon={isPlaying ? 'waveform' : 'volume-high'}
          label={phraseStrings.playAloud}
          onPressIn={() => preloadClip(phrase.audioFile)}
          onPress={() => void playClip(phrase.audioFile)}
        />
      </ScreenFooter>
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingTop: spacing.sm,
    paddingLeft: spacing.sm,
    paddingRight: SCREEN_MARGIN,
  },
  status: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  caption: { flexGrow: 0, maxHeight: '35%', marginTop: spacing.sm },
  captionContent: {
    gap: spacing.xs,
    paddingHorizontal: SCREEN_MARGIN,
    paddingVertical: spacing.sm,
  },
});
