import * as Haptics from 'expo-haptics';

export function playSelectionHaptic() {
  Haptics.selectionAsync().catch(console.error);
}

export function playSuccessHaptic() {
  Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success).catch(console.error);
}

export function playErrorHaptic() {
  Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error).catch(console.error);
}
