import { dashboardApi } from '@persiana/contracts/dashboard';
import { defineRoute } from '../../http/route';
import type { ServerModule } from '../../serverModule';
import { getDashboard } from './getDashboard';

export const dashboardModule: ServerModule = {
  routes: [defineRoute(dashboardApi.getDashboard, getDashboard)],
};
