import { useWindowDimensions, type TextStyle } from 'react-native';
import { CONTENT_WIDTH, GUTTER, TYPE } from '@/constants/sizes';
import { usePalette } from '@/hooks/use-palette';
import { useFormats } from '@/hooks/use-preferences';
import type { Formats } from '@/libs/formats';
import type { Money } from '@/libs/money';

const MOST_SECTIONS = 4;
export const AXIS_WIDTH = 44;

/** The smallest round step, in hundredths, of which four reach `highest`. */
function axisStep(highest: Money): Money {
  for (let power = 100; ; power *= 10) {
    const step = [1, 2, 5].map((factor) => factor * power).find((round) => round * MOST_SECTIONS >= highest);
    if (step) return step;
  }
}

function axisText(amount: Money, formats: Formats, top: Money): string {
  const scales: [number, string][] = [
    [1e11, 'B'],
    [1e8, 'M'],
    [1e5, 'K'],
  ];
  const [size, suffix] = scales.find(([least]) => amount > 0 && top >= least * 10) ?? [100, ''];
  return formats.number(amount / size) + suffix;
}

type ChartFrame = {
  width: number;
  height: number;
  maxValue: number;
  noOfSections: number;
  yAxisLabelTexts: string[];
  yAxisLabelWidth: number;
  yAxisTextStyle: TextStyle;
  yAxisThickness: number;
  xAxisColor: string;
  hideRules: boolean;
  endSpacing: number;
};

/** The size and axes that both charts share. */
export function useChartFrame(costs: Money[]): ChartFrame {
  const palette = usePalette();
  const formats = useFormats();
  const highest = Math.max(1, ...costs);
  const step = axisStep(highest);
  const sections = Math.ceil(highest / step);
  return {
    // The page's gutters and the card's padding.
    width: Math.min(useWindowDimensions().width, CONTENT_WIDTH) - 4 * GUTTER - AXIS_WIDTH,
    height: 160,
    maxValue: step * sections,
    noOfSections: sections,
    yAxisLabelTexts: Array.from({ length: sections + 1 }, (_, index) =>
      axisText(index * step, formats, step * sections),
    ),
    yAxisLabelWidth: AXIS_WIDTH,
    yAxisTextStyle: { ...TYPE.caption, color: palette.muted },
    yAxisThickness: 0,
    xAxisColor: palette.divider,
    hideRules: true,
    endSpacing: 0,
  };
}

/** Deductions can make a cost negative. The table shows it; a chart stops at zero. */
export const plotted = (cost: Money): number => Math.max(0, cost);
