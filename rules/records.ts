import type { Day, Span } from '@/libs/days';
import type { Money, Quantity } from '@/libs/money';

export const CATEGORIES = ['help', 'delivery'] as const;
export const BILLING_MODES = ['perUnit', 'perVisit', 'fixedMonthly'] as const;
export const FREQUENCIES = ['daily', 'weekly', 'monthly'] as const;
export const STATUSES = ['done', 'skipped', 'extra'] as const;

export type Category = (typeof CATEGORIES)[number];
export type BillingMode = (typeof BILLING_MODES)[number];
export type Frequency = (typeof FREQUENCIES)[number];
export type Status = (typeof STATUSES)[number];

/** Milliseconds since 1970. It orders records and never decides a day. */
export type Timestamp = number;

/** When something happens: the local day, and the instant to stamp on records. */
export type Moment = { today: Day; now: Timestamp };

export type Price = { billingMode: BillingMode; rate: Money };
export type DatedPrice = Price & { from: Day };

export type Schedule = {
  frequency: Frequency;
  weekdays: number[];
  monthDay: number;
  startDate: Day;
  endDate: Day | null;
  /** Days on which the service did not run. While it is archived, the last one runs to FOREVER. */
  breaks: Span[];
};

export type Service = Price &
  Schedule & {
    id: string;
    name: string;
    category: Category;
    /** The first day of the current price. The oldest price starts at BEGINNING. */
    priceFrom: Day;
    /** Oldest first. */
    earlierPrices: DatedPrice[];
    defaultQty: Quantity;
    unitLabel: string;
    away: Span[];
    autoLog: boolean;
    archived: boolean;
    lastAutoLogDate: Day | null;
    /** The latest day on which it was saved, archived or restored. */
    savedOn: Day;
    createdAt: Timestamp;
  };

export type Subtask = { id: string; serviceId: string; title: string; position: number };

/** What an entry says, apart from its day. */
export type EntryFacts = Price & {
  serviceId: string;
  status: Status;
  qty: Quantity;
  amount: Money;
  amountOverridden: boolean;
  source: 'auto' | 'manual';
  /** The quantity that auto-log gave this day, kept through skips and manual changes. */
  autoQty: Quantity | null;
  /** Ids of the ticked subtasks, sorted. */
  ticks: string[];
};

export type LogEntry = EntryFacts & { id: string; date: Day; updatedAt: Timestamp };

/** Derived, so that a service cannot have two entries on a day. */
export const entryId = (serviceId: string, date: Day): string => `${serviceId}:${date}`;

export type DayNote = { date: Day; text: string };

export type PaymentRevision = {
  id: string;
  paymentId: string;
  oldAmount: Money;
  oldNote: string;
  changedAt: Timestamp;
};

export type PaymentDetails = {
  id: string;
  serviceId: string;
  amount: Money;
  paidOn: Day;
  periodFrom: Day | null;
  periodTo: Day | null;
  note: string;
  updatedAt: Timestamp;
};

/** Revisions are oldest first. */
export type Payment = PaymentDetails & { createdAt: Timestamp; revisions: PaymentRevision[] };

export type Settings = { currencySymbol: string; weekStart: 0 | 1 };
