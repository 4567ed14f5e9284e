import { compact } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { formatDocumentTitle, FINAL_CONSUMER } from '@persiana/domain/documents/document';
import { selectInvoiceLetter } from '@persiana/domain/tax/invoiceLetter';
import { AppText, ListRow, Row } from '@/components/ui';
import { useShortcutLabel } from '@/hooks/pos/useShortcutLabel';
import { useWorkspace } from '@/hooks/useWorkspace';
import { metrics, palette, radius, space } from '@/theme';
import { SHEET_KEYS, type CartProps } from '../counterProps';
import { KeyCap } from '../KeyCap';

const OPTION_SHEETS = ['discount', 'coupon', 'options'] as const;

/** The customer, with the invoice, price list and seller that the sale will have. */
export function CustomerRow({ data, sale, onOpenSheet }: CartProps) {
  const { t } = useTranslation('pos');
  const { business } = useWorkspace();
  const shortcut = useShortcutLabel()(SHEET_KEYS.customer);
  const buyer = sale.customer ?? FINAL_CONSUMER;
  const seller = data.sellers.find(({ id }) => id === sale.cart.sellerId);
  const invoiceTitle = formatDocumentTitle(
    'invoice',
    selectInvoiceLetter(business, buyer.vatCondition),
  );
  const details = [
    sale.cart.issuesInvoice ? invoiceTitle : t('options.noInvoice'),
    sale.priceList?.name,
    seller && t('options.soldBy', { name: seller.name }),
  ];
  return (
    <ListRow
      icon="person-outline"
      title={buyer.name}
      subtitle={compact(details).join(' · ')}
      status={shortcut && <KeyCap label={shortcut} />}
      onPress={() => onOpenSheet('customer')}
    />
  );
}

export function CartOptions({ onOpenSheet }: CartProps) {
  const { t } = useTranslation('pos');
  const getShortcutLabel = useShortcutLabel();
  return (
    <Row wrap>
      {OPTION_SHEETS.map((name) => (
        <TouchableRipple
          key={name}
          role="button"
          aria-label={t(`${name}.open`)}
          borderless
          onPress={() => onOpenSheet(name)}
          style={styles.option}
        >
          <Row justify="center">
            <AppText variant="label" color="deep">
              {t(`${name}.open`)}
            </AppText>
            <KeyCap label={getShortcutLabel(SHEET_KEYS[name])} />
          </Row>
        </TouchableRipple>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  option: {
    backgroundColor: palette.tint,
    borderRadius: radius.pill,
    flexGrow: 1,
    justifyContent: 'center',
    minHeight: metrics.touchTarget,
    paddingHorizontal: space.sm,
  },
});
