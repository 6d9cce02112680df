import { z } from 'zod';
import { dayOfMonth, EVERY_DAY, isDay, withoutSpans, type Day, type Span } from '@/libs/days';
import { ONE_UNIT } from '@/libs/money';
import type { ServiceEdit, ServiceTerms } from '../changes/edit';
import { calculatedAmount } from '../entry';
import { LIMITS } from '../limits';
import {
  BILLING_MODES,
  CATEGORIES,
  FREQUENCIES,
  type Schedule,
  type Service,
  type Subtask,
} from '../records';
import {
  checkProduct,
  dayField,
  labelField,
  moneyField,
  notBefore,
  pastDayField,
  quantityField,
  readForm,
  typedMoney,
  typedQuantity,
  type Reading,
} from './fields';

export type SubtaskDraft = { id: string; title: string };

export type ServiceForm = Omit<ServiceTerms, 'rate' | 'defaultQty'> & {
  rate: string;
  defaultQty: string;
  correctFrom: Day | null;
  removedBreaks: Span[];
  subtasks: SubtaskDraft[];
};

export const TOO_MANY_SUBTASKS = `A service can have at most ${LIMITS.subtasks} subtasks.`;

export function blankServiceForm(id: string, { today, habits }: Reading): ServiceForm {
  return {
    id,
    name: '',
    category: 'delivery',
    billingMode: 'perUnit',
    rate: '',
    defaultQty: typedQuantity(ONE_UNIT, habits),
    unitLabel: '',
    frequency: 'daily',
    weekdays: EVERY_DAY,
    monthDay: dayOfMonth(today),
    startDate: today,
    endDate: null,
    autoLog: true,
    correctFrom: null,
    removedBreaks: [],
    subtasks: [],
  };
}

export function serviceFormOf(service: Service, subtasks: Subtask[], { habits }: Reading): ServiceForm {
  const { id, name, category, billingMode, unitLabel, frequency, weekdays, monthDay } = service;
  return {
    id,
    name,
    category,
    billingMode,
    rate: typedMoney(service.rate, habits),
    defaultQty: typedQuantity(service.defaultQty, habits),
    unitLabel,
    frequency,
    weekdays,
    monthDay,
    startDate: service.startDate,
    endDate: service.endDate,
    autoLog: service.autoLog,
    correctFrom: null,
    removedBreaks: [],
    subtasks: subtasks.map((subtask) => ({ id: subtask.id, title: subtask.title })),
  };
}

export const remainingBreaks = (form: ServiceForm, stored: Service | null): Span[] =>
  withoutSpans(stored?.breaks ?? [], form.removedBreaks);

/** The schedule as typed so far, or null while its dates are incomplete. */
export function scheduleOfForm(form: ServiceForm, stored: Service | null): Schedule | null {
  if (!isDay(form.startDate) || (form.endDate !== null && !isDay(form.endDate))) return null;
  const { frequency, weekdays, monthDay, startDate, endDate } = form;
  return { frequency, weekdays, monthDay, startDate, endDate, breaks: remainingBreaks(form, stored) };
}

export function readServiceForm(
  form: ServiceForm,
  stored: Service | null,
  { today, habits }: Reading,
): { edit: ServiceEdit; subtasks: Subtask[] } {
  const schema = z.object({
    id: z.string(),
    name: labelField(LIMITS.name).refine((name) => name !== '', 'Enter a name.'),
    category: z.enum(CATEGORIES),
    billingMode: z.enum(BILLING_MODES),
    rate: moneyField({ noun: 'rate', zero: 'allowed' }, habits),
    defaultQty: quantityField(habits),
    unitLabel: labelField(LIMITS.unitLabel),
    frequency: z.enum(FREQUENCIES),
    weekdays: z
      .array(z.int().min(0).max(6))
      .refine((days) => form.frequency === 'monthly' || days.length > 0, 'Choose at least one weekday.')
      .refine((days) => form.frequency !== 'weekly' || days.length <= 1, 'Choose one weekday.')
      .transform((days) => EVERY_DAY.filter((day) => days.includes(day))),
    monthDay: z.int().min(1).max(31),
    startDate: dayField(today, stored?.startDate),
    endDate: notBefore(dayField(today, stored?.endDate), form.startDate).nullable(),
    autoLog: z.boolean(),
    correctFrom: pastDayField(today, stored?.startDate).nullable(),
    subtasks: z
      .array(
        z.object({
          id: z.string(),
          title: labelField(LIMITS.subtaskTitle).refine(
            (title) => title !== '',
            'Name this subtask, or delete it.',
          ),
        }),
      )
      .max(LIMITS.subtasks, TOO_MANY_SUBTASKS),
  });

  const { correctFrom, subtasks, ...terms } = readForm(schema, form);
  checkProduct(calculatedAmount(terms, 'done', terms.defaultQty), 'defaultQty');
  return {
    edit: { terms, correctFrom, removedBreaks: form.removedBreaks },
    subtasks: subtasks.map((subtask, position) => ({ ...subtask, serviceId: form.id, position })),
  };
}
