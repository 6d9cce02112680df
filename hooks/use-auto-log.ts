import { useState } from 'react';
import { runAutoLog } from '@/actions/auto-log';
import { dayOf, type Day } from '@/libs/days';
import { isReadFault } from './problems';
import { provided } from './provided';
import { useAction } from './use-action';
import { useWakeUps } from './use-today';

export type AutoLog = {
  today: Day;
  /** Why the latest run failed, or null. */
  error: unknown;
  /** Whether any run has been able to read the records. */
  opened: boolean;
  retry: () => void;
};

export const [AutoLogContext, useAutoLogState] = provided<AutoLog>('Auto-log');

/** Keeps the records logged through today. Null until the first run has ended. */
export function useAutoLog(): AutoLog | null {
  const act = useAction();
  const [latest, setLatest] = useState<Omit<AutoLog, 'retry'> | null>(null);

  function run(): void {
    const today = dayOf(new Date());
    act(runAutoLog).then(
      () => setLatest({ today, error: null, opened: true }),
      (error: unknown) =>
        setLatest((old) => ({ today, error, opened: !!old?.opened || !isReadFault(error) })),
    );
  }
  useWakeUps(run);
  return latest && { ...latest, retry: run };
}
