import type { ReactElement } from 'react';
import { Pressable, type PressableProps } from 'react-native';
import { cn } from '@/lib/cn';

/** The base of everything that is tapped: a button of at least 44 points that shows a press. */
export function Tappable({ className, ...props }: PressableProps): ReactElement {
  return (
    <Pressable
      role="button"
      className={cn(
        'min-h-11 min-w-11 active:opacity-60',
        props.disabled && 'opacity-50',
        className,
      )}
      {...props}
    />
  );
}
