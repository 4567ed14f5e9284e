import { compact } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { productsApi, type PriceChange } from '@persiana/contracts/products';
import { describeAttributes } from '@persiana/domain/catalog/variantName';
import { formatMoney, type Centavos } from '@persiana/domain/numbers/money';
import { formatDateTime } from '@persiana/domain/time';
import { AppText, DataList, MessageView, Sheet } from '@/components/ui';
import { usePagedQuery } from '@/hooks/useApiQuery';

interface PriceHistorySheetProps {
  productId: string;
  onClose(): void;
}

export function PriceHistorySheet({ productId, onClose }: PriceHistorySheetProps) {
  const { t } = useTranslation('products');
  const query = usePagedQuery(productsApi.listPriceChanges, { productId });
  const formatPrice = (price: Centavos | null) =>
    price === null ? t('history.automatic') : formatMoney(price);
  const describeChange = ({ attrs, priceListName, reason, userName }: PriceChange) =>
    compact([
      describeAttributes(attrs),
      priceListName,
      t(`history.reasons.${reason}`),
      userName,
    ]).join(' · ');
  return (
    <Sheet title={t('history.title')} onClose={onClose} scrolls={false}>
      <DataList
        query={query}
        empty={
          <MessageView
            icon="time-outline"
            title={t('history.emptyTitle')}
            body={t('history.emptyBody')}
          />
        }
        columns={[
          {
            title: t('history.columns.date'),
            render: ({ changedAt }) => formatDateTime(changedAt),
          },
          { title: t('history.columns.detail'), flex: 2, render: describeChange },
          { title: t('columns.price'), isNumeric: true, render: ({ price }) => formatPrice(price) },
        ]}
        describeItem={(change) => ({
          title: formatDateTime(change.changedAt),
          subtitle: describeChange(change),
          value: formatPrice(change.price),
          status: (
            <AppText variant="caption">
              {t('history.previous', { price: formatPrice(change.previousPrice) })}
            </AppText>
          ),
        })}
      />
    </Sheet>
  );
}
