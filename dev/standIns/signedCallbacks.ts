import {
  buildSignatureHeaders,
  hasValidSignature,
  type SignedCall,
} from '@persiana/server/integrations/gatewaySignature';

const STAND_IN_CREDENTIAL = 'stand-in-credential';

export function verifyCallback(call: SignedCall): boolean {
  return hasValidSignature(STAND_IN_CREDENTIAL, call);
}

/** Calls the server as a gateway would, and resolves with the reply's status. */
export async function postCallback(url: string, payload: object, credential = STAND_IN_CREDENTIAL) {
  const body = JSON.stringify(payload);
  const response = await fetch(url, {
    method: 'POST',
    headers: buildSignatureHeaders(credential, body),
    body,
  });
  await response.text();
  return response.status;
}
