import { useTranslation } from 'react-i18next';
import { businessApi } from '@persiana/contracts/business';
import { FormPage, RateField, SwitchField, TextField } from '@/components/forms';
import { ListRow, Panel, RowPanel, Section } from '@/components/ui';
import { useApiForm } from '@/hooks/useApiForm';
import { useWorkspace } from '@/hooks/useWorkspace';
import { goBack } from '@/navigation/goBack';
import { showToast } from '@/stores/useFeedbackStore';

export default function BusinessSettingsScreen() {
  const { t } = useTranslation('settings');
  const { business } = useWorkspace();
  const form = useApiForm(businessApi.updateBusinessSettings, {
    defaultValues: business,
    onSuccess() {
      showToast(t('saved'));
      goBack('/settings');
    },
  });
  return (
    <FormPage
      form={form}
      title={t('links.business.title')}
      parent="/settings"
      permission="business.manage"
    >
      <Panel>
        <TextField form={form} name="name" label={t('business.name')} />
      </Panel>
      <Section title={t('business.selling')}>
        <Panel>
          <SwitchField
            form={form}
            name="allowsNegativeStock"
            label={t('business.allowsNegativeStock')}
            hint={t('business.allowsNegativeStockHint')}
          />
          <RateField
            form={form}
            name="maxDiscountRate"
            label={t('business.maxDiscountRate')}
            hint={t('business.maxDiscountRateHint')}
          />
        </Panel>
      </Section>
      <Section title={t('business.plan')}>
        <RowPanel>
          <ListRow
            icon="ribbon-outline"
            title={business.plan === 'fixed' ? t('business.fixedPlan') : business.plan}
            subtitle={t('business.planHint')}
          />
        </RowPanel>
      </Section>
    </FormPage>
  );
}
