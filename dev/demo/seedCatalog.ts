import { productsApi } from '@persiana/contracts/products';
import type { Unit } from '@persiana/domain/catalog/units';
import { ONE_UNIT } from '@persiana/domain/numbers/quantity';
import type { VatRate } from '@persiana/domain/tax/vat';
import { getBusinessDate, shiftDate } from '@persiana/domain/time';
import type { DemoShop } from './createDemoShop';

interface DemoProduct {
  name: string;
  pesos: number;
  stock: number;
  barcode?: string;
  unit?: Unit;
  vatRate?: VatRate;
  sizes?: string[];
  daysToExpiry?: number;
}

const COST_PERCENTAGE = 55;
const MINIMUM_STOCK = 5 * ONE_UNIT;

const PRODUCTS_BY_CATEGORY: Record<string, DemoProduct[]> = {
  Almacén: [
    { name: 'Yerba mate suave 1 kg', pesos: 5200, stock: 84, barcode: '2990000000019' },
    { name: 'Yerba mate con palo 500 g', pesos: 2850, stock: 60, barcode: '2990000000026' },
    { name: 'Aceite de girasol 1,5 l', pesos: 4390, stock: 48, barcode: '2990000000033' },
    { name: 'Fideos tirabuzón 500 g', pesos: 1480, stock: 120, barcode: '2990000000040' },
    { name: 'Arroz largo fino 1 kg', pesos: 2150, stock: 70 },
    { name: 'Harina 000 1 kg', pesos: 1090, stock: 96, vatRate: '10.5' },
    { name: 'Azúcar 1 kg', pesos: 1350, stock: 64 },
    { name: 'Café molido 250 g', pesos: 6900, stock: 8 },
  ],
  Bebidas: [
    { name: 'Gaseosa cola 2,25 l', pesos: 4100, stock: 72, barcode: '2990000000057' },
    { name: 'Agua mineral 2 l', pesos: 1500, stock: 90 },
    { name: 'Vino Malbec 750 ml', pesos: 7800, stock: 36 },
    { name: 'Cerveza rubia 473 ml', pesos: 2100, stock: 144 },
  ],
  Frescos: [
    { name: 'Dulce de leche 400 g', pesos: 3250, stock: 40, daysToExpiry: 75 },
    { name: 'Yogur bebible de frutilla 1 l', pesos: 2700, stock: 24, daysToExpiry: 12 },
    { name: 'Queso cremoso', pesos: 11900, stock: 22, unit: 'kg', barcode: '00123' },
    { name: 'Jamón cocido', pesos: 15400, stock: 18, unit: 'kg', daysToExpiry: 20 },
    { name: 'Pan francés', pesos: 3200, stock: 30, unit: 'kg', vatRate: '10.5' },
  ],
  Kiosco: [
    { name: 'Alfajor triple de chocolate', pesos: 1400, stock: 200, barcode: '2990000000064' },
    { name: 'Galletitas de agua x3', pesos: 1750, stock: 80 },
    { name: 'Maní salado 120 g', pesos: 1250, stock: 4 },
  ],
  Regalería: [
    { name: 'Mate de calabaza con virola', pesos: 18500, stock: 20 },
    { name: 'Termo de acero 1 l', pesos: 46900, stock: 16 },
    { name: 'Alpargatas de lona', pesos: 14900, stock: 16, sizes: ['38', '40', '42'] },
    { name: 'Libro de cocina criolla', pesos: 24000, stock: 14, vatRate: 'exempt' },
  ],
};

function buildVariants(shop: DemoShop, product: DemoProduct) {
  const { pesos, barcode, sizes, daysToExpiry } = product;
  const lot = daysToExpiry
    ? { batchCode: `L-${400 + daysToExpiry}`, expiry: shiftDate(getBusinessDate(), daysToExpiry) }
    : {};
  const quantity = product.stock * ONE_UNIT;
  const stock = [
    { branchId: shop.mainBranchId, quantity, minimum: MINIMUM_STOCK, ...lot },
    { branchId: shop.secondBranchId, quantity: quantity / 2, minimum: MINIMUM_STOCK, ...lot },
  ];
  const price = pesos * 100;
  return sizes?.map((Talle) => ({ attrs: { Talle }, price, stock })) ?? [{ barcode, price, stock }];
}

export async function seedCatalog(shop: DemoShop): Promise<void> {
  for (const [category, products] of Object.entries(PRODUCTS_BY_CATEGORY)) {
    for (const product of products) {
      await shop.admin.call(productsApi.createProduct, {
        name: product.name,
        category,
        unit: product.unit,
        vatRate: product.vatRate,
        cost: product.pesos * COST_PERCENTAGE,
        variants: buildVariants(shop, product),
      });
    }
  }
}
