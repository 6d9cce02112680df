import { test as base, expect } from '@playwright/test';

const ROLES = { Today: 'tab', Calendar: 'tab', Services: 'tab', Analysis: 'tab' };

/** The app as a householder uses it. Controls are found by role and name. */
export class App {
  constructor(page) {
    this.page = page;
  }

  /** The instant at which the browser's own zone shows this date and time. */
  async instant(day, time = '09:00') {
    return this.page.evaluate((local) => new Date(local).getTime(), `${day}T${time}`);
  }

  /** Puts a stored household into the browser's real storage. */
  async seed(store) {
    await this.page.goto('/metadata.json');
    await this.page.evaluate(
      (pairs) => pairs.forEach(([key, value]) => localStorage.setItem(key, value)),
      [...store.values],
    );
  }

  stored() {
    return this.page.evaluate(() => ({ ...localStorage }));
  }

  /** Starts the app afresh on that day, on the same storage. */
  async open(day, { path = '/', time } = {}) {
    await this.page.clock.setSystemTime(await this.instant(day, time));
    await this.page.goto(path);
    await expect(this.page.getByRole('heading').first()).toBeVisible();
  }

  async foreground(day, time) {
    await this.page.clock.setSystemTime(await this.instant(day, time));
    await this.page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  }

  /** Makes the browser's storage refuse its next write, as a full disk would. */
  rejectNextWrite() {
    return this.page.evaluate(() => {
      const { setItem } = Storage.prototype;
      Storage.prototype.setItem = () => {
        Storage.prototype.setItem = setItem;
        throw new DOMException('Full', 'QuotaExceededError');
      };
    });
  }

  role(role, name) {
    return this.page.getByRole(role, { name, exact: true });
  }

  button(name) {
    return this.role('button', name);
  }

  input(name) {
    return this.page
      .getByLabel(name, { exact: true })
      .and(this.page.locator('input, textarea'))
      .filter({ visible: true });
  }

  text(text) {
    return this.page.getByText(text, { exact: true }).filter({ visible: true });
  }

  /** A calendar cell, by a date such as "9 March 2026" and then what it must say of the day. */
  day(date, marks) {
    return this.button(new RegExp(`day,? ${date}${marks === undefined ? '' : `${marks && `, ${marks}`}$`}`));
  }

  async tap(...names) {
    for (const name of names) await this.role(ROLES[name] ?? 'button', name).click();
  }

  choose(name) {
    return this.role('radio', name).click();
  }

  toggle(name) {
    return this.role('switch', name).click();
  }

  async fill(values) {
    for (const [name, value] of Object.entries(values)) await this.input(name).fill(value);
  }

  /** Checks figures that are shown as "name: value". */
  async shows(...figures) {
    for (const figure of figures) await expect(this.role('group', figure)).toBeVisible();
  }

  async answer(question, reply) {
    const dialog = this.page.getByRole('dialog');
    await expect(dialog).toContainText(question);
    await dialog.getByRole('button', { name: reply, exact: true }).click();
  }

  async save() {
    await this.tap('Save');
    await expect(this.button('Save')).toHaveCount(0);
  }

  /** Saves a form that asks first. */
  async saveAnswering(question, reply = 'Save') {
    await this.tap('Save');
    await this.answer(question, reply);
    await expect(this.button('Save')).toHaveCount(0);
  }

  /** From any tab to a service's own screen. */
  async openService(name) {
    await this.tap('Services', new RegExp(`^${name}, `));
    await expect(this.role('heading', name)).toBeVisible();
  }

  async fillNewMilk(startDate) {
    await this.tap('Add service');
    await this.fill({
      Name: 'Milk',
      'Usual quantity': '2',
      Unit: 'litre',
      'Rate per litre': '30',
      'Start date': startDate,
    });
  }
}

/** Every test fails on a page error, a console error, or a request for anything but the app's own files. */
export const test = base.extend({
  app: async ({ page, baseURL }, run) => {
    const faults = [];
    page.on('pageerror', (error) => faults.push(error.message));
    page.on('console', (message) => message.type() === 'error' && faults.push(message.text()));
    page.on('request', (request) => {
      const own = request.url().startsWith(`${baseURL}/`) && request.method() === 'GET';
      if (!own && !request.url().startsWith('data:')) faults.push(`Request for ${request.url()}`);
    });
    await page.clock.install();
    await run(new App(page));
    expect(faults).toEqual([]);
  },
});

export { expect };
