import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { G, Path, Text } from 'react-native-svg';

import { FONT_FAMILIES } from '../../constants/fonts';
import { useFormatter } from '../../hooks/useFormatter';
import type { Theme } from '../../types/theme';
import { computeGraticule, type GraticuleLine } from '../../utils/graticule';
import type { MapCamera } from '../../utils/mapCamera';

/** At street scale, coordinates are too long to read and the scale bar says more. */
const MAX_LABEL_FRACTION_DIGITS = 2;
const LABEL_INSET = 6;
/** Room that a label needs from the edges of the map and from the chip at its top. */
const MERIDIAN_LABEL_MARGIN = 30;
const PARALLEL_LABEL_MARGIN = { top: 62, bottom: 24 };

interface GraticuleLayerProps {
  camera: MapCamera;
  theme: Theme;
  hasLabels: boolean;
}

export function GraticuleLayer({ camera, theme, hasLabels }: GraticuleLayerProps): ReactElement {
  const { t } = useTranslation(['map', 'common']);
  const { formatNumber } = useFormatter();
  const { width, height } = camera;
  const { meridians, parallels, fractionDigits } = computeGraticule(camera);

  function createLinePath(isIncluded: (line: GraticuleLine) => boolean): string {
    return [
      ...meridians.filter(isIncluded).map(({ position }) => `M${position} 0v${height}`),
      ...parallels.filter(isIncluded).map(({ position }) => `M0 ${position}h${width}`),
    ].join('');
  }

  function formatDegrees(degrees: number, hemisphere: 'north' | 'south' | 'east' | 'west'): string {
    return t('degrees', {
      value: formatNumber(Math.abs(degrees), fractionDigits),
      hemisphere: degrees % 180 === 0 ? '' : t(`common:hemisphere.${hemisphere}`),
    });
  }

  const labeledMeridians = meridians.filter(
    ({ position }) => position > MERIDIAN_LABEL_MARGIN && position < width - MERIDIAN_LABEL_MARGIN,
  );
  const labeledParallels = parallels.filter(
    ({ position }) =>
      position > PARALLEL_LABEL_MARGIN.top && position < height - PARALLEL_LABEL_MARGIN.bottom,
  );

  return (
    <>
      <Path d={createLinePath(({ degrees }) => degrees !== 0)} stroke={theme.colors.border} />
      <Path
        d={createLinePath(({ degrees }) => degrees === 0)}
        stroke={theme.colors.secondary}
        strokeOpacity={0.5}
      />
      {hasLabels && fractionDigits <= MAX_LABEL_FRACTION_DIGITS && (
        <G fill={theme.colors.secondary} fontFamily={FONT_FAMILIES.regular} fontSize={12}>
          {labeledMeridians.map(({ degrees, position }) => (
            <Text key={degrees} x={position} y={height - LABEL_INSET} textAnchor="middle">
              {formatDegrees(degrees, degrees < 0 ? 'west' : 'east')}
            </Text>
          ))}
          {labeledParallels.map(({ degrees, position }) => (
            <Text key={degrees} x={LABEL_INSET} y={position - LABEL_INSET}>
              {degrees === 0
                ? t('equator')
                : formatDegrees(degrees, degrees < 0 ? 'south' : 'north')}
            </Text>
          ))}
        </G>
      )}
    </>
  );
}
