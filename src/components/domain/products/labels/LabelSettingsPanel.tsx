import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { LABEL_FORMATS, labelsApi } from '@persiana/contracts/labels';
import { ChoiceField, SwitchField } from '@/components/forms';
import { Notice, Panel } from '@/components/ui';
import { usePriceLists } from '@/hooks/prices/usePriceLists';
import type { LabelList } from '@/hooks/products/useLabelList';
import type { AppForm } from '@/hooks/useSchemaForm';
import { usePermission } from '@/hooks/useWorkspace';
import { PriceListField } from '../../prices/PriceListField';

export const labelSettingsSchema = labelsApi.renderLabels.input.omit({ items: true });

interface LabelSettingsPanelProps {
  form: AppForm<z.input<typeof labelSettingsSchema>>;
  list: LabelList;
}

export function LabelSettingsPanel({ form, list }: LabelSettingsPanelProps) {
  const { t } = useTranslation('products');
  const canEdit = usePermission('products.edit');
  const hasSeveralLists = usePriceLists().length > 1;
  const format = useWatch({ control: form.control, name: 'format' });
  const printsBarcode = format !== 'shelf';
  return (
    <Panel>
      <ChoiceField
        form={form}
        name="format"
        label={t('labels.format')}
        hint={t(`labels.formatHints.${format}`)}
        options={LABEL_FORMATS.map((value) => ({ value, label: t(`labels.formats.${value}`) }))}
      />
      {hasSeveralLists && (
        <PriceListField form={form} name="priceListId" label={t('labels.priceList')} />
      )}
      {printsBarcode && (
        <SwitchField form={form} name="showsPrice" label={t('labels.showsPrice')} />
      )}
      {printsBarcode && list.missingBarcodeCount > 0 && (
        <Notice
          tone="caution"
          message={t('labels.missingBarcodes', { count: list.missingBarcodeCount })}
          action={
            canEdit
              ? { label: t('labels.generateBarcodes'), onPress: list.generateBarcodes.run }
              : undefined
          }
        />
      )}
    </Panel>
  );
}
