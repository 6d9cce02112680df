import { screen } from '@testing-library/react-native';
import { device } from '@/test/device';
import { withMilk } from '@/test/household';
import {
  answer,
  control,
  currentPath,
  expectFailedWrite,
  input,
  launch,
  pickDay,
  saved,
  settle,
  tap,
  type,
} from '@/test/phone';

const TODAY = '2026-06-07';
const path = '/payments/milk';
const listed = () =>
  screen.getAllByRole('button', { name: / paid on / }).map((row) => row.props.accessibilityLabel);

test('a payment of 0.05 keeps its form through a rejected write, and is saved once', async () => {
  await launch(TODAY, { home: await withMilk(TODAY), path });
  expect(screen.getByText('No payments yet')).toBeOnTheScreen();
  await tap('Add payment');
  await type({ Amount: '0.05', Note: 'Change' });
  await expectFailedWrite(() => tap('Save'));
  expect(input('Note')).toHaveDisplayValue('Change');
  await tap('Save');
  expect(listed()).toEqual(['0.05 paid on 7 Jun 2026, For 1 Jun 2026 – 30 Jun 2026']);
});

test('Save tapped twice on a slow write makes one payment, and closes one screen', async () => {
  await launch(TODAY, { home: await withMilk(TODAY), path });
  await tap('Add payment');
  await type({ Amount: '500' });
  const { multiSet } = device.store;
  device.store.multiSet = (pairs) =>
    new Promise((resolve) => setTimeout(resolve, 2000)).then(() => multiSet(pairs));
  await tap('Save');
  await tap('Save');
  await settle(10_000);
  expect((await saved().everything()).payments).toMatchObject([{ amount: 500_00, revisions: [] }]);
  expect(currentPath()).toBe(path);
});

test('the history is newest first; a payment is revised, and deleted after a question', async () => {
  const home = await withMilk(TODAY);
  const noPeriod = { periodFrom: null, periodTo: null };
  await home.pay('milk', 'new', { amount: '500', note: 'Cash', ...noPeriod });
  await home.pay('milk', 'old', { amount: '70', paidOn: '2025-12-31', ...noPeriod });
  await launch(TODAY, { home, path });
  expect(listed()).toEqual(['500.00 paid on 7 Jun 2026', '70.00 paid on 31 Dec 2025']);

  await tap(/^500\.00/);
  await type({ Amount: '600', Note: 'UPI' });
  await tap('Covers a period', 'switch');
  await pickDay('Period to', '2026-05-31');
  await tap('Save');
  expect(screen.getByText('The end cannot be before the start.')).toBeOnTheScreen();
  await pickDay('Period from', '2026-05-01');
  await tap('Save');
  await tap('revised');
  expect(screen.getByText('Was 500.00 until 7 Jun 2026')).toBeOnTheScreen();
  expect(screen.getByText('Cash')).toBeOnTheScreen();

  await tap(/^70\.00/);
  await tap('Delete payment');
  expect(await answer('Delete')).toContain('goes up by 70.00');
  expect(listed()).toHaveLength(1);
  expect(control('600.00 paid on 7 Jun 2026, For 1 May 2026 – 31 May 2026')).toBeOnTheScreen();
});
