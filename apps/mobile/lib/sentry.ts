import * as Sentry from '@sentry/react-native';

export const withSentry = (work: (sentry: typeof Sentry) => void): void => work(Sentry);
