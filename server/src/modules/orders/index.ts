import type { ServerModule } from '../../serverModule';

export const ordersModule: ServerModule = {};
