/** Lets a developer act as a customer who writes, as the carrier, and as a domain's owner. */
import { randomUUID } from 'node:crypto';
import express, { Router } from 'express';
import { html } from '@persiana/domain/text/html';
import { getCallbackPath } from '@persiana/server/modules/orders/callbackUrl';
import { sweepOrdersJob } from '@persiana/server/modules/orders/sweepOrders';
import { postCallback } from '../standIns/signedCallbacks';
import type { DevServer } from '../startDevServer';
import { renderConsoleLayout } from './renderConsoleLayout';

const MAX_LISTED_REPLIES = 10;

async function renderPage({ pool, standIns }: DevServer): Promise<string> {
  const businesses = await pool.query<{ id: string; name: string }>(
    'SELECT id, name FROM businesses ORDER BY created_at',
  );
  const replies = (await standIns.messaging.listReplies()).slice(-MAX_LISTED_REPLIES).reverse();
  const shipments = (await standIns.shipping.listShipments()).filter(
    (shipment) => !shipment.isDelivered,
  );
  const body = html`<p><a href="/">Back to the console</a></p>
    <h2>Inbound message</h2>
    <form method="post" action="/store/messages">
      <label>Name <input name="name" value="Sofía Ruiz" /></label>
      <label>Phone <input name="phone" value="+54 9 341 555-0199" required /></label>
      <label
        >Text <input name="text" value="Hola! 2 yerbas de 1kg y una gaseosa grande" required
      /></label>
      <label
        >To
        <select name="businessId">
          ${businesses.rows.map(({ id, name }) => html`<option value="${id}">${name}</option>`)}
        </select></label
      >
      <button>Send</button>
    </form>
    <h2>DNS</h2>
    <p>
      Give the store a domain such as <code>ceibo.localhost</code>, then copy its TXT record here.
    </p>
    <form method="post" action="/store/dns-records">
      <label>Record name <input name="name" required /></label>
      <label>Record value <input name="value" required /></label>
      <button>Create TXT record</button>
    </form>
    <h2>Shipments in transit (${shipments.length})</h2>
    ${shipments.map(
      ({ trackingCode, recipient }) =>
        html`<form method="post" action="/store/deliveries">
          ${trackingCode} · ${recipient.name}
          <button name="trackingCode" value="${trackingCode}">Deliver</button>
        </form>`,
    )}
    <h2>Latest replies to customers</h2>
    ${replies.map(
      ({ phone, text }) =>
        html`<article>
          <b>${phone}</b>
          <pre>${text}</pre>
        </article>`,
    )}`;
  return renderConsoleLayout('Store services', body);
}

export function createStoreServicesRouter(server: DevServer): Router {
  const { domain, shipping } = server.standIns;
  const router = Router().use('/store', express.urlencoded());
  router.get('/store', async (_request, response) => void response.send(await renderPage(server)));

  router.post('/store/messages', async (request, response) => {
    const { businessId, ...message } = request.body;
    const url = server.url + getCallbackPath('messaging', encodeURIComponent(businessId));
    const status = await postCallback(url, { id: randomUUID(), ...message });
    if (status === 200) response.redirect(303, '/store');
    else response.status(status).send(`The server refused the message with status ${status}`);
  });

  router.post('/store/dns-records', async ({ body }, response) => {
    await domain.createTxtRecord({ name: body.name.trim(), value: body.value.trim() });
    response.redirect(303, '/store');
  });

  router.post('/store/deliveries', async ({ body }, response) => {
    await shipping.markDelivered(body.trackingCode);
    await sweepOrdersJob.run(server.runtime);
    response.redirect(303, '/store');
  });

  return router;
}
