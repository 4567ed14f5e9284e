import type { ServerModule } from '../../serverModule';

export const quotesModule: ServerModule = {};
