import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { GAP, GUTTER, RADIUS } from '@/constants/sizes';
import { usePalette } from '@/hooks/use-palette';
import { Words } from './words';

export function Card({ style, ...props }: ViewProps): ReactNode {
  return <View {...props} style={[styles.card, { backgroundColor: usePalette().card }, style]} />;
}

export function Divider(): ReactNode {
  return <View style={{ height: 1, backgroundColor: usePalette().divider }} />;
}

export function Section({ title, children }: { title: string; children: ReactNode }): ReactNode {
  return (
    <View style={styles.section}>
      <Words kind="section" role="heading">
        {title}
      </Words>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS.card, padding: GUTTER, gap: 12 },
  section: { gap: GAP, marginTop: 12 },
});
