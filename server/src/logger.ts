import pino, { type DestinationStream, type Logger } from 'pino';

/** Database errors carry their statement and its parameters, so only these properties are logged. */
function serializeError(error: unknown) {
  if (!(error instanceof Error)) return { message: String(error) };
  return { type: error.name, message: error.message, stack: error.stack };
}

export function createLogger(level: string, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { err: serializeError } }, destination);
}
