import type { ServerModule } from '../../serverModule';

export const stockCountsModule: ServerModule = {};
