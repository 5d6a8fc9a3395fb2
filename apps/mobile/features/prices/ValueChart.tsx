import { CaretLeftIcon } from 'phosphor-react-native/src/icons/CaretLeft';
import { CaretRightIcon } from 'phosphor-react-native/src/icons/CaretRight';
import { useState, type ReactElement } from 'react';
import { View, type GestureResponderEvent } from 'react-native';
import { IconButton, Text } from '@/components/ui';
import { useColors } from '@/lib/colors';
import { formatDate } from '@/lib/format';
import { useMoney } from '@/lib/money';
import { toSlots, type ChartPoint } from '@/features/cards/chart-slots';
import { BarChart } from './BarChart';

const HEIGHT = 96;
const MOST_BARS = 62;
const BAR_GAP = 2;

interface ValueChartProps {
  /** What is charted, for screen readers. */
  label: string;
  /** Oldest first. With none, nothing is drawn. */
  points: ChartPoint[];
  /** The least number of days that the chart spans. */
  days?: number;
}

/** Dollar amounts over time, in the user's currency. A touch, a drag or the arrows read any bar. */
export function ValueChart({ label, points, days = 30 }: ValueChartProps): ReactElement | null {
  const money = useMoney();
  const colors = useColors();
  const [width, setWidth] = useState(0);
  const [chosenDate, setChosenDate] = useState<string>();

  const slots = toSlots(points, days, MOST_BARS);
  const bars = slots.filter((point) => point !== null);
  const chosen = bars.find(({ date }) => date === chosenDate) ?? bars.at(-1);
  if (!chosen) return null;
  const [earlier, later] = [-1, 1].map((step) => bars[bars.indexOf(chosen) + step]);

  const values = points.map(({ value }) => value);
  const [least, most] = [Math.min(...values), Math.max(...values)];
  // Bars start below the lowest value, or a month's movement could not be seen.
  const floor = Math.max(0, least - Math.max((most - least) / 2, most / 20));
  const range = `Range ${money.format(least)} to ${money.format(most)}`;

  function read({ nativeEvent }: GestureResponderEvent): void {
    const point = slots[Math.floor((nativeEvent.locationX / width) * slots.length)];
    if (point) setChosenDate(point.date);
  }

  return (
    <View role="group" aria-label={label} className="gap-1">
      <View className="flex-row items-center">
        <View aria-live="polite" className="flex-1 flex-row flex-wrap items-baseline gap-x-2">
          <Text variant="price" className="text-base">
            {money.format(chosen.value)}
          </Text>
          <Text variant="mono" tone="soft">
            {formatDate(chosen.date)}
          </Text>
        </View>
        <IconButton
          icon={CaretLeftIcon}
          label="Earlier"
          disabled={!earlier}
          onPress={() => setChosenDate(earlier?.date)}
        />
        <IconButton
          icon={CaretRightIcon}
          label="Later"
          disabled={!later}
          onPress={() => setChosenDate(later?.date)}
        />
      </View>
      <View
        role="img"
        aria-label={range}
        className="overflow-hidden border-b border-rule"
        style={{ height: HEIGHT + 10 }}
        onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      >
        {width > 0 && (
          <BarChart
            data={slots.map((point) => ({
              value: point ? Math.max(0.02, (point.value - floor) / (most - floor || 1)) : 0,
              frontColor: point === chosen ? colors.ink : `${colors['ink-soft']}73`,
            }))}
            maxValue={1}
            height={HEIGHT}
            width={width}
            barWidth={width / slots.length - BAR_GAP}
            spacing={BAR_GAP}
            initialSpacing={BAR_GAP / 2}
            endSpacing={0}
            yAxisLabelWidth={0}
            yAxisThickness={0}
            xAxisThickness={0}
            hideYAxisText
            hideRules
            disableScroll
            disablePress
          />
        )}
        <View
          className="absolute inset-0"
          onStartShouldSetResponder={() => true}
          onResponderGrant={read}
          onResponderMove={read}
        />
      </View>
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <Text variant="caption">Since {formatDate(points[0]?.date ?? chosen.date)}</Text>
        <Text variant="caption">{range}</Text>
      </View>
    </View>
  );
}
