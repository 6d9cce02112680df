import { addDays } from 'date-fns/addDays';
import { startOfDay } from 'date-fns/startOfDay';
import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';
import { dayOf, type Day } from '@/libs/days';
import type { Reading } from '@/rules/forms/fields';
import { provided } from './provided';
import { usePreferences } from './use-preferences';

/** The day that the screens show. It moves on once auto-log has run for the new day. */
export const [TodayContext, useToday] = provided<Day>('Today');

export const useReading = (): Reading => ({ today: useToday(), habits: usePreferences().habits });

/** Nothing tells an app that its clock or zone was changed, so the date is also looked at this often. */
const LONGEST_WAIT_MS = 60_000;

/** Calls `onWake` at start, on each return to the foreground, and when the date changes. */
export function useWakeUps(onWake: () => void): void {
  const wake = useEffectEvent(onWake);
  useEffect(() => {
    let seen: Day | null = null;
    let timer: ReturnType<typeof setTimeout> | undefined;
    function look(always: boolean): void {
      const now = new Date();
      if (always || dayOf(now) !== seen) wake();
      seen = dayOf(now);
      clearTimeout(timer);
      const untilTomorrow = startOfDay(addDays(now, 1)).getTime() - now.getTime();
      timer = setTimeout(() => look(false), Math.min(untilTomorrow, LONGEST_WAIT_MS));
    }
    look(true);
    const listener = AppState.addEventListener('change', (state) => {
      if (state === 'active') look(true);
    });
    return () => {
      clearTimeout(timer);
      listener.remove();
    };
  }, []);
}
