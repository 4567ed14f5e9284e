import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { TransferDetail } from '@persiana/contracts/transfers';
import { formatQuantityWithUnit } from '@persiana/domain/catalog/units';
import { formatLot } from '@persiana/domain/stock/formatLot';
import { DetailRow, ListRow, Panel, PillButton, RowPanel, Section } from '@/components/ui';
import { useManagedBranchIds } from '@/hooks/stock/useManagedBranchIds';
import { joinDetails } from '../stock/stockText';
import { DiscrepancySection } from './DiscrepancySection';
import { DraftActions } from './DraftActions';
import { TransferStatusTag } from './TransferStatusTag';
import { TransferTimeline } from './TransferTimeline';

interface TransferViewProps {
  transfer: TransferDetail;
  /** The main action, where the screen has no footer for it. */
  action?: ReactNode;
}

export function TransferView({ transfer, action }: TransferViewProps) {
  const { t } = useTranslation(['transfers', 'stock']);
  const { status, note, deliveryNoteId } = transfer;
  // The delivery note is a document of the origin, and travels with the goods.
  const managesOrigin = useManagedBranchIds().includes(transfer.fromBranchId);
  const isReceived = status === 'received' || status === 'discrepancy';
  return (
    <>
      <Panel>
        <DetailRow label={t('stock:status')} value={<TransferStatusTag status={status} />} />
        <DetailRow label={t('origin')} value={transfer.fromBranchName} />
        <DetailRow label={t('destination')} value={transfer.toBranchName} />
        {note ? <DetailRow label={t('stock:note')} variant="body" value={note} /> : null}
        {action}
        {status === 'draft' && <DraftActions transferId={transfer.id} />}
        {deliveryNoteId && managesOrigin ? (
          <PillButton
            variant="secondary"
            icon="document-text-outline"
            label={t('deliveryNote')}
            onPress={() => router.push(`/documents/${deliveryNoteId}`)}
          />
        ) : null}
      </Panel>
      {status === 'discrepancy' && <DiscrepancySection transfer={transfer} />}
      <Section title={t(isReceived ? 'lines.sentTitle' : 'stock:lines.title')}>
        <RowPanel>
          {transfer.lines.map((line) => (
            <ListRow
              key={line.id}
              title={line.name}
              subtitle={joinDetails([
                isReceived &&
                  t('lines.received', {
                    quantity: formatQuantityWithUnit(line.received, line.unit),
                  }),
                formatLot(line),
              ])}
              value={formatQuantityWithUnit(line.quantity, line.unit)}
            />
          ))}
        </RowPanel>
      </Section>
      <TransferTimeline transfer={transfer} />
    </>
  );
}
