import type { ErrorRequestHandler } from 'express';
import type { Logger } from 'pino';
import type { ErrorBody } from '@persiana/contracts/core/errors';
import { toHttpError } from './toHttpError';

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  return (error: unknown, request, response, _next) => {
    const { status, code, message, fields } = toHttpError(error);
    if (status === 500) logger.error({ err: error, method: request.method }, 'request failed');
    if (response.headersSent) return void response.destroy();
    // A person who opened a page, such as a store while the database is down, gets only the message.
    const isNavigation = request.accepts('json', 'html') === 'html';
    if (isNavigation) response.status(status).type('text').send(message);
    else response.status(status).json({ error: { code, message, fields } } satisfies ErrorBody);
  };
}
