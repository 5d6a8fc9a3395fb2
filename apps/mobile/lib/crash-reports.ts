import type { ErrorEvent } from '@sentry/react-native';
import { withSentry } from './sentry';

const DSN = process.env.EXPO_PUBLIC_SENTRY_DSN;

const PRIVATE_TEXT =
  /[^\s@"]+@[^\s@"]+\.[a-z]+|Bearer [^\s"]+|(?:data|blob|file):[^\s"]+|signature=[^\s"&]+/gi;

/** Leaves the error and its stack, without the user, the request or anything private in its text. */
export function scrub({ user, request, extra, breadcrumbs, ...event }: ErrorEvent): ErrorEvent {
  const clean = (text?: string): string | undefined => text?.replace(PRIVATE_TEXT, '[removed]');
  const values = event.exception?.values?.map((error) => ({ ...error, value: clean(error.value) }));
  return { ...event, message: clean(event.message), exception: values && { values } };
}

export function startCrashReports(dsn = DSN): void {
  if (!dsn) return;
  withSentry((sentry) =>
    sentry.init({
      dsn,
      sendDefaultPii: false,
      attachScreenshot: false,
      // Native crashes bypass beforeSend, so addresses must never enter the trail at all.
      maxBreadcrumbs: 0,
      beforeSend: scrub,
    }),
  );
}

export function reportCrash(error: unknown): void {
  if (DSN) withSentry((sentry) => sentry.captureException(error));
}
