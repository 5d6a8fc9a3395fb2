import { lazy, Suspense, type ReactElement } from 'react';
import type { BarChartPropsType } from 'react-native-gifted-charts';

// The chart library is a tenth of the app, and the first price should not wait for it.
const LoadedChart = lazy(async () => ({
  default: (await import('react-native-gifted-charts')).BarChart,
}));

export const BarChart = (props: BarChartPropsType): ReactElement => (
  <Suspense>
    <LoadedChart {...props} />
  </Suspense>
);
