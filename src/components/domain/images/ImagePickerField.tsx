/** A form field whose value is the id of one uploaded picture, or null. */
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useFormField, type FieldBinding } from '@/components/forms';
import { FieldFrame, IconAction, PillButton, Row, type FieldFrameProps } from '@/components/ui';
import { useImageUpload } from '@/hooks/images/useImageUpload';
import { Thumbnail } from './Thumbnail';

const PREVIEW_SIZE = 72;

export function ImagePickerField<Values extends FieldValues>({
  form,
  name,
  ...frame
}: FieldBinding<Values> & FieldFrameProps) {
  const { t } = useTranslation('products');
  const { value, onChange, error } = useFormField({ form, name });
  const upload = useImageUpload(onChange);
  return (
    <FieldFrame {...frame} error={error}>
      <Row wrap role="group" aria-label={frame.label}>
        {value ? <Thumbnail imageId={value} size={PREVIEW_SIZE} /> : null}
        <PillButton
          variant="secondary"
          icon="image-outline"
          label={t(value ? 'images.replace' : 'images.choose')}
          loading={upload.isPending}
          onPress={() => upload.run('library')}
        />
        {value ? (
          <IconAction
            icon="trash-outline"
            color="bad"
            label={t('images.remove')}
            onPress={() => onChange(null)}
          />
        ) : null}
      </Row>
    </FieldFrame>
  );
}
