import { DAY_MS } from '@portal/contract/durations';
import { memo, type ReactNode } from 'react';
import { Circle, G, Line, Path, Polygon, Polyline, Rect, Text } from 'react-native-svg';
import { useFormatters } from '../../i18n/use-formatters';
import { useColors, type ColorName } from '../theme';
import {
  AXIS_LABEL_GAP,
  getAxisTime,
  type ChartData,
  type ChartPoint,
  type ChartScales,
} from './chart-scales';

const MAX_MARKER_COUNT = 40;
const BAND_OPACITY = 0.2;
const MIN_MONTH_MS = 28 * DAY_MS;

export function getSeriesColor(seriesIndex: number): ColorName {
  return seriesIndex % 2 === 0 ? 'brand' : 'purple';
}

function Axes({ scales }: { scales: ChartScales }): ReactNode {
  const { xScale, yScale, xTicks, yTicks, fontSize, bounds } = scales;
  const { formatDate } = useFormatters();
  const colors = useColors();
  const labelProps = { fontSize, fill: colors.textSecondary };
  const hasMonthTicks = Number(xTicks[1]) - Number(xTicks[0]) >= MIN_MONTH_MS;

  function formatTick(tick: Date): string {
    if (!hasMonthTicks || tick.getUTCDate() !== 1)
      return formatDate(tick.toISOString(), 'dayAndMonth');
    if (tick.getUTCMonth() === 0) return String(tick.getUTCFullYear());
    return formatDate(tick.toISOString(), 'month');
  }

  return (
    <G>
      {yTicks.map(({ value, label }) => (
        <G key={value} transform={`translate(0, ${yScale(value)})`}>
          <Line x1={bounds.left} x2={bounds.right} stroke={colors.divider} />
          <Text {...labelProps} x={bounds.left - AXIS_LABEL_GAP} y={fontSize / 3} textAnchor="end">
            {label}
          </Text>
        </G>
      ))}
      {xTicks.map((tick) => (
        <G key={tick.getTime()} transform={`translate(${xScale(tick)}, ${bounds.bottom})`}>
          <Line y2={5} stroke={colors.outline} />
          <Text {...labelProps} y={AXIS_LABEL_GAP + fontSize} textAnchor="middle">
            {formatTick(tick)}
          </Text>
        </G>
      ))}
      <Path d={`M${bounds.left},${bounds.bottom}H${bounds.right}`} stroke={colors.outline} />
    </G>
  );
}

/** Two bands can overlap, so each limit is also a line in the colour of its series. */
function ReferenceBands({
  series,
  scales: { yScale, bounds },
}: Pick<ChartData, 'series'> & { scales: ChartScales }): ReactNode {
  const colors = useColors();
  const bands = series.flatMap(({ band }, index) =>
    band ? { ...band, color: colors[getSeriesColor(index)] } : [],
  );

  function buildLimitPath(limit: number | null): string {
    return limit === null ? '' : `M${bounds.left},${yScale(limit)}H${bounds.right}`;
  }

  return (
    <G>
      {bands.map(({ low, high }, index) => {
        const top = high === null ? bounds.top : yScale(high);
        const bottom = low === null ? bounds.bottom : yScale(low);

        return (
          <Rect
            key={index}
            x={bounds.left}
            y={top}
            width={bounds.right - bounds.left}
            height={bottom - top}
            fill={colors.successSurface}
          />
        );
      })}
      {bands.map(({ low, high, color }, index) => (
        <Path
          key={index}
          d={buildLimitPath(low) + buildLimitPath(high)}
          stroke={color}
          strokeDasharray="2 4"
        />
      ))}
    </G>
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
  scales,
}: Omit<ChartData, 'timeRange'> & { scales: ChartScales }): ReactNode {
  const colors = useColors();

  return (
    <G>
      <ReferenceBands series={series} scales={scales} />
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
