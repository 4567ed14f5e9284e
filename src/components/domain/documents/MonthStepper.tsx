import { addMonths, format, parseISO } from 'date-fns';
import { es } from 'date-fns/locale/es';
import { upperFirst } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { getBusinessDate } from '@persiana/domain/time';
import { AppText, IconAction, Row } from '@/components/ui';

/** As "YYYY-MM". */
export function getCurrentMonth(): string {
  return getBusinessDate().slice(0, 7);
}

export function MonthStepper({
  month,
  onChange,
}: {
  month: string;
  onChange(month: string): void;
}) {
  const { t } = useTranslation('documents');
  const firstDay = parseISO(month);
  const shiftMonth = (monthCount: number) =>
    onChange(format(addMonths(firstDay, monthCount), 'yyyy-MM'));
  return (
    <Row gap="lg" justify="center">
      <IconAction
        icon="chevron-back"
        label={t('vatBook.previousMonth')}
        onPress={() => shiftMonth(-1)}
      />
      <AppText variant="heading" align="center" style={styles.month}>
        {upperFirst(format(firstDay, "MMMM 'de' yyyy", { locale: es }))}
      </AppText>
      <IconAction
        icon="chevron-forward"
        label={t('vatBook.nextMonth')}
        disabled={month >= getCurrentMonth()}
        onPress={() => shiftMonth(1)}
      />
    </Row>
  );
}

// A fixed width keeps the arrows in place from one month to the next.
const styles = StyleSheet.create({ month: { width: 180, flexShrink: 1 } });
