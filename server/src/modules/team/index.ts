import type { ServerModule } from '../../serverModule';

export const teamModule: ServerModule = {};
