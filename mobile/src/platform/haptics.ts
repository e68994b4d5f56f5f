import * as Haptics from 'expo-haptics';

export const haptics = {
  tap: (): void => void Haptics.selectionAsync(),
  success: (): void => void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  warning: (): void => void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning),
};
