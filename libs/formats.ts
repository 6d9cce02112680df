import { dayIn, firstOf, type Day, type Month, type Span } from './days';
import { ONE_UNIT, type Money, type Quantity } from './money';

export type Formats = {
  money: (amount: Money) => string;
  /** "400.00 due", "30.00 advance" or "Settled". */
  balance: (amount: Money) => string;
  quantity: (qty: Quantity, unitLabel?: string) => string;
  number: (value: number) => string;
  day: (day: Day) => string;
  shortDay: (day: Day) => string;
  longDay: (day: Day) => string;
  span: (span: Span) => string;
  month: (month: Month) => string;
  shortMonth: (month: Month) => string;
  weekday: (weekday: number) => string;
  longWeekday: (weekday: number) => string;
};

/** Built on first use, because each Intl formatter costs milliseconds on a phone. */
function lazily<T>(build: () => T): () => T {
  let built: T | undefined;
  return () => (built ??= build());
}

/** January 2023 begins on a Sunday. */
const dayWithWeekday = (weekday: number): Day => dayIn('2023-01', weekday + 1);

export function createFormats(languageTag: string, currencySymbol: string): Formats {
  const numbers = (options: Intl.NumberFormatOptions): ((value: number) => string) => {
    const format = lazily(() => new Intl.NumberFormat(languageTag, options));
    return (value) => format().format(value);
  };
  // A formatter keeps the zone it was built in. With a fixed zone on both sides, travel cannot shift a label.
  const dates = (options: Intl.DateTimeFormatOptions): ((day: Day) => string) => {
    const format = lazily(
      () => new Intl.DateTimeFormat(languageTag, { ...options, calendar: 'gregory', timeZone: 'UTC' }),
    );
    return (day) => format().format(new Date(`${day}T12:00:00Z`));
  };

  const twoDecimals = numbers({ minimumFractionDigits: 2, maximumFractionDigits: 2 });
  const number = numbers({ maximumFractionDigits: 3 });
  const day = dates({ day: 'numeric', month: 'short', year: 'numeric' });
  const month = dates({ month: 'long', year: 'numeric' });
  const shortMonth = dates({ month: 'short', year: 'numeric' });
  const weekday = dates({ weekday: 'short' });
  const longWeekday = dates({ weekday: 'long' });
  const prefix = /[a-z.]$/i.test(currencySymbol) ? `${currencySymbol}\u00a0` : currencySymbol;
  const money = (amount: Money): string =>
    `${amount < 0 ? '\u2212' : ''}${prefix}${twoDecimals(Math.abs(amount) / 100)}`;

  return {
    money,
    balance: (amount) =>
      amount === 0 ? 'Settled' : `${money(Math.abs(amount))} ${amount > 0 ? 'due' : 'advance'}`,
    quantity: (qty, unitLabel = '') => `${number(qty / ONE_UNIT)} ${unitLabel}`.trim(),
    number,
    day,
    shortDay: dates({ weekday: 'short', day: 'numeric', month: 'short' }),
    longDay: dates({ weekday: 'long', day: 'numeric', month: 'long', year: 'numeric' }),
    span: ({ from, to }) => (from === to ? day(from) : `${day(from)} – ${day(to)}`),
    month: (value) => month(firstOf(value)),
    shortMonth: (value) => shortMonth(firstOf(value)),
    weekday: (value) => weekday(dayWithWeekday(value)),
    longWeekday: (value) => longWeekday(dayWithWeekday(value)),
  };
}
