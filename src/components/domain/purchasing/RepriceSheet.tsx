import { useTranslation } from 'react-i18next';
import { purchasingApi, type PriceOffer } from '@persiana/contracts/purchasing';
import { formatMoney } from '@persiana/domain/numbers/money';
import { FormSheet, MoneyField } from '@/components/forms';
import { AppText } from '@/components/ui';
import { useApiForm } from '@/hooks/useApiForm';
import { showToast } from '@/stores/useFeedbackStore';

interface RepriceSheetProps {
  receiptId: string;
  offers: PriceOffer[];
  onClose(): void;
}

export function RepriceSheet({ receiptId, offers, onClose }: RepriceSheetProps) {
  const { t } = useTranslation('purchasing');
  const form = useApiForm(purchasingApi.repriceReceivedGoods, {
    defaultValues: {
      receiptId,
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
