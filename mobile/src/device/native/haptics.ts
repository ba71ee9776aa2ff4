import { HapticFeedbackTypes, trigger } from 'react-native-haptic-feedback';
import type { HapticKind } from '../Device';

const FEEDBACK_TYPES: Record<HapticKind, HapticFeedbackTypes> = {
  selection: HapticFeedbackTypes.selection,
  success: HapticFeedbackTypes.notificationSuccess,
  error: HapticFeedbackTypes.notificationError,
};

export function triggerHaptic(kind: HapticKind): void {
  trigger(FEEDBACK_TYPES[kind]);
}
