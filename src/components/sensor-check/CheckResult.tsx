import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';

import {
  MIN_COVERED_REGION_COUNT,
  type SensorAssessment,
} from '../../geomagnetism/sensorAssessment';
import { SPHERE_REGIONS } from '../../geomagnetism/sphereRegions';
import { useTheme } from '../../hooks/useTheme';
import type { Tone } from '../../types/theme';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import type { IconName } from '../ui/Icon';
import { IconCircle } from '../ui/IconCircle';
import { ListRow } from '../ui/ListRow';
import { SectionTitle } from '../ui/SectionTitle';
import { MetricCard } from './MetricCard';

const VERDICT_STYLES: Record<SensorAssessment['verdict'], { tone: Tone; name: IconName }> = {
  passed: { tone: 'success', name: 'checkmark' },
  failed: { tone: 'danger', name: 'close' },
  incomplete: { tone: 'warning', name: 'help' },
};

const ADVICE_ICONS = {
  keepSetup: 'phone-portrait-outline',
  turnMore: 'sync-outline',
  removeCase: 'magnet-outline',
  avoidMetal: 'walk-outline',
  calibrate: 'infinite-outline',
  holdStill: 'hand-left-outline',
} satisfies Record<string, IconName>;

function listAdvice({
  verdict,
  noise,
  variation,
}: SensorAssessment): (keyof typeof ADVICE_ICONS)[] {
  if (verdict === 'passed') return ['keepSetup'];
  if (verdict === 'incomplete') return ['turnMore'];
  if (noise.outcome !== 'failed') return ['removeCase', 'avoidMetal', 'calibrate'];
  if (variation.outcome !== 'failed') return ['avoidMetal', 'holdStill', 'removeCase'];
  // Noise inflates the variation, and a bias inflates the noise of a phone that is not held still.
  return ['avoidMetal', 'holdStill', 'removeCase', 'calibrate'];
}

export function CheckResult({ assessment }: { assessment: SensorAssessment }): ReactElement {
  const { tw } = useTheme();
  const { t } = useTranslation('sensorCheck');
  const { verdict, noise, variation, coveredRegionCount } = assessment;
  const title = t(`verdict.${verdict}.title`);

  useEffect(() => AccessibilityInfo.announceForAccessibility(title), [title]);

  return (
    <>
      <View style={tw`flex-row items-center gap-3 py-1`}>
        <IconCircle {...VERDICT_STYLES[verdict]} size={56} />
        <View style={tw`flex-1`}>
          <AppText role="heading" variant="subtitle">
            {title}
          </AppText>
          <AppText variant="caption" color="secondary">
            {t(`verdict.${verdict}.description`, {
              coveredCount: coveredRegionCount,
              regionCount: SPHERE_REGIONS.length,
              requiredCount: MIN_COVERED_REGION_COUNT,
            })}
          </AppText>
        </View>
      </View>
      <MetricCard name={t('noise')} metric={noise} />
      <MetricCard name={t('variation')} metric={variation} />
      <SectionTitle title={t('advice.title')} />
      <Card style={tw`gap-3`}>
        {listAdvice(assessment).map((advice) => (
          <ListRow
            key={advice}
            icon={ADVICE_ICONS[advice]}
            title={t(`advice.${advice}.title`)}
            description={t(`advice.${advice}.description`)}
          />
        ))}
      </Card>
    </>
  );
}
