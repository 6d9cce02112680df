import type { Records } from '@/db/repository';
import { sameData } from '@/libs/lists';
import type { Money } from '@/libs/money';
import { weigh, type Answer, type Plan, type Question } from '@/rules/changes/question';
import type { Subtask } from '@/rules/records';

/** Null once the change is saved. A question means that nothing was, and that the call needs its answer. */
export type Outcome = Question | null;

export type Proposal = { plan: Plan; owedBefore: Money | null; subtasks?: Subtask[] };

/** Saves a plan that asks nothing, or whose question is still exactly the one that was answered. */
export async function carryOut(
  records: Records,
  { plan, owedBefore, subtasks }: Proposal,
  answer: Answer | undefined,
): Promise<Outcome> {
  const { question, unfilled, filled } = weigh(plan, owedBefore);
  if (question && !sameData(question, answer?.question)) return question;

  for (const { service, write, remove } of answer?.fillGap ? filled : unfilled) {
    await records.changeLogs(write, remove);
    await records.saveService(service, subtasks);
  }
  return null;
}
