import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

import { useAppDispatch } from '@/src/hooks/useStore';
import { useToast } from '@/src/hooks/useToast';
import { finishReviewRound } from '@/src/store/actions';
import { reviewStrings } from '@/src/strings/review';

/** Makes the last grade final when the screen is left, and announces badges that no summary did. */
export function useFinishReviewOnBlur(): void {
  const dispatch = useAppDispatch();
  const showToast = useToast();

  useFocusEffect(
    useCallback(
      () => () => {
        const titles = dispatch(finishReviewRound()).newBadges.map(({ titleVi }) => titleVi);
        if (titles.length > 0) showToast(reviewStrings.newBadges(titles));
      },
      [dispatch, showToast],
    ),
  );
}
