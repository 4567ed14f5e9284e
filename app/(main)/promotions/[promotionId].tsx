import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { promotionsApi } from '@persiana/contracts/promotions';
import { PromotionFormPage } from '@/components/domain/promotions/PromotionFormPage';
import { FormLoader } from '@/components/forms';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useSendCommand } from '@/hooks/useSendCommand';

export default function EditPromotionScreen() {
  const { t } = useTranslation('promotions');
  const { promotionId } = useLocalSearchParams<{ promotionId: string }>();
  const query = useApiQuery(promotionsApi.getPromotion, { promotionId });
  const updatePromotion = useSendCommand(promotionsApi.updatePromotion);
  return (
    <FormLoader query={query} title={t('edit')} parent="/promotions" permission="promotions.manage">
      {(promotion) => (
        <PromotionFormPage
          title={t('edit')}
          promotion={promotion}
          onSave={(definition) =>
            updatePromotion({ ...definition, promotionId, version: promotion.version })
          }
        />
      )}
    </FormLoader>
  );
}
