import type { Unit } from '@persiana/domain/catalog/units';
import type { VatRate } from '@persiana/domain/tax/vat';
import { drawBag, drawBottle, drawCan, DRAWINGS, drawJar } from './productPictures';

interface DemoProductDetails {
  barcode?: string;
  unit?: Unit;
  vatRate?: VatRate;
  sizes?: string[];
  daysToExpiry?: number;
}

export type DemoProduct = [
  name: string,
  pesos: number,
  stock: number,
  drawing: string,
  details?: DemoProductDetails,
];

interface DemoCategory {
  category: string;
  brand: string;
  supplier: string;
  description: string;
  background: string;
  products: DemoProduct[];
}

export const DEMO_CATEGORIES: DemoCategory[] = [
  {
    category: 'Almacén',
    brand: 'Don Ceibo',
    supplier: 'Distribuidora Litoral',
    description: 'Un básico de la alacena, de productores del Litoral.',
    background: '#F5E7CB',
    products: [
      ['Yerba mate suave 1 kg', 5200, 84, drawBag('#3F8A45', 'leaf'), { barcode: '2990000000019' }],
      [
        'Yerba mate con palo 500 g',
        2850,
        60,
        drawBag('#C2412F', 'leaf'),
        { barcode: '2990000000026' },
      ],
      [
        'Aceite de girasol 1,5 l',
        4390,
        48,
        drawBottle('#F0BE2C', '#3F8A45', 'sun'),
        { barcode: '2990000000033' },
      ],
      [
        'Fideos tirabuzón 500 g',
        1480,
        120,
        drawBag('#27579E', 'wheat'),
        { barcode: '2990000000040' },
      ],
      ['Arroz largo fino 1 kg', 2150, 70, drawBag('#E07B26', 'wheat')],
      ['Harina 000 1 kg', 1090, 96, drawBag('#B98B45', 'wheat'), { vatRate: '10.5' }],
      ['Azúcar 1 kg', 1350, 64, drawBag('#4BA3CF', 'sun')],
      ['Café molido 250 g', 6900, 8, drawBag('#53321F', 'bean')],
    ],
  },
  {
    category: 'Bebidas',
    brand: 'Costanera',
    supplier: 'Bebidas del Paraná',
    description: 'Si retirás por el local, pedila fría.',
    background: '#D5EAF5',
    products: [
      [
        'Gaseosa cola 2,25 l',
        4100,
        72,
        drawBottle('#3A211A', '#D3302B', 'sun'),
        { barcode: '2990000000057' },
      ],
      ['Agua mineral 2 l', 1500, 90, drawBottle('#7CC4EA', '#1F6CB5', 'drop')],
      ['Vino Malbec 750 ml', 7800, 36, drawBottle('#2C1A2B', '#8A1F45', 'berries')],
      ['Cerveza rubia 473 ml', 2100, 144, drawCan('#D99A16', 'wheat')],
    ],
  },
  {
    category: 'Frescos',
    brand: 'La Tranquera',
    supplier: 'Lácteos La Pampa',
    description: 'Lo recibimos fresco todas las semanas.',
    background: '#DDEFD9',
    products: [
      [
        'Dulce de leche 400 g',
        3250,
        40,
        drawJar('#A9642A', '#27579E', 'drop'),
        { daysToExpiry: 75 },
      ],
      [
        'Yogur bebible de frutilla 1 l',
        2700,
        24,
        drawBottle('#F4A3B8', '#CF2F55', 'berries'),
        { daysToExpiry: 12 },
      ],
      ['Queso cremoso', 11900, 22, DRAWINGS.cheese, { unit: 'kg', barcode: '00123' }],
      ['Jamón cocido', 15400, 18, DRAWINGS.ham, { unit: 'kg', daysToExpiry: 20 }],
      ['Pan francés', 3200, 30, DRAWINGS.bread, { unit: 'kg', vatRate: '10.5' }],
    ],
  },
  {
    category: 'Kiosco',
    brand: 'Recreo',
    supplier: 'Distribuidora Litoral',
    description: 'Para la merienda o la picada.',
    background: '#FBDFD6',
    products: [
      ['Alfajor triple de chocolate', 1400, 200, DRAWINGS.alfajor, { barcode: '2990000000064' }],
      ['Galletitas de agua x3', 1750, 80, drawBag('#1E8C86', 'wheat')],
      ['Maní salado 120 g', 1250, 4, drawBag('#C8701C', 'bean')],
    ],
  },
  {
    category: 'Regalería',
    brand: 'Tierra Adentro',
    supplier: 'Regionales del Norte',
    description: 'Hecho en Argentina. Lo envolvemos para regalo sin cargo.',
    background: '#E6E0F3',
    products: [
      ['Mate de calabaza con virola', 18500, 20, DRAWINGS.mate],
      ['Termo de acero 1 l', 46900, 16, DRAWINGS.thermos],
      ['Alpargatas de lona', 14900, 16, DRAWINGS.espadrille, { sizes: ['38', '40', '42'] }],
      ['Libro de cocina criolla', 24000, 14, DRAWINGS.book, { vatRate: 'exempt' }],
    ],
  },
];
