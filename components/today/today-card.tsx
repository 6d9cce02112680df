import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { changeQuickly, type QuickChange } from '@/actions/entries';
import type { DayRow } from '@/actions/views/day';
import { useAction } from '@/hooks/use-action';
import { useFormats } from '@/hooks/use-preferences';
import type { Formats } from '@/libs/formats';
import { quantityStep } from '@/rules/entry';
import type { LogEntry } from '@/rules/records';
import { Checklist } from '../entries/checklist';
import { EntryRow } from '../entries/entry-row';
import { portionText, ticksText } from '../entries/entry-text';
import { showFailure } from '../feedback/toasts';
import { useOfferUndo } from '../feedback/use-offer-undo';
import { Button } from '../ui/button';
import { Card } from '../ui/card';
import { layout } from '../ui/layout';

function changeText(
  { service, subtasks }: DayRow,
  change: QuickChange,
  entry: LogEntry,
  formats: Formats,
): string {
  if (change.kind === 'tick') return `${service.name}: ${ticksText(entry.ticks, subtasks)} ticked`;
  if (change.kind === 'quantity') return `${service.name}: ${portionText(service, entry, formats)}`;
  return `${service.name} ${change.kind === 'skip' ? 'skipped' : 'logged'}`;
}

/** A service today, with the corrections that take one tap. */
export function TodayCard({ row }: { row: DayRow }): ReactNode {
  const { service, date, entry, subtasks, due } = row;
  const act = useAction();
  const formats = useFormats();
  const offerUndo = useOfferUndo();

  function change(quick: QuickChange): void {
    act((context) => changeQuickly(context, { serviceId: service.id, date }, quick)).then((done) => {
      if (done.after) offerUndo(changeText(row, quick, done.after, formats), done);
    }, showFailure);
  }

  if (!entry && !due) {
    return (
      <Card style={layout.row}>
        <View style={layout.fill}>
          <EntryRow row={row} />
        </View>
        <Button
          title="Log"
          label={`Log ${service.name}`}
          icon="plus"
          onPress={() => change({ kind: 'attend' })}
        />
      </Card>
    );
  }

  const skipped = entry?.status === 'skipped';
  const step = quantityStep(row);
  return (
    <Card>
      <EntryRow row={row} />
      {subtasks.length > 0 && !skipped && (
        <Checklist
          subtasks={subtasks}
          ticks={entry?.ticks ?? []}
          onTick={(subtaskId, done) => change({ kind: 'tick', subtaskId, done })}
        />
      )}
      <View style={layout.wrap}>
        {(!entry || skipped) && (
          <Button
            title="Mark done"
            label={`Mark ${service.name} done`}
            icon="check"
            look={entry ? 'wash' : 'solid'}
            onPress={() => change({ kind: 'attend' })}
          />
        )}
        {!skipped && (
          <Button
            title="Skip"
            label={`Skip ${service.name}`}
            icon="slash"
            onPress={() => change({ kind: 'skip' })}
          />
        )}
        {entry?.billingMode === 'perUnit' && !skipped && (
          <>
            <Button
              label={`Less ${service.name}`}
              icon="minus"
              disabled={entry.qty <= step}
              onPress={() => change({ kind: 'quantity', qty: entry.qty - step })}
              style={styles.atEnd}
            />
            <Button
              label={`More ${service.name}`}
              icon="plus"
              onPress={() => change({ kind: 'quantity', qty: entry.qty + step })}
            />
          </>
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({ atEnd: { marginStart: 'auto' } });
