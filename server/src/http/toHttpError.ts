import { RuleViolation } from '@persiana/domain/RuleViolation';
import { isConnectionFailure } from '../db/isConnectionFailure';
import {
  DEADLOCK_DETECTED,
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
  if (status === 413) {
    return new HttpError(413, 'too_large', 'El envío supera el tamaño permitido.');
  }
  return status < 500 ? new HttpError(status, 'malformed', 'El pedido está mal formado.') : null;
}

function convertDatabaseError(error: unknown): HttpError | null {
  if (isConnectionFailure(error)) {
    const message = 'El servidor no está disponible. Probá en un momento.';
    return new HttpError(503, 'unavailable', message);
  }
  switch (getSqlState(error)) {
    case DEADLOCK_DETECTED:
      return new HttpError(503, 'busy', 'Otra operación está usando estos datos. Probá de nuevo.');
    case FOREIGN_KEY_VIOLATION:
      return new HttpError(422, 'unknown_reference', 'Uno de los datos elegidos ya no existe.');
    case UNIQUE_VIOLATION:
      return createConflictError('duplicate', 'Ya existe un registro con esos datos.');
    case NUMERIC_VALUE_OUT_OF_RANGE:
      return new HttpError(422, 'out_of_range', 'Uno de los números es demasiado grande.');
    default:
      return null;
  }
}

/** The reply to a failed API call or store page. Status 500 means a defect, which must be logged. */
export function toHttpError(error: unknown): HttpError {
  if (error instanceof HttpError) return error;
  if (error instanceof RuleViolation) {
    const { code, message, field } = error;
    if (code === 'invalid_transition') return createConflictError(code, message);
    return new HttpError(422, code, message, field ? { [field]: message } : undefined);
  }
  return (
    convertDatabaseError(error) ??
    convertRequestError(error) ??
    new HttpError(500, 'internal', 'Algo falló en el servidor. Probá de nuevo.')
  );
}
