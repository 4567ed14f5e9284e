import type { Dashboard } from '@persiana/contracts/dashboard';
import { Columns, Stack } from '@/components/ui';
import { DueTasksSection } from '../crm/DueTasksSection';
import { AttentionSection } from './AttentionSection';
import { BranchesSection } from './BranchesSection';
import { DashboardTiles } from './DashboardTiles';
import { FirstStepsSection } from './FirstStepsSection';
import { RecentDaysSection } from './RecentDaysSection';
import { RegistersSection } from './RegistersSection';
import { TodayPanel } from './TodayPanel';

const MIN_COLUMN_WIDTH = 400;

export function DashboardView({ dashboard }: { dashboard: Dashboard }) {
  return (
    <>
      <FirstStepsSection pendingSteps={dashboard.pendingSteps} />
      <Columns minWidth={MIN_COLUMN_WIDTH} gap="lg">
        <TodayPanel dashboard={dashboard} />
        <DashboardTiles dashboard={dashboard} />
      </Columns>
      <Columns minWidth={MIN_COLUMN_WIDTH} gap="lg">
        <Stack gap="lg">
          <BranchesSection dashboard={dashboard} />
          <AttentionSection items={dashboard.attention} />
        </Stack>
        <Stack gap="lg">
          <DueTasksSection />
          <RecentDaysSection dashboard={dashboard} />
          <RegistersSection dashboard={dashboard} />
        </Stack>
      </Columns>
    </>
  );
}
