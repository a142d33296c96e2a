import type { ReactElement } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';

import { useTheme } from '../../hooks/useTheme';

const WIDTH = 224;
const HEIGHT = 124;
const STEP_COUNT = 96;
const EQUATORIAL_RADII = [58, 83, 108];

/** A dipole's field line is r = equatorialRadius · sin²θ, with θ measured from its axis. */
function createFieldLinePath(equatorialRadius: number): string {
  const points = Array.from({ length: STEP_COUNT + 1 }, (_, index) => {
    const angle = (2 * Math.PI * index) / STEP_COUNT;
    const radius = equatorialRadius * Math.sin(angle) ** 2;
    // The vertical stretch makes the lines read as loops at this size.
    return `${radius * Math.sin(angle)},${1.4 * radius * Math.cos(angle)}`;
  });
  return `M${points.join('L')}`;
}

const FIELD_LINE_PATHS = EQUATORIAL_RADII.map(createFieldLinePath);

export function DipoleIllustration(): ReactElement {
  const { colors } = useTheme();
  return (
    <Svg
      width={WIDTH}
      height={HEIGHT}
      viewBox={`${-WIDTH / 2} ${-HEIGHT / 2} ${WIDTH} ${HEIGHT}`}
      aria-hidden
    >
      {FIELD_LINE_PATHS.map((path, index) => (
        <Path
          key={path}
          d={path}
          fill="none"
          stroke={colors.primary}
          strokeWidth={1.5}
          strokeOpacity={0.65 - 0.2 * index}
        />
      ))}
      <Circle r={22} fill={colors.primaryFill} />
    </Svg>
  );
}
