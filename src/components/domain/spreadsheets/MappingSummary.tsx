/** The columns that the first fields are read from, and how many more are mapped. */
import { useTranslation } from 'react-i18next';
import type { FieldDefinition, Table } from '@persiana/domain/spreadsheets/table';
import { AppText, DetailRow, Row, Stack } from '@/components/ui';

const MAX_LISTED_FIELDS = 7;

interface MappingSummaryProps<Field extends string> {
  table: Table<Field>;
  fields: readonly FieldDefinition<Field>[];
}

export function MappingSummary<Field extends string>({
  table,
  fields,
}: MappingSummaryProps<Field>) {
  const { t } = useTranslation('spreadsheets');
  const entries = fields.flatMap(({ field, label, isRequired }) => {
    const column = table.columns.find(({ index }) => index === table.mapping[field]);
    return isRequired || column?.samples.length ? { label, column } : [];
  });
  const unlistedCount = entries.length - MAX_LISTED_FIELDS;
  return (
    <Stack gap="xs">
      <Row justify="space-between">
        <AppText variant="overline">{t('mapping.field')}</AppText>
        <AppText variant="overline">{t('mapping.column')}</AppText>
      </Row>
      {entries.slice(0, MAX_LISTED_FIELDS).map(({ label, column }) => (
        <DetailRow
          key={label}
          label={label}
          value={column?.label ?? t('mapping.unassigned')}
          color={column ? 'ink' : 'bad'}
        />
      ))}
      {unlistedCount > 0 && (
        <AppText variant="caption">{t('mapping.unlisted', { count: unlistedCount })}</AppText>
      )}
    </Stack>
  );
}
