import { useTranslation } from 'react-i18next';
import { posApi } from '@persiana/contracts/pos';
import { CounterSettingsForm } from '@/components/domain/pos/settings/CounterSettingsForm';
import { Page, QueryView } from '@/components/ui';
import { useApiQuery } from '@/hooks/useApiQuery';

export default function CounterSettingsScreen() {
  const { t } = useTranslation('pos');
  const query = useApiQuery(posApi.getCounterSettings, {});
  if (query.data) return <CounterSettingsForm key={query.data.version} settings={query.data} />;
  return (
    <Page isNarrow title={t('settings.title')} parent="/settings" permission="business.manage">
      <QueryView query={query}>{() => null}</QueryView>
    </Page>
  );
}
