import { useRef } from 'react';
import { type ScrollView, View } from 'react-native';

import { LessonRow } from '@/src/components/tracks/LessonRow';
import { TrackBanner } from '@/src/components/tracks/TrackBanner';
import { ListSection } from '@/src/components/ui/ListSection';
import { ScreenBody } from '@/src/components/ui/ScreenBody';
import { getLessonOutlines, getUnits } from '@/src/data/catalog';
import type { Track, Unit } from '@/src/domain/course';
import { useFirstLayout } from '@/src/hooks/useFirstLayout';
import { useAppSelector } from '@/src/hooks/useStore';
import { selectNextLesson } from '@/src/store/selectors';
import { trackStrings } from '@/src/strings/tracks';

type Props = { track: Track };

/** The units of the active track. It opens scrolled to the unit of the next lesson. */
export function UnitList({ track }: Props) {
  const scrollRef = useRef<ScrollView>(null);
  const nextUnitId = useAppSelector((state) => selectNextLesson(state)?.unitId);
  const lessons = getLessonOutlines(track.id);
  const scrollToUnit = useFirstLayout(({ y }) =>
    scrollRef.current?.scrollTo({ y, animated: false }),
  );
  // The first unit is already visible below the banner.
  const isScrollTarget = (unit: Unit) => unit.id === nextUnitId && unit.order > 1;

  return (
    <ScreenBody ref={scrollRef} hasBottomInset>
      <TrackBanner track={track} />
      {getUnits(track.id).map((unit) => (
        <View key={unit.id} onLayout={isScrollTarget(unit) ? scrollToUnit : undefined}>
          <ListSection title={trackStrings.unitTitle(unit.order, unit.titleVi)}>
            {lessons
              .filter((lesson) => lesson.unitId === unit.id)
              .map((lesson) => (
                <LessonRow key={lesson.id} lesson={lesson} />
              ))}
          </ListSection>
        </View>
      ))}
    </ScreenBody>
  );
}
