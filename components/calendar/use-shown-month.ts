import { useState } from 'react';
import { useToday } from '@/hooks/use-today';
import { monthOf, type Month } from '@/libs/days';

/** The month on show. It follows today until another is chosen. */
export function useShownMonth(): [Month, (change: (month: Month) => Month) => void] {
  const thisMonth = monthOf(useToday());
  const [chosen, setChosen] = useState<Month | null>(null);
  return [
    chosen ?? thisMonth,
    (change) =>
      setChosen((old) => {
        const next = change(old ?? thisMonth);
        return next === thisMonth ? null : next;
      }),
  ];
}
