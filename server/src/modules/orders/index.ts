import { ordersApi } from '@persiana/contracts/orders';
import { defineCommand, defineRoute } from '../../http/route';
import type { ServerModule } from '../../serverModule';
import { acceptOrder } from './acceptOrder';
import { cancelOrder, cancelOrderAsUser } from './cancelOrder';
import { ORDER_CHECKS } from './checks';
import { createCallbackRouter } from './createCallbackRouter';
import { fulfilOrder } from './fulfilOrder';
import { getOrder } from './getOrder';
import { countUnreadOrders, listOrders } from './listOrders';
import { confirmOrderLines } from './messages/confirmOrderLines';
import { proposeOrderLines } from './messages/proposeOrderLines';
import { pasteOrderMessage } from './messages/receiveMessage';
import { listOrderDestinations, moveOrder } from './moveOrder';
import { mailShopperJob, replyToShopperJob } from './notifyShopper';
import { lockOrder, withLockedOrder } from './orderAccess';
import {
  startOnlinePayment,
  syncOnlinePayment,
  syncOnlinePaymentJob,
} from './payments/onlinePayment';
import { recordOrderPayment } from './payments/recordOrderPayment';
import { refundOnlinePaymentJob } from './payments/refundPayment';
import { prepareOrder } from './prepareOrder';
import { markOrderRead } from './recordOrderEvent';
import { sweepOrdersJob } from './sweepOrders';
import { syncShipmentJob } from './syncShipment';

export { cancelOrder, fulfilOrder, lockOrder, startOnlinePayment, syncOnlinePayment };
export { attemptServiceCall } from './attemptServiceCall';
export { getCallbackUrl } from './callbackUrl';
export { changeOrderStatus } from './changeOrderStatus';
export { createOrder, lockOrderCreation } from './createOrder';
export { defineOrderJob } from './defineOrderJob';
export { Order } from './models';
export { notifyShopper } from './notifyShopper';
export { observeOrders } from './observers';
export { getPermittedOrder, withLockedOrder } from './orderAccess';
export { getAvailableStock } from './orderStock';
export { findReceivedPayment, isPaymentDue } from './payments/findReceivedPayment';
export { reassignOrderLines } from './reassignOrderLines';
export { reassignOrders } from './reassignOrders';
export { markOrderUnread, recordOrderEvent } from './recordOrderEvent';
export { requestWithdrawal } from './requestWithdrawal';

export const ordersModule: ServerModule = {
  routes: [
    defineRoute(ordersApi.listOrders, listOrders),
    defineRoute(ordersApi.countUnreadOrders, countUnreadOrders),
    defineRoute(ordersApi.getOrder, getOrder),
    defineRoute(ordersApi.proposeOrderLines, proposeOrderLines),
    defineCommand(ordersApi.pasteOrderMessage, pasteOrderMessage),
    defineCommand(ordersApi.markOrderRead, withLockedOrder(markOrderRead)),
    defineCommand(ordersApi.confirmOrderLines, withLockedOrder(confirmOrderLines)),
    defineRoute(ordersApi.listOrderDestinations, listOrderDestinations),
    defineCommand(ordersApi.moveOrder, withLockedOrder(moveOrder)),
    defineCommand(ordersApi.acceptOrder, withLockedOrder(acceptOrder)),
    defineCommand(ordersApi.prepareOrder, withLockedOrder(prepareOrder)),
    defineCommand(ordersApi.fulfilOrder, withLockedOrder(fulfilOrder)),
    defineCommand(ordersApi.recordOrderPayment, withLockedOrder(recordOrderPayment)),
    defineCommand(ordersApi.cancelOrder, withLockedOrder(cancelOrderAsUser)),
  ],
  createRouter: createCallbackRouter,
  jobs: [
    mailShopperJob,
    replyToShopperJob,
    syncOnlinePaymentJob,
    refundOnlinePaymentJob,
    syncShipmentJob,
    sweepOrdersJob,
  ],
  checks: ORDER_CHECKS,
};
