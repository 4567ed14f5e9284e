/** Covers the cart until its card charge has an outcome, so that it cannot be charged twice. */
import { useTranslation } from 'react-i18next';
import { formatMoney } from '@persiana/domain/numbers/money';
import { AppText, MessageView, PillButton, Sheet, type IconName } from '@/components/ui';
import { useTerminalCharge } from '@/hooks/pos/useTerminalCharge';
import { switchCart } from '@/services/pos/cartStorage';
import { updateCart, type PendingCharge } from '@/stores/useCartStore';
import { useConnectionStore } from '@/stores/useConnectionStore';
import { showToast } from '@/stores/useFeedbackStore';

const STATE_ICONS = {
  waiting: 'card-outline',
  timedOut: 'hourglass-outline',
  offline: 'cloud-offline-outline',
  cancelling: 'close-circle-outline',
} satisfies Record<string, IconName>;

export function TerminalChargeSheet({ charge }: { charge: PendingCharge }) {
  const { t } = useTranslation('pos');
  const isResponding = useTerminalCharge(charge);
  const { payments, paymentIndex } = charge.command;
  const isOnline = useConnectionStore((connection) => connection.isOnline);
  const unansweredState = isOnline ? 'timedOut' : 'offline';
  const pendingState = isResponding ? 'waiting' : unansweredState;
  const state = charge.isCancelling ? 'cancelling' : pendingState;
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
        tone={state === 'waiting' ? 'info' : 'caution'}
        icon={STATE_ICONS[state]}
        title={t(`terminal.${state}.title`)}
        body={t(`terminal.${state}.body`)}
      >
        <AppText variant="hero">{formatMoney(payments[paymentIndex]?.amount ?? 0)}</AppText>
      </MessageView>
    </Sheet>
  );
}
