import type { Dashboard } from '@persiana/contracts/dashboard';
import { Columns, Stack } from '@/components/ui';
import { DueTasksSection } from '../crm/DueTasksSection';
import { AttentionSection } from './AttentionSection';
import { DashboardTiles } from './DashboardTiles';
import { BranchesSection, RecentDaysSection, RegistersSection } from './figureSections';
import { FirstStepsSection } from './FirstStepsSection';
import { TodayPanel } from './TodayPanel';

export function DashboardView({ dashboard }: { dashboard: Dashboard }) {
  return (
    <>
      <TodayPanel dashboard={dashboard} />
      <FirstStepsSection pendingSteps={dashboard.pendingSteps} />
      <DashboardTiles dashboard={dashboard} />
      <Columns minWidth={340} gap="lg">
        <Stack gap="lg">
          <BranchesSection dashboard={dashboard} />
          <RecentDaysSection dashboard={dashboard} />
        </Stack>
        <Stack gap="lg">
          <AttentionSection items={dashboard.attention} />
          <DueTasksSection />
          <RegistersSection dashboard={dashboard} />
        </Stack>
      </Columns>
    </>
  );
}
