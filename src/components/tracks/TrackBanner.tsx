import { Banner } from '@/src/components/ui/Banner';
import { ProgressBar } from '@/src/components/ui/ProgressBar';
import type { Track } from '@/src/domain/course';
import { useTrackProgress } from '@/src/hooks/useTrackProgress';
import { trackStrings } from '@/src/strings/tracks';

type Props = { track: Track };

export function TrackBanner({ track }: Props) {
  const { doneCount, lessonCount } = useTrackProgress(track.id);
  return (
    <Banner
      art={track.id}
      title={track.titleVi}
      message={trackStrings.doneLessons(doneCount, lessonCount)}
    >
      <ProgressBar ratio={doneCount / lessonCount} height={8} background="surface" />
    </Banner>
  );
}
