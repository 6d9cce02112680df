import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { cancelAway, setAway } from '@/actions/away';
import { removeFutureEntries } from '@/actions/clock';
import { resetEntry } from '@/actions/entries';
import { deletePayment } from '@/actions/payments';
import { archiveService, deleteService, restoreService } from '@/actions/services';
import { readAnalysis } from '@/actions/views/analysis';
import { readTotals } from '@/actions/views/balances';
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
    const totals = service
      ? await home.read(readTotals, await serviceOf(home, service), { from, to })
      : await home.read(readAnalysis, { from, to });
    for (const [figure, amount] of Object.entries(amounts)) {
      expect({ [figure]: totals[figure] }).toEqual({ [figure]: hundredths(amount) });
    }
    if (entries !== undefined)
      expect((await home.repository.logsInRange(from, to, service)).length).toBe(entries);
  },
  async owed(home, { service, amount }) {
    expect(await home.owed((await serviceOf(home, service)).id)).toBe(hundredths(amount));
  },
  async revisions(home, { payment, oldAmounts }) {
    const { revisions } = await home.repository.getPayment(payment);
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
  for (const [index, step] of parseStory(story).steps.entries()) {
    try {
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
