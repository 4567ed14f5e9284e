import type { ServerModule } from '../../serverModule';

export const overridesModule: ServerModule = {};
