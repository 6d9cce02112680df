import { randomUUID } from 'node:crypto';
import { runAutoLog } from '@/actions/auto-log';
import { readServiceDay, saveEntry } from '@/actions/entries';
import { savePayment } from '@/actions/payments';
import { saveService } from '@/actions/services';
import { readOwed } from '@/actions/views/balances';
import { createMemoryStore } from '@/db/memory-store';
import { createRepository } from '@/db/repository';
import { BEGINNING, dayOf, FOREVER, monthOf } from '@/libs/days';
import { entryFormOf } from '@/rules/forms/entry-form';
import { offeredPaymentForm, paymentFormOf } from '@/rules/forms/payment-form';
import { blankServiceForm, serviceFormOf } from '@/rules/forms/service-form';

const ENGLISH = { decimalSeparator: '.', currencySymbol: '' };
export const MILK = { name: 'Milk', rate: '30', defaultQty: '2', unitLabel: 'litre' };
export const MAID = {
  category: 'help',
  billingMode: 'fixedMonthly',
  rate: '3000',
  weekdays: [1, 2, 3, 4, 5, 6],
};

/** Calls an action and accepts what it asks. Gives the question, or null if there was none. */
export async function accepting(action, fillGap = false) {
  const question = await action(undefined);
  if (question && (await action({ question, fillGap })))
    throw new Error('An answered question was asked again.');
  return question;
}

/** A household that calls the same actions as the screens. A service's id is its label. */
export class Household {
  habits = ENGLISH;
  announced = [];

  constructor(store = createMemoryStore()) {
    this.store = store;
  }

  /** Starts the app afresh on the same store, without logging. A time near midnight shows up any use of UTC. */
  start(day, time = '23:30') {
    this.clock = new Date(`${day}T${time}`);
    this.repository = createRepository(this.store, randomUUID);
    return this;
  }

  async open(day, time) {
    await runAutoLog(this.start(day, time).context);
    return this;
  }

  get today() {
    return dayOf(this.clock);
  }

  get context() {
    const { repository, today, habits } = this;
    return {
      repository,
      today,
      habits,
      now: this.clock.getTime(),
      onDaysAdded: (added) => this.announced.push(added),
    };
  }

  read(view, ...args) {
    return this.repository.read((records) => view(records, ...args));
  }

  async serviceForm(id, fields = {}) {
    const service = await this.repository.getService(id);
    const form = service
      ? serviceFormOf(service, await this.repository.listSubtasks(id), this.context)
      : { ...blankServiceForm(id, this.context), name: id };
    return { ...form, ...fields };
  }

  /** Adds the service, or edits it. */
  async save(id, fields, fillGap) {
    const form = await this.serviceForm(id, fields);
    return accepting((answer) => saveService(this.context, form, answer), fillGap);
  }

  async log(serviceId, date, { amount, ...fields }) {
    const form = entryFormOf(await this.read(readServiceDay, { serviceId, date }), this.context);
    const override = {
      overridden: amount !== undefined,
      amount: amount?.replace(/^-/, '') ?? '',
      deduct: /^-/.test(amount),
    };
    return saveEntry(this.context, { serviceId, date }, { ...form, ...override, ...fields });
  }

  async pay(serviceId, id, fields) {
    const stored = await this.repository.getPayment(id);
    const form = stored
      ? paymentFormOf(stored, this.context)
      : offeredPaymentForm({ id, serviceId, month: monthOf(this.today), open: 0 }, this.context);
    return savePayment(this.context, { ...form, ...fields });
  }

  async entry(serviceId, date) {
    return (await this.repository.logsInRange(date, date, serviceId))[0] ?? null;
  }

  entries(serviceId) {
    return this.repository.logsInRange(BEGINNING, FOREVER, serviceId);
  }

  async owed(serviceId) {
    return this.read(readOwed, await this.repository.getService(serviceId), this.today);
  }

  /** Every record, in an order that does not depend on how it was stored. */
  everything() {
    const byId = (rows) => [...rows].sort((a, b) => (a.id < b.id ? -1 : 1));
    return this.repository.read(async (records) => ({
      services: await records.listServices(true),
      subtasks: byId(await records.listSubtasks()),
      entries: byId(await records.logsInRange(BEGINNING, FOREVER)),
      payments: byId(await records.paymentsInRange(BEGINNING, FOREVER)),
      notes: await records.notesInRange(BEGINNING, FOREVER),
      settings: await records.getSettings(),
    }));
  }
}

export const openHousehold = (day, store) => new Household(store).open(day);

/** Milk, 2 litres daily at 30, from `startDate`. */
export async function withMilk(today, startDate = today, fields = {}) {
  const home = await openHousehold(today);
  await home.save('milk', { ...MILK, startDate, ...fields });
  return home;
}
