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

interface ChartSeries {
  label: string;
  /** Oldest first. All series of a chart have the same times. */
  points: ChartPoint[];
}

export interface ReferenceBand {
  label: string;
  /** A null limit extends the band to the edge of the chart. */
  low: number | null;
  high: number | null;
}

export interface ChartData {
  series: ChartSeries[];
  /** The extent of the time axis. It defaults to the extent of the points. */
  timeRange?: [start: string, end: string];
  referenceBand?: ReferenceBand;
}

export interface ChartScales {
  xScale: ScaleTime<number, number>;
  yScale: ScaleLinear<number, number>;
  xTicks: Date[];
  yTicks: number[];
  bounds: { left: number; right: number; top: number; bottom: number };
}

export const CHART_HEIGHT = 220;

const MARGIN = { top: 12, right: 20, bottom: 28, left: 48 };
const Y_TICK_COUNT = 4;
const MIN_X_TICK_SPACING = 64;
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

function getValueDomain({ series, referenceBand }: ChartData): [number, number] {
  const values = series
    .flatMap(({ points }) => points.flatMap(({ value, min, max }) => [value, min, max]))
    .concat(referenceBand?.low ?? undefined, referenceBand?.high ?? undefined)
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
export function createChartScales(data: ChartData, width: number): ChartScales {
  const bounds = {
    left: MARGIN.left,
    right: width - MARGIN.right,
    top: MARGIN.top,
    bottom: CHART_HEIGHT - MARGIN.bottom,
  };
  const xScale = scaleUtc(getTimeDomain(data), [bounds.left, bounds.right]);
  const yScale = scaleLinear(getValueDomain(data), [bounds.bottom, bounds.top]).nice(Y_TICK_COUNT);
  const xTickCount = Math.max(2, Math.round((bounds.right - bounds.left) / MIN_X_TICK_SPACING));

  return {
    xScale,
    yScale,
    xTicks: listDayTicks(xScale, xTickCount),
    yTicks: yScale.ticks(Y_TICK_COUNT),
    bounds,
  };
}

export function findNearestPointIndex(
  points: ChartPoint[],
  { xScale }: ChartScales,
  x: number,
): number {
  const distances = points.map((point) => Math.abs(xScale(getAxisTime(point.time)) - x));
  return distances.lastIndexOf(Math.min(...distances));
}
