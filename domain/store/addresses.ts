import { tokenizeText } from '../text/search';

export const STORE_PATH_PREFIX = '/tienda';

/** "Almacén El Ceibo" gives "almacen-el-ceibo". */
export function buildSlug(text: string): string {
  return tokenizeText(text)
    .filter((word) => /^[a-z0-9]+$/.test(word))
    .join('-');
}

/** Accepts what people paste: "https://Tienda.com.ar/" gives "tienda.com.ar". */
export function normalizeDomain(text: string): string {
  return text
    .trim()
    .toLowerCase()
    .replace(/^https?:\/\//, '')
    .replace(/\.?\/?$/, '');
}
