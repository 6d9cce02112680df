import { z } from 'zod';
import { isDay, shiftDayByMonths, type Day } from '@/libs/days';
import { MONEY_DECIMALS, QUANTITY_DECIMALS, type Money, type Quantity } from '@/libs/money';
import { isLongerThan } from '@/libs/text';
import { readNumber, toTypedNumber, type NumberHabits, type NumberProblem } from '@/libs/typed-number';
import { LIMITS, MONEY_LIMIT_TEXT, QUANTITY_LIMIT_TEXT } from '../limits';
import { Refusal, type FieldProblems } from '../refusal';

/** What reading a form depends on besides its own text. */
export type Reading = { today: Day; habits: NumberHabits };

/** The first problem of each field. */
export function problemsOf(error: z.ZodError): FieldProblems {
  const problems: FieldProblems = {};
  for (const issue of error.issues) problems[issue.path.join('.')] ??= issue.message;
  return problems;
}

/** The parsed form, or a Refusal with a message for each field that is wrong. */
export function readForm<T>(schema: z.ZodType<T>, form: unknown): T {
  const result = schema.safeParse(form);
  if (!result.success) throw Refusal.atFields(problemsOf(result.error));
  return result.data;
}

type NumberRule = { noun: string; zero: 'allowed' | 'refused' };
type Scale = { decimals: number; most: number; mostText: string; example: number };

const MONEY: Scale = {
  decimals: MONEY_DECIMALS,
  most: LIMITS.money,
  mostText: MONEY_LIMIT_TEXT,
  example: 1250_50,
};
const QUANTITY: Scale = {
  decimals: QUANTITY_DECIMALS,
  most: LIMITS.quantity,
  mostText: QUANTITY_LIMIT_TEXT,
  example: 1_500,
};

function numberField(
  { noun, zero }: NumberRule,
  scale: Scale,
  habits: NumberHabits,
): z.ZodType<number, string> {
  const example = toTypedNumber(scale.example, scale.decimals, habits);
  const messages: Record<NumberProblem, string> = {
    empty: `Enter the ${noun}.`,
    unreadable: `Enter the ${noun} as a number, such as ${example}.`,
    negative: `The ${noun} must be ${zero === 'allowed' ? '0 or more' : 'above 0'}.`,
    grouping: `The commas, dots or spaces are unclear. Write it like ${example}.`,
    decimals: `The ${noun} can have at most ${scale.decimals} decimals.`,
  };
  return z
    .string()
    .transform((text, context) => {
      const reading = readNumber(text, scale.decimals, habits);
      if ('value' in reading) return reading.value;
      context.addIssue(messages[reading.problem]);
      return z.NEVER;
    })
    .refine((value) => value > 0 || zero === 'allowed', messages.negative)
    .refine((value) => value <= scale.most, `The ${noun} can be at most ${scale.mostText}.`);
}

export const moneyField = (rule: NumberRule, habits: NumberHabits): z.ZodType<Money, string> =>
  numberField(rule, MONEY, habits);

export const quantityField = (habits: NumberHabits): z.ZodType<Quantity, string> =>
  numberField({ noun: 'quantity', zero: 'refused' }, QUANTITY, habits);

/** A quantity and a rate can each be within its limit, and their product not. */
export function checkProduct(amount: Money, quantityFieldName: string): void {
  if (amount > LIMITS.money)
    throw Refusal.atFields({ [quantityFieldName]: `Quantity × rate can be at most ${MONEY_LIMIT_TEXT}.` });
}

export const typedMoney = (amount: Money, habits: NumberHabits): string =>
  toTypedNumber(amount, MONEY_DECIMALS, habits);

export const typedQuantity = (qty: Quantity, habits: NumberHabits): string =>
  toTypedNumber(qty, QUANTITY_DECIMALS, habits);

/** Free text, kept exactly as typed. */
export const noteField = (limit: number): z.ZodType<string, string> =>
  z.string().refine((text) => !isLongerThan(text, limit), `Use at most ${limit} characters.`);

/** A one-line name, without the space that keyboards add after a word. */
export const labelField = (limit: number): z.ZodType<string, string> =>
  z.string().trim().pipe(noteField(limit));

/** A picked date. One that is already `stored` stays valid however long ago it becomes. */
export function dayField(today: Day, stored?: Day | null): z.ZodType<Day, string> {
  const months = LIMITS.yearsFromToday * 12;
  return z
    .string('Choose a date.')
    .refine(isDay, { message: 'Choose a date.', abort: true })
    .refine(
      (day) =>
        day === stored || (day >= shiftDayByMonths(today, -months) && day <= shiftDayByMonths(today, months)),
      `Choose a date within ${LIMITS.yearsFromToday} years of today.`,
    );
}

export const pastDayField = (today: Day, stored?: Day | null): z.ZodType<Day, string> =>
  dayField(today, stored).refine((day) => day <= today, 'The date cannot be after today.');

export const notBefore = (field: z.ZodType<Day, string>, first: Day | null): z.ZodType<Day, string> =>
  field.refine((day) => first === null || day >= first, 'The end cannot be before the start.');
