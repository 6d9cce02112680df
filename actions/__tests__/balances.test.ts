import { readAnalysis } from '@/actions/views/analysis';
import { readServiceMonth } from '@/actions/views/service-month';
import { MAID, withMilk } from '@/test/household';

test('a statement groups like days and lists the rest', async () => {
  const home = await withMilk('2026-11-03', '2026-10-01', { rate: '60', defaultQty: '1.5' });
  await home.log('milk', '2026-10-20', { status: 'skipped' });
  await home.log('milk', '2026-10-22', { status: 'done', amount: '50' });
  await home.pay('milk', 'part', { amount: '1000', paidOn: '2026-10-25' });
  expect((await home.read(readServiceMonth, 'milk', '2026-10', home.today)).statement).toEqual({
    lines: [
      { kind: 'broughtForward', amount: 0 },
      {
        kind: 'likeDays',
        days: 29,
        qty: 1500,
        price: { billingMode: 'perUnit', rate: 60_00 },
        amount: 2610_00,
      },
      { kind: 'skipped', days: 1, amount: 0 },
      { kind: 'override', date: '2026-10-22', amount: 50_00 },
      { kind: 'payment', date: '2026-10-25', amount: -1000_00 },
    ],
    closing: 1660_00,
  });
});

test('what is open for a month counts later payments', async () => {
  const home = await withMilk('2026-11-03', '2026-10-01');
  const october = () => home.read(readServiceMonth, 'milk', '2026-10', home.today);
  await home.pay('milk', 'first', { amount: '1000' });
  expect(await october()).toMatchObject({ open: 860_00, settledLater: false });
  await home.pay('milk', 'rest', { amount: '860' });
  expect(await october()).toMatchObject({ open: 0, settledLater: true, owed: 180_00 });
});

test('any change to a payment is a revision, and a payment can move to another year', async () => {
  const home = await withMilk('2026-01-03', '2025-12-20');
  await home.pay('milk', 'p', { amount: '500', note: 'cash' });
  await home.pay('milk', 'p', { note: 'UPI' });
  await home.pay('milk', 'p', { paidOn: '2025-12-31' });
  await home.pay('milk', 'p', {});
  const { payments } = await home.everything();
  expect(payments).toMatchObject([
    { paidOn: '2025-12-31', revisions: [{ oldAmount: 500_00, oldNote: 'cash' }, { oldNote: 'UPI' }] },
  ]);
  expect(await home.owed('milk')).toBe(400_00);
});

test('a balance follows a change deep in the past', async () => {
  const home = await withMilk('2026-06-10', '2026-01-01');
  expect(await home.owed('milk')).toBe(161 * 60_00);
  await home.log('milk', '2026-03-03', { status: 'skipped' });
  expect(await home.owed('milk')).toBe(160 * 60_00);
});

test('Analysis counts units and visits without skips, and names the fixed months that it cuts', async () => {
  const home = await withMilk('2026-03-10', '2026-01-01');
  await home.save('maid', { ...MAID, startDate: '2026-01-01' });
  await home.log('milk', '2026-02-10', { status: 'skipped' });
  expect(await home.read(readAnalysis, { from: '2026-01-30', to: '2026-02-28' })).toMatchObject({
    cost: 6000_00 + 29 * 60_00,
    rows: [{ service: { id: 'maid' } }, { service: { id: 'milk' }, units: 58_000, visits: 29 }],
    trend: [
      { month: '2026-01', cost: 3120_00 },
      { month: '2026-02', cost: 4620_00 },
    ],
    cutMonths: ['2026-01'],
  });
  expect(await home.read(readAnalysis, { from: '2026-01-01', to: '2026-01-31' })).toMatchObject({
    trend: [],
    cutMonths: [],
  });
});
