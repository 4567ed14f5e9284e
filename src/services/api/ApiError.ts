import { RuleViolation } from '@persiana/domain/RuleViolation';
import { i18n } from '@/i18n';

/** A failed API call. `message` is in the user's words. */
export class ApiError extends Error {
  constructor(
    /** Null when our server did not answer, so the outcome of a command is unknown. */
    readonly status: number | null,
    readonly code: string,
    message: string,
    readonly fields: Record<string, string> = {},
  ) {
    super(message);
  }
}

export function isUnreachableError(error: unknown): boolean {
  return error instanceof ApiError && error.status === null;
}

/** The message to show for any failure. An unexpected one is also reported to the console. */
export function describeError(error: unknown): string {
  if (error instanceof ApiError) return Object.values(error.fields)[0] ?? error.message;
  if (error instanceof RuleViolation) return error.message;
  console.error(error);
  return i18n.t('unexpectedError');
}
