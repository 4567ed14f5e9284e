import type { ServerModule } from '../../serverModule';

export const promotionsModule: ServerModule = {};
