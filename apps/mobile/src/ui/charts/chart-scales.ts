import { DAY_MS } from '@portal/contract/durations';
import { scaleLinear, scaleUtc, type ScaleLinear, type ScaleTime } from 'd3-scale';

export interface ChartPoint {
  /** A calendar date, or an instant, which is plotted at the local time that it is written with. */
  time: string;
  value: number;
  /** `min` and `max` draw a band around the line. */
  min?: number;
  max?: number;
}

export interface ChartSeries {
  label: string;
  /** Oldest first. All series of a chart have the same times. */
  points: ChartPoint[];
  band?: ReferenceBand;
}

export interface ReferenceBand {
  /** A null limit extends the band to the edge of the chart. */
  low: number | null;
  high: number | null;
}

export interface ChartData {
  series: ChartSeries[];
  /** The extent of the time axis. It defaults to the extent of the points. */
  timeRange?: [start: string, end: string];
}

export interface ChartScales {
  xScale: ScaleTime<number, number>;
  yScale: ScaleLinear<number, number>;
  xTicks: Date[];
  yTicks: { value: number; label: string }[];
  fontSize: number;
  bounds: { left: number; right: number; top: number; bottom: number };
}

interface AxisOptions {
  width: number;
  fontScale: number;
  formatAxisValue: (value: number) => string;
}

export const CHART_HEIGHT = 190;
export const AXIS_LABEL_GAP = 6;

const AXIS_FONT_SIZE = 13;
// Larger labels would leave no room for the plot. The readout and the summary scale fully.
const MAX_AXIS_FONT_SCALE = 1.4;
const CHARACTER_WIDTH_EM = 0.6;
const MARGIN_EM = { top: 0.8, right: 1.5, bottom: 2 };
const Y_TICK_COUNT = 4;
const MIN_X_TICK_SPACING_EM = 5;
const VALUE_PADDING_FRACTION = 0.05;

/** Maps a local time to the same time in UTC, so that the phone's time zone never moves a point. */
export function getAxisTime(time: string): number {
  return Date.parse(time.includes('T') ? `${time.slice(0, 16)}:00Z` : time);
}

function getTimeDomain({ series, timeRange }: ChartData): [number, number] {
  const pointTimes = series.flatMap(({ points }) => points.map((point) => point.time));
  const times = [...pointTimes, ...(timeRange ?? [])].map(getAxisTime);
  const [start, end] = [Math.min(...times), Math.max(...times)];

  return end - start < DAY_MS ? [start - DAY_MS, end + DAY_MS] : [start, end];
}

function getValueDomain({ series }: ChartData): [number, number] {
  const values = series
    .flatMap(({ points }) => points.flatMap(({ value, min, max }) => [value, min, max]))
    .concat(series.flatMap(({ band }) => [band?.low ?? undefined, band?.high ?? undefined]))
    .filter((value) => value !== undefined);
  const [min, max] = [Math.min(...values), Math.max(...values)];
  const padding = (max - min || Math.abs(max) || 1) * VALUE_PADDING_FRACTION;

  return [min >= 0 ? Math.max(0, min - padding) : min - padding, max + padding];
}

/** Returns at most `maxCount` ticks, each at the start of a day. */
function listDayTicks(xScale: ChartScales['xScale'], maxCount: number): Date[] {
  const ticks = xScale.ticks(maxCount + 1).filter((tick) => tick.getTime() % DAY_MS === 0);
  const step = Math.ceil(ticks.length / maxCount);

  return ticks.filter((_tick, index) => index % step === 0);
}

/** `data` must have at least one point. */
export function createChartScales(
  data: ChartData,
  { width, fontScale, formatAxisValue }: AxisOptions,
): ChartScales {
  const fontSize = AXIS_FONT_SIZE * Math.min(fontScale, MAX_AXIS_FONT_SCALE);

  const top = MARGIN_EM.top * fontSize;
  const bottom = CHART_HEIGHT - MARGIN_EM.bottom * fontSize;
  const yScale = scaleLinear(getValueDomain(data), [bottom, top]).nice(Y_TICK_COUNT);
  const yTicks = yScale
    .ticks(Y_TICK_COUNT)
    .map((value) => ({ value, label: formatAxisValue(value) }));

  const maxLabelLength = Math.max(0, ...yTicks.map(({ label }) => label.length));
  const left = maxLabelLength * CHARACTER_WIDTH_EM * fontSize + 2 * AXIS_LABEL_GAP;
  const right = width - MARGIN_EM.right * fontSize;
  const xScale = scaleUtc(getTimeDomain(data), [left, right]);
  const xTickCount = Math.max(2, Math.round((right - left) / (MIN_X_TICK_SPACING_EM * fontSize)));
  const xTicks = listDayTicks(xScale, xTickCount);

  return { xScale, yScale, xTicks, yTicks, fontSize, bounds: { left, right, top, bottom } };
}

export function findNearestPointIndex(
  points: ChartPoint[],
  { xScale }: ChartScales,
  x: number,
): number {
  const distances = points.map((point) => Math.abs(xScale(getAxisTime(point.time)) - x));
  return distances.lastIndexOf(Math.min(...distances));
}
