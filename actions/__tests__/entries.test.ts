import { changeQuickly, readServiceDay, resetEntry, undoChange } from '@/actions/entries';
import { isFlagged, markOf, quantityStep } from '@/rules/entry';
import { entryFormOf } from '@/rules/forms/entry-form';
import { MAID, withMilk } from '@/test/household';

const TODAY = '2026-03-10';
const today = { serviceId: 'milk', date: TODAY };
const subtasks = ['a', 'b', 'c'].map((id) => ({ id, title: id }));
const tick = (home, subtaskId) => changeQuickly(home.context, today, { kind: 'tick', subtaskId, done: true });

test('a new entry starts as done on a scheduled day, and as extra on any other', async () => {
  const home = await withMilk(TODAY, '2026-03-01', { autoLog: false, weekdays: [1] });
  const formOn = async (date) =>
    entryFormOf(await home.read(readServiceDay, { serviceId: 'milk', date }), home.context);
  expect(await formOn('2026-03-09')).toMatchObject({ status: 'done', qty: '2' });
  expect(await formOn('2026-03-10')).toMatchObject({ status: 'extra', qty: '2' });
});

test('skipping clears an override, and un-skipping gives the usual quantity again', async () => {
  const home = await withMilk(TODAY);
  await home.log('milk', TODAY, { status: 'done', qty: '5', amount: '100' });
  expect((await changeQuickly(home.context, today, { kind: 'skip' })).after).toMatchObject({
    qty: 0,
    amount: 0,
    amountOverridden: false,
  });
  expect((await changeQuickly(home.context, today, { kind: 'attend' })).after).toMatchObject({
    status: 'done',
    qty: 2000,
    amount: 60_00,
  });
});

test('ticking makes the entry manual and changes no money, and two quick ticks both land', async () => {
  const home = await withMilk(TODAY, TODAY, { subtasks });
  await home.save('milk', { rate: '99', defaultQty: '7' });
  await Promise.all([tick(home, 'c'), tick(home, 'a')]);
  expect(await home.entry('milk', TODAY)).toMatchObject({
    source: 'manual',
    amount: 60_00,
    ticks: ['a', 'c'],
  });
  expect((await resetEntry(home.context, today)).after).toMatchObject({
    source: 'auto',
    amount: 60_00,
    ticks: [],
  });
});

test('deleting a subtask removes its ticks, in earlier months too', async () => {
  const home = await withMilk(TODAY, '2026-01-01', { subtasks });
  await home.log('milk', '2026-01-05', { status: 'done', ticks: ['a', 'b'] });
  await home.save('milk', { subtasks: [subtasks[2], subtasks[1]] });
  expect((await home.entry('milk', '2026-01-05')).ticks).toEqual(['b']);
  expect((await home.repository.listSubtasks('milk')).map(({ id }) => id)).toEqual(['c', 'b']);
});

test.each([
  ['done', { status: 'done' }],
  ['skipped', { status: 'skipped' }],
  ['changed', { status: 'extra' }],
  ['changed', { status: 'done', qty: '3' }],
  ['changed', { status: 'done', amount: '60' }],
])('the mark is %s for %j, even after the usual quantity has changed', async (mark, fields) => {
  const home = await withMilk(TODAY);
  await home.save('milk', { defaultQty: '3' });
  const { after } = await home.log('milk', TODAY, fields);
  expect(markOf(await home.repository.getService('milk'), after)).toBe(mark);
});

test('a manual entry on a day that is not active is flagged, and counts', async () => {
  const home = await withMilk(TODAY);
  const { before, after } = await home.log('milk', '2026-03-01', { status: 'extra' });
  expect(isFlagged(before.service, after)).toBe(true);
  expect(await home.owed('milk')).toBe(120_00);
});

test.each([
  ['2', 1000],
  ['1.5', 500],
  ['0.75', 250],
  ['0.2', 100],
  ['0.333', 333],
])('a usual quantity of %s steps by %i thousandths', async (defaultQty, step) => {
  const home = await withMilk(TODAY, TODAY, { defaultQty });
  expect(quantityStep(await home.read(readServiceDay, today))).toBe(step);
});

test('a deduction survives reopening the form, and a deduction of nothing is plain zero', async () => {
  const home = await withMilk(TODAY, TODAY, MAID);
  await home.log('milk', TODAY, { status: 'done', amount: '-400' });
  expect(entryFormOf(await home.read(readServiceDay, today), home.context)).toMatchObject({
    overridden: true,
    deduct: true,
    amount: '400',
  });
  expect((await home.log('milk', TODAY, { status: 'done', amount: '-0' })).after.amount).toBe(0);
});

describe('Undo', () => {
  test('brings back exactly what a tap or a reset replaced', async () => {
    const home = await withMilk(TODAY);
    const automatic = await home.entry('milk', TODAY);
    await undoChange(home.context, await changeQuickly(home.context, today, { kind: 'skip' }));
    expect(await home.entry('milk', TODAY)).toEqual(automatic);

    const { after: manual } = await home.log('milk', TODAY, { status: 'done', amount: '5' });
    await undoChange(home.context, await resetEntry(home.context, today));
    expect(await home.entry('milk', TODAY)).toEqual(manual);
  });

  test('removes an entry that the tap made', async () => {
    const home = await withMilk(TODAY, TODAY, { autoLog: false });
    await undoChange(home.context, await changeQuickly(home.context, today, { kind: 'attend' }));
    expect(await home.entries('milk')).toEqual([]);
  });

  test.each([
    ['the day', (home) => home.log('milk', TODAY, { status: 'done', qty: '4' })],
    ['the service', (home) => home.save('milk', { startDate: '2026-03-11' })],
  ])('is refused once %s has changed again', async (_, changeAgain) => {
    const home = await withMilk(TODAY);
    const skip = await changeQuickly(home.context, today, { kind: 'skip' });
    await changeAgain(home);
    await expect(undoChange(home.context, skip)).rejects.toThrow('Too late to undo');
  });
});
