import { z } from 'zod';
import { defineEndpoint } from './core/endpoint';
import { idSchema } from './core/fields';

export const IMAGE_SIZES = ['small', 'medium', 'large'] as const;
export type ImageSize = (typeof IMAGE_SIZES)[number];

const MAX_IMAGE_MEGABYTES = 12;
const MAX_BASE64_LENGTH = (MAX_IMAGE_MEGABYTES * 1024 * 1024 * 4) / 3;

/** Where the server serves an image, with no sign-in. */
export function getImagePath(imageId: string, size: ImageSize): string {
  return `/images/${imageId}?size=${size}`;
}

export const imagesApi = {
  uploadImage: defineEndpoint({
    method: 'POST',
    path: '/images',
    summary: 'Store a picture, which is then public at GET /images/{id}?size=small|medium|large',
    access: 'products.edit',
    input: z.object({
      commandId: idSchema,
      content: z
        .string()
        .min(1)
        .max(MAX_BASE64_LENGTH, `La imagen puede pesar hasta ${MAX_IMAGE_MEGABYTES} MB.`)
        .describe('A JPEG, PNG or WebP file in base64'),
      isProductPhoto: z.boolean().default(false),
    }),
    output: z.object({ id: idSchema }),
    maxBodyBytes: MAX_BASE64_LENGTH + 1024,
    timeoutMs: 90_000,
  }),
};
