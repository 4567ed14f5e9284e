import { uniq } from 'es-toolkit';
import { RuleViolation } from '@persiana/domain/RuleViolation';
import type { Scope } from '../../db/scope';
import { Image } from './models';

export async function assertImagesAreOwned(
  { businessId, transaction }: Scope,
  imageIds: string[],
): Promise<void> {
  const uniqueIds = uniq(imageIds);
  if (uniqueIds.length === 0) return;
  const ownedCount = await Image.count({ where: { businessId, id: uniqueIds }, transaction });
  if (ownedCount < uniqueIds.length) {
    throw new RuleViolation('unknown_image', 'Una de las imágenes ya no existe. Subila de nuevo.');
  }
}
