import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { getDaysInMonth } from 'date-fns/getDaysInMonth';
import { isExists } from 'date-fns/isExists';

/** A local calendar date, `YYYY-MM-DD`. Days compare as strings. */
export type Day = string;
/** A calendar month, `YYYY-MM`. */
export type Month = string;
/** Both ends are included. A span whose `from` is after its `to` is empty. */
export type Span = { from: Day; to: Day };

/** Open ends for comparing. They are not dates to count from. */
export const BEGINNING: Day = '0000-01-01';
export const FOREVER: Day = '9999-12-31';
export const ALL_TIME: Span = { from: BEGINNING, to: FOREVER };

const twoDigits = (value: number): string => (value < 10 ? `0${value}` : `${value}`);

export const yearOf = (day: Day): string => day.slice(0, 4);
export const monthOf = (day: Day): Month => day.slice(0, 7);
export const dayOfMonth = (day: Day): number => Number(day.slice(8));
export const dayIn = (month: Month, date: number): Day => `${month}-${twoDigits(date)}`;
export const firstOf = (month: Month): Day => `${month}-01`;

/** Months counted from year 0, so that they can be subtracted. Takes a month or a day. */
export const monthNumber = (month: Month | Day): number =>
  Number(month.slice(0, 4)) * 12 + Number(month.slice(5, 7)) - 1;

const monthAt = (number: number): Month => `${Math.floor(number / 12)}-${twoDigits((number % 12) + 1)}`;
export const shiftMonth = (month: Month, by: number): Month => monthAt(monthNumber(month) + by);

/** Local noon, which exists even where clocks skip midnight. */
export const noonOf = (day: Day): Date =>
  new Date(Number(day.slice(0, 4)), Number(day.slice(5, 7)) - 1, dayOfMonth(day), 12);

export const dayOf = (moment: Date): Day =>
  dayIn(monthAt(moment.getFullYear() * 12 + moment.getMonth()), moment.getDate());

export const isDay = (text: string): boolean =>
  /^[1-9]\d{3}-\d\d-\d\d$/.test(text) &&
  isExists(Number(text.slice(0, 4)), Number(text.slice(5, 7)) - 1, dayOfMonth(text));

export const shiftDay = (day: Day, by: number): Day => dayOf(addDays(noonOf(day), by));
export const shiftDayByMonths = (day: Day, by: number): Day => dayOf(addMonths(noonOf(day), by));
export const daysBetween = (from: Day, to: Day): number => differenceInCalendarDays(noonOf(to), noonOf(from));

/** 0 is Sunday. */
export const weekdayOf = (day: Day): number => noonOf(day).getDay();
export const lengthOf = (month: Month): number => getDaysInMonth(noonOf(firstOf(month)));
export const spanOf = (month: Month): Span => ({ from: firstOf(month), to: dayIn(month, lengthOf(month)) });

export const earlier = (a: Day, b: Day): Day => (a < b ? a : b);
export const later = (a: Day, b: Day): Day => (a > b ? a : b);
export const compareDays = (a: Day, b: Day): number => (a < b ? -1 : a > b ? 1 : 0);
export const covers = (span: Span, day: Day): boolean => span.from <= day && day <= span.to;
export const sameSpan = (a: Span, b: Span): boolean => a.from === b.from && a.to === b.to;

export const withoutSpans = (spans: Span[], gone: Span[]): Span[] =>
  spans.filter((span) => !gone.some((other) => sameSpan(other, span)));

export const overlap = (a: Span, b: Span): Span => ({ from: later(a.from, b.from), to: earlier(a.to, b.to) });

/** The months that a span touches, in order. */
export function monthsOf({ from, to }: Span): Month[] {
  const months: Month[] = [];
  if (from > to) return months;
  const last = monthNumber(to);
  for (let number = monthNumber(from); number <= last; number++) months.push(monthAt(number));
  return months;
}

export const EVERY_DAY = [0, 1, 2, 3, 4, 5, 6];

/** The seven weekdays in the order that a calendar shows them. */
export const weekFrom = (weekStart: number): number[] => EVERY_DAY.map((n) => (n + weekStart) % 7);

/** A month as rows of seven, with null for the cells that belong to its neighbours. */
export function weeksOf(month: Month, weekStart: number): (Day | null)[][] {
  const lead = (weekdayOf(firstOf(month)) - weekStart + 7) % 7;
  const length = lengthOf(month);
  return Array.from({ length: Math.ceil((lead + length) / 7) }, (_, week) =>
    Array.from({ length: 7 }, (_, column) => {
      const date = week * 7 + column - lead + 1;
      return date >= 1 && date <= length ? dayIn(month, date) : null;
    }),
  );
}
