import { z } from 'zod';
import type { Day } from '@/libs/days';
import type { Money } from '@/libs/money';
import { calculatedAmount, priceOfDay, standingCorrection, type Correction, type ServiceDay } from '../entry';
import { LIMITS, QUANTITY_LIMIT_TEXT } from '../limits';
import { isFixed } from '../price';
import { STATUSES, type LogEntry, type Status } from '../records';
import { Refusal } from '../refusal';
import {
  checkProduct,
  moneyField,
  pastDayField,
  quantityField,
  readForm,
  typedMoney,
  typedQuantity,
  type Reading,
} from './fields';

export type EntryForm = {
  status: Status;
  qty: string;
  overridden: boolean;
  /** Never signed: number pads have no minus key, so `deduct` carries the sign. */
  amount: string;
  deduct: boolean;
  ticks: string[];
};

export function entryFormOf(day: ServiceDay, { habits }: Reading): EntryForm {
  const { status, qty, override, ticks } = standingCorrection(day);
  return {
    status,
    qty: typedQuantity(qty, habits),
    overridden: override !== null,
    amount: override === null ? '' : typedMoney(Math.abs(override), habits),
    deduct: override !== null && override < 0,
    ticks,
  };
}

/** What the form's quantity would cost, or null while it cannot be read. */
export function calculatedFromForm(form: EntryForm, day: ServiceDay, { habits }: Reading): Money | null {
  if (form.status === 'skipped') return 0;
  const qty = quantityField(habits).safeParse(form.qty);
  return qty.success ? calculatedAmount(priceOfDay(day), form.status, qty.data) : null;
}

export function readEntryForm(form: EntryForm, day: ServiceDay, { habits }: Reading): Correction {
  const skipped = form.status === 'skipped';
  const ignored = <T>(value: T): z.ZodType<T> => z.unknown().transform(() => value);
  const schema = z.object({
    status: z.enum(STATUSES),
    qty: skipped ? ignored(0) : quantityField(habits),
    amount:
      skipped || !form.overridden
        ? ignored(null)
        : moneyField({ noun: 'amount', zero: 'allowed' }, habits).refine(
            () => !form.deduct || isFixed(priceOfDay(day)),
            'Only a fixed monthly rate can have a deduction.',
          ),
    ticks: z.array(z.string()),
  });
  const { amount, ...correction } = readForm(schema, form);
  // 0 - amount, because -amount would store a negative zero.
  return { ...correction, override: amount !== null && form.deduct ? 0 - amount : amount };
}

/** Why a day cannot take an entry, or null if it can. `logged` says that it has one already. */
export const dayProblem = (date: Day, logged: boolean, today: Day): string | null =>
  date === today
    ? null
    : (pastDayField(today, logged ? date : null).safeParse(date).error?.issues[0]?.message ?? null);

/** The limits on a manual entry as a whole, whether it came from the form or from one tap. */
export function checkEntry(entry: LogEntry, day: ServiceDay, today: Day): LogEntry {
  const problem = dayProblem(day.date, day.entry !== null, today);
  if (problem) throw new Refusal(problem);
  if (entry.qty > LIMITS.quantity) {
    throw Refusal.atFields({ qty: `The quantity can be at most ${QUANTITY_LIMIT_TEXT}.` });
  }
  checkProduct(entry.amount, 'qty');
  return entry;
}
