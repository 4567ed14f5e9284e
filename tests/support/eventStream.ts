import { createParser } from 'eventsource-parser';
import { EVENT_STREAM_PATH } from '@persiana/contracts/core/events';

/** Opens a user's event stream and collects its change events until the server ends it. */
export async function openEventStream(server, user) {
  const response = await fetch(server.url + EVENT_STREAM_PATH, {
    headers: { Authorization: `Bearer ${user.token}` },
  });
  const stream = { status: response.status, events: [], isClosed: false };
  const parser = createParser({ onEvent: ({ data }) => stream.events.push(...JSON.parse(data)) });
  const markClosed = () => (stream.isClosed = true);
  response.body
    .pipeThrough(new TextDecoderStream())
    .pipeTo(new WritableStream({ write: (chunk) => parser.feed(chunk) }))
    .then(markClosed, markClosed);
  return stream;
}
