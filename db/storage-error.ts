export type StorageFault =
  /** Stored data is missing, cut short, of the wrong shape, or the phone would not read it. */
  | 'unreadable'
  /** Stored data was written by a later version of the app. */
  | 'newer'
  /** Another browser tab holds the data. */
  | 'openElsewhere'
  /** A document would grow past what Android can read back. */
  | 'tooLarge'
  | 'writeFailed';

/** It carries no cause, because a parser's message can quote what the householder typed. */
export class StorageError extends Error {
  constructor(readonly fault: StorageFault) {
    super(`Storage fault: ${fault}`);
  }
}
