import { getImagePath, type ImageSize } from '@persiana/contracts/images';
import { getServerUrl } from '../api/serverUrl';

export function getImageUrl(imageId: string, size: ImageSize): string {
  return getServerUrl() + getImagePath(imageId, size);
}
