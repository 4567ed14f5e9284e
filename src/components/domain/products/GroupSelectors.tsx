/** Narrows a selection of products by category, brand and supplier. */
import { useTranslation } from 'react-i18next';
import type { ProductSelection } from '@persiana/contracts/products';
import { Columns, SelectBox } from '@/components/ui';
import { GROUP_KINDS, useProductGroups } from '@/hooks/products/useProductGroups';

interface GroupSelectorsProps<Selection> {
  selection: Selection;
  onChange(selection: Selection): void;
}

export function GroupSelectors<Selection extends ProductSelection>({
  selection,
  onChange,
}: GroupSelectorsProps<Selection>) {
  const { t } = useTranslation('products');
  const groups = useProductGroups();
  return (
    <Columns minWidth={190}>
      {GROUP_KINDS.map(({ kind, idField, listName }) => (
        <SelectBox<string | null>
          key={kind}
          label={t(`groups.${kind}`)}
          options={[
            { value: null, label: t(`anyGroup.${kind}`) },
            ...groups[listName].map(({ id, name }) => ({ value: id, label: name })),
          ]}
          value={selection[idField] ?? null}
          onChange={(id) => onChange({ ...selection, [idField]: id })}
        />
      ))}
    </Columns>
  );
}
