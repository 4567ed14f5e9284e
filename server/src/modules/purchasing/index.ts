import type { ServerModule } from '../../serverModule';

export const purchasingModule: ServerModule = {};
