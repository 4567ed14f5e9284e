import { useTranslation } from 'react-i18next';
import { promotionsApi } from '@persiana/contracts/promotions';
import { PromotionFormPage } from '@/components/domain/promotions/PromotionFormPage';
import { useSendCommand } from '@/hooks/useSendCommand';

export default function NewPromotionScreen() {
  const { t } = useTranslation('promotions');
  const createPromotion = useSendCommand(promotionsApi.createPromotion);
  return <PromotionFormPage title={t('add')} onSave={createPromotion} />;
}
