import type { UseQueryResult } from '@tanstack/react-query';
import { WarningIcon } from 'phosphor-react-native/src/icons/Warning';
import { WifiSlashIcon } from 'phosphor-react-native/src/icons/WifiSlash';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { cn } from '@/lib/cn';
import { messageOf } from '@/lib/errors';
import { useOnline } from '@/lib/online';
import { Button } from './Button';
import { Icon, type Glyph } from './Icon';
import { Text } from './Text';

interface EmptyStateProps {
  icon: Glyph;
  title: string;
  message?: string;
  className?: string;
  /** The buttons that say what to do next. */
  children?: ReactNode;
}

export function EmptyState({
  icon,
  title,
  message,
  className,
  children,
}: EmptyStateProps): ReactElement {
  return (
    <View className={cn('w-full max-w-sm items-center gap-2 self-center px-4 py-10', className)}>
      <View className="mb-2 size-16 items-center justify-center rounded-card border border-rule bg-well">
        <Icon icon={icon} size={28} tone="soft" />
      </View>
      <Text variant="heading" role="heading" aria-level={2} className="text-center">
        {title}
      </Text>
      {message ? (
        <Text variant="small" tone="soft" className="text-center">
          {message}
        </Text>
      ) : null}
      {children ? <View className="mt-3 gap-2 self-stretch">{children}</View> : null}
    </View>
  );
}

export function ErrorState({
  error,
  onRetry,
}: {
  error: unknown;
  onRetry: () => unknown;
}): ReactElement {
  const online = useOnline();
  return (
    <View role="alert">
      <EmptyState
        icon={online ? WarningIcon : WifiSlashIcon}
        title={online ? "That didn't work" : "You're offline"}
        message={online ? messageOf(error) : 'Reconnect, then try again.'}
      >
        <Button repeatable label="Retry" variant="outline" onPress={() => onRetry()} />
      </EmptyState>
    </View>
  );
}

/** A well in the shape of what is loading; give it a size. */
export function Skeleton({ className }: { className?: string }): ReactElement {
  return (
    <View className={cn('rounded-control bg-well web:motion-safe:animate-pulse', className)} />
  );
}

export function SkeletonRows({ count = 4 }: { count?: number }): ReactElement {
  return (
    <View role="progressbar" aria-label="Loading" className="gap-4 py-2">
      {Array.from({ length: count }, (_, index) => (
        <View key={index} className="flex-row items-center gap-3">
          <Skeleton className="h-15.5 w-11" />
          <View className="flex-1 gap-2">
            <Skeleton className="h-4 w-3/5" />
            <Skeleton className="h-3 w-2/5" />
          </View>
        </View>
      ))}
    </View>
  );
}

interface QueryViewProps<Data> {
  query: Pick<UseQueryResult<Data>, 'data' | 'error' | 'isFetching'> & { refetch: () => unknown };
  loading?: ReactNode;
  children: (data: Data) => ReactNode;
}

/** A query's data, or its loading or failed state. Data already loaded outlasts a failed refresh. */
export function QueryView<Data>({
  query,
  loading = <SkeletonRows />,
  children,
}: QueryViewProps<Data>): ReactNode {
  if (query.data !== undefined) return children(query.data);
  if (query.error && !query.isFetching)
    return <ErrorState error={query.error} onRetry={query.refetch} />;
  return loading;
}
