import type { ReactElement } from 'react';
import Svg, { Circle, G, Line, Polygon } from 'react-native-svg';

import { useTheme } from '../../hooks/useTheme';

// In view box units, with the origin at the center and north along −y.
const RING_RADIUS = 52;
const CARDINAL_POINT = { length: 50, halfWidth: 7 };
const INTERCARDINAL_POINT = { length: 31, halfWidth: 6 };

interface RosePointProps {
  bearing: number;
  length: number;
  halfWidth: number;
}

/** One point of the star. Magnetic north is also the brightest, as the Night theme has one hue. */
function RosePoint({ bearing, length, halfWidth }: RosePointProps): ReactElement {
  const { colors } = useTheme();
  const [color, opacity] = bearing === 0 ? [colors.seriesZ, 1] : [colors.secondary, 0.6];
  const tip = `0,${-length}`;
  const left = `${-halfWidth},${-halfWidth}`;
  const right = `${halfWidth},${-halfWidth}`;
  return (
    <G transform={`rotate(${bearing})`}>
      <Polygon points={`0,0 ${left} ${tip} ${right}`} fill={colors.surface} />
      <Polygon points={`0,0 ${left} ${tip}`} fill={color} fillOpacity={opacity * 0.6} />
      <Polygon points={`0,0 ${right} ${tip}`} fill={color} fillOpacity={opacity} />
    </G>
  );
}

interface CompassRoseProps {
  /** Degrees, positive east. The star turns clockwise by it; the dashed line stays on true north. */
  declination: number;
  size: number;
}

/** Decorative: the caller supplies the text summary. */
export function CompassRose({ declination, size }: CompassRoseProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Svg width={size} height={size} viewBox="-64 -64 128 128" aria-hidden>
      <Circle r={RING_RADIUS} fill={colors.surface} fillOpacity={0.75} stroke={colors.secondary} />
      <G testID="compass-rose-star" transform={`rotate(${declination})`}>
        {[45, 135, 225, 315].map((bearing) => (
          <RosePoint key={bearing} bearing={bearing} {...INTERCARDINAL_POINT} />
        ))}
        {[0, 90, 180, 270].map((bearing) => (
          <RosePoint key={bearing} bearing={bearing} {...CARDINAL_POINT} />
        ))}
      </G>
      <Line y2={-RING_RADIUS} stroke={colors.trueNorth} strokeWidth={1.25} strokeDasharray="3 3" />
      <Polygon points="0,-63 5,-53 -5,-53" fill={colors.trueNorth} />
      <Circle r={2.5} fill={colors.surface} stroke={colors.secondary} />
    </Svg>
  );
}
