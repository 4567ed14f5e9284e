import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { dashboardApi } from '@persiana/contracts/dashboard';
import { DashboardView } from '@/components/domain/dashboard/DashboardView';
import { InvitationOffers } from '@/components/domain/team/InvitationOffers';
import { AccountButton } from '@/components/shell/AccountButton';
import { BrandMark, Notice, Page, QueryView } from '@/components/ui';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useIsWide } from '@/hooks/useIsWide';
import { useWorkspace } from '@/hooks/useWorkspace';
import { isUnreachableError } from '@/services/api/ApiError';

export default function DashboardScreen() {
  const { t } = useTranslation('dashboard');
  const { business, branch, user } = useWorkspace();
  const query = useApiQuery(dashboardApi.getDashboard, {});
  const hasSideMenu = useIsWide();
  return (
    <Page
      title={business.name}
      subtitle={`${branch.name} · ${user.name}`}
      leading={!hasSideMenu && <BrandMark size={40} />}
      accessory={!hasSideMenu && <AccountButton />}
    >
      <InvitationOffers />
      {query.data === undefined && isUnreachableError(query.error) && (
        <Notice
          message={t('sellOffline.message')}
          action={{ label: t('sellOffline.action'), onPress: () => router.navigate('/sell') }}
        />
      )}
      <QueryView query={query}>{(dashboard) => <DashboardView dashboard={dashboard} />}</QueryView>
    </Page>
  );
}
