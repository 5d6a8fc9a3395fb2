import * as Sentry from '@sentry/react-native';

const PRIVATE_TEXT =
  /[^\s@"]+@[^\s@"]+\.[a-z]+|Bearer [^\s"]+|(?:data|blob|file):[^\s"]+|signature=[^\s"&]+/gi;

/** Leaves the error and its stack, without the user, the request or anything private in its text. */
export function scrub({
  user,
  request,
  extra,
  breadcrumbs,
  ...event
}: Sentry.ErrorEvent): Sentry.ErrorEvent {
  const clean = (text?: string): string | undefined => text?.replace(PRIVATE_TEXT, '[removed]');
  const values = event.exception?.values?.map((error) => ({ ...error, value: clean(error.value) }));
  return { ...event, message: clean(event.message), exception: values && { values } };
}

export function startCrashReports(dsn = process.env.EXPO_PUBLIC_SENTRY_DSN): void {
  if (!dsn) return;
  Sentry.init({
    dsn,
    sendDefaultPii: false,
    attachScreenshot: false,
    // Native crashes bypass beforeSend, so addresses must never enter the trail at all.
    maxBreadcrumbs: 0,
    beforeSend: scrub,
  });
}

export function reportCrash(error: unknown): void {
  Sentry.captureException(error);
}
