import { screen } from '@testing-library/react-native';
import { MAID, withMilk } from '@/test/household';
import { control, currentPath, expectFailedWrite, launch, saved, tap } from '@/test/phone';

const TUESDAY = '2026-03-10';

test('one tap skips, one steps the quantity, and each can be undone', async () => {
  await launch(TUESDAY, { home: await withMilk(TUESDAY) });
  await tap('Skip Milk');
  expect(control('Milk, Skipped, 0.00, manual')).toBeOnTheScreen();
  await tap('Undo');
  expect(control('Milk, Done, 2 litre, 60.00')).toBeOnTheScreen();
  await tap('More Milk');
  expect(control('Milk, Done, 3 litre, 90.00, manual')).toBeOnTheScreen();
  await tap('Less Milk');
  await tap('Less Milk');
  expect(control('Less Milk')).toBeDisabled();
  await tap('Undo');
  expect(control('Milk, Done, 2 litre, 60.00, manual')).toBeOnTheScreen();
});

test('a due service with auto-log off waits for one tap, and one that is not due can be logged too', async () => {
  const home = await withMilk(TUESDAY, TUESDAY, { autoLog: false });
  await home.save('Ironing', { billingMode: 'perVisit', rate: '100', frequency: 'weekly', weekdays: [1] });
  await launch(TUESDAY, { home });
  expect(control('Milk, Not yet logged')).toBeOnTheScreen();
  await tap('Mark Milk done');
  await tap('Log Ironing');
  expect(control('Milk, Done, 2 litre, 60.00, manual')).toBeOnTheScreen();
  await tap('Ironing, Extra, 1 visit, 100.00, manual');
  expect(currentPath()).toBe('/entry');
});

test('subtasks are ticked in place', async () => {
  const subtasks = ['Sweep', 'Mop', 'Dishes'].map((title) => ({ id: title, title }));
  await launch(TUESDAY, { home: await withMilk(TUESDAY, TUESDAY, { ...MAID, subtasks }) });
  await tap('Sweep', 'checkbox');
  await tap('Dishes', 'checkbox');
  expect(screen.getByText('2/3')).toBeOnTheScreen();
  expect(control('Mop', 'checkbox')).not.toBeChecked();
});

test('a tap that cannot be saved says so and changes nothing on screen', async () => {
  await launch(TUESDAY, { home: await withMilk(TUESDAY) });
  await expectFailedWrite(() => tap('Skip Milk'));
  expect(control('Milk, Done, 2 litre, 60.00')).toBeOnTheScreen();
});

test('a date that went back is noticed, and its entries can be removed', async () => {
  await launch('2026-03-12', { home: await (await withMilk(TUESDAY)).open('2026-03-20') });
  expect(screen.getByText(/date went back.* 8 automatic entries \(480\.00\)/)).toBeOnTheScreen();
  await tap('Remove 8 entries');
  expect(screen.queryByText(/date went back/)).toBeNull();
  expect(await saved().entries()).toHaveLength(3);
});
