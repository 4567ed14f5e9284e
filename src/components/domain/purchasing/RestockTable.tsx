import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PAGE_SIZE } from '@persiana/contracts/core/paging';
import { formatQuantityWithUnit } from '@persiana/domain/catalog/units';
import { formatQuantityValue } from '@persiana/domain/numbers/quantity';
import { PillButton, ShortTable } from '@/components/ui';
import { joinDetails } from '../stock/stockText';
import type { RestockLine } from './restockLines';

const FIGURES = ['available', 'incoming', 'minimum', 'sold'] as const;

export function RestockTable({ lines }: { lines: RestockLine[] }) {
  const { t } = useTranslation(['purchasing', 'stock']);
  // Rendering a few hundred rows at once takes seconds.
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);

  function describeFigures(line: RestockLine): string {
    const figures = FIGURES.filter((figure) => figure === 'available' || line[figure]);
    return joinDetails(
      figures.map(
        (figure) => `${t(`restock.figures.${figure}`)} ${formatQuantityValue(line[figure] ?? 0)}`,
      ),
    );
  }

  return (
    <>
      <ShortTable
        items={lines.slice(0, visibleCount)}
        columns={[
          { title: t('stock:product'), flex: 3, render: (line) => line.name },
          ...FIGURES.map((figure) => ({
            title: t(`restock.figures.${figure}`),
            isNumeric: true,
            render: (line: RestockLine) =>
              line[figure] === null ? '–' : formatQuantityValue(line[figure]),
          })),
          {
            title: t('restock.suggested'),
            isNumeric: true,
            isBold: true,
            render: (line) => formatQuantityWithUnit(line.quantity, line.unit),
          },
        ]}
        describeItem={(line) => ({
          title: line.name,
          subtitle: describeFigures(line),
          value: formatQuantityWithUnit(line.quantity, line.unit),
        })}
      />
      {visibleCount < lines.length && (
        <PillButton
          variant="secondary"
          label={t('restock.showMore', { remaining: lines.length - visibleCount })}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </>
  );
}
