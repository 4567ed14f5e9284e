import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { formatAttributes } from '@persiana/domain/catalog/variantName';
import { AppText, ListRow, RowPanel, Sheet } from '@/components/ui';
import { useShortcutLabel } from '@/hooks/pos/useShortcutLabel';
import { useShortcuts } from '@/hooks/pos/useShortcuts';
import type { PickerSheetProps } from '../counterProps';
import { describeVariants } from './describeVariants';

export function VariantSheet({
  variants,
  quantity,
  data,
  priceListId,
  onPick,
  onClose,
}: PickerSheetProps) {
  const { t } = useTranslation('pos');
  const keyboardHint = useShortcutLabel()(t('variantHint'));
  // Nothing is selected at first, so that the Enter of the next scan picks no variant.
  const [activeIndex, setActiveIndex] = useState(-1);
  const activeVariant = variants[activeIndex];
  useShortcuts(
    {
      ArrowDown: () => setActiveIndex(Math.min(activeIndex + 1, variants.length - 1)),
      ArrowUp: () => setActiveIndex(Math.max(activeIndex - 1, 0)),
      Enter: activeVariant && (() => onPick({ variants: [activeVariant], quantity })),
    },
    { isInSheet: true },
  );

  return (
    <Sheet title={variants[0].productName} onClose={onClose}>
      {keyboardHint ? <AppText variant="caption">{keyboardHint}</AppText> : null}
      <RowPanel>
        {variants.map((variant) => {
          const { price, detail } = describeVariants([variant], data, priceListId);
          return (
            <ListRow
              key={variant.variantId}
              title={formatAttributes(variant.attrs) || variant.productName}
              subtitle={detail}
              value={price}
              isSelected={variant === activeVariant}
              onPress={() => onPick({ variants: [variant], quantity })}
            />
          );
        })}
      </RowPanel>
    </Sheet>
  );
}
