import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, useWindowDimensions, View } from 'react-native';

import { MIN_COVERED_REGION_COUNT } from '../../geomagnetism/sensorAssessment';
import { SPHERE_REGIONS } from '../../geomagnetism/sphereRegions';
import { useTheme } from '../../hooks/useTheme';
import {
  CHECK_DURATION_MS,
  RESTING_DURATION_MS,
  type SensorCheckProgress,
} from '../../services/sensor-check/sensorCheck';
import { AppText } from '../ui/AppText';
import { Badge } from '../ui/Badge';
import { Card } from '../ui/Card';
import { ProgressBar } from '../ui/ProgressBar';
import { Quantity } from '../ui/Quantity';
import { CoverageMap } from './CoverageMap';

const MAP_WIDTH_FRACTION = 0.78;
const MAP_HEIGHT_FRACTION = 0.36;

/** `progress` is null until the first sample arrives. */
export function CheckProgress({
  progress,
}: {
  progress: SensorCheckProgress | null;
}): ReactElement {
  const { tw } = useTheme();
  const { t } = useTranslation('sensorCheck');
  const { width, height } = useWindowDimensions();
  const {
    phase = 'resting',
    elapsedMs = 0,
    regionCoverage = [],
    direction = null,
  } = progress ?? {};
  const phaseEndMs = phase === 'resting' ? RESTING_DURATION_MS : CHECK_DURATION_MS;
  const coveredCount = regionCoverage.filter((coverage) => coverage === 1).length;
  const hasCoverage = coveredCount >= MIN_COVERED_REGION_COUNT;
  const title = t(`${phase}.title`);

  useEffect(() => AccessibilityInfo.announceForAccessibility(title), [title]);

  return (
    <>
      <Card style={tw`gap-2`}>
        <View style={tw`flex-row items-center justify-between gap-3`}>
          <AppText role="heading" variant="subtitle" style={tw`shrink`}>
            {title}
          </AppText>
          <Quantity
            variant="value"
            value={String(Math.ceil((phaseEndMs - elapsedMs) / 1000))}
            unit={t('secondsUnit')}
          />
        </View>
        <ProgressBar label={t('progress')} fraction={elapsedMs / CHECK_DURATION_MS} />
        <AppText variant="caption" color="secondary">
          {t(`${phase}.instruction`)}
        </AppText>
      </Card>
      <Card style={tw`grow items-center justify-center gap-2 py-3`}>
        <CoverageMap
          size={Math.min(width * MAP_WIDTH_FRACTION, height * MAP_HEIGHT_FRACTION)}
          regionCoverage={regionCoverage}
          direction={direction}
        />
        <Badge
          tone={hasCoverage ? 'success' : 'secondary'}
          icon={hasCoverage ? 'checkmark-circle' : 'globe-outline'}
          label={t('coverage', { coveredCount, regionCount: SPHERE_REGIONS.length })}
        />
      </Card>
    </>
  );
}
