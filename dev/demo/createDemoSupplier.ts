import { authApi } from '@persiana/contracts/auth';
import { businessApi } from '@persiana/contracts/business';
import { imagesApi } from '@persiana/contracts/images';
import { priceListsApi } from '@persiana/contracts/priceLists';
import { productsApi } from '@persiana/contracts/products';
import { wholesaleApi } from '@persiana/contracts/wholesale';
import { ONE_UNIT } from '@persiana/domain/numbers/quantity';
import { getBusinessDate, shiftDate } from '@persiana/domain/time';
import type { DevServer } from '../startDevServer';
import { signInDemoUser } from './createDemoShop';
import { DEMO_SUPPLIER_LOGIN } from './logins';
import { drawBag, drawBottle, drawCan, drawJar, renderPicture } from './productPictures';

export type DemoSupplier = Awaited<ReturnType<typeof createDemoSupplier>>;

const COST_PERCENTAGE = 35;
const SHELF_LIFE_DAYS = 300;

const PRODUCTS: [name: string, pesos: number, stock: number, drawing: string][] = [
  ['Aceite de oliva extra virgen 500 ml', 11_800, 240, drawBottle('#7C8B2E', '#3D4A16', 'leaf')],
  ['Aceitunas verdes 330 g', 3900, 360, drawJar('#8FA340', '#3D4A16', 'leaf')],
  ['Aceto balsámico 250 ml', 4600, 120, drawBottle('#4A2430', '#B8892B', 'drop')],
  ['Dulce de membrillo 450 g', 3400, 180, drawJar('#B5482F', '#B8892B', 'sun')],
  ['Duraznos en almíbar 820 g', 3200, 300, drawCan('#E8912D', 'sun')],
  ['Nueces peladas 250 g', 6500, 90, drawBag('#8A5A33', 'leaf')],
  ['Pasas de uva 250 g', 2300, 150, drawBag('#5E3A6E', 'sun')],
  ['Tomates secos 100 g', 2800, 0, drawBag('#C2412F', 'sun')],
];

export async function createDemoSupplier(server: DevServer) {
  const admin = await signInDemoUser(server, DEMO_SUPPLIER_LOGIN.email);
  const name = 'Sabores de Cuyo';
  await admin.call(businessApi.createBusiness, {
    ownerName: DEMO_SUPPLIER_LOGIN.name,
    name,
    cuit: '30-71654321-4',
    vatCondition: 'RI',
    posNumber: 2,
    branchName: 'Depósito',
    branchAddress: 'Urquiza 1450, Maipú',
  });
  const [branchId = ''] = (await admin.call(authApi.getSession)).user.branchIds;

  const expiry = shiftDate(getBusinessDate(), SHELF_LIFE_DAYS);
  await Promise.all(
    PRODUCTS.map(async ([productName, pesos, unitCount, drawing], index) => {
      const content = await renderPicture(drawing, '#EDE8D5');
      const image = await admin.call(imagesApi.uploadImage, { content, isProductPhoto: true });
      const stock = [
        { branchId, quantity: unitCount * ONE_UNIT, batchCode: `C-${210 + index}`, expiry },
      ];
      await admin.call(productsApi.createProduct, {
        name: productName,
        sku: `CUY-${11 + index}`,
        category: 'Almacén',
        brand: 'Finca El Zonda',
        cost: pesos * COST_PERCENTAGE,
        isWholesaleVisible: true,
        imageIds: [image.id],
        variants: [{ price: pesos * 100, barcode: `CUY${11 + index}`, stock }],
      });
    }),
  );

  const priceList = await admin.call(priceListsApi.createPriceList, {
    name: 'Revendedores',
    kind: 'wholesale',
    adjustmentRate: -3000,
  });
  const { code } = await admin.call(wholesaleApi.saveSupplierProfile, {
    version: 0,
    name,
    description: 'Aceites, conservas y frutos secos de Mendoza.',
    branchId,
    minimumOrder: 5_000_000,
    isListed: true,
  });
  return { admin, code, priceListId: priceList.id };
}
