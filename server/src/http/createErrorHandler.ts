import type { ErrorRequestHandler } from 'express';
import type { Logger } from 'pino';
import type { ErrorBody } from '@persiana/contracts/core/errors';
import { RuleViolation } from '@persiana/domain/RuleViolation';
import { isConnectionFailure } from '../db/isConnectionFailure';
import {
  FOREIGN_KEY_VIOLATION,
  getSqlState,
  NUMERIC_VALUE_OUT_OF_RANGE,
  UNIQUE_VIOLATION,
} from '../db/sqlState';
import { createConflictError, createNotFoundError, HttpError } from './errors';

/** Express and its body parser mark the errors that a request caused with a 4xx status. */
function convertRequestError(error: unknown): HttpError | null {
  const status = error instanceof Error && 'status' in error ? Number(error.status) : 500;
  if (status === 404) return createNotFoundError();
  if (status === 413)
    return new HttpError(413, 'too_large', 'El envío supera el tamaño permitido.');
  return status < 500 ? new HttpError(status, 'malformed', 'El pedido está mal formado.') : null;
}

function convertError(error: unknown): HttpError | null {
  if (error instanceof HttpError) return error;
  if (error instanceof RuleViolation) {
    const { code, message, field } = error;
    if (code === 'invalid_transition') return createConflictError(code, message);
    return new HttpError(422, code, message, field ? { [field]: message } : undefined);
  }
  if (isConnectionFailure(error)) {
    return new HttpError(
      503,
      'unavailable',
      'El servidor no está disponible. Probá en un momento.',
    );
  }
  switch (getSqlState(error)) {
    case FOREIGN_KEY_VIOLATION:
      return new HttpError(422, 'unknown_reference', 'Uno de los datos elegidos ya no existe.');
    case UNIQUE_VIOLATION:
      return createConflictError('duplicate', 'Ya existe un registro con esos datos.');
    case NUMERIC_VALUE_OUT_OF_RANGE:
      return new HttpError(422, 'out_of_range', 'Uno de los números es demasiado grande.');
    default:
      return convertRequestError(error);
  }
}

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  return (error: unknown, request, response, _next) => {
    const known = convertError(error);
    if (!known) logger.error({ err: error, method: request.method }, 'request failed');
    if (response.headersSent) return void response.destroy();
    const { status, code, message, fields } =
      known ?? new HttpError(500, 'internal', 'Algo falló en el servidor. Probá de nuevo.');
    // A person who opened a page, such as a store while the database is down, gets only the message.
    const isNavigation = request.accepts('json', 'html') === 'html';
    if (isNavigation) response.status(status).type('text').send(message);
    else response.status(status).json({ error: { code, message, fields } } satisfies ErrorBody);
  };
}
