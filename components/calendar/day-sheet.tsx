import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { DayRow } from '@/actions/views/day';
import { useDayRows } from '@/hooks/use-entries';
import { useFormats } from '@/hooks/use-preferences';
import { useToday } from '@/hooks/use-today';
import { isDay, weekdayOf, type Day } from '@/libs/days';
import { EntryRow } from '../entries/entry-row';
import { Field } from '../form/field';
import { MissingSheet } from '../form/sheet-loader';
import { DayNoteField } from '../notes/day-note';
import { markedName } from '../services/service-text';
import { NO_SUCH_DATE, openEntry, useLinkParam } from '../shell/links';
import { Button } from '../ui/button';
import { Card } from '../ui/card';
import { layout } from '../ui/layout';
import { Loaded } from '../ui/loaded';
import { Notice } from '../ui/notice';
import { Sheet } from '../ui/sheet';

function DayEntries({ date, rows }: { date: Day; rows: DayRow[] }): ReactNode {
  const toCome = date > useToday();
  const logged = rows.filter((row) => row.entry);
  const open = rows.filter((row) => !row.entry);
  const scheduled = open.filter((row) => row.due).map((row) => row.service.name);
  const emptyText =
    toCome && scheduled.length > 0 ? `Scheduled: ${scheduled.join(', ')}.` : 'No entries on this day.';
  return (
    <>
      <View style={layout.stack}>
        {logged.map((row) => (
          <Card key={row.service.id}>
            <EntryRow row={row} />
          </Card>
        ))}
        {logged.length === 0 && <Notice tone="info" text={emptyText} />}
      </View>
      {!toCome && open.length > 0 && (
        <Field label="Add an entry">
          <View style={layout.wrap}>
            {open.map(({ service }) => (
              <Button
                key={service.id}
                title={markedName(service)}
                label={`Add an entry for ${service.name}`}
                icon="plus"
                look="card"
                onPress={() => openEntry(service.id, date)}
                style={layout.shrink}
              />
            ))}
          </View>
        </Field>
      )}
    </>
  );
}

function SheetOfDay({ date }: { date: Day }): ReactNode {
  const formats = useFormats();
  return (
    <Sheet title={`${formats.weekday(weekdayOf(date))}, ${formats.day(date)}`}>
      <DayNoteField date={date} label="Note" />
      <Loaded query={useDayRows(date)}>{(rows) => <DayEntries date={date} rows={rows} />}</Loaded>
    </Sheet>
  );
}

export function DaySheet(): ReactNode {
  const date = useLinkParam('date');
  return isDay(date) ? <SheetOfDay date={date} /> : <MissingSheet title="Day" text={NO_SUCH_DATE} />;
}
