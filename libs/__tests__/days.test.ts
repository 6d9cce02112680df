import { dayOf, isDay, shiftDay, weekdayOf, weeksOf } from '@/libs/days';

test.each(['2026-02-29', '2026-13-01', '2026-00-10', '2026-3-1', '0026-03-01', '2026-03-01T00:00', ''])(
  '%j is not a day',
  (text) => {
    expect(isDay(text)).toBe(false);
  },
);

test('a leap day is a day', () => {
  expect(isDay('2028-02-29')).toBe(true);
});

test.each([
  ['America/Los_Angeles', '2026-03-03T07:30Z', '2026-03-02'],
  ['Asia/Kolkata', '2026-06-06T23:30Z', '2026-06-07'],
  ['America/New_York', '2026-06-08T02:00Z', '2026-06-07'],
  ['America/Santiago', '2026-09-06T04:00Z', '2026-09-06'],
])('in %s, %s falls on %s', (zone, instant, day) => {
  setTimeZone(zone);
  expect(dayOf(new Date(instant))).toBe(day);
});

test('days step over a midnight that does not exist', () => {
  setTimeZone('America/Santiago');
  expect([shiftDay('2026-09-05', 1), shiftDay('2026-09-07', -1)]).toEqual(['2026-09-06', '2026-09-06']);
  expect(weekdayOf('2026-09-06')).toBe(0);
});

test('the grid follows the week start', () => {
  expect(weeksOf('2026-03', 0)[0][0]).toBe('2026-03-01');
  expect(weeksOf('2026-03', 1)[0]).toEqual([null, null, null, null, null, null, '2026-03-01']);
  expect(weeksOf('2026-03', 1).flat().filter(Boolean)).toHaveLength(31);
});
