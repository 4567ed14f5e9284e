/** A business rule refused an operation. `message` is shown to the user, so it is in Spanish. */
export class RuleViolation extends Error {
  constructor(
    readonly code: string,
    message: string,
    /** Dotted path of the input field at fault, when there is one. */
    readonly field?: string,
  ) {
    super(message);
    this.name = 'RuleViolation';
  }
}
