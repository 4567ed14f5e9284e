import type { ServerModule } from '../../serverModule';

export const campaignsModule: ServerModule = {};
