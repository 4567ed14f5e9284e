/** The options of a product, such as sizes and colours, and the grid of their combinations. */
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_OPTION_COUNT, type VariantOption } from '@persiana/domain/catalog/variantGrid';
import { AppText, FieldFrame, IconAction, Panel, PillButton, Row } from '@/components/ui';
import { CombinationGrid } from './CombinationGrid';
import { AddValuesSheet, EditValueSheet } from './optionSheets';
import type { VariantGridEditor } from './useVariantGrid';

export function OptionsPanel({ grid }: { grid: VariantGridEditor }) {
  const { t } = useTranslation('products');
  const { options } = grid;
  // An empty name stands for an option that the user has yet to name.
  const [extendedOptionName, setExtendedOptionName] = useState<string | null>(null);
  const [editedValue, setEditedValue] = useState<{ option: VariantOption; value: string } | null>(
    null,
  );
  const unusedOptions = [
    { name: t('variants.size'), label: t('variants.addSizes') },
    { name: t('variants.color'), label: t('variants.addColors') },
    { name: '', label: t('variants.addOther') },
  ].filter(({ name }) => options.every((option) => option.name !== name));

  return (
    <Panel>
      {options.length === 0 && <AppText color="muted">{t('variants.introduction')}</AppText>}
      {options.map((option) => (
        <FieldFrame key={option.name} label={option.name}>
          <Row wrap>
            {option.values.map((value) => (
              <PillButton
                key={value}
                variant="secondary"
                label={value}
                onPress={() => setEditedValue({ option, value })}
              />
            ))}
            <IconAction
              variant="tinted"
              icon="add"
              label={t('variants.addValues', { option: option.name })}
              onPress={() => setExtendedOptionName(option.name)}
            />
          </Row>
        </FieldFrame>
      ))}
      {options.length > 1 && <CombinationGrid grid={grid} />}
      {options.length < MAX_OPTION_COUNT && (
        <Row wrap>
          {unusedOptions.map(({ name, label }) => (
            <PillButton
              key={name}
              variant="secondary"
              icon="add"
              label={label}
              onPress={() => setExtendedOptionName(name)}
            />
          ))}
        </Row>
      )}
      {extendedOptionName !== null && (
        <AddValuesSheet
          grid={grid}
          optionName={extendedOptionName}
          onClose={() => setExtendedOptionName(null)}
        />
      )}
      {editedValue && (
        <EditValueSheet grid={grid} {...editedValue} onClose={() => setEditedValue(null)} />
      )}
    </Panel>
  );
}
