/** Everything about one product: on its own screen on a phone, beside the list on a computer. */
import { useTranslation } from 'react-i18next';
import { productsApi, type ProductDetail } from '@persiana/contracts/products';
import { describeAttributes } from '@persiana/domain/catalog/variantName';
import { formatMoney } from '@persiana/domain/numbers/money';
import { formatVatRate } from '@persiana/domain/tax/vat';
import {
  AppText,
  DetailRow,
  ListRow,
  Notice,
  Panel,
  PillButton,
  QueryView,
  RowPanel,
  Section,
} from '@/components/ui';
import { useAction } from '@/hooks/useAction';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useSendCommand } from '@/hooks/useSendCommand';
import { usePermission } from '@/hooks/useWorkspace';
import { requestConfirmation } from '@/stores/useFeedbackStore';
import { ProductStockPanel } from '../../stock/ProductStockPanel';
import { PricesSection } from './PricesSection';
import { ProductSummaryPanel } from './ProductSummaryPanel';

function DataSections({ product }: { product: ProductDetail }) {
  const { t } = useTranslation('products');
  const { sku, supplier, description, variants } = product;
  const plainVariant = variants.find(({ attrs }) => describeAttributes(attrs) === '');
  return (
    <>
      {!plainVariant && (
        <Section title={t('variants.title')}>
          <RowPanel>
            {variants.map(({ variantId, attrs, barcode, price }) => (
              <ListRow
                key={variantId}
                title={describeAttributes(attrs)}
                subtitle={barcode ?? t('detail.noBarcode')}
                value={formatMoney(price)}
              />
            ))}
          </RowPanel>
        </Section>
      )}
      <Section title={t('detail.data')}>
        <Panel>
          {plainVariant?.barcode ? (
            <DetailRow label={t('form.barcode')} value={plainVariant.barcode} variant="number" />
          ) : null}
          {sku ? <DetailRow label={t('form.sku')} value={sku} variant="number" /> : null}
          {supplier ? <DetailRow label={t('groups.supplier')} value={supplier} /> : null}
          <DetailRow label={t('form.vatRate')} value={formatVatRate(product.vatRate)} />
          {description ? <AppText color="muted">{description}</AppText> : null}
        </Panel>
      </Section>
    </>
  );
}

export function ProductView({ productId }: { productId: string }) {
  const { t } = useTranslation('products');
  const canEdit = usePermission('products.edit');
  const query = useApiQuery(productsApi.getProduct, { productId });
  const setArchived = useSendCommand(productsApi.setProductArchived);
  const restoreProduct = useAction(() => setArchived({ productId, isArchived: false }));
  const archiveProduct = useAction(async (name: string) => {
    const isConfirmed = await requestConfirmation({
      title: t('archive.title', { name }),
      message: t('archive.body'),
      confirmLabel: t('archive.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) await setArchived({ productId, isArchived: true });
  });

  return (
    <QueryView query={query}>
      {(product) => (
        <>
          {product.isArchived && (
            <Notice
              tone="caution"
              icon="archive-outline"
              message={t('archive.notice')}
              action={
                canEdit ? { label: t('archive.restore'), onPress: restoreProduct.run } : undefined
              }
            />
          )}
          <ProductSummaryPanel product={product} />
          <PricesSection product={product} />
          <ProductStockPanel product={product} />
          <DataSections product={product} />
          {canEdit && !product.isArchived && (
            <PillButton
              variant="danger"
              icon="archive-outline"
              label={t('archive.action')}
              loading={archiveProduct.isPending}
              onPress={() => archiveProduct.run(product.name)}
            />
          )}
        </>
      )}
    </QueryView>
  );
}
