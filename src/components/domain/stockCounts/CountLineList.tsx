import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { stockCountsApi, type CountDetail, type CountLine } from '@persiana/contracts/stockCounts';
import { formatQuantityWithUnit } from '@persiana/domain/catalog/units';
import { ChoiceChips, DataList, MessageView, StatusTag } from '@/components/ui';
import { usePagedQuery } from '@/hooks/useApiQuery';
import { CountEntrySheet } from './CountEntrySheet';

function DifferenceTag({ line: { counted, expected, unit } }: { line: CountLine }) {
  const { t } = useTranslation('stockCounts');
  if (counted === expected) return <StatusTag tone="good" label={t('matches')} />;
  const quantity = formatQuantityWithUnit(Math.abs(counted - expected), unit);
  if (counted < expected) return <StatusTag tone="bad" label={t('shortfall', { quantity })} />;
  return <StatusTag tone="caution" label={t('surplus', { quantity })} />;
}

export function CountLineList({ count }: { count: CountDetail }) {
  const { t } = useTranslation('stockCounts');
  const [hasDifference, setHasDifference] = useState<boolean>();
  const [editedLine, setEditedLine] = useState<CountLine>();
  const query = usePagedQuery(stockCountsApi.listCountLines, { countId: count.id, hasDifference });
  const isCounting = count.status === 'counting';

  if (count.lineCount === 0) {
    if (!isCounting) return <MessageView icon="clipboard-outline" title={t('noLinesCounted')} />;
    return (
      <MessageView icon="barcode-outline" title={t('noLines.title')} body={t('noLines.body')} />
    );
  }
  return (
    <>
      <ChoiceChips
        label={t('filter')}
        options={[
          { value: undefined, label: t('allLines', { count: count.lineCount }) },
          { value: true, label: t('differentLines', { count: count.differenceCount }) },
        ]}
        value={hasDifference}
        onChange={setHasDifference}
      />
      <DataList
        query={query}
        onPressItem={isCounting ? (line) => setEditedLine(line) : undefined}
        empty={
          <MessageView
            tone="good"
            icon="checkmark-done"
            title={t('noDifferences.title')}
            body={t('noDifferences.body')}
          />
        }
        columns={[
          { title: t('product'), flex: 3, render: (line) => line.name },
          {
            title: t('difference'),
            flex: 1.4,
            noWrap: true,
            render: (line) => <DifferenceTag line={line} />,
          },
          {
            title: t('expected'),
            isNumeric: true,
            render: (line) => formatQuantityWithUnit(line.expected, line.unit),
          },
          {
            title: t('counted'),
            isNumeric: true,
            render: (line) => formatQuantityWithUnit(line.counted, line.unit),
          },
        ]}
        describeItem={(line) => ({
          title: line.name,
          subtitle: `${t('expected')}: ${formatQuantityWithUnit(line.expected, line.unit)}`,
          value: formatQuantityWithUnit(line.counted, line.unit),
          status: <DifferenceTag line={line} />,
        })}
      />
      {editedLine && (
        <CountEntrySheet
          countId={count.id}
          item={editedLine}
          line={editedLine}
          onClose={() => setEditedLine(undefined)}
        />
      )}
    </>
  );
}
