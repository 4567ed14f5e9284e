import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { purchasingApi, type PriceOffer } from '@persiana/contracts/purchasing';
import { formatQuantityWithUnit } from '@persiana/domain/catalog/units';
import { formatMoney } from '@persiana/domain/numbers/money';
import { formatLot } from '@persiana/domain/stock/formatLot';
import { formatDateTime } from '@persiana/domain/time';
import {
  DetailRow,
  ListRow,
  MoneyRow,
  Notice,
  Panel,
  QueryView,
  RowPanel,
  Section,
} from '@/components/ui';
import { useApiQuery } from '@/hooks/useApiQuery';
import { joinDetails } from '../stock/stockText';
import { RepriceSheet } from './RepriceSheet';

export function ReceiptView({ receiptId }: { receiptId: string }) {
  const { t } = useTranslation(['purchasing', 'stock', 'common']);
  const query = useApiQuery(purchasingApi.getGoodsReceipt, { receiptId });
  const [openOffers, setOpenOffers] = useState<PriceOffer[]>();
  return (
    <QueryView query={query}>
      {({ priceOffers, reference, userName, ...receipt }) => (
        <>
          {priceOffers.length > 0 && (
            <Notice
              tone="caution"
              icon="trending-up"
              message={t('reprice.offer', { count: priceOffers.length })}
              action={{ label: t('reprice.title'), onPress: () => setOpenOffers(priceOffers) }}
            />
          )}
          <Panel>
            <DetailRow label={t('supplier')} value={receipt.supplierName ?? t('noSupplier')} />
            {reference ? <DetailRow label={t('receipt.reference')} value={reference} /> : null}
            <DetailRow label={t('common:branch')} value={receipt.branchName} />
            <DetailRow label={t('receipt.date')} value={formatDateTime(receipt.receivedAt)} />
            {userName ? <DetailRow label={t('receipt.receivedBy')} value={userName} /> : null}
            <MoneyRow label={t('receipt.total')} variant="figure" amount={receipt.total} />
          </Panel>
          <Section title={t('stock:lines.title')}>
            <RowPanel>
              {receipt.lines.map((line, index) => (
                <ListRow
                  key={index}
                  title={line.name}
                  subtitle={joinDetails([
                    line.unitCost !== null &&
                      t('receipt.costOf', { cost: formatMoney(line.unitCost) }),
                    formatLot(line),
                  ])}
                  value={formatQuantityWithUnit(line.quantity, line.unit)}
                />
              ))}
            </RowPanel>
          </Section>
          {openOffers && (
            <RepriceSheet
              receiptId={receiptId}
              offers={openOffers}
              onClose={() => setOpenOffers(undefined)}
            />
          )}
        </>
      )}
    </QueryView>
  );
}
