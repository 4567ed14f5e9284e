import type { ServerModule } from '../../serverModule';

export const storeModule: ServerModule = {};
