import * as Haptics from 'expo-haptics';

/** Feedback is optional: a phone without a vibration motor rejects these calls. */
function ignoreFailure(): void {}

export function playSelectionHaptic(): void {
  Haptics.selectionAsync().catch(ignoreFailure);
}

export function playSuccessHaptic(): void {
  Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success).catch(ignoreFailure);
}

export function playErrorHaptic(): void {
  Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error).catch(ignoreFailure);
}
