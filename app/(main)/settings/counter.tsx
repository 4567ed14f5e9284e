import { useTranslation } from 'react-i18next';
import { posApi } from '@persiana/contracts/pos';
import { CounterSettingsForm } from '@/components/domain/pos/settings/CounterSettingsForm';
import { FormLoader } from '@/components/forms';
import { useApiQuery } from '@/hooks/useApiQuery';

export default function CounterSettingsScreen() {
  const { t } = useTranslation('pos');
  const query = useApiQuery(posApi.getCounterSettings, {});
  return (
    <FormLoader
      query={query}
      title={t('settings.title')}
      parent="/settings"
      permission="business.manage"
    >
      {(settings) => <CounterSettingsForm settings={settings} />}
    </FormLoader>
  );
}
