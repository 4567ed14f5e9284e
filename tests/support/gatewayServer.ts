import { createHmac } from 'node:crypto';
import { once } from 'node:events';
import express from 'express';

/**
 * Serves a stand-in over HTTP as docs/integrations.md describes, on loopback. It checks the signature
 * with its own code, so that the client is tested against the document and not against itself.
 */
export async function startGatewayServer(operations, credential) {
  const app = express().post(
    '/:operation',
    express.text({ type: 'application/json' }),
    async (request, response) => {
      const signature = createHmac('sha256', credential)
        .update(`${request.get('X-Persiana-Timestamp')}.${request.body}`)
        .digest('hex');
      const isAuthentic =
        request.get('Authorization') === `Bearer ${credential}` &&
        request.get('X-Persiana-Signature') === signature;
      if (!isAuthentic) return response.sendStatus(401);
      try {
        response.json(await operations[request.params.operation](JSON.parse(request.body)));
      } catch {
        response.sendStatus(502);
      }
    },
  );
  const server = app.listen(0, '127.0.0.1');
  await once(server, 'listening');
  return {
    url: `http://127.0.0.1:${server.address().port}`,
    stop: () => server.close().closeAllConnections(),
  };
}

export function createTaxOperations(tax) {
  return {
    authorizeInvoice: (document) => tax.authorizeInvoice(document),
    getLastNumber: async (series) => ({ number: await tax.getLastNumber(series) }),
    consultDocument: async (key) => ({ authorization: await tax.consultDocument(key) }),
    lookupTaxId: async ({ cuit }) => ({ taxpayer: await tax.lookupTaxId(cuit) }),
  };
}
