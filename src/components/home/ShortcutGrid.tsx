import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/src/components/ui/AppText';
import { Card } from '@/src/components/ui/Card';
import { IconTile } from '@/src/components/ui/IconTile';
import { PressableScale } from '@/src/components/ui/PressableScale';
import { homeStrings } from '@/src/strings/home';
import { spacing } from '@/src/theme/tokens';

const { shortcuts } = homeStrings;

const SHORTCUTS = [
  { route: 'TrackMap', icon: 'map-marker-path', label: shortcuts.trackMap },
  { route: 'Vocabulary', icon: 'book-open-variant', label: shortcuts.vocabulary },
  { route: 'ExtendedPractice', icon: 'dumbbell', label: shortcuts.extendedPractice },
  { route: 'HandsFree', icon: 'headphones', label: shortcuts.handsFree },
  { route: 'Phrases', icon: 'message-alert-outline', label: shortcuts.phrases },
  { route: 'EarTraining', icon: 'ear-hearing', label: shortcuts.earTraining },
] as const;

export function ShortcutGrid() {
  const navigation = useNavigation();
  return (
    <View style={styles.grid}>
      {SHORTCUTS.map(({ route, icon, label }) => (
        <PressableScale key={route} onPress={() => navigation.navigate(route)} style={styles.cell}>
          <Card style={styles.card}>
            <IconTile icon={icon} />
            <AppText variant="captionStrong" isCentered>
              {label}
            </AppText>
          </Card>
        </PressableScale>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  cell: { flexGrow: 1, flexBasis: '30%' },
  card: { flexGrow: 1, alignItems: 'center', gap: spacing.sm, paddingHorizontal: spacing.xs },
});
