import { later, shiftDay, type Day } from '@/libs/days';
import type { LogEntry, Service } from './records';

/** Services logged more than a day past today. One day is allowed for, as travel west causes it. */
export function servicesAhead(services: Service[], today: Day): Service[] {
  const tomorrow = shiftDay(today, 1);
  return services.filter((service) => service.lastAutoLogDate !== null && service.lastAutoLogDate > tomorrow);
}

export type Rewind = { services: Service[]; remove: LogEntry[] };

/**
 * Takes back what auto-log wrote after both today and each service's latest save. It can write exactly those
 * entries again, so nothing is lost if it is today's date that is wrong.
 */
export function rewind(ahead: Service[], entries: LogEntry[], today: Day): Rewind {
  const result: Rewind = { services: [], remove: [] };
  for (const service of ahead) {
    const lastKept = later(today, service.savedOn);
    if (service.lastAutoLogDate === null || service.lastAutoLogDate <= lastKept) continue;
    result.services.push({ ...service, lastAutoLogDate: lastKept });
    result.remove = result.remove.concat(
      entries.filter(
        (entry) => entry.serviceId === service.id && entry.source === 'auto' && entry.date > lastKept,
      ),
    );
  }
  return result;
}
