import { useTranslation } from 'react-i18next';
import type { TicketWidth } from '@persiana/domain/printouts/renderTicket';
import { AppText, ChoiceChips, Row } from '@/components/ui';
import { useTicketWidthStore } from '@/stores/useTicketWidthStore';

const TICKET_WIDTHS: TicketWidth[] = [58, 80];

export function TicketWidthChoice() {
  const { t } = useTranslation('sales');
  const selectedWidth = useTicketWidthStore((state) => state.widthMm);
  return (
    <Row wrap justify="space-between">
      <AppText color="muted">{t('receipt.paper')}</AppText>
      <ChoiceChips
        label={t('receipt.paper')}
        options={TICKET_WIDTHS.map((value) => ({ value, label: t('receipt.width', { value }) }))}
        value={selectedWidth}
        onChange={(widthMm) => useTicketWidthStore.setState({ widthMm })}
      />
    </Row>
  );
}
