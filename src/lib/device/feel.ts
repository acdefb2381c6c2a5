/** Haptics, named by what they mean. A device without a motor stays silent. */
import * as Haptics from 'expo-haptics';

const quietly = (buzz: Promise<void>): void => void buzz.catch(() => {});

export const feel = {
  logged: (): void => quietly(Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success)),
  failed: (): void => quietly(Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error)),
  chose: (): void => quietly(Haptics.selectionAsync()),
};
