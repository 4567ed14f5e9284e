/** Sends an interface's calls as signed JSON. docs/integrations.md is the contract. */
import type { z } from 'zod';
import { buildSignatureHeaders } from './gatewaySignature';

const DEFAULT_TIMEOUT_MS = 10_000;

/** Resolves with the validated reply. Throws on any other outcome, which is then unknown. */
export type GatewayCall = <Output>(
  operation: string,
  input: object,
  outputSchema: z.ZodType<Output>,
  options?: { timeoutMs?: number },
) => Promise<Output>;

/** The gateway did not accept the business's credential, and did nothing. */
export class CredentialRefusedError extends Error {}

export function createGatewayCall(baseUrl: string, credential: string): GatewayCall {
  return async (operation, input, outputSchema, { timeoutMs = DEFAULT_TIMEOUT_MS } = {}) => {
    const body = JSON.stringify(input);
    const response = await fetch(`${baseUrl.replace(/\/$/, '')}/${operation}`, {
      method: 'POST',
      headers: {
        authorization: `Bearer ${credential}`,
        'content-type': 'application/json',
        ...buildSignatureHeaders(credential, body),
      },
      body,
      redirect: 'error',
      signal: AbortSignal.timeout(timeoutMs),
    });
    if (response.status === 200) return outputSchema.parse(await response.json());

    await response.body?.cancel();
    const message = `Gateway operation ${operation} answered with status ${response.status}`;
    throw [401, 403].includes(response.status)
      ? new CredentialRefusedError(message)
      : new Error(message);
  };
}

/** A role's connector: without an address or a credential, the business is not connected. */
export function createGatewayConnector<Service>(
  baseUrl: string | undefined,
  createClient: (call: GatewayCall, credential: string) => Service,
) {
  return (credential: string | null): Service | null =>
    baseUrl && credential ? createClient(createGatewayCall(baseUrl, credential), credential) : null;
}
