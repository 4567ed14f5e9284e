import { DataTypes, type CreationOptional } from 'sequelize';
import type { Centavos } from '@persiana/domain/numbers/money';
import type {
  OrderChannel,
  OrderContact,
  OrderDelivery,
  OrderLine,
  OrderPaymentStatus,
  PaymentOption,
} from '@persiana/domain/orders/order';
import type { OrderEventKind, OrderStatus } from '@persiana/domain/orders/orderStatus';
import type { PaymentMethod } from '@persiana/domain/sales/payments';
import { BusinessOwnedModel, defineBusinessOwnedModel } from '../../db/model';

export class Order extends BusinessOwnedModel<Order> {
  declare branchId: string;
  declare number: number;
  declare channel: OrderChannel;
  declare status: OrderStatus;
  declare customerId: string | null;
  declare sellerId: string | null;
  declare saleId: string | null;
  declare deliveryNoteId: string | null;
  declare contact: OrderContact;
  declare lines: OrderLine[];
  declare delivery: OrderDelivery;
  declare total: Centavos;
  declare couponCode: string | null;
  declare paymentOption: PaymentOption;
  declare paymentInstructions: string | null;
  declare note: string | null;
  declare accessToken: string | null;
  declare pageUrl: string | null;
  declare submissionId: string | null;
  declare checkoutStartedAt: Date | null;
  declare trackingCode: string | null;
  declare carrierStatus: string | null;
  declare dropshipCosts: CreationOptional<Record<string, Centavos | null>>;
  declare dropshipTrackingCode: string | null;
  declare isUnread: CreationOptional<boolean>;
  declare hasWithdrawal: CreationOptional<boolean>;
  declare searchText: string;
  declare version: CreationOptional<number>;
  declare activityAt: CreationOptional<Date>;
}

defineBusinessOwnedModel(Order, 'orders', {
  branchId: DataTypes.UUID,
  number: DataTypes.INTEGER,
  channel: DataTypes.TEXT,
  status: DataTypes.TEXT,
  customerId: DataTypes.UUID,
  sellerId: DataTypes.UUID,
  saleId: DataTypes.UUID,
  deliveryNoteId: DataTypes.UUID,
  contact: DataTypes.JSONB,
  lines: DataTypes.JSONB,
  delivery: DataTypes.JSONB,
  total: DataTypes.BIGINT,
  couponCode: DataTypes.TEXT,
  paymentOption: DataTypes.TEXT,
  paymentInstructions: DataTypes.TEXT,
  note: DataTypes.TEXT,
  accessToken: DataTypes.TEXT,
  pageUrl: DataTypes.TEXT,
  submissionId: DataTypes.UUID,
  checkoutStartedAt: DataTypes.DATE,
  trackingCode: DataTypes.TEXT,
  carrierStatus: DataTypes.TEXT,
  dropshipCosts: DataTypes.JSONB,
  dropshipTrackingCode: DataTypes.TEXT,
  isUnread: DataTypes.BOOLEAN,
  hasWithdrawal: DataTypes.BOOLEAN,
  searchText: DataTypes.TEXT,
  version: DataTypes.INTEGER,
  activityAt: DataTypes.DATE,
});

export class OrderPayment extends BusinessOwnedModel<OrderPayment> {
  declare orderId: string;
  declare method: PaymentMethod;
  declare amount: Centavos;
  declare reference: string | null;
  declare status: OrderPaymentStatus;
  declare refundAmount: CreationOptional<Centavos>;
}

defineBusinessOwnedModel(OrderPayment, 'order_payments', {
  orderId: DataTypes.UUID,
  method: DataTypes.TEXT,
  amount: DataTypes.BIGINT,
  reference: DataTypes.TEXT,
  status: DataTypes.TEXT,
  refundAmount: DataTypes.BIGINT,
});

export class OrderEvent extends BusinessOwnedModel<OrderEvent> {
  declare orderId: string;
  declare kind: OrderEventKind;
  declare note: string | null;
  declare messageId: string | null;
  declare userId: string | null;
}

defineBusinessOwnedModel(OrderEvent, 'order_events', {
  orderId: DataTypes.UUID,
  kind: DataTypes.TEXT,
  note: DataTypes.TEXT,
  messageId: DataTypes.TEXT,
  userId: DataTypes.UUID,
});
