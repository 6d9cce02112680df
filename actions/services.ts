import type { RecordReads } from '@/db/repository';
import { BEGINNING, FOREVER, type Day } from '@/libs/days';
import type { Money } from '@/libs/money';
import { planArchive, planRestore } from '@/rules/changes/archive';
import type { ServiceChange, ServiceHistory } from '@/rules/changes/change';
import { planEdit } from '@/rules/changes/edit';
import { weigh, type Answer, type Question } from '@/rules/changes/question';
import { readServiceForm, type ServiceForm } from '@/rules/forms/service-form';
import { readLastDay } from '@/rules/forms/span-forms';
import { LIMITS } from '@/rules/limits';
import type { Moment, Service } from '@/rules/records';
import { Refusal } from '@/rules/refusal';
import { afterCatchUp } from './auto-log';
import { carryOut, type Outcome, type Proposal } from './carry-out';
import { requireService, type ActionContext } from './context';
import { readOwed } from './views/balances';

async function propose(
  records: RecordReads,
  service: Service,
  today: Day,
  change: (before: ServiceHistory, fillGap: boolean) => ServiceChange,
): Promise<Proposal & { owedBefore: Money }> {
  const before = { service, entries: await records.logsInRange(BEGINNING, FOREVER, service.id) };
  return {
    plan: (fillGap) => [change(before, fillGap)],
    owedBefore: await readOwed(records, service, today),
  };
}

/** Service Edit's Save, for a new service or a stored one. */
export const saveService = (context: ActionContext, form: ServiceForm, answer?: Answer): Promise<Outcome> =>
  afterCatchUp(context, async (records) => {
    const stored = await records.getService(form.id);
    if (!stored && (await records.listServices(true)).length >= LIMITS.services) {
      throw new Refusal(`You can have at most ${LIMITS.services} services, archived ones included.`);
    }
    const { edit, subtasks } = readServiceForm(form, stored, context);
    const proposal: Proposal = stored
      ? await propose(records, stored, context.today, (before, fillGap) =>
          planEdit(before, edit, fillGap, context),
        )
      : { plan: () => [planEdit(null, edit, false, context)], owedBefore: null };
    return carryOut(records, { ...proposal, subtasks }, answer);
  });

function proposeArchive(
  records: RecordReads,
  service: Service,
  lastDay: Day,
  moment: Moment,
): Promise<Proposal> {
  const day = readLastDay(lastDay, moment.today);
  return propose(records, service, moment.today, (before) => planArchive(before, day, moment));
}

/** The question that `archiveService` would ask, for the sheet to show as the last day is chosen. */
export async function previewArchive(
  records: RecordReads,
  id: string,
  lastDay: Day,
  today: Day,
): Promise<Question | null> {
  const { plan, owedBefore } = await proposeArchive(records, await requireService(records, id), lastDay, {
    today,
    now: 0,
  });
  return weigh(plan, owedBefore).question;
}

export const archiveService = (
  context: ActionContext,
  id: string,
  lastDay: Day,
  answer?: Answer,
): Promise<Outcome> =>
  afterCatchUp(context, async (records) => {
    const service = await requireService(records, id);
    if (service.archived) return null;
    return carryOut(records, await proposeArchive(records, service, lastDay, context), answer);
  });

export const restoreService = (context: ActionContext, id: string, answer?: Answer): Promise<Outcome> =>
  afterCatchUp(context, async (records) => {
    const service = await requireService(records, id);
    if (!service.archived) return null;
    const proposal = await propose(records, service, context.today, (before, ran) =>
      planRestore(before, ran, context),
    );
    return carryOut(records, proposal, answer);
  });

export const deleteService = ({ repository }: ActionContext, id: string): Promise<void> =>
  repository.deleteService(id);
