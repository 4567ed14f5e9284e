import { imagesApi } from '@persiana/contracts/images';
import { defineRoute } from '../../http/route';
import type { ServerModule } from '../../serverModule';
import { createImageRouter } from './createImageRouter';
import { purgeUnusedPhotosJob } from './purgeUnusedPhotos';
import { uploadImage } from './uploadImage';

export { assertImagesAreOwned } from './assertImagesAreOwned';

export const imagesModule: ServerModule = {
  routes: [defineRoute(imagesApi.uploadImage, uploadImage)],
  createRouter: createImageRouter,
  jobs: [purgeUnusedPhotosJob],
};
