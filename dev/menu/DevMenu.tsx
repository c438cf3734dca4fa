import { useState } from 'react';

import { DATA_PRESETS, type DataPreset } from '@/dev/menu/dataPresets';
import {
  applyScript,
  readScript,
  type ScriptedStandIns,
  type StandInScript,
} from '@/dev/menu/standInScript';
import { BottomSheet } from '@/src/components/ui/BottomSheet';
import { ListRow } from '@/src/components/ui/ListRow';
import { ListSection } from '@/src/components/ui/ListSection';
import { RadioRow } from '@/src/components/ui/RadioRow';
import { SwitchRow } from '@/src/components/ui/SwitchRow';

type Props = {
  standIns: ScriptedStandIns;
  onSelectPreset: (preset: DataPreset) => void;
  /** The app reads the permission and the plan at launch, so a change of either relaunches it. */
  onRelaunch: () => void;
  onClose: () => void;
};

const PERMISSION_SWITCHES = [
  { permission: 'denied', title: 'Notifications denied', icon: 'bell-off-outline' },
  { permission: 'requestable', title: 'Notifications not requested', icon: 'bell-outline' },
] as const;
const AD_RESULTS = ['earned', 'cancelled', 'failed'] as const;
const PURCHASE_RESULTS = ['purchased', 'cancelled', 'failed', 'unavailable'] as const;
const OWNERSHIP_ACTIONS = [
  { ownership: 'none', title: 'Refund the plan' },
  { ownership: 'restorable', title: 'Make the plan restorable' },
] as const;

export function DevMenu({ standIns, onSelectPreset, onRelaunch, onClose }: Props) {
  const [script, setScript] = useState(() => readScript(standIns));

  function changeScript(changes: Partial<StandInScript>) {
    const nextScript = { ...script, ...changes };
    applyScript(standIns, nextScript);
    setScript(nextScript);
  }

  return (
    <BottomSheet title="Dev menu" onClose={onClose}>
      <ListSection title="Device">
        <SwitchRow
          title="Offline"
          icon="wifi-off"
          isOn={script.isOffline}
          onChange={(isOffline) => changeScript({ isOffline })}
        />
        <SwitchRow
          title="Muted"
          icon="volume-off"
          isOn={script.isMuted}
          onChange={(isMuted) => changeScript({ isMuted })}
        />
        {PERMISSION_SWITCHES.map(({ permission, title, icon }) => (
          <SwitchRow
            key={permission}
            title={title}
            icon={icon}
            isOn={script.forcedPermission === permission}
            onChange={(isOn) => {
              changeScript({ forcedPermission: isOn ? permission : null });
              onRelaunch();
            }}
          />
        ))}
      </ListSection>
      <ListSection title="Replace local data">
        {DATA_PRESETS.map((preset) => (
          <ListRow
            key={preset.title}
            title={preset.title}
            description={preset.description}
            onPress={() => onSelectPreset(preset)}
          />
        ))}
      </ListSection>
      <ListSection title="Ads">
        {AD_RESULTS.map((adResult) => (
          <RadioRow
            key={adResult}
            title={`Ad ${adResult}`}
            isSelected={adResult === script.adResult}
            onPress={() => changeScript({ adResult })}
          />
        ))}
      </ListSection>
      <ListSection title="Purchases">
        {PURCHASE_RESULTS.map((purchaseResult) => (
          <RadioRow
            key={purchaseResult}
            title={`Result: ${purchaseResult}`}
            isSelected={purchaseResult === script.purchaseResult}
            onPress={() => changeScript({ purchaseResult })}
          />
        ))}
        {OWNERSHIP_ACTIONS.map(({ ownership, title }) => (
          <ListRow
            key={ownership}
            title={title}
            onPress={() => {
              onClose();
              void standIns.billing.setOwnership(ownership).then(onRelaunch);
            }}
          />
        ))}
      </ListSection>
    </BottomSheet>
  );
}
