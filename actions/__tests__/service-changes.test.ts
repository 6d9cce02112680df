import { setAway } from '@/actions/away';
import { archiveService, deleteService, restoreService, saveService } from '@/actions/services';
import { accepting, MAID, MILK, openHousehold, withMilk } from '@/test/household';

const archive = (home, lastDay) =>
  accepting((answer) => archiveService(home.context, 'milk', lastDay, answer));
const restore = (home, ran) => accepting((answer) => restoreService(home.context, 'milk', answer), ran);
const away = (home, span, replacing = null) =>
  accepting((answer) => setAway(home.context, { ...span, serviceIds: ['milk'] }, replacing, answer));

test.each([
  ['a new name', { name: 'Doodh' }],
  ['a new rate', { rate: '32' }],
  ['a new quantity and schedule', { defaultQty: '1', weekdays: [1] }],
  ['auto-log off', { autoLog: false }],
  ['an end in the future', { endDate: '2026-04-01' }],
  ['a start 31 days back', { startDate: '2026-02-07' }],
  ['a correction that changes nothing', { correctFrom: '2026-03-01' }],
])('%s asks nothing', async (_, fields) => {
  const home = await withMilk('2026-03-10', '2026-03-01');
  expect(await home.save('milk', fields)).toBeNull();
});

test('a new service asks from 32 days back, with the days and the cost', async () => {
  const home = await openHousehold('2026-03-10');
  expect(await home.save('near', { ...MILK, startDate: '2026-02-07' })).toBeNull();
  expect((await home.save('far', { ...MILK, startDate: '2026-02-06' })).impact).toMatchObject({
    added: 33,
    costAfter: 1980_00,
  });
  expect((await home.save('near', { startDate: '2025-02-07' })).impact).toMatchObject({ added: 365 });
});

test('a correction asks with the days that change, and saves nothing until it is answered', async () => {
  const home = await withMilk('2026-11-03', '2026-10-01', { rate: '60', defaultQty: '1.5' });
  const stored = [...home.store.values];
  const question = await saveService(
    home.context,
    await home.serviceForm('milk', { rate: '64', correctFrom: '2026-10-16' }),
  );
  expect(question.impact).toMatchObject({ changed: 19, costBefore: 1710_00, costAfter: 1824_00 });
  expect([...home.store.values]).toEqual(stored);
});

test('an answer that midnight has outdated is asked again, with the new amounts', async () => {
  const home = await withMilk('2026-03-10', '2026-03-01');
  const form = await home.serviceForm('milk', { rate: '40', correctFrom: '2026-03-01' });
  const question = await saveService(home.context, form);
  home.clock = new Date('2026-03-11T00:02');
  expect((await saveService(home.context, form, { question, fillGap: false })).impact).toMatchObject({
    changed: 11,
    costAfter: 880_00,
  });
  expect(await home.owed('milk')).toBe(660_00);
});

test('the question counts lost overrides, and manual entries left outside the dates', async () => {
  const home = await withMilk('2026-03-10', '2026-03-01');
  await home.log('milk', '2026-03-02', { status: 'done', amount: '10' });
  expect((await home.save('milk', { startDate: '2026-03-05' })).impact).toMatchObject({
    removed: 3,
    flagged: 1,
  });
  expect((await home.save('milk', MAID)).impact).toMatchObject({
    overridesLost: 1,
    months: 1,
    costBefore: 370_00,
    costAfter: 3000_00,
  });
});

test('a start moved earlier takes the oldest price, whatever was corrected later', async () => {
  const home = await withMilk('2026-04-10', '2026-03-01', MAID);
  await home.save('milk', { startDate: '2026-01-01' });
  await home.save('milk', { rate: '3500', correctFrom: '2026-02-10' });
  expect(await home.owed('milk')).toBe(3000_00 + 3 * 3500_00);
});

test('a price that starts no later than the service replaces all earlier ones', async () => {
  const home = await withMilk('2026-03-10', '2026-03-05', MAID);
  await home.save('milk', { rate: '3500' });
  await home.save('milk', { startDate: '2026-02-20' });
  expect(await home.owed('milk')).toBe(7000_00);
});

test('a month with a break in its middle is charged once', async () => {
  const home = await withMilk('2026-03-05', '2026-03-01', MAID);
  await archive(home, '2026-03-05');
  await restore(await home.open('2026-03-20'), false);
  expect(await home.owed('milk')).toBe(3000_00);
});

test('Yes fills only the latest gap, and removing a break is a late Yes', async () => {
  const home = await withMilk('2026-03-05', '2026-03-01');
  await archive(home, '2026-03-05');
  const question = await restore(await home.open('2026-03-10'), false);
  expect(question.gap).toMatchObject({
    kind: 'ran',
    from: '2026-03-06',
    to: '2026-03-09',
    impactIfFilled: { added: 5 },
  });
  await archive(home, '2026-03-10');
  await restore(await home.open('2026-03-15'), true);
  expect(await home.owed('milk')).toBe(11 * 60_00);

  const { breaks } = await home.repository.getService('milk');
  expect((await home.save('milk', { removedBreaks: breaks })).impact).toMatchObject({
    added: 4,
    costAfter: 240_00,
  });
  expect(await home.owed('milk')).toBe(15 * 60_00);
});

test('an archived service is restored before it is edited, and a same-day restore asks nothing', async () => {
  const home = await withMilk('2026-03-05');
  await archive(home, '2026-03-05');
  await expect(home.save('milk', { name: 'Doodh' })).rejects.toThrow('Restore this service');
  expect(await restore(home, false)).toBeNull();
  expect((await home.repository.getService('milk')).breaks).toEqual([]);
});

test('archiving and restoring just after travel west does not lose the day that was already logged', async () => {
  const home = await (await withMilk('2026-03-10', '2026-03-01')).open('2026-03-09');
  await archive(home, '2026-03-09');
  await restore(home, false);
  await home.open('2026-03-11');
  expect(await home.owed('milk')).toBe(11 * 60_00);
});

test('turning auto-log on asks only if scheduled days are empty', async () => {
  const home = await withMilk('2026-03-05', '2026-03-04', { autoLog: false });
  await home.log('milk', '2026-03-04', { status: 'skipped' });
  expect(await home.save('milk', { autoLog: true })).toBeNull();
  await home.save('milk', { autoLog: false });
  await home.open('2026-03-08');
  expect((await home.save('milk', { autoLog: true })).gap).toMatchObject({
    kind: 'unlogged',
    from: '2026-03-06',
    to: '2026-03-07',
  });
});

test('shortening an away range frees only the days that no other range covers, at their old quantity', async () => {
  const home = await withMilk('2026-03-10', '2026-03-01');
  const long = { from: '2026-03-02', to: '2026-03-08' };
  await away(home, long);
  expect(await away(home, { from: '2026-03-07', to: '2026-03-08' })).toBeNull();
  await home.save('milk', { defaultQty: '5' });
  expect((await away(home, { ...long, to: '2026-03-04' }, long)).impact).toMatchObject({
    changed: 2,
    costAfter: 120_00,
  });
  expect(await home.owed('milk')).toBe(5 * 60_00);
});

test("deleting a service leaves nothing of it in storage, and all of another's records", async () => {
  const home = await withMilk('2026-03-10', '2025-12-01', { subtasks: [{ id: 'boil', title: 'Boil' }] });
  await home.pay('milk', 'old', { amount: '1', paidOn: '2025-12-31' });
  await home.pay('milk', 'old', { amount: '2' });
  await home.save('paper', { rate: '6', startDate: '2026-02-28' });
  await home.pay('paper', 'kept', { amount: '6' });
  await deleteService(home.context, 'milk');
  expect([...home.store.values.values()].join()).not.toMatch(/milk|boil/i);
  expect(await home.owed('paper')).toBe(60_00);
});
