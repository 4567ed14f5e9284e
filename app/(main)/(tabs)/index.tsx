import { dashboardApi } from '@persiana/contracts/dashboard';
import { DashboardView } from '@/components/domain/dashboard/DashboardView';
import { Page, QueryView } from '@/components/ui';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useWorkspace } from '@/hooks/useWorkspace';

export default function DashboardScreen() {
  const { business, branch, user } = useWorkspace();
  const query = useApiQuery(dashboardApi.getDashboard, {});
  return (
    <Page title={business.name} subtitle={`${branch.name} · ${user.name}`}>
      <QueryView query={query}>{(dashboard) => <DashboardView dashboard={dashboard} />}</QueryView>
    </Page>
  );
}
