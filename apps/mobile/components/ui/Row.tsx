import { router, type Href } from 'expo-router';
import { CaretRightIcon } from 'phosphor-react-native/src/icons/CaretRight';
import type { ReactElement, ReactNode } from 'react';
import { View, type PressableProps } from 'react-native';
import { cn } from '@/lib/cn';
import { Icon, type Glyph } from './Icon';
import { Tappable } from './Tappable';
import { Text, type Tone } from './Text';

interface RowProps extends Pick<PressableProps, 'onPress' | 'role' | 'aria-checked' | 'className'> {
  title: string;
  detail?: string;
  icon?: Glyph;
  tone?: Tone;
  /** Controls may go here only when the row itself is not tappable. */
  right?: ReactNode;
  /** Makes the row a link, with a caret. */
  href?: Href;
}

export function Row({
  title,
  detail,
  icon,
  tone,
  right,
  href,
  className,
  ...press
}: RowProps): ReactElement {
  const box = cn('min-h-13 flex-row items-center gap-3 border-b border-rule py-2', className);
  const content = (
    <>
      {icon && <Icon icon={icon} tone={tone ?? 'soft'} />}
      <View className="flex-1">
        <Text tone={tone}>{title}</Text>
        {detail ? (
          <Text variant="small" tone="soft">
            {detail}
          </Text>
        ) : null}
      </View>
      {right}
      {href && <Icon icon={CaretRightIcon} size={16} tone="soft" />}
    </>
  );
  if (!href && !press.onPress) return <View className={box}>{content}</View>;
  return (
    <Tappable className={box} onPress={() => href && router.push(href)} {...press}>
      {content}
    </Tappable>
  );
}

interface SectionProps {
  title: string;
  action?: ReactNode;
  className?: string;
  children: ReactNode;
}

export function Section({ title, action, className, children }: SectionProps): ReactElement {
  return (
    <View className={cn('pt-2', className)}>
      <View className="flex-row items-center justify-between gap-3 pb-2">
        <Text variant="label" role="heading" aria-level={2} className="shrink">
          {title}
        </Text>
        {action}
      </View>
      {children}
    </View>
  );
}
