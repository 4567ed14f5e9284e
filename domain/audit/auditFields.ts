/** Each key of an audit snapshot in the user's words. "entity.key" takes precedence over "key". */
import { ROLE_LABELS } from '../access/permissions';
import { CAMPAIGN_STATUS_LABELS } from '../campaigns/campaign';
import { UNIT_LABELS } from '../catalog/units';
import { STAGE_LABELS } from '../crm/stages';
import { DOCUMENT_STATUS_LABELS } from '../documents/document';
import { formatRate } from '../numbers/rate';
import { ORDER_STATUS_LABELS } from '../orders/orderStatus';
import { REVIEW_STATUS_LABELS } from '../pos/saleReview';
import { SHIFT_STATUS_LABELS } from '../registers/shiftStatus';
import { SALE_CHANNEL_LABELS } from '../sales/channels';
import { PAYMENT_LABELS } from '../sales/payments';
import { STOCK_MOVEMENT_REASON_LABELS } from '../stock/movementReasons';
import { COUNT_STATUS_LABELS } from '../stockCounts/countStatus';
import { formatCuit } from '../tax/cuit';
import { formatVatRate } from '../tax/vat';
import { VAT_CONDITION_LABELS } from '../tax/vatCondition';
import { formatDateTime } from '../time';
import { TRANSFER_STATUS_LABELS } from '../transfers/transferStatus';
import { AFFILIATION_STATUS_LABELS } from '../wholesale/affiliationStatus';
import type { AuditEntity } from './auditEvents';
import {
  defineDateField,
  defineEnumField,
  defineField,
  defineFlagField,
  defineListField,
  defineMoneyField,
  defineQuantityField,
  defineRateField,
  formatMethodAmounts,
  formatPayment,
  type AuditField,
} from './fieldFormats';

const defineStatusField = (labels: Record<string, string>) => defineEnumField('Estado', labels);

const STATUS_FIELDS = {
  'affiliation.status': defineStatusField(AFFILIATION_STATUS_LABELS),
  'campaign.status': defineStatusField(CAMPAIGN_STATUS_LABELS),
  'document.status': defineStatusField({
    ...DOCUMENT_STATUS_LABELS,
    open: 'Vigente',
    converted: 'Vendido',
  }),
  'order.status': defineStatusField(ORDER_STATUS_LABELS),
  'register.status': defineStatusField(SHIFT_STATUS_LABELS),
  'sale.status': defineStatusField({
    ...REVIEW_STATUS_LABELS,
    paid: 'Cobrada',
    cancelled: 'Anulada',
  }),
  'stockCount.status': defineStatusField(COUNT_STATUS_LABELS),
  'transfer.status': defineStatusField(TRANSFER_STATUS_LABELS),
  isActive: defineFlagField('Activo'),
  isArchived: defineFlagField('Archivado'),
};

const PARTY_FIELDS = {
  name: defineField('Nombre'),
  address: defineField('Dirección'),
  email: defineField('Correo'),
  phone: defineField('Teléfono'),
  cuit: defineField('CUIT', formatCuit),
  dni: defineField('DNI'),
  vatCondition: defineEnumField('Condición frente al IVA', VAT_CONDITION_LABELS),
  note: defineField('Nota'),
  notes: defineField('Notas'),
  tags: defineListField('Etiquetas'),
  priceListId: defineField('Lista de precios', () => 'Una lista especial'),
  unsubscribedAt: defineField('Pidió la baja el', formatDateTime),
  hasOptedIn: defineFlagField('Acepta campañas'),
  creditLimit: defineMoneyField('Límite de crédito'),
  paymentTermDays: defineField('Días de plazo'),
  balance: defineMoneyField('Saldo'),
  role: defineEnumField('Rol', ROLE_LABELS),
  branchNames: defineListField('Sucursales'),
  commissionRate: defineRateField('Comisión'),
  title: defineField('Título'),
  value: defineMoneyField('Valor'),
  stage: defineEnumField('Etapa', STAGE_LABELS),
  dueDate: defineDateField('Vencimiento'),
  doneAt: defineField('Hecha el', formatDateTime),
};

const SETTINGS_FIELDS = {
  legalName: defineField('Razón social'),
  fiscalAddress: defineField('Domicilio fiscal'),
  grossIncomeNumber: defineField('Ingresos brutos'),
  activityStartDate: defineDateField('Inicio de actividades'),
  posNumber: defineField('Punto de venta'),
  logoImageId: defineField('Logo', () => 'Imagen cargada'),
  issuesAToMonotributo: defineFlagField('Factura A a monotributistas'),
  showsVatTransparency: defineFlagField('Transparencia fiscal en facturas B'),
  identificationThreshold: defineMoneyField('Identificar al comprador desde'),
  allowsNegativeStock: defineFlagField('Permite stock negativo'),
  maxDiscountRate: defineRateField('Descuento máximo'),
  minimumOrder: defineMoneyField('Pedido mínimo'),
  isListed: defineFlagField('Aparece en el buscador'),
  acceptsDropship: defineFlagField('Hace envíos directos'),
  installmentPlans: defineListField(
    'Cuotas',
    (plan: { count: number; surchargeRate: number }) =>
      `${plan.count} con ${formatRate(plan.surchargeRate)}`,
  ),
  terminals: defineListField('Terminales', (terminal: { name: string }) => terminal.name),
  cashRoundingStep: defineMoneyField('Redondeo del efectivo'),
  scaleFormat: defineField(
    'Balanza',
    (format: { prefix: string; itemDigitCount: number; valueKind: string }) =>
      `Prefijo ${format.prefix}, código de ${format.itemDigitCount} dígitos, ${format.valueKind === 'grams' ? 'peso' : 'importe'}`,
  ),
};

const GOODS_FIELDS = {
  sku: defineField('Código interno'),
  barcode: defineField('Código de barras'),
  description: defineField('Descripción'),
  category: defineField('Categoría'),
  brand: defineField('Marca'),
  supplier: defineField('Proveedor'),
  variants: defineField('Variantes'),
  unit: defineEnumField('Se vende por', UNIT_LABELS),
  cost: defineMoneyField('Costo'),
  price: defineMoneyField('Precio'),
  vatRate: defineField('IVA', formatVatRate),
  isStoreVisible: defineFlagField('Visible en la tienda'),
  isWholesaleVisible: defineFlagField('Visible para revendedores'),
  priceList: defineField('Lista de precios'),
  baseList: defineField('Lista base'),
  adjustmentRate: defineRateField('Ajuste'),
  isForCounter: defineFlagField('Disponible en el mostrador'),
  code: defineField('Cupón'),
  maxUses: defineField('Límite de usos'),
  quantity: defineQuantityField('Cantidad'),
  reserved: defineQuantityField('Reservado'),
  minimum: defineQuantityField('Stock mínimo'),
  'stockLot.reason': defineEnumField('Motivo', STOCK_MOVEMENT_REASON_LABELS),
  outcome: defineEnumField('Resolución', {
    arrived: 'Llegó',
    returned: 'Volvió',
    lost: 'Se perdió',
  }),
};

const MONEY_FIELDS = {
  total: defineMoneyField('Total'),
  amount: defineMoneyField('Importe'),
  method: defineEnumField('Medio de pago', PAYMENT_LABELS),
  payments: defineListField('Pagos', formatPayment),
  reference: defineField('Referencia'),
  channel: defineEnumField('Canal', SALE_CHANNEL_LABELS),
  managerName: defineField('Autorizó'),
  detail: defineField('Detalle'),
  openingFloat: defineMoneyField('Efectivo inicial'),
  expected: defineField('Esperado', formatMethodAmounts),
  counted: defineField('Contado', formatMethodAmounts),
  customerName: defineField('Cliente'),
  letter: defineField('Letra'),
  number: defineField('Número'),
  cae: defineField('CAE'),
  statusMessage: defineField('Mensaje de ARCA'),
};

const FIELDS: Record<string, AuditField> = {
  ...STATUS_FIELDS,
  ...PARTY_FIELDS,
  ...SETTINGS_FIELDS,
  ...GOODS_FIELDS,
  ...MONEY_FIELDS,
};

export function findAuditField(entity: AuditEntity, key: string): AuditField | undefined {
  return FIELDS[`${entity}.${key}`] ?? FIELDS[key];
}
