import { screen } from '@testing-library/react-native';
import { MAID, withMilk } from '@/test/household';
import { choose, expectFigures, launch, pickDay } from '@/test/phone';

const TODAY = '2026-03-10';

test('it adds up this month, the one before, and a custom range', async () => {
  const home = await withMilk(TODAY, '2026-02-01');
  await home.save('Maid', { ...MAID, startDate: '2026-02-01' });
  await home.pay('milk', 'p', { amount: '500' });
  await launch(TODAY, { home, path: '/analysis' });
  expectFigures(
    /^Balance, .*: 3,100\.00 due$/,
    'Total cost: 3,600.00',
    'Total paid: 500.00',
    'Cost by service: Maid 3,000.00, Milk 600.00',
  );
  expectFigures('Milk: Cost 600.00, Paid 500.00, Due 100.00, Units 20 litre, Visits 10');
  expect(screen.queryByText('Monthly trend')).toBeNull();

  await choose('Previous month');
  expectFigures('Total cost: 4,680.00');
  await choose('Custom');
  expectFigures('Total cost: 8,280.00', 'Cost by month: Feb 2026 4,680.00, Mar 2026 3,600.00');
  await pickDay('From', '2026-02-20');
  expect(screen.getByText(/^Monthly rates count in full for February 2026,/)).toBeOnTheScreen();
  await pickDay('From', '2021-03-01');
  expect(screen.getByText('A range can be at most 5 years long.')).toBeOnTheScreen();
  expect(screen.queryByText('Total cost')).toBeNull();
});

test('a range with nothing in it says so, and a free service still draws a chart', async () => {
  await launch(TODAY, { home: await withMilk(TODAY, TODAY, { rate: '0' }), path: '/analysis' });
  expectFigures('Cost by service: Milk 0.00');
  await choose('Previous month');
  expect(screen.getByText('Nothing was logged or paid in this range.')).toBeOnTheScreen();
});
