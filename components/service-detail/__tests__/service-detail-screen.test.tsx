import { screen } from '@testing-library/react-native';
import { archiveService } from '@/actions/services';
import { accepting, withMilk } from '@/test/household';
import { answer, control, expectFigures, input, launch, tap } from '@/test/phone';

const TODAY = '2026-11-03';
const path = '/service/milk';

test("a month's statement can be checked against a bill, and Add payment offers what is open", async () => {
  const home = await withMilk(TODAY, '2026-10-01', { rate: '60', defaultQty: '1.5' });
  await home.log('milk', '2026-10-20', { status: 'skipped' });
  await home.log('milk', '2026-10-22', { status: 'done', amount: '50' });
  await launch(TODAY, { home, path });
  expect(screen.getByText('60.00 per litre · Daily')).toBeOnTheScreen();
  expect(control(/ 4 November 2026, to come$/)).toBeDisabled();
  expectFigures('Brought forward: 2,660.00');

  await tap('Previous month');
  expect(control(/ 20 October 2026, skipped$/)).toBeOnTheScreen();
  expectFigures(
    '29 days × 1.5 litre × 60.00: 2,610.00',
    '1 day skipped: 0.00',
    /22 Oct, set by hand: 50\.00/,
    'Closing balance: 2,660.00 due',
  );
  await tap('Add payment');
  expect(input('Amount')).toHaveDisplayValue('2660');
  await tap('Save');
  expect(screen.getByText('Settled by a later payment')).toBeOnTheScreen();
  expectFigures('Balance today: 270.00 due');
});

test('a manual entry outside the dates is flagged', async () => {
  const home = await withMilk(TODAY);
  await home.log('milk', '2026-11-01', { status: 'extra' });
  await launch(TODAY, { home, path });
  expect(screen.getByText(/outside this service's dates, and still counted: .*1 Nov/)).toBeOnTheScreen();
});

test('an archived service cannot be edited, and restoring asks about the gap', async () => {
  const home = await withMilk('2026-10-30');
  await accepting((answered) => archiveService(home.context, 'milk', '2026-10-30', answered));
  await launch(TODAY, { home, path });
  expect(screen.queryByText('Edit')).toBeNull();
  await tap('Restore');
  expect(await answer('Yes, it ran')).toContain('Did the service run in between?');
  expectFigures('Balance today: 300.00 due');
  expect(control('Edit')).toBeOnTheScreen();
});
