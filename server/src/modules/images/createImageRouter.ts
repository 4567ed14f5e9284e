import { Router } from 'express';
import { z } from 'zod';
import { idSchema } from '@persiana/contracts/core/fields';
import { IMAGE_SIZES } from '@persiana/contracts/images';
import { createNotFoundError } from '../../http/errors';
import { Image } from './models';

const requestSchema = z.object({ imageId: idSchema, size: z.enum(IMAGE_SIZES).default('medium') });

export function createImageRouter(): Router {
  return Router().get('/images/:imageId', async (request, response) => {
    const { data } = requestSchema.safeParse({ ...request.query, ...request.params });
    const image = data && (await Image.findByPk(data.imageId, { attributes: [data.size] }));
    if (!data || !image) throw createNotFoundError();
    response
      .type('webp')
      .set('Cache-Control', 'public, max-age=31536000, immutable')
      .send(image[data.size]);
  });
}
