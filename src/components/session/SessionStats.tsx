import { CountUp } from '@/src/components/session/CountUp';
import { StatTiles } from '@/src/components/session/StatTiles';
import { toLocalDate } from '@/src/domain/localDate';
import { useNow } from '@/src/hooks/useNow';
import { useAppSelector } from '@/src/hooks/useStore';
import { selectStreak } from '@/src/store/selectors';
import { commonStrings } from '@/src/strings/common';
import { sessionStrings } from '@/src/strings/session';

type Props = { xp: number; accuracy: number | null; accuracyLabel?: string };

export function SessionStats({ xp, accuracy, accuracyLabel = sessionStrings.accuracy }: Props) {
  const today = toLocalDate(useNow());
  const streak = useAppSelector((state) => selectStreak(state, today));
  const xpValue = (
    <>
      +<CountUp value={xp} />
    </>
  );
  const accuracyValue =
    accuracy === null ? sessionStrings.noAccuracy : commonStrings.percent(accuracy);

  return (
    <StatTiles
      stats={[
        { icon: 'lightning-bolt', color: 'reward', value: xpValue, label: sessionStrings.xp },
        { icon: 'target', color: 'onSuccessContainer', value: accuracyValue, label: accuracyLabel },
        { icon: 'fire', color: 'streak', value: streak, label: sessionStrings.streak },
      ]}
    />
  );
}
