import { useTranslation } from 'react-i18next';
import { purchasingApi, type PriceOffer } from '@persiana/contracts/purchasing';
import { formatMoney } from '@persiana/domain/numbers/money';
import { FormSheet, MoneyField, SwitchField } from '@/components/forms';
import { AppText } from '@/components/ui';
import { usePriceLists } from '@/hooks/prices/usePriceLists';
import { useApiForm } from '@/hooks/useApiForm';
import { showToast } from '@/stores/useFeedbackStore';

interface RepriceSheetProps {
  receiptId: string;
  offers: PriceOffer[];
  onClose(): void;
}

export function RepriceSheet({ receiptId, offers, onClose }: RepriceSheetProps) {
  const { t } = useTranslation(['purchasing', 'prices']);
  const hasSeveralLists = usePriceLists().length > 1;
  const form = useApiForm(purchasingApi.repriceReceivedGoods, {
    defaultValues: {
      receiptId,
      includesOtherLists: true,
      prices: offers.map(({ variantId, suggestedPrice }) => ({ variantId, price: suggestedPrice })),
    },
    onSuccess() {
      showToast(t('reprice.saved'));
      onClose();
    },
  });
  return (
    <FormSheet
      form={form}
      title={t('reprice.title')}
      submitLabel={t('reprice.submit')}
      onClose={onClose}
    >
      <AppText color="muted">{t('reprice.body')}</AppText>
      {hasSeveralLists && (
        <SwitchField
          form={form}
          name="includesOtherLists"
          label={t('prices:reprice.includesOtherLists')}
          hint={t('reprice.otherListsHint')}
        />
      )}
      {offers.map((offer, index) => (
        <MoneyField
          key={offer.variantId}
          form={form}
          name={`prices.${index}.price`}
          label={offer.name}
          hint={t('reprice.hint', {
            price: formatMoney(offer.price),
            previousCost: formatMoney(offer.previousCost),
            cost: formatMoney(offer.cost),
          })}
        />
      ))}
    </FormSheet>
  );
}
