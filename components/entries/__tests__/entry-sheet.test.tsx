import { screen } from '@testing-library/react-native';
import { MAID, withMilk } from '@/test/household';
import {
  answer,
  choose,
  control,
  currentPath,
  expectFailedWrite,
  expectFigures,
  input,
  launch,
  saved,
  settle,
  tap,
  toggle,
  type,
} from '@/test/phone';

const DAY = '2026-03-04';
const path = `/entry?serviceId=milk&date=${DAY}`;

test('the amount follows the quantity until it is overridden, and Reset brings the schedule back, with Undo', async () => {
  await launch(DAY, { home: await withMilk(DAY), path });
  expect(screen.queryByText('Reset to schedule')).toBeNull();
  await type({ 'Quantity (litre)': '1,5' });
  expectFigures('Calculated amount: 45.00');
  await toggle('Set a different amount');
  expect(input('Amount')).toHaveDisplayValue('45');
  await type({ Amount: '40' });
  await tap('Save');
  await tap('Milk, Done, 1.5 litre, 40.00, manual');
  await tap('Reset to schedule');
  expect(control('Milk, Done, 2 litre, 60.00')).toBeOnTheScreen();
  await tap('Undo');
  expect(control('Milk, Done, 1.5 litre, 40.00, manual')).toBeOnTheScreen();
});

test('unpaid leave is a choice, with no minus to type, and subtasks can be ticked', async () => {
  await launch(DAY, {
    home: await withMilk(DAY, DAY, { ...MAID, subtasks: [{ id: 'mop', title: 'Mop' }] }),
    path,
  });
  await toggle('Adjust the pay');
  expect(control('Deduct', 'radio')).toBeChecked();
  await type({ Amount: '400' });
  await tap('Mop', 'checkbox');
  await tap('Save');
  expect(await saved(DAY).owed('milk')).toBe(2600_00);
  expect(screen.getByText('1/1')).toBeOnTheScreen();
});

test('a form open over midnight keeps its day', async () => {
  await launch(DAY, { home: await withMilk(DAY), path, time: '23:58' });
  await type({ 'Quantity (litre)': '3' });
  await settle(240_000);
  await tap('Save');
  expect((await saved().entries()).map(({ date, amount }) => [date, amount])).toEqual([
    [DAY, 90_00],
    ['2026-03-05', 60_00],
  ]);
});

test('a bad quantity and a rejected write each keep the form, and the next try saves once', async () => {
  await launch(DAY, { home: await withMilk(DAY), path });
  await type({ 'Quantity (litre)': '0' });
  await tap('Save');
  expect(screen.getByText('The quantity must be above 0.')).toBeOnTheScreen();
  await type({ 'Quantity (litre)': '3' });
  await expectFailedWrite(() => tap('Save'));
  expect(input('Quantity (litre)')).toHaveDisplayValue('3');
  await tap('Save');
  expect(await saved().entries()).toMatchObject([{ amount: 90_00, source: 'manual' }]);
});

test('leaving with changes asks first', async () => {
  await launch(DAY, { home: await withMilk(DAY), path });
  await choose('Skipped');
  await tap('Cancel');
  expect(await answer('Keep editing')).toBe('Discard your changes?');
  expect(control('Skipped', 'radio')).toBeChecked();
  await tap('Cancel');
  await answer('Discard');
  expect(currentPath()).toBe('/');
  expect(await saved().entries()).toMatchObject([{ status: 'done' }]);
});
