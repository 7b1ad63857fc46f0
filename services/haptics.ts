import * as Haptics from 'expo-haptics';

// A device without a motor rejects, which is no reason to interrupt anyone.
const feel = (pulse: () => Promise<void>) => () => void pulse().catch(() => {});

export const haptics = {
  select: feel(() => Haptics.selectionAsync()),
  drop: feel(() => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium)),
  succeed: feel(() =>
    Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  ),
  refuse: feel(() =>
    Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
  ),
};
