import { purchasingApi } from '@persiana/contracts/purchasing';
import { defineCommand, defineRoute } from '../../http/route';
import type { ServerModule } from '../../serverModule';
import { listRestockItems } from './listRestockItems';
import { listSuppliers } from './listSuppliers';
import { getGoodsReceipt, listGoodsReceipts } from './readGoodsReceipts';
import { receiveTypedGoods } from './receiveGoods';
import { repriceReceivedGoods } from './repriceReceivedGoods';
import { createSupplier, updateSupplier } from './saveSupplier';

export { receiveGoods } from './receiveGoods';

export const purchasingModule: ServerModule = {
  routes: [
    defineRoute(purchasingApi.listSuppliers, listSuppliers),
    defineCommand(purchasingApi.createSupplier, createSupplier),
    defineCommand(purchasingApi.updateSupplier, updateSupplier),
    defineRoute(purchasingApi.listGoodsReceipts, listGoodsReceipts),
    defineRoute(purchasingApi.getGoodsReceipt, getGoodsReceipt),
    defineCommand(purchasingApi.receiveGoods, receiveTypedGoods),
    defineCommand(purchasingApi.repriceReceivedGoods, repriceReceivedGoods),
    defineRoute(purchasingApi.listRestockItems, listRestockItems),
  ],
};
