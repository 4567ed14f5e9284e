/** The columns of a product import, and the headers that shops and their systems give them. */
import { MONEY_SCALE } from '../numbers/money';
import { normalizeHeader } from '../spreadsheets/headers';
import { parseNumberCell } from '../spreadsheets/numberFormat';
import type { FieldDefinition, TableColumn } from '../spreadsheets/table';
import type { Cell } from '../spreadsheets/worksheet';

/** Matches a whole header, whose words may be written without the spaces between them. */
function matchHeader(pattern: string): RegExp {
  return new RegExp(`^(${pattern.replaceAll(' ', ' ?')})$`);
}

const ITEM = '(productos?|prod|articulos?|art|item|product)';
const CODE = '(codigos?|cod|code)';
const PRICE_WORD =
  /\b(precio\w*|prec|pcio|price|pvp|pv|pventa|importe|valor|publico|minorista|lista|contado|efectivo)\b|^(p|pr|pre) (venta|vta|u|unit\w*|final|neto)\b|^(venta|unitario|final|neto|mayorista|(con|c|sin|s) iva|por (menor|mayor))$/;
const NOT_A_SELLING_PRICE =
  /cost|compra|proveedor|usd|\bu [sd]\b|\bus\b|dolar|euro|anterior|\bant(es|iguo)?\b|previo|viejo|compare|measure|fecha|date|total|margen|ganancia|codigo|^(importe|valor) iva$|propiedad|atributo|opcion|stock|inventario|lista (productos|articulos)/;
const NET_PRICE_HEADER = /\b(sin|s|mas) ?iva\b|\bneto?\b|sin impuestos|iva no incluido/;
const SPECIAL_PRICE =
  /mayor|wholesale|revend|reventa|gremio|distribuidor|promo|oferta|liquidacion|rebajado|descuento|bulto|caja|pack|tarjeta|cuotas?\b/;

const USUAL_PRICE_WORD =
  /p|pr|prec?|precios?|pcio|price|pvp?|importe|valor|lista|p?venta|vta|publico|consumidor|minorista|por|x|menor|retail|selling|final|con|c|iva( \d+)*|inc\w*|u|unit\w*|unidad|actual|nuevo|ars|pesos/;

function matchPrice(qualifier: RegExp, ...exclusions: RegExp[]): RegExp {
  const excluded = [NOT_A_SELLING_PRICE, ...exclusions].map(({ source }) => source).join('|');
  return new RegExp(`^(?!.*(${excluded}))(?=.*(${PRICE_WORD.source})).*(${qualifier.source})`);
}

/** Also requires every word to be a usual one, because "Precio venta ML" is another channel's price. */
function matchUnqualified(qualifier: RegExp): RegExp {
  return new RegExp(`^(?=((${USUAL_PRICE_WORD.source})( |$))+$).*(${qualifier.source})`);
}

const ANY_QUALIFIER = /^/;
const RETAIL_PRICE = /venta|vta|publico|minorista|menor|\bpvp?\b|retail|selling/;
const GROSS_PRICE = /final|\b(con|c) iva|iva inc/;
const RETAIL_GROSS_PRICE = new RegExp(`(${RETAIL_PRICE.source}).*(${GROSS_PRICE.source})`);
const PREFERRED_PRICE = new RegExp(`${RETAIL_PRICE.source}|${GROSS_PRICE.source}|nuevo`);
const PLAIN_PRICE =
  /^(variant |unit |regular )?(precios?|price)( (unit\w*|normal|regular|actual|iva|ars|pesos))?$/;
/** Best first. Two columns of one rank raise a question. */
const RETAIL_QUALIFIERS = [
  matchUnqualified(RETAIL_GROSS_PRICE),
  matchUnqualified(PREFERRED_PRICE),
  new RegExp(`${PLAIN_PRICE.source}|${PREFERRED_PRICE.source}`),
  /\b(lista?|unit\w*|unidad)\b/,
  /prec|pcio|price|contado|efectivo/,
  ANY_QUALIFIER,
];
const PRICE_HEADERS = [
  ...RETAIL_QUALIFIERS.map((qualifier) => matchPrice(qualifier, NET_PRICE_HEADER, SPECIAL_PRICE)),
  matchPrice(ANY_QUALIFIER, SPECIAL_PRICE),
  matchPrice(ANY_QUALIFIER),
];

export function isNetPriceColumn({ header }: TableColumn): boolean {
  return NET_PRICE_HEADER.test(normalizeHeader(header.replace('+', ' mas ')));
}

/** A wholesale, promotional or bulk price. */
export function isSpecialPriceColumn({ header }: TableColumn): boolean {
  return SPECIAL_PRICE.test(normalizeHeader(header));
}

export function isPrice(cell: Cell): boolean {
  return (parseNumberCell(cell, MONEY_SCALE) ?? 0) > 0;
}

/** "Artículo" and "Producto" head a column of codes as often as one of names. */
function isProductName(cell: Cell): boolean {
  return /[a-z]{3}/i.test(String(cell)) && !/^\S*\d\S*$/.test(String(cell));
}

export const OPTION_NUMBERS = [1, 2, 3] as const;

function defineField<const Field extends string>(
  field: Field,
  label: string,
  patterns: string[],
  options: Partial<Omit<FieldDefinition, 'field'>> = {},
): FieldDefinition<Field> {
  return { field, label, headers: patterns.map(matchHeader), ...options };
}

export const PRODUCT_FIELDS = [
  defineField(
    'name',
    'Nombre',
    [
      `(nombre|name|titulo|title)( ${ITEM}| comercial| publicacion)?|${ITEM} (nombre|name|title)`,
      `(descripcion|desc|detalle) ${ITEM}|productos?( (o |y )?(servicios?|descripcion))?|product`,
      'articulos?|mercaderia|medicamento',
      `(${ITEM} )?(descripcion|descrip|descr|description|detalle|denominacion)`,
      '(nombre|descripcion)(?!.*(propiedad|atributo|opcion|seo|proveedor|categoria|rubro|marca)) .+',
      'item|concepto|modelo|especie|variedad|libro|material|desc',
    ],
    { isRequired: true, isTypicalValue: isProductName },
  ),
  defineField('price', 'Precio de venta', [], {
    headers: PRICE_HEADERS,
    isRequired: true,
    numberKind: 'money',
    asksOnTie: true,
    isTypicalValue: isPrice,
  }),
  defineField('barcode', 'Código de barras', [
    `(${CODE}|c) barras?|(variant )?bar codes?|(${CODE} )?(ean|gtin|upc|isbn)( 13)?`,
    `.*\\b(barras?|ean|gtin|upc|isbn)\\b.*|(${CODE} )?e?scann?er|cod bar|cb`,
  ]),
  defineField('sku', 'Código interno', [
    `(variant |${CODE} )?sku|${CODE} (interno|int)`,
    `${CODE}( ${ITEM})?|${ITEM} (${CODE}|sku)|referencia( interna)?|ref|(internal )?reference|plu`,
    `((n|no|nro|numero) )?(articulo|art)|${CODE} (proveedor|prov|fabrica|fabricante)`,
    `id( ${ITEM})?|${ITEM} id|producto`,
  ]),
  defineField(
    'stock',
    'Stock',
    [
      '(stock|existencias?|inventario)( actual| disponible| total| real| inicial| fisico)?',
      '(variant )?inventory( qty| quantity)?|stock (qty|quantity)|(quantity )?on hand|stk|exist|en stock',
      '(cantidad|cant|unidades)( stock| disponibles?| actual| mano)?|disponibles?|quantity|qty',
      '(stock|existencias?)(?!.*(min|max|critico|ideal|valor|status|seguridad)) .+',
    ],
    { numberKind: 'quantity', asksOnTie: true },
  ),
  defineField(
    'cost',
    'Costo',
    [
      '((precio|p|pr) )?(costo|coste|compra)( unitario| unit| actual| neto| (sin|s) iva)?|(unit )?cost( per item| price)?',
      '(?!.*(usd|u s|dolar|total|envio|flete|fecha|anterior)).*\\bcosto\\b.*|precio proveedor|purchase price',
    ],
    { numberKind: 'money' },
  ),
  defineField('category', 'Categoría', [
    '(nombre |descripcion )?(categorias?|rubros?)( producto)?|category( name)?|categories',
    'familia|sector|seccion|departamento|grupo|linea',
    'product (category|type)|tipo( producto)?|type|sub (rubro|categoria)',
  ]),
  defineField('brand', 'Marca', [
    '(nombre )?marcas?|brands?( name)?',
    'vendor|fabricante|laboratorio|editorial|manufacturer',
  ]),
  defineField('supplier', 'Proveedor', ['(nombre )?proveedor|supplier( name)?']),
  defineField(
    'minimum',
    'Stock mínimo',
    ['(stock |cantidad |inv )?(minimo|minima|min)|(min|minimum) stock|punto (pedido|reposicion)'],
    { numberKind: 'quantity' },
  ),
  defineField('unit', 'Se vende por', [
    'unidad( medida| venta)?|u (m|medida)|unit|uom|se vende por',
  ]),
  defineField('vatRate', 'IVA', [
    '((alicuota|alic|tasa|porcentaje|tipo) )?iva|alicuota|(vat|tax) rate|vat',
  ]),
  defineField('size', 'Talle', ['talles?|tallas?|sizes?']),
  defineField('color', 'Color', ['colou?rs?|colores']),
  defineField('presentation', 'Presentación', ['presentacion']),
  defineField('currency', 'Moneda', ['moneda|divisa|currency']),
  defineField('description', 'Descripción', [
    'descripcion( larga)?|(long )?description|body( html)?',
  ]),
  defineField('isStoreVisible', 'Mostrar en tienda', [
    '(mostrar|visible) tienda|publicado|published( on online store)?',
  ]),
  defineField('isWholesaleVisible', 'Mostrar a revendedores', ['mostrar revendedores']),
  defineField('handle', 'Identificador', ['(url )?handle|identificador( url)?|slug']),
  ...OPTION_NUMBERS.flatMap((number) => [
    defineField(`optionName${number}`, `Nombre de propiedad ${number}`, [
      `nombre (propiedad|atributo|opcion) ${number}|(option|attribute) ${number} name`,
    ]),
    defineField(`optionValue${number}`, `Valor de propiedad ${number}`, [
      `valor( es)? (propiedad|atributo|opcion) ${number}|(option|attribute) ${number} value( s)?`,
    ]),
  ]),
];

export type PriceListField = `Precio «${string}»`;
export type ProductField = (typeof PRODUCT_FIELDS)[number]['field'] | PriceListField;

export function getFieldLabel(field: ProductField): string {
  return PRODUCT_FIELDS.find((definition) => definition.field === field)?.label ?? field;
}

export function formatFlag(value: boolean): string {
  return value ? 'Sí' : 'No';
}
