import { runAutoLog } from '@/actions/auto-log';
import { cancelAway, setAway } from '@/actions/away';
import { removeFutureEntries } from '@/actions/clock';
import { changeQuickly, resetEntry, undoChange } from '@/actions/entries';
import { saveDayNote } from '@/actions/notes';
import { deletePayment } from '@/actions/payments';
import { archiveService, deleteService, restoreService } from '@/actions/services';
import { saveSettings } from '@/actions/settings';
import { createMemoryStore } from '@/db/memory-store';
import { FULL_AWAY, FULL_DAY, fullHousehold } from '@/test/full-household';
import { accepting, Household, MILK } from '@/test/household';

/**
 * What becomes of the call that fails: whether the running app then reads its effect, how much of it reaches the
 * disk, and whether the app lives on.
 */
const FAULTS = {
  rejected: { readBack: false, share: 0, killed: false },
  'rejected but landed': { readBack: true, share: 1, killed: false },
  'rejected, and read back as saved without landing': { readBack: true, share: 0, killed: false },
  'killed before it': { readBack: false, share: 0, killed: true },
  'killed part way, or just after': { readBack: false, share: 0.5, killed: true },
};

/** A store whose call number `at` fails. `disk` is what a restart would find. */
function faultyStore(contents, at, fault) {
  const seen = createMemoryStore(contents);
  const disk = createMemoryStore(contents);
  const store = { disk, calls: 0 };
  for (const method of ['getAllKeys', 'multiGet', 'multiSet', 'multiRemove']) {
    store[method] = async (items = []) => {
      const call = store.calls++;
      if (call === at) {
        if (fault.readBack) await seen[method](items);
        await disk[method](items.slice(0, Math.ceil(items.length * fault.share)));
      }
      if (call === at || (call > at && fault.killed)) throw new Error('Storage failed.');
      await disk[method](items);
      return seen[method](items);
    };
  }
  return store;
}

const today = { serviceId: 'milk', date: FULL_DAY };
let skip;

const ACTIONS = {
  'the first write ever': {
    fresh: true,
    run: (home) => home.save('milk', { ...MILK, startDate: '2027-01-20' }),
  },
  'auto-log': { day: '2027-04-02', run: (home) => runAutoLog(home.context) },
  'a save with days still to catch up': {
    day: '2027-03-02',
    run: (home) => home.log('milk', '2027-01-20', { status: 'skipped' }),
  },
  'adding a service': {
    run: (home) =>
      home.save('curd', { rate: '20', startDate: '2026-12-20', subtasks: [{ id: 'x', title: 'x' }] }),
  },
  repricing: { run: (home) => home.save('milk', { rate: '35', correctFrom: '2026-12-10' }) },
  shortening: { run: (home) => home.save('milk', { startDate: '2027-01-15' }) },
  'deleting a subtask': { run: (home) => home.save('maid', { subtasks: [] }) },
  'removing a break': {
    run: (home) => home.save('gas', { removedBreaks: [{ from: '2027-01-11', to: '2027-02-09' }] }),
  },
  archiving: {
    run: (home) => accepting((answer) => archiveService(home.context, 'maid', '2027-01-31', answer)),
  },
  restoring: { run: (home) => accepting((answer) => restoreService(home.context, 'paper', answer), true) },
  'deleting a service': { run: (home) => deleteService(home.context, 'milk') },
  'setting away': {
    run: (home) =>
      accepting((answer) =>
        setAway(
          home.context,
          { from: '2027-01-30', to: '2027-02-02', serviceIds: ['milk', 'maid'] },
          null,
          answer,
        ),
      ),
  },
  'cancelling away': {
    run: (home) => accepting((answer) => cancelAway(home.context, 'milk', FULL_AWAY, answer)),
  },
  'saving an entry': { run: (home) => home.log('milk', '2027-02-01', { status: 'done', qty: '4' }) },
  'a tap on Today': { run: (home) => changeQuickly(home.context, today, { kind: 'quantity', qty: 3000 }) },
  resetting: { run: (home) => resetEntry(home.context, { serviceId: 'milk', date: '2027-01-05' }) },
  undoing: { run: (home) => undoChange(home.context, skip) },
  'adding a payment': { run: (home) => home.pay('milk', 'second', { amount: '500' }) },
  'revising a payment': { run: (home) => home.pay('milk', 'first', { amount: '700', paidOn: '2027-01-02' }) },
  'deleting a payment': { run: (home) => deletePayment(home.context, 'wages') },
  'saving a note': { run: (home) => saveDayNote(home.context, FULL_DAY, 'Guests') },
  'saving settings': { run: (home) => saveSettings(home.context, { currencySymbol: '$', weekStart: 0 }) },
  'removing future entries': { day: '2027-01-20', run: (home) => removeFutureEntries(home.context) },
};

let full;
let faultPoints = 0;

beforeAll(async () => {
  const home = await fullHousehold();
  skip = await changeQuickly(home.context, today, { kind: 'skip' });
  // Left by a write that was cut off, so that the clean-up at start is among the calls.
  full = [...home.store.values, ['household/logs/2027-02/stray', '{']];
});

afterAll(() =>
  process.stdout.write(`Fault points: ${faultPoints}, over ${Object.keys(ACTIONS).length} actions\n`),
);

test.each(Object.entries(ACTIONS))(
  '%s is all or nothing, and doing it again doubles nothing',
  async (_, { run, fresh, day = FULL_DAY }) => {
    const contents = fresh ? [] : full;
    const app = (store) => new Household(store).start(day);
    const afterRestart = (disk) => app(createMemoryStore(disk.values)).everything();

    const smooth = faultyStore(contents, Infinity, FAULTS.rejected);
    const before = await afterRestart(smooth.disk);
    await run(app(smooth));
    const after = await afterRestart(smooth.disk);
    expect(after).not.toEqual(before);

    for (let at = 0; at < smooth.calls; at++) {
      for (const fault of Object.values(FAULTS)) {
        faultPoints++;
        const store = faultyStore(contents, at, fault);
        const running = app(store);
        const succeeded = await run(running).then(
          () => true,
          () => false,
        );
        expect(succeeded ? [after] : [before, after]).toContainEqual(await afterRestart(store.disk));

        const restarted = createMemoryStore(store.disk.values);
        await run(app(restarted));
        expect(await afterRestart(restarted)).toEqual(after);
        expect(restarted.values.size).toBe(smooth.disk.values.size);

        if (fault.killed) continue;
        await running.everything();
        expect([before, after]).toContainEqual(await afterRestart(store.disk));
        await run(running);
        expect(await afterRestart(store.disk)).toEqual(after);
      }
    }
  },
);
