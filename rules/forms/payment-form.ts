import { z } from 'zod';
import { spanOf, type Day, type Month } from '@/libs/days';
import type { Money } from '@/libs/money';
import { LIMITS } from '../limits';
import type { Payment, PaymentDetails } from '../records';
import {
  dayField,
  moneyField,
  notBefore,
  noteField,
  pastDayField,
  readForm,
  typedMoney,
  type Reading,
} from './fields';

export type PaymentForm = {
  id: string;
  serviceId: string;
  amount: string;
  paidOn: Day;
  periodFrom: Day | null;
  periodTo: Day | null;
  note: string;
};

/** A payment made today for `month`, offering what is still `open` through its end. */
export function offeredPaymentForm(
  { id, serviceId, month, open }: { id: string; serviceId: string; month: Month; open: Money },
  { today, habits }: Reading,
): PaymentForm {
  const { from, to } = spanOf(month);
  const amount = open > 0 ? typedMoney(open, habits) : '';
  return { id, serviceId, amount, paidOn: today, periodFrom: from, periodTo: to, note: '' };
}

export function paymentFormOf(payment: Payment, { habits }: Reading): PaymentForm {
  const { id, serviceId, paidOn, periodFrom, periodTo, note } = payment;
  return { id, serviceId, amount: typedMoney(payment.amount, habits), paidOn, periodFrom, periodTo, note };
}

export function readPaymentForm(
  form: PaymentForm,
  stored: Payment | null,
  { today, habits }: Reading,
): Omit<PaymentDetails, 'updatedAt'> {
  const schema = z.object({
    id: z.string(),
    serviceId: z.string(),
    amount: moneyField({ noun: 'amount', zero: 'refused' }, habits),
    paidOn: pastDayField(today, stored?.paidOn),
    periodFrom: dayField(today, stored?.periodFrom).nullable(),
    periodTo: notBefore(dayField(today, stored?.periodTo), form.periodFrom).nullable(),
    note: noteField(LIMITS.paymentNote),
  });
  return readForm(schema, form);
}
