import type { ReactElement } from 'react';
import Svg, { Circle, G, Line, Path } from 'react-native-svg';

import { useTheme } from '../../hooks/useTheme';
import { getDialPoint } from './dialGeometry';
import { NORTH_COLORS, NorthMark } from './NorthMark';

const TICK_INSET = 5;
const MAJOR_TICK_LENGTH = 18;
const MARK_GAP = 4;

interface DialFaceProps {
  size: number;
  radius: number;
  /** With null, the dial's zero is magnetic north and it has no mark for true north. */
  declination: number | null;
}

function createTickPath(radius: number, stepDeg: number, length: number): string {
  return Array.from({ length: 360 / stepDeg }, (_, index) => {
    const outer = getDialPoint(index * stepDeg, radius - TICK_INSET);
    const inner = getDialPoint(index * stepDeg, radius - TICK_INSET - length);
    return `M${outer.x},${outer.y}L${inner.x},${inner.y}`;
  }).join('');
}

/** The tick ring and the north marks, with the dial's zero at the top. */
export function DialFace({ size, radius, declination }: DialFaceProps): ReactElement {
  const { colors } = useTheme();
  const markOffset = `translate(0 ${-radius - MARK_GAP})`;
  return (
    <Svg width={size} height={size} viewBox={`${-size / 2} ${-size / 2} ${size} ${size}`}>
      <Circle r={radius} fill={colors.surface} stroke={colors.border} />
      <Path d={createTickPath(radius, 2, 8)} stroke={colors.secondary} strokeOpacity={0.7} />
      <Path d={createTickPath(radius, 10, 13)} stroke={colors.secondary} strokeWidth={1.25} />
      <Path
        d={createTickPath(radius, 30, MAJOR_TICK_LENGTH)}
        stroke={colors.text}
        strokeWidth={2.5}
        strokeLinecap="round"
      />
      <Line
        y1={TICK_INSET - radius}
        y2={TICK_INSET + MAJOR_TICK_LENGTH - radius}
        stroke={colors[declination === null ? NORTH_COLORS.magnetic : NORTH_COLORS.true]}
        strokeWidth={3}
        strokeLinecap="round"
      />
      {declination !== null && (
        <G transform={markOffset}>
          <NorthMark reference="true" />
        </G>
      )}
      <G transform={`rotate(${declination ?? 0}) ${markOffset}`}>
        <NorthMark reference="magnetic" />
      </G>
    </Svg>
  );
}
