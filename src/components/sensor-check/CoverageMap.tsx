import { memo, type ReactElement } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';

import {
  SPHERE_REGIONS,
  type SphereDirection,
  type SphereRegion,
} from '../../geomagnetism/sphereRegions';
import { useTheme } from '../../hooks/useTheme';
import { toRadians } from '../../utils/angles';

/** The drawing's unit is one degree of polar angle, so the disk's radius is 180. */
const VIEW_BOX = '-194 -194 388 388';
const GAP_WIDTH = 6;

function projectDirection({ polarAngle, azimuth }: SphereDirection): { cx: number; cy: number } {
  const angle = toRadians(azimuth);
  return { cx: polarAngle * Math.sin(angle), cy: -polarAngle * Math.cos(angle) };
}

/** Two arcs through the middle, because a single SVG arc cannot span a full circle. */
function createArc(polarAngle: number, startAzimuth: number, azimuthSpan: number): string {
  const [start, middle, end] = [0, 0.5, 1].map((fraction) => {
    const azimuth = startAzimuth + fraction * azimuthSpan;
    const { cx, cy } = projectDirection({ polarAngle, azimuth });
    return `${cx.toFixed(2)},${cy.toFixed(2)}`;
  });
  const arcCommand = `A${polarAngle},${polarAngle} 0 0 ${azimuthSpan > 0 ? 1 : 0} `;
  return start + arcCommand + middle + arcCommand + end;
}

function createRegionPath(region: SphereRegion): string {
  const { minPolarAngle, maxPolarAngle, startAzimuth, azimuthSpan } = region;
  const outerArc = createArc(maxPolarAngle, startAzimuth, azimuthSpan);
  if (minPolarAngle === 0) return `M${outerArc}Z`;
  const innerArc = createArc(minPolarAngle, startAzimuth + azimuthSpan, -azimuthSpan);
  return azimuthSpan === 360 ? `M${outerArc}ZM${innerArc}Z` : `M${outerArc}L${innerArc}Z`;
}

const REGION_PATHS = SPHERE_REGIONS.map(createRegionPath);

interface CoverageMapProps {
  size: number;
  /** From 0 to 1 for each of `SPHERE_REGIONS`. */
  regionCoverage: readonly number[];
  direction: SphereDirection | null;
}

/** Every direction around the phone, flattened to a disk. The text beside it gives the count. */
export function CoverageMap({ size, regionCoverage, direction }: CoverageMapProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Svg width={size} height={size} viewBox={VIEW_BOX} aria-hidden>
      {REGION_PATHS.map((path, index) => (
        <Region key={path} path={path} coverage={regionCoverage[index] ?? 0} />
      ))}
      {direction && (
        <Circle
          {...projectDirection(direction)}
          r={11}
          fill={colors.text}
          stroke={colors.surface}
          strokeWidth={5}
        />
      )}
    </Svg>
  );
}

const Region = memo(function Region(props: { path: string; coverage: number }): ReactElement {
  const { colors } = useTheme();
  const { path, coverage } = props;
  return (
    <>
      <Path d={path} fill={colors.border} />
      <Path
        d={path}
        fill={colors.primaryFill}
        // A partly covered region stays clearly paler than a covered one.
        fillOpacity={coverage < 1 ? coverage / 2 : 1}
        stroke={colors.surface}
        strokeWidth={GAP_WIDTH}
      />
    </>
  );
});
