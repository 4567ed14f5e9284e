import type { ServerModule } from '../../serverModule';

export { connectIntegration } from './connectIntegration';

export const connectionsModule: ServerModule = {};
