import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useFormats } from '@/hooks/use-preferences';
import { useReading } from '@/hooks/use-today';
import { priceOfDay, type ServiceDay } from '@/rules/entry';
import { calculatedFromForm, type EntryForm } from '@/rules/forms/entry-form';
import { typedMoney } from '@/rules/forms/fields';
import { isFixed } from '@/rules/price';
import { TextField } from '../form/field';
import type { Form } from '../form/use-form';
import { priceText } from '../services/service-text';
import { Card } from '../ui/card';
import { OneOf } from '../ui/choices';
import { layout } from '../ui/layout';
import { SwitchRow } from '../ui/switch-row';
import { Words } from '../ui/words';

const DIRECTIONS = [
  { value: true, title: 'Deduct' },
  { value: false, title: 'Pay extra' },
];

/** The calculated amount, and the means to set another. */
export function AmountFields({ form, day }: { form: Form<EntryForm>; day: ServiceDay }): ReactNode {
  const formats = useFormats();
  const reading = useReading();
  const { values } = form;
  const price = priceOfDay(day);
  const fixed = isFixed(price);
  const calculated = calculatedFromForm(values, day, reading);
  const shown = calculated === null ? '–' : formats.money(calculated);
  const skipped = values.status === 'skipped';

  function setOverridden(overridden: boolean): void {
    const untouched = values.amount === '';
    const offer = { amount: calculated ? typedMoney(calculated, reading.habits) : '', deduct: fixed };
    form.set({ overridden, ...(untouched ? offer : {}) });
  }

  return (
    <>
      <Card accessible role="group" aria-label={`Calculated amount: ${shown}`} style={layout.row}>
        <View style={[layout.fill, layout.tight]}>
          <Words kind="name">Calculated amount</Words>
          <Words kind="detail" color="muted">
            {priceText(price, day.service.unitLabel, formats)}
            {fixed &&
              skipped &&
              '. Skipping deducts nothing. For unpaid leave, choose Done and adjust the pay.'}
          </Words>
        </View>
        <Words kind="amount" color={values.overridden && !skipped ? 'muted' : 'text'}>
          {shown}
        </Words>
      </Card>
      {!skipped && (
        <SwitchRow
          label={fixed ? 'Adjust the pay' : 'Set a different amount'}
          hint={fixed ? 'For unpaid leave, or a bonus' : undefined}
          value={values.overridden}
          onChange={setOverridden}
        />
      )}
      {!skipped && values.overridden && (
        <>
          {fixed && <OneOf label="Adjustment" options={DIRECTIONS} {...form.field('deduct')} />}
          <TextField label="Amount" inputMode="decimal" selectTextOnFocus {...form.field('amount')} />
        </>
      )}
    </>
  );
}
