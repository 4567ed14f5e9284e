import { imagesApi } from '@persiana/contracts/images';
import { callApi } from '@/services/api/callApi';
import { generateId } from '@/services/generateId';
import { pickImage, type ImageSource } from '@/services/images/pickImage';
import { useAction } from '../useAction';

/** The action that lets the user pick a picture, and uploads it. */
export function useImageUpload(
  onUploaded: (imageId: string) => void,
  { isProductPhoto = false } = {},
) {
  return useAction(async (source: ImageSource) => {
    const content = await pickImage(source);
    if (content === null) return;
    const { id } = await callApi(imagesApi.uploadImage, {
      commandId: generateId(),
      content,
      isProductPhoto,
    });
    onUploaded(id);
  });
}
