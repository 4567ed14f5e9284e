import { Router, type Request, type Response } from 'express';
import { idSchema } from '@persiana/contracts/core/fields';
import { UNSUBSCRIBE_LABEL } from '@persiana/domain/campaigns/campaignMail';
import { runTransaction } from '../../../db/runTransaction';
import { createScope, queryRows } from '../../../db/scope';
import { sql } from '../../../db/sql';
import type { Runtime } from '../../../runtime';
import { unsubscribeCustomer } from '../../customers';
import { renderUnsubscribePage } from './renderUnsubscribePage';

export const UNSUBSCRIBE_PATH = '/baja';

/** The token of a test message, which has no customer behind it. */
export const TEST_MESSAGE_TOKEN = 'prueba';

const TEST_MESSAGE_PAGE = renderUnsubscribePage({
  title: 'Este fue un correo de prueba',
  message: 'En la campaña, este enlace le permite a cada cliente dejar de recibir promociones.',
});

const INVALID_LINK_PAGE = renderUnsubscribePage({
  title: 'El enlace no es válido',
  message: 'Abrilo completo desde el correo, o respondé ese correo para pedir la baja.',
});

interface Subscription {
  businessId: string;
  businessName: string;
  customerId: string;
  email: string | null;
}

async function findSubscription(runtime: Runtime, token: string) {
  if (!idSchema.safeParse(token).success) return undefined;
  const [subscription] = await queryRows<Subscription>(
    runtime.sequelize,
    sql`
      SELECT r.business_id, b.name AS business_name, r.customer_id, r.email
      FROM campaign_recipients r JOIN businesses b ON b.id = r.business_id
      WHERE r.unsubscribe_token = ${token}`,
  );
  return subscription;
}

/** Mail scanners follow links, so a GET only asks. The button and one-click clients send a POST. */
export function createUnsubscribeRouter(runtime: Runtime): Router {
  function createHandler(renderPage: (subscription: Subscription) => string | Promise<string>) {
    return async (request: Request<{ token: string }>, response: Response) => {
      const subscription = await findSubscription(runtime, request.params.token);
      response.set('Cache-Control', 'no-store');
      if (subscription) response.send(await renderPage(subscription));
      else response.status(404).send(INVALID_LINK_PAGE);
    };
  }

  const askConfirmation = createHandler(({ businessName }) =>
    renderUnsubscribePage({
      title: '¿Querés darte de baja?',
      message: `Vas a dejar de recibir promociones de ${businessName}.`,
      buttonLabel: UNSUBSCRIBE_LABEL,
    }),
  );

  const applyUnsubscription = createHandler(async (subscription) => {
    await runTransaction(createScope(runtime, subscription.businessId), (scope) =>
      unsubscribeCustomer(scope, subscription),
    );
    return renderUnsubscribePage({
      title: 'Listo, te diste de baja',
      message: `${subscription.businessName} no te va a mandar más promociones.`,
    });
  });

  return Router()
    .all(
      `${UNSUBSCRIBE_PATH}/${TEST_MESSAGE_TOKEN}`,
      (_request, response) => void response.send(TEST_MESSAGE_PAGE),
    )
    .get(`${UNSUBSCRIBE_PATH}/:token`, askConfirmation)
    .post(`${UNSUBSCRIBE_PATH}/:token`, applyUnsubscription);
}
