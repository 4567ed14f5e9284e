import type { ServerModule } from '../../serverModule';

export const wholesaleModule: ServerModule = {};
