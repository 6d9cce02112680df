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

/** `unfilled` is `plan(false)`, which the caller needs too. */
export function questionFor(
  plan: Plan,
  unfilled: ServiceChange[],
  owedBefore: Money | null,
): Question | null {
  const gap = unfilled.find((change) => change.gap)?.gap;
  if (!gap && !unfilled.some((change) => change.asks)) return null;
  return {
    impact: impactOfAll(unfilled),
    gap: gap ? { ...gap, impactIfFilled: impactOfAll(plan(true)) } : null,
    owedBefore,
  };
}
