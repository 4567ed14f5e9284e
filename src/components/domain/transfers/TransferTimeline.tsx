import { useTranslation } from 'react-i18next';
import type { TransferDetail, TransferEvent } from '@persiana/contracts/transfers';
import { formatQuantityWithUnit } from '@persiana/domain/catalog/units';
import { formatDateTime } from '@persiana/domain/time';
import { ListRow, RowPanel, Section, type IconName } from '@/components/ui';
import { joinDetails } from '../stock/stockText';

const EVENT_ICONS: Record<TransferEvent['kind'], IconName> = {
  created: 'document-outline',
  edited: 'create-outline',
  sent: 'car-outline',
  received: 'checkmark-done',
  discrepancy: 'warning-outline',
  cancelled: 'close',
  arrived: 'checkmark',
  returned: 'arrow-undo-outline',
  lost: 'help',
};

export function TransferTimeline({ transfer }: { transfer: TransferDetail }) {
  const { t } = useTranslation('transfers');
  return (
    <Section title={t('timeline')}>
      <RowPanel>
        {transfer.events.map(({ id, kind, lineId, quantity, note, userName, occurredAt }) => {
          const line = transfer.lines.find((candidate) => candidate.id === lineId);
          return (
            <ListRow
              key={id}
              icon={EVENT_ICONS[kind]}
              title={t(`events.${kind}`)}
              subtitle={joinDetails([
                line?.name ?? null,
                formatDateTime(occurredAt),
                userName,
                note,
              ])}
              value={line && quantity ? formatQuantityWithUnit(quantity, line.unit) : undefined}
            />
          );
        })}
      </RowPanel>
    </Section>
  );
}
