import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import Svg from 'react-native-svg';
import { useFormatters } from '../../i18n/use-formatters';
import { AppText } from '../app-text';
import { Column, Row } from '../layout';
import { SPACING, useColors, type ColorName } from '../theme';
import { ChartPlot, getSeriesColor, SelectionMarker } from './chart-plot';
import {
  CHART_HEIGHT,
  createChartScales,
  findNearestPointIndex,
  type ChartData,
} from './chart-scales';

// Used until the first layout reports the real width.
const INITIAL_WIDTH = 300;

interface LineChartProps extends ChartData {
  /** The accessible name, such as "Weight chart". */
  label: string;
  unit: string;
  /** What the chart shows, in a sentence. */
  summary: string;
  formatValue?: (value: number) => string;
}

function LegendItem({ label, color }: { label: string; color: ColorName }): ReactNode {
  const colors = useColors();

  return (
    <Row gap="xs">
      <View style={[styles.swatch, { backgroundColor: colors[color] }]} />
      <AppText variant="caption">{label}</AppText>
    </Row>
  );
}

/**
 * A time series chart. The readout shows the latest point until a touch or a screen reader's swipe
 * selects another. It renders nothing without points.
 */
export function LineChart({
  label,
  unit,
  summary,
  series,
  timeRange,
  referenceBand,
  formatValue,
}: LineChartProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatDateTime, formatNumber } = useFormatters();
  const [width, setWidth] = useState(INITIAL_WIDTH);
  const [requestedIndex, setRequestedIndex] = useState(Infinity);
  const scales = useMemo(
    () => createChartScales({ series, timeRange, referenceBand }, width),
    [series, timeRange, referenceBand, width],
  );

  const points = series[0]?.points ?? [];
  const selectedIndex = Math.max(0, Math.min(requestedIndex, points.length - 1));
  const selectedPoints = series.flatMap((item) => item.points[selectedIndex] ?? []);
  const time = selectedPoints[0]?.time;
  if (time === undefined) return null;

  const formatAmount = formatValue ?? formatNumber;
  const valueText = `${selectedPoints.map(({ value }) => formatAmount(value)).join('/')} ${unit}`;
  const timeText = time.includes('T') ? formatDateTime(time) : formatDate(time);
  const range = selectedPoints
    .map(({ value, min = value, max = value }) => `${formatAmount(min)}–${formatAmount(max)}`)
    .join(' / ');
  const hasBand = series.some((item) => item.points.some(({ min, max }) => min !== max));
  const rangeText = hasBand ? t('indicators.chart.dailyRange', { range }) : '';

  function selectTouchedPoint({ nativeEvent }: GestureResponderEvent): void {
    setRequestedIndex(findNearestPointIndex(points, scales, nativeEvent.locationX));
  }

  return (
    <Column gap="sm">
      <Column aria-hidden>
        <Row isWrapping style={styles.readout}>
          <AppText variant="bodyStrong">{valueText}</AppText>
          <AppText variant="caption" color="textSecondary">
            {timeText}
          </AppText>
        </Row>
        {hasBand && (
          <AppText variant="caption" color="textSecondary">
            {rangeText}
          </AppText>
        )}
      </Column>

      <Column style={styles.plotArea}>
        <AppText aria-hidden variant="caption" color="textSecondary">
          {unit}
        </AppText>
        <View
          accessible
          accessibilityRole="adjustable"
          aria-label={label}
          aria-valuetext={[valueText, timeText, rangeText].filter(Boolean).join(', ')}
          accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
          onAccessibilityAction={({ nativeEvent }) =>
            setRequestedIndex(selectedIndex + (nativeEvent.actionName === 'increment' ? 1 : -1))
          }
          onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || INITIAL_WIDTH)}
          onStartShouldSetResponder={() => true}
          onResponderGrant={selectTouchedPoint}
          onResponderMove={selectTouchedPoint}
          style={styles.plot}
        >
          <Svg width={width} height={CHART_HEIGHT}>
            <ChartPlot series={series} referenceBand={referenceBand} scales={scales} />
            <SelectionMarker points={selectedPoints} scales={scales} />
          </Svg>
        </View>
      </Column>

      {(series.length > 1 || referenceBand) && (
        <Row isWrapping>
          {series.map((item, index) => (
            <LegendItem key={item.label} label={item.label} color={getSeriesColor(index)} />
          ))}
          {referenceBand && <LegendItem label={referenceBand.label} color="successSurface" />}
        </Row>
      )}
      <AppText variant="caption" color="textSecondary">
        {summary}
      </AppText>
    </Column>
  );
}

const styles = StyleSheet.create({
  readout: { justifyContent: 'space-between', rowGap: 0 },
  plotArea: { marginTop: SPACING.sm },
  // box-only makes `locationX` relative to this view rather than to a touched SVG shape.
  plot: { height: CHART_HEIGHT, pointerEvents: 'box-only' },
  swatch: { width: 14, height: 14, borderRadius: 4 },
});
