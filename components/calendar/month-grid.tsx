import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { CalendarDays } from '@/actions/views/calendar';
import { GUTTER, TARGET } from '@/constants/sizes';
import { usePreferences } from '@/hooks/use-preferences';
import { useToday } from '@/hooks/use-today';
import { monthOf, shiftMonth, weekFrom, weeksOf, type Day, type Month } from '@/libs/days';
import { MarkDot, type DotKind } from '../entries/mark-dot';
import { Button } from '../ui/button';
import { Card } from '../ui/card';
import { layout } from '../ui/layout';
import { Words } from '../ui/words';
import { DayCell } from './day-cell';

const LEGEND: { kind: DotKind; text: string }[] = [
  { kind: 'done', text: 'Done' },
  { kind: 'changed', text: 'Extra or changed' },
  { kind: 'skipped', text: 'Skipped' },
  { kind: 'toCome', text: 'To come' },
];
const PADDING = 4;

type Props = {
  month: Month;
  days: CalendarDays;
  /** All services with counts and notes, where any day opens; or one service, where days to come do not. */
  of: 'household' | 'service';
  onMonth: (change: (month: Month) => Month) => void;
  onDay: (date: Day) => void;
};

export function MonthGrid({ month, days, of, onMonth, onDay }: Props): ReactNode {
  const { formats, settings } = usePreferences();
  const today = useToday();
  // On a narrow phone the card reaches into the gutter, so that each day stays a full target.
  const bleed = Math.min(0, (useWindowDimensions().width - 7 * TARGET) / 2 - PADDING - GUTTER);

  return (
    <Card style={[styles.card, { marginHorizontal: bleed }]}>
      <View style={styles.week}>
        <Words kind="bar" role="heading" style={[layout.fill, styles.title]}>
          {formats.month(month)}
        </Words>
        {month !== monthOf(today) && (
          <Button
            label="This month"
            icon="corner-up-left"
            look="plain"
            onPress={() => onMonth(() => monthOf(today))}
          />
        )}
        <Button
          label="Previous month"
          icon="chevron-left"
          look="plain"
          onPress={() => onMonth((old) => shiftMonth(old, -1))}
        />
        <Button
          label="Next month"
          icon="chevron-right"
          look="plain"
          onPress={() => onMonth((old) => shiftMonth(old, 1))}
        />
      </View>
      <View style={styles.week}>
        {weekFrom(settings.weekStart).map((weekday) => (
          <Words
            key={weekday}
            testID="weekday"
            kind="status"
            color="muted"
            maxFontSizeMultiplier={1.2}
            style={[layout.fill, layout.centreText]}
          >
            {formats.weekday(weekday)}
          </Words>
        ))}
      </View>
      {weeksOf(month, settings.weekStart).map((week, row) => (
        <View key={row} style={styles.week}>
          {week.map((date, column) =>
            date ? (
              <DayCell
                key={column}
                date={date}
                day={days[date]}
                isToday={date === today}
                counts={of === 'household'}
                onPress={of === 'household' || date <= today ? onDay : null}
              />
            ) : (
              <View key={column} style={layout.fill} />
            ),
          )}
        </View>
      ))}
      <View style={[layout.wrap, layout.centre, styles.legend]}>
        {LEGEND.map(({ kind, text }) => (
          <View key={kind} style={[styles.week, styles.key]}>
            <MarkDot kind={kind} />
            <Words kind="caption" color="muted">
              {text}
            </Words>
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: PADDING, paddingVertical: 6, gap: 2 },
  title: { paddingStart: GUTTER - PADDING },
  week: { flexDirection: 'row', alignItems: 'center' },
  legend: { paddingVertical: 8, columnGap: 12 },
  key: { gap: 4 },
});
