import { screen } from '@testing-library/react-native';
import { withMilk } from '@/test/household';
import {
  expectFailedWrite,
  input,
  launch,
  openTab,
  saved,
  setAppState,
  settle,
  tap,
  type,
} from '@/test/phone';

const DAY = '2026-03-04';
const notes = async () => (await saved().everything()).notes;

test.each([
  ['after a pause', () => settle(1000)],
  ['on leaving the screen', () => openTab('Calendar')],
  ['on leaving the app', () => setAppState('background')],
])('a note is saved %s', async (_, leave) => {
  await launch(DAY, { home: await withMilk(DAY) });
  await type({ Note: 'Maid on leave' });
  await leave();
  expect(await notes()).toEqual([{ date: DAY, text: 'Maid on leave' }]);
});

test('a note being typed at midnight stays on its day, and the new day starts blank', async () => {
  await launch(DAY, { home: await withMilk(DAY), time: '23:59:55' });
  await type({ Note: 'Maid on' });
  await settle(10_000);
  await type({ 'Note for Wed 4 Mar': 'Maid on leave' });
  await settle(60_000);
  expect(input('Note')).toHaveDisplayValue('');
  expect(await notes()).toEqual([{ date: DAY, text: 'Maid on leave' }]);
});

test('a rejected write keeps the text, and a second try saves it', async () => {
  await launch(DAY, { home: await withMilk(DAY) });
  await expectFailedWrite(async () => {
    await type({ Note: 'Guests' });
    await settle(1000);
  });
  expect(input('Note')).toHaveDisplayValue('Guests');
  await tap('Try again');
  expect(screen.queryByText('Could not save, try again')).toBeNull();
  expect(await notes()).toEqual([{ date: DAY, text: 'Guests' }]);
});

test('a note that is too long is kept for shortening, even after its sheet is closed', async () => {
  await launch(DAY, { home: await withMilk(DAY), path: `/day/${DAY}` });
  await type({ Note: 'x'.repeat(501) });
  await tap('Close');
  expect(screen.getByText('Day note: Use at most 500 characters.')).toBeOnTheScreen();
  expect(input('Note')).toHaveDisplayValue('x'.repeat(501));
  await type({ Note: 'x'.repeat(500) });
  await settle(1000);
  expect(await notes()).toEqual([{ date: DAY, text: 'x'.repeat(500) }]);
});
