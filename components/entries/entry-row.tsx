import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { DayRow } from '@/actions/views/day';
import { usePalette } from '@/hooks/use-palette';
import { useFormats } from '@/hooks/use-preferences';
import { isFlagged, markOf } from '@/rules/entry';
import type { LogEntry } from '@/rules/records';
import { CATEGORY_ICON } from '../services/service-text';
import { openEntry } from '../shell/links';
import { layout } from '../ui/layout';
import { Row } from '../ui/row';
import { Words } from '../ui/words';
import { portionText, statusText, ticksText } from './entry-text';
import { DOT_COLOR, MarkDot } from './mark-dot';

const tagsOf = ({ service, subtasks }: DayRow, entry: LogEntry): string[] => [
  ...(subtasks.length > 0 && entry.status !== 'skipped' ? [ticksText(entry.ticks, subtasks)] : []),
  ...(entry.source === 'manual' ? ['manual'] : []),
  ...(isFlagged(service, entry) ? ['outside its dates'] : []),
];

export function EntryStatus({ row, entry }: { row: DayRow; entry: LogEntry }): ReactNode {
  const palette = usePalette();
  const mark = markOf(row.service, entry);
  return (
    <View style={[layout.wrap, styles.status]}>
      <MarkDot kind={mark} />
      <Words kind="status" color={DOT_COLOR[mark]}>
        {statusText(entry)}
      </Words>
      {tagsOf(row, entry).map((tag) => (
        <Words key={tag} kind="status" color="muted" style={[styles.tag, { backgroundColor: palette.page }]}>
          {tag}
        </Words>
      ))}
    </View>
  );
}

/** A service on a day. Tapping it opens Day Log Edit. */
export function EntryRow({ row }: { row: DayRow }): ReactNode {
  const formats = useFormats();
  const { service, date, entry, due } = row;
  const head = {
    icon: CATEGORY_ICON[service.category],
    title: service.name,
    onPress: () => openEntry(service.id, date),
  };

  if (!entry) {
    const status = due ? 'Not yet logged' : 'Not scheduled';
    return (
      <Row
        {...head}
        label={`${service.name}, ${status}`}
        status={
          <Words kind="status" color={due ? 'warning' : 'muted'}>
            {status}
          </Words>
        }
      />
    );
  }
  const portion = portionText(service, entry, formats);
  const amount = formats.money(entry.amount);
  return (
    <Row
      {...head}
      detail={portion}
      label={[service.name, statusText(entry), portion, amount, ...tagsOf(row, entry)]
        .filter(Boolean)
        .join(', ')}
      status={<EntryStatus row={row} entry={entry} />}
      end={
        <Words kind="amount" color={entry.amount === 0 ? 'muted' : 'text'}>
          {amount}
        </Words>
      }
    />
  );
}

const styles = StyleSheet.create({
  status: { gap: 6, minHeight: 19 },
  tag: { borderRadius: 6, paddingHorizontal: 6, paddingVertical: 2, overflow: 'hidden' },
});
