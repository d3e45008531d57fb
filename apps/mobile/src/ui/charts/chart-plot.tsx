import { DAY_MS } from '@portal/contract/durations';
import { memo, type ReactNode } from 'react';
import { Circle, G, Line, Path, Polygon, Polyline, Rect, Text } from 'react-native-svg';
import { useFormatters } from '../../i18n/use-formatters';
import { useColors, type ColorName } from '../theme';
import {
  getAxisTime,
  type ChartData,
  type ChartPoint,
  type ChartScales,
  type ReferenceBand,
} from './chart-scales';

const AXIS_FONT_SIZE = 13;
const MAX_MARKER_COUNT = 40;
const BAND_OPACITY = 0.2;
const MIN_MONTH_MS = 28 * DAY_MS;

export function getSeriesColor(seriesIndex: number): ColorName {
  return seriesIndex % 2 === 0 ? 'brand' : 'warning';
}

function Axes({ scales }: { scales: ChartScales }): ReactNode {
  const { xScale, yScale, xTicks, yTicks, bounds } = scales;
  const { formatDate, formatNumber } = useFormatters();
  const colors = useColors();
  const labelProps = { fontSize: AXIS_FONT_SIZE, fill: colors.textSecondary };
  const hasMonthTicks = Number(xTicks[1]) - Number(xTicks[0]) >= MIN_MONTH_MS;

  function formatTick(tick: Date): string {
    if (!hasMonthTicks || tick.getUTCDate() !== 1)
      return formatDate(tick.toISOString(), 'dayAndMonth');
    if (tick.getUTCMonth() === 0) return String(tick.getUTCFullYear());
    return formatDate(tick.toISOString(), 'month');
  }

  return (
    <G>
      {yTicks.map((tick) => (
        <G key={tick} transform={`translate(0, ${yScale(tick)})`}>
          <Line x1={bounds.left} x2={bounds.right} stroke={colors.divider} />
          <Text {...labelProps} x={bounds.left - 6} y={4} textAnchor="end">
            {formatNumber(tick)}
          </Text>
        </G>
      ))}
      {xTicks.map((tick) => (
        <G key={tick.getTime()} transform={`translate(${xScale(tick)}, ${bounds.bottom})`}>
          <Line y2={5} stroke={colors.outline} />
          <Text {...labelProps} y={20} textAnchor="middle">
            {formatTick(tick)}
          </Text>
        </G>
      ))}
      <Path d={`M${bounds.left},${bounds.bottom}H${bounds.right}`} stroke={colors.outline} />
    </G>
  );
}

function ReferenceArea({ band, scales }: { band: ReferenceBand; scales: ChartScales }): ReactNode {
  const { yScale, bounds } = scales;
  const colors = useColors();
  const top = band.high === null ? bounds.top : yScale(band.high);
  const bottom = band.low === null ? bounds.bottom : yScale(band.low);

  return (
    <Rect
      x={bounds.left}
      y={top}
      width={bounds.right - bounds.left}
      height={bottom - top}
      fill={colors.successSurface}
    />
  );
}

function SeriesLine({
  points,
  color,
  scales: { xScale, yScale },
}: {
  points: ChartPoint[];
  color: string;
  scales: ChartScales;
}): ReactNode {
  const positions = points.map(({ time, value, min, max }) => ({
    x: xScale(getAxisTime(time)),
    y: yScale(value),
    minY: yScale(min ?? value),
    maxY: yScale(max ?? value),
  }));
  const lineCoordinates = positions.map(({ x, y }) => `${x},${y}`);
  const bandCoordinates = [
    ...positions.map(({ x, maxY }) => `${x},${maxY}`),
    ...positions.map(({ x, minY }) => `${x},${minY}`).reverse(),
  ];

  return (
    <G>
      {/* The stroke keeps the range of one day visible when the band is under a pixel wide. */}
      <Polygon
        points={bandCoordinates.join(' ')}
        fill={color}
        stroke={color}
        strokeWidth={2}
        strokeLinejoin="round"
        opacity={BAND_OPACITY}
      />
      <Polyline
        points={lineCoordinates.join(' ')}
        fill="none"
        stroke={color}
        strokeWidth={2}
        strokeLinejoin="round"
      />
      {points.length <= MAX_MARKER_COUNT &&
        positions.map(({ x, y }, index) => <Circle key={index} cx={x} cy={y} r={3} fill={color} />)}
    </G>
  );
}

/** The part of a chart that does not change while a finger moves over it. */
export const ChartPlot = memo(function ChartPlot({
  series,
  referenceBand,
  scales,
}: Omit<ChartData, 'timeRange'> & { scales: ChartScales }): ReactNode {
  const colors = useColors();

  return (
    <G>
      {referenceBand && <ReferenceArea band={referenceBand} scales={scales} />}
      <Axes scales={scales} />
      {series.map(({ label, points }, index) => (
        <SeriesLine
          key={label}
          points={points}
          color={colors[getSeriesColor(index)]}
          scales={scales}
        />
      ))}
    </G>
  );
});

/** `points` has the selected point of each series. */
export function SelectionMarker({
  points,
  scales: { xScale, yScale, bounds },
}: {
  points: ChartPoint[];
  scales: ChartScales;
}): ReactNode {
  const colors = useColors();

  return points.map(({ time, value }, index) => (
    <G key={index} transform={`translate(${xScale(getAxisTime(time))}, 0)`}>
      {index === 0 && (
        <Line y1={bounds.top} y2={bounds.bottom} stroke={colors.outline} strokeDasharray="3 3" />
      )}
      <Circle
        cy={yScale(value)}
        r={6}
        fill={colors[getSeriesColor(index)]}
        stroke={colors.surface}
        strokeWidth={2}
      />
    </G>
  ));
}
