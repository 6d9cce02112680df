import { earlier, later, type Span } from '@/libs/days';
import { planAway, spansOf, type AwayEdit } from '@/rules/changes/away';
import type { ServiceHistory } from '@/rules/changes/change';
import type { Answer } from '@/rules/changes/question';
import { readAwayForm, type AwayForm } from '@/rules/forms/span-forms';
import { afterCatchUp } from './auto-log';
import { carryOut, type Outcome } from './carry-out';
import { requireService, type ActionContext } from './context';

function changeAway(
  context: ActionContext,
  serviceIds: string[],
  edit: AwayEdit,
  answer?: Answer,
): Promise<Outcome> {
  const spans = spansOf(edit);
  const from = spans.map((span) => span.from).reduce(earlier);
  const to = spans.map((span) => span.to).reduce(later);
  return afterCatchUp(context, async (records) => {
    const histories: ServiceHistory[] = [];
    for (const id of serviceIds) {
      histories.push({
        service: await requireService(records, id),
        entries: await records.logsInRange(from, to, id),
      });
    }
    const changes = histories.map((before) => planAway(before, edit, context));
    return carryOut(records, { plan: () => changes, owedBefore: null }, answer);
  });
}

/** Sets an away range for the chosen services, in place of `replacing` if that is given. */
export async function setAway(
  context: ActionContext,
  form: AwayForm,
  replacing: Span | null,
  answer?: Answer,
): Promise<Outcome> {
  const { serviceIds, ...add } = readAwayForm(form, replacing, context.today);
  return changeAway(context, serviceIds, { drop: replacing, add }, answer);
}

export const cancelAway = (
  context: ActionContext,
  serviceId: string,
  span: Span,
  answer?: Answer,
): Promise<Outcome> => changeAway(context, [serviceId], { drop: span, add: null }, answer);
