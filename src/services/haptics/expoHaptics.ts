import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';

import type { HapticCue, Haptics } from '@/src/services/haptics/haptics';

const CUE_PLAYERS: Record<HapticCue, () => Promise<void>> = {
  success: () => notificationAsync(NotificationFeedbackType.Success),
  error: () => notificationAsync(NotificationFeedbackType.Error),
  selection: selectionAsync,
};

export function createExpoHaptics(): Haptics {
  return { play: (cue) => void CUE_PLAYERS[cue]() };
}
