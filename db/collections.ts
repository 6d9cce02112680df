import { z } from 'zod';
import { BEGINNING, lengthOf } from '@/libs/days';
import {
  BILLING_MODES,
  CATEGORIES,
  FREQUENCIES,
  STATUSES,
  type DayNote,
  type EntryFacts,
  type Payment,
  type Service,
  type Settings,
  type Subtask,
  type Timestamp,
} from '@/rules/records';

/** Rows of one kind, kept in one document for each part: a month, a year, or WHOLE. */
export type Collection<Row> = {
  name: string;
  holds: (rows: unknown, part: string) => rows is Row[];
};

export const WHOLE = 'all';

/** A service's entries of one month that say the same. `updatedAt` runs parallel to `days`. */
export type LikeDays = { facts: EntryFacts; days: number[]; updatedAt: Timestamp[] };

/** An empty document is never stored, so finding one is damage too. */
function collection<Row>(
  name: string,
  row: z.ZodType<Row>,
  agree: (rows: Row[], part: string) => boolean,
): Collection<Row> {
  const schema = z.array(row).min(1);
  return {
    name,
    holds: (rows, part): rows is Row[] => schema.safeParse(rows).success && agree(rows as Row[], part),
  };
}

const distinct = <Row>(rows: Row[], key: (row: Row) => string): boolean =>
  new Set(rows.map(key)).size === rows.length;

const id = z.string().min(1);
const day = z.iso.date();
const count = z.int().min(0);
const timestamp = z.int();
const span = z.strictObject({ from: day, to: day });
const price = { billingMode: z.enum(BILLING_MODES), rate: count };
// One check for the list, where z.array would run a schema for each of ten years' days.
const integers = z.custom<number[]>((value) => Array.isArray(value) && value.every(Number.isSafeInteger));

export const SERVICES = collection<Service>(
  'services',
  z.strictObject({
    id,
    name: z.string(),
    category: z.enum(CATEGORIES),
    ...price,
    priceFrom: day,
    earlierPrices: z.array(z.strictObject({ ...price, from: day })),
    defaultQty: count,
    unitLabel: z.string(),
    frequency: z.enum(FREQUENCIES),
    weekdays: z.array(count.max(6)),
    monthDay: z.int().min(1).max(31),
    startDate: day.refine((start) => start > BEGINNING),
    endDate: day.nullable(),
    breaks: z.array(span),
    away: z.array(span),
    autoLog: z.boolean(),
    archived: z.boolean(),
    lastAutoLogDate: day.nullable(),
    savedOn: day,
    createdAt: timestamp,
  }),
  (services) => distinct(services, (service) => service.id),
);

export const SUBTASKS = collection<Subtask>(
  'subtasks',
  z.strictObject({ id, serviceId: id, title: z.string(), position: count }),
  (subtasks) => distinct(subtasks, (subtask) => subtask.id),
);

/** Each day exists in the month, and no service has it twice. */
function eachDayOnce(groups: LikeDays[], month: string): boolean {
  const length = lengthOf(month);
  const seen = new Map<string, number>();
  for (const { facts, days, updatedAt } of groups) {
    if (days.length === 0 || days.length !== updatedAt.length) return false;
    let bits = seen.get(facts.serviceId) ?? 0;
    for (const date of days) {
      if (!(date >= 1 && date <= length) || bits & (1 << date)) return false;
      bits |= 1 << date;
    }
    seen.set(facts.serviceId, bits);
  }
  return true;
}

/** One document a month. */
export const LOGS = collection<LikeDays>(
  'logs',
  z.strictObject({
    facts: z.strictObject({
      serviceId: id,
      status: z.enum(STATUSES),
      qty: count,
      amount: z.int(),
      amountOverridden: z.boolean(),
      source: z.enum(['auto', 'manual']),
      ...price,
      autoQty: count.nullable(),
      ticks: z.array(id),
    }),
    days: integers,
    updatedAt: integers,
  }),
  eachDayOnce,
);

/** One document for each year of `paidOn`. */
export const PAYMENTS = collection<Payment>(
  'payments',
  z.strictObject({
    id,
    serviceId: id,
    amount: count,
    paidOn: day,
    periodFrom: day.nullable(),
    periodTo: day.nullable(),
    note: z.string(),
    createdAt: timestamp,
    updatedAt: timestamp,
    revisions: z.array(
      z.strictObject({ id, paymentId: id, oldAmount: count, oldNote: z.string(), changedAt: timestamp }),
    ),
  }),
  (payments, year) =>
    payments.every((payment) => payment.paidOn.startsWith(year)) &&
    distinct(payments, (payment) => payment.id),
);

/** One document a year. */
export const NOTES = collection<DayNote>(
  'notes',
  z.strictObject({ date: day, text: z.string() }),
  (notes, year) => notes.every((note) => note.date.startsWith(year)) && distinct(notes, (note) => note.date),
);

export const SETTINGS = collection<Settings>(
  'settings',
  z.strictObject({ currencySymbol: z.string(), weekStart: z.literal([0, 1]) }),
  (rows) => rows.length === 1,
);
