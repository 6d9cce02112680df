import { expect } from './app';

/** Walks through every screen of a sample home without reloading, and calls `look` on each. */
export async function tourFullApp(app, look) {
  const card = (position) =>
    app.page.getByRole('button', { name: /, (Settled|.* due|.* advance)$/ }).nth(position);
  const at = async (name, landmark) => {
    await expect(landmark.first()).toBeVisible();
    await look(name);
  };

  await at('today', app.button(/^Skip /));
  await app.tap('Away');
  await at('away', app.input('First day away'));
  await app.tap('Cancel', 'Calendar');
  await at('calendar', app.day('11 March 2026'));
  await app.day('11 March 2026').click();
  await at('day', app.button(/, Done, /));
  await app
    .button(/, Done, /)
    .nth(1)
    .click();
  await at('entry', app.role('radio', 'Skipped'));
  await app.tap('Cancel', 'Close', 'Analysis');
  await at('analysis', app.role('img', /^Cost by service/));
  await app.choose('Custom');
  await app.fill({ From: '2021-04-01' });
  await at('analysis-custom', app.role('img', /^Cost by month: Apr 2021/));
  await app.tap('Services');
  await at('services', card(0));
  await app.tap('Settings');
  await at('settings', app.input('Currency symbol'));
  await app.tap('Cancel');
  await card(0).click();
  await at('service', app.role('group', /^Closing balance/));
  await app.tap('Add payment');
  await at('payment', app.input('Amount'));
  await app.tap('Cancel', 'Payment history', 'revised');
  await at('payments', app.text(/^Was /));
  await app.tap('Back', 'Back');
  await card(1).click();
  await app.tap('Edit');
  await at('service-edit', app.input('Subtask 1'));
  await app.tap('Delete service');
  await at('question', app.page.getByRole('dialog'));
  await app.answer('cannot be undone', 'Cancel');
  await app.tap('Archive service');
  await at('archive', app.role('group', /^Final balance/));
  await app.tap('Cancel', 'Back');
}

/** The same for an app with nothing in it. */
export async function tourEmptyApp(app, look) {
  const headings = {
    Services: 'No services yet',
    Today: 'Nothing to log yet',
    Calendar: 'No entries yet',
    Analysis: 'Nothing to add up yet',
  };
  await expect(app.role('heading', headings.Services)).toBeVisible();
  for (const [tab, heading] of Object.entries(headings)) {
    await app.tap(tab);
    await expect(app.role('heading', heading)).toBeVisible();
    await expect(app.button('Add service')).toBeVisible();
    await look(tab.toLowerCase());
  }
  await app.tap('Add service');
  await look('service-edit');
  await app.choose('Monthly');
  await app.tap('Save');
  await expect(app.text('Enter a name.')).toBeVisible();
  await look('service-edit-refused');
}
