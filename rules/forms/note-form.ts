import { z } from 'zod';
import { LIMITS } from '../limits';
import { noteField, readForm } from './fields';

const schema = z.object({ text: noteField(LIMITS.dayNote) });

/** The note as typed, or '' when it holds nothing but white space. */
export function readDayNote(typed: string): string {
  const { text } = readForm(schema, { text: typed });
  return text.trim() === '' ? '' : text;
}
