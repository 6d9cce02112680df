import type { Day } from '@/libs/days';
import { readDayNote } from '@/rules/forms/note-form';
import type { ActionContext } from './context';

export const saveDayNote = async ({ repository }: ActionContext, date: Day, typed: string): Promise<void> =>
  repository.saveDayNote(date, readDayNote(typed));
