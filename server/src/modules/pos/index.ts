import { posApi } from '@persiana/contracts/pos';
import { defineCommand } from '../../http/route';
import type { ServerModule } from '../../serverModule';
import { confirmSale } from './confirmSale';

export const posModule: ServerModule = {
  routes: [defineCommand(posApi.confirmSale, confirmSale)],
};
