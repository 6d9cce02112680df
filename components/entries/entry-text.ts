import type { Formats } from '@/libs/formats';
import { isFixed } from '@/rules/price';
import type { LogEntry, Service, Status, Subtask } from '@/rules/records';

export const STATUS_TITLE: Record<Status, string> = { done: 'Done', skipped: 'Skipped', extra: 'Extra' };

/** An automatic entry is skipped only when the household is away. */
export const statusText = (entry: LogEntry): string =>
  entry.status === 'skipped' && entry.source === 'auto' ? 'Skipped, away' : STATUS_TITLE[entry.status];

/** "2/3", against the subtasks that the service has now. */
export const ticksText = (ticks: string[], subtasks: Subtask[]): string =>
  `${subtasks.filter((subtask) => ticks.includes(subtask.id)).length}/${subtasks.length}`;

/** What the day consisted of: "2 litre", "1 visit", or that the monthly rate covers it. */
export function portionText(service: Service, entry: LogEntry, formats: Formats): string {
  if (entry.status === 'skipped') return '';
  if (isFixed(entry)) return entry.amount < 0 ? 'Deducted from the monthly rate' : 'Paid by the month';
  if (entry.billingMode === 'perVisit') return '1 visit';
  return service.unitLabel
    ? formats.quantity(entry.qty, service.unitLabel)
    : `Quantity ${formats.quantity(entry.qty)}`;
}
