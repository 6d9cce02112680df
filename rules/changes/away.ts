import { compareDays, sameSpan, type Span } from '@/libs/days';
import type { Moment } from '../records';
import { applyChange, type ServiceChange, type ServiceHistory } from './change';

/** Only `add` sets a range, only `drop` cancels one, and both move it. */
export type AwayEdit = { drop: Span | null; add: Span | null };

/** `before.entries` must hold those of both ranges. */
export function planAway(before: ServiceHistory, { drop, add }: AwayEdit, moment: Moment): ServiceChange {
  const kept = before.service.away.filter(
    (span) => ![drop, add].some((other) => other && sameSpan(other, span)),
  );
  const away = [...kept, ...(add ? [add] : [])].sort(
    (a, b) => compareDays(a.from, b.from) || compareDays(a.to, b.to),
  );
  return applyChange(before, { service: { ...before.service, away } }, moment);
}
