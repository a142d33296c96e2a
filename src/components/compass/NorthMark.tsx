import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import type { NorthReference } from '../../geomagnetism/convertBearing';
import { useTheme } from '../../hooks/useTheme';

export const NORTH_COLORS = { true: 'trueNorth', magnetic: 'seriesZ' } as const;

/**
 * An SVG triangle that stands on the origin, 14 wide and 12 high. The magnetic mark is hollow, so
 * that the two differ in the Night theme and both show where the declination is near 0.
 */
export function NorthMark({ reference }: { reference: NorthReference }): ReactElement {
  const color = useTheme().colors[NORTH_COLORS[reference]];
  return (
    <Path
      d="M-6,-1L0,-11L6,-1Z"
      fill={reference === 'true' ? color : 'none'}
      stroke={color}
      strokeWidth={2}
      strokeLinejoin="round"
    />
  );
}
