import { useState } from 'react';
import { useFieldArray } from 'react-hook-form';
import {
  buildGrid,
  MAX_VARIANT_COUNT,
  type VariantFactory,
  type VariantGrid,
} from '@persiana/domain/catalog/variantGrid';
import { getAttributesKey } from '@persiana/domain/catalog/variantName';
import { RuleViolation } from '@persiana/domain/RuleViolation';
import { useWorkspace } from '@/hooks/useWorkspace';
import { i18n } from '@/i18n';
import { buildBlankStock, type ProductForm, type VariantDraft } from './productDraft';

type GridEdit = (
  grid: VariantGrid<VariantDraft>,
  createVariant: VariantFactory<VariantDraft>,
) => VariantGrid<VariantDraft>;

export type VariantGridEditor = ReturnType<typeof useVariantGrid>;

/** Keeps the form's variants in step with the options that make them. */
export function useVariantGrid(form: ProductForm, savedVariants: VariantDraft[]) {
  const { branch } = useWorkspace();
  const { fields, replace } = useFieldArray({ control: form.control, name: 'variants' });
  const [options, setOptions] = useState(() => buildGrid(savedVariants).options);

  /** Throws a `RuleViolation` if the edit makes too many variants. */
  function applyEdit(edit: GridEdit): void {
    const variants = form.getValues('variants').map((variant) => ({ attrs: {}, ...variant }));
    const removedVariants = savedVariants.filter((saved) =>
      variants.every(({ variantId }) => variantId !== saved.variantId),
    );

    // A combination that is removed and added again is still the saved variant, with its stock.
    const createVariant: VariantFactory<VariantDraft> = (template, attrs) =>
      removedVariants.find(
        (saved) => getAttributesKey(saved.attrs) === getAttributesKey(attrs),
      ) ?? {
        ...template,
        attrs,
        variantId: null,
        barcode: null,
        stock: buildBlankStock(branch.id),
      };

    const grid = edit({ options, variants }, createVariant);
    if (grid.variants.length > MAX_VARIANT_COUNT) {
      throw new RuleViolation(
        'too_many_variants',
        i18n.t('products:variants.tooMany', { maximum: MAX_VARIANT_COUNT }),
      );
    }
    setOptions(grid.options);
    replace(grid.variants);
  }

  return {
    options,
    rows: fields.map(({ id, variantId, attrs = {} }) => ({ key: id, attrs, isNew: !variantId })),
    applyEdit,
  };
}
