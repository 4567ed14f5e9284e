/** The addresses of a store's pages, without its `basePath`. */
import { buildSlug } from '@persiana/domain/store/addresses';

export const PATHS = {
  home: '/',
  products: '/productos',
  categories: '/categorias',
  cart: '/carrito',
  cartAddition: '/carrito/agregar',
  cartQuantity: '/carrito/cantidad',
  cartCoupon: '/carrito/cupon',
  checkout: '/comprar',
  review: '/comprar/revisar',
  confirmation: '/comprar/confirmar',
  orders: '/pedido',
  withdrawal: '/arrepentimiento',
  sitemap: '/sitemap.xml',
} as const;

interface NamedRecord {
  id: string;
  name: string;
}

/** Only the id is read back, so a link survives a change of name. */
export function getProductPath({ id, name }: NamedRecord): string {
  return `${PATHS.products}/${id}/${buildSlug(name)}`;
}

export function getCategoryPath({ id, name }: NamedRecord): string {
  return `${PATHS.categories}/${id}/${buildSlug(name)}`;
}

export function getOrderPath({ accessToken }: { accessToken: string | null }): string {
  return `${PATHS.orders}/${accessToken}`;
}

export function getPaymentPath(order: { accessToken: string | null }): string {
  return `${getOrderPath(order)}/pagar`;
}
