import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { productsApi } from '@persiana/contracts/products';
import { GRID_SIZES, sectionSchema, type StoreSection } from '@persiana/contracts/storeConfig';
import { ImagePickerField } from '@/components/domain/images/ImagePickerField';
import { ChoiceField, FormSheet, SelectField, TextField } from '@/components/forms';
import { PillButton } from '@/components/ui';
import type { StoreSheetProps } from '@/hooks/store/useDraftForm';
import { useAction } from '@/hooks/useAction';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { requestConfirmation } from '@/stores/useFeedbackStore';

const SIZE_OPTIONS = GRID_SIZES.map((value) => ({ value, label: String(value) }));
const SORT_ORDERS = ['newest', 'name'] as const;

interface SectionSheetProps extends StoreSheetProps {
  /** One past the last section adds a new one. */
  index: number;
  section: StoreSection;
}

export function SectionSheet({ store, index, section, onClose }: SectionSheetProps) {
  const { t } = useTranslation('store', { keyPrefix: 'sections' });
  const [{ draft, saveDraft }] = useState(store);
  const categories = useApiQuery(productsApi.listCategories, {}).data?.items ?? [];
  const categoryOptions = [
    { value: null, label: t('fields.allProducts') },
    ...categories.map(({ id, name }) => ({ value: id, label: name })),
  ];

  async function replaceSection(replacement: StoreSection[]): Promise<void> {
    const sections = [
      ...draft.sections.slice(0, index),
      ...replacement,
      ...draft.sections.slice(index + 1),
    ];
    await saveDraft({ ...draft, sections });
    onClose();
  }

  const form = useSchemaForm(sectionSchema, {
    defaultValues: section,
    onSubmit: (values) => replaceSection([values]),
  });
  const remove = useAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: t('removal.title', { title: section.title }),
      message: t('removal.message'),
      confirmLabel: t('removal.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) await replaceSection([]);
  });

  return (
    <FormSheet form={form} title={t(`types.${section.type}.name`)} onClose={onClose}>
      <TextField form={form} name="title" label={t('fields.title')} />
      {section.type === 'banner' && (
        <>
          <TextField
            form={form}
            name="subtitle"
            label={t('fields.subtitle')}
            multiline
            isOptional
          />
          <ImagePickerField
            form={form}
            name="imageId"
            label={t('fields.image')}
            hint={t('fields.imageHint')}
            isOptional
          />
          <TextField form={form} name="buttonLabel" label={t('fields.buttonLabel')} isOptional />
          <SelectField
            form={form}
            name="categoryId"
            label={t('fields.buttonTarget')}
            options={categoryOptions}
          />
        </>
      )}
      {section.type === 'productGrid' && (
        <>
          <SelectField
            form={form}
            name="categoryId"
            label={t('fields.category')}
            options={categoryOptions}
          />
          <ChoiceField
            form={form}
            name="sortOrder"
            label={t('fields.sortOrder')}
            options={SORT_ORDERS.map((value) => ({ value, label: t(`fields.${value}`) }))}
          />
          <ChoiceField
            form={form}
            name="productCount"
            label={t('fields.productCount')}
            options={SIZE_OPTIONS}
          />
        </>
      )}
      {section.type === 'text' && (
        <TextField form={form} name="body" label={t('fields.body')} multiline numberOfLines={6} />
      )}
      {index < draft.sections.length && (
        <PillButton variant="danger" label={t('remove')} onPress={remove.run} />
      )}
    </FormSheet>
  );
}
