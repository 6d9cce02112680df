import { setAway } from '@/actions/away';
import { saveDayNote } from '@/actions/notes';
import { archiveService, restoreService } from '@/actions/services';
import { saveSettings } from '@/actions/settings';
import { accepting, MAID, MILK, openHousehold } from './household';

export const FULL_DAY = '2027-02-10';
export const FULL_AWAY = { from: '2026-12-28', to: '2027-01-03' };

/** A household that uses every stored field, over three months and two years. */
export async function fullHousehold() {
  const home = await openHousehold('2026-12-01');
  const subtasks = ['Sweep', 'Mop'].map((title) => ({ id: title, title }));
  await saveSettings(home.context, { currencySymbol: '₹', weekStart: 1 });
  await home.save('milk', MILK);
  await home.save('maid', { ...MAID, subtasks });
  await home.save('gas', {
    billingMode: 'perVisit',
    rate: '900',
    frequency: 'monthly',
    monthDay: 31,
    endDate: '2027-06-30',
  });
  await home.save('paper', { rate: '6' });
  await accepting((answer) => setAway(home.context, { ...FULL_AWAY, serviceIds: ['milk'] }, null, answer));

  await home.open('2027-01-10');
  await home.save('milk', { rate: '32.50' });
  await home.save('maid', { rate: '3500' });
  await home.log('maid', '2026-12-15', { status: 'done', amount: '-400', ticks: ['Mop'] });
  await home.log('milk', '2027-01-05', { status: 'done', qty: '3' });
  await home.pay('milk', 'first', { amount: '500', paidOn: '2026-12-20', note: 'नकद 🥛' });
  await home.pay('milk', 'first', { amount: '600' });
  await home.pay('maid', 'wages', { amount: '2600', periodFrom: null, periodTo: null });
  await saveDayNote(home.context, '2026-12-15', 'Maid on leave');
  for (const id of ['paper', 'gas'])
    await accepting((answer) => archiveService(home.context, id, '2027-01-10', answer));

  await home.open(FULL_DAY);
  await accepting((answer) => restoreService(home.context, 'gas', answer), false);
  return home;
}
