import { FOREVER, later, shiftDay, type Day, type Span } from '@/libs/days';
import type { Moment, Service } from '../records';
import { applyChange, type ServiceChange, type ServiceHistory } from './change';

export const breakSinceArchiving = (service: Service): Span | undefined =>
  service.breaks.find((pause) => pause.to === FOREVER);

/** Starts a break with no end on the day after `lastDay`. It always asks, to show the final amount. */
export function planArchive(before: ServiceHistory, lastDay: Day, moment: Moment): ServiceChange {
  const old = before.service;
  const service = {
    ...old,
    archived: true,
    breaks: [...old.breaks, { from: shiftDay(lastDay, 1), to: FOREVER }],
    savedOn: later(old.savedOn, moment.today),
  };
  return { ...applyChange(before, { service }, moment), asks: true };
}

/** Ends that break yesterday, or drops it if the householder says that the service `ran`. */
export function planRestore(before: ServiceHistory, ran: boolean, moment: Moment): ServiceChange {
  const old = before.service;
  const open = breakSinceArchiving(old);
  const gap = open && open.from < moment.today ? { from: open.from, to: shiftDay(moment.today, -1) } : null;
  const service = {
    ...old,
    archived: false,
    breaks: [...old.breaks.filter((pause) => pause !== open), ...(gap && !ran ? [gap] : [])],
    savedOn: later(old.savedOn, moment.today),
  };
  const change = applyChange(before, { service, fill: gap && ran ? [gap] : [] }, moment);
  return { ...change, gap: gap && { ...gap, kind: 'ran' } };
}
