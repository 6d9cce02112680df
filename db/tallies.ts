import { covers, dayIn, monthOf, yearOf, type Span } from '@/libs/days';
import { addTally, countEntries, emptyTally, type Tallies, type Tally } from '@/rules/balance';
import type { Payment } from '@/rules/records';
import { LOGS, PAYMENTS, type LikeDays } from './collections';
import type { Document, Documents } from './document-store';

type Sums = Map<string, Tally>;
/** Adds what a document holds within a span, or all of it for null. */
type Counter<Row> = (sums: Sums, document: Document<Row>, span: Span | null) => void;

function tallyFor(sums: Sums, serviceId: string): Tally {
  let tally = sums.get(serviceId);
  if (!tally) sums.set(serviceId, (tally = emptyTally()));
  return tally;
}

const countLogs: Counter<LikeDays> = (sums, { part, rows }, span) => {
  for (const { facts, days } of rows) {
    const within = span ? days.filter((dayNumber) => covers(span, dayIn(part, dayNumber))) : days;
    countEntries(tallyFor(sums, facts.serviceId), facts, within.length);
  }
};

const countPayments: Counter<Payment> = (sums, { rows }, span) => {
  for (const { serviceId, paidOn, amount } of rows) {
    if (!span || covers(span, paidOn)) tallyFor(sums, serviceId).paid += amount;
  }
};

type Run = { documents: Document<unknown>[]; sums: Sums };

/**
 * The sum of a run of whole documents, by its last one. It lives in memory only, and holds while every document
 * of the run is the same object, so a balance after a save counts the latest month and not ten years.
 */
const runs = new WeakMap<Document<unknown>, Run>();

function sumOfRun<Row>(documents: Document<Row>[], count: Counter<Row>): Sums {
  const last = documents.at(-1);
  if (!last) return new Map();
  const known = runs.get(last);
  if (
    known?.documents.length === documents.length &&
    known.documents.every((old, at) => old === documents[at])
  ) {
    return known.sums;
  }
  const sums: Sums = new Map();
  for (const document of documents) count(sums, document, null);
  runs.set(last, { documents, sums });
  return sums;
}

/** Only the first and the last document can be cut by the span. */
function addDocuments<Row>(sums: Sums, documents: Document<Row>[], span: Span, count: Counter<Row>): void {
  for (const end of new Set([documents[0], documents.at(-1)])) if (end) count(sums, end, span);
  for (const [serviceId, tally] of sumOfRun(documents.slice(1, -1), count))
    addTally(tallyFor(sums, serviceId), tally);
}

export async function readTallies(documents: Documents, span: Span): Promise<Tallies> {
  const sums: Sums = new Map();
  addDocuments(sums, await documents.read(LOGS, monthOf(span.from), monthOf(span.to)), span, countLogs);
  addDocuments(sums, await documents.read(PAYMENTS, yearOf(span.from), yearOf(span.to)), span, countPayments);
  return sums;
}
