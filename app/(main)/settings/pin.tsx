import { useTranslation } from 'react-i18next';
import { overridesApi } from '@persiana/contracts/overrides';
import { ManagerPinList } from '@/components/domain/overrides/ManagerPinList';
import { OwnPinPanel } from '@/components/domain/overrides/OwnPinPanel';
import { Page, QueryView } from '@/components/ui';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useWorkspace } from '@/hooks/useWorkspace';

export default function PinScreen() {
  const { t } = useTranslation('overrides');
  const { user } = useWorkspace();
  const query = useApiQuery(overridesApi.listManagers, {});
  return (
    <Page isNarrow title={t('pin.title')} parent="/settings" permission="sales.override">
      <QueryView query={query}>
        {({ managers }) => (
          <>
            <OwnPinPanel hasPin={managers.some(({ id, hasPin }) => id === user.id && hasPin)} />
            <ManagerPinList managers={managers.filter(({ id }) => id !== user.id)} />
          </>
        )}
      </QueryView>
    </Page>
  );
}
