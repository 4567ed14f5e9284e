/** The cash that an open register should hold, and the buttons that put cash in or take it out. */
import { sumBy } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { OpenRegister } from '@persiana/contracts/registers';
import { formatMoney } from '@persiana/domain/numbers/money';
import {
  CASH_MOVEMENT_KINDS,
  type CashMovementKind,
} from '@persiana/domain/registers/moneyMovements';
import { sumPayments } from '@persiana/domain/sales/payments';
import { formatDateTime } from '@persiana/domain/time';
import { AppText, FittedAmount, GradientPanel, PillButton, Row, Stack } from '@/components/ui';
import { useSaleQueueStore } from '@/stores/useSaleQueueStore';
import { CashMovementSheet } from './CashMovementSheet';

export function ExpectedCashPanel({ register }: { register: OpenRegister }) {
  const { t } = useTranslation('registers');
  const [movementKind, setMovementKind] = useState<CashMovementKind | null>(null);
  const queuedCash = useSaleQueueStore(({ sales }) =>
    sumBy(sales, ({ command }) =>
      command.registerId === register.id ? sumPayments(command.payments, 'cash') : 0,
    ),
  );
  return (
    <>
      <GradientPanel>
        <Stack gap="xs" role="group" aria-label={t('expectedCash')}>
          <AppText variant="overline" color="onBrandMuted">
            {t('expectedCash')}
          </AppText>
          <FittedAmount
            variant="hero"
            color="onBrand"
            value={formatMoney(register.expected.cash ?? 0)}
          />
          {queuedCash > 0 && (
            <AppText variant="label" color="onBrand">
              {t('queuedCash', { amount: formatMoney(queuedCash) })}
            </AppText>
          )}
          <AppText variant="caption" color="onBrandMuted">
            {t('openSince', { time: formatDateTime(register.openedAt) })}
          </AppText>
        </Stack>
      </GradientPanel>
      <Row wrap>
        {CASH_MOVEMENT_KINDS.map((kind) => (
          <PillButton
            key={kind}
            fill
            variant="secondary"
            label={t(`cash.${kind}`)}
            onPress={() => setMovementKind(kind)}
          />
        ))}
      </Row>
      {movementKind && (
        <CashMovementSheet
          registerId={register.id}
          kind={movementKind}
          onClose={() => setMovementKind(null)}
        />
      )}
    </>
  );
}
