import type { ServerModule } from '../../serverModule';

export const refundsModule: ServerModule = {};
