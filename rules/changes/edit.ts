import { BEGINNING, daysBetween, later, shiftDay, withoutSpans, type Day, type Span } from '@/libs/days';
import { firstUnloggedDay, missingEntries } from '../catch-up';
import { LIMITS, MONEY_LIMIT_TEXT } from '../limits';
import { changePrice } from '../price';
import type { Moment, Service } from '../records';
import { Refusal } from '../refusal';
import { applyChange, type Gap, type ServiceChange, type ServiceHistory } from './change';

/** The fields of a service that Service Edit sets. */
export type ServiceTerms = Pick<
  Service,
  | 'id'
  | 'name'
  | 'category'
  | 'billingMode'
  | 'rate'
  | 'defaultQty'
  | 'unitLabel'
  | 'frequency'
  | 'weekdays'
  | 'monthDay'
  | 'startDate'
  | 'endDate'
  | 'autoLog'
>;

export type ServiceEdit = { terms: ServiceTerms; correctFrom: Day | null; removedBreaks: Span[] };

/** A start further back than this may be a mistyped year. */
const DAYS_FILLED_UNASKED = 31;

const reachesFarBack = ({ service, impact }: ServiceChange, today: Day): boolean =>
  daysBetween(service.startDate, today) > DAYS_FILLED_UNASKED && impact.added + impact.months > 0;

function planNewService(terms: ServiceTerms, moment: Moment): ServiceChange {
  const service: Service = {
    ...terms,
    priceFrom: BEGINNING,
    earlierPrices: [],
    breaks: [],
    away: [],
    archived: false,
    lastAutoLogDate: null,
    savedOn: moment.today,
    createdAt: moment.now,
  };
  const change = applyChange(null, { service, fill: [{ from: terms.startDate, to: moment.today }] }, moment);
  return { ...change, asks: reachesFarBack(change, moment.today) };
}

/** The past days that moving an end date brings in, and whether the service is known to have run on them. */
function daysPastOldEnd(old: Service, terms: ServiceTerms, today: Day): { span: Span; ran: boolean } | null {
  const yesterday = shiftDay(today, -1);
  if (old.endDate === null || old.endDate >= yesterday) return null;
  const from = shiftDay(old.endDate, 1);
  if (terms.endDate === null || terms.endDate >= today) return { span: { from, to: yesterday }, ran: false };
  return terms.endDate >= from ? { span: { from, to: terms.endDate }, ran: true } : null;
}

/** The days that auto-log missed while it was off, if any of them are scheduled and empty. */
function daysWhileOff(before: ServiceHistory, service: Service, moment: Moment): Span | null {
  if (before.service.autoLog || !service.autoLog) return null;
  const span = { from: firstUnloggedDay(before.service), to: shiftDay(moment.today, -1) };
  const taken = new Set(before.entries.map((entry) => entry.id));
  return missingEntries(service, [span], taken, moment).length > 0 ? span : null;
}

function gapToAskAbout(afterEnd: Span | null, whileOff: Span | null): Gap | null {
  // Both end yesterday, so the one that starts first holds the other.
  if (afterEnd) return { ...(whileOff && whileOff.from < afterEnd.from ? whileOff : afterEnd), kind: 'ran' };
  return whileOff && { ...whileOff, kind: 'unlogged' };
}

/** Saving Service Edit: the price, the schedule and the dates, then the fills. `fillGap` answers `gap`. */
export function planEdit(
  before: ServiceHistory | null,
  { terms, correctFrom, removedBreaks }: ServiceEdit,
  fillGap: boolean,
  moment: Moment,
): ServiceChange {
  if (!before) return planNewService(terms, moment);
  const { today } = moment;
  const old = before.service;
  if (old.archived) throw new Refusal('Restore this service before you edit it.');

  const { service: priced, reprices } = changePrice(old, terms, correctFrom, today);
  const service: Service = {
    ...priced,
    ...terms,
    breaks: withoutSpans(old.breaks, removedBreaks),
    savedOn: later(old.savedOn, today),
  };

  const startsEarlier = terms.startDate < old.startDate;
  const afterEnd = daysPastOldEnd(old, terms, today);
  const whileOff = daysWhileOff(before, service, moment);
  const reopened = [...withoutSpans(old.breaks, service.breaks), ...(afterEnd?.ran ? [afterEnd.span] : [])];
  const unknown = afterEnd && !afterEnd.ran ? afterEnd.span : null;
  const gap = gapToAskAbout(unknown, whileOff);

  const fill = [...reopened];
  if (startsEarlier) fill.push({ from: terms.startDate, to: shiftDay(old.startDate, -1) });
  if (gap && fillGap) fill.push(gap);
  if (unknown && !fillGap) service.breaks.push(unknown);

  const change = applyChange(before, { service, reprices, fill }, moment);
  if (change.write.some((entry) => entry.amount > LIMITS.money)) {
    throw Refusal.atFields({ rate: `At this rate a day would cost more than ${MONEY_LIMIT_TEXT}.` });
  }
  const asks =
    change.asks ||
    (reopened.length > 0 && change.impact.added > 0) ||
    (startsEarlier && reachesFarBack(change, today));
  return { ...change, asks, gap };
}
