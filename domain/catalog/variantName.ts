/** Option name to value, such as `{ Talle: 'M', Color: 'Azul' }`. Empty for a single variant. */
export type VariantAttributes = Record<string, string>;

export function formatAttributes(attrs: VariantAttributes): string {
  return Object.values(attrs).join(' / ');
}

export function formatVariantName(productName: string, attrs: VariantAttributes): string {
  const options = formatAttributes(attrs);
  return options ? `${productName} (${options})` : productName;
}
