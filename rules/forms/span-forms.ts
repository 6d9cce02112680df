import { z } from 'zod';
import { isDay, shiftDayByMonths, type Day, type Span } from '@/libs/days';
import { LIMITS } from '../limits';
import type { FieldProblems } from '../refusal';
import { dayField, notBefore, pastDayField, problemsOf, readForm } from './fields';

export type AwayForm = Span & { serviceIds: string[] };

export function readAwayForm(form: AwayForm, stored: Span | null, today: Day): AwayForm {
  const schema = z.object({
    from: dayField(today, stored?.from),
    to: notBefore(dayField(today, stored?.to), form.from),
    serviceIds: z.array(z.string()).min(1, 'Choose at least one service.'),
  });
  return readForm(schema, form);
}

export const readLastDay = (lastDay: Day, today: Day): Day =>
  readForm(z.object({ lastDay: pastDayField(today) }), { lastDay }).lastDay;

/** Null for a range that Analysis can show. */
export function customRangeProblems(form: Span, today: Day): FieldProblems | null {
  const schema = z.object({
    from: dayField(today),
    to: notBefore(dayField(today), form.from).refine(
      (to) => !isDay(form.from) || to <= shiftDayByMonths(form.from, LIMITS.rangeYears * 12),
      `A range can be at most ${LIMITS.rangeYears} years long.`,
    ),
  });
  const { error } = schema.safeParse(form);
  return error ? problemsOf(error) : null;
}
