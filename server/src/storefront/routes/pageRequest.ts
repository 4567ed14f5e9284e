/** What the storefront's route handlers share. */
import type { Request, Response } from 'express';
import type { z } from 'zod';
import { RuleViolation } from '@persiana/domain/RuleViolation';
import { HttpError } from '../../http/errors';
import { consumeRateLimit, getClientNetwork, type RateLimit } from '../../http/rateLimit';
import type { Storefront, Visit } from '../storefront';
import type { FormState } from '../views/formFields';

export type PageResponse = Response<unknown, Visit>;

export function redirectTo(response: PageResponse, path: string): void {
  response.redirect(303, response.locals.storefront.basePath + path);
}

export function limitShopper(request: Request, { scope }: Storefront, limit: RateLimit) {
  return consumeRateLimit(scope.runtime, limit, `${scope.businessId}:${getClientNetwork(request)}`);
}

export function readFormValues(request: Request): FormState['values'] {
  const entries = Object.entries(request.body ?? {});
  return Object.fromEntries(entries.map(([name, value]) => [name, String(value)]));
}

/** Throws what `readFieldErrors` understands. */
export function parseForm<Output>(schema: z.ZodType<Output>, values: FormState['values']): Output {
  const result = schema.safeParse(values);
  if (result.success) return result.data;
  const fields: Record<string, string> = {};
  for (const issue of result.error.issues) fields[issue.path.join('.')] ??= issue.message;
  throw new HttpError(422, 'invalid_input', Object.values(fields).join(' '), fields);
}

/** The messages to show beside a form's fields. Any other error is thrown again. */
export function readFieldErrors(error: unknown): FormState['errors'] {
  if (error instanceof HttpError && error.fields) return error.fields;
  if (error instanceof RuleViolation && error.field) return { [error.field]: error.message };
  throw error;
}
