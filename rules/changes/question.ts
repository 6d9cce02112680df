import type { Money } from '@/libs/money';
import type { Gap, ServiceChange } from './change';
import { combinedImpact, type Impact } from './impact';

/** All that one save has to ask. */
export type Question = {
  /** With a gap, this is the impact of answering No. */
  impact: Impact;
  gap: (Gap & { impactIfFilled: Impact }) | null;
  /** Null where a change spans several services, or makes a new one. */
  owedBefore: Money | null;
};

/** The question as it was shown, so that a save can tell whether the amounts still hold. */
export type Answer = { question: Question; fillGap: boolean };

/** A change to one or more services, for either answer about its gap. */
export type Plan = (fillGap: boolean) => ServiceChange[];

const impactOfAll = (changes: ServiceChange[]): Impact =>
  combinedImpact(changes.map((change) => change.impact));

/** `filled` is what a Yes about the gap saves. Without a gap it is the same as `unfilled`. */
export type Weighed = { question: Question | null; unfilled: ServiceChange[]; filled: ServiceChange[] };

export function weigh(plan: Plan, owedBefore: Money | null): Weighed {
  const unfilled = plan(false);
  const gap = unfilled.find((change) => change.gap)?.gap;
  const filled = gap ? plan(true) : unfilled;
  if (!gap && !unfilled.some((change) => change.asks)) return { question: null, unfilled, filled };
  const question = {
    impact: impactOfAll(unfilled),
    gap: gap ? { ...gap, impactIfFilled: impactOfAll(filled) } : null,
    owedBefore,
  };
  return { question, unfilled, filled };
}
