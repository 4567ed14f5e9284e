import type { ServerModule } from '../../serverModule';

export const customersModule: ServerModule = {};
