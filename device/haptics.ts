import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';

import type { HapticFeedback, HapticsService } from '@/lib/services';

const PLAYERS: Record<HapticFeedback, () => Promise<void>> = {
  success: () => notificationAsync(NotificationFeedbackType.Success),
  warning: () => notificationAsync(NotificationFeedbackType.Warning),
  selection: () => selectionAsync(),
};

export const haptics: HapticsService = {
  play(feedback) {
    // A device without a vibrator rejects, which must not fail the action that it accompanies.
    PLAYERS[feedback]().catch(() => undefined);
  },
};
