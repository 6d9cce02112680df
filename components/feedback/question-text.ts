import type { Formats } from '@/libs/formats';
import type { Money } from '@/libs/money';
import { counted } from '@/libs/text';
import type { Impact } from '@/rules/changes/impact';
import type { Question } from '@/rules/changes/question';
import type { Prompt } from './prompt';

/** `severalServices` counts entries, since one day then has more than one. */
export type Wording = { title: string; accept: string; severalServices?: boolean };

const sentence = (count: number, one: string, many: string): string[] =>
  count > 0 ? [`${counted(count, one, many)}.`] : [];

/** "19 days change. Cost goes from 1,710.00 to 1,824.00." */
export function impactText(impact: Impact, formats: Formats, severalServices = false): string {
  const [day, days] = severalServices ? ['entry', 'entries'] : ['day', 'days'];
  const { costBefore, costAfter } = impact;
  return [
    ...sentence(impact.changed, `${day} changes`, `${days} change`),
    ...sentence(impact.added, `${day} is added`, `${days} are added`),
    ...sentence(impact.removed, 'automatic entry is removed', 'automatic entries are removed'),
    ...(costBefore === 0
      ? sentence(impact.months, 'month is charged', 'months are charged')
      : sentence(impact.months, 'monthly charge changes', 'monthly charges change')),
    costBefore === costAfter
      ? 'The cost stays the same.'
      : `Cost goes from ${formats.money(costBefore)} to ${formats.money(costAfter)}.`,
    ...sentence(
      impact.overridesLost,
      'amount that you set by hand is dropped',
      'amounts that you set by hand are dropped',
    ),
    ...sentence(
      impact.flagged,
      'manual entry outside the dates is kept, and still counts',
      'manual entries outside the dates are kept, and still count',
    ),
  ].join(' ');
}

export const owedAfter = ({ owedBefore }: Question, impact: Impact): Money | null =>
  owedBefore === null ? null : owedBefore + impact.owedChange;

/** Its replies say whether to fill the gap. */
export function promptFor(question: Question, wording: Wording, formats: Formats): Prompt<boolean> {
  const outcome = (impact: Impact): string => {
    const owed = owedAfter(question, impact);
    const text = impactText(impact, formats, wording.severalServices);
    return owed === null || impact.owedChange === 0 ? text : `${text} New balance: ${formats.balance(owed)}.`;
  };
  const { gap } = question;
  if (!gap) {
    return {
      title: wording.title,
      message: outcome(question.impact),
      decline: 'Cancel',
      replies: [{ title: wording.accept, value: false }],
    };
  }
  const ran = gap.kind === 'ran';
  return {
    title: ran ? 'Did the service run in between?' : 'Fill the days while auto-log was off?',
    message: [
      formats.span(gap),
      `No: ${outcome(question.impact)}`,
      `Yes: ${outcome(gap.impactIfFilled)}`,
    ].join('\n\n'),
    decline: 'Cancel',
    replies: [
      { title: ran ? 'Yes, it ran' : 'Yes, fill them', value: true },
      { title: ran ? 'No, it was a break' : 'No, leave them empty', value: false },
    ],
  };
}
