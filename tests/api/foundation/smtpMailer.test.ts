import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createSmtpMailer } from '@persiana/server/integrations/smtpMailer';
import { startSmtpServer } from '../../support/smtpServer';

async function deliverMessage(testContext, message) {
  const smtp = await startSmtpServer(testContext);
  await createSmtpMailer(smtp.url, 'hola@example.test').send({
    to: 'ana@example.test',
    ...message,
  });
  return smtp.messages[0];
}

test('a message arrives by SMTP with its accents intact', async (testContext) => {
  const message = await deliverMessage(testContext, { subject: 'Código', text: 'Ñandú' });
  assert.deepEqual(
    [message.from.value[0].address, message.to.text, message.subject, message.text.trim()],
    ['hola@example.test', 'ana@example.test', 'Código', 'Ñandú'],
  );
});

test('line breaks in a subject or a sender name add no header', async (testContext) => {
  const text = 'Hola\r\nX-Injected: yes';
  const message = await deliverMessage(testContext, { subject: text, senderName: text, text });
  assert.equal(message.headers.has('x-injected'), false);
});
