import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { AccountStatement } from '@persiana/contracts/accounts';
import { renderStatement } from '@persiana/domain/accounts/renderStatement';
import { toSeller } from '@persiana/domain/documents/seller';
import { IconAction, PillButton, Row } from '@/components/ui';
import { useAction } from '@/hooks/useAction';
import { useIsWide } from '@/hooks/useIsWide';
import { useWorkspace } from '@/hooks/useWorkspace';
import { printPrintout, sharePrintout } from '@/services/files/printouts';
import { EmailStatementSheet } from './EmailStatementSheet';

export function StatementActions({ statement }: { statement: AccountStatement }) {
  const { t } = useTranslation('customers');
  const { business, branch } = useWorkspace();
  const isWide = useIsWide();
  const [isEmailing, setIsEmailing] = useState(false);
  const renderPrintout = () => renderStatement(statement, toSeller(business, branch));
  const print = useAction(() => printPrintout(renderPrintout()));
  const share = useAction(() => sharePrintout(renderPrintout()));
  return (
    <Row justify="flex-end">
      <IconAction icon="print-outline" label={t('receipt.print')} onPress={print.run} />
      <IconAction icon="share-social-outline" label={t('receipt.share')} onPress={share.run} />
      <PillButton
        fill={!isWide}
        icon="mail-outline"
        label={t('statement.email')}
        onPress={() => setIsEmailing(true)}
      />
      {isEmailing && (
        <EmailStatementSheet statement={statement} onClose={() => setIsEmailing(false)} />
      )}
    </Row>
  );
}
