import { randomUUID } from 'node:crypto';
import axios from 'axios';
import { authApi } from '@persiana/contracts/auth';
import {
  buildRequest,
  type Endpoint,
  type InputOf,
  type OutputOf,
} from '@persiana/contracts/core/endpoint';
import { readSignInCode } from './standIns/mail';
import type { DevServer } from './startDevServer';

type CallInput<E extends Endpoint> = Omit<InputOf<E>, 'commandId'> & { commandId?: string };

export type ContractClient = ReturnType<typeof createContractClient>;

/** Calls the API by its contracts. A command gets a new `commandId` unless the input has one. */
export function createContractClient(baseUrl: string, headers: Record<string, string> = {}) {
  const http = axios.create({ baseURL: baseUrl, headers, proxy: false, validateStatus: null });

  /** Resolves with the reply, whatever its status. */
  async function request<E extends Endpoint>(endpoint: E, input?: CallInput<E>) {
    const defaults = 'commandId' in endpoint.input.shape ? { commandId: randomUUID() } : {};
    const reply = await http.request<unknown>(buildRequest(endpoint, { ...defaults, ...input }));
    return { status: reply.status, body: reply.data };
  }

  /** Resolves with the output, and throws on a refusal. */
  async function call<E extends Endpoint>(endpoint: E, input?: CallInput<E>): Promise<OutputOf<E>> {
    const { status, body } = await request(endpoint, input);
    if (status !== 200) {
      throw new Error(
        `${endpoint.method} ${endpoint.path} gave ${status}: ${JSON.stringify(body)}`,
      );
    }
    return body as OutputOf<E>;
  }

  return { request, call };
}

/** Signs in as a user would, reading the code from the mail stand-in. */
export async function requestSession(
  server: DevServer,
  email: string,
  headers: Record<string, string> = {},
) {
  const client = createContractClient(server.url, headers);
  await client.call(authApi.requestSignInCode, { email });
  const code = readSignInCode(server.standIns.mailbox, email);
  return client.call(authApi.verifySignInCode, { email, code });
}
