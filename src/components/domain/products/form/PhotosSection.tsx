import { without } from 'es-toolkit';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { MAX_PHOTO_COUNT } from '@persiana/contracts/productSchemas';
import { AppText, IconAction, Panel, PillButton, Row, Section, Stack } from '@/components/ui';
import { useImageUpload } from '@/hooks/images/useImageUpload';
import { Thumbnail } from '../../images/Thumbnail';
import type { ProductForm } from './productDraft';

const PHOTO_SIZE = 96;

export function PhotosSection({ form }: { form: ProductForm }) {
  const { t } = useTranslation('products');
  const imageIds = useWatch({ control: form.control, name: 'imageIds' }) ?? [];
  const setImageIds = (ids: string[]) => form.setValue('imageIds', ids, { shouldDirty: true });
  // Reads the form again, because photos may be removed or reordered during an upload.
  const appendImage = (imageId: string) =>
    setImageIds([...(form.getValues('imageIds') ?? []), imageId]);
  const upload = useImageUpload(appendImage, { isProductPhoto: true });

  function renderPhoto(imageId: string, index: number) {
    const position = index + 1;
    const otherIds = without(imageIds, imageId);
    return (
      <Stack key={imageId} gap="none" align="center">
        <Thumbnail imageId={imageId} size={PHOTO_SIZE} />
        <Row gap="none">
          {index > 0 && (
            <IconAction
              variant="plain"
              icon="star-outline"
              label={t('images.makeCover', { position })}
              onPress={() => setImageIds([imageId, ...otherIds])}
            />
          )}
          <IconAction
            variant="plain"
            icon="trash-outline"
            color="bad"
            label={t('images.removePhoto', { position })}
            onPress={() => setImageIds(otherIds)}
          />
        </Row>
      </Stack>
    );
  }

  return (
    <Section title={t('images.title')}>
      <Panel>
        {imageIds.length > 0 && <Row wrap>{imageIds.map(renderPhoto)}</Row>}
        {imageIds.length < MAX_PHOTO_COUNT && (
          <Row wrap>
            <PillButton
              variant="secondary"
              icon="image-outline"
              label={t('images.addPhoto')}
              loading={upload.isPending}
              onPress={() => upload.run('library')}
            />
            {Platform.OS !== 'web' && (
              <IconAction
                icon="camera-outline"
                label={t('images.takePhoto')}
                disabled={upload.isPending}
                onPress={() => upload.run('camera')}
              />
            )}
          </Row>
        )}
        <AppText variant="caption">{t('images.hint', { maximum: MAX_PHOTO_COUNT })}</AppText>
      </Panel>
    </Section>
  );
}
