/** Adds up the drawer by denomination. It keeps the counts, so that a recount starts from them. */
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';
import { amountSchema } from '@persiana/contracts/core/fields';
import { formatMoney, type Centavos } from '@persiana/domain/numbers/money';
import {
  BANKNOTE_DENOMINATIONS,
  formatDenomination,
  listBanknoteSubtotals,
  sumCashCount,
} from '@persiana/domain/registers/banknotes';
import { FormFooter, IntegerField, MoneyField } from '@/components/forms';
import { AppText, MoneyRow, PillButton, Row, Sheet } from '@/components/ui';
import { useSchemaForm } from '@/hooks/useSchemaForm';

const MAX_COUNT_DIGITS = 5;

const cashCountSchema = z.object({
  banknoteCounts: z.array(z.int().nullable()),
  coins: amountSchema.nullable(),
});

export function BanknoteCounter({ onCount }: { onCount(total: Centavos): void }) {
  const { t } = useTranslation('registers');
  const [isOpen, setIsOpen] = useState(false);
  const form = useSchemaForm(cashCountSchema, {
    defaultValues: { banknoteCounts: BANKNOTE_DENOMINATIONS.map(() => null), coins: null },
    onSubmit(count) {
      onCount(sumCashCount(count));
      setIsOpen(false);
    },
  });
  const [banknoteCounts, coins] = useWatch({
    control: form.control,
    name: ['banknoteCounts', 'coins'],
  });
  const subtotals = listBanknoteSubtotals({ banknoteCounts, coins });
  const footer = (
    <>
      <MoneyRow
        label={t('banknotes.total')}
        variant="figure"
        amount={sumCashCount({ banknoteCounts, coins })}
      />
      <FormFooter form={form} submitLabel={t('banknotes.submit')} />
    </>
  );
  return (
    <>
      <PillButton
        variant="secondary"
        icon="calculator-outline"
        label={t('banknotes.title')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={t('banknotes.title')} onClose={() => setIsOpen(false)} footer={footer}>
          {BANKNOTE_DENOMINATIONS.map((value, index) => {
            const denomination = formatDenomination(value);
            return (
              <Row key={value}>
                <AppText variant="amount" style={styles.denomination}>
                  {denomination}
                </AppText>
                <View style={styles.count}>
                  <IntegerField
                    form={form}
                    name={`banknoteCounts.${index}`}
                    label={t('banknotes.count', { denomination })}
                    hidesLabel
                    placeholder="0"
                    maxLength={MAX_COUNT_DIGITS}
                  />
                </View>
                <AppText variant="number" color="muted" align="right" style={styles.subtotal}>
                  {formatMoney(subtotals[index] ?? 0)}
                </AppText>
              </Row>
            );
          })}
          <MoneyField form={form} name="coins" label={t('banknotes.coins')} submitsOnEnter />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  denomination: { flex: 2 },
  count: { flex: 2 },
  subtotal: { flex: 3 },
});
