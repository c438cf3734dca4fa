import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { PlaybackOptionsSheet } from '@/src/components/hands-free/PlaybackOptionsSheet';
import { AppText } from '@/src/components/ui/AppText';
import { IconButton } from '@/src/components/ui/IconButton';
import { commonStrings } from '@/src/strings/common';
import { handsFreeStrings } from '@/src/strings/handsFree';
import { spacing } from '@/src/theme/tokens';

export function PlayerHeader() {
  const navigation = useNavigation();
  const [areOptionsOpen, setAreOptionsOpen] = useState(false);
  return (
    <View style={styles.header}>
      <IconButton
        icon="close"
        color="onFill"
        label={commonStrings.exit}
        onPress={navigation.goBack}
      />
      <AppText role="heading" variant="bodyStrong" color="onFill" isCentered style={styles.title}>
        {handsFreeStrings.title}
      </AppText>
      <IconButton
        icon="tune-variant"
        color="onFill"
        label={handsFreeStrings.options}
        onPress={() => setAreOptionsOpen(true)}
      />
      {areOptionsOpen && <PlaybackOptionsSheet onClose={() => setAreOptionsOpen(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', padding: spacing.sm },
  title: { flex: 1 },
});
