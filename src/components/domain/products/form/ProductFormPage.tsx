/** Adds or edits a product. Name, price and stock come first; everything below them is optional. */
import type { Href } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { priceListsApi, type PriceList } from '@persiana/contracts/priceLists';
import type { ProductDefinition, ProductDetail } from '@persiana/contracts/products';
import { productDefinitionSchema } from '@persiana/contracts/productSchemas';
import { UNIT_LABELS, UNITS } from '@persiana/domain/catalog/units';
import { ChoiceField, FormLoader, FormPage, TextField } from '@/components/forms';
import { Panel, Section } from '@/components/ui';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useWorkspace } from '@/hooks/useWorkspace';
import { goBack } from '@/navigation/goBack';
import { showToast } from '@/stores/useFeedbackStore';
import {
  ChannelsSection,
  ClassificationSection,
  CostSection,
  OpeningLotSection,
} from './optionalSections';
import { OptionsPanel } from './OptionsPanel';
import { PhotosSection } from './PhotosSection';
import { buildNewProductDraft, buildVariantDrafts } from './productDraft';
import { useVariantGrid } from './useVariantGrid';
import { BarcodeField, ListPriceFields, PriceAndStockFields } from './variantFields';
import { VariantList } from './VariantList';

interface ProductFormPageProps {
  title: string;
  parent: Href;
  /** Absent for a new product. */
  product?: ProductDetail;
  /** Fills in a new product's barcode. */
  barcode?: string;
  onSave(definition: ProductDefinition): Promise<unknown>;
}

function LoadedFormPage(props: ProductFormPageProps & { priceLists: PriceList[] }) {
  const { title, parent, product, barcode = null, priceLists, onSave } = props;
  const { t } = useTranslation('products');
  const { branch } = useWorkspace();
  const savedVariants = buildVariantDrafts(product, priceLists);
  const form = useSchemaForm(productDefinitionSchema, {
    defaultValues: product
      ? { ...product, variants: savedVariants }
      : buildNewProductDraft(branch.id, priceLists, barcode),
    async onSubmit(definition) {
      await onSave(definition);
      showToast(t('form.saved'));
      goBack(parent);
    },
  });
  const grid = useVariantGrid(form, savedVariants);
  const onlyVariant = grid.options.length === 0 ? grid.rows[0] : undefined;

  return (
    <FormPage
      form={form}
      title={title}
      parent={parent}
      permission="products.edit"
      submitLabel={t('form.submit')}
    >
      <Panel>
        <TextField form={form} name="name" label={t('form.name')} />
        {onlyVariant && (
          <>
            <PriceAndStockFields form={form} index={0} isNew={onlyVariant.isNew} showsHints />
            <BarcodeField form={form} index={0} />
          </>
        )}
        <ChoiceField
          form={form}
          name="unit"
          label={t('form.unit')}
          options={UNITS.map((value) => ({ value, label: UNIT_LABELS[value] }))}
        />
      </Panel>
      <Section title={t('variants.title')}>
        <OptionsPanel grid={grid} />
        {!onlyVariant && <VariantList form={form} rows={grid.rows} priceLists={priceLists} />}
      </Section>
      <CostSection form={form} />
      {onlyVariant && priceLists.length > 1 && (
        <Section title={t('form.listPrices')}>
          <Panel>
            <ListPriceFields form={form} index={0} priceLists={priceLists} />
          </Panel>
        </Section>
      )}
      {onlyVariant?.isNew && <OpeningLotSection form={form} />}
      <ClassificationSection form={form} />
      <PhotosSection form={form} />
      <ChannelsSection form={form} />
    </FormPage>
  );
}

export function ProductFormPage(props: ProductFormPageProps) {
  const query = useApiQuery(priceListsApi.listPriceLists, {});
  return (
    <FormLoader query={query} title={props.title} parent={props.parent} permission="products.edit">
      {({ items }) => <LoadedFormPage {...props} priceLists={items} />}
    </FormLoader>
  );
}
