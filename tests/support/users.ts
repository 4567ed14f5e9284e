import assert from 'node:assert/strict';
import { randomInt, randomUUID } from 'node:crypto';
import { createContractClient, requestSession } from '../../dev/apiClient';

export function generateEmail() {
  return `${randomUUID()}@example.test`;
}

/** Each test client claims its own IP address, so that tests do not share a rate limit. */
export function generateClientHeaders() {
  return { 'X-Forwarded-For': `2001:db8:${randomInt(9999)}:${randomInt(9999)}::1` };
}

/** An API client that also checks every successful reply against its contract, extra keys included. */
export function createCheckedClient(server, token?) {
  const authorization = token ? { Authorization: `Bearer ${token}` } : {};
  const client = createContractClient(server.url, { ...generateClientHeaders(), ...authorization });

  async function request(endpoint, input?) {
    const reply = await client.request(endpoint, input);
    if (reply.status === 200) assert.deepEqual(reply.body, endpoint.output.parse(reply.body));
    return reply;
  }

  async function call(endpoint, input?) {
    const { status, body } = await request(endpoint, input);
    assert.equal(status, 200, `${endpoint.method} ${endpoint.path}: ${JSON.stringify(body)}`);
    return body;
  }

  /** Resolves with `{ status, code, message, fields }`, and fails if the call succeeds. */
  async function expectRefusal(endpoint, input?) {
    const { status, body } = await request(endpoint, input);
    assert.ok(status >= 400, `${endpoint.method} ${endpoint.path} gave ${status}`);
    return { status, ...body.error };
  }

  return { request, call, expectRefusal };
}

export async function signIn(server, email = generateEmail()) {
  const { token, user } = await requestSession(server, email, generateClientHeaders());
  return { id: user.id, email, token, ...createCheckedClient(server, token) };
}
