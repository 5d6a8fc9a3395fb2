import type * as Sentry from '@sentry/react-native';

/** Sentry is larger than the rest of the web app, so it is fetched apart, and only when used. */
export function withSentry(work: (sentry: typeof Sentry) => void): void {
  import('@sentry/react-native').then(work, () => undefined);
}
