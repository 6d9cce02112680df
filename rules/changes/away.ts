import { compareDays, withoutSpans, type Span } from '@/libs/days';
import type { Moment } from '../records';
import { applyChange, type ServiceChange, type ServiceHistory } from './change';

/** Only `add` sets a range, only `drop` cancels one, and both move it. */
export type AwayEdit = { drop: Span | null; add: Span | null };

export const spansOf = ({ drop, add }: AwayEdit): Span[] => [drop, add].filter((span) => span !== null);

/** `before.entries` must hold those of both ranges. */
export function planAway(before: ServiceHistory, { drop, add }: AwayEdit, moment: Moment): ServiceChange {
  const kept = withoutSpans(before.service.away, spansOf({ drop, add }));
  const away = [...kept, ...(add ? [add] : [])].sort(
    (a, b) => compareDays(a.from, b.from) || compareDays(a.to, b.to),
  );
  return applyChange(before, { service: { ...before.service, away } }, moment);
}
