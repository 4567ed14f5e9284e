/** An error that is sent as the reply. `message` is shown to the user, so it is in Spanish. */
export class HttpError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly fields?: Record<string, string>,
  ) {
    super(message);
  }
}

export function createUnauthorizedError(): HttpError {
  return new HttpError(401, 'unauthorized', 'Tu sesión terminó. Ingresá de nuevo.');
}

export function createForbiddenError(
  message = 'No tenés permiso para hacer esto. Pedíselo a un administrador.',
): HttpError {
  return new HttpError(403, 'forbidden', message);
}

export function createNotFoundError(message = 'No encontramos lo que buscás.'): HttpError {
  return new HttpError(404, 'not_found', message);
}

export function createConflictError(code: string, message: string): HttpError {
  return new HttpError(409, code, message);
}

/** Refuses an edit that was made on an older version of the record. */
export function assertVersion(currentVersion: number, editedVersion: number): void {
  if (currentVersion === editedVersion) return;
  throw createConflictError(
    'stale_version',
    'Alguien cambió estos datos mientras los editabas. Volvé a abrirlos para ver lo último.',
  );
}
