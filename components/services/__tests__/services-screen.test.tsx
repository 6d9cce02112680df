import { screen } from '@testing-library/react-native';
import { archiveService } from '@/actions/services';
import { accepting, MAID, withMilk } from '@/test/household';
import { control, launch, toggle } from '@/test/phone';

const TODAY = '2026-03-10';

test('each service shows its schedule and balance, and archived ones wait behind a switch with what they are owed', async () => {
  const home = await withMilk(TODAY);
  await home.pay('milk', 'ahead', { amount: '100' });
  await home.save('Gas', { rate: '900', frequency: 'monthly', monthDay: 31 });
  await home.save('Maid', MAID);
  await accepting((answer) => archiveService(home.context, 'Maid', TODAY, answer));
  await launch(TODAY, { home, path: '/services' });

  expect(control('Milk, Daily, 40.00 advance')).toBeOnTheScreen();
  expect(control('Gas, Monthly, on the last day, Settled')).toBeOnTheScreen();
  expect(screen.queryByText('Maid')).toBeNull();
  expect(screen.getByText('1 service, 3,000.00 still due')).toBeOnTheScreen();
  await toggle('Show archived');
  expect(control('Maid, Daily except Sun, 3,000.00 due')).toBeOnTheScreen();
});

test('a damaged earlier month gives an error, and no balance', async () => {
  const home = await withMilk(TODAY, '2026-01-01');
  home.store.values.set(
    [...home.store.values.keys()].find((key) => key.includes('2026-01')),
    '{',
  );
  await launch(TODAY, { home, path: '/services' });
  expect(screen.getByText(/could not be read/)).toBeOnTheScreen();
  expect(screen.queryByText(/Milk|No services yet/)).toBeNull();
});
