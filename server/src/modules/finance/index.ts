import { financeApi } from '@persiana/contracts/finance';
import { defineCommand, defineRoute } from '../../http/route';
import type { ServerModule } from '../../serverModule';
import { exportCashFlow, getCashFlow } from './cashFlow';
import { FINANCE_CHECKS } from './checks';
import { createEntry } from './createEntry';
import { exportEntries, listEntries } from './readEntries';
import { voidEntry } from './voidEntry';

export const financeModule: ServerModule = {
  routes: [
    defineCommand(financeApi.createEntry, createEntry),
    defineCommand(financeApi.voidEntry, voidEntry),
    defineRoute(financeApi.listEntries, listEntries),
    defineRoute(financeApi.exportEntries, exportEntries),
    defineRoute(financeApi.getCashFlow, getCashFlow),
    defineRoute(financeApi.exportCashFlow, exportCashFlow),
  ],
  checks: FINANCE_CHECKS,
};
