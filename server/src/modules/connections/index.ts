import { connectionsApi } from '@persiana/contracts/connections';
import { defineCommand, defineRoute } from '../../http/route';
import type { ServerModule } from '../../serverModule';
import { removeCredential, saveCredential } from './editCredential';
import { listConnections } from './listConnections';

export { connectIntegration } from './connectIntegration';

export const connectionsModule: ServerModule = {
  routes: [
    defineRoute(connectionsApi.listConnections, listConnections),
    defineCommand(connectionsApi.saveCredential, saveCredential),
    defineCommand(connectionsApi.removeCredential, removeCredential),
  ],
};
