/** Prints, shares and emails a receipt. Only the email needs a connection. */
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Receipt } from '@persiana/domain/sales/receipt';
import { IconAction, Panel, PillButton, Row } from '@/components/ui';
import { useReceipt } from '@/hooks/sales/useReceipt';
import { showToast } from '@/stores/useFeedbackStore';
import { EmailReceiptSheet } from './EmailReceiptSheet';
import { TicketWidthChoice } from './TicketWidthChoice';

interface ReceiptActionsProps {
  receipt: Receipt;
  /** The sale is still in this device's queue. */
  isUnsynced?: boolean;
  printShortcut?: string;
}

export function ReceiptActions({ receipt, isUnsynced, printShortcut }: ReceiptActionsProps) {
  const { t } = useTranslation('sales');
  const { sale, print, share } = useReceipt(receipt, isUnsynced);
  const [isEmailing, setIsEmailing] = useState(false);
  return (
    <Panel>
      <Row>
        <PillButton
          fill
          variant="secondary"
          icon="print-outline"
          label={t('receipt.print')}
          shortcut={printShortcut}
          loading={print.isPending}
          onPress={print.run}
        />
        <IconAction icon="share-social-outline" label={t('receipt.share')} onPress={share.run} />
        <IconAction
          icon="mail-outline"
          label={t('receipt.email')}
          onPress={() => (isUnsynced ? showToast(t('receipt.unsynced')) : setIsEmailing(true))}
        />
      </Row>
      <TicketWidthChoice />
      {isEmailing && (
        <EmailReceiptSheet
          saleId={receipt.id}
          defaultEmail={sale?.customerEmail ?? ''}
          onClose={() => setIsEmailing(false)}
        />
      )}
    </Panel>
  );
}
