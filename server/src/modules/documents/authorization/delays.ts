import { CredentialRefusedError } from '../../../integrations/gateway';

const FIRST_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 60_000;

export const NOT_CONNECTED_MESSAGE =
  'El comercio todavía no está conectado con ARCA. Un administrador lo conecta en Ajustes › Facturación.';

/** The authority refused a document's number or date, possibly because it had already approved it. */
export class OutOfSequenceError extends Error {}

export function computeRetryDelayMs(failureCount: number): number {
  return Math.min(FIRST_RETRY_DELAY_MS * 2 ** failureCount, MAX_RETRY_DELAY_MS);
}

/** Why a call to the authority failed, in the user's words. */
export function describeFailure(error: unknown): string {
  if (error instanceof CredentialRefusedError) {
    return 'El servicio de facturación no aceptó la credencial. Un administrador la cambia en Ajustes › Facturación.';
  }
  if (error instanceof OutOfSequenceError) {
    return 'ARCA no aceptó el número o la fecha. Lo reintentamos automáticamente.';
  }
  return 'ARCA no responde. Lo reintentamos automáticamente.';
}
