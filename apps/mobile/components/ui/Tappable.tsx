import { useId, type KeyboardEvent, type ReactElement } from 'react';
import { Platform, Pressable, type GestureResponderEvent, type PressableProps } from 'react-native';
import { cn } from '@/lib/cn';
import { forgetLastTap, isSecondTap } from './double-tap';

// react-native-web presses only buttons on Space, but radios, switches and tabs are expected to.
function pressOnSpace(event: KeyboardEvent<HTMLElement>): void {
  if (event.key !== ' ') return;
  event.preventDefault();
  event.currentTarget.click();
}

export interface TappableProps extends PressableProps {
  /** Each tap of a quick run counts, as on a stepper. Otherwise a button's double tap acts once. */
  repeatable?: boolean;
  /**
   * For a button that adds, records, sends or removes. Its double tap also leaves alone whatever
   * takes its place, such as the next row's Delete.
   */
  guardsSpot?: boolean;
}

/** The base of everything that is tapped: a button of at least 44 points that shows a press. */
export function Tappable({
  className,
  repeatable,
  guardsSpot,
  onPress,
  ...props
}: TappableProps): ReactElement {
  const id = useId();
  const once = !repeatable && (props.role ?? 'button') === 'button';
  function press(event: GestureResponderEvent): void {
    if (!once) forgetLastTap();
    else if (isSecondTap(id, event, guardsSpot)) return;
    onPress?.(event);
  }
  return (
    <Pressable
      role="button"
      {...(Platform.OS === 'web' &&
        props.role &&
        props.role !== 'button' && { onKeyDown: pressOnSpace })}
      className={cn(
        'min-h-11 min-w-11 active:opacity-60',
        props.disabled && 'opacity-50',
        className,
      )}
      onPress={onPress && press}
      {...props}
    />
  );
}
