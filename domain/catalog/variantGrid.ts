/** The size × colour grid of a product. Each edit keeps the variants that it does not concern. */
import { compact, omit, sortBy, uniq, uniqBy } from 'es-toolkit';
import { normalizeText } from '../text/search';
import { getAttributesKey, type VariantAttributes } from './variantName';

export const MAX_VARIANT_COUNT = 200;
export const MAX_OPTION_COUNT = 3;

export interface VariantOption {
  name: string;
  values: string[];
}

interface GridVariant {
  attrs: VariantAttributes;
}

export interface VariantGrid<Variant extends GridVariant> {
  options: VariantOption[];
  variants: Variant[];
}

/** Makes the variant for a new combination, modelled on an existing one. */
export type VariantFactory<Variant> = (template: Variant, attrs: VariantAttributes) => Variant;

function sortGrid<Variant extends GridVariant>({
  options,
  variants,
}: VariantGrid<Variant>): VariantGrid<Variant> {
  const criteria = options.map(
    ({ name, values }) =>
      ({ attrs }: Variant) =>
        values.indexOf(attrs[name] ?? ''),
  );
  return { options, variants: sortBy(variants, criteria) };
}

export function buildGrid<Variant extends GridVariant>(variants: Variant[]): VariantGrid<Variant> {
  const options = uniq(variants.flatMap(({ attrs }) => Object.keys(attrs))).map((name) => ({
    name,
    values: uniq(variants.flatMap(({ attrs }) => attrs[name] ?? [])),
  }));
  return sortGrid({ options, variants });
}

export function listCombinations(options: readonly VariantOption[]): VariantAttributes[] {
  return options.reduce<VariantAttributes[]>(
    (combinations, { name, values }) =>
      combinations.flatMap((attrs) => values.map((value) => ({ ...attrs, [name]: value }))),
    [{}],
  );
}

function replaceValues(
  options: VariantOption[],
  name: string,
  getValues: (values: string[]) => string[],
): VariantOption[] {
  return options.map((option) =>
    option.name === name ? { name, values: getValues(option.values) } : option,
  );
}

/** Splits a typed list at its commas. With spaces in it, as in "1,5 l, 2 l", a comma before a digit is decimal. */
export function parseOptionValues(text: string): string[] {
  const separator = text.trim().includes(' ') ? /,(?!\d)/ : ',';
  return compact(text.split(separator).map((value) => value.trim()));
}

export function hasOptionValue(option: VariantOption, value: string): boolean {
  return option.values.map(normalizeText).includes(normalizeText(value));
}

/** The first value of a new option goes to the existing variants, which so keep their stock. */
export function addOptionValue<Variant extends GridVariant>(
  grid: VariantGrid<Variant>,
  name: string,
  value: string,
  createVariant: VariantFactory<Variant>,
): VariantGrid<Variant> {
  const { options, variants } = grid;
  const getAttributes = ({ attrs }: Variant) => ({ ...attrs, [name]: value });
  const option = options.find((candidate) => candidate.name === name);
  if (!option) {
    return {
      options: [...options, { name, values: [value] }],
      variants: variants.map((variant) => ({ ...variant, attrs: getAttributes(variant) })),
    };
  }
  if (hasOptionValue(option, value)) return grid;

  const templates = uniqBy(variants, ({ attrs }) => getAttributesKey(omit(attrs, [name])));
  return sortGrid({
    options: replaceValues(options, name, (values) => [...values, value]),
    variants: [
      ...variants,
      ...templates.map((template) => createVariant(template, getAttributes(template))),
    ],
  });
}

/** Removing an option's last value removes the option and keeps the variants. */
export function removeOptionValue<Variant extends GridVariant>(
  { options, variants }: VariantGrid<Variant>,
  name: string,
  value: string,
): VariantGrid<Variant> {
  const remaining = variants.filter(({ attrs }) => attrs[name] !== value);
  if (remaining.length === 0) {
    return {
      options: options.filter((option) => option.name !== name),
      variants: variants.map((variant) => ({ ...variant, attrs: omit(variant.attrs, [name]) })),
    };
  }
  return {
    options: replaceValues(options, name, (values) => values.filter((other) => other !== value)),
    variants: remaining,
  };
}

export function renameOptionValue<Variant extends GridVariant>(
  { options, variants }: VariantGrid<Variant>,
  name: string,
  value: string,
  newValue: string,
): VariantGrid<Variant> {
  return {
    options: replaceValues(options, name, (values) =>
      values.map((other) => (other === value ? newValue : other)),
    ),
    variants: variants.map((variant) =>
      variant.attrs[name] === value
        ? { ...variant, attrs: { ...variant.attrs, [name]: newValue } }
        : variant,
    ),
  };
}

/** Adds or removes one combination. A product always keeps at least one variant. */
export function toggleCombination<Variant extends GridVariant>(
  grid: VariantGrid<Variant>,
  attrs: VariantAttributes,
  createVariant: VariantFactory<Variant>,
): VariantGrid<Variant> {
  const { options, variants } = grid;
  const others = variants.filter(
    (variant) => getAttributesKey(variant.attrs) !== getAttributesKey(attrs),
  );
  const [template] = others;
  if (!template) return grid;
  if (others.length < variants.length) return { options, variants: others };
  return sortGrid({ options, variants: [...variants, createVariant(template, attrs)] });
}
