import type { UseQueryResult } from '@tanstack/react-query';
import { previewArchive } from '@/actions/services';
import { readAnalysis, type Analysis } from '@/actions/views/analysis';
import { readAllTotals, type ServiceTotals } from '@/actions/views/balances';
import { readServiceMonth, type ServiceMonth } from '@/actions/views/service-month';
import { monthOf, spanOf, type Day, type Month, type Span } from '@/libs/days';
import { through } from '@/rules/balance';
import type { Question } from '@/rules/changes/question';
import type { LogEntry, Service, Subtask } from '@/rules/records';
import { useRecords, useSnapshot } from './use-records';
import { useToday } from './use-today';

export const useServicesAtOpening = (): UseQueryResult<Service[]> =>
  useSnapshot(['services'], (records) => records.listServices(true));

/** Each service with what it is owed. */
export function useServiceBalances(): UseQueryResult<ServiceTotals[]> {
  const today = useToday();
  return useRecords(['balances', today], (records) => readAllTotals(records, through(today)));
}

export function useServiceMonth(id: string, month: Month): UseQueryResult<ServiceMonth | null> {
  const today = useToday();
  return useRecords(['service', id, month, today], (records) => readServiceMonth(records, id, month, today));
}

export const useAnalysis = (span: Span): UseQueryResult<Analysis> =>
  useRecords(['analysis', span], (records) => readAnalysis(records, span));

export type StoredService = { service: Service; subtasks: Subtask[]; entriesThisMonth: LogEntry[] };

export function useServiceAtOpening(id: string): UseQueryResult<StoredService | null> {
  const { from, to } = spanOf(monthOf(useToday()));
  return useSnapshot(['service', id], async (records) => {
    const service = await records.getService(id);
    if (!service) return null;
    return {
      service,
      subtasks: await records.listSubtasks(id),
      entriesThisMonth: await records.logsInRange(from, to, id),
    };
  });
}

export function useArchivePreview(id: string, lastDay: Day): UseQueryResult<Question | null> {
  const today = useToday();
  return useSnapshot(['archive', id, lastDay, today], (records) =>
    previewArchive(records, id, lastDay, today),
  );
}
