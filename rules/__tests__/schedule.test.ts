import * as fc from 'fast-check';
import { RRule } from 'rrule';
import { shiftDay } from '@/libs/days';
import { scheduledDates } from '@/rules/schedule';
import { previewSchedule } from '@/rules/schedule-preview';
import { SEED } from '@/test/random-history';

const schedule = (fields) => ({
  frequency: 'daily',
  weekdays: [0, 1, 2, 3, 4, 5, 6],
  monthDay: 1,
  startDate: '2026-01-01',
  endDate: null,
  breaks: [],
  ...fields,
});

const day = fc.nat(1200).map((offset) => shiftDay('2026-11-01', offset));
const span = fc.tuple(day, day).map((ends) => ({ from: ends.sort()[0], to: ends[1] }));
const schedules = fc
  .record({
    frequency: fc.constantFrom('daily', 'weekly', 'monthly'),
    weekdays: fc.shuffledSubarray([0, 1, 2, 3, 4, 5, 6], { minLength: 1 }),
    monthDay: fc.integer({ min: 1, max: 31 }),
    life: span,
    ends: fc.boolean(),
    breaks: fc.array(
      fc.tuple(day, fc.nat(90)).map(([from, length]) => ({ from, to: shiftDay(from, length) })),
      { maxLength: 3 },
    ),
  })
  .map(({ life, ends, weekdays, ...rest }) => ({
    ...rest,
    weekdays: rest.frequency === 'weekly' ? weekdays.slice(0, 1) : weekdays,
    startDate: life.from,
    endDate: ends ? life.to : null,
  }));

function byRrule({ frequency, weekdays, monthDay, startDate, endDate, breaks }, { from, to }) {
  const utc = (text) => new Date(`${text}T00:00Z`);
  const pattern =
    frequency === 'monthly'
      ? { freq: RRule.MONTHLY, bymonthday: [monthDay, -1], bysetpos: 1 }
      : { freq: RRule.WEEKLY, byweekday: weekdays.map((weekday) => (weekday + 6) % 7) };
  return new RRule({ ...pattern, dtstart: utc(startDate), until: endDate && utc(endDate) })
    .between(utc(from), utc(to), true)
    .map((date) => date.toISOString().slice(0, 10))
    .filter((date) => !breaks.some((pause) => pause.from <= date && date <= pause.to));
}

test.each(['America/Santiago', 'Pacific/Auckland'])('scheduledDates agrees with rrule in %s', (zone) => {
  setTimeZone(zone);
  const property = fc.property(schedules, span, (service, range) => {
    expect(scheduledDates(service, range.from, range.to)).toEqual(byRrule(service, range));
  });
  fc.assert(property, { seed: SEED, numRuns: 300 });
});

test('day 29 falls on 28 February in a century year that is not a leap year', () => {
  expect(
    scheduledDates(schedule({ frequency: 'monthly', monthDay: 29 }), '2100-02-01', '2100-03-31'),
  ).toEqual(['2100-02-28', '2100-03-29']);
});

describe('the preview', () => {
  const today = '2026-03-10';
  const monthly = (monthDay, fields) => schedule({ frequency: 'monthly', monthDay, ...fields });
  const saved = (monthDay, ...dates) => ({
    schedule: monthly(monthDay),
    entries: dates.map((date) => ({ date, source: 'auto', status: 'done' })),
  });

  test('shows the next three dates, however late the start', () => {
    expect(previewSchedule(monthly(31, { startDate: '2028-01-01' }), null, today)).toEqual({
      nextDates: ['2028-01-31', '2028-02-29', '2028-03-31'],
      oddCountThisMonth: null,
    });
  });

  test('leaves out today once it is logged, and stops at the end', () => {
    expect(previewSchedule(schedule({ endDate: '2026-03-12' }), saved(10, today), today).nextDates).toEqual([
      '2026-03-11',
      '2026-03-12',
    ]);
  });

  test.each([
    ['moved later after it was logged', monthly(20), saved(5, '2026-03-05'), 2],
    ['moved earlier before it was logged', monthly(5), saved(20), 0],
    ['left as it is', monthly(5), saved(5, '2026-03-05'), null],
    ['new, and starting after its day', monthly(5, { startDate: today }), null, 0],
    ['new, and starting before its day', monthly(5), null, null],
  ])('counts this month for a monthly service %s', (_, next, before, count) => {
    expect(previewSchedule(next, before, today).oddCountThisMonth).toBe(count);
  });
});
