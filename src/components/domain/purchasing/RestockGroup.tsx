/** The items to get from one source, a branch or a supplier, with the action that asks for them. */
import { useTranslation } from 'react-i18next';
import type { RestockItem } from '@persiana/contracts/purchasing';
import { formatQuantityWithUnit } from '@persiana/domain/catalog/units';
import { formatQuantity, type Quantity } from '@persiana/domain/numbers/quantity';
import { AppText, PillButton, Section, ShortTable, type MenuAction } from '@/components/ui';
import { useAction } from '@/hooks/useAction';
import { joinDetails } from '../stock/stockText';

const FIGURES = ['available', 'incoming', 'minimum', 'sold'] as const;

export type RestockLine = RestockItem & { quantity: Quantity };

interface RestockGroupProps {
  title: string;
  lines: RestockLine[];
  action: Omit<MenuAction, 'onPress'>;
  onRequest(): Promise<void>;
}

export function RestockGroup({ title, lines, action, onRequest }: RestockGroupProps) {
  const { t } = useTranslation(['purchasing', 'stock']);
  const request = useAction(onRequest);

  function describeFigures(line: RestockLine): string {
    const figures = FIGURES.filter((figure) => figure === 'available' || line[figure]);
    return joinDetails(
      figures.map(
        (figure) => `${t(`restock.figures.${figure}`)} ${formatQuantity(line[figure] ?? 0)}`,
      ),
    );
  }

  if (lines.length === 0) return null;
  return (
    <Section
      title={title}
      action={
        <PillButton
          variant="secondary"
          {...action}
          loading={request.isPending}
          onPress={request.run}
        />
      }
    >
      <ShortTable
        items={lines}
        columns={[
          { title: t('stock:product'), flex: 3, render: (line) => line.name },
          ...FIGURES.map((figure) => ({
            title: t(`restock.figures.${figure}`),
            isNumeric: true,
            render: (line: RestockLine) =>
              line[figure] === null ? '–' : formatQuantity(line[figure]),
          })),
          {
            title: t('restock.suggested'),
            isNumeric: true,
            render: (line) => (
              <AppText variant="amount">{formatQuantityWithUnit(line.quantity, line.unit)}</AppText>
            ),
          },
        ]}
        describeItem={(line) => ({
          title: line.name,
          subtitle: describeFigures(line),
          value: formatQuantityWithUnit(line.quantity, line.unit),
        })}
      />
    </Section>
  );
}
