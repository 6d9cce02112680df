import { withMilk } from '@/test/household';
import { expect, test } from './app';

for (const [timezoneId, time] of [
  ['Asia/Kolkata', '05:00'],
  ['America/New_York', '22:00'],
]) {
  test.describe(timezoneId, () => {
    test.use({ timezoneId });

    test(`a payment at ${time} on 7 June is on 7 June everywhere`, async ({ app }) => {
      await app.seed((await withMilk('2026-06-01')).store);
      await app.open('2026-06-07', { path: '/service/milk', time });
      await app.tap('Add payment');
      await expect(app.input('Paid on')).toHaveValue('2026-06-07');
      await app.save();
      await app.shows(/^Paid on Sun,? 7 Jun: −420\.00$/);
      await app.tap('Payment history');
      await expect(app.button(/^420\.00 paid on 7 Jun 2026/)).toBeVisible();
    });
  });
}

test.describe('America/Santiago', () => {
  test.use({ timezoneId: 'America/Santiago' });

  test('Today rolls over a midnight that does not exist, with one entry', async ({ app, page }) => {
    await app.seed((await withMilk('2026-09-05')).store);
    await app.open('2026-09-05', { time: '23:59' });
    await app.tap('Skip Milk');
    await expect(app.button(/^Milk, Skipped/)).toBeVisible();
    await page.clock.fastForward(120_000);
    await expect(app.text(/^Sunday,? 6 September 2026$/)).toBeVisible();
    await expect(app.button('Milk, Done, 2 litre, 60.00')).toBeVisible();
    await app.tap('Calendar');
    await expect(app.day('6 September 2026', '1 entry, done')).toBeVisible();
  });
});

test('a return to the foreground catches up, and says so once', async ({ app }) => {
  await app.seed((await withMilk('2026-03-01')).store);
  await app.open('2026-03-01', { path: '/services' });
  await app.foreground('2026-03-13');
  await app.foreground('2026-03-13');
  await expect(app.text('12 days added, 720.00')).toHaveCount(1);
  await expect(app.button('Milk, Daily, 780.00 due')).toBeVisible();
});
