import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import type { Theme } from '../../types/theme';
import { computeGraticule, type GraticuleLine } from '../../utils/graticule';
import type { MapCamera } from '../../utils/mapCamera';

/** The equator and the prime meridian are stronger than the other lines. */
export function GraticuleLayer({
  camera,
  theme,
}: {
  camera: MapCamera;
  theme: Theme;
}): ReactElement {
  const { meridians, parallels } = computeGraticule(camera);

  function createLinePath(isIncluded: (line: GraticuleLine) => boolean): string {
    return [
      ...meridians.filter(isIncluded).map(({ position }) => `M${position} 0v${camera.height}`),
      ...parallels.filter(isIncluded).map(({ position }) => `M0 ${position}h${camera.width}`),
    ].join('');
  }

  return (
    <>
      <Path d={createLinePath(({ degrees }) => degrees !== 0)} stroke={theme.colors.border} />
      <Path
        d={createLinePath(({ degrees }) => degrees === 0)}
        stroke={theme.colors.secondary}
        strokeOpacity={0.4}
      />
    </>
  );
}
