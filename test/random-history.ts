import * as fc from 'fast-check';
import { earlier, later, shiftDay } from '@/libs/days';

export const SEED = Number(process.env.SEED ?? 20260310);
export const RUNS = Number(process.env.RUNS ?? 60);
export const FIRST_DAY = '2027-12-10';

const sometimes = (arbitrary) => fc.oneof({ weight: 3, arbitrary: fc.constant(undefined) }, arbitrary);
const price = fc.record({
  billingMode: fc.constantFrom('perUnit', 'perVisit', 'fixedMonthly'),
  rate: fc.constantFrom('0', '6', '60.55', '64', '3000'),
});
const quantity = fc.constantFrom('1', '1.5', '0.333', '2');
const pattern = fc.oneof(
  fc.record({
    frequency: fc.constant('daily'),
    weekdays: fc.subarray([0, 1, 2, 3, 4, 5, 6], { minLength: 1 }),
  }),
  fc.record({ frequency: fc.constant('daily'), weekdays: fc.constant([0, 1, 2, 3, 4, 5, 6]) }),
  fc.record({ frequency: fc.constant('weekly'), weekdays: fc.nat(6).map((day) => [day]) }),
  fc.record({ frequency: fc.constant('monthly'), monthDay: fc.constantFrom(1, 15, 29, 31) }),
);
const back = fc.oneof(fc.nat(6), fc.nat(50));
const around = fc.integer({ min: -45, max: 20 });
const event = (kind, fields = {}) => fc.record({ kind: fc.constant(kind), which: fc.nat(1), ...fields });

const edit = event('edit', {
  price: sometimes(price),
  pattern: sometimes(pattern),
  defaultQty: sometimes(quantity),
  start: sometimes(around),
  end: sometimes(fc.option(around, { freq: 2 })),
  autoLog: sometimes(fc.boolean()),
  correct: sometimes(back),
  fill: fc.boolean(),
});
const wait = event('wait', {
  days: fc.oneof(fc.integer({ min: 1, max: 4 }), fc.integer({ min: 5, max: 45 })),
});
const log = event('log', {
  back,
  status: fc.constantFrom('done', 'skipped', 'extra'),
  qty: quantity,
  amount: sometimes(fc.constantFrom('0', '50')),
});

const everyday = [
  ...[wait, wait, wait, edit, edit, edit, log, log],
  event('reset', { nth: fc.nat(9) }),
  event('away', { from: around, length: fc.nat(15) }),
  event('cancelAway', { nth: fc.nat(3) }),
  event('archive', { back, fill: fc.boolean() }),
  event('pay', { back, payment: fc.nat(3), amount: fc.constantFrom('0.05', '500', '2790') }),
];
const clockTrouble = [
  event('wait', { days: fc.integer({ min: -40, max: -1 }) }),
  event('removeFutureEntries'),
];

const newService = fc.record({
  price,
  pattern,
  defaultQty: quantity,
  start: around,
  autoLog: fc.nat(4).map(Boolean),
});

/** Two services and what happens to them. Events hold offsets, which `stepFor` turns into valid steps. */
export const histories = ({ clockJumps }) =>
  fc
    .tuple(
      newService,
      newService,
      fc.array(fc.oneof(...everyday, ...(clockJumps ? clockTrouble : [])), {
        minLength: 10,
        maxLength: 35,
        size: 'max',
      }),
    )
    .map(([first, second, events]) => [
      { kind: 'add', which: 0, ...first },
      { kind: 'add', which: 1, ...second },
      ...events,
    ]);

const defined = (step) => Object.fromEntries(Object.entries(step).filter(([, value]) => value !== undefined));

/** The scenario step for an event, given how the household stands; null if the event does not apply. */
export async function stepFor(home, event) {
  const service = `service${event.which}`;
  const stored = await home.repository.getService(service);
  const at = (offset) => (offset === undefined || offset === null ? offset : shiftDay(home.today, offset));
  const terms = {
    service,
    ...event.price,
    ...event.pattern,
    defaultQty: event.defaultQty,
    autoLog: event.autoLog,
  };
  const restore = { do: 'restore', service, fill: event.fill };

  switch (event.kind) {
    case 'add':
      return { do: 'add', ...terms, startDate: at(event.start) };
    case 'wait':
      return { do: 'open', today: at(event.days) };
    case 'edit': {
      if (stored.archived) return restore;
      const endDate = event.end === undefined ? stored.endDate : at(event.end);
      const start = at(event.start) ?? stored.startDate;
      const dates =
        event.end === undefined && endDate
          ? { startDate: earlier(start, endDate) }
          : { startDate: start, endDate: endDate && later(start, endDate) };
      const correctFrom = event.correct === undefined ? undefined : at(-event.correct);
      return defined({ do: 'edit', ...terms, ...dates, correctFrom, fill: event.fill });
    }
    case 'archive':
      return stored.archived ? restore : { do: 'archive', service, lastDay: at(-event.back) };
    case 'log':
      return defined({
        do: 'log',
        service,
        date: at(-event.back),
        status: event.status,
        qty: event.qty,
        amount: event.amount,
      });
    case 'reset': {
      const manual = (await home.entries(service)).filter((entry) => entry.source === 'manual');
      return manual.length ? { do: 'reset', service, date: manual[event.nth % manual.length].date } : null;
    }
    case 'away':
      return { do: 'away', service, from: at(event.from), to: at(event.from + event.length) };
    case 'cancelAway':
      return stored.away.length
        ? { do: 'cancelAway', service, ...stored.away[event.nth % stored.away.length] }
        : null;
    case 'pay':
      return {
        do: 'pay',
        service,
        payment: `${service}-${event.payment}`,
        amount: event.amount,
        paidOn: at(-event.back),
      };
    default:
      return { do: event.kind };
  }
}
