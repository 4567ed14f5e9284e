/** Covers the cart until its card charge has an outcome, so that it cannot be charged twice. */
import { useTranslation } from 'react-i18next';
import { formatMoney } from '@persiana/domain/numbers/money';
import { AppText, MessageView, PillButton, Sheet } from '@/components/ui';
import { useTerminalCharge } from '@/hooks/pos/useTerminalCharge';
import { switchCart } from '@/services/pos/cartStorage';
import { updateCart, type PendingCharge } from '@/stores/useCartStore';
import { showToast } from '@/stores/useFeedbackStore';

export function TerminalChargeSheet({ charge }: { charge: PendingCharge }) {
  const { t } = useTranslation('pos');
  const isResponding = useTerminalCharge(charge);
  const { payments, paymentIndex } = charge.command;
  const state = isResponding ? 'waiting' : 'timedOut';
  const cancelCharge = () => updateCart({ pendingCharge: { ...charge, isCancelling: true } });

  return (
    <Sheet
      title={t('terminal.title')}
      onClose={() => showToast(t('terminal.cannotClose'))}
      footer={
        <>
          {!isResponding && (
            <PillButton
              variant="secondary"
              label={t('terminal.park')}
              onPress={() => switchCart()}
            />
          )}
          <PillButton
            variant="danger"
            label={t('terminal.cancel')}
            loading={charge.isCancelling}
            onPress={cancelCharge}
          />
        </>
      }
    >
      <MessageView
        tone={isResponding ? 'info' : 'caution'}
        icon={isResponding ? 'card-outline' : 'hourglass-outline'}
        title={t(`terminal.${state}.title`)}
        body={t(`terminal.${state}.body`)}
      >
        <AppText variant="hero">{formatMoney(payments[paymentIndex]?.amount ?? 0)}</AppText>
      </MessageView>
    </Sheet>
  );
}
