import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PROMOTION_KINDS, type PromotionKind } from '@persiana/contracts/promotions';
import { PromotionList } from '@/components/domain/promotions/PromotionList';
import { ChoiceChips, Page } from '@/components/ui';

export default function PromotionsScreen() {
  const { t } = useTranslation('promotions');
  const [kind, setKind] = useState<PromotionKind>();
  return (
    <Page
      title={t('title')}
      parent="/more"
      permission="promotions.manage"
      scrolls={false}
      actions={[{ label: t('add'), icon: 'add', onPress: () => router.push('/promotions/new') }]}
    >
      <ChoiceChips
        scrolls
        label={t('filter.label')}
        options={[undefined, ...PROMOTION_KINDS].map((value) => ({
          value,
          label: t(`filter.${value ?? 'all'}`),
        }))}
        value={kind}
        onChange={setKind}
      />
      <PromotionList kind={kind} />
    </Page>
  );
}
