import { useTranslation } from 'react-i18next';
import { storeApi } from '@persiana/contracts/store';
import { StoreEditor } from '@/components/domain/store/StoreEditor';
import { Page, QueryView } from '@/components/ui';
import { useApiQuery } from '@/hooks/useApiQuery';
import { usePermission } from '@/hooks/useWorkspace';

export default function StoreScreen() {
  const { t } = useTranslation('store');
  const query = useApiQuery(storeApi.getStore, {}, { enabled: usePermission('store.manage') });
  if (query.data) return <StoreEditor savedStore={query.data} />;
  return (
    <Page title={t('title')} parent="/more" permission="store.manage">
      <QueryView query={query}>{() => null}</QueryView>
    </Page>
  );
}
