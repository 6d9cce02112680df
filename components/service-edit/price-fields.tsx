import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFormats } from '@/hooks/use-preferences';
import { useToday } from '@/hooks/use-today';
import { firstOf, later, earlier, monthOf } from '@/libs/days';
import type { ServiceForm } from '@/rules/forms/service-form';
import { isFixed } from '@/rules/price';
import type { BillingMode, Service } from '@/rules/records';
import { DayField } from '../form/day-field';
import { Field, TextField } from '../form/field';
import type { Form } from '../form/use-form';
import { perWhat } from '../services/service-text';
import { OneOf, type Option } from '../ui/choices';
import { layout } from '../ui/layout';
import { SwitchRow } from '../ui/switch-row';

const BILLING_OPTIONS: Option<BillingMode>[] = [
  { value: 'perUnit', title: 'Per unit' },
  { value: 'perVisit', title: 'Per visit' },
  { value: 'fixedMonthly', title: 'Per month', label: 'Fixed per month' },
];

type Props = { form: Form<ServiceForm>; stored: Service | null };

function CorrectEarlierDays({ form, stored }: Props & { stored: Service }): ReactNode {
  const today = useToday();
  const formats = useFormats();
  const { correctFrom, billingMode } = form.values;
  const first = firstOf(monthOf(today));
  const byMonth = isFixed(stored) || isFixed({ billingMode });
  return (
    <>
      <SwitchRow
        label="Also correct earlier days"
        hint={
          correctFrom === null
            ? `Otherwise a new price applies ${byMonth ? `from ${formats.day(first)}` : 'to days not yet logged'}.`
            : undefined
        }
        value={correctFrom !== null}
        onChange={(on) =>
          form.set({ correctFrom: on ? earlier(today, later(first, stored.startDate)) : null })
        }
      />
      {correctFrom !== null && (
        <DayField label="Correct from" {...form.field('correctFrom')} value={correctFrom} />
      )}
    </>
  );
}

export function PriceFields({ form, stored }: Props): ReactNode {
  const { values } = form;
  return (
    <>
      <Field label="Billing">
        <OneOf label="Billing" options={BILLING_OPTIONS} {...form.field('billingMode')} />
      </Field>
      <View style={styles.pair}>
        <TextField
          label="Usual quantity"
          inputMode="decimal"
          selectTextOnFocus
          style={layout.fill}
          {...form.field('defaultQty')}
        />
        <TextField
          label="Unit"
          placeholder="litre, copy"
          autoCapitalize="none"
          style={layout.fill}
          {...form.field('unitLabel')}
        />
      </View>
      <TextField
        label={`Rate ${perWhat(values, values.unitLabel.trim())}`}
        inputMode="decimal"
        {...form.field('rate')}
      />
      {stored && <CorrectEarlierDays form={form} stored={stored} />}
    </>
  );
}

const styles = StyleSheet.create({ pair: { flexDirection: 'row', gap: 12 } });
