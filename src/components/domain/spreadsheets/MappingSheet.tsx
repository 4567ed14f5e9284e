/** Lets the user change the sheet, the header row and the column of each field. */
import { useTranslation } from 'react-i18next';
import { MAX_HEADER_SEARCH_ROWS } from '@persiana/domain/spreadsheets/headers';
import { shortenText } from '@persiana/domain/spreadsheets/rowIssues';
import type { TableChoices } from '@persiana/domain/spreadsheets/table';
import type { Cell } from '@persiana/domain/spreadsheets/worksheet';
import { Columns, PillButton, SelectBox, Sheet } from '@/components/ui';
import type { LoadedSpreadsheet } from '@/hooks/spreadsheets/useSpreadsheet';

const SAMPLE_COUNT = 3;

interface MappingSheetProps<Field extends string> {
  loaded: LoadedSpreadsheet<Field>;
  onChange(choices: TableChoices<Field>): void;
  onClose(): void;
}

function describeCells(cells: Cell[]): string {
  const samples = cells.filter((cell) => cell !== '').slice(0, SAMPLE_COUNT);
  return shortenText(
    samples.map((cell) => cell.toLocaleString('es-AR', { useGrouping: false })).join(' · '),
  );
}

export function MappingSheet<Field extends string>(props: MappingSheetProps<Field>) {
  const { t } = useTranslation('spreadsheets');
  const { loaded, onChange, onClose } = props;
  const { file, table, choices } = loaded;
  const { sheetIndex } = table;

  const topRows = file.sheets[sheetIndex]?.rows.slice(0, MAX_HEADER_SEARCH_ROWS) ?? [];
  const headerOptions = topRows.map(({ rowNumber, cells }) => ({
    value: rowNumber,
    label: t('rowNumber', { row: rowNumber }),
    description: describeCells(cells),
  }));
  const columnOptions = table.columns.map(({ index, label, samples }) => ({
    value: index,
    label,
    description: describeCells(samples) || t('mapping.emptyColumn'),
  }));

  return (
    <Sheet
      title={t('mapping.title')}
      onClose={onClose}
      footer={<PillButton label={t('mapping.done')} onPress={onClose} />}
    >
      {file.sheets.length > 1 && (
        <SelectBox
          label={t('mapping.sheet')}
          options={file.sheets.map(({ name }, index) => ({ value: index, label: name }))}
          value={sheetIndex}
          onChange={(index) => onChange({ sheetIndex: index })}
        />
      )}
      <SelectBox
        label={t('mapping.headerRow')}
        options={[{ value: 0, label: t('mapping.noHeader') }, ...headerOptions]}
        value={table.headerRowNumber}
        onChange={(headerRowNumber) => onChange({ sheetIndex, headerRowNumber })}
      />
      <Columns>
        {table.fields.map((definition) => (
          <SelectBox
            key={definition.field}
            label={definition.label}
            error={table.missingFields.includes(definition) ? t('mapping.required') : undefined}
            options={[{ value: null, label: t('mapping.notImported') }, ...columnOptions]}
            value={table.mapping[definition.field] ?? null}
            onChange={(index) =>
              onChange({ ...choices, mapping: { ...choices.mapping, [definition.field]: index } })
            }
          />
        ))}
      </Columns>
    </Sheet>
  );
}
