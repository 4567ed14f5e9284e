import { wholesaleApi } from '@persiana/contracts/wholesale';
import { defineCommand, defineRoute } from '../../http/route';
import type { ServerModule } from '../../serverModule';
import { observeOrders, withLockedOrder } from '../orders';
import { WHOLESALE_CHECKS } from './checks';
import {
  acceptAffiliation,
  endAffiliation,
  requestAffiliation,
} from './crossing/changeAffiliation';
import {
  getAffiliatedSupplier,
  listAffiliatedSuppliers,
  listResellers,
  searchListedSuppliers,
} from './crossing/readAffiliations';
import { listLinkedVariants } from './crossing/readLinks';
import {
  getSupplierInvoicePdf,
  getSupplierOrder,
  listSupplierOrders,
} from './crossing/readSupplierOrders';
import { followShipmentsJob } from './dropship/followShipments';
import { forwardOrder, reserveUnsentLines } from './dropship/forwardOrder';
import { getDropshipPlan } from './dropship/getDropshipPlan';
import { handleOrderChange } from './dropship/handleOrderChange';
import { linkProducts } from './links/linkProducts';
import { applySupplierPriceChanges, listSupplierPriceChanges } from './links/supplierPriceChanges';
import { unlinkSupplierProducts } from './links/unlinkSupplierProducts';
import { unlinkVariant } from './links/unlinkVariant';
import {
  countSupplierProducts,
  listSupplierCatalog,
  listSupplierCategories,
  previewWholesaleList,
  quoteSupplierItems,
} from './readCatalog';
import { cancelSupplierOrder } from './supplierOrders/cancelSupplierOrder';
import { placeSupplierOrder } from './supplierOrders/placeSupplierOrder';
import { receiveSupplierOrder } from './supplierOrders/receiveSupplierOrder';
import { getSupplierProfile, saveSupplierProfile } from './supplierProfile';

export { buildDropshipStockSql, buildIsOrphanedSql } from './crossing/supplierCatalog';

observeOrders(handleOrderChange);

export const wholesaleModule: ServerModule = {
  routes: [
    defineRoute(wholesaleApi.getSupplierProfile, getSupplierProfile),
    defineCommand(wholesaleApi.saveSupplierProfile, saveSupplierProfile),
    defineRoute(wholesaleApi.searchListedSuppliers, searchListedSuppliers),
    defineCommand(wholesaleApi.requestAffiliation, requestAffiliation),
    defineRoute(wholesaleApi.listResellers, listResellers),
    defineRoute(wholesaleApi.listAffiliatedSuppliers, listAffiliatedSuppliers),
    defineRoute(wholesaleApi.getAffiliatedSupplier, getAffiliatedSupplier),
    defineCommand(wholesaleApi.acceptAffiliation, acceptAffiliation),
    defineCommand(wholesaleApi.endAffiliation, endAffiliation),

    defineRoute(wholesaleApi.previewWholesaleList, previewWholesaleList),
    defineRoute(wholesaleApi.listSupplierCatalog, listSupplierCatalog),
    defineRoute(wholesaleApi.countSupplierProducts, countSupplierProducts),
    defineRoute(wholesaleApi.listSupplierCategories, listSupplierCategories),
    defineRoute(wholesaleApi.quoteSupplierItems, quoteSupplierItems),
    defineCommand(wholesaleApi.linkProducts, linkProducts),
    defineRoute(wholesaleApi.listLinkedVariants, listLinkedVariants),
    defineCommand(wholesaleApi.unlinkVariant, unlinkVariant),
    defineCommand(wholesaleApi.unlinkSupplierProducts, unlinkSupplierProducts),
    defineRoute(wholesaleApi.listSupplierPriceChanges, listSupplierPriceChanges),
    defineCommand(wholesaleApi.applySupplierPriceChanges, applySupplierPriceChanges),

    defineCommand(wholesaleApi.placeSupplierOrder, placeSupplierOrder),
    defineRoute(wholesaleApi.listSupplierOrders, listSupplierOrders),
    defineRoute(wholesaleApi.getSupplierOrder, getSupplierOrder),
    defineRoute(wholesaleApi.getSupplierInvoicePdf, getSupplierInvoicePdf),
    defineCommand(wholesaleApi.cancelSupplierOrder, cancelSupplierOrder),
    defineCommand(wholesaleApi.receiveSupplierOrder, receiveSupplierOrder),
    defineRoute(wholesaleApi.getDropshipPlan, getDropshipPlan),
    defineCommand(wholesaleApi.forwardOrder, forwardOrder),
    defineCommand(wholesaleApi.reserveUnsentLines, withLockedOrder(reserveUnsentLines)),
  ],
  jobs: [followShipmentsJob],
  checks: WHOLESALE_CHECKS,
};
