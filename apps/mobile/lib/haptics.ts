import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
} from 'expo-haptics';

/** A device without a motor refuses, which is no reason to disturb a scan. */
export function buzz(kind: 'tap' | 'success' | 'warning'): void {
  const felt =
    kind === 'tap'
      ? impactAsync(ImpactFeedbackStyle.Light)
      : notificationAsync(
          kind === 'success' ? NotificationFeedbackType.Success : NotificationFeedbackType.Warning,
        );
  felt.catch(() => undefined);
}
