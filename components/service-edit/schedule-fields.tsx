import type { ReactNode } from 'react';
import { usePreferences } from '@/hooks/use-preferences';
import { useToday } from '@/hooks/use-today';
import { EVERY_DAY, weekdayOf, weekFrom } from '@/libs/days';
import { toggled } from '@/libs/lists';
import type { ServiceForm } from '@/rules/forms/service-form';
import type { Frequency, Service } from '@/rules/records';
import { Field } from '../form/field';
import type { Form } from '../form/use-form';
import { weekdayOption } from '../services/service-text';
import { AnyOf, OneOf, type Option } from '../ui/choices';
import { Words } from '../ui/words';

const FREQUENCY_OPTIONS: Option<Frequency>[] = [
  { value: 'daily', title: 'Daily' },
  { value: 'weekly', title: 'Weekly' },
  { value: 'monthly', title: 'Monthly' },
];
const MONTH_DAY_OPTIONS = Array.from({ length: 31 }, (_, index) => ({
  value: index + 1,
  title: String(index + 1),
  label: `Day ${index + 1}`,
}));

type Props = { form: Form<ServiceForm>; stored: Service | null };

export function ScheduleFields({ form, stored }: Props): ReactNode {
  const { formats, settings } = usePreferences();
  const today = useToday();
  const { frequency, weekdays } = form.values;
  const weekdayOptions = weekFrom(settings.weekStart).map((value) => weekdayOption(value, formats));

  function setFrequency(next: Frequency): void {
    if (next === frequency) return;
    const usual = next === 'weekly' ? [weekdayOf(today)] : EVERY_DAY;
    form.set({
      frequency: next,
      weekdays: next === stored?.frequency ? stored.weekdays : usual,
    });
  }

  return (
    <>
      <Field label="How often">
        <OneOf label="How often" options={FREQUENCY_OPTIONS} value={frequency} onChange={setFrequency} />
      </Field>
      {frequency === 'daily' && (
        <Field label="On these days" problem={form.problems.weekdays}>
          <AnyOf
            shape="round"
            options={weekdayOptions}
            values={weekdays}
            onToggle={(day, chosen) => form.set({ weekdays: toggled(weekdays, day, chosen).sort() })}
          />
        </Field>
      )}
      {frequency === 'weekly' && (
        <Field label="On this day" problem={form.problems.weekdays}>
          <OneOf
            shape="round"
            label="Weekday"
            options={weekdayOptions}
            value={weekdays[0] ?? null}
            onChange={(day) => form.set({ weekdays: [day] })}
          />
        </Field>
      )}
      {frequency === 'monthly' && (
        <Field label="Day of the month">
          <OneOf
            shape="round"
            label="Day of the month"
            options={MONTH_DAY_OPTIONS}
            {...form.field('monthDay')}
          />
          {form.values.monthDay > 28 && (
            <Words kind="detail" color="muted">
              A shorter month uses its last day.
            </Words>
          )}
        </Field>
      )}
    </>
  );
}
