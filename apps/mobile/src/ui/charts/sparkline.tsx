import { scaleLinear } from 'd3-scale';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Polyline } from 'react-native-svg';
import { useColors } from '../theme';

const HEIGHT = 28;
const MARKER_RADIUS = 3.5;

// The axis spans at least this fraction of the values, so that a tiny change does not look steep.
const MIN_SPAN_FRACTION = 0.05;

interface SparklineProps {
  /** At least two, oldest first. */
  values: number[];
  /** What the line shows, in a sentence. A screen reader reads it with the enclosing control. */
  label: string;
}

export function Sparkline({ values, label }: SparklineProps): ReactNode {
  const colors = useColors();
  const [width, setWidth] = useState(0);

  const [min, max] = [Math.min(...values), Math.max(...values)];
  const padding = Math.max(0, max * MIN_SPAN_FRACTION - (max - min)) / 2;
  const xScale = scaleLinear([0, values.length - 1], [MARKER_RADIUS, width - MARKER_RADIUS]);
  const yScale = scaleLinear(
    [min - padding, max + padding],
    [HEIGHT - MARKER_RADIUS, MARKER_RADIUS],
  );
  const points = values.map((value, index) => ({ cx: xScale(index), cy: yScale(value) }));

  return (
    <View
      role="img"
      aria-label={label}
      style={{ height: HEIGHT, pointerEvents: 'none' }}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      {width > 0 && (
        <Svg width={width} height={HEIGHT}>
          <Polyline
            points={points.map(({ cx, cy }) => `${cx},${cy}`).join(' ')}
            fill="none"
            stroke={colors.brand}
            strokeWidth={2}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
          <Circle {...points.at(-1)} r={MARKER_RADIUS} fill={colors.brand} />
        </Svg>
      )}
    </View>
  );
}
