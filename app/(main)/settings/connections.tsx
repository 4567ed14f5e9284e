import { useTranslation } from 'react-i18next';
import { connectionsApi } from '@persiana/contracts/connections';
import { ConnectionPanel } from '@/components/domain/taxSettings/ConnectionPanel';
import { AppText, Page, QueryView } from '@/components/ui';
import { useApiQuery } from '@/hooks/useApiQuery';

export default function ConnectionsScreen() {
  const { t } = useTranslation('taxSettings');
  const query = useApiQuery(connectionsApi.listConnections, {});
  return (
    <Page isNarrow title={t('connections.title')} parent="/settings" permission="business.manage">
      <AppText color="muted">{t('connections.intro')}</AppText>
      <QueryView query={query}>
        {({ items }) =>
          items.map((connection) => (
            <ConnectionPanel key={connection.role} connection={connection} />
          ))
        }
      </QueryView>
    </Page>
  );
}
