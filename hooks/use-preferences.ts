import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useCalendars, useLocales } from 'expo-localization';
import { useMemo } from 'react';
import { createFormats, type Formats } from '@/libs/formats';
import type { NumberHabits } from '@/libs/typed-number';
import type { Settings } from '@/rules/records';
import { provided } from './provided';
import { RECORDS } from './use-records';
import { useRepository } from './use-repository';

export type Preferences = { settings: Settings; formats: Formats; habits: NumberHabits };

export const [PreferencesContext, usePreferences] = provided<Preferences>('Preferences');

export const useFormats = (): Formats => usePreferences().formats;

export function useStoredSettings(): UseQueryResult<Settings | null> {
  const repository = useRepository();
  return useQuery({ queryKey: [RECORDS, 'settings'], queryFn: () => repository.getSettings() });
}

/** expo-localization counts from 1 for Sunday. Weeks that start on Friday or Saturday are nearest to Sunday. */
const PHONE_MONDAY = 2;

/** The stored settings, or the phone's until there are any. */
export function usePreferencesFrom(stored: Settings | null): Preferences {
  const [{ languageTag, decimalSeparator, currencySymbol: phoneSymbol }] = useLocales();
  const [{ firstWeekday }] = useCalendars();
  const currencySymbol = stored?.currencySymbol ?? phoneSymbol ?? '';
  const weekStart = stored?.weekStart ?? (firstWeekday === PHONE_MONDAY ? 1 : 0);
  return useMemo(
    () => ({
      settings: { currencySymbol, weekStart },
      formats: createFormats(languageTag, currencySymbol),
      habits: { decimalSeparator: decimalSeparator ?? '.', currencySymbol },
    }),
    [currencySymbol, weekStart, languageTag, decimalSeparator],
  );
}
