import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { SensorMetric } from '../../geomagnetism/sensorAssessment';
import { useFormatter } from '../../hooks/useFormatter';
import { useTheme } from '../../hooks/useTheme';
import type { Tone } from '../../types/theme';
import { roundTo } from '../../utils/numbers';
import { AppText } from '../ui/AppText';
import { Badge } from '../ui/Badge';
import { Card } from '../ui/Card';
import type { IconName } from '../ui/Icon';

const OUTCOME_STYLES: Record<SensorMetric['outcome'], { tone: Tone; icon: IconName }> = {
  passed: { tone: 'success', icon: 'checkmark-circle' },
  failed: { tone: 'danger', icon: 'close-circle' },
  unknown: { tone: 'warning', icon: 'help-circle' },
};

export function MetricCard({ name, metric }: { name: string; metric: SensorMetric }): ReactElement {
  const { tw } = useTheme();
  const { t } = useTranslation(['sensorCheck', 'common']);
  const { formatNumber } = useFormatter();
  const { valueNt, valuePct, limitPct, outcome } = metric;
  const { tone, icon } = OUTCOME_STYLES[outcome];
  const isKnown = outcome !== 'unknown';
  // The limit is at the middle of the bar.
  const barPercent = Math.min(100, (50 * valuePct) / limitPct);

  return (
    <Card accessible style={tw`gap-1.5`}>
      <View style={tw`flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1`}>
        <AppText variant="heading">{name}</AppText>
        <Badge tone={tone} icon={icon} label={t(`outcome.${outcome}`)} />
      </View>
      <View style={tw`flex-row flex-wrap items-baseline gap-x-2`}>
        <AppText variant="value" color={isKnown ? 'text' : 'secondary'} isNumeric>
          {isKnown ? t('percent', { value: formatNumber(valuePct, 1) }) : t('common:noValue')}
        </AppText>
        <AppText variant="caption" color="secondary" isNumeric>
          {isKnown
            ? t('valueAndLimit', { value: formatNumber(roundTo(valueNt, -1)), limitPct })
            : t('limit', { limitPct })}
        </AppText>
      </View>
      <View aria-hidden style={tw`h-3.5 justify-center`}>
        <View style={tw`h-1.5 overflow-hidden rounded-full bg-border`}>
          {isKnown && (
            <View style={[tw`h-full rounded-full bg-${tone}`, { width: `${barPercent}%` }]} />
          )}
        </View>
        <View style={tw`absolute left-1/2 h-full w-0.5 rounded-full bg-secondary`} />
      </View>
    </Card>
  );
}
