import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useFormats } from '@/hooks/use-preferences';
import { useToday } from '@/hooks/use-today';
import { later } from '@/libs/days';
import { remainingBreaks, type ServiceForm } from '@/rules/forms/service-form';
import type { Service } from '@/rules/records';
import { DayField } from '../form/day-field';
import { Field } from '../form/field';
import type { Form } from '../form/use-form';
import { Button } from '../ui/button';
import { layout } from '../ui/layout';
import { SwitchRow } from '../ui/switch-row';
import { Words } from '../ui/words';

export function DateFields({ form, stored }: { form: Form<ServiceForm>; stored: Service | null }): ReactNode {
  const formats = useFormats();
  const today = useToday();
  const { startDate, endDate, removedBreaks } = form.values;
  const breaks = remainingBreaks(form.values, stored);
  return (
    <>
      <DayField label="Start date" {...form.field('startDate')} />
      <SwitchRow
        label="Has an end"
        value={endDate !== null}
        onChange={(on) => form.set({ endDate: on ? (stored?.endDate ?? later(today, startDate)) : null })}
      />
      {endDate !== null && <DayField label="End date" {...form.field('endDate')} value={endDate} />}
      {breaks.length > 0 && (
        <Field label="Breaks">
          {breaks.map((pause, index) => (
            <View key={index} style={layout.row}>
              <Words style={layout.fill}>{formats.span(pause)}</Words>
              <Button
                title="Remove"
                label={`Remove the break ${formats.span(pause)}`}
                look="card"
                onPress={() => form.set({ removedBreaks: [...removedBreaks, pause] })}
              />
            </View>
          ))}
          <Words kind="detail" color="muted">
            Remove a break if the service did run then.
          </Words>
        </Field>
      )}
    </>
  );
}
