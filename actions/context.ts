import type { RecordReads, Repository } from '@/db/repository';
import type { DaysAdded } from '@/rules/catch-up';
import type { Reading } from '@/rules/forms/fields';
import type { Moment, Service } from '@/rules/records';
import { Refusal } from '@/rules/refusal';

/** All that an action knows of the world. It is made afresh for each one, so that `today` is current. */
export type ActionContext = Moment &
  Reading & {
    repository: Repository;
    /** Told once a catch-up that added earlier days has been saved. */
    onDaysAdded?: (added: DaysAdded) => void;
  };

export async function requireService(records: RecordReads, id: string): Promise<Service> {
  const service = await records.getService(id);
  if (!service) throw new Refusal('This service has been deleted.');
  return service;
}
