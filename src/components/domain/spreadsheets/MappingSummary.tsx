/** The columns that the first fields are read from, and how many more are mapped. */
import { useTranslation } from 'react-i18next';
import { findColumn, type Table } from '@persiana/domain/spreadsheets/table';
import { AppText, DetailRow, Row, Stack } from '@/components/ui';

const MAX_LISTED_FIELDS = 7;

export function MappingSummary({ table }: { table: Table<string> }) {
  const { t } = useTranslation('spreadsheets');
  const entries = table.fields.flatMap((definition) => {
    const column = findColumn(table, definition.field);
    const isListed = table.missingFields.includes(definition) || column?.samples.length;
    return isListed ? { label: definition.label, column } : [];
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
