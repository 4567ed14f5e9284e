import sharp from 'sharp';
import type { ParsedInputOf } from '@persiana/contracts/core/endpoint';
import { imagesApi, type ImageSize } from '@persiana/contracts/images';
import { RuleViolation } from '@persiana/domain/RuleViolation';
import { generateId } from '../../db/model';
import { runTransaction } from '../../db/runTransaction';
import type { RequestContext } from '../../http/context';
import { runIdempotently } from '../../http/runIdempotently';
import { Image } from './models';

const ACCEPTED_FORMATS = ['jpeg', 'png', 'webp'];
const MAX_INPUT_PIXELS = 110_000_000;
const LONGEST_SIDE_PIXELS: Record<ImageSize, number> = { small: 160, medium: 640, large: 1600 };

/** Re-encoding also drops the metadata, such as where a photo was taken. */
async function encodeSizes(file: Buffer): Promise<Record<ImageSize, Buffer>> {
  const source = sharp(file, { autoOrient: true, limitInputPixels: MAX_INPUT_PIXELS });
  const { format } = await source.metadata();
  if (!ACCEPTED_FORMATS.includes(format)) throw new Error(`Unsupported image format "${format}"`);

  function encodeSize(size: ImageSize): Promise<Buffer> {
    const side = LONGEST_SIDE_PIXELS[size];
    return source
      .clone()
      .resize(side, side, { fit: 'inside', withoutEnlargement: true })
      .webp()
      .toBuffer();
  }
  return {
    small: await encodeSize('small'),
    medium: await encodeSize('medium'),
    large: await encodeSize('large'),
  };
}

/** Encodes before the transaction opens, so that no connection is held meanwhile. */
export async function uploadImage(
  context: RequestContext,
  input: ParsedInputOf<typeof imagesApi.uploadImage>,
) {
  const sizes = await encodeSizes(Buffer.from(input.content, 'base64')).catch(() => {
    const message = 'No pudimos leer la imagen. Elegí un archivo JPG, PNG o WebP.';
    throw new RuleViolation('unreadable_image', message, 'content');
  });
  return runTransaction(context, (scope) =>
    runIdempotently(scope, imagesApi.uploadImage, input, async () => {
      const id = generateId();
      await Image.create(
        { id, businessId: scope.businessId, isProductPhoto: input.isProductPhoto, ...sizes },
        { transaction: scope.transaction, returning: false },
      );
      return { id };
    }),
  );
}
