import type { ServerModule } from '../../serverModule';

export const imagesModule: ServerModule = {};
