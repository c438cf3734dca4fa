import { useState } from 'react';

import { HighlightCard } from '@/src/components/settings/HighlightCard';
import { AppText } from '@/src/components/ui/AppText';
import { Icon } from '@/src/components/ui/Icon';
import { IconTile } from '@/src/components/ui/IconTile';
import { ListSection } from '@/src/components/ui/ListSection';
import { PressableScale } from '@/src/components/ui/PressableScale';
import { RadioRow } from '@/src/components/ui/RadioRow';
import { useServices } from '@/src/hooks/useServices';
import { reminderStrings } from '@/src/strings/reminders';

type Props = { time: string; onChange: (time: string) => void };

const PRESETS = [
  { ...reminderStrings.presets.dayShift, time: '20:00', icon: 'white-balance-sunny' },
  { ...reminderStrings.presets.nightShift, time: '17:00', icon: 'weather-night' },
  { ...reminderStrings.presets.lunchBreak, time: '12:15', icon: 'rice' },
] as const;

/** The chosen time, which opens the time picker, above one preset per shift. */
export function ReminderTimeOptions({ time, onChange }: Props) {
  const { TimePicker } = useServices();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  return (
    <>
      <PressableScale
        aria-label={`${reminderStrings.timeLabel} ${time}. ${reminderStrings.customTime}`}
        aria-expanded={isPickerOpen}
        onPress={() => setIsPickerOpen(!isPickerOpen)}
      >
        <HighlightCard label={reminderStrings.timeLabel} value={time} art="bell">
          <AppText variant="captionStrong" color="onPrimaryContainer">
            {reminderStrings.customTime}
          </AppText>
          <Icon
            name={isPickerOpen ? 'chevron-up' : 'chevron-down'}
            size={20}
            color="onPrimaryContainer"
          />
        </HighlightCard>
      </PressableScale>
      {isPickerOpen && (
        <TimePicker time={time} onChange={onChange} onClose={() => setIsPickerOpen(false)} />
      )}
      <ListSection>
        {PRESETS.map((preset) => (
          <RadioRow
            key={preset.time}
            title={preset.title}
            description={`${preset.time} · ${preset.description}`}
            leading={<IconTile icon={preset.icon} />}
            isSelected={preset.time === time}
            onPress={() => onChange(preset.time)}
          />
        ))}
      </ListSection>
    </>
  );
}
