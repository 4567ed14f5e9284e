import { offlineSalesApi } from '@persiana/contracts/offlineSales';
import { salesApi } from '@persiana/contracts/sales';
import { confirmSale } from './sales';

/** A handed-over sale at a price that was never in force. */
export function createHeldSale(shop, product) {
  return confirmSale(shop, [{ ...product, price: product.price / 2 }], { isHandedOver: true });
}

export async function listOpenReviews(shop) {
  return (await shop.admin.call(offlineSalesApi.listSaleReviews)).items;
}

export async function listRecordedSales(shop) {
  return (await shop.admin.call(salesApi.listSales)).items;
}
