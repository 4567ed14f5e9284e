import type { ServerModule } from '../../serverModule';

export const financeModule: ServerModule = {};
