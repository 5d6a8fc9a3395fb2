import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
} from 'expo-haptics';

const KNOCK_EVERY_MS = 110;

async function knockThrice(): Promise<void> {
  for (let knock = 0; knock < 3; knock++) {
    await impactAsync(ImpactFeedbackStyle.Heavy);
    await new Promise((next) => setTimeout(next, KNOCK_EVERY_MS));
  }
}

const PATTERNS = {
  tap: () => impactAsync(ImpactFeedbackStyle.Light),
  success: () => notificationAsync(NotificationFeedbackType.Success),
  warning: () => notificationAsync(NotificationFeedbackType.Warning),
  find: knockThrice,
};

/** A device without a motor refuses, which is no reason to disturb a scan. */
export function buzz(kind: keyof typeof PATTERNS): void {
  PATTERNS[kind]().catch(() => undefined);
}
