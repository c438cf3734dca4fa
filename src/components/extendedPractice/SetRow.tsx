import { Icon, type IconName } from '@/src/components/ui/Icon';
import { IconTile } from '@/src/components/ui/IconTile';
import { ListRow } from '@/src/components/ui/ListRow';
import type { DailySet, SetId } from '@/src/domain/extendedSets';
import { useAppSelector } from '@/src/hooks/useStore';
import { selectIsOnline } from '@/src/store/selectors';
import { extendedPracticeStrings as strings } from '@/src/strings/extendedPractice';

type Props = { set: DailySet; onPress: () => void };

const SET_ICONS: Record<SetId, IconName> = {
  mixed: 'weather-sunset-up',
  listening: 'headphones',
  tones: 'waveform',
  sentences: 'puzzle',
  long: 'weather-night',
};

function getDescription(set: DailySet, isOnline: boolean): string {
  const { id, isLocked, exerciseCount, answeredCount, correctCount } = set;
  if (isLocked && !isOnline) return strings.offline;
  if (answeredCount === exerciseCount) return strings.score(correctCount, exerciseCount);
  if (answeredCount > 0) return strings.partialProgress(answeredCount, exerciseCount);
  return strings.setDescription(strings.sets[id].description, exerciseCount);
}

export function SetRow({ set, onPress }: Props) {
  const isOnline = useAppSelector(selectIsOnline);
  return (
    <ListRow
      title={strings.sets[set.id].title}
      description={getDescription(set, isOnline)}
      accessibilityHint={set.isLocked ? strings.locked : undefined}
      leading={
        set.answeredCount === set.exerciseCount ? (
          <IconTile icon="check" color="onFill" background="primary" />
        ) : (
          <IconTile icon={SET_ICONS[set.id]} />
        )
      }
      trailing={set.isLocked ? <Icon name="lock-outline" size={22} color="textMuted" /> : undefined}
      onPress={onPress}
    />
  );
}
