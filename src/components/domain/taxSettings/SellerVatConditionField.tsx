import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { SELLER_VAT_CONDITIONS, VAT_CONDITION_LABELS } from '@persiana/domain/tax/vatCondition';
import { ChoiceField, type FieldBinding } from '@/components/forms';

const OPTIONS = SELLER_VAT_CONDITIONS.map((value) => ({
  value,
  label: VAT_CONDITION_LABELS[value],
}));

export function SellerVatConditionField<Values extends FieldValues>(binding: FieldBinding<Values>) {
  const { t } = useTranslation('taxSettings');
  return <ChoiceField {...binding} label={t('vatCondition')} options={OPTIONS} />;
}
