import type { ServerModule } from '../../serverModule';

export const transfersModule: ServerModule = {};
