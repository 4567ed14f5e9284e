/** The signed calls that the payment provider and the messaging service make. */
import { attempt } from 'es-toolkit';
import express, { Router } from 'express';
import { z } from 'zod';
import { idSchema } from '@persiana/contracts/core/fields';
import { getOwnedRow } from '../../db/model';
import { runTransaction } from '../../db/runTransaction';
import { createScope, type Scope } from '../../db/scope';
import { HttpError } from '../../http/errors';
import { inboundMessageSchema } from '../../integrations/messaging';
import type { Runtime } from '../../runtime';
import { connectIntegration } from '../connections';
import { getCallbackPath, type CallbackRole } from './callbackUrl';
import { receiveMessage } from './messages/receiveMessage';
import { Order } from './models';
import { syncOnlinePayment } from './payments/onlinePayment';

const readRawBody = express.raw({ type: () => true, limit: '64kb' });

export function createCallbackRouter(runtime: Runtime): Router {
  const router = Router();

  function addCallback<Input>(
    role: CallbackRole,
    schema: z.ZodType<Input>,
    handle: (scope: Scope, input: Input) => Promise<unknown>,
  ): void {
    router.post(getCallbackPath(role, ':businessId'), readRawBody, async (request, response) => {
      const { headers, body = '' } = request;
      const businessId = idSchema.safeParse(request.params.businessId).data;
      const scope = businessId ? createScope(runtime, businessId) : null;
      const service = scope && (await connectIntegration(scope, role));
      if (!scope || !service?.verifyCallback({ headers, body })) {
        throw new HttpError(401, 'invalid_signature', 'La firma no es válida.');
      }

      const [, payload] = attempt(() => JSON.parse(String(body)));
      const input = schema.safeParse(payload);
      if (!input.success) throw new HttpError(422, 'invalid_input', z.prettifyError(input.error));
      await handle(scope, input.data);
      response.json({});
    });
  }

  // The callback only names the order. Its state is then read from the provider.
  addCallback('payments', z.object({ orderId: idSchema }), async (scope, { orderId }) =>
    syncOnlinePayment(scope, await getOwnedRow(scope, Order, orderId)),
  );
  addCallback('messaging', inboundMessageSchema, (outer, message) =>
    runTransaction(outer, (scope) => receiveMessage(scope, message)),
  );
  return router;
}
