import type { Settings } from '../settings';
import { withoutParameters, type Log } from '../log';

export type ReportFault = (error: unknown, during: string) => void;

const EMAIL_ADDRESS = /[^\s@"<>]+@[^\s@"<>]+/g;

/** Logs unexpected errors and, given a DSN, sends Sentry the error alone: no request, no user. */
export async function createFaultReporter(settings: Settings, log: Log): Promise<ReportFault> {
  const sentry = settings.SENTRY_DSN ? await import('@sentry/bun') : undefined;
  sentry?.init({
    dsn: settings.SENTRY_DSN,
    defaultIntegrations: false,
    skipOpenTelemetrySetup: true,
    beforeSend(event) {
      for (const exception of event.exception?.values ?? []) {
        exception.value = exception.value?.replace(EMAIL_ADDRESS, '[address]');
      }
      return event;
    },
  });
  return (error, during) => {
    log.error({ error, during }, 'Unexpected error');
    sentry?.captureException(withoutParameters(error), { tags: { during } });
  };
}
