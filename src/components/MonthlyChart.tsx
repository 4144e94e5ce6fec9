import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { BarChart } from 'react-native-gifted-charts';

import { MONTH_NAMES } from '@/domain/format';
import type { ColorName } from '@/theme/colors';
import { SPACING } from '@/theme/metrics';
import { useTheme } from '@/theme/theme';

import { Card } from './Card';
import { Caption, Text } from './Text';

export interface Series {
  label: string;
  color: ColorName;
  /** One value per month. A negative value is drawn as zero. */
  values: readonly number[];
}

interface MonthlyChartProps {
  title: string;
  series: readonly [Series, Series];
  /** What a screen reader says in place of the bars. */
  summary: string;
}

const CHART_HEIGHT = 104;
const PAIR_GAP = 2;

export function LegendItem({ label, color }: Pick<Series, 'label' | 'color'>): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={styles.legendItem}>
      <View style={[styles.swatch, { backgroundColor: colors[color] }]} />
      <Caption style={styles.legendLabel}>{label}</Caption>
    </View>
  );
}

/** A card with two bars for each month. */
export function MonthlyChart({ title, series, summary }: MonthlyChartProps): ReactElement {
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  const monthWidth = width / MONTH_NAMES.length;
  const barWidth = monthWidth * 0.32;
  const monthGap = monthWidth - 2 * barWidth - PAIR_GAP;
  const bars = MONTH_NAMES.flatMap((_name, monthIndex) =>
    series.map(({ values, color }, seriesIndex) => ({
      value: Math.max(0, values[monthIndex] ?? 0),
      frontColor: colors[color],
      spacing: seriesIndex === 0 ? PAIR_GAP : monthGap,
    })),
  );
  return (
    <Card>
      <View style={styles.header}>
        <Text role="heading" variant="heading" style={styles.title}>
          {title}
        </Text>
        <View style={styles.legend}>
          {series.map((item) => (
            <LegendItem key={item.label} {...item} />
          ))}
        </View>
      </View>
      <View
        accessible
        role="img"
        aria-label={summary}
        onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      >
        <View aria-hidden style={[styles.plot, { borderBottomColor: colors.border }]}>
          {width > 0 && (
            <BarChart
              data={bars}
              width={width}
              height={CHART_HEIGHT}
              maxValue={Math.max(1, ...bars.map((bar) => bar.value))}
              barWidth={barWidth}
              barBorderTopLeftRadius={3}
              barBorderTopRightRadius={3}
              initialSpacing={monthGap / 2}
              endSpacing={0}
              yAxisExtraHeight={0}
              yAxisLabelWidth={0}
              yAxisThickness={0}
              xAxisThickness={0}
              hideYAxisText
              hideRules
              disableScroll
              disablePress
            />
          )}
        </View>
        <View style={styles.axis} aria-hidden>
          {MONTH_NAMES.map((name) => (
            <Caption key={name} align="center" maxFontSizeMultiplier={1.4} style={styles.month}>
              {name[0]}
            </Caption>
          ))}
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.md },
  title: { flexGrow: 1 },
  legend: { flexDirection: 'row', flexWrap: 'wrap', flexShrink: 1, columnGap: SPACING.md },
  legendItem: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  legendLabel: { flexShrink: 1 },
  swatch: { width: 9, height: 9, borderRadius: 3 },
  plot: { height: CHART_HEIGHT + 1, overflow: 'hidden', borderBottomWidth: 1 },
  axis: { flexDirection: 'row', marginTop: SPACING.xs },
  month: { flex: 1, fontSize: 12 },
});
