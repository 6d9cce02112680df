import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useRef, type ReactNode } from 'react';
import { problemText } from '@/hooks/problems';
import { useNoteDrafts, useStoredNote } from '@/hooks/use-notes';
import type { Day } from '@/libs/days';
import { Refusal } from '@/rules/refusal';
import { showFailure } from '../feedback/toasts';
import { TextField } from '../form/field';
import { Button } from '../ui/button';
import { Loaded } from '../ui/loaded';

type Props = { date: Day; label: string; onType?: () => void; onBlur?: () => void };

/** Saves on leaving the screen, and says so elsewhere if that fails, since the field is then out of sight. */
function useSaveOnLeaving(date: Day): void {
  const { flush } = useNoteDrafts();
  const latest = useRef(flush);
  useEffect(() => {
    latest.current = flush;
  });
  useFocusEffect(
    useCallback(
      () => () =>
        void latest.current(date).then((error) => {
          if (error !== null) showFailure(error, 'Day note');
        }),
      [date],
    ),
  );
}

export function DayNoteField({ date, label, onType, onBlur }: Props): ReactNode {
  const stored = useStoredNote(date);
  const { drafts, type, flush } = useNoteDrafts();
  useSaveOnLeaving(date);
  if (stored.error) return <Loaded query={stored} />;

  // Until this day's note is read, typing would write over it.
  const text = drafts[date]?.text ?? (stored.data?.date === date ? stored.data.text : null);
  const error = drafts[date]?.error ?? null;
  return (
    <>
      <TextField
        label={label}
        placeholder="Anything to remember"
        multiline
        readOnly={text === null}
        value={text ?? ''}
        problem={error === null ? undefined : problemText(error, 'write')}
        onChange={(typed) => {
          type(date, typed);
          onType?.();
        }}
        onBlur={() => {
          // After a failure, leave the saving to the button that is about to be tapped.
          if (error === null) void flush(date);
          onBlur?.();
        }}
      />
      {error !== null && !(error instanceof Refusal) && (
        <Button title="Try again" look="card" onPress={() => void flush(date)} />
      )}
    </>
  );
}
