/** Says that suppliers have repriced linked products, and applies all the new prices at once. */
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { wholesaleApi } from '@persiana/contracts/wholesale';
import { formatMoney } from '@persiana/domain/numbers/money';
import { AppText, ListRow, Notice, PillButton, RowPanel, Sheet } from '@/components/ui';
import { useAction } from '@/hooks/useAction';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useSendCommand } from '@/hooks/useSendCommand';
import { showToast } from '@/stores/useFeedbackStore';

export function PriceChangesNotice() {
  const { t } = useTranslation('wholesale');
  const [isOpen, setIsOpen] = useState(false);
  const query = useApiQuery(wholesaleApi.listSupplierPriceChanges, {});
  const sendChanges = useSendCommand(wholesaleApi.applySupplierPriceChanges);
  const apply = useAction(async (checksum: string) => {
    await sendChanges({ checksum }).finally(query.refetch);
    showToast(t('priceChanges.done'));
    setIsOpen(false);
  });
  if (!query.data?.changeCount) return null;

  const { items, changeCount, checksum } = query.data;
  return (
    <>
      <Notice
        tone="caution"
        icon="pricetags"
        message={t('priceChanges.notice', { count: changeCount })}
        action={{ label: t('priceChanges.open'), onPress: () => setIsOpen(true) }}
      />
      {isOpen && (
        <Sheet
          title={t('priceChanges.title')}
          onClose={() => setIsOpen(false)}
          footer={
            <PillButton
              label={t('priceChanges.apply', { count: changeCount })}
              loading={apply.isPending}
              onPress={() => apply.run(checksum)}
            />
          }
        >
          <AppText color="muted">{t('priceChanges.explanation')}</AppText>
          <RowPanel>
            {items.map((change) => (
              <ListRow
                key={change.id}
                title={change.name}
                subtitle={t('priceChanges.supplierPrice', {
                  before: formatMoney(change.supplierPrice),
                  after: formatMoney(change.newSupplierPrice),
                })}
                value={formatMoney(change.newPrice)}
                status={
                  <AppText variant="caption">
                    {t('priceChanges.previousPrice', { price: formatMoney(change.price) })}
                  </AppText>
                }
              />
            ))}
          </RowPanel>
          {changeCount > items.length && (
            <AppText color="muted">
              {t('priceChanges.more', { count: changeCount - items.length })}
            </AppText>
          )}
        </Sheet>
      )}
    </>
  );
}
