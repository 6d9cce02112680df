import { screen } from '@testing-library/react-native';
import { MAID, withMilk } from '@/test/household';
import {
  alertsOnShow,
  choose,
  control,
  expectFailedWrite,
  expectFigures,
  launch,
  pickDay,
  saved,
  tap,
} from '@/test/phone';

test('it shows the final amount for the chosen last day, and keeps that day through a rejected write', async () => {
  await launch('2026-09-03', {
    home: await withMilk('2026-09-03', '2026-07-01', MAID),
    path: '/service-edit?id=milk',
  });
  await tap('Archive service');
  expectFigures('Final balance: 9,000.00 due');
  await pickDay('Last day', '2026-09-04');
  expect(screen.getByText('The date cannot be after today.')).toBeOnTheScreen();
  await choose('End of last month');
  expectFigures('Final balance: 6,000.00 due');
  expect(
    screen.getByText(/3 automatic entries are removed.* Cost goes from 3,000\.00 to 0\.00\./),
  ).toBeOnTheScreen();

  await expectFailedWrite(() => tap('Archive'));
  expect(control('End of last month', 'radio')).toBeChecked();
  await tap('Archive');
  expect(alertsOnShow()).toEqual([]);
  expect((await saved().repository.getService('milk')).breaks).toHaveLength(1);
  expect(await saved('2027-01-01').owed('milk')).toBe(6000_00);
});
