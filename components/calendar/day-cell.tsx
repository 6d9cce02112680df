import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { CalendarDay } from '@/actions/views/calendar';
import { usePalette } from '@/hooks/use-palette';
import { useFormats } from '@/hooks/use-preferences';
import { dayOfMonth, type Day } from '@/libs/days';
import { sumOf } from '@/libs/lists';
import { counted } from '@/libs/text';
import type { Mark } from '@/rules/entry';
import { MarkDot, type DotKind } from '../entries/mark-dot';
import { Icon } from '../ui/icon';
import { layout } from '../ui/layout';
import { Tappable } from '../ui/tappable';
import { Words } from '../ui/words';

const MARKS: Mark[] = ['done', 'changed', 'skipped'];
const DOT_WORD: Record<DotKind, string> = {
  done: 'done',
  changed: 'changed',
  skipped: 'skipped',
  toCome: 'to come',
};
/** Seven columns leave no room for larger text. */
const MOST_SCALING = 1.3;

type Props = {
  date: Day;
  day: CalendarDay | undefined;
  isToday: boolean;
  /** Adds a line with the number of entries and the note icon. */
  counts: boolean;
  onPress: ((date: Day) => void) | null;
};

export function DayCell({ date, day, isToday, counts, onPress }: Props): ReactNode {
  const palette = usePalette();
  const formats = useFormats();
  const entries = sumOf(MARKS, (mark) => day?.[mark] ?? 0);
  const dots: DotKind[] = entries === 0 && day?.toCome ? ['toCome'] : MARKS.filter((mark) => day?.[mark]);
  const label = [
    formats.longDay(date),
    ...(counts && entries > 0 ? [counted(entries, 'entry', 'entries')] : []),
    ...dots.map((kind) => DOT_WORD[kind]),
    ...(day?.hasNote ? ['has a note'] : []),
  ].join(', ');

  return (
    <Tappable
      aria-label={label}
      disabled={!onPress}
      onPress={() => onPress?.(date)}
      style={[styles.cell, !onPress && styles.undimmed, isToday && { backgroundColor: palette.accentWash }]}
    >
      <Words
        kind={isToday ? 'control' : 'number'}
        color={isToday ? 'accent' : onPress ? 'text' : 'muted'}
        maxFontSizeMultiplier={MOST_SCALING}
      >
        {dayOfMonth(date)}
      </Words>
      <View style={[layout.centre, styles.line]}>
        {dots.map((kind) => (
          <MarkDot key={kind} kind={kind} />
        ))}
      </View>
      {counts && (
        <View style={[layout.centre, styles.line]}>
          {entries > 0 && (
            <Words kind="caption" color={isToday ? 'accent' : 'muted'} maxFontSizeMultiplier={MOST_SCALING}>
              {entries}
            </Words>
          )}
          {day?.hasNote && (
            <View testID="note-icon">
              <Icon name="file-text" size={12} color="warning" />
            </View>
          )}
        </View>
      )}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  cell: { flex: 1, minWidth: 0, alignItems: 'center', paddingVertical: 6, borderRadius: 10, gap: 2 },
  undimmed: { opacity: 1 },
  line: { flexDirection: 'row', gap: 2, minHeight: 14 },
});
