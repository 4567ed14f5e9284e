import { useTranslation } from 'react-i18next';
import { registersApi } from '@persiana/contracts/registers';
import { FormFooter, MoneyField } from '@/components/forms';
import { AppText, Panel } from '@/components/ui';
import { useApiForm } from '@/hooks/useApiForm';
import { useWorkspace } from '@/hooks/useWorkspace';

export function OpenRegisterPanel() {
  const { t } = useTranslation('registers');
  const { branch } = useWorkspace();
  const form = useApiForm(registersApi.openRegister, { defaultValues: { branchId: branch.id } });
  return (
    <Panel>
      <AppText variant="heading">{t('open.title')}</AppText>
      <AppText color="muted">{t('open.body')}</AppText>
      <MoneyField form={form} name="openingFloat" label={t('open.openingFloat')} submitsOnEnter />
      <FormFooter form={form} submitLabel={t('open.submit')} />
    </Panel>
  );
}
