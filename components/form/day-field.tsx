import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Day } from '@/libs/days';
import { DayInput } from './day-input';
import { Field, type FieldProps } from './field';

export type DayInputProps = { label: string; value: Day; onChange: (day: Day) => void; invalid: boolean };

export function DayField({
  value,
  onChange,
  ...field
}: FieldProps & Pick<DayInputProps, 'value' | 'onChange'>): ReactNode {
  return (
    <Field {...field}>
      <DayInput label={field.label} value={value} onChange={onChange} invalid={!!field.problem} />
    </Field>
  );
}

type End = Omit<Parameters<typeof DayField>[0], 'style'>;

/** Two dates side by side, or one above the other where they would not fit. */
export function SpanFields({ from, to }: { from: End; to: End }): ReactNode {
  return (
    <View style={styles.pair}>
      <DayField {...from} style={styles.end} />
      <DayField {...to} style={styles.end} />
    </View>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', flexWrap: 'wrap', gap: 12 },
  end: { flexGrow: 1, flexBasis: 160 },
});
