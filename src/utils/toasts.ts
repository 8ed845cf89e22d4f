import { AccessibilityInfo } from 'react-native';
import { toast } from 'sonner-native';
import { describeError } from '@/i18n/describeError';
import { playErrorHaptic, playSuccessHaptic } from './haptics';

// The message is the toast's id, so a repeated message replaces its toast instead of stacking.

export function showSuccessToast(message: string): void {
  playSuccessHaptic();
  AccessibilityInfo.announceForAccessibility(message);
  toast.success(message, { id: message });
}

export function showErrorToast(message: string): void {
  announceError(message);
  toast.error(message, { id: message });
}

/** Vibrates and speaks `message`. iOS has no live regions, so it announces no new text by itself. */
export function announceError(message: string): void {
  playErrorHaptic();
  AccessibilityInfo.announceForAccessibility(message);
}

/** Shows why a request or another action failed. */
export function showFailureToast(error: unknown): void {
  showErrorToast(describeError(error));
}
