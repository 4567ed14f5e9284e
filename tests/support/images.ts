import sharp from 'sharp';
import { imagesApi } from '@persiana/contracts/images';

/** A plain PNG in base64. */
export async function renderPicture({ width = 8, height = 8 } = {}) {
  const picture = sharp({ create: { width, height, channels: 3, background: 'teal' } });
  return (await picture.png().toBuffer()).toString('base64');
}

export async function uploadPicture(shop, dimensions = {}) {
  const { id } = await shop.admin.call(imagesApi.uploadImage, {
    content: await renderPicture(dimensions),
    isProductPhoto: true,
  });
  return id;
}
