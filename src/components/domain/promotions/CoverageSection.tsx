/** The categories and products that a promotion covers. */
import { unionBy } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { VariantMatch } from '@persiana/contracts/products';
import type { PromotionDetail } from '@persiana/contracts/promotions';
import { MultiChoiceField } from '@/components/forms';
import { AppText, IconAction, Panel, PillButton, Row, Section, Stack } from '@/components/ui';
import { useProductGroups } from '@/hooks/products/useProductGroups';
import { VariantSearchSheet } from '../products/VariantSearchSheet';
import type { PromotionForm } from './promotionDraft';

interface CoverageSectionProps {
  form: PromotionForm;
  promotion?: PromotionDetail;
}

export function CoverageSection({ form, promotion }: CoverageSectionProps) {
  const { t } = useTranslation('promotions');
  const [products, setProducts] = useState(promotion?.products ?? []);
  const [isSearchOpen, setIsSearchOpen] = useState(false);
  // A covered category stays listed even after its last product is gone.
  const categories = unionBy(
    useProductGroups().categories,
    promotion?.categories ?? [],
    ({ id }) => id,
  );

  function changeProducts(nextProducts: PromotionDetail['products']): void {
    setProducts(nextProducts);
    form.setValue(
      'productIds',
      nextProducts.map(({ id }) => id),
      { shouldDirty: true },
    );
  }

  function addProduct({ productId, productName }: VariantMatch): void {
    changeProducts(unionBy(products, [{ id: productId, name: productName }], ({ id }) => id));
    setIsSearchOpen(false);
  }

  return (
    <Section title={t('form.coverage')}>
      <Panel>
        <AppText color="muted">{t('form.coverageHint')}</AppText>
        {categories.length > 0 && (
          <MultiChoiceField
            form={form}
            name="categoryIds"
            label={t('form.categories')}
            options={categories.map(({ id, name }) => ({ value: id, label: name }))}
          />
        )}
        {products.map(({ id, name }) => (
          <Row key={id}>
            <Stack fill>
              <AppText variant="strong">{name}</AppText>
            </Stack>
            <IconAction
              variant="plain"
              icon="close"
              label={t('form.removeProduct', { name })}
              onPress={() => changeProducts(products.filter((product) => product.id !== id))}
            />
          </Row>
        ))}
        <PillButton
          variant="secondary"
          icon="add"
          label={t('form.addProduct')}
          onPress={() => setIsSearchOpen(true)}
        />
      </Panel>
      {isSearchOpen && (
        <VariantSearchSheet onPick={addProduct} onClose={() => setIsSearchOpen(false)} />
      )}
    </Section>
  );
}
