import type { ServerModule } from '../../serverModule';

export const crmModule: ServerModule = {};
