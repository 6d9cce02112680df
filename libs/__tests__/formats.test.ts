import { createFormats } from '@/libs/formats';

test("amounts follow the phone's grouping", () => {
  expect(createFormats('en-IN', '₹').money(12500050)).toBe('₹1,25,000.50');
  expect(createFormats('de-DE', '€').money(125050)).toBe('€1.250,50');
  expect(createFormats('en-GB', 'Rs').money(-5)).toBe('−Rs\u00a00.05');
  expect(createFormats('en-GB', '').money(99999999999)).toBe('999,999,999.99');
});

test('a balance is due, an advance, or settled', () => {
  expect([40000, -3000, 0].map(createFormats('en-GB', '').balance)).toEqual([
    '400.00 due',
    '30.00 advance',
    'Settled',
  ]);
});

test('a date keeps its label after travel', () => {
  setTimeZone('Pacific/Auckland');
  const formats = createFormats('en-GB', '');
  expect(formats.day('2026-06-07')).toBe('7 Jun 2026');
  setTimeZone('America/Los_Angeles');
  expect(formats.day('2026-06-07')).toBe('7 Jun 2026');
});

test("months are named as the grid counts them, whatever the phone's calendar", () => {
  expect(createFormats('en-GB-u-ca-islamic', '').month('2026-03')).toBe('March 2026');
});
