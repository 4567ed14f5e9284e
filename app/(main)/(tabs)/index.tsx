import { dashboardApi } from '@persiana/contracts/dashboard';
import { DashboardView } from '@/components/domain/dashboard/DashboardView';
import { InvitationOffers } from '@/components/domain/team/InvitationOffers';
import { AccountButton } from '@/components/shell/AccountButton';
import { BrandMark, Page, QueryView } from '@/components/ui';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useIsWide } from '@/hooks/useIsWide';
import { useWorkspace } from '@/hooks/useWorkspace';

export default function DashboardScreen() {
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
      <QueryView query={query}>{(dashboard) => <DashboardView dashboard={dashboard} />}</QueryView>
    </Page>
  );
}
