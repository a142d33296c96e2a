import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormatter } from '../../hooks/useFormatter';
import { useTheme } from '../../hooks/useTheme';
import type { MapBounds } from '../../types/map';
import { toRadians } from '../../utils/angles';
import { getBoundsCenter, getLongitudeSpan, METERS_PER_DEGREE } from '../../utils/geo';
import { roundDownToStep } from '../../utils/graticule';
import { AppText } from '../ui/AppText';

const MAX_WIDTH_FRACTION = 0.3;
/** In a wider view the Mercator scale varies too much for one bar to be true. */
const MAX_LONGITUDE_SPAN = 30;
const MIN_LENGTH_M = 1;

/** Fills the width of the map, and keeps to the right because Google's logo is on the left. */
export function ScaleBar({ visibleBounds }: { visibleBounds: MapBounds }): ReactElement | null {
  const { tw } = useTheme();
  const { t } = useTranslation('map');
  const { formatDistance } = useFormatter();

  const lonSpan = getLongitudeSpan(visibleBounds);
  const { lat } = getBoundsCenter(visibleBounds);
  const mapWidthM = lonSpan * METERS_PER_DEGREE * Math.cos(toRadians(lat));
  const maxLengthM = mapWidthM * MAX_WIDTH_FRACTION;
  if (lonSpan > MAX_LONGITUDE_SPAN || maxLengthM < MIN_LENGTH_M) return null;

  const lengthM = roundDownToStep(maxLengthM);
  const distance = formatDistance(lengthM);
  return (
    <View pointerEvents="none" style={tw`absolute inset-x-0 bottom-6 items-end gap-0.5`}>
      <AppText
        variant="small"
        isNumeric
        aria-label={t('scale', { distance })}
        style={tw`mr-3 overflow-hidden rounded bg-surface px-1`}
      >
        {distance}
      </AppText>
      <View
        style={[
          tw`mr-3 h-1.5 border-2 border-t-0 border-text bg-surface`,
          { width: `${(100 * lengthM) / mapWidthM}%` },
        ]}
      />
    </View>
  );
}
