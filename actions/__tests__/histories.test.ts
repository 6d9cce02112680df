import * as fc from 'fast-check';
import { runAutoLog } from '@/actions/auto-log';
import { readTotals } from '@/actions/views/balances';
import { readServiceMonth } from '@/actions/views/service-month';
import { monthOf, monthsOf, shiftDay, spanOf } from '@/libs/days';
import { sumOf } from '@/libs/lists';
import { openHousehold } from '@/test/household';
import { FIRST_DAY, histories, RUNS, SEED, stepFor } from '@/test/random-history';
import { runStep } from '@/test/scenario-runner';

const forAllHistories = (options, check) =>
  fc.assert(fc.asyncProperty(histories(options), check), { seed: SEED, numRuns: RUNS });

/** Lives through the events. `around` is handed each step, and a function that runs it. */
async function live(events, around = (_home, _step, run) => run()) {
  const home = await openHousehold(FIRST_DAY);
  for (const event of events) {
    const step = await stepFor(home, event);
    if (step) await around(home, step, () => runStep(home, step));
  }
  return home;
}

const unstamped = (entries) => entries.map((entry) => ({ ...entry, updatedAt: 0 }));
const MONTHS_BACK_TO = '2026-01-01';
const monthsSoFar = (home) => monthsOf({ from: MONTHS_BACK_TO, to: home.today });

/** A month's fixed charge, day by day, as the rule is worded. */
function plainFixedCharge(service, month) {
  const prices = [...service.earlierPrices, { ...service, from: service.priceFrom }];
  const price = prices.filter(({ from }) => from <= `${month}-01`).at(-1);
  if (price.billingMode !== 'fixedMonthly') return 0;
  const days = Array.from(
    { length: Number(spanOf(month).to.slice(8)) },
    (_, n) => `${month}-${String(n + 1).padStart(2, '0')}`,
  );
  const active = (day) =>
    day >= service.startDate &&
    day <= (service.endDate ?? day) &&
    !service.breaks.some(({ from, to }) => from <= day && day <= to);
  return days.some(active) ? price.rate : 0;
}

async function plainOwed(home, id) {
  const { services, entries, payments } = await home.everything();
  const service = services.find((other) => other.id === id);
  const upToToday = (rows, field) => rows.filter((row) => row.serviceId === id && row[field] <= home.today);
  return (
    sumOf(upToToday(entries, 'date'), (entry) => entry.amount) +
    sumOf(monthsSoFar(home), (month) => plainFixedCharge(service, month)) -
    sumOf(upToToday(payments, 'paidOn'), (payment) => payment.amount)
  );
}

test('how often the app is opened never changes the entries or the money', () =>
  forAllHistories({ clockJumps: true }, async (events) => {
    const rarely = await live(events);
    const daily = await live(events, async (home, step, run) => {
      while (step.do === 'open' && home.today < step.today) {
        home.clock = new Date(`${shiftDay(home.today, 1)}T08:00`);
        await runAutoLog(home.context);
      }
      await run();
    });
    expect(unstamped((await daily.everything()).entries)).toEqual(
      unstamped((await rarely.everything()).entries),
    );
    for (const id of ['service0', 'service1']) expect(await daily.owed(id)).toBe(await rarely.owed(id));
  }));

test('a run changes no entry, logs no future day, and a second run adds nothing', () =>
  forAllHistories({ clockJumps: true }, async (events) => {
    await live(events, async (home, step, run) => {
      if (step.do !== 'open') return run();
      const before = new Map((await home.entries()).map((entry) => [entry.id, entry]));
      await run();
      const after = await home.entries();
      expect(
        Object.fromEntries(after.filter(({ id }) => before.has(id)).map((entry) => [entry.id, entry])),
      ).toEqual(Object.fromEntries(before));
      expect(after.filter(({ id, date }) => !before.has(id) && date > home.today)).toEqual([]);

      const stored = [...home.store.values];
      await run();
      expect([...home.store.values]).toEqual(stored);
    });
  }));

test('the past changes only after a question, whose amounts are those after the save', () =>
  forAllHistories({ clockJumps: true }, async (events) => {
    await live(events, async (home, step, run) => {
      if (!['edit', 'archive', 'restore', 'away', 'cancelAway'].includes(step.do)) return run();
      const standing = async () => {
        const service = await home.repository.getService(step.service);
        const entries = await home.entries(step.service);
        const fixed = monthsSoFar(home).map((month) => plainFixedCharge(service, month));
        const cost = sumOf(entries, (entry) => entry.amount) + sumOf(fixed, (charge) => charge);
        return { entries, fixed, cost, owed: await home.owed(step.service) };
      };
      const before = await standing();
      const question = await run();
      const after = await standing();

      const manualDays = ({ entries }) =>
        entries.filter((e) => e.source === 'manual').map((e) => [e.date, e.status, e.qty]);
      expect(manualDays(after)).toEqual(manualDays(before));
      if (question) {
        const impact = question.gap && step.fill ? question.gap.impactIfFilled : question.impact;
        expect(impact.costAfter - impact.costBefore).toBe(after.cost - before.cost);
        expect((question.owedBefore ?? before.owed) + impact.owedChange).toBe(after.owed);
      } else {
        const amounts = new Map(after.entries.map((entry) => [entry.date, entry.amount]));
        expect(before.entries.map((entry) => amounts.get(entry.date))).toEqual(
          before.entries.map((entry) => entry.amount),
        );
        expect(after.fixed).toEqual(before.fixed);
      }
    });
  }));

test('what is owed agrees with a day-by-day count after every step', () =>
  forAllHistories({ clockJumps: true }, async (events) => {
    await live(events, async (home, step, run) => {
      await run();
      if (step.service) expect(await home.owed(step.service)).toBe(await plainOwed(home, step.service));
    });
  }));

test('no month with a fixed charge also bills its automatic days', () =>
  forAllHistories({ clockJumps: true }, async (events) => {
    const { services, entries } = await (await live(events)).everything();
    const billedBothWays = entries.filter((entry) => {
      const service = services.find(({ id }) => id === entry.serviceId);
      return (
        entry.source === 'auto' && entry.amount > 0 && plainFixedCharge(service, monthOf(entry.date)) > 0
      );
    });
    expect(billedBothWays).toEqual([]);
  }));

test("a statement's lines add up, each month opens where the last closed, and months add up to their range", () =>
  forAllHistories({ clockJumps: true }, async (events) => {
    const home = await live(events);
    const service = await home.repository.getService('service0');
    const months = [];
    for (const month of monthsSoFar(home))
      months.push(await home.read(readServiceMonth, service.id, month, home.today));

    let running = 0;
    for (const { statement, totals } of months) {
      expect(statement.lines[0]).toEqual({ kind: 'broughtForward', amount: running });
      running += totals.balance;
      expect(sumOf(statement.lines, (line) => line.amount)).toBe(running);
      expect(statement.closing).toBe(running);
    }
    const range = await home.read(readTotals, service, {
      from: MONTHS_BACK_TO,
      to: spanOf(monthOf(home.today)).to,
    });
    for (const figure of ['cost', 'paid', 'balance', 'units', 'visits']) {
      expect(sumOf(months, ({ totals }) => totals[figure])).toBe(range[figure]);
    }
  }));

test('accepting the clean-up on a clock that is behind loses nothing', () =>
  forAllHistories({ clockJumps: false }, async (events) => {
    const home = await live(events);
    const { today } = home;
    const before = await home.everything();
    await home.open('2020-01-01');
    await runStep(home, { do: 'removeFutureEntries' });
    await home.open(today);
    expect(unstamped((await home.everything()).entries)).toEqual(unstamped(before.entries));
  }));
