import { noop } from 'es-toolkit';
import { Linking, StyleSheet, View } from 'react-native';

import { SIDE_CONTROL_SIZE } from '@/src/components/chinese/PlayControls';
import { useVoiceComparison } from '@/src/components/recording/useVoiceComparison';
import { AppText } from '@/src/components/ui/AppText';
import { ConfirmSheet } from '@/src/components/ui/ConfirmSheet';
import { IconButton } from '@/src/components/ui/IconButton';
import { recordingStrings } from '@/src/strings/recording';
import { spacing } from '@/src/theme/tokens';

type Props = { modelAudioFile: string };

const { phases } = recordingStrings;
const IDLE_APPEARANCE = {
  icon: 'microphone-outline',
  color: 'onPrimaryContainer',
  background: 'primaryContainer',
  label: recordingStrings.record,
  caption: '',
} as const;

const PHASE_APPEARANCES = {
  idle: IDLE_APPEARANCE,
  starting: IDLE_APPEARANCE,
  denied: IDLE_APPEARANCE,
  recording: {
    icon: 'stop',
    color: 'onFill',
    background: 'error',
    label: recordingStrings.stopRecording,
    caption: phases.recording,
  },
  playingModel: {
    ...IDLE_APPEARANCE,
    icon: 'ear-hearing',
    label: recordingStrings.stopPlayback,
    caption: phases.playingModel,
  },
  playingOwn: {
    icon: 'account-voice',
    color: 'onFill',
    background: 'primary',
    label: recordingStrings.stopPlayback,
    caption: phases.playingOwn,
  },
} as const;

export function RecordButton({ modelAudioFile }: Props) {
  const { phase, startComparison, stopRecording, stopPlayback, dismissDenial } =
    useVoiceComparison(modelAudioFile);
  const { caption, ...appearance } = PHASE_APPEARANCES[phase];
  const pressHandlers = {
    idle: startComparison,
    // The second tap of a double tap would otherwise end the recording as it starts.
    starting: noop,
    denied: noop,
    recording: stopRecording,
    playingModel: stopPlayback,
    playingOwn: stopPlayback,
  };

  return (
    <View>
      <IconButton {...appearance} size={SIDE_CONTROL_SIZE} onPress={pressHandlers[phase]} />
      <AppText variant="smallStrong" color="textMuted" isCentered style={styles.caption}>
        {caption}
      </AppText>
      {phase === 'denied' && (
        <ConfirmSheet
          title={recordingStrings.deniedTitle}
          message={recordingStrings.deniedMessage}
          confirmLabel={recordingStrings.openSettings}
          onCancel={dismissDenial}
          onConfirm={() => {
            dismissDenial();
            void Linking.openSettings();
          }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  caption: {
    position: 'absolute',
    top: SIDE_CONTROL_SIZE + 2,
    left: -spacing.xxl,
    right: -spacing.xxl,
  },
});
