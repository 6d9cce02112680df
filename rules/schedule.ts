import {
  covers,
  dayIn,
  dayOfMonth,
  EVERY_DAY,
  firstOf,
  FOREVER,
  later,
  lengthOf,
  monthOf,
  monthsOf,
  overlap,
  shiftDay,
  weekdayOf,
  type Day,
  type Span,
} from '@/libs/days';
import type { Schedule, Service } from './records';

const lifeOf = (schedule: Schedule): Span => ({ from: schedule.startDate, to: schedule.endDate ?? FOREVER });

export const logsItself = (service: Service): boolean => service.autoLog && !service.archived;

export const isActive = (schedule: Schedule, day: Day): boolean =>
  covers(lifeOf(schedule), day) && !schedule.breaks.some((pause) => covers(pause, day));

/** The active days as disjoint spans, in order. */
export function activeSpans(schedule: Schedule): Span[] {
  let spans = [lifeOf(schedule)];
  for (const pause of schedule.breaks) {
    spans = spans.flatMap((span) => {
      if (pause.to < span.from || pause.from > span.to) return [span];
      return [
        ...(pause.from > span.from ? [{ from: span.from, to: shiftDay(pause.from, -1) }] : []),
        ...(pause.to < span.to ? [{ from: shiftDay(pause.to, 1), to: span.to }] : []),
      ];
    });
  }
  return spans;
}

const SHORTEST_MONTH = 28;

function addMonthlyDates(dates: Day[], monthDay: number, span: Span): void {
  for (const month of monthsOf(span)) {
    const day = dayIn(month, monthDay <= SHORTEST_MONTH ? monthDay : Math.min(monthDay, lengthOf(month)));
    if (covers(span, day)) dates.push(day);
  }
}

function addWeekdayDates(dates: Day[], weekdays: number[], span: Span): void {
  const chosen = EVERY_DAY.map((weekday) => weekdays.includes(weekday));
  let weekday = weekdayOf(span.from);
  for (const month of monthsOf(span)) {
    const last = month === monthOf(span.to) ? dayOfMonth(span.to) : lengthOf(month);
    for (let date = dayOfMonth(later(span.from, firstOf(month))); date <= last; date++) {
      if (chosen[weekday]) dates.push(dayIn(month, date));
      weekday = (weekday + 1) % 7;
    }
  }
}

/** The active days from `from` to `to` that fit the frequency, in order. */
export function scheduledDates(schedule: Schedule, from: Day, to: Day): Day[] {
  const dates: Day[] = [];
  for (const active of activeSpans(schedule)) {
    const span = overlap(active, { from, to });
    if (span.from > span.to) continue;
    if (schedule.frequency === 'monthly') addMonthlyDates(dates, schedule.monthDay, span);
    else addWeekdayDates(dates, schedule.weekdays, span);
  }
  return dates;
}

export const isScheduled = (schedule: Schedule, day: Day): boolean =>
  scheduledDates(schedule, day, day).length > 0;
