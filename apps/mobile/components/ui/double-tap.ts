import type { GestureResponderEvent } from 'react-native';

/** A little above the 400 ms that a double tap can take. */
const DOUBLE_TAP_MS = 450;
const SAME_SPOT = 12;

let last = { button: null as unknown, at: -Infinity, x: NaN, y: NaN };

/**
 * True for the second tap of a double tap. The spot counts as well as the button, since the first
 * tap may have put another in its place: Undo for Add, or the next row's Delete.
 */
export function isSecondTap(button: unknown, event?: GestureResponderEvent): boolean {
  // The event's own time, since the first tap's work can hold up the second.
  const at = event?.nativeEvent?.timestamp ?? event?.timeStamp ?? Date.now();
  // A key press has no spot.
  const [x, y] = [event?.nativeEvent?.pageX || NaN, event?.nativeEvent?.pageY || NaN];
  const same = button === last.button || Math.hypot(x - last.x, y - last.y) <= SAME_SPOT;
  if (same && at >= last.at && at - last.at <= DOUBLE_TAP_MS) return true;
  last = { button, at, x, y };
  return false;
}

/** A tap after a failure has been shown, or after typing, is a new one, however soon it comes. */
export function forgetLastTap(): void {
  last.at = -Infinity;
}
