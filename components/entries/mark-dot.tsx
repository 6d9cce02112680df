import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ColorRole } from '@/constants/colors';
import { usePalette } from '@/hooks/use-palette';
import type { Mark } from '@/rules/entry';
import { layout } from '../ui/layout';

export type DotKind = Mark | 'toCome';

export const DOT_COLOR: Record<DotKind, ColorRole> = {
  done: 'success',
  skipped: 'muted',
  changed: 'accent',
  toCome: 'border',
};

/** Each kind has its own shape too: plain, with a minus, with a plus, or hollow. */
export function MarkDot({ kind }: { kind: DotKind }): ReactNode {
  const palette = usePalette();
  const color = palette[DOT_COLOR[kind]];
  const cut = { backgroundColor: palette.card };
  return (
    <View
      testID={`dot-${kind}`}
      style={[
        layout.centre,
        styles.dot,
        kind === 'toCome' ? { borderWidth: 1.5, borderColor: color } : { backgroundColor: color },
      ]}
    >
      {(kind === 'skipped' || kind === 'changed') && <View style={[styles.across, cut]} />}
      {kind === 'changed' && <View style={[styles.down, cut]} />}
    </View>
  );
}

const styles = StyleSheet.create({
  dot: { width: 10, height: 10, borderRadius: 5 },
  across: { position: 'absolute', width: 6, height: 2 },
  down: { position: 'absolute', width: 2, height: 6 },
});
