import type { ServerModule } from '../../serverModule';

export const reportsModule: ServerModule = {};
