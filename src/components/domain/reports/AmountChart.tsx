/** Bars of money, as wide as their container. */
import { useState } from 'react';
import { View } from 'react-native';
import { BarChart } from 'react-native-chart-kit/v2';
import type { Centavos } from '@persiana/domain/numbers/money';
import { formatCompactAmount } from '@persiana/domain/reports/figures';
import { fontFamily, palette, textStyles, type ColorName } from '@/theme';

const LABEL_SIZE = textStyles.tag.fontSize;

const CHART_THEME = {
  background: palette.card,
  plotBackground: palette.card,
  grid: palette.line,
  axis: palette.line,
  text: palette.ink,
  mutedText: palette.muted,
  typography: {
    fontFamily: fontFamily.regular,
    axisLabelSize: LABEL_SIZE,
    legendLabelSize: LABEL_SIZE,
  },
};

interface AmountChartProps<Item> {
  /** Names the chart for a screen reader. */
  label: string;
  items: readonly Item[];
  getAxisLabel(item: Item): string;
  series: { label: string; color: ColorName; getAmount(item: Item): Centavos }[];
  height?: number;
  /** For a few short labels, of which the chart would skip every other one on a phone. */
  showsEveryLabel?: boolean;
}

export function AmountChart<Item>({
  label,
  items,
  getAxisLabel,
  series,
  height = 220,
  showsEveryLabel,
}: AmountChartProps<Item>) {
  const [width, setWidth] = useState(0);
  const axisLabels = items.map(getAxisLabel);
  // Keyed by index, because two bars can share a label, as January does in a year's period.
  const data = items.map((item, index): Record<string, string | number> => ({
    index: String(index),
    ...Object.fromEntries(series.map((entry) => [entry.label, entry.getAmount(item)])),
  }));
  return (
    <View style={{ height }} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      {width > 0 && (
        <BarChart
          accessibilityLabel={label}
          data={data}
          xKey="index"
          series={series.map((entry) => ({
            yKey: entry.label,
            label: entry.label,
            color: palette[entry.color],
          }))}
          width={width}
          height={height}
          theme={CHART_THEME}
          legend={series.length > 1}
          labelStrategy={showsEveryLabel ? 'show' : 'auto'}
          showHorizontalGridLines
          yTickCount={3}
          formatXLabel={(index) => axisLabels[Number(index)] ?? ''}
          formatYLabel={(amount) => formatCompactAmount(Math.round(amount))}
        />
      )}
    </View>
  );
}
