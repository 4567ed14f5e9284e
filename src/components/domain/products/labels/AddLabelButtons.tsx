import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ProductSelection } from '@persiana/contracts/products';
import { Columns, PillButton, Sheet } from '@/components/ui';
import type { LabelList } from '@/hooks/products/useLabelList';
import { GroupSelectors } from '../GroupSelectors';
import { VariantSearchSheet } from '../VariantSearchSheet';

export function AddLabelButtons({ list }: { list: LabelList }) {
  const { t } = useTranslation('products');
  const [openSheet, setOpenSheet] = useState<'search' | 'group' | null>(null);
  const [selection, setSelection] = useState<ProductSelection>({});
  const closeSheet = () => setOpenSheet(null);

  async function addSelection(): Promise<void> {
    await list.addSelection.run(selection);
    closeSheet();
  }

  return (
    <>
      <Columns minWidth={150} gap="sm">
        <PillButton
          variant="secondary"
          label={t('labels.addOne')}
          onPress={() => setOpenSheet('search')}
        />
        <PillButton
          variant="secondary"
          label={t('labels.addGroup')}
          onPress={() => setOpenSheet('group')}
        />
      </Columns>
      {list.items.some(({ available }) => available > 0) && (
        <PillButton
          variant="text"
          icon="copy-outline"
          label={t('labels.matchStock')}
          onPress={list.setCopyCountsFromStock}
        />
      )}
      {openSheet === 'search' && (
        <VariantSearchSheet
          onClose={closeSheet}
          onPick={(variant) => {
            list.addVariants([variant]);
            closeSheet();
          }}
        />
      )}
      {openSheet === 'group' && (
        <Sheet
          title={t('labels.addGroup')}
          onClose={closeSheet}
          footer={
            <PillButton
              label={t('labels.addGroupSubmit')}
              loading={list.addSelection.isPending}
              onPress={addSelection}
            />
          }
        >
          <GroupSelectors selection={selection} onChange={setSelection} />
        </Sheet>
      )}
    </>
  );
}
