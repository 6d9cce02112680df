import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { LineChart } from 'react-native-gifted-charts';
import type { MonthCost } from '@/actions/views/analysis';
import { usePalette } from '@/hooks/use-palette';
import { useFormats } from '@/hooks/use-preferences';
import { Card } from '../ui/card';
import { Words } from '../ui/words';
import { AXIS_WIDTH, plotted, useChartFrame } from './chart-frame';

/** Keeps the ends of the line inside the chart. */
const INSET = 4;

export function CostTrend({ trend }: { trend: MonthCost[] }): ReactNode {
  const palette = usePalette();
  const formats = useFormats();
  const frame = useChartFrame(trend.map((point) => point.cost));
  const last = trend.length - 1;
  // A label for each month would be cut, so the ends are named, and the middle where a month falls on it.
  const labelled = trend.filter((_, index) => index === 0 || index === last || index === last / 2);
  const summary = trend
    .map(({ month, cost }) => `${formats.shortMonth(month)} ${formats.money(cost)}`)
    .join(', ');

  return (
    <Card accessible role="img" aria-label={`Cost by month: ${summary}`} style={styles.card}>
      <LineChart
        {...frame}
        data={trend.map(({ cost }) => ({ value: plotted(cost) }))}
        spacing={(frame.width - 2 * INSET) / last}
        initialSpacing={INSET}
        color={palette.accent}
        thickness={2.5}
        xAxisLabelsHeight={0}
        hideDataPoints
        disableScroll
      />
      <View style={styles.labels}>
        {labelled.map(({ month }) => (
          <Words key={month} kind="caption" color="muted">
            {formats.shortMonth(month)}
          </Words>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, overflow: 'hidden' },
  labels: { flexDirection: 'row', justifyContent: 'space-between', marginStart: AXIS_WIDTH },
});
