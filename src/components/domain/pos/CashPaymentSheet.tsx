import { router } from 'expo-router';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { posApi, type SaleCommand } from '@persiana/contracts/pos';
import { formatMoney, type Centavos } from '@persiana/domain/numbers/money';
import { FormSheet, MoneyField } from '@/components/forms';
import { DetailRow } from '@/components/ui';
import { useApiForm } from '@/hooks/useApiForm';
import { useWorkspace } from '@/hooks/useWorkspace';
import { clearCart } from '@/stores/useCartStore';

interface CashPaymentSheetProps extends Pick<SaleCommand, 'registerId' | 'lines'> {
  total: Centavos;
  onClose(): void;
}

export function CashPaymentSheet({ registerId, lines, total, onClose }: CashPaymentSheetProps) {
  const { t } = useTranslation('pos');
  const { branch } = useWorkspace();
  const form = useApiForm(posApi.confirmSale, {
    defaultValues: {
      branchId: branch.id,
      registerId,
      lines,
      soldAt: new Date().toISOString(),
      payments: [{ method: 'cash', amount: total }],
    },
    onSuccess({ saleId }) {
      clearCart();
      onClose();
      router.push(`/sales/${saleId}`);
    },
  });
  const tendered = useWatch({ control: form.control, name: 'payments.0.tendered' }) || total;
  return (
    <FormSheet
      form={form}
      title={t('payment.title')}
      submitLabel={t('payment.confirm')}
      onClose={onClose}
    >
      <DetailRow label={t('total')} variant="figure" value={formatMoney(total)} />
      <MoneyField
        form={form}
        name="payments.0.tendered"
        label={t('payment.tendered')}
        hint={t('payment.tenderedHint')}
        autoFocus
        submitsOnEnter
      />
      <DetailRow
        label={t('payment.change')}
        variant="figure"
        color="good"
        value={formatMoney(Math.max(0, tendered - total))}
      />
    </FormSheet>
  );
}
