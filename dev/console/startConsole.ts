import { once } from 'node:events';
import type { Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import express from 'express';
import { z } from 'zod';
import { STAND_IN_MODES } from '../standIns/standIn';
import type { DevServer } from '../startDevServer';
import { createPaymentPageRouter } from './createPaymentPageRouter';
import { createStoreServicesRouter } from './createStoreServicesRouter';
import { renderConsolePage } from './renderConsolePage';

const modeChangeSchema = z.object({ mode: z.enum(STAND_IN_MODES) });

/** Listens on loopback only, because it shows everyone's sign-in codes. */
export async function startConsole(devServer: DevServer, port: number): Promise<Server> {
  const { standIns } = devServer;
  const app = express();
  app.use(createPaymentPageRouter(standIns.payments), createStoreServicesRouter(devServer));
  app.get('/', (_request, response) => void response.send(renderConsolePage(standIns)));

  app.get('/mail', (request, response) => {
    const { to } = request.query;
    const messages = standIns.mailbox.listMessages(typeof to === 'string' ? to : undefined);
    response.json(messages.map(({ subject, text }) => ({ subject, text })));
  });

  app.put('/stand-ins/:role', express.json(), (request, response) => {
    const roles = Object.keys(standIns.switches);
    const control = Object.values(standIns.switches).find(
      ({ role }) => role === request.params.role,
    );
    const change = modeChangeSchema.safeParse(request.body);
    if (!control) {
      response.status(404).json({ error: `role must be one of ${roles.join(', ')}` });
    } else if (!change.success) {
      response.status(422).json({ error: `mode must be one of ${STAND_IN_MODES.join(', ')}` });
    } else {
      control.mode = change.data.mode;
      response.json({ role: control.role, mode: control.mode });
    }
  });

  app.put('/stand-ins/tax/letter-rule', express.json(), (request, response) => {
    standIns.tax.enforcesLetter = request.body?.isEnforced === true;
    response.json({ isEnforced: standIns.tax.enforcesLetter });
  });

  const server = app.listen(port, '127.0.0.1');
  await once(server, 'listening');
  standIns.payments.pageOrigin = `http://localhost:${(server.address() as AddressInfo).port}`;
  return server;
}
