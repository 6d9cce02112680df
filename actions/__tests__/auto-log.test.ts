import { runAutoLog } from '@/actions/auto-log';
import { removeFutureEntries } from '@/actions/clock';
import { readToday } from '@/actions/views/day';
import { withMilk } from '@/test/household';

const amounts = async (home) =>
  (await home.entries('milk')).map(({ date, amount }) => [date.slice(5), amount / 100]);

test('overlapping runs with a Save between them make three entries and keep the Save', async () => {
  const home = (await withMilk('2026-03-01')).start('2026-03-03');
  await Promise.all([
    runAutoLog(home.context),
    home.log('milk', '2026-03-02', { status: 'done', qty: '3' }),
    runAutoLog(home.context),
  ]);
  expect(await amounts(home)).toEqual([
    ['03-01', 60],
    ['03-02', 90],
    ['03-03', 60],
  ]);
});

test('opened at 23:30 in Los Angeles, nothing is logged for tomorrow', async () => {
  setTimeZone('America/Los_Angeles');
  const home = await (await withMilk('2026-03-01')).open('2026-03-02', '23:30');
  expect(await amounts(home)).toEqual([
    ['03-01', 60],
    ['03-02', 60],
  ]);
});

test('travel back a day gives one entry a day and no notice, and Mondays stay Mondays', async () => {
  setTimeZone('Asia/Kolkata');
  const home = await withMilk('2026-03-10', '2026-03-09');
  await home.save('ironing', { rate: '100', frequency: 'weekly', weekdays: [1], startDate: '2026-03-01' });
  setTimeZone('America/Los_Angeles');
  await home.open('2026-03-09');
  expect((await home.read(readToday, home.today)).clockNotice).toBeNull();
  await home.open('2026-03-10');
  expect(await amounts(home)).toEqual([
    ['03-09', 60],
    ['03-10', 60],
  ]);
  await home.open('2026-03-16');
  expect((await home.entries('ironing')).map(({ date }) => date)).toEqual([
    '2026-03-02',
    '2026-03-09',
    '2026-03-16',
  ]);
});

test('with lastAutoLogDate lost, corrections do not come back', async () => {
  const home = await withMilk('2026-03-05', '2026-03-01');
  await home.log('milk', '2026-03-02', { status: 'skipped' });
  await home.log('milk', '2026-03-03', { status: 'done', qty: '3' });
  await home.repository.saveService({ ...(await home.repository.getService('milk')), lastAutoLogDate: null });
  await home.open('2026-03-05');
  expect(await home.entries('milk')).toHaveLength(5);
  expect(await home.owed('milk')).toBe(270_00);
});

test('a run that adds earlier days says so once, and a routine one says nothing', async () => {
  const home = await withMilk('2026-03-01');
  await home.open('2026-03-02');
  expect(home.announced).toEqual([]);
  await home.open('2026-03-14');
  await home.open('2026-03-14');
  expect(home.announced).toEqual([{ days: 12, cost: 720_00 }]);
});

test('after a failed run, a price change first logs the missed days at the old price', async () => {
  const home = await withMilk('2026-03-01');
  home.store.rejectNextWrite();
  await expect(home.open('2026-03-03')).rejects.toMatchObject({ fault: 'writeFailed' });
  expect(home.announced).toEqual([]);
  await home.save('milk', { rate: '40' });
  await home.open('2026-03-04');
  expect(await amounts(home)).toEqual([
    ['03-01', 60],
    ['03-02', 60],
    ['03-03', 60],
    ['03-04', 80],
  ]);
});

test('a gap of years is filled in one commit', async () => {
  const home = await withMilk('2026-03-01');
  const multiSet = jest.spyOn(home.store, 'multiSet');
  await home.open('2029-03-01');
  expect(multiSet.mock.calls.filter(([[[key]]]) => key === 'household/index')).toHaveLength(1);
  expect(await home.entries('milk')).toHaveLength(1097);
});

test('when the date goes back, the offer counts automatic entries only and keeps the manual ones', async () => {
  const home = await withMilk('2026-03-01');
  await home.open('2026-03-20');
  await home.log('milk', '2026-03-15', { status: 'done', qty: '3' });
  await home.open('2026-03-10');
  expect((await home.read(readToday, home.today)).clockNotice).toEqual({
    entries: 9,
    cost: 540_00,
    canRewind: true,
  });
  await removeFutureEntries(home.context);
  expect((await amounts(home)).slice(-2)).toEqual([
    ['03-10', 60],
    ['03-15', 90],
  ]);
  expect((await home.read(readToday, home.today)).clockNotice).toBeNull();
});
