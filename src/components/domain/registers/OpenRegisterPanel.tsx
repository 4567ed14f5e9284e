import { useTranslation } from 'react-i18next';
import { registersApi } from '@persiana/contracts/registers';
import { FormFooter, MoneyField } from '@/components/forms';
import { AppText, Notice, Panel } from '@/components/ui';
import { useApiForm } from '@/hooks/useApiForm';
import { useWorkspace } from '@/hooks/useWorkspace';
import { useConnectionStore } from '@/stores/useConnectionStore';
import { BanknoteCounter } from './BanknoteCounter';

export function OpenRegisterPanel() {
  const { t } = useTranslation('registers');
  const { branch } = useWorkspace();
  const isOnline = useConnectionStore((state) => state.isOnline);
  const form = useApiForm(registersApi.openRegister, { defaultValues: { branchId: branch.id } });
  return (
    <Panel>
      <AppText variant="heading">{t('open.title')}</AppText>
      <AppText color="muted">{t('open.body')}</AppText>
      {!isOnline && (
        <Notice tone="caution" icon="cloud-offline-outline" message={t('open.offline')} />
      )}
      <MoneyField form={form} name="openingFloat" label={t('open.openingFloat')} submitsOnEnter />
      <BanknoteCounter
        onCount={(total) => form.setValue('openingFloat', total, { shouldValidate: true })}
      />
      <FormFooter form={form} submitLabel={t('open.submit')} />
    </Panel>
  );
}
