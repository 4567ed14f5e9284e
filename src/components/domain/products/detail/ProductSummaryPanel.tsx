import { compact, uniq } from 'es-toolkit';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import type { ProductDetail } from '@persiana/contracts/products';
import { UNIT_LABELS } from '@persiana/domain/catalog/units';
import { formatMoney } from '@persiana/domain/numbers/money';
import { AppText, FittedAmount, Panel, PillButton, Row, Stack, StatusTag } from '@/components/ui';
import { usePermission } from '@/hooks/useWorkspace';
import { Thumbnail } from '../../images/Thumbnail';

const COVER_SIZE = 104;

export function ProductSummaryPanel({ product }: { product: ProductDetail }) {
  const { t } = useTranslation('products');
  const canEdit = usePermission('products.edit');
  const { id, unit, isStoreVisible, isWholesaleVisible, isArchived } = product;
  const [coverId = null, ...otherImageIds] = product.imageIds;
  const prices = uniq(product.variants.map(({ price }) => price));
  const groupNames = compact([product.category, product.brand]).join(' · ');
  return (
    <Panel>
      <Row gap="lg">
        <Thumbnail imageId={coverId} size={COVER_SIZE} />
        <Stack fill gap="xs">
          <AppText variant="heading">{product.name}</AppText>
          {groupNames ? <AppText variant="caption">{groupNames}</AppText> : null}
          <Stack gap="none">
            {prices.length > 1 && <AppText variant="caption">{t('detail.fromPrice')}</AppText>}
            <FittedAmount variant="figure" color="deep" value={formatMoney(Math.min(...prices))} />
            {unit !== 'unit' && (
              <AppText variant="caption">
                {t('detail.perUnit', { unit: UNIT_LABELS[unit].toLowerCase() })}
              </AppText>
            )}
          </Stack>
        </Stack>
      </Row>
      {otherImageIds.length > 0 && (
        <Row wrap>
          {otherImageIds.map((imageId) => (
            <Thumbnail key={imageId} imageId={imageId} />
          ))}
        </Row>
      )}
      {!isArchived && (isStoreVisible || isWholesaleVisible) && (
        <Row wrap>
          {isStoreVisible && (
            <StatusTag tone="good" icon="storefront" label={t('channels.store')} />
          )}
          {isWholesaleVisible && (
            <StatusTag tone="info" icon="cube" label={t('channels.wholesale')} />
          )}
        </Row>
      )}
      <Row>
        {canEdit && (
          <PillButton
            fill
            icon="create-outline"
            label={t('detail.edit')}
            onPress={() => router.push(`/products/${id}/edit`)}
          />
        )}
        {!isArchived && (
          <PillButton
            fill
            variant="secondary"
            icon="print-outline"
            label={t('labels.title')}
            onPress={() => router.push(`/products/labels?productIds=${id}`)}
          />
        )}
      </Row>
    </Panel>
  );
}
