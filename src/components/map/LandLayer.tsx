import { useMemo, type ReactElement } from 'react';
import { Path } from 'react-native-svg';

import land from '../../../assets/maps/land.json';
import type { Theme } from '../../types/theme';
import { projectToScreen, toNorthing, type MapCamera } from '../../utils/mapCamera';

/** In points per degree. Any closer, the coarse coastline would put readings on the wrong side. */
const MAX_SCALE = 25;
/** A view can reach into the copy of the world on either side. */
const LONGITUDE_OFFSETS = [-360, 0, 360];

/** In degrees of longitude, with y pointing south. */
function createLandPath(): string {
  const ringPaths = land.rings.map((ring) => {
    const points = ring.split(' ').map((pair) => {
      const [lon, lat] = pair.split(',').map(Number);
      return `${lon} ${-toNorthing(lat).toFixed(2)}`;
    });
    return `M${points.join('L')}z`;
  });
  return ringPaths.join('');
}

/** The continents, for orientation in a wide view. */
export function LandLayer({
  camera,
  theme,
}: {
  camera: MapCamera;
  theme: Theme;
}): ReactElement | null {
  const { center, scale, width } = camera;
  const isVisible = scale <= MAX_SCALE;
  const path = useMemo(() => (isVisible ? createLandPath() : null), [isVisible]);
  if (path === null) return null;

  const equatorY = projectToScreen(camera, { lat: 0, lon: center.lon }).y;
  return (
    <>
      {LONGITUDE_OFFSETS.map((offset) => (
        <Path
          key={offset}
          d={path}
          fill={theme.colors.track}
          fillRule="evenodd"
          transform={`translate(${width / 2 + (offset - center.lon) * scale} ${equatorY}) scale(${scale})`}
        />
      ))}
    </>
  );
}
