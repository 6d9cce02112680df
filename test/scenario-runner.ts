import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { cancelAway, setAway } from '@/actions/away';
import { removeFutureEntries } from '@/actions/clock';
import { resetEntry } from '@/actions/entries';
import { deletePayment } from '@/actions/payments';
import { archiveService, deleteService, restoreService } from '@/actions/services';
import { readAllTotals } from '@/actions/views/balances';
import { sumOf } from '@/libs/lists';
import { through } from '@/rules/balance';
import { scheduledDates } from '@/rules/schedule';
import { accepting, Household } from './household';
import { parseStep, parseStory } from './scenario-format';

/** Expected values are read here, and not by the app's own number reader. */
function scaled(decimal, digits) {
  const [whole, fraction = ''] = decimal.split('.');
  if (/[1-9]/.test(fraction.slice(digits))) throw new Error(`${decimal} has more than ${digits} decimals.`);
  return Number(whole + fraction.slice(0, digits).padEnd(digits, '0')) || 0;
}
const hundredths = (decimal) => scaled(decimal, 2);

async function serviceOf(home, label) {
  const service = await home.repository.getService(label);
  if (!service) throw new Error(`There is no service "${label}".`);
  return service;
}

/** A figure of one service or of all, as the Services list and Analysis read it. A deleted service has none. */
async function total(home, label, span, figure) {
  const rows = await home.read(readAllTotals, span);
  return sumOf(rows, (row) => (label === undefined || row.service.id === label ? row[figure] : 0));
}

const ACTIONS = {
  // Alternating between just after and just before midnight.
  open: (home, { today }) => home.open(today, Number(today.slice(8)) % 2 ? '00:30' : '23:30'),
  add: (home, { service, ...fields }) => home.save(service, fields),
  edit: async (home, { service, fill, ...fields }) =>
    home.save((await serviceOf(home, service)).id, fields, fill),
  archive: (home, { service, lastDay }) =>
    accepting((answer) => archiveService(home.context, service, lastDay, answer)),
  restore: (home, { service, fill }) =>
    accepting((answer) => restoreService(home.context, service, answer), fill),
  delete: (home, { service }) => deleteService(home.context, service),
  log: (home, { service, date, ...fields }) => home.log(service, date, fields),
  reset: (home, { service, date }) => resetEntry(home.context, { serviceId: service, date }),
  away: (home, { service, ...span }) =>
    accepting((answer) => setAway(home.context, { ...span, serviceIds: [service] }, null, answer)),
  cancelAway: (home, { service, ...span }) =>
    accepting((answer) => cancelAway(home.context, service, span, answer)),
  pay: (home, { service, payment, ...fields }) => home.pay(service, payment, fields),
  deletePayment: (home, { payment }) => deletePayment(home.context, payment),
  removeFutureEntries: (home) => removeFutureEntries(home.context),
};

const CHECKS = {
  async scheduled(home, { service, from, to, dates }) {
    expect(scheduledDates(await serviceOf(home, service), from, to)).toEqual(dates);
  },
  async entry(home, { service, date, is }) {
    const entry = await home.entry(service, date);
    if (is === null) expect(entry).toBeNull();
    else expect(entry).toMatchObject({ ...is, qty: scaled(is.qty, 3), amount: hundredths(is.amount) });
  },
  async range(home, { service, from, to, entries, ...amounts }) {
    for (const [figure, amount] of Object.entries(amounts)) {
      expect({ [figure]: await total(home, service, { from, to }, figure) }).toEqual({
        [figure]: hundredths(amount),
      });
    }
    if (entries !== undefined)
      expect((await home.repository.logsInRange(from, to, service)).length).toBe(entries);
  },
  async owed(home, { service, amount }) {
    expect(await total(home, service, through(home.today), 'balance')).toBe(hundredths(amount));
  },
  async revisions(home, { payment, oldAmounts }) {
    const revisions = (await home.repository.getPayment(payment))?.revisions ?? [];
    expect(revisions.map((revision) => revision.oldAmount)).toEqual(oldAmounts.map(hundredths));
  },
};

/** Runs one step. An action gives the question that it asked, if it is one that can ask. */
export function runStep(home, step) {
  const { do: action, expect: check, ...fields } = parseStep(step);
  return (action ? ACTIONS[action] : CHECKS[check])(home, fields);
}

export async function replay(story, store) {
  const home = new Household(store);
  const labels = { service: new Set(), payment: new Set() };
  for (const [index, step] of parseStory(story).steps.entries()) {
    try {
      if (step.do === 'add') labels.service.add(step.service);
      if (step.do === 'pay') labels.payment.add(step.payment);
      for (const [kind, known] of Object.entries(labels)) {
        if (kind in step && !known.has(step[kind]))
          throw new Error(`The story has no ${kind} "${step[kind]}".`);
      }
      await runStep(home, step);
    } catch (error) {
      throw new Error(`Step ${index + 1}, ${JSON.stringify(step)}:\n${error.message}`);
    }
  }
  return home;
}

export function storiesIn(folder) {
  const files = readdirSync(folder).filter((file) => file.endsWith('.json'));
  if (files.length === 0) throw new Error(`There are no *.json stories in ${folder}.`);
  return files.map((file) => [file, JSON.parse(readFileSync(join(folder, file), 'utf8'))]);
}
