import { renderPicture } from '../../../support/images';
import { defineBusinessSample } from '../sample';

export const uploadImage = defineBusinessSample(async () => ({ content: await renderPicture() }));
