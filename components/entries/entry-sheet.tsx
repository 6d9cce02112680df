import type { ReactNode } from 'react';
import { View } from 'react-native';
import { resetEntry, saveEntry } from '@/actions/entries';
import type { DayRow } from '@/actions/views/day';
import { useAction } from '@/hooks/use-action';
import { useDayRowAtOpening } from '@/hooks/use-entries';
import { useFormats } from '@/hooks/use-preferences';
import { useReading, useToday } from '@/hooks/use-today';
import { isDay, type Day } from '@/libs/days';
import { toggled } from '@/libs/lists';
import { dayProblem, entryFormOf } from '@/rules/forms/entry-form';
import { STATUSES } from '@/rules/records';
import { useOfferUndo } from '../feedback/use-offer-undo';
import { Field, TextField } from '../form/field';
import { FormSheet } from '../form/form-sheet';
import { MissingSheet, SheetLoader } from '../form/sheet-loader';
import { useForm } from '../form/use-form';
import { NO_SUCH_DATE, SERVICE_GONE, useLinkParam } from '../shell/links';
import { Button } from '../ui/button';
import { OneOf } from '../ui/choices';
import { layout } from '../ui/layout';
import { Words } from '../ui/words';
import { AmountFields } from './amount-fields';
import { Checklist } from './checklist';
import { EntryStatus } from './entry-row';
import { STATUS_TITLE, ticksText } from './entry-text';

const TITLE = 'Day log';
const STATUS_OPTIONS = STATUSES.map((value) => ({ value, title: STATUS_TITLE[value] }));

function EntryEditor({ row }: { row: DayRow }): ReactNode {
  const { service, date, entry, subtasks } = row;
  const address = { serviceId: service.id, date };
  const act = useAction();
  const formats = useFormats();
  const reading = useReading();
  const offerUndo = useOfferUndo();
  const form = useForm(() => entryFormOf(row, reading));
  const { values } = form;

  const save = (): void => form.submit(() => act((context) => saveEntry(context, address, values)));
  const reset = (): void =>
    form.submit(async () => {
      const change = await act((context) => resetEntry(context, address));
      offerUndo(`${formats.shortDay(date)}: ${change.after ? 'back to schedule' : 'entry removed'}`, change);
    });

  return (
    <FormSheet title={TITLE} form={form} onSave={save}>
      <View style={layout.tight}>
        <Words kind="section">{service.name}</Words>
        <Words kind="hint" color="muted">
          {formats.longDay(date)}
        </Words>
        {entry && <EntryStatus row={row} entry={entry} />}
      </View>
      <Field label="Status">
        <OneOf label="Status" options={STATUS_OPTIONS} {...form.field('status')} />
      </Field>
      {values.status !== 'skipped' && (
        <TextField
          label={service.unitLabel ? `Quantity (${service.unitLabel})` : 'Quantity'}
          inputMode="decimal"
          selectTextOnFocus
          {...form.field('qty')}
        />
      )}
      {subtasks.length > 0 && (
        <Field label={`Subtasks ${ticksText(values.ticks, subtasks)}`}>
          <Checklist
            subtasks={subtasks}
            ticks={values.ticks}
            onTick={(id, done) => form.set({ ticks: toggled(values.ticks, id, done) })}
          />
        </Field>
      )}
      <AmountFields form={form} day={row} />
      {entry?.source === 'manual' && (
        <Button title="Reset to schedule" icon="rotate-ccw" look="card" onPress={reset} />
      )}
    </FormSheet>
  );
}

function EntryOnDay({ serviceId, date }: { serviceId: string; date: Day }): ReactNode {
  const today = useToday();
  return (
    <SheetLoader title={TITLE} query={useDayRowAtOpening(serviceId, date)} missing={SERVICE_GONE}>
      {(row) => {
        const problem = dayProblem(date, row.entry !== null, today);
        return problem ? <MissingSheet title={TITLE} text={problem} /> : <EntryEditor row={row} />;
      }}
    </SheetLoader>
  );
}

/** Day Log Edit. Its day comes from the link, so midnight does not move it. */
export function EntrySheet(): ReactNode {
  const serviceId = useLinkParam('serviceId');
  const date = useLinkParam('date');
  return isDay(date) ? (
    <EntryOnDay serviceId={serviceId} date={date} />
  ) : (
    <MissingSheet title={TITLE} text={NO_SUCH_DATE} />
  );
}
