import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { AppText } from '@/src/components/ui/AppText';
import { Card } from '@/src/components/ui/Card';
import type { IconName } from '@/src/components/ui/Icon';
import { IconTile } from '@/src/components/ui/IconTile';
import { ListRow } from '@/src/components/ui/ListRow';
import type { LessonOutline } from '@/src/domain/course';
import { useIsCompact } from '@/src/hooks/useIsCompact';
import { useAppSelector } from '@/src/hooks/useStore';
import { selectLessonProgress, selectNextLesson } from '@/src/store/selectors';
import { commonStrings } from '@/src/strings/common';
import { lessonStrings } from '@/src/strings/lesson';
import { trackStrings } from '@/src/strings/tracks';
import { spacing } from '@/src/theme/tokens';

type Props = { lesson: LessonOutline };

function ActionLabel({ isInProgress }: { isInProgress: boolean }) {
  const isCompact = useIsCompact();
  if (isCompact) {
    return <IconTile icon="play" size={32} color="onFill" background="primary" isRound />;
  }
  return (
    <Card background="primary" style={styles.actionLabel}>
      <AppText variant="captionStrong" color="onFill">
        {isInProgress ? lessonStrings.resume : lessonStrings.start}
      </AppText>
    </Card>
  );
}

export function LessonRow({ lesson }: Props) {
  const navigation = useNavigation();
  const progress = useAppSelector((state) => selectLessonProgress(state)[lesson.id]);
  const isNext = useAppSelector((state) => selectNextLesson(state)?.id === lesson.id);
  const status = progress?.status ?? 'new';
  const rowProps = {
    title: lesson.titleVi,
    description: trackStrings.lessonDescription(
      trackStrings.lessonStatus[status],
      lesson.estMinutes,
    ),
    onPress: () => navigation.navigate('Lesson', { lessonId: lesson.id }),
  };

  if (progress?.status === 'done') {
    const score = commonStrings.percent(progress.bestAccuracy);
    return (
      <ListRow
        {...rowProps}
        accessibilityHint={trackStrings.bestScore(score)}
        leading={<IconTile icon="check" color="onFill" background="primary" isRound />}
        trailing={
          <AppText variant="bodyStrong" color="onPrimaryContainer">
            {score}
          </AppText>
        }
      />
    );
  }

  const isInProgress = status === 'inProgress';
  return (
    <ListRow
      {...rowProps}
      // The content build checks `icon` against the icon font.
      leading={<IconTile icon={lesson.icon as IconName} isRound />}
      trailing={isNext || isInProgress ? <ActionLabel isInProgress={isInProgress} /> : undefined}
    />
  );
}

const styles = StyleSheet.create({
  actionLabel: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
});
