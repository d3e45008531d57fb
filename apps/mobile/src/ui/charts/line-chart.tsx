import X from 'lucide-react-native/icons/x';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View, type GestureResponderEvent } from 'react-native';
import Svg from 'react-native-svg';
import { useFormatters } from '../../i18n/use-formatters';
import { AppText } from '../app-text';
import { IconButton } from '../button';
import { Column, Row } from '../layout';
import { RADIUS, useColors } from '../theme';
import { ChartHeadline } from './chart-headline';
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
  /** Takes the place of the readout while no point is selected. */
  headline?: ReactNode;
  /** Names the bands of `series` in the legend. */
  bandLabel: string;
  /** States the limits of the bands to a screen reader. */
  bandDescription?: string;
  formatValue: (value: number) => string;
  formatAxisValue?: (value: number) => string;
}

function Legend({
  series,
  bandLabel,
  bandDescription,
}: Pick<LineChartProps, 'series' | 'bandLabel' | 'bandDescription'>): ReactNode {
  const colors = useColors();
  const hasBand = series.some(({ band }) => band);
  if (series.length === 1 && !hasBand) return null;

  return (
    <Row isWrapping style={styles.legend}>
      {series.map(({ label }, index) => (
        <Row key={label} aria-hidden gap="xs">
          <View style={[styles.seriesSwatch, { backgroundColor: colors[getSeriesColor(index)] }]} />
          <AppText variant="caption" color="textSecondary">
            {label}
          </AppText>
        </Row>
      ))}
      {hasBand && (
        <Row accessible aria-label={bandDescription} gap="xs">
          <View
            style={[
              styles.bandSwatch,
              { backgroundColor: colors.successSurface, borderColor: colors.rangeBand },
            ]}
          />
          <AppText variant="caption" color="textSecondary">
            {bandLabel}
          </AppText>
        </Row>
      )}
    </Row>
  );
}

/**
 * A time series chart. It shows `headline`, or else the latest point, until a touch or a screen
 * reader's swipe selects a point. It renders nothing without points.
 */
export function LineChart({
  label,
  unit,
  summary,
  series,
  timeRange,
  headline,
  bandLabel,
  bandDescription,
  formatValue,
  formatAxisValue,
}: LineChartProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatDateTime, formatNumber } = useFormatters();
  const [width, setWidth] = useState(INITIAL_WIDTH);
  const [headlineHeight, setHeadlineHeight] = useState(0);
  const [requestedIndex, setRequestedIndex] = useState<number | null>(null);
  const { fontScale } = useWindowDimensions();
  const scales = useMemo(
    () =>
      createChartScales(
        { series, timeRange },
        { width, fontScale, formatAxisValue: formatAxisValue ?? formatNumber },
      ),
    [series, timeRange, width, fontScale, formatAxisValue, formatNumber],
  );

  const points = series[0]?.points ?? [];
  const selectedIndex = Math.max(0, Math.min(requestedIndex ?? Infinity, points.length - 1));
  const selectedPoints = series.flatMap((item) => item.points[selectedIndex] ?? []);
  const time = selectedPoints[0]?.time;
  if (time === undefined) return null;

  const valueText = selectedPoints.map(({ value }) => formatValue(value)).join('/');
  const timeText = time.includes('T') ? formatDateTime(time) : formatDate(time);
  const range = selectedPoints
    .map(({ value, min = value, max = value }) => `${formatValue(min)}–${formatValue(max)}`)
    .join(' / ');
  const hasRanges = series.some((item) => item.points.some(({ min, max }) => min !== max));
  const rangeText = hasRanges ? t('indicators.chart.dailyRange', { range }) : '';
  const caption = hasRanges ? t('indicators.chart.dailyMean', { date: timeText }) : timeText;
  const isHeadlineVisible = Boolean(headline) && requestedIndex === null;

  function selectTouchedPoint({ nativeEvent }: GestureResponderEvent): void {
    setRequestedIndex(findNearestPointIndex(points, scales, nativeEvent.locationX));
  }

  return (
    <Column gap="sm">
      {isHeadlineVisible ? (
        <View onLayout={({ nativeEvent }) => setHeadlineHeight(nativeEvent.layout.height)}>
          {headline}
        </View>
      ) : (
        // `minHeight` keeps the plot from moving up under the finger.
        <Row style={[styles.readout, { minHeight: headlineHeight }]}>
          <Column aria-hidden isFlexible>
            <ChartHeadline caption={caption} value={valueText} unit={unit}>
              {hasRanges && (
                <AppText variant="caption" color="textSecondary">
                  {rangeText}
                </AppText>
              )}
            </ChartHeadline>
          </Column>
          {headline ? (
            <IconButton
              icon={X}
              label={t('indicators.chart.clearSelection')}
              onPress={() => setRequestedIndex(null)}
            />
          ) : null}
        </Row>
      )}

      <View
        accessible
        accessibilityRole="adjustable"
        aria-label={label}
        aria-valuetext={[`${valueText} ${unit}`, caption, rangeText].filter(Boolean).join(', ')}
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
          <ChartPlot series={series} scales={scales} />
          {!isHeadlineVisible && <SelectionMarker points={selectedPoints} scales={scales} />}
        </Svg>
      </View>

      <Legend series={series} bandLabel={bandLabel} bandDescription={bandDescription} />
      <AppText variant="caption" color="textSecondary">
        {summary}
      </AppText>
    </Column>
  );
}

const styles = StyleSheet.create({
  readout: { alignItems: 'flex-start', gap: 0 },
  // box-only makes `locationX` relative to this view rather than to a touched SVG shape.
  plot: { height: CHART_HEIGHT, pointerEvents: 'box-only' },
  legend: { rowGap: 0 },
  seriesSwatch: { width: 10, height: 10, borderRadius: RADIUS.full },
  bandSwatch: { width: 14, height: 14, borderWidth: 1, borderRadius: 4 },
});
