import type { UseQueryResult } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { AppState } from 'react-native';
import { saveDayNote } from '@/actions/notes';
import { readNote } from '@/actions/views/day';
import type { Day } from '@/libs/days';
import { provided } from './provided';
import { useAction } from './use-action';
import { useRecords } from './use-records';

export const useStoredNote = (date: Day): UseQueryResult<{ date: Day; text: string }> =>
  useRecords(['note', date], async (records) => ({ date, text: await readNote(records, date) }));

/** `error` is why the text is not stored, or null. */
export type NoteDraft = { text: string; error: unknown };

export type NoteDrafts = {
  drafts: Partial<Record<Day, NoteDraft>>;
  type: (date: Day, text: string) => void;
  /** Saves what is waiting for that day now. Gives the error, or null. */
  flush: (date: Day) => Promise<unknown>;
};

export const [NoteDraftsContext, useNoteDrafts] = provided<NoteDrafts>('Note drafts');

const PAUSE_BEFORE_SAVING_MS = 500;

/** Notes save themselves. Drafts live above the screens and under their date, so leaving a screen loses none. */
export function useNoteSaver(): NoteDrafts {
  const act = useAction();
  const [drafts, setDrafts] = useState<NoteDrafts['drafts']>({});
  const unsaved = useRef(new Map<Day, string>());
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);

  async function flush(date: Day): Promise<unknown> {
    const text = unsaved.current.get(date);
    if (text === undefined) return null;
    const error = await act((context) => saveDayNote(context, date, text)).then(
      () => null,
      (reason: unknown) => reason,
    );
    if (unsaved.current.get(date) !== text) return null;
    if (error === null) unsaved.current.delete(date);
    setDrafts((all) => ({ ...all, [date]: { text, error } }));
    return error;
  }

  function flushAll(): void {
    for (const date of unsaved.current.keys()) void flush(date);
  }

  function type(date: Day, text: string): void {
    unsaved.current.set(date, text);
    setDrafts((all) => ({ ...all, [date]: { text, error: all[date]?.error ?? null } }));
    clearTimeout(timer.current);
    timer.current = setTimeout(flushAll, PAUSE_BEFORE_SAVING_MS);
  }

  const onAppStateChange = useEffectEvent(flushAll);
  useEffect(() => {
    const listener = AppState.addEventListener('change', () => onAppStateChange());
    return () => listener.remove();
  }, []);

  return { drafts, type, flush };
}
