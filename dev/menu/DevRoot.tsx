import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { type DataPreset, loadDataPreset } from '@/dev/menu/dataPresets';
import { DevMenu } from '@/dev/menu/DevMenu';
import type { ScriptedStandIns } from '@/dev/menu/standInScript';
import { App } from '@/src/App';
import { Icon } from '@/src/components/ui/Icon';
import { PressableScale } from '@/src/components/ui/PressableScale';
import type { Services } from '@/src/services/services';
import { radius } from '@/src/theme/tokens';
import { useColors } from '@/src/theme/useColors';

type Props = { services: Services; standIns: ScriptedStandIns };

/** The app, under a button that opens the dev menu. */
export function DevRoot({ services, standIns }: Props) {
  const colors = useColors();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [launchCount, setLaunchCount] = useState(1);
  const [pendingPreset, setPendingPreset] = useState<DataPreset>();

  // This runs after the app has unmounted, so its store cannot overwrite the preset.
  useEffect(() => {
    if (pendingPreset) void loadDataPreset(pendingPreset).then(() => setPendingPreset(undefined));
  }, [pendingPreset]);

  return (
    <SafeAreaProvider>
      {!pendingPreset && <App key={launchCount} services={services} />}
      <PressableScale
        testID="dev-menu"
        aria-label="Dev menu"
        onPress={() => setIsMenuOpen(true)}
        style={[styles.button, { backgroundColor: colors.border }]}
      >
        <Icon name="dots-vertical" size={16} color="textMuted" />
      </PressableScale>
      {isMenuOpen && (
        <DevMenu
          standIns={standIns}
          onClose={() => setIsMenuOpen(false)}
          onRelaunch={() => setLaunchCount(launchCount + 1)}
          onSelectPreset={(preset) => {
            setIsMenuOpen(false);
            setPendingPreset(preset);
          }}
        />
      )}
    </SafeAreaProvider>
  );
}

const styles = StyleSheet.create({
  // The button is narrower than the screen margin, so it covers no control.
  button: {
    position: 'absolute',
    top: '40%',
    right: 0,
    height: 56,
    justifyContent: 'center',
    borderTopLeftRadius: radius.tile,
    borderBottomLeftRadius: radius.tile,
  },
});
