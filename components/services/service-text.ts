import { weekFrom } from '@/libs/days';
import type { Preferences } from '@/hooks/use-preferences';
import type { Formats } from '@/libs/formats';
import type { Category, Price, Schedule, Service } from '@/rules/records';
import type { Option } from '../ui/choices';
import type { IconName } from '../ui/icon';

export const CATEGORY_ICON: Record<Category, IconName> = { help: 'home', delivery: 'package' };

export const markedName = ({ name, archived }: Service): string => (archived ? `${name} (archived)` : name);

export const weekdayOption = <Weekday extends number>(value: Weekday, formats: Formats): Option<Weekday> => ({
  value,
  title: formats.weekday(value),
  label: formats.longWeekday(value),
});

/** "per litre", "per visit" or "per month". */
export const perWhat = ({ billingMode }: Pick<Price, 'billingMode'>, unitLabel: string): string =>
  `per ${{ perUnit: unitLabel || 'unit', perVisit: 'visit', fixedMonthly: 'month' }[billingMode]}`;

export const priceText = (price: Price, unitLabel: string, formats: Formats): string =>
  `${formats.money(price.rate)} ${perWhat(price, unitLabel)}`;

export function scheduleText(
  { frequency, weekdays, monthDay }: Schedule,
  { formats, settings }: Preferences,
): string {
  if (frequency === 'monthly')
    return monthDay === 31 ? 'Monthly, on the last day' : `Monthly, on day ${monthDay}`;
  if (frequency === 'weekly') return `Weekly, on ${weekdays.map(formats.longWeekday).join()}`;
  const week = weekFrom(settings.weekStart);
  const off = week.filter((weekday) => !weekdays.includes(weekday));
  const names = (days: number[]): string => days.map(formats.weekday).join(', ');
  if (off.length === 0) return 'Daily';
  return off.length <= 2
    ? `Daily except ${names(off)}`
    : names(week.filter((weekday) => weekdays.includes(weekday)));
}
