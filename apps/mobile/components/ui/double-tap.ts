import type { GestureResponderEvent } from 'react-native';

/** A little above the 400 ms that a double tap can take. */
const DOUBLE_TAP_MS = 450;
const SAME_SPOT = 12;

let last = { button: null as unknown, at: -Infinity, x: NaN, y: NaN, guardsSpot: false };

/** True for the second tap on a button, or on whatever has taken the spot of one that `guardsSpot`. */
export function isSecondTap(
  button: unknown,
  event?: GestureResponderEvent,
  guardsSpot = false,
): boolean {
  // The event's own time, since the first tap's work can hold up the second.
  const at = event?.nativeEvent?.timestamp ?? event?.timeStamp ?? Date.now();
  // A key press has no spot.
  const [x, y] = [event?.nativeEvent?.pageX || NaN, event?.nativeEvent?.pageY || NaN];
  const onSpot = last.guardsSpot && Math.hypot(x - last.x, y - last.y) <= SAME_SPOT;
  if ((button === last.button || onSpot) && at >= last.at && at - last.at <= DOUBLE_TAP_MS)
    return true;
  last = { button, at, x, y, guardsSpot };
  return false;
}

/** For a tap that turns out to raise a question, which its second tap must not answer. */
export function guardLastSpot(): void {
  last.guardsSpot = true;
}

/** A tap after a failure, typing or a tap on another kind of control is a new one, however soon it comes. */
export function forgetLastTap(): void {
  last.at = -Infinity;
}
