import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { CONTENT_WIDTH, GUTTER, RADIUS, TYPE } from '@/constants/sizes';
import { usePalette } from '@/hooks/use-palette';
import { layout } from './layout';
import { Words } from './words';

type Figure = { name: string; value: string };

const PADDING = 20;
/** Of the font size, for bold digits. */
const DIGIT_WIDTH = 0.58;

/** The total's size: smaller only where its amount would otherwise break across two lines. */
function useTotalSize(value: string): number {
  const { width, fontScale } = useWindowDimensions();
  const room = Math.min(width, CONTENT_WIDTH) - 2 * (GUTTER + PADDING);
  const longestWord = Math.max(...value.split(' ').map((word) => word.length));
  return Math.min(TYPE.total.fontSize, Math.floor(room / (longestWord * DIGIT_WIDTH * fontScale)));
}

function FigureBlock({ name, value, main }: Figure & { main?: boolean }): ReactNode {
  const fontSize = useTotalSize(value);
  return (
    <View accessible role="group" aria-label={`${name}: ${value}`} style={[layout.tight, styles.figure]}>
      <Words kind="detail" color="onAccent">
        {name}
      </Words>
      <Words kind={main ? 'total' : 'figure'} color="onAccent" style={main && { fontSize }}>
        {value}
      </Words>
    </View>
  );
}

export function TotalsCard({ main, figures }: { main: Figure; figures?: Figure[] }): ReactNode {
  return (
    <View style={[styles.card, { backgroundColor: usePalette().accent }]}>
      <FigureBlock {...main} main />
      {figures && (
        <View style={styles.figures}>
          {figures.map((figure) => (
            <FigureBlock key={figure.name} {...figure} />
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS.totals, padding: PADDING, gap: 14 },
  figures: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 16, rowGap: 10 },
  figure: { flexGrow: 1, flexShrink: 1 },
});
