import type { ServerModule } from '../../serverModule';
import { TOTALS_CHECKS } from './totals/checks';
import { foldPendingTotalsJob } from './totals/foldPendingTotals';

export const reportsModule: ServerModule = {
  jobs: [foldPendingTotalsJob],
  checks: TOTALS_CHECKS,
};
