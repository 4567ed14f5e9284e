/** One variant of the grid. Its barcode and list prices open on demand, or when one has an error. */
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { PriceList } from '@persiana/contracts/priceLists';
import { formatAttributes, type VariantAttributes } from '@persiana/domain/catalog/variantName';
import { AppText, IconAction, Panel, PillButton, Row, Stack } from '@/components/ui';
import {
  BarcodeField,
  ListPriceFields,
  PriceAndStockFields,
  type VariantFieldProps,
} from './variantFields';

interface VariantPanelProps extends VariantFieldProps {
  attrs: VariantAttributes;
  isNew: boolean;
  hasDetailError: boolean;
  priceLists: PriceList[];
}

export function VariantPanel({
  form,
  index,
  attrs,
  isNew,
  hasDetailError,
  priceLists,
}: VariantPanelProps) {
  const { t } = useTranslation('products');
  const [isExpanded, setIsExpanded] = useState(false);
  if (!isExpanded && hasDetailError) setIsExpanded(true);
  const name = formatAttributes(attrs);

  function copyPricesToAll(): void {
    const { price, listPrices } = form.getValues(`variants.${index}`);
    form.getValues('variants').forEach((_variant, otherIndex) => {
      form.setValue(`variants.${otherIndex}.price`, price, { shouldDirty: true });
      form.setValue(`variants.${otherIndex}.listPrices`, listPrices, { shouldDirty: true });
      form.clearErrors(`variants.${otherIndex}.price`);
    });
  }

  return (
    <Panel role="group" aria-label={name} gap="sm">
      <Row>
        <Stack fill>
          <AppText variant="heading">{name}</AppText>
        </Stack>
        <IconAction
          variant="plain"
          icon={isExpanded ? 'chevron-up' : 'chevron-down'}
          label={t('variants.showDetails', { name })}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      </Row>
      <PriceAndStockFields form={form} index={index} isNew={isNew} />
      {isExpanded && (
        <>
          <BarcodeField form={form} index={index} />
          <ListPriceFields form={form} index={index} priceLists={priceLists} />
        </>
      )}
      {index === 0 && (
        <PillButton
          variant="text"
          icon="copy-outline"
          label={t('variants.copyPrices')}
          onPress={copyPricesToAll}
        />
      )}
    </Panel>
  );
}
