import { StorageError, type StorageFault } from '@/db/storage-error';
import { Refusal } from '@/rules/refusal';

const FAULT_TEXT: Record<StorageFault, string> = {
  writeFailed: 'Could not save, try again',
  unreadable:
    'Some of your records could not be read. Nothing has been changed. Try again, or close the app and open it again.',
  newer:
    'Your records were saved by a newer version of this app. Update the app to open them. Nothing has been changed.',
  openElsewhere: 'The app is already open in another tab. Close that tab, then try again.',
  tooLarge:
    'Not saved: this would make your records too large for the phone to read back. Fewer subtasks, or shorter payment notes, would make room.',
};

export const isReadFault = (error: unknown): boolean =>
  error instanceof StorageError && (error.fault === 'unreadable' || error.fault === 'newer');

/** Words for the householder. An exception's own text is never shown. */
export function problemText(error: unknown, during: 'read' | 'write'): string {
  if (error instanceof Refusal) return error.message;
  if (error instanceof StorageError) return FAULT_TEXT[error.fault];
  return during === 'read' ? FAULT_TEXT.unreadable : FAULT_TEXT.writeFailed;
}
