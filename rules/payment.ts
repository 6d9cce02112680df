import { compareDays } from '@/libs/days';
import type { Payment, PaymentDetails } from './records';

const REVISABLE = ['amount', 'paidOn', 'periodFrom', 'periodTo', 'note'] as const;

/** The payment to store: new, untouched if nothing changed, or with one more revision. */
export function paymentAfterSave(stored: Payment | null, details: PaymentDetails): Payment {
  if (!stored) return { ...details, createdAt: details.updatedAt, revisions: [] };
  if (REVISABLE.every((field) => stored[field] === details[field])) return stored;
  const revision = {
    id: `${stored.id}:${stored.revisions.length + 1}`,
    paymentId: stored.id,
    oldAmount: stored.amount,
    oldNote: stored.note,
    changedAt: details.updatedAt,
  };
  return { ...details, createdAt: stored.createdAt, revisions: [...stored.revisions, revision] };
}

export const newestFirst = (a: Payment, b: Payment): number =>
  compareDays(b.paidOn, a.paidOn) || b.createdAt - a.createdAt;
