import type { ReactNode } from 'react';
import { usePreferences } from '@/hooks/use-preferences';
import type { StoredService } from '@/hooks/use-services';
import { useToday } from '@/hooks/use-today';
import { weekdayOf, weekFrom } from '@/libs/days';
import { toggled } from '@/libs/lists';
import { EVERY_DAY, scheduleOfForm, type ServiceForm } from '@/rules/forms/service-form';
import type { Frequency } from '@/rules/records';
import { previewSchedule } from '@/rules/schedule-preview';
import { Field } from '../form/field';
import type { Form } from '../form/use-form';
import { Card } from '../ui/card';
import { AnyOf, OneOf, type Option } from '../ui/choices';
import { layout } from '../ui/layout';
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

type Props = { form: Form<ServiceForm>; stored: StoredService | null };

export function NextDates({ form, stored }: Props): ReactNode {
  const { formats } = usePreferences();
  const today = useToday();
  const schedule = scheduleOfForm(form.values, stored?.service ?? null);
  if (!schedule) return null;
  const saved = stored && { schedule: stored.service, entries: stored.entriesThisMonth };
  const { nextDates, oddCountThisMonth: count } = previewSchedule(schedule, saved, today);
  return (
    <Card style={layout.tight}>
      <Words kind="name">Next dates</Words>
      <Words kind="hint" color="muted">
        {nextDates.map(formats.shortDay).join(' · ') || 'None'}
      </Words>
      {count !== null && (
        <Words kind="hint" color="warning">
          This month would have {count === 0 ? 'no entry' : `${count} entries`}.
        </Words>
      )}
    </Card>
  );
}

export function ScheduleFields({ form, stored }: Props): ReactNode {
  const { formats, settings } = usePreferences();
  const today = useToday();
  const { frequency, weekdays } = form.values;
  const weekdayOptions = weekFrom(settings.weekStart).map((value) => ({
    value,
    title: formats.weekday(value),
    label: formats.longWeekday(value),
  }));

  function setFrequency(next: Frequency): void {
    if (next === frequency) return;
    const usual = next === 'weekly' ? [weekdayOf(today)] : EVERY_DAY;
    form.set({
      frequency: next,
      weekdays: next === stored?.service.frequency ? stored.service.weekdays : usual,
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
