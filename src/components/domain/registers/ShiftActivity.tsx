/** Where a shift's money came from and went, by payment method. */
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Divider } from 'react-native-paper';
import type { ShiftDetail } from '@persiana/contracts/registers';
import { formatMoney } from '@persiana/domain/numbers/money';
import { formatDifference } from '@persiana/domain/registers/reconciliation';
import { PAYMENT_LABELS } from '@persiana/domain/sales/payments';
import { formatTime } from '@persiana/domain/time';
import {
  Columns,
  IconAction,
  ListRow,
  MoneyRow,
  Panel,
  PillButton,
  Row,
  RowPanel,
  Section,
} from '@/components/ui';
import { useAction } from '@/hooks/useAction';
import { printPrintout, sharePrintout } from '@/services/files/printouts';
import { listMethodSummaries } from '@/services/registers/listMethodSummaries';
import { renderShiftSummary } from '@/services/registers/renderShiftSummary';
import { useTicketWidthStore } from '@/stores/useTicketWidthStore';
import { TicketWidthChoice } from '../sales/TicketWidthChoice';
import { DifferenceRow } from './shiftTags';

function MethodSections({ shift }: { shift: ShiftDetail }) {
  const { t } = useTranslation('registers');
  return (
    <Columns minWidth={300} gap="lg">
      {listMethodSummaries(shift).map(({ method, movements, expected, counted, difference }) => (
        <Section key={method} title={PAYMENT_LABELS[method]}>
          <Panel>
            {movements.map((movement) => (
              <MoneyRow key={movement.label} {...movement} />
            ))}
            {movements.length > 0 && <Divider />}
            <MoneyRow label={t('expected')} amount={expected} />
            {shift.counted && (
              <>
                <MoneyRow label={t('counted')} amount={counted} />
                <DifferenceRow difference={difference} />
              </>
            )}
          </Panel>
        </Section>
      ))}
    </Columns>
  );
}

function SummaryActions({ shift }: { shift: ShiftDetail }) {
  const { t } = useTranslation('registers');
  const widthMm = useTicketWidthStore((state) => state.widthMm);
  const print = useAction(() => printPrintout(renderShiftSummary(shift, widthMm)));
  const share = useAction(() => sharePrintout(renderShiftSummary(shift, widthMm)));
  return (
    <Panel>
      <Row>
        <PillButton
          fill
          variant="secondary"
          icon="print-outline"
          label={t('summary.print')}
          onPress={print.run}
        />
        <IconAction icon="share-social-outline" label={t('summary.share')} onPress={share.run} />
      </Row>
      <TicketWidthChoice />
    </Panel>
  );
}

export function ShiftActivity({ shift }: { shift: ShiftDetail }) {
  const { t } = useTranslation('registers');
  const { count, total, onAccount } = shift.sales;
  return (
    <>
      <MethodSections shift={shift} />
      {shift.cashMovements.length > 0 && (
        <Section title={t('cash.title')}>
          <RowPanel>
            {shift.cashMovements.map(({ id, reason, occurredAt, userName, amount }) => (
              <ListRow
                key={id}
                title={reason}
                subtitle={`${formatTime(occurredAt)} · ${userName}`}
                value={formatDifference(amount)}
              />
            ))}
          </RowPanel>
        </Section>
      )}
      <Section title={t('summary.title')}>
        <RowPanel>
          <ListRow
            icon="receipt-outline"
            title={t('sales.count', { count, amount: formatMoney(total) })}
            subtitle={
              onAccount > 0 ? t('sales.onAccount', { amount: formatMoney(onAccount) }) : null
            }
            onPress={() => router.push(`/sales?registerId=${shift.id}`)}
          />
        </RowPanel>
        <SummaryActions shift={shift} />
      </Section>
    </>
  );
}
