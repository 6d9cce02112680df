import { useState } from 'react';
import { runAutoLog } from '@/actions/auto-log';
import { dayOf, type Day } from '@/libs/days';
import { provided } from './provided';
import { useAction } from './use-action';
import { useWakeUps } from './use-today';

/** `error` is why the latest run failed, or null. */
export type AutoLog = { today: Day; error: unknown; retry: () => void };

export const [AutoLogContext, useAutoLogState] = provided<AutoLog>('Auto-log');

/** Keeps the records logged through today. Null until the first run has ended. */
export function useAutoLog(): AutoLog | null {
  const act = useAction();
  const [latest, setLatest] = useState<Omit<AutoLog, 'retry'> | null>(null);

  function run(): void {
    const today = dayOf(new Date());
    act(runAutoLog).then(
      () => setLatest({ today, error: null }),
      (error: unknown) => setLatest({ today, error }),
    );
  }
  useWakeUps(run);
  return latest && { ...latest, retry: run };
}
