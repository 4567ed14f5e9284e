import assert from 'node:assert/strict';
import { test } from 'node:test';
import { authApi } from '@persiana/contracts/auth';
import { readSignInCode } from '../../../dev/standIns/mail';
import { createShop } from '../../support/shop';
import { setUpTestServer } from '../../support/testServer';
import { createCheckedClient, generateEmail, signIn } from '../../support/users';

const server = setUpTestServer();

async function requestCode(email = generateEmail()) {
  const client = createCheckedClient(server);
  await client.call(authApi.requestSignInCode, { email });
  const code = readSignInCode(server.standIns.mailbox, email.trim());
  return { client, email, code, wrongCode: code === '000000' ? '111111' : '000000' };
}

test('a new address gets an account with no business', async () => {
  const { client, email, code } = await requestCode();
  const { user, business } = await client.call(authApi.verifySignInCode, { email, code });
  assert.deepEqual([user.role, user.branchIds, business], ['admin', [], null]);
});

test('a returning user is recognized whatever the case and spacing of the address', async () => {
  const shop = await createShop(server);
  const { client, email, code } = await requestCode(` ${shop.admin.email.toUpperCase()} `);
  const { user } = await client.call(authApi.verifySignInCode, { email, code });
  assert.deepEqual([user.id, user.branchIds], [shop.admin.id, [shop.branchId]]);
});

test('a code works once', async () => {
  const { client, email, code } = await requestCode();
  const replies = await Promise.all(
    [1, 2, 3].map(() => client.request(authApi.verifySignInCode, { email, code })),
  );
  assert.deepEqual(replies.map((reply) => reply.status).sort(), [200, 422, 422]);
});

test('five wrong attempts invalidate the code', async () => {
  const { client, email, code, wrongCode } = await requestCode();
  for (let attempt = 0; attempt < 5; attempt += 1) {
    await client.expectRefusal(authApi.verifySignInCode, { email, code: wrongCode });
  }
  const refusal = await client.expectRefusal(authApi.verifySignInCode, { email, code });
  assert.equal(refusal.code, 'code_expired');
});

test('an expired code is refused', async () => {
  const { client, email, code } = await requestCode();
  await server.pool.query(
    "UPDATE sign_in_codes SET expires_at = expires_at - interval '10 minutes' WHERE email = $1",
    [email],
  );
  const refusal = await client.expectRefusal(authApi.verifySignInCode, { email, code });
  assert.equal(refusal.code, 'code_expired');
});

test('the sixth code for one address is rate-limited', async () => {
  const email = generateEmail();
  for (let count = 0; count < 5; count += 1) await requestCode(email);
  const client = createCheckedClient(server);
  assert.equal((await client.expectRefusal(authApi.requestSignInCode, { email })).status, 429);
});

test('the sixty-first code from one IP address is rate-limited', async () => {
  const client = createCheckedClient(server);
  const replies = await Promise.all(
    Array.from({ length: 61 }, () =>
      client.request(authApi.requestSignInCode, { email: generateEmail() }),
    ),
  );
  assert.equal(replies.filter((reply) => reply.status === 429).length, 1);
});

test('a mail failure is reported instead of pretending that the code was sent', async () => {
  server.standIns.switches.mail.mode = 'fail';
  const refusal = await createCheckedClient(server).expectRefusal(authApi.requestSignInCode, {
    email: generateEmail(),
  });
  assert.deepEqual([refusal.status, refusal.code], [503, 'mail_failed']);
});

test('signing out revokes the token', async () => {
  const user = await signIn(server);
  await user.call(authApi.signOutUser);
  assert.equal((await user.expectRefusal(authApi.getSession)).status, 401);
});

test('a token reaches neither the database nor the log', async () => {
  const user = await signIn(server);
  await user.call(authApi.getSession);
  const { rows } = await server.pool.query('SELECT * FROM sessions');
  assert.ok(server.logLines.some((line) => line.includes('/auth/session')));
  assert.ok(!JSON.stringify([rows, server.logLines]).includes(user.token));
});
