import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { TransferDetail, TransferLine } from '@persiana/contracts/transfers';
import { formatQuantityWithUnit } from '@persiana/domain/catalog/units';
import { formatLot } from '@persiana/domain/stock/formatLot';
import { getOpenDifference } from '@persiana/domain/transfers/discrepancy';
import { ListRow, PillButton, RowPanel, Section } from '@/components/ui';
import { joinDetails } from '../stock/stockText';
import { ResolveDiscrepancySheet } from './ResolveDiscrepancySheet';

export function DiscrepancySection({ transfer }: { transfer: TransferDetail }) {
  const { t } = useTranslation('transfers');
  const [selectedLine, setSelectedLine] = useState<TransferLine>();
  const openLines = transfer.lines.filter((line) => getOpenDifference(line) !== 0);

  function describeDifference(line: TransferLine): string {
    const difference = getOpenDifference(line);
    const quantity = formatQuantityWithUnit(Math.abs(difference), line.unit);
    return t(difference < 0 ? 'lines.inTransit' : 'lines.excess', { quantity });
  }

  return (
    <Section title={t('resolve.section')}>
      <RowPanel>
        {openLines.map((line) => (
          <ListRow
            key={line.id}
            title={line.name}
            subtitle={joinDetails([describeDifference(line), formatLot(line)])}
            trailing={
              <PillButton
                variant="secondary"
                label={t('resolve.open')}
                onPress={() => setSelectedLine(line)}
              />
            }
          />
        ))}
      </RowPanel>
      {selectedLine && (
        <ResolveDiscrepancySheet
          transfer={transfer}
          line={selectedLine}
          onClose={() => setSelectedLine(undefined)}
        />
      )}
    </Section>
  );
}
