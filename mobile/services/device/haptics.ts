import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';

// A phone with no motor must not fail the action that the buzz goes with.
function play(feedback: () => Promise<void>) {
  return () => void Promise.allSettled([feedback()]);
}

export const haptics = {
  tap: play(selectionAsync),
  success: play(() => notificationAsync(NotificationFeedbackType.Success)),
  error: play(() => notificationAsync(NotificationFeedbackType.Error)),
};
