import { once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

/** A local SMTP server that collects the parsed messages, and closes when the test ends. */
export async function startSmtpServer(testContext) {
  const messages = [];
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, _session, callback) {
      simpleParser(stream).then((message) => {
        messages.push(message);
        callback();
      }, callback);
    },
  });
  const listener = smtp.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  testContext.after(() => smtp.close());
  return { url: `smtp://127.0.0.1:${listener.address().port}`, messages };
}
