import type { ServerModule } from '../../serverModule';

export const productImportModule: ServerModule = {};
