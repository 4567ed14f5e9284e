import { normalizeText } from '../text/search';

/** Option name to value, such as `{ Talle: 'M', Color: 'Azul' }`. Empty for a single variant. */
export type VariantAttributes = Record<string, string>;

/** Equal for variants with the same options, whatever their order, case or accents. */
export function getAttributesKey(attrs: VariantAttributes): string {
  return Object.entries(attrs)
    .map(([name, value]) => normalizeText(`${name}=${value}`))
    .sort()
    .join('\n');
}

export function formatAttributes(attrs: VariantAttributes): string {
  return Object.values(attrs).join(' / ');
}

/** With the option names, for a variant shown apart from its product: "Talle M · Color Azul". */
export function describeAttributes(attrs: VariantAttributes): string {
  return Object.entries(attrs)
    .map(([name, value]) => `${name} ${value}`)
    .join(' · ');
}

export function formatVariantName(productName: string, attrs: VariantAttributes): string {
  const options = formatAttributes(attrs);
  return options ? `${productName} (${options})` : productName;
}
