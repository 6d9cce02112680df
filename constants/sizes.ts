export const GUTTER = 16;
/** Between cards. */
export const GAP = 10;
/** The least width and height of anything that can be tapped. */
export const TARGET = 44;
/** Content stops growing here, on tablets and in wide browser windows. */
export const CONTENT_WIDTH = 640;
export const RADIUS = { input: 12, card: 16, totals: 24 } as const;

export const TYPE = {
  title: { fontSize: 34, fontWeight: '700' },
  total: { fontSize: 36, fontWeight: '700', fontVariant: ['tabular-nums'] },
  section: { fontSize: 20, fontWeight: '700' },
  heading: { fontSize: 20, fontWeight: '600' },
  figure: { fontSize: 18, fontWeight: '700', fontVariant: ['tabular-nums'] },
  amount: { fontSize: 17, fontWeight: '600', fontVariant: ['tabular-nums'] },
  bar: { fontSize: 17, fontWeight: '600' },
  name: { fontSize: 16, fontWeight: '600' },
  body: { fontSize: 16 },
  hint: { fontSize: 15 },
  number: { fontSize: 15, fontVariant: ['tabular-nums'] },
  control: { fontSize: 15, fontWeight: '600' },
  detail: { fontSize: 13 },
  label: { fontSize: 13, fontWeight: '500', textTransform: 'uppercase' },
  status: { fontSize: 12, fontWeight: '600' },
  caption: { fontSize: 11 },
} as const;
