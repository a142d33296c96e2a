import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormatter } from '../../../hooks/useFormatter';
import { useTheme } from '../../../hooks/useTheme';
import type { SessionStatistics } from '../../../services/analysis/sessionStatistics';
import type { Quality } from '../../../types/geomagnetism';
import { QUALITY_STYLES } from '../../field/QualityBadge';
import { Badge } from '../../ui/Badge';
import { Card } from '../../ui/Card';
import { Statistic } from '../../ui/Statistic';

const QUALITIES: Quality[] = ['good', 'fair', 'poor'];

export function StatisticsCard({ statistics }: { statistics: SessionStatistics }): ReactElement {
  const { tw } = useTheme();
  const { t } = useTranslation(['session', 'common']);
  const { formatNumber, formatDistance } = useFormatter();
  const { minF, maxF, standardDeviationF, distanceM, qualityShares } = statistics;

  const formatField = (value: number): string => t('valueWithUnit', { value: formatNumber(value) });
  const formatPercent = (share: number): string => {
    const percent = Math.round(1000 * share) / 10;
    return formatNumber(percent, Number.isInteger(percent) ? 0 : 1);
  };
  const entries = [
    { label: t('summary.minF'), value: formatField(minF) },
    { label: t('summary.maxF'), value: formatField(maxF) },
    { label: t('summary.standardDeviation'), value: formatField(standardDeviationF) },
    {
      label: t('summary.distance'),
      value: distanceM === null ? t('common:noValue') : formatDistance(distanceM),
    },
  ];

  return (
    <Card style={tw`gap-3`}>
      <View style={tw`flex-row flex-wrap gap-y-3`}>
        {entries.map((entry) => (
          <View key={entry.label} style={tw`min-w-[50%] max-w-full pr-2`}>
            <Statistic {...entry} />
          </View>
        ))}
      </View>
      <View aria-hidden style={tw`mt-1 h-2 flex-row overflow-hidden rounded-full`}>
        {QUALITIES.map((quality) => (
          <View
            key={quality}
            style={[tw`bg-${QUALITY_STYLES[quality].tone}`, { flex: 100 * qualityShares[quality] }]}
          />
        ))}
      </View>
      <View style={tw`flex-row flex-wrap gap-1.5`}>
        {QUALITIES.map((quality) => (
          <Badge
            key={quality}
            {...QUALITY_STYLES[quality]}
            label={t('summary.qualityShare', {
              quality: t(`common:quality.${quality}`),
              percent: formatPercent(qualityShares[quality]),
            })}
          />
        ))}
      </View>
    </Card>
  );
}
