export type FieldProblems = Partial<Record<string, string>>;

/** A request that the rules do not allow. Its messages are written for the householder. */
export class Refusal extends Error {
  constructor(
    message: string,
    readonly fields: FieldProblems = {},
  ) {
    super(message);
  }

  static atFields(fields: FieldProblems): Refusal {
    return new Refusal(Object.values(fields).join(' '), fields);
  }
}
