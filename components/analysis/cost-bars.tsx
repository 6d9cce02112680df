import type { ReactNode } from 'react';
import { View } from 'react-native';
import { BarChart } from 'react-native-gifted-charts';
import type { ServiceTotals } from '@/actions/views/balances';
import { usePalette } from '@/hooks/use-palette';
import { useFormats } from '@/hooks/use-preferences';
import { characterCount } from '@/libs/text';
import { Card } from '../ui/card';
import { layout } from '../ui/layout';
import { Words } from '../ui/words';
import { plotted, useChartFrame } from './chart-frame';

/** With more services than fit at this width, the chart scrolls sideways. */
const NARROWEST_SLOT = 17;
const WIDEST_BAR = 36;
const CHARACTER_WIDTH = 7;

/** Bars carry their service's name where all the names fit, and otherwise a number with a key below. */
export function CostBars({ rows }: { rows: ServiceTotals[] }): ReactNode {
  const palette = usePalette();
  const formats = useFormats();
  const frame = useChartFrame(rows.map((row) => row.cost));
  const slot = Math.max(NARROWEST_SLOT, frame.width / rows.length);
  const barWidth = Math.min(WIDEST_BAR, Math.round(slot * 0.6));
  const named = rows.every(({ service }) => characterCount(service.name) * CHARACTER_WIDTH <= slot);
  const summary = rows.map(({ service, cost }) => `${service.name} ${formats.money(cost)}`).join(', ');
  const bars = rows.map(({ service, cost }, index) => ({
    value: plotted(cost),
    label: named ? service.name : String(index + 1),
  }));
  // The chart pads by `initialSpacing` twice, which cuts the last label. An empty bar centres the rest instead.
  const lead = { value: 0, barWidth: 1, spacing: (slot - barWidth) / 2 - 1 };

  return (
    <Card accessible role="img" aria-label={`Cost by service: ${summary}`}>
      <BarChart
        {...frame}
        data={[lead, ...bars]}
        barWidth={barWidth}
        spacing={slot - barWidth}
        initialSpacing={0}
        barBorderTopLeftRadius={barWidth / 3}
        barBorderTopRightRadius={barWidth / 3}
        frontColor={palette.accent}
        xAxisLabelTextStyle={frame.yAxisTextStyle}
        disableScroll={slot > NARROWEST_SLOT}
        disablePress
      />
      {!named && (
        <View style={[layout.wrap, { columnGap: 14, rowGap: 4 }]}>
          {rows.map(({ service }, index) => (
            <Words key={service.id} kind="detail" style={layout.shrink}>
              <Words kind="status" color="accent">
                {index + 1}
              </Words>{' '}
              {service.name}
            </Words>
          ))}
        </View>
      )}
    </Card>
  );
}
