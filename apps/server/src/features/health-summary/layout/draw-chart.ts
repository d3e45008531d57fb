import { PDF_COLORS } from '../../../pdf/pdf-definition.ts';

export const CHART_WIDTH_POINTS = 160;
const CHART_HEIGHT_POINTS = 42;
const PLOT = { left: 26, right: 158, top: 3, bottom: 31 };
const SERIES_COLORS = [PDF_COLORS.brand, PDF_COLORS.muted];
const MAX_MARKER_COUNT = 31;

interface ChartDay {
  date: string;
  mean: number;
  min: number;
  max: number;
}

interface Chart {
  /** One or two. Each is oldest first. */
  series: ChartDay[][];
  /** Must be before `endDate`. */
  startDate: string;
  endDate: string;
  minValue: number;
  maxValue: number;
  /** The results of both functions are inserted as markup. */
  formatValue: (value: number) => string;
  formatDate: (date: string) => string;
}

/** Returns an SVG image. A line joins the daily means, and a bar spans each day's readings. */
export function drawChart({
  series,
  startDate,
  endDate,
  minValue,
  maxValue,
  formatValue,
  formatDate,
}: Chart): string {
  const { left, right, top, bottom } = PLOT;
  const startTime = Date.parse(startDate);
  const durationMs = Date.parse(endDate) - startTime;

  function getX(date: string): string {
    return (left + ((right - left) * (Date.parse(date) - startTime)) / durationMs).toFixed(1);
  }

  function getY(value: number): string {
    const fraction = maxValue === minValue ? 0.5 : (value - minValue) / (maxValue - minValue);
    return (bottom - (bottom - top) * fraction).toFixed(1);
  }

  function drawGridLine(value: number): string {
    return `<path d="M${left},${getY(value)}H${right}" stroke="${PDF_COLORS.divider}" stroke-width="0.5"/>
      <text x="${left - 3}" y="${getY(value)}" dy="2" text-anchor="end">${formatValue(value)}</text>`;
  }

  function drawSeries(days: ChartDay[], index: number): string {
    const positions = days.map(({ date, mean }) => `${getX(date)},${getY(mean)}`);
    const markers =
      days.length > MAX_MARKER_COUNT ? [] : positions.map((position) => `M${position}h0.01`);
    const bars = days
      .filter(({ min, max }) => min < max)
      .map(({ date, min, max }) => `M${getX(date)},${getY(min)}V${getY(max)}`);

    return `<g fill="none" stroke="${SERIES_COLORS[index]}" stroke-linecap="round" stroke-linejoin="round">
      <path d="${bars.join('')}" stroke-opacity="0.35"/>
      <path d="M${positions.join('L')}" stroke-width="0.7"/>
      <path d="${markers.join('')}" stroke-width="2"/>
    </g>`;
  }

  const dateLabelY = CHART_HEIGHT_POINTS - 2;
  return `<svg width="${CHART_WIDTH_POINTS}" height="${CHART_HEIGHT_POINTS}" font-size="6" fill="${PDF_COLORS.muted}">
    ${[...new Set([minValue, maxValue])].map(drawGridLine).join('')}
    ${series.map(drawSeries).join('')}
    <text x="${left}" y="${dateLabelY}">${formatDate(startDate)}</text>
    <text x="${right}" y="${dateLabelY}" text-anchor="end">${formatDate(endDate)}</text>
  </svg>`;
}
